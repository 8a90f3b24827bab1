import { DAY_MS, getDayEnd, toTurkiyeDate } from '@orada/domain';

import type { Collections } from '../../functions/src/core/collections';
import { seedCampaign } from '../support/jobs/seedCampaign';
import { AdminJobsPage } from './pages/AdminJobsPage';
import { JobImportPage } from './pages/JobImportPage';
import { expect, type Phone, test } from './support';

let phone: Phone;
let jobsPage: AdminJobsPage;

async function readJobs({ jobs }: Collections) {
  return (await jobs.get()).docs.map((job) => job.data());
}

test.beforeEach(async ({ seeder, openPhone }) => {
  await seedCampaign(seeder);
  phone = await openPhone(await seeder.addAdmin());
  jobsPage = new AdminJobsPage(phone);
  await jobsPage.openJob('Moda');
});

test('cancelling a campaign keeps its accepted job', async ({ collections, t }) => {
  await jobsPage.selectCampaignAction(t('adminJobs.campaign.cancel.action'));
  await phone.getButton(t('adminJobs.campaign.cancel.confirm')).click();
  await expect(phone.getText('2 jobs are cancelled.')).toBeVisible();

  const statuses = (await readJobs(collections)).map((job) => job.status);
  expect(statuses).toEqual(['cancelled', 'cancelled', 'assigned']);
});

test('a new last day is the only change to the open jobs of a campaign', async ({
  collections,
  t,
}) => {
  const nextMonth = toTurkiyeDate(Date.now() + 30 * DAY_MS);
  await jobsPage.selectCampaignAction(t('adminJobs.campaign.edit.action'));
  await jobsPage.form.pickWindowValue('endDate', nextMonth);
  await phone.getButton(t('common.save')).click();
  await expect(phone.getText(t('adminJobs.campaign.edit.done', { count: 2 }))).toBeVisible();

  const windowEnd = getDayEnd(nextMonth);
  expect((await readJobs(collections)).filter((job) => job.windowEnd === windowEnd)).toMatchObject([
    { title: 'Moda', feeMinor: 650_00 },
    { title: 'Erenköy', feeMinor: 900_00 },
  ]);
});

test('a repeated campaign has the same branches on later dates', async ({ collections, t }) => {
  const importPage = new JobImportPage(phone);
  const [{ windowEnd }] = await readJobs(collections);
  await jobsPage.selectCampaignAction(t('adminJobs.campaign.repeat'));
  await importPage.keepSettings(3);
  await importPage.confirmButton.click();
  await expect(importPage.getPhaseHeading('created')).toBeVisible();

  const laterJobs = (await readJobs(collections)).filter((job) => job.windowStart > windowEnd);
  expect(laterJobs.map((job) => job.title).sort()).toEqual(['Erenköy', 'Moda', 'Pendik']);
});
