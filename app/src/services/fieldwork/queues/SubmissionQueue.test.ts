import { DAY_MS, HOUR_MS, MINUTE_MS } from '@orada/domain';

import {
  addAssignment,
  assignmentId,
  attachPhotos,
  completeAndSubmit,
  flushWork,
  getStorageKey,
  getWork,
  phone,
  reconnectPhone,
  server,
  setAnswers,
} from '../../../../../tests/support/fieldwork';

describe('Submit', () => {
  test('sends parsed numbers and no hidden or blank answer', async () => {
    await setAnswers({ complaint: 'hidden', temperature: '2,5', note: ' ' });
    await completeAndSubmit();
    expect(server.getInputs('submitForm')[0].answers).toEqual({ greeted: true, temperature: 2.5 });
  });

  test('refuses an incomplete form', async () => {
    const expected = { reason: 'answers_invalid' };
    await expect(phone.submitForm(assignmentId)).rejects.toMatchObject(expected);
  });

  test('refuses a mocked fix', async () => {
    await setAnswers({ greeted: true });
    const submission = phone.submitForm(assignmentId, { isMocked: true });
    await expect(submission).rejects.toMatchObject({ reason: 'mocked_fix' });
  });

  test('sends nothing before the form is stored', async () => {
    await setAnswers({ greeted: true });
    phone.storage.faults.stallCalls('setItem', /attempts/);
    void phone.submitForm(assignmentId);
    await flushWork();
    await phone.fieldwork.sendNow();
    expect(server.getInputs('submitForm')).toEqual([]);
  });

  test('fails and leaves the form editable if it cannot be stored', async () => {
    phone.storage.faults.failCalls('setItem', /attempts/);
    await expect(completeAndSubmit()).rejects.toThrow();
    expect(getWork()).toMatchObject({ delivery: null, isEditable: true });
  });

  test('queues one form for a double tap', async () => {
    await setAnswers({ greeted: true });
    await Promise.all([phone.submitForm(assignmentId), phone.submitForm(assignmentId)]);
    await flushWork();
    expect(server.getInputs('submitForm')).toHaveLength(1);
  });

  test('fails at once while a photo is being compressed', async () => {
    phone.imageCompressor.faults.stallCalls('compressImage');
    await attachPhotos(1);
    await expect(completeAndSubmit()).rejects.toThrow('is not stored yet');
  });

  test('fails while a photo waits for disk space', async () => {
    phone.documentFiles.faults.failCalls('importFile');
    await attachPhotos(1);
    await expect(completeAndSubmit()).rejects.toThrow('is not stored yet');
  });

  test('does not wait for the photos of another form', async () => {
    const otherId = await addAssignment();
    phone.imageCompressor.faults.stallCalls('compressImage');
    await attachPhotos(1);
    await completeAndSubmit(otherId);
    expect(server.submissions).toMatchObject([{ assignmentId: otherId }]);
  });
});

describe('a form submitted offline', () => {
  beforeEach(async () => {
    phone.setOnline(false);
    await attachPhotos(1);
    await completeAndSubmit();
  });

  test('is shown as queued with its deadline, and not as submitted', () => {
    expect(getWork()).toMatchObject({
      assignment: { status: 'in_progress' },
      delivery: { status: 'queued', expiresAt: Date.now() + DAY_MS },
    });
  });

  test('is sent after a kill and a reconnect', async () => {
    await phone.restart();
    await reconnectPhone();
    expect(getWork().delivery).toMatchObject({ status: 'sent', uploadedPhotoCount: 1 });
  });

  test('is accepted after the window, with the distance of the tap', async () => {
    await jest.advanceTimersByTimeAsync(9 * HOUR_MS);
    await reconnectPhone();
    expect(server.submissions).toMatchObject([{ distanceM: expect.closeTo(80) }]);
  });

  test('ignores edits', async () => {
    await setAnswers({ greeted: false });
    expect(getWork().answers.greeted).toBe(true);
  });

  test('is editable and not sent once its proof is discarded', async () => {
    await phone.fieldwork.discardProof(assignmentId);
    await phone.restart();
    await reconnectPhone();
    expect(getWork()).toMatchObject({ delivery: null, isEditable: true });
    expect(server.submissions).toEqual([]);
  });

  test('loses only its proof after 24 h', async () => {
    await jest.advanceTimersByTimeAsync(DAY_MS + 1);
    expect(getWork()).toMatchObject({
      delivery: { status: 'refused', refusal: { reason: 'proof_expired' } },
      answers: { greeted: true, shelves: [expect.any(String)] },
      isEditable: true,
    });
  });

  test('keeps its proof when the clock jumps ahead and back', async () => {
    phone.clockOffsetMs = 2 * DAY_MS;
    await phone.restart();
    phone.clockOffsetMs = 0;
    await reconnectPhone();
    expect(getWork().delivery.status).toBe('sent');
  });

  test('can be submitted again if its queue entry is damaged', async () => {
    await phone.storage.setItem(getStorageKey('attempts'), '{');
    await phone.restart();
    expect(getWork().delivery).toMatchObject({ refusal: { reason: 'proof_damaged' } });
    await phone.submitForm(assignmentId);
    expect(getWork().delivery).toMatchObject({ status: 'queued', photoCount: 1 });
  });
});

