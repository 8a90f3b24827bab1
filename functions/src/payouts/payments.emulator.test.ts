import { fromTurkiyeDateTime, HOUR_MS, hasIbanChangedSincePayout } from '@orada/domain';

import { expectRefusal, server } from '../../../tests/support/server';
import {
  addEarning,
  exportEarnings,
  inspector,
  markPaid,
  readEarning,
  undoExport,
  undoPayments,
} from '../../../tests/support/server/payouts';

let earningId;

beforeEach(async () => {
  server.clock.setTime(fromTurkiyeDateTime('2027-01-11', '00:30'));
  earningId = await addEarning();
});

async function changeIban() {
  server.clock.advanceTime(HOUR_MS);
  await server.call(inspector, 'changeIban', { iban: 'TR320010009999901234567890' });
  server.clock.advanceTime(HOUR_MS);
}

async function isIbanFlagged() {
  return hasIbanChangedSincePayout(await server.readDocument('users', inspector.id));
}

describe('markEarningsPaid', () => {
  test('an approved earning becomes paid on the given date', async () => {
    await markPaid([earningId], { paidAt: '2027-01-08' });
    expect(await readEarning(earningId)).toMatchObject({ status: 'paid', paidAt: '2027-01-08' });
  });

  test('today in Türkiye is accepted while it is still yesterday in UTC', async () => {
    expect(await markPaid([earningId], { paidAt: '2027-01-11' })).toEqual({ changedCount: 1 });
  });

  test('a future date is refused', async () => {
    await expectRefusal(markPaid([earningId], { paidAt: '2027-01-12' }), 'paid_date_in_future');
  });

  test('a pending earning is not paid', async () => {
    const pendingId = await addEarning({ status: 'submitted' });
    expect(await markPaid([pendingId])).toEqual({ changedCount: 0 });
  });

  test('a second payment does not change the date', async () => {
    await markPaid([earningId], { paidAt: '2027-01-08' });
    await markPaid([earningId]);
    expect((await readEarning(earningId)).paidAt).toBe('2027-01-08');
  });

  test('an inspector gets one notification for several earnings and a replay', async () => {
    const ids = [earningId, await addEarning()];
    await markPaid(ids, { batchId: 'batch' });
    await markPaid(ids, { batchId: 'batch' });
    expect(server.pushGateway.sends).toMatchObject([{ userId: inspector.id }]);
  });

  test('an export has no unpaid earning after its payment', async () => {
    await exportEarnings([earningId]);
    await markPaid([earningId]);
    expect((await server.readDocument('payoutExports', 'first')).unpaidCount).toBe(0);
  });

  test('a payout clears the flag of an earlier IBAN change', async () => {
    await changeIban();
    await markPaid([earningId]);
    expect(await isIbanFlagged()).toBe(false);
  });

  test('an IBAN changed after the export stays flagged for the next payout', async () => {
    await exportEarnings([earningId]);
    await changeIban();
    await markPaid([earningId]);
    expect(await isIbanFlagged()).toBe(true);
  });
});

describe('undoEarningPayments', () => {
  beforeEach(async () => {
    await exportEarnings([earningId]);
    await markPaid([earningId], { batchId: 'payment' });
  });

  test('the earning is approved again and stays in its export', async () => {
    await undoPayments([earningId]);
    expect(await readEarning(earningId)).toMatchObject({
      status: 'approved',
      paidAt: null,
      exportId: 'first',
    });
  });

  test('the earning leaves an export that was undone meanwhile', async () => {
    await undoExport();
    await undoPayments([earningId]);
    expect((await readEarning(earningId)).exportId).toBeNull();
  });

  test('the reason is audited', async () => {
    await undoPayments([earningId]);
    expect(await server.readCollection('auditEntries')).toContainEqual(
      expect.objectContaining({ action: 'payment_undone', reason: 'The bank returned it.' }),
    );
  });

  test('a late replay of the payment does not pay again', async () => {
    await undoPayments([earningId]);
    await markPaid([earningId], { batchId: 'payment' });
    expect((await readEarning(earningId)).status).toBe('approved');
  });

  test('the payment of a deleted account stays', async () => {
    await server.call(inspector, 'deleteAccount', {});
    expect(await undoPayments([earningId])).toEqual({ changedCount: 0 });
  });
});
