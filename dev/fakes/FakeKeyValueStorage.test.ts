import { FakeKeyValueStorage } from './FakeKeyValueStorage';

const MEBIBYTE_TEXT = 'x'.repeat(1024 * 1024);
let storage: FakeKeyValueStorage;

beforeEach(() => {
  storage = new FakeKeyValueStorage();
});

it('writes a row above 2 MB but cannot read it', async () => {
  await storage.setItem('draft', MEBIBYTE_TEXT.repeat(3));

  await expect(storage.getItem('draft')).rejects.toThrow('Row too big');
});

it('refuses a write that exceeds 6 MB in total', async () => {
  await storage.setItem('cache', MEBIBYTE_TEXT.repeat(5));

  await expect(storage.setItem('draft', MEBIBYTE_TEXT)).rejects.toThrow('SQLITE_FULL');
});

it('applies a single injected failure to the first matching key only', async () => {
  storage.faults.failNextCall('setItem', /draft/);

  await Promise.allSettled(['cache', 'draft/1', 'draft/2'].map((key) => storage.setItem(key, '')));

  expect(await storage.getAllKeys()).toEqual(['cache', 'draft/2']);
});

it('applies a stalled write only after it is resumed', async () => {
  const resumeCalls = storage.faults.stallCalls('setItem');
  const write = storage.setItem('draft', 'text');
  const valueWhileStalled = await storage.getItem('draft');

  resumeCalls();
  await write;

  expect([valueWhileStalled, await storage.getItem('draft')]).toEqual([null, 'text']);
});
