import { DAY_MS } from '@orada/domain';

import { PayoutsPage } from '../e2e/pages/PayoutsPage';
import { expect, test } from './support';

const PAYEES = [
  {
    id: 'deniz',
    fullName: 'Deniz Aydın',
    fees: { 'Lale Market, Moda': 65_000, 'Meltem Centre': 240_000 },
  },
  { fullName: 'Çağla Işık', fees: { 'Poyraz Fuel, Maltepe': 90_050 } },
  { fullName: 'Umut Şahin', fees: { 'Köpük Coffee': 48_000 }, ibanChangedAt: Date.now() - DAY_MS },
  {
    fullName: 'Ayşegül Nurcihan Büyükkaramanlıoğlu Küçükçekmeceli Yıldırımer',
    fees: { 'Meltem Centre, all lifts': 125_000_000 },
  },
];

let phone;
let payoutsPage;

test.beforeEach(async ({ seeder, openPhone }) => {
  phone = await openPhone(await seeder.addAdmin());
  payoutsPage = new PayoutsPage(phone);
  await expect(phone.getTab('earnings')).toBeVisible();
});

test.describe('with approved jobs', () => {
  test.beforeEach(async ({ seeder }) => {
    for (const { fees, ...overrides } of PAYEES) {
      const { id } = await seeder.addInspector(overrides);
      for (const [title, feeMinor] of Object.entries(fees)) {
        await seeder.addAssignment(id, { status: 'approved', job: { title, feeMinor } });
      }
    }
    await payoutsPage.open();
  });

  test('paying inspectors', async ({ collections, capture, t }) => {
    await payoutsPage.showJobs('Deniz Aydın');
    await payoutsPage.getRow('Lale Market, Moda').click();
    await payoutsPage.getRow('Umut Şahin').click();
    await capture('payouts-to-pay');

    await payoutsPage.openSheet('export');
    await expect(phone.getButton(t('payouts.ibanCheck.deselect'))).toBeVisible();
    await capture('payouts-export');
    await phone.getButton(t('common.cancel')).click();

    await payoutsPage.exportSelection();
    await expect(phone.getText(t('payouts.export.done'))).toBeHidden();
    await capture('payouts-exported');

    await payoutsPage.openSheet('undoExport');
    await capture('payouts-undo-export');
    await phone.getButton(t('common.cancel')).click();

    await collections.users.doc('deniz').update({ ibanChangedAt: Date.now() });
    await payoutsPage.getRow('Umut Şahin').click();
    await payoutsPage.markSelectionPaid();
    await expect(payoutsPage.rows).toContainText([t('payouts.ibanChangedAfterExport')]);
    await expect(phone.getText(t('payouts.markPaid.done'))).toBeHidden();
    await capture('payouts-partly-paid');

    await payoutsPage.selectAll();
    await payoutsPage.openSheet('markPaid');
    await capture('payouts-mark-paid');
    await payoutsPage.confirmPayment();
    await expect(phone.getText(t('payouts.export.allPaid'))).toBeVisible();
    await capture('payouts-all-paid');

    await payoutsPage.selectFilter('paid');
    await payoutsPage.getRow('Umut Şahin').click();
    await capture('payouts-paid');

    await payoutsPage.openSheet('undoPayment');
    await phone.setNetwork('offline');
    await capture('payouts-undo-payment-offline');
  });

  test('finding an inspector', async ({ capture, t }) => {
    await phone.getButton(t('payouts.findInspector')).click();
    await expect(phone.page.getByRole('radio', { name: 'Umut Şahin' })).toBeVisible();
    await capture('payouts-find-inspector');
    await phone.getButton(t('common.close')).click();

    await payoutsPage.findInspector('Deniz Aydın');
    await payoutsPage.showJobs('Deniz Aydın');
    await expect(phone.getText('₺0')).toHaveCount(2);
    await capture('payouts-one-inspector');

    await payoutsPage.selectFilter('paid');
    await expect(phone.getText(t('payouts.emptyForInspector.paid.message'))).toBeVisible();
    await capture('payouts-one-inspector-empty');
  });

  test('an interrupted payment', async ({ capture, t }) => {
    await payoutsPage.getRow('Çağla Işık').click();
    await payoutsPage.openSheet('markPaid');
    await expect(phone.getButton(t('payouts.markPaid.confirm'))).toBeEnabled();
    await phone.setNetwork('stalled');
    await payoutsPage.confirmPayment();
    await expect(phone.getText(t('payouts.markPaid.progress'))).toBeVisible();
    await capture('payouts-progress');

    await phone.setNetwork('offline');
    await phone.setNetwork('online');
    await expect(phone.getText(t('errors.unreachable'))).toBeVisible();
    await capture('payouts-interrupted');
  });
});

test('earnings that cannot be loaded', async ({ seeder, collections, capture, t }) => {
  const { id } = await seeder.addAssignment('inspector', { status: 'approved' });
  // The app refuses to parse this earning, which fails the query while the phone stays online.
  await collections.earnings.doc(id).update({ jobTitle: null });
  await phone.setNetwork('stalled');
  await payoutsPage.open();
  await capture('payouts-loading');

  await phone.setNetwork('online');
  await expect(phone.getText(t('connection.loadFailedTitle'))).toBeVisible();
  await capture('payouts-error');
});

test('no earnings', async ({ capture, t }) => {
  await payoutsPage.open();
  await expect(phone.getText(t('payouts.empty.unexported.title'))).toBeVisible();
  await capture('payouts-empty');

  await phone.setNetwork('offline');
  await payoutsPage.selectFilter('exported');
  await expect(phone.getText(t('connection.offlineTitle'))).toBeVisible();
  await capture('payouts-offline');
});
