import { type ClientReportFilter, DAY_MS, getDayStart, toTurkiyeDate } from '@orada/domain';

export const REPORT_PERIODS = ['thisMonth', 'lastMonth', 'last90Days'] as const;

export type DateRange = Pick<ClientReportFilter, 'fromDate' | 'toDate'>;

function getMonthStart(date: string): string {
  return `${date.slice(0, 7)}-01`;
}

/** Returns the dates of `period`, up to `today` (`YYYY-MM-DD`). */
export function getPeriodRange(period: (typeof REPORT_PERIODS)[number], today: string): DateRange {
  switch (period) {
    case 'thisMonth':
      return { fromDate: getMonthStart(today), toDate: today };
    case 'lastMonth': {
      const toDate = toTurkiyeDate(getDayStart(getMonthStart(today)) - 1);
      return { fromDate: getMonthStart(toDate), toDate };
    }
    case 'last90Days':
      return { fromDate: toTurkiyeDate(getDayStart(today) - 89 * DAY_MS), toDate: today };
  }
}
