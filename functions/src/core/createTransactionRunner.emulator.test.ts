import { GrpcStatus } from 'firebase-admin/firestore';

import { server } from '../../../tests/support/server';
import { createTransactionRunner } from './createTransactionRunner';

function readJobs(transaction) {
  return transaction.get(server.collections.jobs);
}

test('a transaction is repeated after a read finds it closed', async () => {
  const runTransaction = createTransactionRunner(server.firestore);
  const closedError = Object.assign(new Error('3 INVALID_ARGUMENT'), {
    code: GrpcStatus.INVALID_ARGUMENT,
    details: 'Transaction is invalid or closed.',
  });
  const updateFunction = jest.fn(readJobs).mockRejectedValueOnce(closedError);
  expect((await runTransaction(updateFunction)).empty).toBe(true);
});

test('a transaction is not repeated after another invalid argument', async () => {
  const runTransaction = createTransactionRunner(server.firestore);
  const queryError = Object.assign(new Error('3 INVALID_ARGUMENT'), {
    code: GrpcStatus.INVALID_ARGUMENT,
    details: "'IN' supports up to 30 comparison values.",
  });
  const updateFunction = jest.fn(readJobs).mockRejectedValueOnce(queryError);
  await expect(runTransaction(updateFunction)).rejects.toBe(queryError);
});
