import {
  type Admin,
  DAY_MS,
  fromTurkiyeDateTime,
  getDayEnd,
  getDayStart,
  toTurkiyeDate,
} from '@orada/domain';

import { MODA } from '../../dev/seed/builders';
import { AdminJobsPage } from './pages/AdminJobsPage';
import { CompaniesPage } from './pages/CompaniesPage';
import { expect, test } from './support';

const TITLE = 'Lale Market, Moda';
const NEW_JOB = {
  companyName: 'Lale Market',
  templateName: 'Store visit',
  title: TITLE,
  coordinates: MODA,
};
const NEXT_MONTH = toTurkiyeDate(Date.now() + 30 * DAY_MS);

let admin: Admin;

test.beforeEach(async ({ seeder }) => {
  admin = await seeder.addAdmin();
});

test('the first-run guide leads from the company to the form', async ({ openPhone, t }) => {
  const phone = await openPhone(admin);
  await phone.getButton(t('adminJobs.firstRun.company.action')).click();
  await new AdminJobsPage(phone).form.addCompany('Lale Market', 'supermarket');

  await expect(phone.getButton(t('adminJobs.firstRun.template.action'))).toBeVisible();
});

test.describe('Job create', () => {
  test.beforeEach(({ seeder }) => Promise.all([seeder.addCompany(), seeder.addTemplate()]));

  test('the matching inspectors are counted and get offers', async ({ seeder, openPhone }) => {
    await seeder.addInspector({ types: ['mystery'] });
    await seeder.addInspector({ types: ['technical'] });
    const phone = await openPhone(admin);
    const jobsPage = new AdminJobsPage(phone);
    await jobsPage.openNewJob();
    await jobsPage.form.fillJob(NEW_JOB);
    await expect(phone.getText('1 mystery shopper covers this location.')).toBeVisible();

    await jobsPage.form.sendOffersButton.click();

    await jobsPage.expectSentOfferCount(1);
    await expect(jobsPage.getOfferRow('sent')).toBeVisible();
  });

  test('a send that matches nobody says so', async ({ openPhone }) => {
    const jobsPage = new AdminJobsPage(await openPhone(admin));
    await jobsPage.createAndSendJob(NEW_JOB);

    await jobsPage.expectSentOfferCount(0);
  });

  test('a date-only window covers whole days in Türkiye', async ({ collections, openPhone }) => {
    const jobsPage = new AdminJobsPage(await openPhone(admin));
    await jobsPage.createAndSendJob({ ...NEW_JOB, firstDay: NEXT_MONTH });
    await jobsPage.expectSentOfferCount(0);

    expect((await collections.jobs.get()).docs[0].data()).toMatchObject({
      windowStart: getDayStart(NEXT_MONTH),
      windowEnd: getDayEnd(NEXT_MONTH),
    });
  });

  test('a company added in the form is selected', async ({ openPhone, t }) => {
    const phone = await openPhone(admin);
    const jobsPage = new AdminJobsPage(phone);
    const { form } = jobsPage;
    await jobsPage.openNewJob();
    await form.getSelectField('Company').click();
    await phone.getButton(t('companies.new')).click();
    await form.addCompany('Çınar Eczanesi', 'pharmacy');

    await expect(form.getSelectField('Company')).toHaveText('Çınar Eczanesi');
  });
});

test('a search ignores diacritics and covers every status', async ({ seeder, openPhone }) => {
  await seeder.addJob({ title: 'Işık Market, Şişli', status: 'completed', actionDueAt: null });
  await seeder.addJob({ title: 'Çınar Eczanesi, Şişli' });
  const jobsPage = new AdminJobsPage(await openPhone(admin));
  await jobsPage.searchField.fill('sisli ISI');

  await expect(jobsPage.cards).toHaveText([/Işık Market, Şişli/]);
});

test('a job sent from the list no longer needs action', async ({ seeder, openPhone, t }) => {
  await Promise.all([seeder.addJob(), seeder.addInspector()]);
  const phone = await openPhone(admin);
  await phone.getButton(`Send offers: ${TITLE}`).click();

  await expect(phone.getText(t('adminJobs.empty.needs_action.title'))).toBeVisible();
});

test('Job detail counts the declines by reason', async ({ seeder, openPhone }) => {
  const job = await seeder.addJob({ sendCount: 1 });
  for (const inspectorId of ['inspector-1', 'inspector-2']) {
    await seeder.addOffer(job, inspectorId, { status: 'declined', declineReason: 'fee_too_low' });
  }
  const jobsPage = new AdminJobsPage(await openPhone(admin));
  await jobsPage.openJob(TITLE);

  await expect(jobsPage.getOfferRow('declined')).toContainText('Fee too low: 2');
});

