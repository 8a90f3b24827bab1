import { DEV_PORTS, PREVIEW_URL } from '../environment';
import { assertPortsFree, startService } from './childProcesses';

/** Metro builds the bundle on its first request, which would otherwise be the first page load. */
async function loadBundle(): Promise<void> {
  const html = await (await fetch(PREVIEW_URL)).text();
  const bundlePath = /<script src="([^"]+)"/.exec(html)?.[1];
  const response = await fetch(`${PREVIEW_URL}${bundlePath}`);
  await response.arrayBuffer();
  if (!response.ok) throw new Error('The preview does not build. See preview.log.');
}

export async function startPreviewServer(): Promise<void> {
  await assertPortsFree([DEV_PORTS.preview]);
  await startService({
    command: 'expo',
    args: ['start', '--localhost', `--port=${DEV_PORTS.preview}`],
    cwd: 'dev/preview',
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
    logPath: 'preview.log',
    checkReady: () => fetch(PREVIEW_URL),
  });
  await loadBundle();
}
