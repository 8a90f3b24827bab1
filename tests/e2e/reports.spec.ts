import { seedVisit } from '../support/reviews/seedVisit';
import { ClientReportPage } from './pages/ClientReportPage';
import { ReviewPage } from './pages/ReviewPage';
import { expect, test } from './support';

let inspector;
let phone;

test.beforeEach(async ({ seeder, openPhone }) => {
  inspector = await seeder.addInspector();
  await seedVisit(seeder, inspector, { status: 'approved' });
  phone = await openPhone(await seeder.addAdmin());
});

function expectAnonymity(content) {
  for (const field of ['id', 'fullName', 'email', 'phone']) {
    expect(content).not.toContain(inspector[field]);
  }
}

test('an approved visit is shared as an anonymous PDF with its photos', async () => {
  const reviewPage = new ReviewPage(phone);
  await reviewPage.open();
  await reviewPage.selectFilter('approved');
  await reviewPage.openSubmission('Lale Market, Moda');
  const { name, content } = await phone.receiveSharedFile(reviewPage.pdfButton);

  expect(name).toMatch(/^lale-market-moda_[\d-]{10}\.pdf$/);
  expect(content.match(/<img src="data:image\/jpeg;base64,/g)).toHaveLength(4);
  expectAnonymity(content);
});

test('a company’s approved visits are shared as an anonymous CSV', async () => {
  const reportPage = new ClientReportPage(phone);
  await reportPage.open();
  await reportPage.chooseOption('company', 'Lale Market');
  await reportPage.chooseOption('template', 'Store visit');
  await reportPage.choosePeriod('last90Days');
  await expect(phone.getText('1 approved visit is in this report.')).toBeVisible();
  const { name, content } = await phone.receiveSharedFile(reportPage.exportButton);

  expect(name).toMatch(/^lale-market_store-visit_v1_[\d_-]{21}\.csv$/);
  expect(content).toMatch(/^\uFEFFJob;.*\r\nLale Market, Moda;.*;245,9;.*\r\n$/);
  expectAnonymity(content);
});
