import { DAY_MS } from '@orada/domain';

import { PayoutsPage } from '../e2e/pages/PayoutsPage';
import { expect, test } from './support';

const PAYEES = [
  { fullName: 'Deniz Aydın', fees: { 'Lale Market, Moda': 65_000, 'Meltem Centre': 240_000 } },
  { fullName: 'Çağla Işık', fees: { 'Poyraz Fuel, Maltepe': 90_050 } },
  { fullName: 'Umut Şahin', fees: { 'Köpük Coffee': 48_000 }, ibanChangedAt: Date.now() - DAY_MS },
  {
    fullName: 'Ayşegül Nurcihan Büyükkaramanlıoğlu Küçükçekmeceli Yıldırımer',
    fees: { 'Meltem Centre, all lifts': 125_000_000 },
  },
];

test('paying inspectors', async ({ seeder, openPhone, capture, t }) => {
  for (const { fees, ...overrides } of PAYEES) {
    const { id } = await seeder.addInspector(overrides);
    for (const [title, feeMinor] of Object.entries(fees)) {
      await seeder.addAssignment(id, { status: 'approved', job: { title, feeMinor } });
    }
  }
  const phone = await openPhone(await seeder.addAdmin());
  const payoutsPage = new PayoutsPage(phone);
  await payoutsPage.open();
  await payoutsPage.showJobs('Deniz Aydın');
  await payoutsPage.getRow('Lale Market, Moda').click();
  await payoutsPage.getRow('Umut Şahin').click();
  await capture('payouts-to-pay');

  await payoutsPage.openSheet('export');
  await expect(
    phone.getText(t('payouts.export.ibanWarning', { names: 'Umut Şahin' })),
  ).toBeVisible();
  await capture('payouts-export');
  await phone.getButton(t('common.cancel')).click();

  await payoutsPage.exportSelection();
  await expect(phone.getText(t('payouts.export.done'))).toBeHidden();
  await capture('payouts-exported');

  await payoutsPage.openSheet('undoExport');
  await capture('payouts-undo-export');
  await phone.getButton(t('common.cancel')).click();

  await payoutsPage.selectAll();
  await payoutsPage.openSheet('markPaid');
  await capture('payouts-mark-paid');
  await payoutsPage.confirmPayment();
  await expect(phone.getText(t('payouts.export.allPaid'))).toBeVisible();

  await payoutsPage.selectFilter('paid');
  await payoutsPage.getRow('Umut Şahin').click();
  await capture('payouts-paid');

  await payoutsPage.openSheet('undoPayment');
  await phone.setNetwork('offline');
  await capture('payouts-undo-payment-offline');
});

test('no earnings', async ({ seeder, openPhone, capture, t }) => {
  const phone = await openPhone(await seeder.addAdmin());
  const payoutsPage = new PayoutsPage(phone);
  await payoutsPage.open();
  await expect(phone.getText(t('payouts.empty.unexported.title'))).toBeVisible();
  await capture('payouts-empty');

  await phone.setNetwork('offline');
  await payoutsPage.selectFilter('exported');
  await expect(phone.getText(t('connection.offlineTitle'))).toBeVisible();
  await capture('payouts-offline');
});
