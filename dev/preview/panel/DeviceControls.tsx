import { useStore } from 'zustand';

import type {
  DeviceSettings,
  NetworkMode,
  PositionPreset,
} from '../../fakes/browser/deviceSettings';
import { deviceSettingsStore } from '../../fakes/browser/deviceSettingsStore';
import { type Option, OptionGroup } from './OptionGroup';

const POSITION_OPTIONS: Option<PositionPreset>[] = [
  { value: 'on_site', label: 'On site', description: '80 m from the open job, or else from home.' },
  { value: 'too_far', label: '450 m away', description: 'Outside the usual radius of 200 m.' },
  { value: 'inaccurate', label: 'Inaccurate', description: 'On site, but only to within 180 m.' },
  { value: 'mocked', label: 'Mocked', description: 'On site, according to a fake GPS app.' },
  { value: 'no_signal', label: 'No signal', description: 'The phone never finds its position.' },
  { value: 'services_off', label: 'Location off', description: 'Turned off for the whole phone.' },
  { value: 'approximate', label: 'Approximate', description: 'Precise location is not allowed.' },
  { value: 'denied', label: 'Denied', description: 'Orada may not use the location.' },
];

const NETWORK_OPTIONS: Option<NetworkMode>[] = [
  { value: 'online', label: 'Online', description: 'Connected to the local emulators.' },
  { value: 'offline', label: 'Offline', description: 'Airplane mode. It lasts through a restart.' },
  { value: 'stalled', label: 'Stalled', description: 'Looks connected, but nothing gets through.' },
];

const CAMERA_OPTIONS: Option<DeviceSettings['camera']>[] = [
  { value: 'ready', label: 'Allowed', description: 'Returns a drawn picture at once.' },
  { value: 'denied', label: 'Denied', description: 'Only the photo library is available.' },
];

export function DeviceControls() {
  const settings = useStore(deviceSettingsStore);
  return (
    <>
      <OptionGroup
        title="Position"
        options={POSITION_OPTIONS}
        selectedValue={settings.position}
        onSelect={(position) => deviceSettingsStore.setState({ position })}
      />
      <OptionGroup
        title="Network"
        options={NETWORK_OPTIONS}
        selectedValue={settings.network}
        onSelect={(network) => deviceSettingsStore.setState({ network })}
      />
      <OptionGroup
        title="Camera"
        options={CAMERA_OPTIONS}
        selectedValue={settings.camera}
        onSelect={(camera) => deviceSettingsStore.setState({ camera })}
      />
    </>
  );
}
