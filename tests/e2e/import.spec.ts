import { createWorkbook } from '../support/jobs/createWorkbook';
import { JobImportPage } from './pages/JobImportPage';
import { expect, type Phone, test } from './support';

const HEADER = ['Şube', 'Adres', 'Enlem', 'Boylam'];
const MODA = ['Moda', 'Moda Cd. 42, Kadıköy', 40.98412, 29.02631];
const ERENKOY = ['Erenköy', 'Bağdat Cd. 1', 40.96312, 29.06431];
const BERLIN = ['Berlin', 'Alexanderplatz 1', 52.52182, 13.41322];
const PASTED_ROWS = [HEADER, MODA, ERENKOY].map((row) => row.join('\t'));

let phone: Phone;
let importPage: JobImportPage;

test.beforeEach(async ({ seeder, openPhone }) => {
  await Promise.all([seeder.addCompany(), seeder.addTemplate(), seeder.addInspector()]);
  phone = await openPhone(await seeder.addAdmin());
  importPage = new JobImportPage(phone);
  await importPage.open();
});

test('pasted branches become jobs whose offers cause one notification', async ({ collections }) => {
  await importPage.pasteRows(PASTED_ROWS);
  await importPage.fillSettings(2);
  await importPage.confirmButton.click();
  await importPage.form.sendOffersButton.click();

  await expect(importPage.getPhaseHeading('finished')).toBeVisible();
  expect((await collections.offers.get()).size).toBe(2);
  expect((await collections.notifications.get()).size).toBe(1);
});

test('no job exists before the confirmation', async ({ collections }) => {
  await importPage.pasteRows(PASTED_ROWS);
  await importPage.fillSettings(2);

  await expect(importPage.confirmButton).toBeVisible();
  expect((await collections.jobs.get()).size).toBe(0);
});

test('the preview of a workbook names each bad row and its cause', async ({ t }) => {
  const rows = [['Ocak'], HEADER, MODA, ['Pendik', null, 40.87712, 29.25112], BERLIN, MODA];
  await importPage.pickFile('şubeler.xlsx', await createWorkbook({ Liste: rows }));

  await expect(importPage.getRow(4)).toContainText(t('jobImport.errors.address_missing'));
  await expect(importPage.getRow(5)).toContainText(t('jobImport.warnings.outside_turkiye'));
  await expect(importPage.getRow(6)).toContainText('This repeats row 3.');
});

test('a row outside Türkiye is imported only on request', async ({ t }) => {
  await importPage.pasteRows([...PASTED_ROWS, BERLIN.join('\t')]);
  await expect(phone.getText('2 rows will be imported.')).toBeVisible();

  await phone.page.getByRole('switch', { name: t('jobImport.preview.includeDoubtful') }).click();

  await expect(phone.getText('3 rows will be imported.')).toBeVisible();
});

test('another sheet of a workbook can be chosen', async () => {
  const workbook = await createWorkbook({ Ocak: [HEADER, MODA], Şubat: [HEADER, ERENKOY] });
  await importPage.pickFile('şubeler.xlsx', workbook);
  await importPage.form.getOption('Şubat').click();

  await expect(importPage.getRow(2)).toContainText('Erenköy');
});

test('a CSV that is not UTF-8 gets the advice to save it again', async () => {
  await importPage.pickFile('şubeler.csv', Buffer.from('\xdeube;Adres;Enlem;Boylam', 'latin1'));

  await expect(phone.getText(/Save it as \.xlsx or CSV UTF-8/)).toBeVisible();
});

test('a missing column is named', async () => {
  await importPage.pasteRows(['Şube\tAdres\tEnlem', 'Moda\tModa Cd. 42\t40,98412']);

  await expect(phone.getText(/^The header in row 1 has no Longitude column/)).toBeVisible();
});

test('an import resumed after a lost response creates no duplicates', async ({ collections }) => {
  await importPage.pasteRows(PASTED_ROWS);
  await importPage.fillSettings(2);
  await phone.page.route(
    '**/importJobs',
    async (route) => route.fulfill({ response: await route.fetch(), status: 503, body: '' }),
    { times: 1 },
  );
  await importPage.confirmButton.click();
  await importPage.resumeButton.click();

  await expect(importPage.getPhaseHeading('created')).toBeVisible();
  expect((await collections.jobs.get()).size).toBe(2);
});

test('after a restart, the unsent jobs are sent from the Jobs tab', async ({ collections, t }) => {
  await importPage.pasteRows(PASTED_ROWS);
  await importPage.fillSettings(2);
  await importPage.confirmButton.click();
  await expect(importPage.getPhaseHeading('created')).toBeVisible();
  await phone.restart();

  await phone.getButton(t('adminJobs.bulkSend.action')).click();
  await importPage.form.sendOffersButton.click();

  await expect(phone.getText('2 of 2')).toBeVisible();
  expect((await collections.offers.get()).size).toBe(2);
});
