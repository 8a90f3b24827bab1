import { buildQuestion } from '../../dev/seed/builders';
import { storeVisitForm } from '../../dev/seed/demo/forms/storeVisitForm';
import { getPhotoPath } from '../../dev/seed/photoFiles';
import type { FormPage } from '../e2e/pages/FormPage';
import { SubmitCheckPage } from '../e2e/pages/SubmitCheckPage';
import type { Phone } from '../e2e/support';
import { openSeededForm } from '../support/form/openSeededForm';
import { expect, test } from './support';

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
    ...storeVisitForm.template.sections.slice(3),
  ],
};

/** Waits for `text` in the first question, and scrolls it into view. */
async function showQuestionText(formPage: FormPage, text: string): Promise<void> {
  await formPage
    .getQuestion(DAIRY)
    .getByText(text)
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

/** Stalls the browser's JPEG encoder. Resolves to a function that makes the stalled call fail. */
async function stallCompression({ page }: Phone): Promise<() => Promise<void>> {
  const failEncoding = await page.evaluateHandle(() => {
    const { promise, resolve } = Promise.withResolvers<null>();
    HTMLCanvasElement.prototype.toBlob = (callback) => void promise.then(callback);
    return () => resolve(null);
  });
  return () => failEncoding.evaluate((fail) => fail());
}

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

test('capture failures', async ({ seeder, openPhone, capture, t }) => {
  const { phone, formPage } = await openSeededForm({ seeder, openPhone }, PHOTO_TEMPLATE);
  await phone.updateSettings({ camera: 'denied' });
  await formPage.pressCamera(DAIRY);
  await showQuestionText(formPage, t('photos.captureFailure.camera_denied'));
  await capture('form-photos-denied');

  await phone.updateSettings({ camera: 'stays_open' });
  await formPage.pressCamera(DAIRY);
  await phone.restart();
  await expect(phone.getText(t('photos.captureFailure.interrupted'))).toBeInViewport();
  await capture('form-photos-retake');

  const file = { name: 'damaged.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('not an image') };
  await phone.pickFiles(formPage.getLibraryButton(DAIRY), file);
  await showQuestionText(formPage, t('photos.captureFailure.unreadable_image'));
  await formPage.waitUntilSaved();
  await capture('form-photos-unreadable');

  const [chooser] = await Promise.all([
    phone.page.waitForEvent('filechooser'),
    formPage.getLibraryButton(DAIRY).click(),
  ]);
  await phone.updateSettings({ isDiskFull: true });
  await chooser.setFiles(getPhotoPath('shelves'));
  await showQuestionText(formPage, t('photos.summary.unsaved', { count: 1 }));
  await capture('form-photos-disk-full');
});

test('upload failures', async ({ seeder, openPhone, setMediaStoreMode, capture, t }) => {
  const { phone, formPage, openForm } = await openSeededForm({ seeder, openPhone }, PHOTO_TEMPLATE);
  await setMediaStoreMode('refuse');
  await formPage.pickPhotos(DAIRY, 1);
  await showQuestionText(formPage, t('refusals.photo_store_refused'));
  await formPage.waitUntilSaved();
  await capture('form-photos-refused');

  await phone.setNetwork('stalled');
  await phone.getButton(t('common.retry')).click();
  await showQuestionText(formPage, t('photos.summary.uploading', { count: 1 }));
  await capture('form-photos-sending');

  await phone.setNetwork('offline');
  await phone.page.evaluate(() => caches.delete('documents'));
  await phone.restart();
  await openForm();
  await showQuestionText(formPage, t('refusals.photo_file_missing'));
  await capture('form-photos-missing');

  await formPage.getThumbnails(DAIRY).click();
  await expect(phone.getText(t('photos.viewer.unavailable'))).toBeVisible();
  await capture('form-photos-viewer-unavailable');
});

test('a photo that is being prepared, and then fails', async ({
  seeder,
  openPhone,
  capture,
  t,
}) => {
  const questions = [buildQuestion({ id: 'dairy', type: 'photo', label: DAIRY })];
  const template = { sections: [{ title: 'Shelves', questions }] };
  const { phone, formPage } = await openSeededForm({ seeder, openPhone }, template);
  const submitCheckPage = new SubmitCheckPage(phone);
  const failCompression = await stallCompression(phone);
  await formPage.pickPhotos(DAIRY, 1);
  await showQuestionText(formPage, t('photos.summary.processing', { count: 1 }));
  await capture('form-photos-processing');

  await formPage.finishForm();
  await expect(submitCheckPage.getHeadline('preparing_photos')).toBeVisible();
  await capture('submit-check-preparing_photos');

  await failCompression();
  await expect(submitCheckPage.getHeadline('incomplete_form')).toBeVisible();
  await capture('submit-check-incomplete_form');
});
