import type { RefusalReason } from '@orada/domain';
import { Firestore, Query } from 'firebase-admin/firestore';

import { listMissingIndexes } from '../indexes/findMissingIndex';
import { TestServer } from './TestServer';

// The SDK does not export the class of an aggregation query.
const aggregatePrototype = Object.getPrototypeOf(new Firestore().collection('users').count());
/** The SDK builds the request of every query in `toProto`. */
const querySpies = [Query.prototype, aggregatePrototype].map((prototype) =>
  jest.spyOn(prototype, 'toProto'),
);

/** Replaced before each test of the importing file. */
export let server: TestServer;

beforeEach(() => {
  server = new TestServer();
});

afterEach(async () => {
  await server.close();
  const requests = querySpies.flatMap((spy) => spy.mock.results.map(({ value }) => value));
  querySpies.forEach((spy) => spy.mockClear());
  expect(listMissingIndexes(requests)).toEqual([]);
});

export async function expectRefusal(call: Promise<unknown>, reason: RefusalReason) {
  await expect(call).rejects.toMatchObject({ details: { reason } });
}
