import { readFile } from 'node:fs/promises';

import { DEVICE_PLATFORMS } from '@orada/domain';

import { exportApp, readExportedBundle } from './exportApp';
import { findDevelopmentSources } from './findDevelopmentSources';
import { runScript } from './runScript';

async function assertProductionSources(sourceMapPath: string): Promise<void> {
  const { sources } = JSON.parse(await readFile(sourceMapPath, 'utf8')) as { sources: string[] };
  const developmentSources = findDevelopmentSources(sources);
  if (developmentSources.length > 0) {
    throw new Error(`${sourceMapPath} lists development code:\n${developmentSources.join('\n')}`);
  }
}

runScript(async () => {
  await assertProductionSources('functions/lib/index.js.map');
  exportApp(DEVICE_PLATFORMS);
  for (const platform of DEVICE_PLATFORMS) {
    const { sourceMapPath, byteCount } = await readExportedBundle(platform);
    await assertProductionSources(sourceMapPath);
    console.log(`Built ${platform}: ${byteCount} bytes of bytecode and assets`);
  }
});
