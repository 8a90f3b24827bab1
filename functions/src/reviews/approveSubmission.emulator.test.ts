import {
  approveForm,
  assignment,
  inspector,
  readAssignment,
  readEffects,
  submitForm,
} from '../../../tests/support/reviews/serverActions';
import { expectRefusal, server } from '../../../tests/support/server';
import {
  addVisit,
  buildUpload,
  suspendInspector,
} from '../../../tests/support/server/fieldworkCalls';

test('approves the assignment and the earning, and completes the job', async () => {
  await approveForm(await submitForm());
  const now = server.clock.now();
  expect(await readEffects()).toMatchObject({
    assignment: { status: 'approved' },
    job: { status: 'completed', actionDueAt: null },
    earnings: [{ status: 'approved', amountMinor: 65_000, approvedAt: now, updatedAt: now }],
  });
});

test('approves the form of an inspector who was suspended after submitting', async () => {
  const form = await submitForm();
  await suspendInspector(inspector.id);
  await approveForm(form);
  expect(await readAssignment()).toMatchObject({ status: 'approved' });
});

describe('when the store fails on photo 4 of 5', () => {
  let form;
  let failedUpload;

  beforeEach(async () => {
    const uploads = Array.from({ length: 5 }, () => buildUpload(assignment));
    failedUpload = uploads[3];
    form = await submitForm({ photos: uploads.map(({ photo }) => photo) });
    for (const upload of uploads) {
      server.mediaStore.mode = upload === failedUpload ? 'fail' : 'normal';
      await Promise.allSettled([server.call(inspector, 'uploadPhoto', upload)]);
    }
  });

  test('refuses with the number of photos that have arrived', async () => {
    await expect(approveForm(form)).rejects.toMatchObject({
      details: { reason: 'photos_pending', parameters: { arrivedCount: 4, photoCount: 5 } },
    });
  });

  test('approves once that photo has arrived', async () => {
    await server.call(inspector, 'uploadPhoto', failedUpload);
    await approveForm(form);
    expect(await readAssignment()).toMatchObject({ status: 'approved' });
  });

  test('does not count that photo if it is uploaded to another assignment', async () => {
    const otherVisit = await addVisit();
    const upload = { ...failedUpload, assignmentId: otherVisit.assignment.id };
    await server.call(otherVisit.inspector, 'uploadPhoto', upload);
    await expectRefusal(approveForm(form), 'photos_pending');
  });
});
