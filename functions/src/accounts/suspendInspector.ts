import { defineCallable } from '../core/defineFunction';
import { createSuspensionMessage } from './accountMessages';
import { changeStatus } from './changeStatus';

/** Cancels no assignment, because a form submitted before the suspension can still arrive. */
export const suspendInspector = defineCallable(
  'suspendInspector',
  { callers: ['admin'], secrets: ['SMTP_URL'] },
  async (context, { inspectorId, reason }, admin) => {
    await changeStatus(context, {
      inspectorId,
      adminId: admin.id,
      fromStatus: 'approved',
      toStatus: 'suspended',
      auditAction: 'inspector_suspended',
      reason,
      message: createSuspensionMessage(reason),
    });
    return null;
  },
);
