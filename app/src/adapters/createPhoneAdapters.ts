import AsyncStorage from '@react-native-async-storage/async-storage';
import type { FirebaseOptions } from 'firebase/app';

import type { Adapters } from '../types/adapters';
import type { AgencyContact } from '../types/configuration';
import { appLifecycle } from './appLifecycle';
import { createAuthStorage } from './authStorage';
import { getEmbeddedSettings } from './configuration';
import { createCrashReporter } from './crashReporter';
import { cryptoProvider } from './cryptoProvider';
import { DateTimePickerDialog } from './DateTimePickerDialog';
import { DateTimePickerSheet } from './DateTimePickerSheet';
import { deviceClock } from './deviceClock';
import { devicePlatform } from './devicePlatform';
import { documentFiles } from './documentFiles';
import { documentPicker } from './documentPicker';
import { createFileSharer } from './fileSharer';
import { createFirebaseClients } from './firebaseClients';
import { GoogleMapView } from './GoogleMapView';
import { imageCompressor } from './imageCompressor';
import { locationProvider } from './locationProvider';
import { createNetworkStatus } from './networkStatus';
import { createNotificationCenter } from './notificationCenter';
import { photoPicker } from './photoPicker';
import { systemSettings } from './systemSettings';
import { temporaryFiles } from './temporaryFiles';

/** Call it once, while the entry module loads: it registers process-wide native listeners. */
export function createPhoneAdapters(
  firebaseOptions: FirebaseOptions,
  agencyContact: AgencyContact,
): Adapters {
  const settings = getEmbeddedSettings();
  const network = createNetworkStatus(appLifecycle);
  const crashReporter = createCrashReporter(settings.BUGSNAG_API_KEY, network);
  const authStorage = createAuthStorage(AsyncStorage, crashReporter);
  return {
    agencyContact,
    firebase: createFirebaseClients(firebaseOptions, authStorage),
    clock: deviceClock,
    storage: AsyncStorage,
    network,
    lifecycle: appLifecycle,
    crypto: cryptoProvider,
    location: locationProvider,
    photoPicker,
    imageCompressor,
    documentFiles,
    temporaryFiles,
    documentPicker,
    fileSharer: createFileSharer(crashReporter),
    notificationCenter: createNotificationCenter(AsyncStorage, crashReporter),
    crashReporter,
    systemSettings,
    MapView: settings.hasMapsKey[devicePlatform] ? GoogleMapView : null,
    DateTimePicker: devicePlatform === 'ios' ? DateTimePickerSheet : DateTimePickerDialog,
  };
}
