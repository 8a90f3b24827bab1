import { type Firestore, GrpcStatus } from 'firebase-admin/firestore';

function isClosedTransactionError(error: unknown): boolean {
  if (typeof error !== 'object' || error === null || !('details' in error)) return false;
  return error.details === 'Transaction is invalid or closed.';
}

/**
 * If contention aborts a transaction during a read, the SDK sends that read again and reports only
 * the second error, INVALID_ARGUMENT. Restoring ABORTED makes the SDK repeat the whole transaction.
 * An error of the commit is not converted, so a committed transaction is not repeated here.
 */
export function createTransactionRunner(firestore: Firestore): Firestore['runTransaction'] {
  return (updateFunction, options) =>
    firestore.runTransaction(async (transaction) => {
      try {
        return await updateFunction(transaction);
      } catch (error) {
        if (!isClosedTransactionError(error)) throw error;
        const abortError = new Error('transaction was aborted during a read', { cause: error });
        throw Object.assign(abortError, { code: GrpcStatus.ABORTED });
      }
    }, options);
}
