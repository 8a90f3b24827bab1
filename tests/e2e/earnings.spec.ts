import { type Earning, HOUR_MS, toTurkiyeDate } from '@orada/domain';

import { buildAssignment, buildEarning, buildJob } from '../../dev/seed/builders';
import type { Collections } from '../../functions/src/core/collections';
import { EarningsPage } from './pages/EarningsPage';
import { MyJobsPage } from './pages/MyJobsPage';
import { expect, test } from './support';

/** Adds approved earnings of ₺100 each, titled "Visit 1." for the newest and so on. */
async function addApprovedEarnings(collections: Collections, inspectorId: string, count: number) {
  const writer = collections.earnings.firestore.bulkWriter();
  const earnings: Earning[] = Array.from({ length: count }, (_, index) => {
    const job = buildJob({ title: `Visit ${index + 1}.`, feeMinor: 10_000 });
    const submittedAt = Date.now() - (index + 1) * HOUR_MS;
    return buildEarning(buildAssignment(job, inspectorId, { submittedAt }), {
      status: 'approved',
      approvedAt: submittedAt,
    });
  });
  for (const earning of earnings) void writer.set(collections.earnings.doc(earning.id), earning);
  await writer.close();
  return earnings;
}

test('the totals follow the payment of an earning beyond the first page, and its undo', async ({
  seeder,
  collections,
  openPhone,
}) => {
  const inspector = await seeder.addInspector();
  const history = await addApprovedEarnings(collections, inspector.id, 200);
  const oldestEarning = collections.earnings.doc(history.at(-1)!.id);
  const earnings = new EarningsPage(await openPhone(inspector));
  await earnings.open();
  await expect(earnings.getTotal('approved')).toHaveText('₺20,000');

  await oldestEarning.update({
    status: 'paid',
    paidAt: toTurkiyeDate(Date.now()),
    updatedAt: Date.now(),
  });
  await expect(earnings.getTotal('paid')).toHaveText('₺100');

  await oldestEarning.update({ status: 'approved', paidAt: null, updatedAt: Date.now() });
  await expect(earnings.getTotal('paid')).toHaveText('₺0');
});

test('the earning of a rejected form leaves the list and the totals', async ({
  seeder,
  collections,
  openPhone,
}) => {
  const inspector = await seeder.addInspector();
  const { id, job } = await seeder.addAssignment(inspector.id, { status: 'submitted' });
  await seeder.addAssignment(inspector.id, {
    status: 'approved',
    job: { title: 'Later visit' },
    earning: { updatedAt: Date.now() },
  });
  const phone = await openPhone(inspector);
  const [myJobs, earnings] = [new MyJobsPage(phone), new EarningsPage(phone)];
  // The phone notices the removal through the assignment, so it must hold that first.
  await myJobs.open();
  await expect(myJobs.getGroupHeading('submitted')).toBeVisible();
  await earnings.open();
  await expect(earnings.getTotal('pending')).toHaveText('₺650');
  await expect(earnings.getRow(job.title)).toBeVisible();

  await collections.earnings.doc(id).delete();
  await collections.assignments.doc(id).update({ status: 'cancelled', cancelReason: 'rejected' });

  await expect(earnings.getTotal('pending')).toHaveText('₺0');
  await expect(earnings.getRow(job.title)).toBeHidden();
});

test('a filter lists only the earnings in its status', async ({ seeder, openPhone }) => {
  const inspector = await seeder.addInspector();
  await seeder.addAssignment(inspector.id, { status: 'submitted', job: { title: 'In review' } });
  await seeder.addAssignment(inspector.id, { status: 'approved', job: { title: 'Accepted' } });
  const earnings = new EarningsPage(await openPhone(inspector));
  await earnings.open();
  await expect(earnings.getRow('In review')).toBeVisible();

  await earnings.selectFilter('approved');

  const rows = earnings.getRow('In review').or(earnings.getRow('Accepted'));
  await expect(rows).toHaveText([/^Accepted/]);
});

test('scrolling loads the next page', async ({ seeder, collections, openPhone }) => {
  const inspector = await seeder.addInspector();
  await addApprovedEarnings(collections, inspector.id, 30);
  const phone = await openPhone(inspector);
  const earnings = new EarningsPage(phone);
  await earnings.open();
  await earnings.getRow('Visit 1.').hover();

  await expect(async () => {
    await phone.page.mouse.wheel(0, 2_000);
    await expect(earnings.getRow('Visit 30.')).toBeVisible({ timeout: 500 });
  }).toPass();
});

test('an earning opens a job that is no longer on the phone', async ({ seeder, openPhone }) => {
  const inspector = await seeder.addInspector();
  const { job } = await seeder.addAssignment(inspector.id, { status: 'approved' });
  const phone = await openPhone(inspector);
  const earnings = new EarningsPage(phone);
  await earnings.open();

  await earnings.getRow(job.title).click();

  await expect(phone.getText(job.brief)).toBeVisible();
});
