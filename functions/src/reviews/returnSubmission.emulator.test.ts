import { DAY_MS, HOUR_MS } from '@orada/domain';

import { buildQuestion } from '../../../dev/seed/builders';
import {
  approveForm,
  assignment,
  inspector,
  readAssignment,
  readEffects,
  readJob,
  returnForm,
  submitForm,
} from '../../../tests/support/reviews/serverActions';
import { expectRefusal, server } from '../../../tests/support/server';
import { suspendInspector, updateAssignment } from '../../../tests/support/server/fieldworkCalls';

test('stores the note and the distinct flagged questions in form order', async () => {
  await returnForm(await submitForm(), { flaggedQuestionIds: ['shelves', 'greeted', 'shelves'] });
  expect(await readAssignment()).toMatchObject({
    status: 'returned',
    reviewNote: 'Retake the photo.',
    flaggedQuestionIds: ['greeted', 'shelves'],
  });
});

test('refuses a blank note', async () => {
  await expectRefusal(returnForm(await submitForm(), { note: ' ' }), 'invalid_input');
});

test('extends the window of the job and of its snapshot to 72 hours ahead', async () => {
  await returnForm(await submitForm());
  const windowEnd = server.clock.now() + 72 * HOUR_MS;
  expect(await readEffects()).toMatchObject({
    assignment: { job: { windowEnd } },
    job: { windowEnd },
  });
});

test('does not shorten a longer window', async () => {
  const windowEnd = server.clock.now() + 10 * DAY_MS;
  await updateAssignment(assignment, { job: { ...assignment.job, windowEnd } });
  await returnForm(await submitForm());
  expect(await readAssignment()).toMatchObject({ job: { windowEnd } });
});

test('makes the job overdue a day after the new window', async () => {
  await returnForm(await submitForm());
  expect(await readJob()).toMatchObject({ actionDueAt: server.clock.now() + 96 * HOUR_MS });
});

test('lets the inspector resubmit after the original window', async () => {
  await returnForm(await submitForm());
  server.clock.advanceTime(71 * HOUR_MS);
  await submitForm();
  expect(await readAssignment()).toMatchObject({ status: 'submitted', submissionCount: 2 });
});

describe('when the inspector is suspended after submitting', () => {
  let form;

  beforeEach(async () => {
    form = await submitForm();
    await suspendInspector(inspector.id);
  });

  test('the return is refused', async () => {
    await expectRefusal(returnForm(form), 'return_while_suspended');
  });

  test('the form can still be approved', async () => {
    await approveForm(form);
    expect(await server.readCollection('earnings')).toMatchObject([{ status: 'approved' }]);
  });
});

describe('after a return and a resubmission', () => {
  let firstForm;
  let secondForm;

  beforeEach(async () => {
    firstForm = await submitForm({ answers: { greeted: true } });
    await returnForm(firstForm, { flaggedQuestionIds: ['greeted'] });
    secondForm = await submitForm({ answers: { greeted: false } });
  });

  test('a replay of the first submission leaves the new answers and one earning', async () => {
    await server.call(inspector, 'submitForm', firstForm);
    const { latestSubmissionId } = await readAssignment();
    const { answers } = await server.readDocument('submissions', latestSubmissionId);
    expect(answers).toEqual({ greeted: false });
    expect(await server.readCollection('earnings')).toMatchObject([{ status: 'pending' }]);
  });

  test('a replay of the return does not return the new attempt', async () => {
    await returnForm(firstForm, { flaggedQuestionIds: ['greeted'] });
    expect(await readAssignment()).toMatchObject({ status: 'submitted' });
  });

  test('a second return with the same note replaces the flags of the first', async () => {
    await returnForm(secondForm);
    expect(await readAssignment()).toMatchObject({ status: 'returned', flaggedQuestionIds: [] });
  });
});

describe('when a new template version is published during a fill', () => {
  beforeEach(async () => {
    await server.call(inspector, 'startAssignment', { assignmentId: assignment.id });
    const sections = [
      { title: 'Till', questions: [buildQuestion({ id: 'price', type: 'number' })] },
    ];
    await server.seeder.addTemplate({ id: assignment.job.templateId, version: 2, sections });
  });

  test('the form is submitted, returned and approved against its own version', async () => {
    await returnForm(await submitForm(), { flaggedQuestionIds: ['greeted'] });
    await approveForm(await submitForm());
    expect(await readAssignment()).toMatchObject({
      status: 'approved',
      job: { templateVersion: 1 },
    });
  });

  test('a question of the new version cannot be flagged', async () => {
    const request = returnForm(await submitForm(), { flaggedQuestionIds: ['price'] });
    await expectRefusal(request, 'invalid_input');
  });
});
