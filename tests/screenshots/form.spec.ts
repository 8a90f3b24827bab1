import { buildQuestion, buildTemplate } from '../../dev/seed/builders';
import { storeVisitForm } from '../../dev/seed/demo/forms/storeVisitForm';
import { MyJobsPage } from '../e2e/pages/MyJobsPage';
import type { Phone } from '../e2e/support';
import { openSeededForm, reopenQueuedForm } from '../support/form/openSeededForm';
import { expect, test } from './support';

const { template: STORE_VISIT } = storeVisitForm;
const SERVICE_TEMPLATE = { sections: STORE_VISIT.sections.slice(1, 2) };
const GREETED = 'Were you greeted within 30 seconds?';
const HELPFUL = 'How helpful were the staff?';
const QUEUE = 'How long was the queue?';

const DAMAGED_TEXT = '{';
/** Android cannot read a row above 2 MiB. */
const OVERSIZED_TEXT = 'x'.repeat(2_200_000);

/** Overwrites the stored entries of one collection. The app reads them at its next start. */
async function overwriteStoredEntries(phone: Phone, collectionName: string, text: string) {
  await phone.page.evaluate(
    (entry) => {
      const keys = Object.keys(localStorage).filter((key) => key.includes(entry.keySegment));
      for (const key of keys) localStorage.setItem(key, entry.text);
    },
    { keySegment: `/${collectionName}/`, text },
  );
  phone.console.allowMessages(/holds an invalid entry/, /Row too big/);
}

test('questions', async ({ seeder, openPhone, capture, t }) => {
  const { phone, formPage } = await openSeededForm({ seeder, openPhone }, STORE_VISIT);
  await capture('form-start');

  await formPage.nextButton.click();
  await expect(phone.getButton(t('form.skip'))).toBeVisible();
  await capture('form-errors');

  await formPage.answerYesNo('Was the entrance clean and clear?', true);
  await formPage.chooseOption('What was available at the entrance?', 'Baskets');
  await formPage.goToNextSection();
  await formPage.chooseRating(HELPFUL, 4);
  await formPage.answerYesNo(GREETED, true);
  await formPage.waitUntilSaved();
  await capture('form-answers');

  await formPage.answerYesNo(GREETED, false);
  await formPage.typeAnswer('What were the staff doing instead?', 'Unloading a pallet.');
  await formPage.waitUntilSaved();
  await capture('form-conditional');

  await formPage.sectionButton.click();
  await capture('form-sections');
  await phone.page.getByRole('dialog').getByText('Checkout').click();

  await formPage.typeAnswer('How much did you spend, in lira?', '-');
  await formPage.finishForm();
  await expect(phone.getText(t('form.missing.message'))).toBeVisible();
  await capture('form-missing');

  await phone.getButton(/^How much/).click();
  await formPage.waitUntilSaved();
  await capture('form-number-error');
});

test('a long checklist with long names', async ({ seeder, openPhone, capture }) => {
  const label = 'Are all fire doors closed, undamaged and free from obstructions on both sides?';
  const options = ['Evet', 'Hayır', 'Yok'];
  const sections = Array.from({ length: 16 }, (_, index) => ({
    title: `Stairs, steps, ladders, walkways and anchors on floor ${index}`,
    questions: [
      buildQuestion({
        id: `doors${index}`,
        type: 'single_choice',
        label,
        options,
        required: false,
      }),
      buildQuestion({ id: `count${index}`, type: 'number', label: 'How many extinguishers?' }),
    ],
  }));
  const job = { title: 'Meltem Alışveriş ve Yaşam Merkezi, Büyükçekmece Mimaroba Şubesi' };
  const { formPage } = await openSeededForm({ seeder, openPhone }, { sections }, { job });
  await formPage.chooseOption(label, 'Hayır');
  await formPage.waitUntilSaved();
  await capture('form-long-names');

  await formPage.openSection(sections[12].title);
  await formPage.sectionButton.click();
  await capture('form-long-sections');
});

test('a lost session and a full disk', async ({ seeder, openPhone, capture, t }) => {
  const { phone, formPage } = await openSeededForm({ seeder, openPhone }, SERVICE_TEMPLATE);
  await phone.loseAuthSession();
  await expect(phone.getText(t('connection.sessionLost'))).toBeVisible();
  await capture('form-session-lost');

  await phone.updateSettings({ isDiskFull: true, network: 'offline' });
  await formPage.answerYesNo(GREETED, true);
  await expect(phone.getText(t('form.save.errorMessage'))).toBeVisible();
  await capture('form-disk-full');
});

test('a returned form', async ({ seeder, openPhone, capture, t }) => {
  const { phone, formPage } = await openSeededForm({ seeder, openPhone }, STORE_VISIT, {
    status: 'returned',
    submission: { answers: storeVisitForm.answers.good },
    assignment: {
      reviewNote:
        'The amount does not match the receipt, and the display in your photo shows 7 °C.',
      flaggedQuestionIds: ['chillerTemperature', 'amountSpent'],
    },
  });
  await phone.getButton(t('form.returned.showQuestions', { count: 2 })).click();
  await capture('form-returned-questions');

  await phone.getButton(/^How much/).click();
  await expect(phone.getText(t('form.question.flagged'))).toBeInViewport();
  await capture('form-returned-flag');

  await formPage.openSection('Shelves');
  await formPage.waitUntilSaved();
  await capture('form-returned');
});

