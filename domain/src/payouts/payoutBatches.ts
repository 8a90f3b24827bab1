import type { Earning } from '../model';
import { groupByInspector } from './earningGroups';

/** One call changes at most this many earnings, in one transaction. */
export const PAYOUT_BATCH_SIZE = 150;

/** Keeps an inspector's earnings in one batch where they fit, so that they get one notification. */
export function splitIntoPayoutBatches(earnings: readonly Earning[]): string[][] {
  const batches: string[][] = [];
  for (const group of groupByInspector(earnings).values()) {
    const remainingIds = group.map((earning) => earning.id);
    while (remainingIds.length > 0) {
      const ids = remainingIds.splice(0, PAYOUT_BATCH_SIZE);
      const lastBatch = batches.at(-1);
      if (lastBatch && lastBatch.length + ids.length <= PAYOUT_BATCH_SIZE) lastBatch.push(...ids);
      else batches.push(ids);
    }
  }
  return batches;
}
