import { CLIENTS } from '../../dev/seed/demo/clients';
import { CompaniesPage } from '../e2e/pages/CompaniesPage';
import { LONG_TITLE } from './jobFixtures';
import { expect, test } from './support';

test('Companies without any', async ({ seeder, openPhone, capture, t }) => {
  const phone = await openPhone(await seeder.addAdmin());
  await new CompaniesPage(phone).open();
  await expect(phone.getText(t('companies.emptyTitle'))).toBeVisible();
  await capture('companies-empty');

  await phone.getButton(t('companies.new')).click();
  await expect(phone.getText(t('companies.categoryRequired'))).toBeVisible();
  await capture('companies-new');
});

test('Companies', async ({ seeder, openPhone, capture, t }) => {
  await Promise.all(Object.values(CLIENTS).map(({ company }) => seeder.addCompany(company)));
  await seeder.addCompany({ name: LONG_TITLE, category: 'shopping_centre' });
  const phone = await openPhone(await seeder.addAdmin());
  const companiesPage = new CompaniesPage(phone);
  await companiesPage.open();
  await expect(companiesPage.getRow(LONG_TITLE)).toBeVisible();
  await capture('companies-list');

  await companiesPage.renameCompany(LONG_TITLE, 'LALE market');
  await expect(
    phone.getText(t('refusals.company_name_taken', { name: 'Lale Market' })),
  ).toBeVisible();
  await capture('companies-name-taken');
});

test('Companies while they load', async ({ seeder, openPhone, capture, t }) => {
  const phone = await openPhone(await seeder.addAdmin());
  await expect(phone.getButton(t('adminJobs.firstRun.company.action'))).toBeVisible();
  await phone.setNetwork('stalled');
  await new CompaniesPage(phone).open();
  await expect(phone.page.getByRole('progressbar')).toBeVisible();
  await capture('companies-loading');

  await phone.setNetwork('offline');
  await expect(phone.getText(t('connection.offlineTitle'))).toBeVisible();
  await capture('companies-offline');
});
