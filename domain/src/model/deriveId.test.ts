import { deriveId } from './deriveId';

test('a key gives the version 5 UUID under which its document is stored', () => {
  // Computed with Python's uuid.uuid5.
  expect(deriveId(['Kadıköy', 1])).toBe('01149904-932d-56c9-9f78-1880d7e354cd');
});

test('keys that concatenate to the same text give different ids', () => {
  expect(deriveId(['job1', 1])).not.toBe(deriveId(['job', 11]));
});
