import { join, resolve } from 'node:path';

export const ROOT_DIRECTORY = resolve(__dirname, '../..');

/** Not under .cache/, because the Functions emulator does not watch a path with a dot directory. */
export function getOutputDirectory(portOffset: number): string {
  return join(ROOT_DIRECTORY, 'build/stacks', String(portOffset));
}
