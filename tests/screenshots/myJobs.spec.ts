import { DAY_MS } from '@orada/domain';

import {
  createWindow,
  createWindowUntilTomorrow,
  type JobPlan,
  planJob,
} from '../../dev/seed/demo/jobPlan';
import type { Seeder } from '../../dev/seed/Seeder';
import { EarningsPage } from '../e2e/pages/EarningsPage';
import { JobDetailPage } from '../e2e/pages/JobDetailPage';
import { MyJobsPage } from '../e2e/pages/MyJobsPage';
import { LONG_JOB } from '../support/visit/longJob';
import {
  GREETING_LABEL,
  JOB_TITLE,
  seedStoreVisit,
  startStoreVisit,
} from '../support/visit/storeVisit';
import { expect, test } from './support';

const REVIEW_NOTE = 'The pump 3 label is unreadable. Please take the photo again.';

/** Uses the seeder's default template, which its default submission answers. */
function addJob(
  seeder: Seeder,
  inspectorId: string,
  plan: JobPlan,
  options?: Parameters<Seeder['addAssignment']>[1],
) {
  return seeder.addAssignment(inspectorId, {
    ...options,
    job: { ...plan.job, template: undefined },
  });
}

test('open jobs', async ({ seeder, openPhone, capture, t }) => {
  const { inspector } = await seedStoreVisit(seeder);
  const phone = await openPhone(inspector);
  const myJobs = new MyJobsPage(phone);
  const jobDetail = new JobDetailPage(phone);
  await startStoreVisit(phone);
  await phone.getButton(t('common.close')).click();

  await myJobs.openDetail(JOB_TITLE);
  await expect(jobDetail.releaseButton).toBeVisible();
  await capture('job-detail');
  await jobDetail.releaseButton.scrollIntoViewIfNeeded();
  await capture('job-detail-end');
  await jobDetail.chooseReleaseReason('site_closed');
  await capture('job-detail-release');
  await phone.page.route('**/releaseAssignment', (route) => route.fulfill({ status: 503 }));
  await phone.getButton(t('myJobs.release.confirm')).click();
  await expect(phone.getText(t('errors.unreachable'))).toBeVisible();
  await capture('job-detail-release-error');
  await phone.getButton(t('common.cancel')).click();
  await phone.getButton(t('common.goBack')).click();

  await addJob(seeder, inspector.id, planJob('shoppingCentre', 'altunizade', createWindow(2, 4)));
  const returned = await addJob(
    seeder,
    inspector.id,
    planJob('fuelStation', 'atasehir', createWindowUntilTomorrow(-5)),
    {
      status: 'returned',
      assignment: { reviewNote: REVIEW_NOTE },
    },
  );
  await expect(phone.getText(REVIEW_NOTE)).toBeVisible();
  await expect(phone.getText(t('myJobs.readiness.downloading'))).toHaveCount(0);
  await capture('my-jobs');

  await myJobs.openDetail(returned.job.title);
  await expect(phone.getButton(t('myJobs.actions.correctForm'))).toBeVisible();
  await capture('job-detail-returned');
});

test('closed jobs', async ({ seeder, collections, openPhone, capture, t }) => {
  const { inspector, assignment } = await seedStoreVisit(seeder);
  await addJob(seeder, inspector.id, planJob('coffeeShop', 'besiktas', createWindow(-1)), {
    status: 'submitted',
  });
  await addJob(seeder, inspector.id, planJob('hotel', 'karakoy', createWindow(-6)), {
    status: 'approved',
  });
  const phone = await openPhone(inspector);
  const myJobs = new MyJobsPage(phone);
  await startStoreVisit(phone);
  await phone.getButton(t('common.close')).click();

  await collections.assignments.doc(assignment.id).update({
    status: 'cancelled',
    cancelReason: 'job_cancelled',
    cancelNote: 'The store is closed for renovation.',
    updatedAt: Date.now(),
  });
  await expect(myJobs.getGroupHeading('cancelled')).toBeVisible();
  await capture('my-jobs-closed');

  await myJobs.openDetail(JOB_TITLE);
  const discardButton = phone.getButton(t('myJobs.discard.action'));
  await expect(discardButton).toBeVisible();
  await capture('job-detail-cancelled');
  await discardButton.click();
  await expect(phone.getText(t('myJobs.discard.message'))).toBeVisible();
  await capture('job-detail-discard');
});

test('long titles and fees', async ({ seeder, openPhone, capture, t }) => {
  const inspector = await seeder.addInspector();
  await seeder.addAssignment(inspector.id, { status: 'approved', job: LONG_JOB });
  const phone = await openPhone(inspector);
  const myJobs = new MyJobsPage(phone);
  const { viewAnswersButton } = new JobDetailPage(phone);
  await myJobs.open();

  await myJobs.openDetail(LONG_JOB.title);
  await expect(viewAnswersButton).toBeVisible();
  await capture('job-detail-long');
  await viewAnswersButton.click();
  await expect(phone.getText(GREETING_LABEL)).toBeVisible();
  await capture('job-answers-long');

  await phone.getButton(t('common.goBack')).click();
  await phone.getButton(t('common.goBack')).click();
  await seeder.addAssignment(inspector.id, {
    job: { ...LONG_JOB, windowStart: Date.now() - 2 * DAY_MS, windowEnd: Date.now() - DAY_MS },
  });
  await expect(phone.getText(t('myJobs.readiness.ready'))).toBeVisible();
  await capture('my-jobs-long');

  await phone.getText(t('myJobs.windowEnded')).click();
  await phone.getText(t('profile.contact.write')).scrollIntoViewIfNeeded();
  await capture('job-detail-window-ended');
});

test('no jobs', async ({ seeder, openPhone, capture, t }) => {
  const phone = await openPhone(await seeder.addInspector());
  await expect(phone.getTab('myJobs')).toBeVisible();

  await phone.setNetwork('stalled');
  await new MyJobsPage(phone).open();
  await capture('my-jobs-loading');

  await phone.setNetwork('offline');
  await expect(phone.getText(t('connection.offlineTitle'))).toBeVisible();
  await capture('my-jobs-offline');

  await phone.setNetwork('online');
  await expect(phone.getText(t('myJobs.empty.title'))).toBeVisible();
  await capture('my-jobs-empty');
});

test('jobs that fail to load', async ({ seeder, collections, openPhone, capture, t }) => {
  const inspector = await seeder.addInspector();
  const { id, job } = await seeder.addAssignment(inspector.id, { status: 'approved' });
  // A document that fails its schema makes the query fail.
  await collections.assignments.doc(id).update({ job: null });
  const phone = await openPhone(inspector);
  const earnings = new EarningsPage(phone);
  const failureTitle = phone.getText(t('connection.loadFailedTitle'));

  await new MyJobsPage(phone).open();
  await expect(failureTitle).toBeVisible();
  await capture('my-jobs-error');

  await earnings.open();
  await earnings.getRow(job.title).click();
  await expect(failureTitle).toBeVisible();
  await capture('job-detail-error');
});
