import { createPersistentStore } from './createPersistentStore';
import { DEFAULT_DEVICE_SETTINGS, DEVICE_SETTINGS_KEY } from './deviceSettings';

export const deviceSettingsStore = createPersistentStore(
  DEVICE_SETTINGS_KEY,
  DEFAULT_DEVICE_SETTINGS,
);

export function requireDiskSpace(): void {
  if (deviceSettingsStore.getState().isDiskFull) throw new Error('no space left on device');
}
