import {
  DAY_MS,
  type Earning,
  groupByInspector,
  type Inspector,
  type PayoutBatch,
  sumAmountsMinor,
} from '@orada/domain';
import { type DocumentReference, Timestamp, type Transaction } from 'firebase-admin/firestore';

import type { ServerContext } from '../core/context';
import { readDocuments } from '../core/readDocuments';

const BATCH_RECORD_RETENTION_MS = 30 * DAY_MS;

interface BatchRecord {
  changedCount: number;
  deleteAt: Timestamp;
}

export interface Payee {
  inspector: Inspector;
  earnings: Earning[];
}

interface BatchChange {
  isEligible: (earning: Earning) => boolean;
  /** Called with at least one payee. It may read before it writes. */
  applyChange: (transaction: Transaction, payees: Payee[]) => Promise<void>;
}

/** Returns the fields of the audit entry for a change to the earnings of `payee`. */
export function describePayee({ inspector, earnings }: Payee) {
  return {
    subjectId: inspector.id,
    inspectorId: inspector.id,
    details: {
      earningIds: earnings.map((earning) => earning.id).join(),
      totalMinor: sumAmountsMinor(earnings),
    },
  };
}

/** Leaves out the earnings of an account that is deleted or being deleted. */
async function readPayees(
  context: ServerContext,
  transaction: Transaction,
  earnings: Earning[],
): Promise<Payee[]> {
  const groups = groupByInspector(earnings);
  const users = await readDocuments(transaction, context.collections.users, [...groups.keys()]);
  return users.flatMap((user) =>
    user.role === 'inspector' && user.deletionStartedAt === null
      ? [{ inspector: user, earnings: groups.get(user.id) ?? [] }]
      : [],
  );
}

/** Changes the eligible earnings of a batch in one transaction. A replay returns no `payees`. */
export function runPayoutBatch(
  context: ServerContext,
  { batchId, earningIds }: PayoutBatch,
  { isEligible, applyChange }: BatchChange,
): Promise<{ changedCount: number; payees: Payee[] }> {
  const { firestore, collections, clock } = context;
  const recordReference = firestore.doc(
    `payoutBatches/${batchId}`,
  ) as DocumentReference<BatchRecord>;

  return context.runTransaction(async (transaction) => {
    const record = (await transaction.get(recordReference)).data();
    if (record) return { changedCount: record.changedCount, payees: [] };

    const earnings = await readDocuments(transaction, collections.earnings, earningIds);
    const payees = await readPayees(context, transaction, earnings.filter(isEligible));
    if (payees.length > 0) await applyChange(transaction, payees);

    const changedCount = payees.flatMap((payee) => payee.earnings).length;
    const deleteAt = Timestamp.fromMillis(clock.now() + BATCH_RECORD_RETENTION_MS);
    transaction.create(recordReference, { changedCount, deleteAt });
    return { changedCount, payees };
  });
}
