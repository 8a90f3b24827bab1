import { MINUTE_MS } from '@orada/domain';

import { buildInspector } from '../../../../dev/seed/builders';
import {
  addAssignment,
  assignmentId,
  attachPhotos,
  completeAndSubmit,
  flushWork,
  getWork,
  inspector,
  phone,
  reconnectPhone,
  server,
  setAnswers,
} from '../../../../tests/support/fieldwork';

test('answers from before and after a lost auth session all reach the server', async () => {
  await setAnswers({ greeted: false, complaint: 'Kimse yoktu', helpfulness: 2 });
  phone.account.setState({ authStatus: 'lost' });
  await setAnswers({ temperature: '4' });
  await phone.fieldwork.stop();
  await phone.launch(inspector);
  await setAnswers({ note: 'Raf boş' });
  await phone.submitForm(assignmentId);
  await flushWork();
  expect(server.submissions[0].answers).toEqual({
    greeted: false,
    complaint: 'Kimse yoktu',
    helpfulness: 2,
    temperature: 4,
    note: 'Raf boş',
  });
});

describe('with a queued form and two photos', () => {
  beforeEach(async () => {
    phone.setOnline(false);
    await attachPhotos(2);
    await completeAndSubmit();
  });

  test('a start on a stalled connection waits for no request', async () => {
    phone.connection.isListenerConnected = false;
    for (const name of ['startAssignment', 'submitForm', 'uploadPhoto'] as const) {
      phone.connection.requestFaults.stallCalls(name);
    }
    phone.setOnline(true);
    await phone.restart();
    expect(getWork().answers.greeted).toBe(true);
  });

  test('the queues wait for a lost auth session to return', async () => {
    phone.account.setState({ authStatus: 'lost' });
    await reconnectPhone();
    await phone.fieldwork.sendNow();
    expect(getWork().delivery.status).toBe('queued');
    phone.account.setState({ authStatus: 'active' });
    await flushWork();
    expect(getWork().delivery).toMatchObject({ status: 'sent', uploadedPhotoCount: 2 });
  });

  test('a suspended inspector still delivers them', async () => {
    await jest.advanceTimersByTimeAsync(MINUTE_MS);
    phone.connection.requestFaults.delayCalls('submitForm', 1_000);
    await phone.launch({ ...inspector, status: 'suspended', suspendedAt: Date.now() });
    await reconnectPhone();
    await jest.advanceTimersByTimeAsync(1_000);
    expect(getWork().delivery).toMatchObject({ status: 'sent', uploadedPhotoCount: 2 });
  });

  test('the background task resolves when they have arrived', async () => {
    phone.setOnline(true);
    await phone.fieldwork.drainQueues();
    expect([server.submissions.length, server.photos.size]).toEqual([1, 2]);
  });

  test('no write follows a stop, although a request was in flight', async () => {
    const resumeResponses = phone.connection.responseFaults.stallCalls('submitForm');
    await reconnectPhone();
    await phone.fieldwork.stop();
    const setItem = jest.spyOn(phone.storage, 'setItem');
    resumeResponses();
    await flushWork();
    expect(setItem).not.toHaveBeenCalled();
  });

  describe('after another user signs in', () => {
    beforeEach(async () => {
      await phone.fieldwork.stop();
      await phone.launch(buildInspector());
      await reconnectPhone();
    });

    test('that user cannot see them', () => {
      expect(phone.fieldwork.store.getState().workById).toEqual({});
    });

    test('that user cannot send them', async () => {
      await phone.fieldwork.drainQueues();
      expect(server.calls).toEqual([]);
    });

    test('they are sent when the first user returns', async () => {
      await phone.fieldwork.stop();
      await phone.launch(inspector);
      await flushWork();
      expect(server.submissions).toMatchObject([{ inspectorId: inspector.id }]);
    });
  });
});

describe('the summary of unsent work', () => {
  test('counts drafts, queued forms and photos', async () => {
    const otherId = await addAssignment();
    phone.setOnline(false);
    await setAnswers({ note: 'Raf boş' }, otherId);
    await attachPhotos(2);
    await completeAndSubmit();
    const expected = { draftCount: 1, queuedFormCount: 1, photoCount: 2 };
    expect(phone.fieldwork.getUnsentWork()).toEqual(expected);
  });

  test('is empty when everything has arrived', async () => {
    await attachPhotos(2);
    await completeAndSubmit();
    const expected = { draftCount: 0, queuedFormCount: 0, photoCount: 0 };
    expect(phone.fieldwork.getUnsentWork()).toEqual(expected);
  });
});