test('a queued, submitted and rejected form', async ({ seeder, openPhone, capture, t }) => {
  const { assignment, phone, formPage } = await openSeededForm(
    { seeder, openPhone },
    SERVICE_TEMPLATE,
  );
  await formPage.answerYesNo(GREETED, true);
  await formPage.chooseRating(HELPFUL, 4);
  await formPage.chooseOption(QUEUE, 'No queue');
  await reopenQueuedForm(phone, assignment.job.title);
  await expect(phone.getText(t('form.queued.editMessage'))).toBeVisible();
  await capture('form-locked-warning');

  await phone.getButton(t('common.cancel')).click();
  await capture('form-locked-queued');

  await phone.setNetwork('online');
  await expect(phone.getText(t('form.submitted.message'))).toBeVisible();
  await capture('form-locked-submitted');

  await seeder.collections.assignments.doc(assignment.id).update({
    status: 'cancelled',
    cancelReason: 'rejected',
    cancelNote: 'The answers describe another branch.',
    updatedAt: Date.now(),
  });
  await expect(phone.getText(t('form.cancelled.message'))).toBeVisible();
  await capture('form-locked-cancelled');
});

test('a refused form with an empty section', async ({ seeder, openPhone, capture, t }) => {
  const visibleIf = { questionId: 'greeted', equals: false };
  const sections = [
    {
      title: 'Welcome',
      questions: [buildQuestion({ id: 'greeted', type: 'yes_no', label: GREETED })],
    },
    { title: 'Complaint', questions: [buildQuestion({ id: 'reason', type: 'text', visibleIf })] },
  ];
  const { assignment, phone, formPage } = await openSeededForm({ seeder, openPhone }, { sections });
  await formPage.answerYesNo(GREETED, true);
  await formPage.openSection('Complaint');
  await formPage.waitUntilSaved();
  await capture('form-empty-section');

  await formPage.openSection('Welcome');
  await reopenQueuedForm(phone, assignment.job.title);
  await phone.updateSettings({ isDiskFull: true });
  await phone.getButton(t('form.queued.editConfirm')).click();
  await expect(phone.getText(t('form.queued.editFailed'))).toBeVisible();
  await capture('form-locked-edit-failed');

  await phone.getButton(t('common.cancel')).click();
  await seeder.collections.assignments
    .doc(assignment.id)
    .update({ 'job.windowEnd': assignment.job.windowStart });
  await phone.updateSettings({ isDiskFull: false, network: 'online' });
  await expect(formPage.questionList).toContainText(t('refusals.window_ended'));
  await capture('form-refused');
});

test('a form that is not available', async ({ seeder, openPhone, capture, t }) => {
  const { phone, formPage, openForm } = await openSeededForm(
    { seeder, openPhone },
    SERVICE_TEMPLATE,
  );
  await formPage.answerYesNo(GREETED, true);
  await formPage.waitUntilSaved();
  await phone.setNetwork('offline');
  await overwriteStoredEntries(phone, 'templates', DAMAGED_TEXT);
  await overwriteStoredEntries(phone, 'drafts', DAMAGED_TEXT);
  await phone.restart();
  await openForm();
  await expect(phone.getText(t('form.unavailable.downloadTitle'))).toBeVisible();
  await capture('form-unavailable-offline');

  await phone.setNetwork('stalled');
  await expect(phone.page.getByRole('progressbar', { name: t('common.loading') })).toBeVisible();
  await capture('form-unavailable-loading');

  await phone.setNetwork('online');
  await phone.restart();
  await openForm();
  await expect(phone.getText(t('form.unavailable.damagedTitle'))).toBeVisible();
  await capture('form-unavailable-damaged');

  await phone.getButton(t('form.unavailable.reset')).click();
  await capture('form-unavailable-reset');

  await overwriteStoredEntries(phone, 'drafts', OVERSIZED_TEXT);
  await phone.restart();
  await openForm();
  await expect(phone.getText(t('form.unavailable.readFailedTitle'))).toBeVisible();
  await capture('form-unavailable-read-failed');
});

test('a form whose download fails', async ({ seeder, openPhone, capture, t }) => {
  const inspector = await seeder.addInspector();
  const missingTemplate = buildTemplate();
  const { job } = await seeder.addAssignment(inspector.id, { job: { template: missingTemplate } });
  const phone = await openPhone(inspector);
  const myJobsPage = new MyJobsPage(phone);
  await myJobsPage.open();
  await myJobsPage.openForm(job.title);
  await expect(phone.getText(t('form.unavailable.downloadFailedTitle'))).toBeVisible();
  await capture('form-unavailable-download-failed');
});
