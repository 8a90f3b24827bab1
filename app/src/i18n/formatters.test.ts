import { DAY_MS, fromTurkiyeDateTime, getDayEnd, getDayStart, HOUR_MS } from '@orada/domain';

import { createFormatters } from './formatters';

const NOW = fromTurkiyeDateTime('2026-03-02', '14:05');
const clock = { now: () => NOW };
const en = createFormatters('en', clock);
const tr = createFormatters('tr', clock);

test('an instant is shown in Türkiye time on a device in another time zone', () => {
  expect(en.formatDateTime(Date.parse('2026-03-09T21:30Z'))).toBe('Tue 10 Mar, 00:30');
});

test('the day after 00:00 in Türkiye is tomorrow, although it is still today in UTC', () => {
  expect(en.formatDateTime(Date.parse('2026-03-02T21:30Z'))).toBe('Tomorrow 00:30');
});

test('a relative day is in lower case inside a sentence', () => {
  expect(tr.formatDateTime(NOW, 'inline')).toBe('bugün 14:05');
});

test('a date in another year shows the year', () => {
  expect(tr.formatDay(getDayStart('2025-12-30'))).toBe('30 Ara 2025 Sal');
});

test('a window within one day names the day once', () => {
  const window = { windowStart: NOW, windowEnd: NOW + HOUR_MS };
  expect(en.formatWindow(window)).toBe('Today 14:05 – 15:05');
});

test('a window of whole days shows no times', () => {
  const window = { windowStart: getDayStart('2026-03-09'), windowEnd: getDayEnd('2026-03-11') };
  expect(en.formatWindow(window)).toBe('Mon 9 Mar – Wed 11 Mar');
});

test.each([
  [-1, '0\u00a0s'],
  [HOUR_MS - 1, '59\u00a0min'],
  [DAY_MS - 1, '23\u00a0h'],
  [DAY_MS, '1\u00a0day'],
])('a duration of %d ms is %s', (durationMs, expected) => {
  expect(en.formatDuration(durationMs)).toBe(expected);
});

test.each([
  ['en', '₺1,250.50'],
  ['tr', '₺1.250,50'],
])('money uses the separators of %s', (language, expected) => {
  expect(createFormatters(language, clock).formatMoney(125_050)).toBe(expected);
});

test('whole lira have no decimals', () => {
  expect(en.formatMoney(65_000)).toBe('₺650');
});

test.each([
  [850.4, '850\u00a0m'],
  [999.6, '1\u00a0km'],
  [3_240, '3,2\u00a0km'],
])('a distance of %d m is %s in Turkish', (distanceM, expected) => {
  expect(tr.formatDistance(distanceM)).toBe(expected);
});
