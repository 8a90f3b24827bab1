import { getPeriodRange } from './reportPeriods';

test.each([
  ['thisMonth', '2026-03-10', '2026-03-01', '2026-03-10'],
  ['lastMonth', '2028-03-31', '2028-02-01', '2028-02-29'],
  ['lastMonth', '2027-01-01', '2026-12-01', '2026-12-31'],
  ['last90Days', '2026-03-31', '2026-01-01', '2026-03-31'],
] as const)('%s on %s runs from %s to %s', (period, today, fromDate, toDate) => {
  expect(getPeriodRange(period, today)).toEqual({ fromDate, toDate });
});
