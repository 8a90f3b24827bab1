import { calculateDistanceM, isAccuracyAcceptable, SECOND_MS } from '@orada/domain';

import type { PositionFix } from '../../types/adapters';

/** Short enough that the inspector cannot have walked far. */
const ACCURATE_FIX_RETENTION_MS = 10 * SECOND_MS;

export function getKnownAccuracyM({ accuracyM }: PositionFix): number | null {
  return accuracyM !== null && accuracyM > 0 ? accuracyM : null;
}

/** Prefers the newer fix, but keeps an accurate one through a brief drop in accuracy indoors. */
export function selectBestFix(currentFix: PositionFix, newFix: PositionFix): PositionFix {
  if (currentFix.isMocked || newFix.isMocked) return newFix;
  const hasAccuracyDropped =
    isAccuracyAcceptable(currentFix.accuracyM) && !isAccuracyAcceptable(newFix.accuracyM);
  const isRecent = Math.abs(newFix.fixTime - currentFix.fixTime) <= ACCURATE_FIX_RETENTION_MS;
  const hasMoved = calculateDistanceM(currentFix, newFix) > (getKnownAccuracyM(newFix) ?? Infinity);
  return hasAccuracyDropped && isRecent && !hasMoved ? currentFix : newFix;
}
