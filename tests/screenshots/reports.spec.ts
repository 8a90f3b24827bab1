import { join } from 'node:path';

import { createWindow, planJob } from '../../dev/seed/demo/jobPlan';
import { ClientReportPage } from '../e2e/pages/ClientReportPage';
import { ReviewPage } from '../e2e/pages/ReviewPage';
import { readPhoto, seedVisit } from '../support/reviews/seedVisit';
import { turkishAuditForm } from '../support/reviews/turkishAuditForm';
import { expect, test } from './support';

async function openApprovedVisit(phone) {
  const reviewPage = new ReviewPage(phone);
  await reviewPage.open();
  await reviewPage.selectFilter('approved');
  await reviewPage.openSubmission('Lale Market, Moda');
  return reviewPage;
}

test('the PDF of a visit with 60 photos', async ({ seeder, openPhone, browser, capture, t }, {
  project,
}) => {
  const { job } = planJob('supermarket', 'moda', createWindow(-1));
  const plan = { form: turkishAuditForm, job: { ...job, template: turkishAuditForm.template } };
  await seedVisit(seeder, await seeder.addInspector(), { plan, status: 'approved' });
  const phone = await openPhone(await seeder.addAdmin());
  const reviewPage = await openApprovedVisit(phone);
  await expect(phone.page.getByTestId('thumbnail').locator('img').first()).toBeAttached();
  await capture('reports-pdf-ready');

  // Resizing 60 photos in a browser can outlast the default timeouts.
  test.slow();
  phone.page.setDefaultTimeout(0);
  const sharedFile = phone.receiveSharedFile(reviewPage.pdfButton);
  const progressBar = phone.page.getByRole('progressbar', { name: t('reports.pdf.progress') });
  await expect(progressBar).toHaveAttribute('aria-valuenow', /^[1-9]/);
  await capture('reports-pdf-progress');

  const printView = await browser.newPage();
  await printView.setContent((await sharedFile).content);
  const path = join(__dirname, '../../screenshots', project.name, 'reports-visit.pdf');
  await printView.pdf({ path, preferCSSPageSize: true });
});

test('a PDF that cannot be created', async ({ seeder, collections, openPhone, capture, t }) => {
  const { id } = await seedVisit(seeder, await seeder.addInspector(), { status: 'approved' });
  await collections.photos.doc((await readPhoto(seeder, id, 'receiptPhoto')).id).delete();
  const phone = await openPhone(await seeder.addAdmin());
  await (await openApprovedVisit(phone)).pdfButton.click();
  await expect(phone.getText(t('reports.pdf.failed'))).toBeVisible();
  await capture('reports-pdf-failed');
});

test('the CSV of a company', async ({ seeder, openPhone, capture, t }) => {
  const plan = planJob('supermarket', 'moda', createWindow(-1));
  const inspector = await seeder.addInspector();
  await seedVisit(seeder, inspector, { plan, status: 'approved' });
  await seeder.addTemplate({ ...plan.form.template, version: 2 });
  const phone = await openPhone(await seeder.addAdmin());
  const reportPage = new ClientReportPage(phone);
  await reportPage.open();
  await expect(reportPage.exportButton).toBeDisabled();
  await capture('reports-csv-initial');

  await reportPage.chooseOption('company', 'Lale Market');
  await reportPage.chooseOption('template', 'Store visit');
  await expect(phone.getText(t('reports.csv.noMatches'))).toBeVisible();
  await capture('reports-csv-no-matches');

  await reportPage.chooseOption('version', t('reports.version', { version: 1 }));
  await reportPage.choosePeriod('last90Days');
  await expect(reportPage.exportButton).toBeEnabled();
  await capture('reports-csv-ready');

  await seeder.addAssignment(inspector.id, {
    status: 'submitted',
    job: plan.job,
    assignment: { updatedAt: Date.now() },
  });
  await expect(phone.getText(t('reports.csv.unreviewed', { count: 1, total: 1 }))).toBeVisible();
  await capture('reports-csv-unreviewed');

  await phone.setNetwork('stalled');
  await reportPage.exportButton.click();
  await capture('reports-csv-progress');

  await phone.setNetwork('offline');
  await phone.setNetwork('online');
  await expect(phone.getText(t('errors.unreachable'))).toBeVisible();
  await capture('reports-csv-failed');
});

test('nothing to report', async ({ seeder, openPhone, capture, t }) => {
  const phone = await openPhone(await seeder.addAdmin());
  await new ClientReportPage(phone).open();
  await expect(phone.getText(t('reports.csv.emptyTitle'))).toBeVisible();
  await capture('reports-csv-empty');
});
