import { execFileSync } from 'node:child_process';
import { once } from 'node:events';

import express from 'express';

import { DEV_HOST, DEV_PORTS, PREVIEW_URL } from '../environment';
import { assertPortsFree, startService } from './childProcesses';

const PREVIEW_DIRECTORY = 'dev/preview';
const EXPO_VARIABLES = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

/** Metro builds the bundle on its first request, which would otherwise be the first page load. */
async function loadBundle(): Promise<void> {
  const html = await (await fetch(PREVIEW_URL)).text();
  const bundlePath = /<script src="([^"]+)"/.exec(html)?.[1];
  const response = await fetch(`${PREVIEW_URL}${bundlePath}`);
  await response.arrayBuffer();
  if (!response.ok) throw new Error('The preview does not build. See preview.log.');
}

/** Serves a development bundle that reloads when a file changes. */
export async function startPreviewServer(): Promise<void> {
  await assertPortsFree([DEV_PORTS.preview]);
  await startService({
    command: 'expo',
    args: ['start', '--localhost', `--port=${DEV_PORTS.preview}`],
    cwd: PREVIEW_DIRECTORY,
    env: EXPO_VARIABLES,
    logPath: 'preview.log',
    checkReady: () => fetch(PREVIEW_URL),
  });
  await loadBundle();
}

/** Builds and serves a release bundle, which loads several times faster, until the process ends. */
export async function servePreviewBuild(): Promise<void> {
  await assertPortsFree([DEV_PORTS.preview]);
  execFileSync('expo', ['export', '--platform=web'], {
    cwd: PREVIEW_DIRECTORY,
    env: { ...process.env, ...EXPO_VARIABLES },
  });
  const server = express().use(express.static(`${PREVIEW_DIRECTORY}/dist`));
  await once(server.listen(DEV_PORTS.preview, DEV_HOST), 'listening');
}
