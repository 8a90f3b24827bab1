import { calculateDestination, DAY_MS, HOUR_MS } from '@orada/domain';

import { FIX_TIMEOUT_MS } from '../../app/src/services/location/PositionTracker';
import { FormPage } from '../e2e/pages/FormPage';
import { JobDetailPage } from '../e2e/pages/JobDetailPage';
import { MyJobsPage } from '../e2e/pages/MyJobsPage';
import { SubmitCheckPage } from '../e2e/pages/SubmitCheckPage';
import {
  completeStoreVisit,
  fillRemainingAnswers,
  GREETING_LABEL,
  JOB_TITLE,
  seedStoreVisit,
  startStoreVisit,
} from '../support/visit/storeVisit';
import { expect, test } from './support';

const STATUSES_BY_POSITION = [
  ['on_site', 'passed'],
  ['too_far', 'too_far'],
  ['inaccurate', 'inaccurate'],
  ['mocked', 'mocked'],
] as const;

const STATUSES_BY_SETTING = [
  ['services_off', 'services_off'],
  ['approximate', 'approximate_permission'],
  ['denied', 'permission_denied'],
  ['no_signal', 'searching'],
] as const;

test('Submit check with a position', async ({ seeder, collections, openPhone, capture, t }) => {
  const { inspector, assignment } = await seedStoreVisit(seeder);
  const assignmentReference = collections.assignments.doc(assignment.id);
  const phone = await openPhone(inspector);
  const submitCheck = new SubmitCheckPage(phone);
  await completeStoreVisit(phone);

  for (const [position, status] of STATUSES_BY_POSITION) {
    await phone.setPosition(position);
    await expect(submitCheck.getHeadline(status)).toBeVisible();
    await capture(`submit-check-${status}`);
  }

  await phone.setPosition(calculateDestination(assignment.job, 500_000, 80));
  await expect(submitCheck.getHeadline('too_far', '500 km')).toBeVisible();
  await capture('submit-check-distant');
  await phone.getText(t('profile.contact.write')).scrollIntoViewIfNeeded();
  await capture('submit-check-help');
  await phone.page.getByRole('img', { name: /200/ }).scrollIntoViewIfNeeded();

  await phone.setPosition({ ...calculateDestination(assignment.job, 60, 10), ageMs: HOUR_MS });
  await expect(submitCheck.getHeadline('wrong_clock')).toBeVisible();
  await capture('submit-check-wrong_clock');

  await phone.setPosition(calculateDestination(assignment.job, 0, 0));
  await assignmentReference.update({
    'job.windowStart': Date.now() + 3 * DAY_MS,
    'job.windowEnd': Date.now() + 4 * DAY_MS,
  });
  await expect(submitCheck.getHeadline('window_not_started')).toBeVisible();
  await capture('submit-check-window_not_started');

  await assignmentReference.update({
    'job.windowStart': Date.now() - DAY_MS,
    'job.windowEnd': Date.now() - HOUR_MS,
  });
  await expect(submitCheck.getHeadline('window_ended')).toBeVisible();
  await capture('submit-check-window_ended');
});

test('Submit check without a position or storage', async ({ seeder, openPhone, capture, t }) => {
  const { inspector } = await seedStoreVisit(seeder);
  const phone = await openPhone(inspector, { position: 'services_off' });
  const submitCheck = new SubmitCheckPage(phone);
  await completeStoreVisit(phone);
  await phone.page.clock.install();

  for (const [setting, status] of STATUSES_BY_SETTING) {
    await phone.setPosition(setting);
    await expect(submitCheck.getHeadline(status)).toBeVisible();
    await capture(`submit-check-${status}`);
  }

  await phone.page.clock.fastForward(FIX_TIMEOUT_MS);
  await expect(submitCheck.getHeadline('timed_out')).toBeVisible();
  await capture('submit-check-timed_out');

  await phone.updateSettings({ position: 'on_site', isDiskFull: true });
  await submitCheck.submitButton.click();
  await expect(phone.getText(t('submitCheck.storageFailure'))).toBeVisible();
  await capture('submit-check-storage_failure');

  await phone.updateSettings({ isDiskFull: false });
  await submitCheck.submitForm();
  await submitCheck.waitUntilSent();
  await capture('confirmation-sent');
});

test('a queued form until its proof expires', async ({ seeder, openPhone, capture, t }) => {
  const { inspector } = await seedStoreVisit(seeder, { windowEnd: Date.now() + 3 * DAY_MS });
  const phone = await openPhone(inspector);
  await startStoreVisit(phone);
  await phone.setNetwork('offline');
  await fillRemainingAnswers(phone);
  await new FormPage(phone).finishForm();
  await phone.page.clock.install();

  await new SubmitCheckPage(phone).submitForm();
  await expect(phone.getText(t('submitCheck.confirmation.form.queued'))).toBeVisible();
  await capture('confirmation-queued');

  await phone.page.clock.fastForward(DAY_MS + HOUR_MS);
  await expect(phone.getText(t('myJobs.delivery.expired'))).toBeVisible();
  await capture('confirmation-expired');

  await phone.getButton(t('common.close')).click();
  await expect(new MyJobsPage(phone).getGroupHeading('refused')).toBeVisible();
  await capture('my-jobs-expired');
});

test('a refused form that is queued again', async ({
  seeder,
  collections,
  openPhone,
  setMediaStoreMode,
  capture,
  t,
}) => {
  const { inspector, assignment } = await seedStoreVisit(seeder);
  const phone = await openPhone(inspector);
  const submitCheck = new SubmitCheckPage(phone);
  const myJobs = new MyJobsPage(phone);
  await setMediaStoreMode('fail');
  await completeStoreVisit(phone);
  await phone.setNetwork('offline');
  await submitCheck.submitForm();

  await collections.assignments
    .doc(assignment.id)
    .update({ 'job.windowEnd': assignment.job.windowStart });
  await phone.setNetwork('online');
  await expect(phone.getText(t('myJobs.delivery.refused'))).toBeVisible();
  await capture('confirmation-refused');

  await phone.setNetwork('offline');
  await phone.getButton(t('myJobs.actions.sendAgain')).click();
  await submitCheck.returnToMyJobs();
  await expect(phone.getText(t('myJobs.delivery.stillWaiting'))).toBeHidden();
  await capture('my-jobs-queued');

  await myJobs.openDetail(JOB_TITLE);
  const { viewAnswersButton } = new JobDetailPage(phone);
  await expect(viewAnswersButton).toBeVisible();
  await capture('job-detail-queued');

  await viewAnswersButton.click();
  await expect(phone.getText(GREETING_LABEL)).toBeVisible();
  await capture('job-answers-queued');
});
