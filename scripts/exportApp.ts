import { execFileSync } from 'node:child_process';
import { readFile, stat } from 'node:fs/promises';
import { join } from 'node:path';

import type { DevicePlatform } from '@orada/domain';

const OUTPUT_DIRECTORY = 'app/dist';

interface ExportMetadata {
  fileMetadata: Record<DevicePlatform, { bundle: string; assets: { path: string }[] }>;
}

/** Writes Hermes bytecode, source maps and assets to app/dist. Needs no keys and no network. */
export function exportApp(platforms: readonly DevicePlatform[]): void {
  const options = [...platforms.flatMap((platform) => ['--platform', platform]), '--source-maps'];
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'export', ...options], {
    cwd: 'app',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'inherit',
  });
}

/** Describes what `exportApp` wrote for `platform`. `byteCount` is bytecode plus assets. */
export async function readExportedBundle(platform: DevicePlatform) {
  const metadataText = await readFile(join(OUTPUT_DIRECTORY, 'metadata.json'), 'utf8');
  const { bundle, assets } = (JSON.parse(metadataText) as ExportMetadata).fileMetadata[platform];
  let byteCount = 0;
  for (const path of new Set([bundle, ...assets.map((asset) => asset.path)])) {
    byteCount += (await stat(join(OUTPUT_DIRECTORY, path))).size;
  }
  return { sourceMapPath: join(OUTPUT_DIRECTORY, `${bundle}.map`), byteCount };
}