test('editing an open job withdraws its offers', async ({ seeder, openPhone, t }) => {
  await seeder.addOffer(await seeder.addJob({ sendCount: 1 }), 'inspector-1');
  const phone = await openPhone(admin);
  const jobsPage = new AdminJobsPage(phone);
  await jobsPage.openJob(TITLE);
  await jobsPage.selectMenuAction(t('jobForm.edit.title'));
  await jobsPage.form.getTextField('fee').fill('1.250,50');
  await jobsPage.form.saveChangesButton.click();

  await expect(phone.getText('₺1,250.50')).toBeVisible();
  await expect(jobsPage.getOfferRow('withdrawn')).toBeVisible();
});

test('a duplicate becomes a second job with the same terms', async ({
  seeder,
  collections,
  openPhone,
  t,
}) => {
  const { brief, feeMinor, lat, lng } = await seeder.addJob();
  const jobsPage = new AdminJobsPage(await openPhone(admin));
  await jobsPage.openJob(TITLE);
  await jobsPage.selectMenuAction(t('adminJobs.actions.duplicate'));
  await jobsPage.form.nextButton.click();
  await jobsPage.form.getTextField('address').fill('Moda Cd. 44, Kadıköy');
  await jobsPage.form.nextButton.click();
  await jobsPage.form.sendOffersButton.click();
  await jobsPage.expectSentOfferCount(0);

  const terms = { brief, feeMinor, lat, lng };
  expect((await collections.jobs.get()).docs.map((job) => job.data())).toMatchObject([
    terms,
    terms,
  ]);
});

test('an overdue job is unassigned, given new dates and sent again', async ({
  seeder,
  openPhone,
  t,
}) => {
  const [inspector] = await Promise.all([seeder.addInspector(), seeder.addInspector()]);
  const pastWindow = { windowStart: Date.now() - 3 * DAY_MS, windowEnd: Date.now() - 2 * DAY_MS };
  await seeder.addAssignment(inspector.id, { job: pastWindow });
  const phone = await openPhone(admin);
  const jobsPage = new AdminJobsPage(phone);

  await phone.getButton(`Reassign: ${TITLE}`).click();
  await jobsPage.reasonField.fill('The form did not arrive.');
  await phone.getButton(t('adminJobs.actions.unassign')).click();
  await jobsPage.form.pickWindowValue('endDate', NEXT_MONTH);
  await jobsPage.form.saveChangesButton.click();
  await phone.getButton(t('adminJobs.actions.sendAgain')).click();

  await jobsPage.expectSentOfferCount(1);
});

test('the window of an accepted job is extended in Türkiye time', async ({
  seeder,
  collections,
  openPhone,
  t,
}) => {
  const { id } = await seeder.addAssignment((await seeder.addInspector()).id);
  const phone = await openPhone(admin);
  const jobsPage = new AdminJobsPage(phone);
  await jobsPage.selectFilter('assigned');
  await jobsPage.openJob(TITLE);
  await phone.getButton(t('common.edit')).click();
  await jobsPage.form.pickWindowValue('endDate', NEXT_MONTH);
  await jobsPage.form.pickWindowValue('endTime', '17:30');
  await jobsPage.form.saveChangesButton.click();
  await expect(phone.getText(t('jobForm.edit.saved'))).toBeVisible();

  const assignment = (await collections.assignments.doc(id).get()).data();
  expect(assignment?.job.windowEnd).toBe(fromTurkiyeDateTime(NEXT_MONTH, '17:30'));
});

test('the inspector of a cancelled job is notified and sees why', async ({ seeder, openPhone }) => {
  const inspector = await seeder.addInspector();
  await seeder.addAssignment(inspector.id);
  const inspectorPhone = await openPhone(inspector, { notificationPermission: 'granted' });
  const jobsPage = new AdminJobsPage(await openPhone(admin));
  await jobsPage.selectFilter('assigned');
  await jobsPage.openJob(TITLE);
  await jobsPage.endAssignment('cancel', 'The branch is closed for repairs.');

  await inspectorPhone.pressNotification('One of your jobs was cancelled');

  await expect(inspectorPhone.getText(/The branch is closed for repairs/)).toBeVisible();
});

test('a renamed company appears on its job', async ({ seeder, openPhone }) => {
  await seeder.addJob();
  const phone = await openPhone(admin);
  const companiesPage = new CompaniesPage(phone);
  const jobsPage = new AdminJobsPage(phone);
  await companiesPage.open();
  await companiesPage.renameCompany('Lale Market', 'Sümbül Gıda');
  await expect(companiesPage.getRow('Sümbül Gıda')).toBeVisible();

  await jobsPage.goBack();
  await phone.getTab('jobs').click();
  await jobsPage.openJob(TITLE);

  await expect(phone.getText('Sümbül Gıda · Mystery shopping')).toBeVisible();
});
