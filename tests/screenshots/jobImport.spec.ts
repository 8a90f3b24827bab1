import { SITES } from '../../dev/seed/demo/sites';
import { JobImportPage } from '../e2e/pages/JobImportPage';
import { createWorkbook } from '../support/jobs/createWorkbook';
import { LONG_TITLE } from './jobFixtures';
import { expect, test } from './support';

const HEADER = ['Şube Adı', 'Adres', 'Enlem', 'Boylam', 'Telefon'];
const VALID_ROWS = Object.values(SITES).map(({ name, address, lat, lng }) => [
  `Lale Market, ${name}`,
  address,
  lat,
  lng,
]);
const BAD_ROWS = [
  [LONG_TITLE, 'Atatürk Blv. 12', 29.12431, 40.99231],
  ['Lale Market, Pendik', null, 40.87712, 29.25112],
  ['Lale Market, Girne', 'Ziya Rızkı Cd. 4', 35.33951, 33.31742],
];

test('Job import', async ({ seeder, openPhone, capture, t }) => {
  await Promise.all([seeder.addJob(), seeder.addInspector()]);
  const phone = await openPhone(await seeder.addAdmin());
  const importPage = new JobImportPage(phone);
  await importPage.open();
  await expect(importPage.pasteField).toBeVisible();
  await capture('job-import-1-source');

  await importPage.pickFile('şubeler.csv', Buffer.from('\xdeube', 'latin1'));
  await expect(phone.getText(t('refusals.import_encoding_unsupported'))).toBeVisible();
  await capture('job-import-1-refused');

  const workbook = await createWorkbook({
    Marmara: [HEADER, ...VALID_ROWS, ...BAD_ROWS],
    Ege: [HEADER],
  });
  await importPage.pickFile('Lale Market şubeleri.xlsx', workbook);
  await expect(phone.getText(t('jobImport.preview.title'))).toBeVisible();
  await capture('job-import-2-preview');

  await importPage.getRow(2).scrollIntoViewIfNeeded();
  await capture('job-import-2-preview-rows');

  await importPage.fillSettings(VALID_ROWS.length);
  await expect(importPage.confirmButton).toBeVisible();
  await capture('job-import-4-confirm');

  await phone.setNetwork('stalled');
  await importPage.confirmButton.click();
  await expect(importPage.getPhaseHeading('creating')).toBeVisible();
  await capture('job-import-5-creating');

  await phone.getButton(t('common.goBack')).click();
  await capture('job-import-5-stop');

  await phone.getButton(t('jobImport.stop.dismiss')).click();
  await phone.setNetwork('offline');
  await expect(importPage.getPhaseHeading('interrupted')).toBeVisible();
  await capture('job-import-5-interrupted');

  await phone.setNetwork('online');
  await importPage.resumeButton.click();
  await expect(importPage.getPhaseHeading('created')).toBeVisible();
  await capture('job-import-6-created');

  await importPage.form.sendOffersButton.click();
  await expect(importPage.getPhaseHeading('finished')).toBeVisible();
  await capture('job-import-6-finished');
});
