import { buildQuestion } from '../../dev/seed/builders';
import { openSeededForm, reopenQueuedForm } from '../support/form/openSeededForm';
import { AdminJobsPage } from './pages/AdminJobsPage';
import { MyJobsPage } from './pages/MyJobsPage';
import { expect, test } from './support';

const NOTES = buildQuestion({ id: 'notes', type: 'text', label: 'Notes' });
const SHORT_TEMPLATE = { sections: [{ title: 'Summary', questions: [NOTES] }] };
const DOORS = Array.from({ length: 60 }, (_, index) =>
  buildQuestion({ id: `door${index}`, type: 'yes_no', label: `Door ${index}` }),
);
const LONG_TEMPLATE = {
  sections: [{ title: 'Doors', questions: DOORS }, ...SHORT_TEMPLATE.sections],
};

test('a missing answer links to its question, far down another section', async ({
  seeder,
  openPhone,
}) => {
  const { phone, formPage } = await openSeededForm({ seeder, openPhone }, LONG_TEMPLATE);
  await formPage.openSection('Summary');
  await formPage.finishForm();
  await phone.getButton(/^Door 45/).click();
  await expect(formPage.getQuestion('Door 45')).toBeInViewport({ ratio: 1 });
  await expect(formPage.getQuestion('Door 45')).toContainText('Choose an answer.');
});

test('the note on a returned form links to the flagged question', async ({ seeder, openPhone }) => {
  const { phone, formPage } = await openSeededForm({ seeder, openPhone }, LONG_TEMPLATE, {
    status: 'returned',
    assignment: { reviewNote: 'Check the cellar door.', flaggedQuestionIds: ['door30'] },
    submission: { answers: Object.fromEntries(DOORS.map(({ id }) => [id, true])) },
  });
  await expect(phone.getText('Check the cellar door.')).toBeVisible();
  await phone.getButton('Show the question to fix').click();
  await expect(formPage.getQuestion('Door 30')).toBeInViewport({ ratio: 1 });
  await expect(formPage.getQuestion('Door 30')).toContainText('Fix requested');
});

test('a job that is cancelled during the fill shows why, and its draft stays readable', async ({
  seeder,
  openPhone,
  collections,
}) => {
  const { assignment, phone, formPage } = await openSeededForm(
    { seeder, openPhone },
    SHORT_TEMPLATE,
  );
  await formPage.typeAnswer('Notes', 'Raf boş');

  const adminJobsPage = new AdminJobsPage(await openPhone(await seeder.addAdmin()));
  await adminJobsPage.selectFilter('assigned');
  await adminJobsPage.openJob(assignment.job.title);
  await adminJobsPage.endAssignment('cancel', 'The store has closed.');

  await expect(phone.getText('The store has closed.')).toBeVisible();
  await expect(phone.getText('Raf boş')).toBeVisible();
  await expect(formPage.finishButton).toBeHidden();
  expect((await collections.earnings.get()).size).toBe(0);
});

test('editing a queued form takes it out of the queue, after a warning', async ({
  seeder,
  openPhone,
  t,
}) => {
  const { assignment, phone, formPage } = await openSeededForm(
    { seeder, openPhone },
    SHORT_TEMPLATE,
  );
  await formPage.typeAnswer('Notes', 'Raf boş');
  await reopenQueuedForm(phone, assignment.job.title);
  await expect(phone.getText(t('form.queued.editMessage'))).toBeVisible();
  await phone.getButton('Edit anyway').click();
  await expect(formPage.getQuestion('Notes').getByRole('textbox')).toHaveValue('Raf boş');

  await phone.restart();
  const myJobsPage = new MyJobsPage(phone);
  await myJobsPage.open();
  await expect(myJobsPage.getGroupHeading('in_progress')).toBeVisible();
});
