import { existsSync } from 'node:fs';
import { delimiter, resolve } from 'node:path';

/** Returns the path of the first candidate that exists. A candidate is a name on PATH or an absolute path. */
export function findExecutable(candidates: readonly string[]): string | undefined {
  const directories = (process.env.PATH ?? '').split(delimiter);
  return candidates
    .flatMap(candidate => directories.map(directory => resolve(directory, candidate)))
    .find(path => existsSync(path));
}
