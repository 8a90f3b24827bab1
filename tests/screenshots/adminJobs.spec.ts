import { HOUR_MS } from '@orada/domain';

import { AdminJobsPage } from '../e2e/pages/AdminJobsPage';
import { createDayWindow } from '../support/jobs/createDayWindow';
import {
  addReleasedJob,
  addSentJob,
  createJobOverrides,
  LONG_TITLE,
  SEVEN_DIGIT_FEE_MINOR,
} from './jobFixtures';
import { expect, test } from './support';

const TITLE = 'Lale Market, Moda';

test('first-run guide', async ({ seeder, openPhone, capture, t }) => {
  const phone = await openPhone(await seeder.addAdmin());
  await expect(phone.getButton(t('adminJobs.firstRun.company.action'))).toBeVisible();
  await capture('admin-jobs-first-run');

  await Promise.all([seeder.addCompany(), seeder.addTemplate()]);
  await phone.restart();
  await expect(phone.getButton(t('adminJobs.firstRun.job.action'))).toBeVisible();
  await capture('admin-jobs-first-run-last-step');
});

test('Jobs tab', async ({ seeder, openPhone, capture, t }) => {
  const inspector = await seeder.addInspector();
  await addSentJob(seeder, 'Lale Market, Pendik', Date.now() - HOUR_MS, Array(14).fill({}));
  await addSentJob(seeder, TITLE, Date.now() + 21 * HOUR_MS, [{}]);
  await addReleasedJob(seeder, 'Telve Kahve, Şişli', inspector.id);
  await seeder.addAssignment(inspector.id, {
    job: createJobOverrides({
      title: 'Poyraz Petrol, Gebze',
      companyCategory: 'fuel_station',
      feeMinor: 900_00,
      ...createDayWindow(-5, -2),
    }),
  });
  await seeder.addJob(
    createJobOverrides({
      title: 'Meltem AVM, İzmir',
      companyCategory: 'shopping_centre',
      feeMinor: 2_400_00,
    }),
  );
  await seeder.addAssignment(inspector.id, { status: 'submitted' });
  await seeder.addAssignment(inspector.id, {
    job: createJobOverrides({ title: LONG_TITLE, feeMinor: SEVEN_DIGIT_FEE_MINOR }),
  });
  const phone = await openPhone(await seeder.addAdmin());
  const jobsPage = new AdminJobsPage(phone);
  await expect(phone.getText(t('adminJobs.expiredOffers', { count: 14 }))).toBeVisible();
  await expect(phone.getText(t('adminJobs.released'))).toBeVisible();
  await capture('admin-jobs-list-needs-action');

  await jobsPage.selectFilter('open');
  await expect(jobsPage.getCard('Meltem')).toBeVisible();
  await capture('admin-jobs-list-open');

  await jobsPage.selectFilter('assigned');
  await expect(jobsPage.getCard(LONG_TITLE)).toContainText(inspector.fullName);
  await capture('admin-jobs-list-assigned');

  await jobsPage.selectFilter('completed');
  await expect(phone.getText(t('adminJobs.empty.completed.title'))).toBeVisible();
  await capture('admin-jobs-list-empty');

  await jobsPage.searchField.fill('Trabzon');
  await expect(phone.getText(t('common.noMatchesTitle'))).toBeVisible();
  await capture('admin-jobs-list-no-matches');

  await jobsPage.searchField.clear();
  await expect(phone.getText(t('adminJobs.empty.completed.title'))).toBeVisible();
  await phone.setNetwork('stalled');
  await jobsPage.selectFilter('cancelled');
  await expect(phone.page.getByRole('progressbar')).toBeVisible();
  await capture('admin-jobs-list-loading');

  await phone.setNetwork('offline');
  await expect(phone.getText(t('connection.offlineTitle'))).toBeVisible();
  await capture('admin-jobs-list-offline-uncached');

  await jobsPage.selectFilter('needs_action');
  await expect(jobsPage.getCard('Pendik')).toBeVisible();
  await capture('admin-jobs-list-offline');
});

test('Send all', async ({ seeder, openPhone, capture, t }) => {
  await seeder.addInspector();
  for (const name of ['Moda', 'Erenköy', 'Üsküdar']) {
    await seeder.addJob(createJobOverrides({ title: `Lale Market, ${name}` }));
  }
  const phone = await openPhone(await seeder.addAdmin());
  const sendAllButton = phone.getButton(t('adminJobs.bulkSend.action'));
  await expect(sendAllButton).toBeVisible();
  await expect(phone.getText('Lale Market, Üsküdar')).toBeVisible();
  await capture('admin-jobs-list-unsent');

  await sendAllButton.click();
  await phone.page.route('**/sendOffers', (route) => route.fulfill({ status: 503, body: '' }), {
    times: 1,
  });
  await phone.getButton(t('adminJobs.actions.send')).click();
  await expect(phone.getText(t('errors.unreachable'))).toBeVisible();
  await capture('admin-jobs-send-all-interrupted');

  await phone.getButton(t('adminJobs.bulkSend.resume')).click();
  await expect(phone.getButton(t('common.done'))).toBeVisible();
  await capture('admin-jobs-send-all');

  await phone.getButton(t('common.done')).click();
  await expect(phone.getText(t('adminJobs.empty.needs_action.title'))).toBeVisible();
  await capture('admin-jobs-list-caught-up');
});

