import { calculateDestination, HOUR_MS, MAX_FIX_AGE_MS, SECOND_MS } from '@orada/domain';

import { FakeAppLifecycle } from '../../../../dev/fakes/FakeAppLifecycle';
import { FakeClock } from '../../../../dev/fakes/FakeClock';
import { FakeCrashReporter } from '../../../../dev/fakes/FakeCrashReporter';
import { FakeLocationProvider } from '../../../../dev/fakes/FakeLocationProvider';
import { MODA } from '../../../../dev/seed/builders';
import { ACCESS_POLL_INTERVAL_MS, FIX_TIMEOUT_MS, PositionTracker } from './PositionTracker';

jest.useFakeTimers();

function buildFixAt(distanceM: number) {
  return { ...calculateDestination(MODA, distanceM, 0), accuracyM: 40 };
}

async function startTracker() {
  const clock = new FakeClock(Date.now());
  const location = new FakeLocationProvider(clock);
  const lifecycle = new FakeAppLifecycle();
  const adapters = { clock, location, lifecycle, crashReporter: new FakeCrashReporter() };
  const tracker = new PositionTracker(adapters, { ...MODA, radiusM: 200 });
  async function advanceTime(durationMs: number) {
    clock.advanceTime(durationMs);
    await jest.advanceTimersByTimeAsync(durationMs);
  }
  const stopTracker = tracker.start();
  await advanceTime(0);
  return {
    tracker,
    getState: tracker.store.getState,
    clock,
    location,
    lifecycle,
    advanceTime,
    stopTracker,
  };
}

describe('choice of fix', () => {
  it('keeps an accurate fix through a brief drop in accuracy', async () => {
    const { getState, location, advanceTime } = await startTracker();
    location.emitFix({ ...MODA, accuracyM: 20 });
    await advanceTime(5 * SECOND_MS);

    location.emitFix({ ...MODA, accuracyM: 300 });

    expect(getState().fix?.accuracyM).toBe(20);
  });

  it('follows a lasting drop in accuracy', async () => {
    const { getState, location, advanceTime } = await startTracker();
    location.emitFix({ ...MODA, accuracyM: 20 });
    await advanceTime(25 * SECOND_MS);

    location.emitFix({ ...MODA, accuracyM: 300 });

    expect(getState().fix?.accuracyM).toBe(300);
  });

  it('follows an inaccurate fix that contradicts the accurate one', async () => {
    const { getState, location } = await startTracker();
    location.emitFix({ ...MODA, accuracyM: 20 });

    location.emitFix({ ...calculateDestination(MODA, 1_000, 0), accuracyM: 300 });

    expect(getState().fix?.accuracyM).toBe(300);
  });

  it('keeps a fix inside the radius through a drift across it', async () => {
    const { getState, location } = await startTracker();
    location.emitFix(buildFixAt(180));

    location.emitFix(buildFixAt(230));

    expect(getState().fix).toMatchObject(buildFixAt(180));
  });

  it('follows a position that stays outside the radius', async () => {
    const { getState, location, advanceTime } = await startTracker();
    location.emitFix(buildFixAt(180));
    await advanceTime(11 * SECOND_MS);

    location.emitFix(buildFixAt(230));

    expect(getState().fix).toMatchObject(buildFixAt(230));
  });

  it('never hides a mocked fix behind an earlier one', async () => {
    const { getState, location } = await startTracker();
    location.emitFix({ ...MODA, accuracyM: 20 });

    location.emitFix({ ...MODA, accuracyM: 300, isMocked: true });

    expect(getState().fix?.isMocked).toBe(true);
  });

  it('does not take an old cached first fix for a wrong clock', async () => {
    const { getState, clock, location } = await startTracker();

    location.emitFix({ ...MODA, fixTime: clock.now() - HOUR_MS });

    expect(getState().isClockWrong).toBe(false);
  });
});

describe('the watch', () => {
  it('is replaced when it has delivered no new fix within the timeout', async () => {
    const { location, advanceTime } = await startTracker();
    location.emitFix(MODA);
    const watchPosition = jest.spyOn(location, 'watchPosition');

    await advanceTime(FIX_TIMEOUT_MS);

    expect(watchPosition).toHaveBeenCalledTimes(1);
    expect(location.activeWatchCount).toBe(1);
  });

  it('times out although it repeats a cached fix', async () => {
    const { getState, clock, location, advanceTime } = await startTracker();
    const cachedFix = { ...MODA, fixTime: clock.now() - HOUR_MS };
    location.emitFix(cachedFix);
    await advanceTime(FIX_TIMEOUT_MS);

    location.emitFix(cachedFix);

    expect(getState().hasTimedOut).toBe(true);
  });

  it('ends the search at once on an error', async () => {
    const { getState, location } = await startTracker();

    location.emitError(new Error('provider is unavailable'));

    expect(getState().hasTimedOut).toBe(true);
  });

  it('does not start if location is turned on after the tracker has stopped', async () => {
    const { tracker, location, advanceTime, stopTracker } = await startTracker();
    location.areServicesEnabled = false;
    await tracker.retry();
    stopTracker();

    location.areServicesEnabled = true;
    await advanceTime(ACCESS_POLL_INTERVAL_MS);

    expect(location.activeWatchCount).toBe(0);
  });

  it('does not start if the tracker stops during the permission request', async () => {
    const { tracker, location, stopTracker } = await startTracker();
    const retry = tracker.retry();

    stopTracker();
    await retry;

    expect(location.activeWatchCount).toBe(0);
  });
});

describe('app lifecycle', () => {
  it('stops the watch and discards the fix in the background', async () => {
    const { getState, location, lifecycle } = await startTracker();
    location.emitFix(MODA);

    lifecycle.setForeground(false);

    expect(getState().fix).toBeNull();
    expect(location.activeWatchCount).toBe(0);
  });

  it('reads the permission again on foreground, without a prompt', async () => {
    const { getState, location, lifecycle, advanceTime } = await startTracker();
    lifecycle.setForeground(false);
    location.permission = 'undetermined';

    lifecycle.setForeground(true);
    await advanceTime(0);

    expect(getState().accessFailure).toBe('permission_denied');
  });
});

describe('recheckFix', () => {
  it('returns a fix at the age limit', async () => {
    const { tracker, clock, location } = await startTracker();
    location.emitFix(MODA);

    clock.advanceTime(MAX_FIX_AGE_MS);

    expect(tracker.recheckFix()).toMatchObject(MODA);
  });

  it('refuses a fix that aged while the device slept', async () => {
    const { tracker, clock, location } = await startTracker();
    location.emitFix(MODA);

    clock.setTime(clock.now() + MAX_FIX_AGE_MS + 1);

    expect(tracker.recheckFix()).toBeNull();
  });

  it('refuses an old fix although the clock was set back', async () => {
    const { tracker, clock, location } = await startTracker();
    const fixTime = clock.now();
    location.emitFix(MODA);

    clock.advanceTime(MAX_FIX_AGE_MS + 1);
    clock.setTime(fixTime);

    expect(tracker.recheckFix()).toBeNull();
  });
});
