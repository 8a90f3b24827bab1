import { cryptoProvider } from '../../../app/src/adapters/cryptoProvider';
import { deviceClock } from '../../../app/src/adapters/deviceClock';
import { imageCompressor } from '../../../app/src/adapters/imageCompressor';
import type { Adapters } from '../../../app/src/types/adapters';
import { DEV_AGENCY_CONTACT } from '../../agencyContact';
import { controlClient } from '../../backend/controlClient';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { browserDocumentFiles, browserTemporaryFiles } from './browserFiles';
import { browserFileSharer } from './browserFileSharer';
import { browserLifecycle } from './browserLifecycle';
import { browserNetworkStatus, installNetworkSwitch } from './browserNetwork';
import { BrowserNotificationCenter } from './BrowserNotificationCenter';
import { browserDocumentPicker, browserPhotoPicker } from './browserPickers';
import { createBrowserFirebase } from './createBrowserFirebase';
import { createBrowserLocation } from './createBrowserLocation';
import { createBrowserStorage } from './createBrowserStorage';
import { deviceSettingsStore } from './deviceSettingsStore';
import { BrowserMapView } from './map/BrowserMapView';

const SETTINGS_NOTIFICATION = {
  id: 'system-settings',
  title: 'System settings',
  body: 'A phone opens its settings here. In the preview, change permissions in the panel.',
  target: null,
};

/** `getOpenAssignmentId` returns the assignment on screen, whose site the position follows. */
export function createBrowserAdapters(getOpenAssignmentId: () => string | undefined) {
  installNetworkSwitch();
  const firebase = createBrowserFirebase();
  const notificationCenter = new BrowserNotificationCenter();

  return {
    agencyContact: DEV_AGENCY_CONTACT,
    firebase,
    clock: deviceClock,
    storage: createBrowserStorage(),
    network: browserNetworkStatus,
    lifecycle: browserLifecycle,
    crypto: cryptoProvider,
    location: createBrowserLocation(() =>
      controlClient.fetchPositionOrigin({
        assignmentId: getOpenAssignmentId(),
        userId: firebase.auth.currentUser?.uid,
      }),
    ),
    photoPicker: browserPhotoPicker,
    imageCompressor,
    documentFiles: browserDocumentFiles,
    temporaryFiles: browserTemporaryFiles,
    documentPicker: browserDocumentPicker,
    fileSharer: browserFileSharer,
    notificationCenter,
    crashReporter: { reportError: (error) => console.error('Crash report:', error) },
    systemSettings: {
      openAppSettings: async () => notificationCenter.showBanner(SETTINGS_NOTIFICATION),
    },
    MapView: deviceSettingsStore.getState().hasMapsKey ? BrowserMapView : null,
    DateTimePicker: BrowserDateTimePicker,
  } satisfies Adapters;
}
