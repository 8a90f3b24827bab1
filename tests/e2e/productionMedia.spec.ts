import { buildQuestion } from '../../dev/seed/builders';
import { openSeededForm } from '../support/form/openSeededForm';
import { FormPage } from './pages/FormPage';
import { MyJobsPage } from './pages/MyJobsPage';
import { SubmitCheckPage } from './pages/SubmitCheckPage';
import { expect, test } from './support';

const LABEL = 'Photograph the shelves';

test('a returned form shows its photo on another phone, from the production store', async ({
  seeder,
  collections,
  openPhone,
  setMediaStoreMode,
}) => {
  await setMediaStoreMode('production');
  const questions = [buildQuestion({ id: 'shelves', type: 'photo', label: LABEL })];
  const template = { sections: [{ title: 'Shelves', questions }] };
  const { inspector, assignment, phone, formPage } = await openSeededForm(
    { seeder, openPhone },
    template,
  );
  await formPage.takePhoto(LABEL);
  await expect(phone.getText('1 sent')).toBeVisible();
  await formPage.finishForm();
  const submitCheck = new SubmitCheckPage(phone);
  await submitCheck.submitForm();
  await submitCheck.waitUntilSent();
  await collections.assignments
    .doc(assignment.id)
    .update({ status: 'returned', reviewedAt: Date.now() });

  const otherPhone = await openPhone(inspector);
  const myJobsPage = new MyJobsPage(otherPhone);
  await myJobsPage.open();
  await myJobsPage.openForm(assignment.job.title);

  const image = new FormPage(otherPhone).getThumbnails(LABEL).locator('img[src*="serveMedia"]');
  await expect(image).not.toHaveJSProperty('naturalWidth', 0);
});
