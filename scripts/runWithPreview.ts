import { runCommand, runWithShutdown } from '../dev/backend/childProcesses';
import { startBackend } from '../dev/backend/startBackend';
import { servePreviewBuild } from '../dev/backend/previewServers';

// Runs the command in the arguments while the backend and the browser preview are up.
runWithShutdown(async () => {
  await startBackend();
  await servePreviewBuild();
  return runCommand(process.argv.slice(2));
});
