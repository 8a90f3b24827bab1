import { appLifecycle } from '../../../app/src/adapters/appLifecycle';
import type { AppLifecycle } from '../../../app/src/types/adapters';
import { type DeviceSettings, getLocationPermission } from './deviceSettings';
import { deviceSettingsStore } from './deviceSettingsStore';

function hasSystemSettingChanged(current: DeviceSettings, previous: DeviceSettings): boolean {
  return (
    getLocationPermission(current.position) !== getLocationPermission(previous.position) ||
    (current.position === 'services_off') !== (previous.position === 'services_off') ||
    (current.notificationPermission === 'denied') !== (previous.notificationPermission === 'denied')
  );
}

/** On a phone, the user leaves the app to change a permission, so a change is also a round trip. */
export const browserLifecycle: AppLifecycle = {
  subscribe(listener) {
    const unsubscribeFromPage = appLifecycle.subscribe(listener);
    const unsubscribeFromSettings = deviceSettingsStore.subscribe((current, previous) => {
      if (!hasSystemSettingChanged(current, previous)) return;
      listener(false);
      setTimeout(() => listener(true));
    });
    return () => {
      unsubscribeFromPage();
      unsubscribeFromSettings();
    };
  },
};
