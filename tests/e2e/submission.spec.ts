import {
  completeStoreVisit,
  fillRemainingAnswers,
  GREETING_LABEL,
  JOB_TITLE,
  seedStoreVisit,
  startStoreVisit,
} from '../support/visit/storeVisit';
import { EarningsPage } from './pages/EarningsPage';
import { FormPage } from './pages/FormPage';
import { JobDetailPage } from './pages/JobDetailPage';
import { MyJobsPage } from './pages/MyJobsPage';
import { SubmitCheckPage } from './pages/SubmitCheckPage';
import { expect, test } from './support';

test('a form with one of two required photos is blocked with a message', async ({
  seeder,
  openPhone,
}) => {
  const { inspector } = await seedStoreVisit(seeder);
  const phone = await openPhone(inspector);
  await startStoreVisit(phone);
  await fillRemainingAnswers(phone, 1);

  await new FormPage(phone).finishForm();

  await expect(phone.page.getByRole('dialog')).toContainText('Add 1 more photo.');
  await expect(new SubmitCheckPage(phone).submitButton).toBeHidden();
});

test('450 m from the site, the check shows the distance and disables Submit', async ({
  seeder,
  openPhone,
}) => {
  const { inspector } = await seedStoreVisit(seeder);
  const phone = await openPhone(inspector, { position: 'too_far' });
  const submitCheck = new SubmitCheckPage(phone);

  await completeStoreVisit(phone);

  await expect(phone.getText('You are 450 m from the site')).toBeVisible();
  await expect(submitCheck.submitButton).toBeDisabled();
  await expect(submitCheck.retryButton).toBeEnabled();
});

test('a form submitted from 80 m becomes a submitted job with a pending earning', async ({
  seeder,
  collections,
  openPhone,
}) => {
  const { inspector, assignment } = await seedStoreVisit(seeder, { feeMinor: 65_000 });
  const phone = await openPhone(inspector, { position: 'on_site' });
  const submitCheck = new SubmitCheckPage(phone);
  const earnings = new EarningsPage(phone);
  await completeStoreVisit(phone);

  await submitCheck.submitForm();

  await submitCheck.waitUntilSent();
  await submitCheck.returnToMyJobs();
  await expect(new MyJobsPage(phone).getGroupHeading('submitted')).toBeVisible();
  await earnings.open();
  await expect(earnings.getTotal('pending')).toHaveText('₺650');
  await expect(earnings.getRow(JOB_TITLE)).toContainText('Pending');
  const submissions = await collections.submissions.get();
  expect(submissions.docs.map((document) => document.data())).toMatchObject([
    { assignmentId: assignment.id, distanceM: expect.closeTo(80), accuracyM: 30 },
  ]);
});

test('a submitted form can be read on another phone', async ({ seeder, openPhone }) => {
  const { inspector } = await seedStoreVisit(seeder);
  const firstPhone = await openPhone(inspector);
  await completeStoreVisit(firstPhone);
  await new SubmitCheckPage(firstPhone).submitForm();
  await new SubmitCheckPage(firstPhone).waitUntilSent();
  await expect(firstPhone.getText('2 of 2 photos sent')).toBeVisible();
  const secondPhone = await openPhone(inspector);
  const myJobs = new MyJobsPage(secondPhone);

  await myJobs.open();
  await myJobs.openDetail(JOB_TITLE);
  await new JobDetailPage(secondPhone).viewAnswersButton.click();

  await expect(secondPhone.getText(GREETING_LABEL)).toBeVisible();
  await expect(secondPhone.getText('Raf boş')).toBeVisible();
  await expect(secondPhone.page.getByTestId('thumbnail').locator('img')).toHaveCount(2);
});
