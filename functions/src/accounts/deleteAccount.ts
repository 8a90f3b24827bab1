import { indexInspector, INSPECTOR_STATUSES } from '@orada/domain';

import { cancelAssignment } from '../assignments/cancelAssignment';
import type { ServerContext } from '../core/context';
import { defineCallable } from '../core/defineFunction';
import { RefusalError } from '../core/RefusalError';
import { createDeletionEntryQuery, writeDeletionEntry } from './deletionEntries';
import { eraseAccount } from './eraseAccount';
import { readActiveAssignments, readEarningTotal } from './inspectorWork';

/**
 * After this commit the deletion cannot be undone. The assignments are cancelled in the
 * transaction that checks the earnings, so that no review can approve one in between.
 */
function startDeletion(context: ServerContext, userId: string): Promise<void> {
  const reference = context.collections.users.doc(userId);
  return context.runTransaction(async (transaction) => {
    const user = (await transaction.get(reference)).data();
    if (user?.role !== 'inspector' || user.deletionStartedAt !== null) return;
    const unpaidMinor = await readEarningTotal(context, transaction, userId, 'approved');
    if (unpaidMinor > 0) {
      throw new RefusalError('unpaid_earnings', `unpaidMinor must be 0, received ${unpaidMinor}`);
    }

    for (const assignment of await readActiveAssignments(context, transaction, userId)) {
      cancelAssignment(context, transaction, assignment, {
        actorId: userId,
        cancelReason: 'account_deleted',
      });
    }
    transaction.set(reference, indexInspector({ ...user, deletionStartedAt: context.clock.now() }));
    writeDeletionEntry(context, transaction, userId);
  });
}

/** Call it after the Auth user is deleted. Until then, `userId` can still register. */
function recordUnregisteredDeletion(context: ServerContext, userId: string): Promise<void> {
  return context.runTransaction(async (transaction) => {
    const { empty } = await transaction.get(createDeletionEntryQuery(context, userId));
    if (empty) writeDeletionEntry(context, transaction, userId);
  });
}

/** An `unregistered` caller has only an Auth user, or repeats a call that has completed. */
export const deleteAccount = defineCallable(
  'deleteAccount',
  {
    callers: [...INSPECTOR_STATUSES, 'deleting', 'unregistered'],
    secrets: ['SIGN_IN_CODE_KEY'],
    timeoutSeconds: 540,
  },
  async (context, _input, { id, role }) => {
    await startDeletion(context, id);
    await eraseAccount(context, id);
    if (role === null) await recordUnregisteredDeletion(context, id);
    return null;
  },
);
