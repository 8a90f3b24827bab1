import type { Inspector, InspectorStatus, User } from '@orada/domain';
import type { Transaction } from 'firebase-admin/firestore';

import type { ServerContext } from '../core/context';
import { RefusalError } from '../core/RefusalError';

/** Refuses unless `user` is an inspector with one of `statuses` whose deletion has not started. */
export function requireInspector(
  user: User | undefined,
  statuses: readonly InspectorStatus[],
): Inspector {
  if (user?.role !== 'inspector' || user.deletionStartedAt !== null) {
    throw new RefusalError('account_missing', 'inspector does not exist or is being deleted');
  }
  if (!statuses.includes(user.status)) {
    throw new RefusalError(
      'account_status_changed',
      `inspector status must be ${statuses.join(' or ')}, received ${user.status}`,
    );
  }
  return user;
}

/** Reads in `transaction`, so that a write cannot undo a concurrent decision or deletion. */
export async function readInspector(
  context: ServerContext,
  transaction: Transaction,
  inspectorId: string,
  statuses: readonly InspectorStatus[],
): Promise<Inspector> {
  const snapshot = await transaction.get(context.collections.users.doc(inspectorId));
  return requireInspector(snapshot.data(), statuses);
}
