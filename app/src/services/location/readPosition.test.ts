import { DAY_MS, SECOND_MS } from '@orada/domain';

import { FakeClock } from '../../../../dev/fakes/FakeClock';
import { FakeLocationProvider } from '../../../../dev/fakes/FakeLocationProvider';
import { MODA } from '../../../../dev/seed/builders';
import { POSITION_TIMEOUT_MS, readPosition, requestPosition } from './readPosition';

jest.useFakeTimers();

const ANKARA = { lat: 39.92, lng: 32.85 };
const clock = new FakeClock(Date.now());

/** Runs `read` while the provider delivers `fixes`, and resolves to the position or the failure. */
async function runRead(
  read: typeof readPosition,
  settings: Partial<FakeLocationProvider>,
  fixes: Parameters<FakeLocationProvider['emitFix']>[0][] = [MODA],
) {
  const location = Object.assign(new FakeLocationProvider(clock), settings);
  const outcome = read({ clock, location }).catch((error) => error.reason);
  await jest.advanceTimersByTimeAsync(0);
  for (const fix of fixes) location.emitFix(fix);
  await jest.advanceTimersByTimeAsync(POSITION_TIMEOUT_MS);
  return { outcome: await outcome, location };
}

it('skips an old cached fix', async () => {
  const { outcome } = await runRead(readPosition, {}, [
    { ...ANKARA, fixTime: clock.now() - DAY_MS },
    MODA,
  ]);
  expect(outcome).toEqual(MODA);
});

it('reads a position on a device whose clock is ahead', async () => {
  const fixTime = clock.now() - DAY_MS;
  const { outcome } = await runRead(readPosition, {}, [
    { ...MODA, fixTime },
    { ...MODA, fixTime: fixTime + SECOND_MS },
  ]);
  expect(outcome).toEqual(MODA);
});

it('accepts an approximate permission', async () => {
  const { outcome } = await runRead(readPosition, { permission: 'approximate' });
  expect(outcome).toEqual(MODA);
});

it('stops its watch after the first fix', async () => {
  const { location } = await runRead(readPosition, {});
  expect(location.activeWatchCount).toBe(0);
});

it('times out when the provider never answers', async () => {
  const { outcome } = await runRead(readPosition, {}, []);
  expect(outcome).toBe('no_fix');
});

it('reports disabled location services', async () => {
  const { outcome } = await runRead(readPosition, { areServicesEnabled: false });
  expect(outcome).toBe('services_off');
});

it('does not prompt for the permission in readPosition', async () => {
  const { location } = await runRead(readPosition, { permission: 'undetermined' });
  expect(location.permission).toBe('undetermined');
});

it('prompts for the permission in requestPosition', async () => {
  const { outcome } = await runRead(requestPosition, { permission: 'undetermined' });
  expect(outcome).toEqual(MODA);
});
