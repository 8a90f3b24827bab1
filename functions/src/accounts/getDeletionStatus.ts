import { definePublicCallable } from '../core/defineFunction';
import { createDeletionEntryQuery } from './deletionEntries';

/**
 * Public, because a deleted account has no auth session. A phone erases unsent work on `isDeleted`,
 * so that requires the deletion's audit entry: a missing user document is not sufficient.
 */
export const getDeletionStatus = definePublicCallable(
  'getDeletionStatus',
  {},
  async (context, { userId }) => {
    const deletionEntries = await createDeletionEntryQuery(context, userId).get();
    return { isDeleted: !deletionEntries.empty };
  },
);
