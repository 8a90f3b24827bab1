import { join } from 'node:path';

import { build } from 'esbuild';

import functionsPackage from '../functions/package.json';

/** Bundles the workspace sources. Registry packages stay external: the cloud installs them. */
export async function bundleFunctions(entryPath: string, packageDirectory: string): Promise<void> {
  await build({
    entryPoints: [entryPath],
    outfile: join(packageDirectory, 'lib/index.js'),
    bundle: true,
    platform: 'node',
    target: 'node20',
    format: 'cjs',
    sourcemap: true,
    external: Object.keys(functionsPackage.dependencies),
  });
}
