import { z } from 'zod/v3';

import { FakeKeyValueStorage } from '../../../../dev/fakes/FakeKeyValueStorage';
import { DamagedEntryError, readReplaceableValue, StoredValue } from './StoredValue';

let storage;
let storedCount;

beforeEach(() => {
  storage = new FakeKeyValueStorage();
  storedCount = new StoredValue(storage, 'count', z.number());
});

test('a value is stored with its schema version', async () => {
  await storedCount.write(3);
  expect(await storage.getItem('count')).toBe('{"schemaVersion":1,"value":3}');
});

test('an absent key reads as undefined', async () => {
  expect(await storedCount.read()).toBeUndefined();
});

test('a slow write does not overwrite a later one', async () => {
  const resumeWrite = storage.faults.stallCalls('setItem');
  const writes = [storedCount.write(1), storedCount.write(2)];
  resumeWrite();
  await Promise.all(writes);
  expect(await storedCount.read()).toBe(2);
});

test.each(['{"schemaVersion":1,"val', '{"schemaVersion":1,"value":"3"}', '{"schemaVersion":2}'])(
  'the entry %s is reported as damaged',
  async (text) => {
    await storage.setItem('count', text);
    await expect(storedCount.read()).rejects.toThrow(DamagedEntryError);
  },
);

test('a damaged replaceable value reads as absent', async () => {
  await storage.setItem('count', '{');
  expect(await readReplaceableValue(storedCount)).toBeUndefined();
});

test('a failed read is never treated as absent', async () => {
  storage.faults.failCalls('getItem');
  await expect(readReplaceableValue(storedCount)).rejects.toThrow('injected failure');
});
