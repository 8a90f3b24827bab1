import { calculateDistanceM, isAccuracyAcceptable, SECOND_MS, type Site } from '@orada/domain';

import type { PositionFix } from '../../types/adapters';

/** Long enough to press Submit, and short enough that the inspector cannot have walked far. */
const PASSING_FIX_RETENTION_MS = 10 * SECOND_MS;

export function getKnownAccuracyM({ accuracyM }: PositionFix): number | null {
  return accuracyM !== null && accuracyM > 0 ? accuracyM : null;
}

function isConfirmedAtSite(fix: PositionFix, site: Site): boolean {
  return isAccuracyAcceptable(fix.accuracyM) && calculateDistanceM(fix, site) <= site.radiusM;
}

/** Whether the fixes are further apart than their errors can explain. */
function hasMoved(firstFix: PositionFix, secondFix: PositionFix): boolean {
  const combinedErrorM =
    (getKnownAccuracyM(firstFix) ?? Infinity) + (getKnownAccuracyM(secondFix) ?? Infinity);
  return calculateDistanceM(firstFix, secondFix) > combinedErrorM;
}

/**
 * Prefers the newer fix, but keeps a passing one through a brief loss of accuracy or a drift across
 * the radius. Indoors, Submit would otherwise be enabled and disabled every second.
 */
export function selectBestFix(
  currentFix: PositionFix,
  newFix: PositionFix,
  site: Site,
): PositionFix {
  if (currentFix.isMocked || newFix.isMocked) return newFix;
  const isWorse = isConfirmedAtSite(currentFix, site) && !isConfirmedAtSite(newFix, site);
  const isRecent = Math.abs(newFix.fixTime - currentFix.fixTime) <= PASSING_FIX_RETENTION_MS;
  return isWorse && isRecent && !hasMoved(currentFix, newFix) ? currentFix : newFix;
}
