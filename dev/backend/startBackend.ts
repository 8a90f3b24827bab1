import { DEV_PORTS } from '../environment';
import { assertPortsFree, registerStopFunction } from './childProcesses';
import { resetDevMediaStore } from './mediaStoreMode';
import { startControlServer } from './startControlServer';
import { startEmulators } from './startEmulators';

/** Starts the three emulators, the SMTP server and the control API, with no data. */
export async function startBackend(emulatorHost?: string): Promise<void> {
  await assertPortsFree([DEV_PORTS.smtp, DEV_PORTS.control]);
  resetDevMediaStore();
  await startEmulators(['auth', 'firestore', 'functions'], emulatorHost);
  registerStopFunction(await startControlServer());
}
