import type { RefusalReason } from '@orada/domain';

import { TestServer } from './TestServer';

/** Replaced before each test of the importing file. */
export let server: TestServer;

beforeEach(() => {
  server = new TestServer();
});

afterEach(() => server.close());

export async function expectRefusal(call: Promise<unknown>, reason: RefusalReason) {
  await expect(call).rejects.toMatchObject({ details: { reason } });
}
