import { runCommand, runWithShutdown } from '../dev/backend/childProcesses';
import { startEmulators } from '../dev/backend/startEmulators';

// Runs the command in the arguments while the Auth and Firestore emulators are up.
runWithShutdown(async () => {
  await startEmulators(['auth', 'firestore']);
  return runCommand(process.argv.slice(2));
});
