import { sendJob } from '../../../tests/support/offers/serverActions';
import {
  readAssignment,
  readEffects,
  readJob,
  rejectForm,
  returnForm,
  submitForm,
} from '../../../tests/support/reviews/serverActions';
import { expectRefusal } from '../../../tests/support/server';

test('cancels the assignment, removes the earning and reopens the job', async () => {
  await rejectForm(await submitForm());
  expect(await readEffects()).toMatchObject({
    assignment: { status: 'cancelled', cancelReason: 'rejected', cancelNote: 'Wrong shop.' },
    job: { status: 'open', assignmentId: null, offerRound: 2 },
    earnings: [],
  });
});

test('rejects a returned assignment', async () => {
  const form = await submitForm();
  await returnForm(form);
  await rejectForm(form);
  expect(await readAssignment()).toMatchObject({ status: 'cancelled', cancelReason: 'rejected' });
});

test('refuses a blank reason', async () => {
  await expectRefusal(rejectForm(await submitForm(), { reason: ' ' }), 'invalid_input');
});

test('the next send skips the rejected inspector', async () => {
  await rejectForm(await submitForm());
  expect(await sendJob(await readJob())).toMatchObject({ offerCount: 0, skippedCount: 1 });
});
