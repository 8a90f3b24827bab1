import type { Locator } from '@playwright/test';

import { buildQuestion } from '../../dev/seed/builders';
import { storeVisitForm } from '../../dev/seed/demo/forms/storeVisitForm';
import type { Phone } from '../e2e/support';
import { openSeededForm, reopenQueuedForm } from '../support/form/openSeededForm';
import { expect, test } from './support';

const { template: STORE_VISIT } = storeVisitForm;
const SERVICE_TEMPLATE = { sections: STORE_VISIT.sections.slice(1, 2) };
const GREETED = 'Were you greeted within 30 seconds?';
const HELPFUL = 'How helpful were the staff?';
const QUEUE = 'How long was the queue?';
const DAIRY = 'Photograph the dairy shelves';
const EMPTY = 'Photograph any empty shelves';
const PHOTO_TEMPLATE = {
  sections: [
    {
      title: 'Shelves',
      questions: [
        buildQuestion({ id: 'dairy', type: 'photo', label: DAIRY, minPhotos: 2 }),
        buildQuestion({ id: 'empty', type: 'photo', label: EMPTY, required: false, maxPhotos: 3 }),
      ],
    },
    ...STORE_VISIT.sections.slice(3),
  ],
};

async function scrollToEnd(locator: Locator): Promise<void> {
  await locator.evaluate((element) => element.scrollIntoView({ block: 'end' }));
}

/** Overwrites the stored entries of one collection. The app reads them at its next start. */
async function damageStoredEntries(phone: Phone, collectionName: string): Promise<void> {
  await phone.page.evaluate((name) => {
    const keys = Object.keys(localStorage).filter((key) => key.includes(`/${name}/`));
    for (const key of keys) localStorage.setItem(key, '{');
  }, collectionName);
  phone.console.allowMessages(new RegExp(`/${collectionName}/`));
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

test('photos', async ({ seeder, openPhone, capture, t }) => {
  const { phone, formPage } = await openSeededForm({ seeder, openPhone }, PHOTO_TEMPLATE);
  await formPage.pickPhotos(EMPTY, 2);
  await expect(phone.getText(t('photos.summary.sent', { count: 2 }))).toBeVisible();
  await phone.setNetwork('offline');
  await formPage.takePhoto(EMPTY);
  await formPage.takePhoto(DAIRY);
  await formPage.waitUntilSaved();
  await capture('form-photos-offline');

  await formPage.getThumbnails(EMPTY).nth(1).click();
  await capture('form-photos-viewer');

  await phone.getButton(t('common.delete')).click();
  await formPage.waitUntilSaved();
  await capture('form-photos-undo');
});

test('photo failures', async ({ seeder, openPhone, setMediaStoreMode, capture, t }) => {
  const { phone, formPage } = await openSeededForm({ seeder, openPhone }, PHOTO_TEMPLATE);
  async function captureQuestion(name: string, expectedText: string) {
    await expect(formPage.getQuestion(DAIRY)).toContainText(expectedText);
    await formPage.waitUntilSaved();
    await scrollToEnd(formPage.getQuestion(DAIRY));
    await capture(name);
  }

  await phone.updateSettings({ camera: 'denied' });
  await formPage.pressCamera(DAIRY);
  await captureQuestion('form-photos-denied', t('photos.captureFailure.camera_denied'));

  await phone.updateSettings({ camera: 'stays_open' });
  await formPage.pressCamera(DAIRY);
  await phone.restart();
  await captureQuestion('form-photos-retake', t('photos.captureFailure.interrupted'));

  await setMediaStoreMode('refuse');
  await formPage.pickPhotos(DAIRY, 1);
  await expect(phone.getText(t('refusals.photo_store_refused'))).toBeVisible();
  await phone.setNetwork('stalled');
  await formPage.pickPhotos(DAIRY, 2);
  await captureQuestion('form-photos-refused', t('photos.summary.uploading', { count: 1 }));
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

test('a form that is not available', async ({ seeder, openPhone, capture, t }) => {
  const { phone, formPage, openForm } = await openSeededForm(
    { seeder, openPhone },
    SERVICE_TEMPLATE,
  );
  await formPage.answerYesNo(GREETED, true);
  await formPage.waitUntilSaved();
  await phone.setNetwork('offline');
  await damageStoredEntries(phone, 'templates');
  await damageStoredEntries(phone, 'drafts');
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
});
