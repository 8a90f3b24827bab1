import { splitIntoPayoutBatches } from './payoutBatches';

function buildEarnings(inspectorId, count) {
  return Array.from({ length: count }, (_, index) => ({ id: inspectorId + index, inspectorId }));
}

function listBatchSizes(...groups) {
  return splitIntoPayoutBatches(groups.flat()).map((batch) => batch.length);
}

test('small groups share a batch', () => {
  expect(listBatchSizes(buildEarnings('a', 100), buildEarnings('b', 50))).toEqual([150]);
});

test('a group that does not fit starts the next batch', () => {
  expect(listBatchSizes(buildEarnings('a', 100), buildEarnings('b', 51))).toEqual([100, 51]);
});

test('a group above the batch size is split', () => {
  expect(listBatchSizes(buildEarnings('a', 310))).toEqual([150, 150, 10]);
});
