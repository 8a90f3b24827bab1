import { defineCallable } from '../core/defineFunction';
import { createRejectionMessage } from './accountMessages';
import { changeStatus } from './changeStatus';

export const rejectApplication = defineCallable(
  'rejectApplication',
  { callers: ['admin'], secrets: ['SMTP_URL'] },
  async (context, { inspectorId, reason }, admin) => {
    await changeStatus(context, {
      inspectorId,
      adminId: admin.id,
      fromStatus: 'pending',
      toStatus: 'rejected',
      auditAction: 'application_rejected',
      reason,
      message: createRejectionMessage(reason),
    });
    return null;
  },
);
