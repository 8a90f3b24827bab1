import type { Earning } from '../model';

/** One call changes at most this many earnings, in one transaction. */
export const PAYOUT_BATCH_SIZE = 150;

export function sumAmountsMinor(earnings: readonly Pick<Earning, 'amountMinor'>[]): number {
  return earnings.reduce((sum, earning) => sum + earning.amountMinor, 0);
}

/** Keeps the order in which the inspectors first appear. */
export function groupByInspector(earnings: readonly Earning[]): Map<string, Earning[]> {
  const groups = new Map<string, Earning[]>();
  for (const earning of earnings) {
    const group = groups.get(earning.inspectorId);
    if (group) group.push(earning);
    else groups.set(earning.inspectorId, [earning]);
  }
  return groups;
}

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
