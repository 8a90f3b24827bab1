import { LIMITS } from '@orada/domain';

import { MODA } from '../../../../dev/seed/builders';
import { createBranchList, toStoredList } from './branchList';

function createFullList(address: string) {
  return createBranchList(Array(LIMITS.importRowCount).fill({ title: 'Moda', address, ...MODA }));
}

test('the longest list of ordinary rows is stored', () => {
  const list = createFullList('Caferağa Mah. Moda Cd. No: 42, Kadıköy, İstanbul');
  expect(toStoredList(list)).toEqual(list);
});

test('a list that Android could not read back is not stored', () => {
  expect(toStoredList(createFullList('ş'.repeat(LIMITS.addressLength)))).toBeNull();
});
