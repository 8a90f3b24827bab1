import { SECOND_MS, toTurkiyeTime } from '@orada/domain';
import BatteryFull from 'lucide-react-native/icons/battery-full';
import Plane from 'lucide-react-native/icons/plane';
import Signal from 'lucide-react-native/icons/signal';
import SignalLow from 'lucide-react-native/icons/signal-low';
import { useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import { deviceSettingsStore } from '../../fakes/browser/deviceSettingsStore';

const NETWORK_ICONS = { online: Signal, stalled: SignalLow, offline: Plane };

function subscribeToClock(onTick: () => void) {
  const timer = setInterval(onTick, SECOND_MS);
  return () => clearInterval(timer);
}

export function SystemBars() {
  const network = useStore(deviceSettingsStore, (settings) => settings.network);
  const NetworkIcon = NETWORK_ICONS[network];
  const time = useSyncExternalStore(subscribeToClock, () => toTurkiyeTime(Date.now()));

  // expo-status-bar does nothing in a browser. To contrast with any screen, one layer inverts the
  // colour behind it and a second removes the hue from the result.
  return (['difference', 'saturation'] as const).map((mixBlendMode) => (
    <div key={mixBlendMode} className="system-bars" style={{ mixBlendMode }} aria-hidden>
      <div className="status-bar" data-time={time} data-network={network}>
        <NetworkIcon size={17} color="white" />
        <BatteryFull size={22} color="white" />
      </div>
      <div className="home-indicator" />
    </div>
  ));
}
