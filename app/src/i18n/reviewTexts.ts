import { type ReviewWarning, type Site, type Submission, toTurkiyeTime } from '@orada/domain';
import type { TFunction } from 'i18next';

import type { Formatters } from './formatters';

/** `80 m`, `± 30 m` and `200 m`. */
export function formatProximity({ formatMetres }: Formatters, submission: Submission, site: Site) {
  return {
    distance: formatMetres(submission.distanceM),
    accuracy: `± ${formatMetres(submission.accuracyM)}`,
    radius: formatMetres(site.radiusM),
  };
}

export function formatReviewWarning(
  t: TFunction,
  { formatDistance, formatDuration }: Formatters,
  warning: ReviewWarning,
): string {
  switch (warning.type) {
    case 'late_arrival':
      return t('review.warnings.lateArrival', { duration: formatDuration(warning.delayMs) });
    case 'wrong_clock':
      return t(`review.warnings.${warning.clockOffsetMs > 0 ? 'slowClock' : 'fastClock'}`, {
        duration: formatDuration(Math.abs(warning.clockOffsetMs)),
      });
    case 'outdated_pin':
      return t('review.warnings.outdatedPin', {
        distance: formatDistance(warning.currentDistanceM),
      });
    default:
      return t(`review.warnings.${warning.type}`, { count: warning.photoIds.length });
  }
}

/** `10 March 2026, 00:30`, for documents that are read later. */
export function formatFullDateTime({ formatFullDate }: Formatters, instant: number): string {
  return `${formatFullDate(instant)}, ${toTurkiyeTime(instant)}`;
}
