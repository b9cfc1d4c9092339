import { execFile } from 'node:child_process';
import { mkdir, stat } from 'node:fs/promises';
import { promisify } from 'node:util';

const OUTPUT_DIRECTORY = 'build/bundle';
const HERMESC_DIRECTORY = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORY}/hermesc`;

export const MAX_BYTECODE_SIZE_BYTES = 9_000_000;

interface AppBundle {
  bytecodeSizeBytes: number;
  sourceMapPath: string;
}

const runProgram = promisify(execFile);

/** Compiles index.js to Hermes bytecode as a release build does. Run it from the repository root. */
export async function buildAppBundle(platform: 'ios' | 'android'): Promise<AppBundle> {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.jsbundle`;
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${OUTPUT_DIRECTORY}/${platform}.hbc`;
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await runProgram(process.execPath, [
    'node_modules/react-native/cli.js',
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);
  await runProgram(HERMESC_PATH, ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath]);
  return { bytecodeSizeBytes: (await stat(bytecodePath)).size, sourceMapPath };
}
