import { fromTurkiyeDateTime, getDayEnd, getDayStart, toTurkiyeDate, toTurkiyeTime } from './time';

const LATE_EVENING_UTC = Date.parse('2026-03-09T21:30Z');

test('an instant after 21:00 UTC has the next date in Türkiye', () => {
  expect(toTurkiyeDate(LATE_EVENING_UTC)).toBe('2026-03-10');
});

test('the time of day is three hours ahead of UTC', () => {
  expect(toTurkiyeTime(LATE_EVENING_UTC)).toBe('00:30');
});

test('a date and time in Türkiye convert to their instant', () => {
  expect(fromTurkiyeDateTime('2026-03-10', '00:30')).toBe(LATE_EVENING_UTC);
});

test('a day ends one millisecond before the next day starts', () => {
  expect(getDayEnd('2026-03-31')).toBe(getDayStart('2026-04-01') - 1);
});
