import { DAY_MS, getDayEnd, getDayStart, toTurkiyeDate } from '@orada/domain';

/** Returns a window of whole days, each given as a number of days from today. */
export function createDayWindow(firstDayOffset: number, lastDayOffset: number) {
  const now = Date.now();
  return {
    windowStart: getDayStart(toTurkiyeDate(now + firstDayOffset * DAY_MS)),
    windowEnd: getDayEnd(toTurkiyeDate(now + lastDayOffset * DAY_MS)),
  };
}
