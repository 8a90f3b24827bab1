import { HOUR_MS } from '@orada/domain';

import { MODA } from '../../dev/seed/builders';
import { CLIENTS } from '../../dev/seed/demo/clients';
import { fireSafetyForm } from '../../dev/seed/demo/forms/fireSafetyForm';
import { storeVisitForm } from '../../dev/seed/demo/forms/storeVisitForm';
import { AdminJobsPage } from '../e2e/pages/AdminJobsPage';
import { addSentJob } from './jobFixtures';
import { expect, test } from './support';

const TITLE = 'Lale Market, Moda';

test('Job create', async ({ seeder, openPhone, capture, t }) => {
  await Promise.all([
    ...Object.values(CLIENTS).map(({ company }) => seeder.addCompany(company)),
    ...[storeVisitForm, fireSafetyForm].map(({ template }) => seeder.addTemplate(template)),
    ...Array.from({ length: 3 }, () => seeder.addInspector()),
  ]);
  const phone = await openPhone(await seeder.addAdmin());
  const jobsPage = new AdminJobsPage(phone);
  const { form } = jobsPage;
  await jobsPage.openNewJob();
  await form.nextButton.click();
  await expect(phone.getText(t('jobForm.fixErrors'))).toBeVisible();
  await capture('job-form-1-errors');

  await form.getSelectField(t('jobForm.company.label')).click();
  await expect(phone.page.getByRole('dialog').getByRole('radio').first()).toBeVisible();
  await capture('job-form-1-company-picker');

  await phone.getButton(t('common.close')).click();
  await form.getSelectField(t('jobForm.template.label')).click();
  await expect(phone.page.getByRole('radio', { name: storeVisitForm.template.name })).toBeVisible();
  await capture('job-form-1-form-picker');

  await phone.getButton(t('common.close')).click();
  await form.fillDetails({
    companyName: 'Lale Market',
    templateName: storeVisitForm.template.name,
  });
  await form.getTextField('title').fill(TITLE);
  await capture('job-form-1-filled');

  await form.nextButton.click();
  await expect(form.getTextField('address')).toBeVisible();
  await capture('job-form-2-empty');

  await form.fillSite({ coordinates: MODA });
  await phone.getText(t('jobForm.matches.mystery', { count: 3 })).scrollIntoViewIfNeeded();
  await capture('job-form-2-filled');

  await form.nextButton.click();
  await form.getTextField('fee').fill('1.250');
  await capture('job-form-3-dates');

  await phone.page.getByRole('switch', { name: t('jobForm.window.hasTimes') }).click();
  await form.selectExpertise('lifts');
  await phone.page.getByRole('switch', { name: t('jobForm.expertise.required') }).click();
  await phone.getText(t('jobForm.matches.none.expert')).scrollIntoViewIfNeeded();
  await capture('job-form-3-no-match');

  await phone.setNetwork('offline');
  await expect(form.sendOffersButton).toBeDisabled();
  await capture('job-form-3-offline');
});

test('Job create draft', async ({ seeder, openPhone, capture, t }) => {
  await seeder.addJob();
  const phone = await openPhone(await seeder.addAdmin());
  const jobsPage = new AdminJobsPage(phone);
  const { form } = jobsPage;
  await jobsPage.openNewJob();
  await phone.updateSettings({ isDiskFull: true });
  await form.getTextField('title').fill('Lale');
  await phone.getText(t('jobForm.draft.notSaved')).scrollIntoViewIfNeeded();
  await capture('job-form-1-not-saved');

  await phone.updateSettings({ isDiskFull: false });
  await form.getTextField('title').fill(TITLE);
  await expect(phone.getText(t('jobForm.draft.notSaved'))).toBeHidden();
  await phone.restart();
  await jobsPage.openNewJob();
  await expect(form.getTextField('title')).toHaveValue(TITLE);
  await capture('job-form-1-restored');
});

test('Job create without a published form', async ({
  seeder,
  collections,
  openPhone,
  capture,
  t,
}) => {
  await collections.templates.doc((await seeder.addJob()).templateId).delete();
  const phone = await openPhone(await seeder.addAdmin());
  const jobsPage = new AdminJobsPage(phone);
  const { form } = jobsPage;
  await jobsPage.openNewJob();
  await form.getSelectField(t('jobForm.template.label')).click();
  await expect(phone.getText(t('jobForm.template.emptyTitle'))).toBeVisible();
  await capture('job-form-1-no-forms');
});

test('Job duplicate while it loads', async ({ seeder, openPhone, capture, t }) => {
  await seeder.addJob();
  const phone = await openPhone(await seeder.addAdmin());
  const jobsPage = new AdminJobsPage(phone);
  await jobsPage.openJob(TITLE);
  await phone.setNetwork('stalled');
  await jobsPage.selectMenuAction(t('adminJobs.actions.duplicate'));
  await expect(phone.page.getByRole('progressbar')).toBeVisible();
  await capture('job-form-loading');

  await phone.setNetwork('offline');
  await expect(phone.getText(t('connection.offlineTitle'))).toBeVisible();
  await capture('job-form-offline');
});

test('a job draft that cannot be read', async ({ seeder, openPhone, capture, t }) => {
  await seeder.addJob();
  const phone = await openPhone(await seeder.addAdmin());
  await expect(phone.getTab('jobs')).toBeVisible();
  phone.console.allowMessages(/storage is unreadable/);
  await phone.updateSettings({ isStorageReadable: false });
  await new AdminJobsPage(phone).openNewJob();
  await expect(phone.getText(t('errors.storageTitle'))).toBeVisible();
  await capture('job-form-storage-error');
});

test('Job edit', async ({ seeder, collections, openPhone, capture, t }) => {
  await addSentJob(seeder, TITLE, Date.now() + HOUR_MS, [{}]);
  const phone = await openPhone(await seeder.addAdmin());
  const jobsPage = new AdminJobsPage(phone);
  await jobsPage.selectFilter('open');
  await jobsPage.openJob(TITLE);
  await phone.getButton(t('common.edit')).click();
  await expect(phone.getText(t('jobForm.edit.withdrawsOffers'))).toBeVisible();
  await capture('job-form-edit-open');

  await (await collections.jobs.get()).docs[0].ref.update({ status: 'cancelled' });
  await jobsPage.form.getTextField('fee').fill('900');
  await jobsPage.form.saveChangesButton.click();
  await expect(phone.getText(t('refusals.job_not_open'))).toBeVisible();
  await capture('job-form-edit-refused');
});
