import { registerApp } from '../../app/registerApp';
import { createPhoneAdapters } from '../../app/src/adapters/createPhoneAdapters';
import { createServices } from '../../app/src/services/createServices';
import { DEV_AGENCY_CONTACT } from '../agencyContact';
import { connectEmulators, EMULATOR_FIREBASE_OPTIONS } from '../connectEmulators';

// `import.meta.url` is the URL of the bundle, and the emulators run on the host that serves it.
const metroHost = new URL(import.meta.url).hostname;

const adapters = createPhoneAdapters(EMULATOR_FIREBASE_OPTIONS, DEV_AGENCY_CONTACT);
connectEmulators(adapters.firebase, metroHost);
registerApp(createServices(adapters));
