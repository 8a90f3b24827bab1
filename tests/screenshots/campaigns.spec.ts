import { AdminJobsPage } from '../e2e/pages/AdminJobsPage';
import { seedCampaign } from '../support/jobs/seedCampaign';
import { expect, test } from './support';

test('Campaign', async ({ seeder, openPhone, capture, t }) => {
  await seedCampaign(seeder);
  const phone = await openPhone(await seeder.addAdmin());
  const jobsPage = new AdminJobsPage(phone);
  await jobsPage.openJob('Moda');
  await jobsPage.campaignRow.scrollIntoViewIfNeeded();
  await capture('admin-job-in-campaign');

  await jobsPage.campaignRow.click();
  await capture('job-campaign');

  await phone.getButton(t('adminJobs.campaign.edit.action')).click();
  await phone.page.getByRole('switch', { name: t('adminJobs.campaign.edit.changeFee') }).click();
  await capture('job-campaign-edit');

  await phone.getButton(t('common.close')).click();
  await jobsPage.selectCampaignAction(t('adminJobs.campaign.cancel.action'));
  await capture('job-campaign-cancel');

  await phone.page.route('**/cancelJob', (route) => route.fulfill({ status: 503, body: '' }));
  await phone.getButton(t('adminJobs.campaign.cancel.confirm')).click();
  await expect(phone.getText(t('errors.unreachable'))).toBeVisible();
  await capture('job-campaign-cancel-failed');
});

test('Campaign repeated', async ({ seeder, openPhone, capture, t }) => {
  await seedCampaign(seeder);
  const phone = await openPhone(await seeder.addAdmin());
  const jobsPage = new AdminJobsPage(phone);
  await jobsPage.openJob('Moda');
  await jobsPage.selectCampaignAction(t('adminJobs.campaign.repeat'));
  await expect(phone.getText(t('jobImport.preview.origins.jobs'))).toBeVisible();
  await capture('job-import-2-repeated');

  await jobsPage.form.nextButton.click();
  await expect(jobsPage.form.getTextField('brief')).toBeVisible();
  await capture('job-import-3-details');

  await jobsPage.form.nextButton.click();
  await expect(jobsPage.form.getTextField('fee')).toBeVisible();
  await capture('job-import-4-terms');
});
