import path from 'node:path';
import type { BuildOptions } from 'esbuild';

/** Bundles a server entry point with `schema/`. Both paths are relative to the repository root. */
export function createServerBuildOptions(entryPoint: string, outputFile: string): BuildOptions {
  return {
    absWorkingDir: path.resolve(__dirname, '../..'),
    entryPoints: [entryPoint],
    outfile: outputFile,
    bundle: true,
    platform: 'node',
    target: 'node20',
    sourcemap: true,
    // Cloud Build installs functions/package.json alone, where the workspace link does not exist.
    alias: { '@paraphe/schema': './schema/src/index.ts' },
    packages: 'external',
  };
}
