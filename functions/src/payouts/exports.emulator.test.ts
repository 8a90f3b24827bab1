import { getDayStart, PAYOUT_BATCH_SIZE } from '@orada/domain';

import { expectRefusal, server } from '../../../tests/support/server';
import {
  addEarning,
  admin,
  exportEarnings,
  inspector,
  markPaid,
  readEarning,
  undoExport,
} from '../../../tests/support/server/payouts';

async function downloadFile() {
  return (await server.call(admin, 'downloadPayoutExport', { exportId: 'first' })).content;
}

async function downloadAmounts() {
  const lines = (await downloadFile()).trim().split('\r\n').slice(1);
  return lines.map((line) => line.split(';')).map(([name, , amount]) => `${name} ${amount}`);
}

test('the file is UTF-8 with a BOM, semicolons and a decimal comma', async () => {
  server.clock.setTime(getDayStart('2027-01-11'));
  await exportEarnings([await addEarning({ feeMinor: 125_050 })]);
  expect(await downloadFile()).toBe(
    '\uFEFFName;IBAN;Amount;Reference\r\n' +
      'Işıl Çağrı;TR330006100519786457841326;1250,50;ORADA-20270111-FIRS\r\n',
  );
});

test('an inspector has one row for their earnings in all batches', async () => {
  const owner = await server.seeder.addInspector({ fullName: 'Çağla Işık' });
  await exportEarnings([await addEarning(), await addEarning({ owner })]);
  await exportEarnings([await addEarning({ feeMinor: 5 })]);
  expect(await downloadAmounts()).toEqual(['Çağla Işık 650,00', 'Işıl Çağrı 650,05']);
});

test('an earning listed twice is exported once', async () => {
  const id = await addEarning();
  await exportEarnings([id, id]);
  expect(await downloadAmounts()).toEqual(['Işıl Çağrı 650,00']);
});

test('a replayed batch returns its first result', async () => {
  const ids = [await addEarning()];
  await exportEarnings(ids, { batchId: 'batch' });
  expect(await exportEarnings(ids, { batchId: 'batch' })).toEqual({ changedCount: 1 });
});

test('a pending earning is not exported', async () => {
  const id = await addEarning({ status: 'submitted' });
  expect(await exportEarnings([id])).toEqual({ changedCount: 0 });
});

test('two simultaneous exports of one earning create one export', async () => {
  const ids = [await addEarning()];
  await Promise.all([exportEarnings(ids), exportEarnings(ids, { exportId: 'second' })]);
  expect(await server.readCollection('payoutExports')).toHaveLength(1);
});

describe('a downloaded export', () => {
  let earningId;
  let firstFile;

  beforeEach(async () => {
    earningId = await addEarning();
    await exportEarnings([earningId]);
    firstFile = await downloadFile();
  });

  test('is audited', async () => {
    const actions = (await server.readCollection('auditEntries')).map(({ action }) => action);
    expect(actions.sort()).toEqual(['earnings_exported', 'export_downloaded']);
  });

  test('gives the same file after the IBAN has changed', async () => {
    await server.call(inspector, 'changeIban', { iban: 'TR320010009999901234567890' });
    expect(await downloadFile()).toBe(firstFile);
  });

  test('takes no more earnings', async () => {
    await expectRefusal(exportEarnings([await addEarning()]), 'export_closed');
  });

  test('loses the row of a deleted account', async () => {
    await markPaid([earningId]);
    await server.call(inspector, 'deleteAccount', {});
    expect(await downloadAmounts()).toEqual([]);
  });

  test('frees its earnings for another export when it is undone', async () => {
    await undoExport();
    expect(await exportEarnings([earningId], { exportId: 'second' })).toEqual({ changedCount: 1 });
  });

  test('cannot be downloaded after it is undone', async () => {
    await undoExport();
    await expectRefusal(downloadFile(), 'export_closed');
  });

  test('leaves a paid earning paid when it is undone', async () => {
    await markPaid([earningId]);
    await undoExport();
    expect((await readEarning(earningId)).status).toBe('paid');
  });
});

test('an export above the batch size is undone over several calls', async () => {
  const earning = await readEarning(await addEarning());
  const ids = Array.from({ length: PAYOUT_BATCH_SIZE }, (_, index) => `copy-${index}`);
  const batch = server.firestore.batch();
  ids.forEach((id) => batch.set(server.collections.earnings.doc(id), { ...earning, id }));
  await batch.commit();
  await exportEarnings(ids);
  await exportEarnings([earning.id]);
  expect([await undoExport(), await undoExport()]).toEqual([
    { remainingCount: 1 },
    { remainingCount: 0 },
  ]);
});
