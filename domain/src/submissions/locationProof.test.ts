import { calculateDestination } from '../geometry';
import { HOUR_MS, SECOND_MS } from '../time';
import { type LocationProof, validateLocationProof } from './locationProof';

const NOW = Date.UTC(2026, 2, 9, 12);
const JOB = {
  lat: 40.98412,
  lng: 29.02631,
  radiusM: 200,
  windowStart: NOW - HOUR_MS,
  windowEnd: NOW + HOUR_MS,
};

function validateProof(overrides: Partial<LocationProof>) {
  const { submittedAt = NOW } = overrides;
  const position = calculateDestination(JOB, 80, 0);
  const proof = { ...position, accuracyM: 30, fixTime: submittedAt, submittedAt, isMocked: false };
  return validateLocationProof({ ...proof, ...overrides }, JOB);
}

test.each([
  [199.9, []],
  [200.4, ['outside_radius']],
  [NaN, ['outside_radius']],
])('a position %d m from a 200 m site gives %j', (distanceM, expected) => {
  expect(validateProof(calculateDestination(JOB, distanceM, 90))).toEqual(expected);
});

test.each([
  [120, []],
  [121, ['stale_fix']],
  [-120, []],
  [-121, ['stale_fix']],
])('a fix that is %d s old gives %j', (ageSeconds, expected) => {
  expect(validateProof({ fixTime: NOW - ageSeconds * SECOND_MS })).toEqual(expected);
});

test('an accuracy of 100 m passes', () => {
  expect(validateProof({ accuracyM: 100 })).toEqual([]);
});

test.each([null, NaN, -1, 0, 100.1])('an accuracy of %p fails', (accuracyM) => {
  expect(validateProof({ accuracyM })).toEqual(['low_accuracy']);
});

test.each([
  ['just before the start', JOB.windowStart - 1, ['window_not_started']],
  ['at the start', JOB.windowStart, []],
  ['at the end', JOB.windowEnd, []],
  ['just after the end', JOB.windowEnd + 1, ['window_ended']],
])('a tap %s of the window', (_, submittedAt, expected) => {
  expect(validateProof({ submittedAt })).toEqual(expected);
});

test('a mocked fix fails on site', () => {
  expect(validateProof({ isMocked: true })).toEqual(['mocked_fix']);
});

test('every failure is reported', () => {
  const failures = validateProof({ lat: 0, accuracyM: 500, fixTime: 0 });
  expect(failures).toEqual(['outside_radius', 'low_accuracy', 'stale_fix']);
});
