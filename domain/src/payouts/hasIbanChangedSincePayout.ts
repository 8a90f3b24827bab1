import type { Inspector } from '../model';

export function hasIbanChangedSincePayout(
  inspector: Inspector,
): inspector is Inspector & { ibanChangedAt: number } {
  return (inspector.ibanChangedAt ?? 0) > (inspector.lastPayoutAt ?? 0);
}
