import type { Clock, Coordinates } from '@orada/domain';

import type {
  LocationPermission,
  LocationProvider,
  PositionFix,
  Unsubscribe,
} from '../../app/src/types/adapters';
import { ListenerSet } from './ListenerSet';

/** A watch receives nothing until `emitFix` or `emitError` is called. */
export class FakeLocationProvider implements LocationProvider {
  permission: LocationPermission = 'precise';
  areServicesEnabled = true;
  private readonly watches = new ListenerSet<PositionFix | Error>();

  constructor(private readonly clock: Clock) {}

  get activeWatchCount(): number {
    return this.watches.size;
  }

  async getPermission(): Promise<LocationPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<LocationPermission> {
    if (this.permission === 'undetermined') this.permission = 'precise';
    return this.permission;
  }

  async hasServicesEnabled(): Promise<boolean> {
    return this.areServicesEnabled;
  }

  watchPosition(onFix: (fix: PositionFix) => void, onError: (error: Error) => void): Unsubscribe {
    if (this.permission === 'undetermined' || this.permission === 'denied') {
      const error = new Error(`location permission must be granted, is ${this.permission}`);
      void Promise.resolve().then(() => this.emitError(error));
    }
    return this.watches.addListener((event) =>
      event instanceof Error ? onError(event) : onFix(event),
    );
  }

  /** By default the fix is new, accurate to 10 m and not mocked. */
  emitFix({
    lat,
    lng,
    accuracyM = 10,
    fixTime = this.clock.now(),
    isMocked = false,
  }: Coordinates & Partial<PositionFix>): void {
    this.watches.emitEvent({ lat, lng, accuracyM, fixTime, isMocked });
  }

  emitError(error: Error): void {
    this.watches.emitEvent(error);
  }
}
