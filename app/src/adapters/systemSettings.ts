import { Linking } from 'react-native';

import type { SystemSettings } from '../types/adapters';

export const systemSettings: SystemSettings = {
  openAppSettings: () => Linking.openSettings(),
};
