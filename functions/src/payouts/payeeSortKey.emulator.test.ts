import { server } from '../../../tests/support/server';
import {
  addEarning,
  admin,
  inspector,
  markPaid,
  readEarning,
  undoPayments,
} from '../../../tests/support/server/payouts';

async function readSortKey(earningId) {
  return (await readEarning(earningId)).payeeSortKey;
}

function renameInspector() {
  return server.call(inspector, 'updateProfile', { fullName: 'Şule Öztürk' });
}

test('an approval sorts the earning by the inspector’s name', async () => {
  const { id, latestSubmissionId } = await server.seeder.addAssignment(inspector.id, {
    status: 'submitted',
  });
  await server.call(admin, 'approveSubmission', {
    assignmentId: id,
    submissionId: latestSubmissionId,
  });
  expect(await readSortKey(id)).toBe(`isil cagri ${inspector.id}`);
});

test('an approved earning follows a change of name', async () => {
  const id = await addEarning();
  await renameInspector();
  expect(await readSortKey(id)).toBe(`sule ozturk ${inspector.id}`);
});

test('a paid earning holds no name', async () => {
  const id = await addEarning();
  await markPaid([id]);
  expect(await readSortKey(id)).toBe(inspector.id);
});

test('an undone payment is sorted by the current name', async () => {
  const id = await addEarning();
  await markPaid([id]);
  await renameInspector();
  await undoPayments([id]);
  expect(await readSortKey(id)).toBe(`sule ozturk ${inspector.id}`);
});
