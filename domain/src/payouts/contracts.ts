import { z } from 'zod/v3';

import type { CallableContracts } from '../contract';
import { countSchema, dateSchema, idSchema, noteSchema } from '../model';
import { PAYOUT_BATCH_SIZE } from './payoutBatches';

const payoutBatchSchema = z.object({
  /** A repeated call with the same id changes nothing and returns the first result. */
  batchId: idSchema,
  earningIds: z.array(idSchema).min(1).max(PAYOUT_BATCH_SIZE),
});
export type PayoutBatch = z.infer<typeof payoutBatchSchema>;

/** Earnings that no longer have the required status are skipped and not counted. */
const batchResultSchema = z.object({ changedCount: countSchema });
export type PayoutBatchResult = z.infer<typeof batchResultSchema>;

export const PAYOUT_CONTRACTS = {
  exportEarnings: {
    input: payoutBatchSchema.extend({ exportId: idSchema }),
    output: batchResultSchema,
  },
  downloadPayoutExport: {
    input: z.object({ exportId: idSchema }),
    output: z.object({ fileName: z.string(), content: z.string() }),
  },
  undoPayoutExport: {
    input: z.object({ exportId: idSchema, reason: noteSchema }),
    /** The caller repeats the call while earnings remain in the export. */
    output: z.object({ remainingCount: countSchema }),
  },
  markEarningsPaid: {
    input: payoutBatchSchema.extend({ paidAt: dateSchema }),
    output: batchResultSchema,
  },
  undoEarningPayments: {
    input: payoutBatchSchema.extend({ reason: noteSchema }),
    output: batchResultSchema,
  },
} satisfies CallableContracts;

export const PAYOUT_REFUSAL_REASONS = ['export_closed', 'paid_date_in_future'] as const;
