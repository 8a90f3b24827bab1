import { MINUTE_MS } from '@orada/domain';

import {
  assignmentId,
  attachPhotos,
  completeAndSubmit,
  flushWork,
  getWork,
  launchPhone,
  phone,
  reconnectPhone,
  server,
  setAnswers,
} from '../../../../../tests/support/fieldwork';

async function submitAndReturn() {
  await completeAndSubmit();
  server.returnAssignment(assignmentId);
  await jest.advanceTimersByTimeAsync(MINUTE_MS);
}

describe('a returned form on the phone that submitted it', () => {
  test('is editable and shows no delivery', async () => {
    await submitAndReturn();
    expect(getWork()).toMatchObject({ isEditable: true, delivery: null, hasUnsentEdits: false });
  });

  test('keeps offline edits after reconnecting', async () => {
    await setAnswers({ note: 'submitted' });
    await submitAndReturn();
    phone.setOnline(false);
    await setAnswers({ note: 'edited offline' });
    await phone.restart();
    await reconnectPhone();
    expect(getWork().answers.note).toBe('edited offline');
  });

  test('uploads only its new photos when it is resubmitted', async () => {
    await attachPhotos(2);
    await submitAndReturn();
    const photoIds = await attachPhotos(1);
    await completeAndSubmit();
    expect(server.submissions[1].answers.shelves).toEqual(photoIds);
    expect(server.getInputs('uploadPhoto').map(({ photo }) => photo.id)).toEqual(photoIds);
  });
});

describe('a returned form on another phone', () => {
  test('is rebuilt with its numbers as text', async () => {
    await setAnswers({ temperature: '4.5' });
    await submitAndReturn();
    const otherPhone = await launchPhone();
    expect(otherPhone.getWork(assignmentId).answers).toEqual({ greeted: true, temperature: '4,5' });
  });

  test('is resubmitted with the photos that are on the server', async () => {
    const photoIds = await attachPhotos(2);
    await submitAndReturn();
    const otherPhone = await launchPhone();
    await otherPhone.submitForm(assignmentId);
    await flushWork();
    expect(server.submissions[1].answers.shelves).toEqual(photoIds);
  });

  test('does not count a photo that never left the first phone', async () => {
    phone.connection.requestFaults.failCalls('uploadPhoto');
    await attachPhotos(1);
    await submitAndReturn();
    const work = (await launchPhone()).getWork(assignmentId);
    expect(work.photos).toMatchObject([{ refusal: { reason: 'photo_file_missing' } }]);
    expect(work.answers.shelves).toBeUndefined();
  });

  test('replaces older answers of that phone and keeps its other ones', async () => {
    const otherPhone = await launchPhone();
    otherPhone.fieldwork.setAnswer(assignmentId, 'greeted', false);
    otherPhone.fieldwork.setAnswer(assignmentId, 'note', 'only here');
    await jest.advanceTimersByTimeAsync(MINUTE_MS);
    await submitAndReturn();
    expect(otherPhone.getWork(assignmentId).answers).toEqual({ greeted: true, note: 'only here' });
  });

  test('keeps the answers that were edited there after the submission', async () => {
    const otherPhone = await launchPhone();
    otherPhone.setOnline(false);
    await setAnswers({ note: 'submitted' });
    await submitAndReturn();
    otherPhone.fieldwork.setAnswer(assignmentId, 'note', 'later');
    otherPhone.setOnline(true);
    await flushWork();
    expect(otherPhone.getWork(assignmentId).answers).toEqual({ greeted: true, note: 'later' });
  });

  test('is not editable until the answers have been downloaded', async () => {
    const otherPhone = await launchPhone();
    otherPhone.connection.requestFaults.stallCalls('fetchSubmission');
    await submitAndReturn();
    const work = otherPhone.getWork(assignmentId);
    expect(work).toMatchObject({ formStatus: 'downloading', isEditable: false });
  });
});
