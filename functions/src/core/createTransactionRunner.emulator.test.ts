import { GrpcStatus } from 'firebase-admin/firestore';

import { server } from '../../../tests/support/server';

function createInvalidArgumentError(details) {
  const code = GrpcStatus.INVALID_ARGUMENT;
  return Object.assign(new Error('3 INVALID_ARGUMENT'), { code, details });
}

/** The first attempt rejects with `error`. A later attempt reads the jobs. */
function runTransactionWithError(error) {
  const readJobs = jest.fn((transaction) => transaction.get(server.collections.jobs));
  return server.context.runTransaction(readJobs.mockRejectedValueOnce(error));
}

test('a transaction is repeated after a read finds it closed', async () => {
  const closedError = createInvalidArgumentError('Transaction is invalid or closed.');
  expect((await runTransactionWithError(closedError)).empty).toBe(true);
});

test('a transaction is not repeated after another invalid argument', async () => {
  const queryError = createInvalidArgumentError("'IN' supports up to 30 comparison values.");
  await expect(runTransactionWithError(queryError)).rejects.toBe(queryError);
});
