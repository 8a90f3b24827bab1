import { z } from 'zod/v3';

import type { Assignment } from './assignment';
import { amountMinorSchema, dateSchema, idSchema, instantSchema } from './primitives';

export const EARNING_STATUSES = ['pending', 'approved', 'paid'] as const;
export type EarningStatus = (typeof EARNING_STATUSES)[number];

export const earningSchema = z.object({
  /** Equal to `assignmentId`, so an assignment cannot have two earnings. */
  id: idSchema,
  assignmentId: idSchema,
  inspectorId: idSchema,
  /** Orders the lists to pay: `createPayeeSortKey` while approved, and otherwise `inspectorId`. */
  payeeSortKey: z.string(),
  jobTitle: z.string(),
  amountMinor: amountMinorSchema,
  status: z.enum(EARNING_STATUSES),
  createdAt: instantSchema,
  /** Time of the latest change of `status` or `paidAt`. */
  updatedAt: instantSchema,
  approvedAt: instantSchema.nullable(),
  /** The payout export that contains this earning, unless that export was undone. */
  exportId: idSchema.nullable(),
  paidAt: dateSchema.nullable(),
});
export type Earning = z.infer<typeof earningSchema>;

export function createPendingEarning(assignment: Assignment, createdAt: number): Earning {
  return {
    id: assignment.id,
    assignmentId: assignment.id,
    inspectorId: assignment.inspectorId,
    payeeSortKey: assignment.inspectorId,
    jobTitle: assignment.job.title,
    amountMinor: assignment.job.feeMinor,
    status: 'pending',
    createdAt,
    updatedAt: createdAt,
    approvedAt: null,
    exportId: null,
    paidAt: null,
  };
}
