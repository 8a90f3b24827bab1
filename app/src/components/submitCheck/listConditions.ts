import {
  calculateDistanceM,
  findWindowFailure,
  MAX_ACCURACY_M,
  SECOND_MS,
  toTurkiyeDate,
  toTurkiyeTime,
} from '@orada/domain';
import type { TFunction } from 'i18next';

import type { Formatters } from '../../i18n/formatters';
import { formatMeasurement } from '../../i18n/measurementTexts';
import type { SubmitCheck } from '../../services/location/evaluateSubmitCheck';
import { getKnownAccuracyM } from '../../services/location/fixQuality';

/** A younger fix is shown as "Just now". */
const MIN_DISPLAYED_AGE_MS = 10 * SECOND_MS;

/** Null while there is no position to judge. */
export type ConditionResult = { isMet: boolean; value: string } | null;

export interface Condition {
  name: 'distance' | 'accuracy' | 'fix' | 'window' | 'form';
  result: ConditionResult;
}

interface Context extends SubmitCheck {
  t: TFunction;
  formatters: Formatters;
}

function describeDistance({ formatters, fix, job, failures }: Context): ConditionResult {
  if (!fix) return null;
  const value = formatMeasurement(formatters, calculateDistanceM(fix, job), job.radiusM);
  return { isMet: !failures.includes('outside_radius'), value };
}

function describeAccuracy({ t, formatters, fix, failures }: Context): ConditionResult {
  if (!fix) return null;
  const accuracyM = getKnownAccuracyM(fix);
  if (accuracyM === null) return { isMet: false, value: t('submitCheck.values.unknown') };
  const value = `± ${formatMeasurement(formatters, accuracyM, MAX_ACCURACY_M)}`;
  return { isMet: !failures.includes('low_accuracy'), value };
}

function describeFix({
  t,
  formatters,
  fix,
  isClockWrong,
  failures,
  now,
}: Context): ConditionResult {
  if (!fix) return null;
  if (fix.isMocked) return { isMet: false, value: t('submitCheck.values.mocked') };
  if (isClockWrong) return { isMet: false, value: t('submitCheck.values.wrongClock') };
  const ageMs = now - fix.fixTime;
  const value =
    ageMs < MIN_DISPLAYED_AGE_MS
      ? t('submitCheck.values.justNow')
      : t('time.ago', { duration: formatters.formatDuration(ageMs) });
  return { isMet: !failures.includes('stale_fix'), value };
}

function describeWindow({ t, formatters, job, now }: Context): ConditionResult {
  const failure = findWindowFailure(job, now);
  const instant = failure === 'window_not_started' ? job.windowStart : job.windowEnd;
  const isToday = toTurkiyeDate(instant) === toTurkiyeDate(now);
  const time = isToday ? toTurkiyeTime(instant) : formatters.formatDateTime(instant, 'inline');
  return { isMet: !failure, value: t(`submitCheck.values.${failure ?? 'window_open'}`, { time }) };
}

function describeForm({ t, progress }: Context): ConditionResult {
  const { answeredCount: number, questionCount: total, issueCount } = progress;
  return { isMet: issueCount === 0, value: t('common.fraction', { number, total }) };
}

export function listConditions(context: Context): Condition[] {
  return [
    { name: 'distance', result: describeDistance(context) },
    { name: 'accuracy', result: describeAccuracy(context) },
    { name: 'fix', result: describeFix(context) },
    { name: 'window', result: describeWindow(context) },
    { name: 'form', result: describeForm(context) },
  ];
}
