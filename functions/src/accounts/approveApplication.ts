import { chunk, uniq } from 'es-toolkit';

import type { ServerContext } from '../core/context';
import { defineCallable } from '../core/defineFunction';
import { RefusalError } from '../core/RefusalError';
import { APPROVAL_MESSAGE } from './accountMessages';
import { changeStatus } from './changeStatus';

/** Mail servers limit the number of simultaneous connections. */
const CONCURRENT_APPROVAL_COUNT = 5;

/** Returns the refusal instead of throwing it, so that it does not stop the other approvals. */
async function approveInspector(
  context: ServerContext,
  inspectorId: string,
  adminId: string,
): Promise<RefusalError | null> {
  try {
    await changeStatus(context, {
      inspectorId,
      adminId,
      fromStatus: 'pending',
      toStatus: 'approved',
      auditAction: 'application_approved',
      message: APPROVAL_MESSAGE,
    });
    return null;
  } catch (error) {
    if (error instanceof RefusalError) return error;
    throw error;
  }
}

/** Refuses only if it can approve none of `inspectorIds`. */
export const approveApplication = defineCallable(
  'approveApplication',
  { callers: ['admin'], secrets: ['SMTP_URL'], timeoutSeconds: 300 },
  async (context, input, admin) => {
    const inspectorIds = uniq(input.inspectorIds);
    const refusals: RefusalError[] = [];
    for (const ids of chunk(inspectorIds, CONCURRENT_APPROVAL_COUNT)) {
      const results = await Promise.all(ids.map((id) => approveInspector(context, id, admin.id)));
      refusals.push(...results.filter((result) => result !== null));
    }
    const approvedCount = inspectorIds.length - refusals.length;
    if (refusals[0] && approvedCount === 0) throw refusals[0];
    return { approvedCount, skippedCount: refusals.length };
  },
);
