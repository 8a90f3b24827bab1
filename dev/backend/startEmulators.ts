import { writeFileSync } from 'node:fs';

import { CALLABLE_CONTRACTS } from '@orada/domain';

import firebaseConfig from '../../firebase.dev.json';
import { bundleFunctions } from '../../scripts/bundleFunctions';
import { DEV_HOST, DEV_PORTS, DEV_PROJECT_ID, DEV_SECRETS, FUNCTIONS_URL } from '../environment';
import { assertPortsFree, startService } from './childProcesses';

type EmulatorName = 'auth' | 'firestore' | 'functions';

/** The Functions emulator starts even if the code fails to load, so a callable must answer. */
const READINESS_PROBES = {
  auth: { url: `http://${DEV_HOST}:${DEV_PORTS.auth}`, expectedStatus: 200 },
  firestore: { url: `http://${DEV_HOST}:${DEV_PORTS.firestore}`, expectedStatus: 200 },
  functions: { url: `${FUNCTIONS_URL}/requestSignInCode`, expectedStatus: 400 },
};

async function checkEmulator(name: EmulatorName): Promise<void> {
  const { url, expectedStatus } = READINESS_PROBES[name];
  const { status } = await fetch(url);
  if (status !== expectedStatus) {
    throw new Error(`${name} emulator must answer ${expectedStatus}, received ${status}`);
  }
}

async function prepareFunctions(): Promise<void> {
  await bundleFunctions('dev/functions/index.ts', 'dev/functions');
  const secretLines = Object.entries(DEV_SECRETS).map(([name, value]) => `${name}=${value}\n`);
  writeFileSync('dev/functions/.secret.local', secretLines.join(''));
}

/** Returns the path of a copy of the emulator configuration that listens on `host`. */
function writeConfigFile(host: string): string {
  const path = 'firebase.json.local';
  writeFileSync(path, JSON.stringify(firebaseConfig).replaceAll(DEV_HOST, host));
  return path;
}

export async function startEmulators(names: EmulatorName[], host = DEV_HOST): Promise<void> {
  await assertPortsFree(names.map((name) => DEV_PORTS[name]));
  if (names.includes('functions')) await prepareFunctions();
  await startService({
    command: 'firebase',
    args: [
      'emulators:start',
      `--only=${names.join(',')}`,
      `--project=${DEV_PROJECT_ID}`,
      `--config=${writeConfigFile(host)}`,
    ],
    // Without a limit, a burst of calls starts a worker process for each.
    env: { FUNCTIONS_EMULATOR_PARALLEL: '4', METADATA_SERVER_DETECTION: 'none' },
    logPath: 'emulators.log',
    checkReady: () => Promise.all(names.map(checkEmulator)),
  });
}

/** The emulator starts one process per function on its first request, which takes seconds. */
export async function startFunctionWorkers(): Promise<void> {
  await Promise.all(
    Object.keys(CALLABLE_CONTRACTS).map((name) => fetch(`${FUNCTIONS_URL}/${name}`)),
  );
}
