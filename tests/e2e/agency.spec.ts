import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { MINUTE_MS, toTurkiyeDate } from '@orada/domain';

import { MODA } from '../../dev/seed/builders';
import { AdminJobsPage } from './pages/AdminJobsPage';
import { EarningsPage } from './pages/EarningsPage';
import { FormPage } from './pages/FormPage';
import { InspectorsPage } from './pages/InspectorsPage';
import { MyJobsPage } from './pages/MyJobsPage';
import { OffersPage } from './pages/OffersPage';
import { PayoutsPage } from './pages/PayoutsPage';
import { RegistrationPage } from './pages/RegistrationPage';
import { ReviewPage } from './pages/ReviewPage';
import { SignInPage } from './pages/SignInPage';
import { SubmitCheckPage } from './pages/SubmitCheckPage';
import { TemplateEditorPage } from './pages/TemplateEditorPage';
import { TemplatesPage } from './pages/TemplatesPage';
import { expect, test } from './support';

const ADMIN_EMAIL = 'selin@example.com';
const INSPECTOR_EMAIL = 'deniz@example.com';
const APPLICATION = { fullName: 'Deniz Aydın', iban: 'TR330006100519786457841326' };
const GREETING_LABEL = 'Were you greeted?';
const PHOTO_LABEL = 'Photograph the shelves';
const JOB = {
  companyName: 'Lale Market',
  templateName: 'Shelf check',
  title: 'Moda branch',
  address: 'Moda Cd. 42, Kadıköy',
  coordinates: MODA,
  fee: '650',
};

/** Resolves to a date that is still today in a minute, since the job form takes no past day. */
async function waitForStableDate(): Promise<string> {
  const date = toTurkiyeDate(Date.now() + MINUTE_MS);
  await expect.poll(() => toTurkiyeDate(Date.now()), { timeout: 2 * MINUTE_MS }).toBe(date);
  return date;
}

test('an agency gets from an empty database to a paid earning', async ({
  openPhone,
  setMediaStoreMode,
  t,
}) => {
  test.slow();
  await setMediaStoreMode('production');
  const adminPhone = await openPhone();
  const inspectorPhone = await openPhone(undefined, { notificationPermission: 'granted' });
  const jobsPage = new AdminJobsPage(adminPhone);

  await test.step('the first administrator is granted the role and signs in', async () => {
    await promisify(execFile)('npm', ['run', 'grant-admin', '--', ADMIN_EMAIL]);
    await new SignInPage(adminPhone).signIn(ADMIN_EMAIL);
  });

  await test.step('the administrator adds a company', async () => {
    await adminPhone.getButton(t('adminJobs.firstRun.company.action')).click();
    await jobsPage.form.addCompany(JOB.companyName, 'supermarket');
  });

  await test.step('the administrator writes and publishes a form', async () => {
    const templatesPage = new TemplatesPage(adminPhone);
    const editor = new TemplateEditorPage(adminPhone);
    await adminPhone.getButton(t('adminJobs.firstRun.template.action')).click();
    await templatesPage.createForm();
    await editor.nameField.fill(JOB.templateName);
    await editor.getTitleField(1).fill('Store');
    await editor.labelField.fill(GREETING_LABEL);
    await editor.addQuestion(PHOTO_LABEL, 'photo');
    await editor.publishForm();
    await expect(templatesPage.getCard(JOB.templateName)).toContainText('Version 1');
    await jobsPage.goBack();
  });

  await test.step('an inspector applies and is approved', async () => {
    await new SignInPage(inspectorPhone).signIn(INSPECTOR_EMAIL);
    await new RegistrationPage(inspectorPhone).submitApplication(APPLICATION);
    const inspectorsPage = new InspectorsPage(adminPhone);
    await inspectorsPage.openTab();
    await inspectorsPage.approveApplications(APPLICATION.fullName);
  });

  await test.step('the administrator offers a job, and the inspector accepts it', async () => {
    await adminPhone.getTab('jobs').click();
    await jobsPage.createAndSendJob({ ...JOB, firstDay: await waitForStableDate() });
    await jobsPage.expectSentOfferCount(1);
    await new OffersPage(inspectorPhone).acceptOffer(JOB.address);
  });

  await test.step('the inspector fills in the form and submits it on site', async () => {
    const form = new FormPage(inspectorPhone);
    const submitCheck = new SubmitCheckPage(inspectorPhone);
    await new MyJobsPage(inspectorPhone).openForm(JOB.title);
    await form.answerYesNo(GREETING_LABEL, true);
    await form.takePhoto(PHOTO_LABEL);
    await form.finishForm();
    await submitCheck.submitForm();
    await submitCheck.waitUntilSent();
    await submitCheck.returnToMyJobs();
  });

  await test.step('the administrator sees the photo and approves the visit', async () => {
    const reviewPage = new ReviewPage(adminPhone);
    await jobsPage.goBack();
    await reviewPage.open();
    await reviewPage.openSubmission(JOB.title);
    const image = adminPhone.page.getByTestId('thumbnail').locator('img[src*="serveMedia"]');
    await expect(image).not.toHaveJSProperty('naturalWidth', 0);
    await reviewPage.approveSubmission();
  });

  await test.step('the administrator exports the earning and marks it paid', async () => {
    const payoutsPage = new PayoutsPage(adminPhone);
    await payoutsPage.open();
    await payoutsPage.selectAll();
    const { content } = await payoutsPage.exportSelection();
    expect(content).toContain(`${APPLICATION.fullName};${APPLICATION.iban};650,00`);
    await payoutsPage.selectAll();
    await payoutsPage.markSelectionPaid();
  });

  await test.step('a notification leads the inspector to the paid earning', async () => {
    await inspectorPhone.pressNotification('Your payment was sent');
    await expect(new EarningsPage(inspectorPhone).getTotal('paid')).toContainText('₺650');
  });
});
