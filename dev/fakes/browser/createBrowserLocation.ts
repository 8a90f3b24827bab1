import { calculateDestination, type Coordinates, SECOND_MS } from '@orada/domain';

import type {
  LocationPermission,
  LocationProvider,
  PositionFix,
} from '../../../app/src/types/adapters';
import { type ExactPosition, getLocationPermission, type PositionPreset } from './deviceSettings';
import { deviceSettingsStore } from './deviceSettingsStore';

const FIX_INTERVAL_MS = SECOND_MS;
const DEFAULT_ACCURACY_M = 30;
const BEARING_DEGREES = 225;

type PresetFix = Omit<ExactPosition, keyof Coordinates> & { distanceM: number };

/** A preset without an entry delivers no fix. */
const PRESET_FIXES: Partial<Record<PositionPreset, PresetFix>> = {
  on_site: { distanceM: 80 },
  too_far: { distanceM: 450 },
  inaccurate: { distanceM: 80, accuracyM: 180 },
  mocked: { distanceM: 80, isMocked: true },
  approximate: { distanceM: 900, accuracyM: 2_000 },
};

function getPermission(): LocationPermission {
  const { position, wasLocationRequested } = deviceSettingsStore.getState();
  return wasLocationRequested ? getLocationPermission(position) : 'undetermined';
}

function hasServicesEnabled(): boolean {
  return deviceSettingsStore.getState().position !== 'services_off';
}

function createFix(position: ExactPosition): PositionFix {
  const { lat, lng, accuracyM = DEFAULT_ACCURACY_M, isMocked = false, ageMs = 0 } = position;
  return { lat, lng, accuracyM, isMocked, fixTime: Date.now() - ageMs };
}

/** `fetchOrigin` resolves to the point from which the presets measure their distance. */
export function createBrowserLocation(fetchOrigin: () => Promise<Coordinates>): LocationProvider {
  async function readFix(): Promise<PositionFix | null> {
    const permission = getPermission();
    if (permission === 'denied' || permission === 'undetermined') {
      throw new Error(`location permission is ${permission}`);
    }
    if (!hasServicesEnabled()) throw new Error('location services are disabled');

    const { position } = deviceSettingsStore.getState();
    if (typeof position === 'object') return createFix(position);
    const preset = PRESET_FIXES[position];
    if (!preset) return null;
    const point = calculateDestination(await fetchOrigin(), preset.distanceM, BEARING_DEGREES);
    return createFix({ ...preset, ...point });
  }

  return {
    getPermission: async () => getPermission(),
    hasServicesEnabled: async () => hasServicesEnabled(),

    async requestPermission() {
      deviceSettingsStore.setState({ wasLocationRequested: true });
      return getPermission();
    },

    watchPosition(onFix, onError) {
      let isWatching = true;
      function deliverFix() {
        if (!isWatching) return;
        readFix().then(
          (fix) => {
            if (fix && isWatching) onFix(fix);
            setTimeout(deliverFix, FIX_INTERVAL_MS);
          },
          (error: Error) => {
            if (isWatching) onError(error);
          },
        );
      }
      // The navigator publishes a new route only after that screen's effects have run.
      setTimeout(deliverFix);
      return () => {
        isWatching = false;
      };
    },
  };
}
