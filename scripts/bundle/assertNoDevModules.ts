import { readFileSync } from 'node:fs';
import path from 'node:path';

const DEV_MODULE_PATTERN = /^(dev|e2e|bench)\/|^(?!node_modules\/).*(\/testing\/|\.test\.tsx?$)/;

/** Throws when the bundle that `sourceMapPath` describes contains development or test code. */
export function assertNoDevModules(sourceMapPath: string, rootDirectory = process.cwd()): void {
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  // Metro writes absolute paths, and esbuild paths relative to the source map.
  const devModules = sources
    .map(source => path.resolve(path.dirname(sourceMapPath), source))
    .map(modulePath => path.relative(rootDirectory, modulePath).replaceAll(path.sep, '/'))
    .filter(modulePath => DEV_MODULE_PATTERN.test(modulePath));
  if (devModules.length > 0) {
    throw new Error(`${sourceMapPath} lists development modules: ${devModules.join(', ')}`);
  }
}
