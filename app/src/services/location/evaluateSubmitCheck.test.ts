import { calculateDestination, DAY_MS, SECOND_MS } from '@orada/domain';

import { buildJob } from '../../../../dev/seed/builders';
import type { PositionFix } from '../../types/adapters';
import { evaluateSubmitCheck, type SubmitCheck } from './evaluateSubmitCheck';

const job = buildJob();
const now = Date.now();

function buildFix(distanceM: number, overrides?: Partial<PositionFix>): PositionFix {
  const position = calculateDestination(job, distanceM, 90);
  return { ...position, accuracyM: 30, fixTime: now, isMocked: false, ...overrides };
}

function getStatus(fix: PositionFix, overrides?: Partial<SubmitCheck>) {
  const progress = { questionCount: 1, answeredCount: 1, issueCount: 0 };
  const state = { fix, accessFailure: null, hasTimedOut: false, isClockWrong: false };
  const input = { ...state, job, progress, isPreparingPhotos: false, now };
  return evaluateSubmitCheck({ ...input, ...overrides }).status;
}

it('passes a fix that is 120 s old', () => {
  expect(getStatus(buildFix(80, { fixTime: now - 120 * SECOND_MS }))).toBe('passed');
});

it('keeps searching with a fix that is 121 s old', () => {
  expect(getStatus(buildFix(80, { fixTime: now - 121 * SECOND_MS }))).toBe('searching');
});

it('passes an accuracy of 100 m', () => {
  expect(getStatus(buildFix(80, { accuracyM: 100 }))).toBe('passed');
});

it.each([null, NaN, -1, 0, 100.1])('refuses an accuracy of %p', (accuracyM) => {
  expect(getStatus(buildFix(80, { accuracyM }))).toBe('inaccurate');
});

it('reports the accuracy when it could explain the distance', () => {
  expect(getStatus(buildFix(450, { accuracyM: 300 }))).toBe('inaccurate');
});

it('reports the distance when the accuracy cannot explain it', () => {
  expect(getStatus(buildFix(5_000, { accuracyM: 300 }))).toBe('too_far');
});

it('passes a recent fix although the watch has since timed out', () => {
  expect(getStatus(buildFix(80), { hasTimedOut: true })).toBe('passed');
});

it('reports a wrong clock instead of the closed window that it causes', () => {
  expect(getStatus(buildFix(80), { isClockWrong: true, now: now + DAY_MS })).toBe('wrong_clock');
});

it('reports the distance before photos that are being prepared', () => {
  expect(getStatus(buildFix(450), { isPreparingPhotos: true })).toBe('too_far');
});
