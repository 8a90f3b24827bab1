import { defineCallable } from '../core/defineFunction';
import { REINSTATEMENT_MESSAGE } from './accountMessages';
import { changeStatus } from './changeStatus';

export const reinstateInspector = defineCallable(
  'reinstateInspector',
  { callers: ['admin'], secrets: ['SMTP_URL'] },
  async (context, { inspectorId }, admin) => {
    await changeStatus(context, {
      inspectorId,
      adminId: admin.id,
      fromStatus: 'suspended',
      toStatus: 'approved',
      auditAction: 'inspector_reinstated',
      message: REINSTATEMENT_MESSAGE,
    });
    return null;
  },
);
