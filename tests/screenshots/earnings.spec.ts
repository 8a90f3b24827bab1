import { DAY_MS, type EarningStatus, toTurkiyeDate } from '@orada/domain';

import { EarningsPage } from '../e2e/pages/EarningsPage';
import { LONG_JOB } from '../support/visit/longJob';
import { expect, test } from './support';

const HISTORY: { title: string; feeMinor: number; status: EarningStatus; ageDays: number }[] = [
  { title: 'Köpük Coffee, Beşiktaş', feeMinor: 48_000, status: 'pending', ageDays: 1 },
  { title: 'Meltem Centre, lifts', feeMinor: 240_000, status: 'approved', ageDays: 2 },
  { title: 'Lale Market, Bostancı', feeMinor: 65_000, status: 'approved', ageDays: 3 },
  { title: 'Poyraz Fuel, Maltepe', feeMinor: 90_000, status: 'paid', ageDays: 35 },
  { title: 'Yakamoz Hotels, Karaköy', feeMinor: 315_000, status: 'paid', ageDays: 36 },
];

function toAssignmentOptions({ title, feeMinor, status, ageDays }: (typeof HISTORY)[number]) {
  const windowStart = Date.now() - ageDays * DAY_MS;
  const paidAt = status === 'paid' ? toTurkiyeDate(windowStart + DAY_MS) : null;
  return {
    status: status === 'pending' ? 'submitted' : 'approved',
    job: { title, feeMinor, windowStart },
    earning: { status, paidAt, updatedAt: Date.now() },
  } as const;
}

test('earnings', async ({ seeder, openPhone, capture }) => {
  const inspector = await seeder.addInspector();
  for (const entry of HISTORY) await seeder.addAssignment(inspector.id, toAssignmentOptions(entry));
  const phone = await openPhone(inspector);
  const earnings = new EarningsPage(phone);

  await earnings.open();
  await expect(earnings.getTotal('pending')).toHaveText('₺480');
  await expect(earnings.getRow('Köpük Coffee')).toBeVisible();
  await capture('earnings');

  for (const status of ['paid', 'approved', 'pending'] as const) {
    await seeder.addAssignment(
      inspector.id,
      toAssignmentOptions({ ...LONG_JOB, status, ageDays: 1 }),
    );
  }
  await expect(earnings.getTotal('pending')).toHaveText(/1.250.480/);
  await phone.setNetwork('offline');
  await capture('earnings-long-offline');
});

test('no earnings', async ({ seeder, openPhone, capture, t }) => {
  const phone = await openPhone(await seeder.addInspector());
  const earnings = new EarningsPage(phone);
  await expect(phone.getTab('earnings')).toBeVisible();

  await phone.setNetwork('stalled');
  await earnings.open();
  await capture('earnings-loading');

  await phone.setNetwork('offline');
  await expect(phone.getText(t('connection.offlineTitle'))).toBeVisible();
  await expect(earnings.getTotal('paid')).toBeHidden();
  await capture('earnings-offline');

  await phone.setNetwork('online');
  await expect(earnings.getTotal('paid')).toHaveText('₺0');
  await expect(phone.getText(t('earnings.empty.all.title'))).toBeVisible();
  await capture('earnings-empty');

  await earnings.selectFilter('paid');
  await expect(phone.getText(t('earnings.empty.paid.title'))).toBeVisible();
  await capture('earnings-filtered-empty');
});

test('earnings that fail to load', async ({ seeder, collections, openPhone, capture, t }) => {
  const inspector = await seeder.addInspector();
  const { id } = await seeder.addAssignment(inspector.id, { status: 'submitted' });
  // A document that fails its schema makes the query fail.
  await collections.earnings.doc(id).update({ jobTitle: null });
  const phone = await openPhone(inspector);

  await new EarningsPage(phone).open();
  await expect(phone.getText(t('connection.loadFailedTitle'))).toBeVisible();
  await capture('earnings-error');
});
