import type { Earning } from '@orada/domain';

import { listEarningRows } from './listEarningRows';

it('starts a month at midnight in Türkiye', () => {
  const times = ['2026-03-05T09:00Z', '2026-02-28T21:30Z', '2026-02-28T20:30Z'];
  const earnings = times.map((time) => ({ createdAt: Date.parse(time) }) as Earning);

  expect(listEarningRows(earnings)).toMatchObject([
    { isFirstOfMonth: true, isLastOfMonth: false },
    { isFirstOfMonth: false, isLastOfMonth: true },
    { isFirstOfMonth: true, isLastOfMonth: true },
  ]);
});
