import { isAccuracyAcceptable, SECOND_MS } from '@orada/domain';

import type { PositionFix } from '../../types/adapters';

/** Short enough that the inspector cannot have walked far. */
const ACCURATE_FIX_RETENTION_MS = 20 * SECOND_MS;

/** Prefers the newer fix, but keeps an accurate one through a brief drop in accuracy indoors. */
export function selectBestFix(currentFix: PositionFix, newFix: PositionFix): PositionFix {
  const hasAccuracyDropped =
    isAccuracyAcceptable(currentFix.accuracyM) && !isAccuracyAcceptable(newFix.accuracyM);
  const isRecent = Math.abs(newFix.fixTime - currentFix.fixTime) <= ACCURATE_FIX_RETENTION_MS;
  const areBothReal = !currentFix.isMocked && !newFix.isMocked;
  return hasAccuracyDropped && isRecent && areBothReal ? currentFix : newFix;
}
