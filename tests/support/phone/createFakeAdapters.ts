import type { Adapters } from '../../../app/src/types/adapters';
import { DEV_AGENCY_CONTACT } from '../../../dev/agencyContact';
import { FakeAppLifecycle } from '../../../dev/fakes/FakeAppLifecycle';
import { FakeClock } from '../../../dev/fakes/FakeClock';
import { FakeCrashReporter } from '../../../dev/fakes/FakeCrashReporter';
import { FakeCryptoProvider } from '../../../dev/fakes/FakeCryptoProvider';
import { FakeDisk } from '../../../dev/fakes/FakeDisk';
import { FakeDocumentFiles } from '../../../dev/fakes/FakeDocumentFiles';
import { FakeDocumentPicker } from '../../../dev/fakes/FakeDocumentPicker';
import { FakeImageCompressor } from '../../../dev/fakes/FakeImageCompressor';
import { FakeKeyValueStorage } from '../../../dev/fakes/FakeKeyValueStorage';
import { FakeLocationProvider } from '../../../dev/fakes/FakeLocationProvider';
import { FakeNetworkStatus } from '../../../dev/fakes/FakeNetworkStatus';
import { FakeNotificationCenter } from '../../../dev/fakes/FakeNotificationCenter';
import { FakePhotoPicker } from '../../../dev/fakes/FakePhotoPicker';
import { FakeSystemSettings } from '../../../dev/fakes/FakeSystemSettings';
import { FakeTemporaryFiles } from '../../../dev/fakes/FakeTemporaryFiles';
import { createTestFirebase } from './createTestFirebase';
import { FakeBackend } from './FakeBackend';
import { FakeDateTimePicker, FakeMapView } from './fakeViews';

/** Returns the adapters of one app process, with the `disk` and the `backend` behind them. */
export function createFakeAdapters({
  clock = new FakeClock(Date.now()),
  storage = new FakeKeyValueStorage(),
  disk = new FakeDisk(),
  backend = new FakeBackend(),
} = {}) {
  const network = new FakeNetworkStatus();
  const adapters = {
    agencyContact: DEV_AGENCY_CONTACT,
    firebase: createTestFirebase(backend, () => network.isOnline()),
    clock,
    storage,
    network,
    lifecycle: new FakeAppLifecycle(),
    crypto: new FakeCryptoProvider(),
    location: new FakeLocationProvider(clock),
    photoPicker: new FakePhotoPicker(disk),
    imageCompressor: new FakeImageCompressor(disk),
    documentFiles: new FakeDocumentFiles(disk),
    temporaryFiles: new FakeTemporaryFiles(disk),
    documentPicker: new FakeDocumentPicker(disk),
    fileSharer: { shareCsv: async () => {}, sharePdf: async () => {} },
    notificationCenter: new FakeNotificationCenter(clock),
    crashReporter: new FakeCrashReporter(),
    systemSettings: new FakeSystemSettings(),
    MapView: FakeMapView as Adapters['MapView'],
    DateTimePicker: FakeDateTimePicker,
  } satisfies Adapters;
  return { ...adapters, disk, backend };
}

export type FakeAdapters = ReturnType<typeof createFakeAdapters>;
