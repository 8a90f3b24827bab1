export const SECOND_MS = 1_000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Türkiye is UTC+03:00 all year, so the conversion needs no time zone database. */
const TURKIYE_OFFSET_MS = 3 * HOUR_MS;

export interface Clock {
  /** Epoch milliseconds. */
  now(): number;
}

function toTurkiyeIsoString(instant: number): string {
  return new Date(instant + TURKIYE_OFFSET_MS).toISOString();
}

/** Returns the calendar date of `instant` in Türkiye, as `YYYY-MM-DD`. */
export function toTurkiyeDate(instant: number): string {
  return toTurkiyeIsoString(instant).slice(0, 10);
}

/** Returns the time of day of `instant` in Türkiye, as `HH:mm`. */
export function toTurkiyeTime(instant: number): string {
  return toTurkiyeIsoString(instant).slice(11, 16);
}

/** Returns the instant of `date` (`YYYY-MM-DD`) at `time` (`HH:mm`) in Türkiye. */
export function fromTurkiyeDateTime(date: string, time: string): number {
  return Date.parse(`${date}T${time}:00Z`) - TURKIYE_OFFSET_MS;
}

/** Returns the first millisecond of `date` (`YYYY-MM-DD`) in Türkiye. */
export function getDayStart(date: string): number {
  return fromTurkiyeDateTime(date, '00:00');
}

/** Returns the last millisecond of `date` (`YYYY-MM-DD`) in Türkiye. */
export function getDayEnd(date: string): number {
  return getDayStart(date) + DAY_MS - 1;
}
