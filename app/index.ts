import { registerApp } from './registerApp';
import { getAgencyContact, getFirebaseOptions } from './src/adapters/configuration';
import { createPhoneAdapters } from './src/adapters/createPhoneAdapters';
import { createServices } from './src/services/createServices';

const adapters = createPhoneAdapters(getFirebaseOptions(), getAgencyContact());
registerApp(createServices(adapters));