describe('a refused form', () => {
  test('does not block the next form', async () => {
    const nextId = await addAssignment();
    phone.setOnline(false);
    await completeAndSubmit();
    await completeAndSubmit(nextId);
    server.cancelAssignment(assignmentId);
    await reconnectPhone();
    expect(server.earnings).toMatchObject([{ assignmentId: nextId }]);
  });

  test('keeps its answers and its reason after a restart', async () => {
    phone.setOnline(false);
    await completeAndSubmit();
    server.cancelAssignment(assignmentId);
    await reconnectPhone();
    await phone.restart();
    expect(getWork()).toMatchObject({
      answers: { greeted: true },
      delivery: { status: 'refused', refusal: { reason: 'assignment_closed' } },
    });
  });

  test('is accepted by the single retry if a delay was taken for a wrong clock', async () => {
    await jest.advanceTimersByTimeAsync(6 * HOUR_MS - MINUTE_MS);
    const resumeRequests = phone.connection.requestFaults.stallCalls('submitForm');
    await completeAndSubmit();
    jest.setSystemTime(Date.now() + 3 * MINUTE_MS);
    resumeRequests();
    await flushWork();
    expect(server.getInputs('submitForm')).toHaveLength(2);
    expect(server.submissions).toMatchObject([{ clockOffsetMs: 0 }]);
  });

  test('stays refused after that retry if the clock was set back', async () => {
    await jest.advanceTimersByTimeAsync(8 * HOUR_MS);
    phone.clockOffsetMs = -8 * HOUR_MS;
    await completeAndSubmit();
    await jest.advanceTimersByTimeAsync(10 * MINUTE_MS);
    expect(server.getInputs('submitForm')).toHaveLength(2);
    expect(getWork().delivery).toMatchObject({ refusal: { reason: 'window_ended' } });
  });

  test('can be sent again with its proof once the clock is right', async () => {
    phone.setOnline(false);
    await completeAndSubmit();
    phone.clockOffsetMs = -8 * HOUR_MS;
    await reconnectPhone();
    expect(getWork().delivery.status).toBe('refused');
    phone.clockOffsetMs = 0;
    await phone.fieldwork.retrySubmission(assignmentId);
    expect(getWork().delivery.status).toBe('sent');
  });
});

describe('after a lost response', () => {
  let photoId: string;

  beforeEach(async () => {
    const { connection } = phone;
    connection.isListenerConnected = false;
    connection.requestFaults.failCalls('uploadPhoto');
    connection.responseFaults.failNextCall('submitForm');
    [photoId] = await attachPhotos(1);
    await completeAndSubmit();
    phone.setOnline(false);
    connection.requestFaults.clearFaults();
  });

  test('the retry confirms the form even after the proof has expired', async () => {
    await jest.advanceTimersByTimeAsync(2 * DAY_MS);
    await reconnectPhone();
    expect(getWork().delivery.status).toBe('sent');
    expect(server.submissions).toHaveLength(1);
  });

  test('a new tap is refused if the first is confirmed while it is being stored', async () => {
    await phone.fieldwork.discardProof(assignmentId);
    const resumeWrites = phone.storage.faults.stallCalls('setItem', /drafts/);
    await setAnswers({ note: 'edited' });
    const tap = phone.submitForm(assignmentId);
    phone.connection.isListenerConnected = true;
    await reconnectPhone();
    resumeWrites();
    await expect(tap).rejects.toMatchObject({ reason: 'form_already_received' });
  });

  describe('and an edit', () => {
    beforeEach(async () => {
      await phone.fieldwork.discardProof(assignmentId);
      phone.fieldwork.removePhoto(assignmentId, photoId);
      await setAnswers({ note: 'edited' });
      await phone.submitForm(assignmentId);
      await phone.restart();
      phone.connection.isListenerConnected = true;
      await reconnectPhone();
    });

    test('the first version is shown as sent and the edit as unsent', () => {
      expect(getWork()).toMatchObject({ delivery: { status: 'sent' }, hasUnsentEdits: true });
    });

    test('a removed photo that the first version lists still arrives', () => {
      expect(server.photos.has(photoId)).toBe(true);
    });

    test('the edit is there when the form is returned', async () => {
      server.returnAssignment(assignmentId);
      await flushWork();
      const expected = { answers: { note: 'edited' }, delivery: null, isEditable: true };
      expect(getWork()).toMatchObject(expected);
    });
  });
});
