import {
  calculateBearingDegrees,
  calculateDistanceM,
  type JobSnapshot,
  MAX_ACCURACY_M,
} from '@orada/domain';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFormatters } from '../../hooks/useFormatters';
import type { Formatters } from '../../i18n/formatters';
import { formatMeasurement } from '../../i18n/measurementTexts';
import type { SubmitCheck } from '../../services/location/evaluateSubmitCheck';
import type { PositionFix } from '../../types/adapters';
import { Column, Row, Spinner, Text } from '../ui';

const COMPASS_POINTS = [
  'north',
  'northEast',
  'east',
  'southEast',
  'south',
  'southWest',
  'west',
  'northWest',
] as const;
const MAX_WALKING_DISTANCE_M = 2_000;
const WALKING_DISTANCE_STEP_M = 10;

function formatDirections(
  t: TFunction,
  formatters: Formatters,
  fix: PositionFix,
  job: JobSnapshot,
) {
  const excessM = calculateDistanceM(fix, job) - job.radiusM;
  const stepCount = Math.max(1, Math.round(excessM / WALKING_DISTANCE_STEP_M));
  const remainingM = stepCount * WALKING_DISTANCE_STEP_M;
  // A bearing just below 360° rounds to an index past the last point.
  const compassPoint =
    COMPASS_POINTS[Math.round(calculateBearingDegrees(fix, job) / 45)] ?? 'north';
  const direction = t(`submitCheck.directions.${compassPoint}`);
  const remainingDistance = formatters.formatDistance(remainingM);
  return remainingM <= MAX_WALKING_DISTANCE_M
    ? t('submitCheck.states.too_far.message', { direction, remainingDistance })
    : t('submitCheck.states.too_far.distantMessage', { direction, address: job.address });
}

function describeStatus(t: TFunction, formatters: Formatters, { status, job }: SubmitCheck) {
  const replace = {
    company: job.companyName,
    address: job.address,
    maxAccuracy: formatters.formatDistance(MAX_ACCURACY_M),
    windowStart: formatters.formatDateTime(job.windowStart, 'inline'),
    windowEnd: formatters.formatDateTime(job.windowEnd, 'inline'),
  };
  return {
    title: t(`submitCheck.states.${status}.title`),
    message: t(`submitCheck.states.${status}.message`, { replace }),
  };
}

/** Every failure of the location rule states the distance, in the title or before the advice. */
function describeCheck(t: TFunction, formatters: Formatters, check: SubmitCheck) {
  const { status, failures, fix, job } = check;
  if (!fix || failures.length === 0) return describeStatus(t, formatters, check);
  const distanceText = t('submitCheck.states.too_far.title', {
    distance: formatMeasurement(formatters, calculateDistanceM(fix, job), job.radiusM),
  });
  if (status === 'too_far') {
    return { title: distanceText, message: formatDirections(t, formatters, fix, job) };
  }
  const { title, message } = describeStatus(t, formatters, check);
  return { title, message: `${distanceText}. ${message}` };
}

/** The outcome of the check, and what to do about it. */
export function CheckHeadline({ check }: { check: SubmitCheck }) {
  const { t } = useTranslation();
  const { title, message } = describeCheck(t, useFormatters(), check);
  // The title of `too_far` changes with every metre, and its message only with every tenth.
  useAnnouncement(check.status === 'too_far' ? message : title);
  return (
    <Column gap="xs">
      <Row gap="md">
        <Text role="heading" variant="heading">
          {title}
        </Text>
        {(check.status === 'searching' || check.status === 'preparing_photos') && <Spinner />}
      </Row>
      <Text color="textMuted">{message}</Text>
    </Column>
  );
}