test('Job detail with offers', async ({ seeder, openPhone, capture, t }) => {
  const names = ['Çağla Işık', 'Ilgaz Öztürk', 'Umut Şahin'];
  const inspectors = await Promise.all(names.map((fullName) => seeder.addInspector({ fullName })));
  await addSentJob(seeder, TITLE, Date.now() + 21 * HOUR_MS, [
    ...Array(9).fill({}),
    ...Array(2).fill({ status: 'expired' }),
    ...inspectors.map(({ id }, index) => ({
      inspectorId: id,
      status: 'declined',
      declineReason: index === 0 ? 'too_far' : 'fee_too_low',
    })),
  ]);
  const phone = await openPhone(await seeder.addAdmin());
  const jobsPage = new AdminJobsPage(phone);
  await jobsPage.selectFilter('open');
  await jobsPage.openJob(TITLE);
  await expect(jobsPage.getOfferRow('declined')).toBeVisible();
  await capture('admin-job-offered');

  await jobsPage.getOfferRow('declined').click();
  await expect(phone.getText('Umut Şahin')).toBeVisible();
  await capture('admin-job-declines');

  await phone.getButton(t('common.close')).click();
  await phone.getText(t('formSummary.submitOnSite')).scrollIntoViewIfNeeded();
  await capture('admin-job-description');

  await phone.getButton(t('common.moreActions')).click();
  await capture('admin-job-menu');

  await phone.getButton(t('adminJobs.actions.cancel')).click();
  await expect(phone.getText(t('adminJobs.cancel.title'))).toBeVisible();
  await capture('admin-job-cancel');

  await phone.getButton(t('adminJobs.actions.cancel')).click();
  await expect(jobsPage.getOfferRow('withdrawn')).toBeVisible();
  await expect(phone.getText(t('adminJobs.cancel.title'))).toBeHidden();
  await phone.getText(TITLE).scrollIntoViewIfNeeded();
  await capture('admin-job-cancelled');
});

test('Job detail after a release', async ({ seeder, openPhone, capture, t }) => {
  await addReleasedJob(seeder, TITLE, (await seeder.addInspector({ types: ['technical'] })).id);
  const phone = await openPhone(await seeder.addAdmin());
  const jobsPage = new AdminJobsPage(phone);
  await jobsPage.openJob(TITLE);
  await expect(phone.getText(/Deniz Aydın/)).toBeVisible();
  await capture('admin-job-released');

  await phone.getButton(t('adminJobs.actions.sendAgain')).click();
  await jobsPage.expectSentOfferCount(0);
  await capture('admin-job-no-match');

  await phone.setNetwork('offline');
  await expect(phone.getText(t('adminJobs.send.noMatch'))).toBeHidden();
  await capture('admin-job-offline');
});

test('Job detail with an assignment', async ({ seeder, openPhone, capture, t }) => {
  const inspector = await seeder.addInspector();
  await seeder.addAssignment(inspector.id, {
    status: 'in_progress',
    job: createJobOverrides(createDayWindow(0, 2)),
  });
  await seeder.addAssignment(inspector.id, {
    status: 'submitted',
    job: { title: LONG_TITLE, feeMinor: SEVEN_DIGIT_FEE_MINOR },
  });
  const phone = await openPhone(await seeder.addAdmin());
  const jobsPage = new AdminJobsPage(phone);
  await jobsPage.selectFilter('assigned');
  await jobsPage.openJob(LONG_TITLE);
  await expect(phone.getText(inspector.fullName)).toBeVisible();
  await capture('admin-job-in-review');

  await jobsPage.goBack();
  await jobsPage.openJob(TITLE);
  await expect(phone.getText(inspector.fullName)).toBeVisible();
  await capture('admin-job-assigned');

  await jobsPage.selectMenuAction(t('adminJobs.actions.unassign'));
  await expect(jobsPage.reasonField).toBeVisible();
  await capture('admin-job-unassign');

  await phone.getButton(t('common.close')).click();
  await phone.getButton(t('common.edit')).click();
  await expect(jobsPage.form.saveChangesButton).toBeVisible();
  await capture('job-form-edit-assigned');
});

test('Job detail that needs action', async ({ seeder, collections, openPhone, capture, t }) => {
  const pastWindow = createDayWindow(-5, -2);
  await seeder.addAssignment((await seeder.addInspector()).id, {
    job: createJobOverrides({ title: 'Gebze', ...pastWindow }),
  });
  await seeder.addJob(createJobOverrides({ title: 'Pendik', ...pastWindow }));
  const unmatchedJob = await seeder.addJob(
    createJobOverrides({ title: 'Artvin', sendCount: 1, offersExpireAt: Date.now() + HOUR_MS }),
  );
  const phone = await openPhone(await seeder.addAdmin());
  const jobsPage = new AdminJobsPage(phone);
  await jobsPage.openJob('Gebze');
  await expect(phone.getButton(t('adminJobs.actions.reassign'))).toBeVisible();
  await capture('admin-job-overdue');

  await jobsPage.goBack();
  await jobsPage.openJob('Pendik');
  await capture('admin-job-window-ended');

  await jobsPage.goBack();
  await jobsPage.openJob('Artvin');
  await expect(phone.getText(t('adminJobs.notices.unmatched'))).toBeVisible();
  await capture('admin-job-unmatched');

  await collections.jobs.doc(unmatchedJob.id).delete();
  await expect(phone.getText(t('adminJobs.detail.notFound'))).toBeVisible();
  await capture('admin-job-not-found');
});

test('Jobs tab that cannot be loaded', async ({ seeder, openPhone, capture, t }) => {
  // The app refuses to parse this job, which fails the query while the phone stays online.
  await seeder.addJob({ feeMinor: 0 });
  const phone = await openPhone(await seeder.addAdmin());
  await expect(phone.getText(t('connection.loadFailedTitle'))).toBeVisible();
  await capture('admin-jobs-list-error');
});
