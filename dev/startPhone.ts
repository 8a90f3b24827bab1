import { runCommand, runWithShutdown } from './backend/childProcesses';
import { printTestLogins, startDemoBackend } from './backend/startDemoBackend';
import { CONTROL_URL } from './environment';

/** A phone reaches the emulators over the local network. */
const ALL_INTERFACES = '0.0.0.0';

runWithShutdown(async () => {
  await startDemoBackend(ALL_INTERFACES);

  console.log('\nThe emulators are open to the local network, with no password.');
  console.log(`Sign in with one of these. The code appears at ${CONTROL_URL}/inbox.`);
  printTestLogins();
  return runCommand(['expo', 'start', '--dev-client'], 'dev/phone');
});
