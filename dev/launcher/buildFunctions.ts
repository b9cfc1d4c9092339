import { context } from 'esbuild';
import { cpSync } from 'node:fs';
import { join } from 'node:path';
import firebaseConfig from '../../firebase.dev.json';
import { createServerBuildOptions } from '../../scripts/server/buildOptions';
import manifest from '../functions/package.json';
import { getOutputDirectory, ROOT_DIRECTORY } from './paths';

/** Bundles the dev entry point. The emulator reloads the functions when the bundle changes. */
export async function buildFunctions(portOffset: number, shouldWatch: boolean): Promise<void> {
  const sourceDirectory = join(ROOT_DIRECTORY, firebaseConfig.functions.source);
  const packageDirectory = join(getOutputDirectory(portOffset), firebaseConfig.functions.source);
  cpSync(join(sourceDirectory, 'package.json'), join(packageDirectory, 'package.json'));
  const builder = await context({
    ...createServerBuildOptions(
      join(sourceDirectory, 'index.ts'),
      join(packageDirectory, manifest.main),
    ),
    // The output directory cannot resolve functions/node_modules, and one file starts a worker sooner.
    packages: 'bundle',
    external: Object.keys(manifest.dependencies),
    logLevel: 'warning',
  });
  await builder.rebuild();
  await (shouldWatch ? builder.watch() : builder.dispose());
}
