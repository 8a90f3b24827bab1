import type { DevicePlatform } from '@orada/domain';
import { Platform } from 'react-native';

export const devicePlatform: DevicePlatform = Platform.OS === 'ios' ? 'ios' : 'android';
