import { runCommand, runWithShutdown } from '../dev/backend/childProcesses';
import { servePreviewBuild } from '../dev/backend/previewServers';
import { startBackend } from '../dev/backend/startBackend';
import { startFunctionWorkers } from '../dev/backend/startEmulators';

// Runs the command in the arguments while the backend and the browser preview are up.
runWithShutdown(async () => {
  await startBackend();
  await startFunctionWorkers();
  await servePreviewBuild();
  return runCommand(process.argv.slice(2));
});
