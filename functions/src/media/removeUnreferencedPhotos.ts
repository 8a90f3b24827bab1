import { ACTIVE_STATUSES, type Assignment, DAY_MS } from '@orada/domain';

import type { ServerContext } from '../core/context';
import { defineScheduledFunction } from '../core/defineFunction';
import { deleteAssignmentPhotos, readListedPhotos } from './assignmentPhotos';
import { deletePendingUpload, getPendingUploads } from './pendingUploads';

/** Covers two missed runs. */
const LOOKBACK_MS = 3 * DAY_MS;

/** While an assignment is active, a draft on a phone can still need any of its photos. */
function isActive(assignment: Assignment | undefined): boolean {
  return assignment !== undefined && ACTIVE_STATUSES.includes(assignment.status);
}

async function cleanClosedAssignments(context: ServerContext): Promise<void> {
  const { clock, collections } = context;
  const recentQuery = collections.assignments.where('updatedAt', '>=', clock.now() - LOOKBACK_MS);
  for (const document of (await recentQuery.get()).docs) {
    const assignment = document.data();
    if (isActive(assignment)) continue;
    const listedPhotos = await readListedPhotos(context, assignment);
    await deleteAssignmentPhotos(context, assignment.id, new Set(listedPhotos.map(({ id }) => id)));
  }
}

/** Deletes the uploads in flight when their assignment was approved, cancelled or deleted. */
async function cleanPendingUploads(context: ServerContext): Promise<void> {
  for (const document of (await getPendingUploads(context).get()).docs) {
    const snapshot = await context.collections.assignments.doc(document.data().assignmentId).get();
    if (!isActive(snapshot.data())) await deletePendingUpload(context, document.id);
  }
}

export const removeUnreferencedPhotos = defineScheduledFunction(
  { schedule: 'every day 04:00', timeoutSeconds: 1_800, memory: '512MiB' },
  async (context) => {
    await cleanClosedAssignments(context);
    await cleanPendingUploads(context);
  },
);
