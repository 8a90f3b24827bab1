import { randomUUID } from 'node:crypto';

import { toTurkiyeDate } from '@orada/domain';

import { server } from '.';

/** Replaced before each test of the importing file. */
export let admin;
export let inspector;

beforeEach(async () => {
  admin = await server.seeder.addAdmin();
  inspector = await server.seeder.addInspector({ fullName: 'Işıl Çağrı' });
});

/** Resolves to the id of the new earning. */
export async function addEarning({
  owner = inspector,
  feeMinor = 65_000,
  status = 'approved',
} = {}) {
  return (await server.seeder.addAssignment(owner.id, { status, job: { feeMinor } })).id;
}

function callBatch(name, earningIds, input) {
  return server.call(admin, name, { batchId: randomUUID(), earningIds, ...input });
}

export function exportEarnings(earningIds, overrides = {}) {
  return callBatch('exportEarnings', earningIds, { exportId: 'first', ...overrides });
}

export function markPaid(earningIds, overrides = {}) {
  const paidAt = toTurkiyeDate(server.clock.now());
  return callBatch('markEarningsPaid', earningIds, { paidAt, ...overrides });
}

export function undoPayments(earningIds) {
  return callBatch('undoEarningPayments', earningIds, { reason: 'The bank returned it.' });
}

export function undoExport() {
  return server.call(admin, 'undoPayoutExport', { exportId: 'first', reason: 'Wrong account.' });
}

export function readEarning(id) {
  return server.readDocument('earnings', id);
}
