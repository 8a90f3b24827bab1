import {
  admin,
  approveForm,
  assignment,
  inspector,
  readAssignment,
  readEffects,
  rejectForm,
  returnForm,
  submitForm,
} from '../../../tests/support/reviews/serverActions';
import { expectRefusal, server } from '../../../tests/support/server';

let form;

beforeEach(async () => {
  form = await submitForm();
});

describe.each([
  ['approved', approveForm, null, 0],
  ['returned', returnForm, 'Retake the photo.', 1],
  ['rejected', rejectForm, 'Wrong shop.', 1],
] as const)('when a form is %s', (outcome, decideForm, reason, emailCount) => {
  test('the decision is audited', async () => {
    await decideForm(form);
    expect(await server.readCollection('auditEntries')).toContainEqual(
      expect.objectContaining({
        action: `submission_${outcome}`,
        actorId: admin.id,
        subjectId: assignment.id,
        inspectorId: inspector.id,
        reason,
      }),
    );
  });

  test('the assignment records the time of the review', async () => {
    await decideForm(form);
    const now = server.clock.now();
    expect(await readAssignment()).toMatchObject({ reviewedAt: now, updatedAt: now });
  });

  test('the inspector gets a notification that opens the job', async () => {
    await decideForm(form);
    expect(server.pushGateway.sends).toMatchObject([
      { userId: inspector.id, target: { screen: 'job', assignmentId: assignment.id } },
    ]);
  });

  test(`the inspector gets ${emailCount} e-mail`, async () => {
    await decideForm(form);
    const messages = server.mailer.messages.filter(({ to }) => to === inspector.email);
    expect(messages).toHaveLength(emailCount);
  });

  test('a replay succeeds and changes nothing', async () => {
    await decideForm(form);
    const expectedEffects = await readEffects();
    server.clock.advanceTime(1);
    await decideForm(form);
    expect(await readEffects()).toEqual(expectedEffects);
  });

  test('a second administrator is told the outcome', async () => {
    await decideForm(form);
    const caller = await server.seeder.addAdmin();
    await expectRefusal(decideForm(form, { caller }), `already_${outcome}`);
  });

  test('a newer attempt is not affected', async () => {
    await returnForm(form, { caller: await server.seeder.addAdmin() });
    await submitForm();
    await expectRefusal(decideForm(form), 'submission_superseded');
  });

  test('the caller must be an administrator', async () => {
    await expectRefusal(decideForm(form, { caller: inspector }), 'not_permitted');
  });
});

test('of two concurrent decisions, one wins and the other is told its outcome', async () => {
  const caller = await server.seeder.addAdmin();
  const results = await Promise.allSettled([approveForm(form), returnForm(form, { caller })]);
  const { status } = await readAssignment();
  expect(results.filter((result) => result.status === 'rejected')).toMatchObject([
    { reason: { details: { reason: `already_${status}` } } },
  ]);
});

test('the form of a deleted account cannot be approved', async () => {
  await server.call(inspector, 'deleteAccount', {});
  await expectRefusal(approveForm(form), 'submission_withdrawn');
});
