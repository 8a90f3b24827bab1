import type { Coordinates } from '@orada/domain';

import type { LocationPermission, NotificationPermission } from '../../../app/src/types/adapters';

export type NetworkMode = 'online' | 'offline' | 'stalled';

export type PositionPreset =
  | 'on_site'
  | 'too_far'
  | 'inaccurate'
  | 'mocked'
  | 'no_signal'
  | 'services_off'
  | 'approximate'
  | 'denied';

export interface ExactPosition extends Coordinates {
  accuracyM?: number | null;
  isMocked?: boolean;
  /** The age of each fix on delivery. */
  ageMs?: number;
}

/** The state of the simulated phone, which the panel and the tests change. */
export interface DeviceSettings {
  network: NetworkMode;
  position: PositionPreset | ExactPosition;
  /** While false, the permission is `undetermined`. `position` decides the answer to a request. */
  wasLocationRequested: boolean;
  /** `stays_open` never returns a photo, so that a restart can interrupt it. */
  camera: 'ready' | 'denied' | 'stays_open';
  /** A request changes `undetermined` to `granted`. */
  notificationPermission: NotificationPermission;
  showsNotificationBanners: boolean;
  isDiskFull: boolean;
  /** While false, every read of the key-value storage fails. */
  isStorageReadable: boolean;
  /** Read at launch. */
  hasMapsKey: boolean;
  /** Read at launch. */
  fontScale: number;
}

export const DEVICE_SETTINGS_KEY = 'preview/deviceSettings';

export const DEFAULT_DEVICE_SETTINGS: DeviceSettings = {
  network: 'online',
  position: 'on_site',
  wasLocationRequested: true,
  camera: 'ready',
  notificationPermission: 'granted',
  showsNotificationBanners: true,
  isDiskFull: false,
  isStorageReadable: true,
  hasMapsKey: true,
  fontScale: 1,
};

/** Returns the user's answer to a request for the location permission. */
export function getLocationPermission(position: DeviceSettings['position']): LocationPermission {
  return position === 'denied' || position === 'approximate' ? position : 'precise';
}
