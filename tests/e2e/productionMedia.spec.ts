import { buildQuestion } from '../../dev/seed/builders';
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
  const inspector = await seeder.addInspector();
  const questions = [buildQuestion({ id: 'shelves', type: 'photo', label: LABEL })];
  const template = await seeder.addTemplate({ sections: [{ title: 'Shelves', questions }] });
  const { id, job } = await seeder.addAssignment(inspector.id, { job: { template } });

  const phone = await openPhone(inspector);
  const form = new FormPage(phone);
  await new MyJobsPage(phone).openForm(job.title);
  await form.takePhoto(LABEL);
  await form.waitUntilSaved();
  await form.finishForm();
  const submitCheck = new SubmitCheckPage(phone);
  await submitCheck.submitForm();
  await submitCheck.waitUntilSent();
  await expect.poll(async () => (await collections.photos.get()).size).toBe(1);
  await collections.assignments.doc(id).update({ status: 'returned', reviewedAt: Date.now() });

  const otherPhone = await openPhone(inspector);
  await new MyJobsPage(otherPhone).openForm(job.title);

  const image = new FormPage(otherPhone).getThumbnails(LABEL).locator('img[src*="serveMedia"]');
  await expect(image).not.toHaveJSProperty('naturalWidth', 0);
});
