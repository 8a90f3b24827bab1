import { CLOCK_TOLERANCE_MS, MAX_FIX_AGE_MS, SECOND_MS, type Site } from '@orada/domain';
import { createStore } from 'zustand/vanilla';

import type { Adapters, PositionFix, Unsubscribe } from '../../types/adapters';
import { type AccessFailure, findAccessFailure } from './findAccessFailure';
import { selectBestFix } from './fixQuality';

/** A watch that delivers no new fix for this long is reported as timed out, and restarted. */
export const FIX_TIMEOUT_MS = 30 * SECOND_MS;
/** Android's quick settings turn location on without a lifecycle event, so access is polled. */
export const ACCESS_POLL_INTERVAL_MS = 2 * SECOND_MS;

export interface TrackerState {
  accessFailure: AccessFailure | null;
  fix: PositionFix | null;
  hasTimedOut: boolean;
  /** Whether new fixes disagree with the device's clock. */
  isClockWrong: boolean;
}

const SEARCHING_STATE: TrackerState = {
  accessFailure: null,
  fix: null,
  hasTimedOut: false,
  isClockWrong: false,
};

/** Follows the position for a location proof, while the app is in the foreground. */
export class PositionTracker {
  readonly store = createStore<TrackerState>(() => SEARCHING_STATE);
  private isActive = false;
  /** The monotonic time at which the current fix arrived. */
  private fixArrivalTime = 0;
  private restartTimer?: ReturnType<typeof setTimeout>;
  private unsubscribeFromFixes?: Unsubscribe;

  constructor(
    private readonly adapters: Pick<Adapters, 'location' | 'lifecycle' | 'clock' | 'crashReporter'>,
    private readonly site: Site,
  ) {}

  /** Returns a function that stops the tracker. */
  start(): Unsubscribe {
    this.isActive = true;
    void this.retry();
    // A prompt itself moves the app to the background and back, so a foreground must not prompt.
    const unsubscribe = this.adapters.lifecycle.subscribe((isForeground) => {
      this.isActive = isForeground;
      this.discardFix();
      void this.restartWatch();
    });
    return () => {
      unsubscribe();
      this.isActive = false;
      this.stopWatch();
    };
  }

  /** Asks for the permission and searches again. Never rejects. */
  async retry(): Promise<void> {
    const { location, crashReporter } = this.adapters;
    this.discardFix();
    await location.requestPermission().catch((error) => crashReporter.reportError(error));
    await this.restartWatch();
  }

  /**
   * Returns the fix for the Submit tap, or searches again if it has become too old. The wall clock
   * can be set back and the monotonic clock stops during sleep, so the larger age counts.
   */
  recheckFix(): PositionFix | null {
    const { clock } = this.adapters;
    const { fix } = this.store.getState();
    const monotonicAgeMs = clock.getMonotonicTime() - this.fixArrivalTime;
    if (fix && Math.max(clock.now() - fix.fixTime, monotonicAgeMs) <= MAX_FIX_AGE_MS) return fix;
    void this.retry();
    return null;
  }

  private discardFix(): void {
    this.stopWatch();
    this.store.setState(SEARCHING_STATE);
  }

  private stopWatch(): void {
    clearTimeout(this.restartTimer);
    this.unsubscribeFromFixes?.();
    this.unsubscribeFromFixes = undefined;
  }

  private resetTimeout(): void {
    clearTimeout(this.restartTimer);
    this.restartTimer = setTimeout(() => {
      this.store.setState({ hasTimedOut: true });
      void this.restartWatch();
    }, FIX_TIMEOUT_MS);
  }

  private async restartWatch(): Promise<void> {
    const { location } = this.adapters;
    if (!this.isActive) return;
    this.resetTimeout();
    // If the settings cannot be read, the watch itself shows whether a fix is possible.
    const accessFailure = await findAccessFailure(location).catch(() => null);
    if (!this.isActive) return;
    if (accessFailure) {
      this.stopWatch();
      this.store.setState({ ...SEARCHING_STATE, accessFailure });
      this.restartTimer = setTimeout(() => void this.restartWatch(), ACCESS_POLL_INTERVAL_MS);
      return;
    }

    this.store.setState({ accessFailure: null });
    let firstFixTime: number | undefined;
    this.unsubscribeFromFixes?.();
    this.unsubscribeFromFixes = location.watchPosition(
      (fix) => {
        firstFixTime ??= fix.fixTime;
        this.receiveFix(fix);
        // The first fix of a watch may be a cached one, so its age says nothing about the clock.
        if (fix.fixTime !== firstFixTime) this.checkClock(fix);
      },
      () => this.store.setState({ hasTimedOut: true }),
    );
  }

  private receiveFix(fix: PositionFix): void {
    const currentFix = this.store.getState().fix;
    if (currentFix && selectBestFix(currentFix, fix, this.site) === currentFix) return;
    const isRepeated = fix.fixTime === currentFix?.fixTime;
    this.store.setState({ fix });
    if (isRepeated) return;
    this.fixArrivalTime = this.adapters.clock.getMonotonicTime();
    this.store.setState({ hasTimedOut: false });
    this.resetTimeout();
  }

  private checkClock({ fixTime }: PositionFix): void {
    const isClockWrong = Math.abs(this.adapters.clock.now() - fixTime) > CLOCK_TOLERANCE_MS;
    this.store.setState({ isClockWrong });
  }
}
