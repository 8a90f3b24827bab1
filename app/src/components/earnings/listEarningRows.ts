import { type Earning, toTurkiyeDate } from '@orada/domain';

interface EarningListRow {
  earning: Earning;
  isFirstOfMonth: boolean;
  isLastOfMonth: boolean;
}

function getMonth(earning: Earning | undefined): string | undefined {
  return earning && toTurkiyeDate(earning.createdAt).slice(0, 'YYYY-MM'.length);
}

/** Marks where the month of submission changes in `earnings`, which are sorted by `createdAt`. */
export function listEarningRows(earnings: Earning[]): EarningListRow[] {
  return earnings.map((earning, index) => ({
    earning,
    isFirstOfMonth: getMonth(earning) !== getMonth(earnings[index - 1]),
    isLastOfMonth: getMonth(earning) !== getMonth(earnings[index + 1]),
  }));
}
