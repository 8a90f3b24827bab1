import {
  type Clock,
  DAY_MS,
  getDayEnd,
  getDayStart,
  HOUR_MS,
  type JobTerms,
  type Language,
  MINUTE_MS,
  SECOND_MS,
  toTurkiyeDate,
  toTurkiyeTime,
} from '@orada/domain';
import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { tr } from 'date-fns/locale/tr';
import { parseISO } from 'date-fns/parseISO';

import { i18n } from '.';

const LOCALES = { en: enGB, tr };

const RELATIVE_DAYS = [
  { offsetMs: 0, key: 'time.today' },
  { offsetMs: DAY_MS, key: 'time.tomorrow' },
  { offsetMs: -DAY_MS, key: 'time.yesterday' },
] as const;

/** `inline` is for the middle of a sentence: `today` instead of `Today`. */
type Position = 'standalone' | 'inline';

/** Every result is in Türkiye time, whatever the device's zone. */
export function createTimeFormatters(language: Language, clock: Clock) {
  const t = i18n.getFixedT(language);

  /** Adds the year after the month, unless it is the current one. */
  function formatDatePattern(instant: number, pattern: string): string {
    const date = toTurkiyeDate(instant);
    const isCurrentYear = date.slice(0, 4) === toTurkiyeDate(clock.now()).slice(0, 4);
    const fullPattern = isCurrentYear ? pattern : pattern.replace(/M+/, '$& yyyy');
    return format(parseISO(date), fullPattern, { locale: LOCALES[language] });
  }

  function getRelativeDay(instant: number, position: Position): string | undefined {
    const relativeDay = RELATIVE_DAYS.find(
      ({ offsetMs }) => toTurkiyeDate(clock.now() + offsetMs) === toTurkiyeDate(instant),
    );
    const name = relativeDay && t(relativeDay.key);
    return position === 'inline' ? name?.toLowerCase() : name;
  }

  /** `Today` or `Tue 12 Jan`. */
  function formatDay(instant: number, position: Position = 'standalone'): string {
    const pattern = language === 'tr' ? 'd MMM EEE' : 'EEE d MMM';
    return getRelativeDay(instant, position) ?? formatDatePattern(instant, pattern);
  }

  /** `Today 15:00` or `Tue 12 Jan, 18:00`. */
  function formatDateTime(instant: number, position: Position = 'standalone'): string {
    const separator = getRelativeDay(instant, position) ? ' ' : ', ';
    return `${formatDay(instant, position)}${separator}${toTurkiyeTime(instant)}`;
  }

  /** `Today 15:00 – 21:00`, or `Mon 11 Jan – Wed 13 Jan` for whole days. */
  function formatWindow({ windowStart, windowEnd }: Pick<JobTerms, 'windowStart' | 'windowEnd'>) {
    const startDate = toTurkiyeDate(windowStart);
    const endDate = toTurkiyeDate(windowEnd);
    if (windowStart === getDayStart(startDate) && windowEnd === getDayEnd(endDate)) {
      const startText = formatDay(windowStart);
      return startDate === endDate ? startText : `${startText} – ${formatDay(windowEnd)}`;
    }
    const endText = startDate === endDate ? toTurkiyeTime(windowEnd) : formatDateTime(windowEnd);
    return `${formatDateTime(windowStart)} – ${endText}`;
  }

  /** `45 s`, `55 min`, `21 h` or `3 days`, rounded down. */
  function formatDuration(durationMs: number): string {
    const getCount = (unitMs: number) => ({ count: Math.max(0, Math.floor(durationMs / unitMs)) });
    if (durationMs < MINUTE_MS) return t('time.seconds', getCount(SECOND_MS));
    if (durationMs < HOUR_MS) return t('time.minutes', getCount(MINUTE_MS));
    if (durationMs < DAY_MS) return t('time.hours', getCount(HOUR_MS));
    return t('time.days', getCount(DAY_MS));
  }

  /** `just now` or `3 days ago`. */
  function formatAge(instant: number): string {
    const ageMs = clock.now() - instant;
    if (ageMs < MINUTE_MS) return t('time.justNow');
    return t('time.ago', { duration: formatDuration(ageMs) });
  }

  return {
    formatAge,
    formatDateTime,
    formatDay,
    formatDuration,
    formatWindow,
    /** `8 Jan`. */
    formatShortDate: (instant: number) => formatDatePattern(instant, 'd MMM'),
    /** `January`. */
    formatMonth: (instant: number) => formatDatePattern(instant, 'MMMM'),
    /** `10 March 2026`, for documents that are read later. */
    formatFullDate: (instant: number) =>
      format(parseISO(toTurkiyeDate(instant)), 'd MMMM yyyy', { locale: LOCALES[language] }),
  };
}
