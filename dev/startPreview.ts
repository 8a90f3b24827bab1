import { runWithShutdown } from './backend/childProcesses';
import { startPreviewServer } from './backend/previewServers';
import { printTestLogins, startDemoBackend } from './backend/startDemoBackend';
import { PREVIEW_URL } from './environment';

runWithShutdown(async () => {
  await startDemoBackend();
  console.log('Building the preview...');
  await startPreviewServer();

  console.log(`\nOrada is running at ${PREVIEW_URL}\n`);
  console.log('Sign in with one of these. The code appears in the inbox beside the phone.');
  printTestLogins();
  console.log('\nPress Ctrl-C to stop.');
  return new Promise<never>(() => {});
});
