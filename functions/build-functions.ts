import path from 'node:path';

import { build } from 'esbuild';

import manifest from './package.json';

interface BuildFunctionsOptions {
  /** Defaults to the production entry. */
  readonly entryPath?: string;
  /** The directory that holds the functions' package.json. Defaults to the one that `firebase deploy` uploads. */
  readonly packageDirectory?: string;
}

/** Bundles the functions with everything except the manifest's dependencies, and returns the bundle's path. */
export async function buildFunctions({
  entryPath = path.join(__dirname, 'src/index.ts'),
  packageDirectory = __dirname,
}: BuildFunctionsOptions = {}): Promise<string> {
  const bundlePath = path.join(packageDirectory, manifest.main);
  await build({
    entryPoints: [entryPath],
    outfile: bundlePath,
    bundle: true,
    platform: 'node',
    target: `node${manifest.engines.node}`,
    external: Object.keys(manifest.dependencies),
    sourcemap: true,
    charset: 'utf8',
  });
  return bundlePath;
}
