import { once } from 'node:events';
import { spawnChild } from './childProcesses';
import { ROOT_DIRECTORY } from './paths';

export interface StageResult {
  hasPassed: boolean;
  summary: string;
}

/** Runs one command and prints its output in one piece, so that parallel stages do not interleave. */
export async function runStage(commandLine: string, env: NodeJS.ProcessEnv): Promise<StageResult> {
  const [command = '', ...args] = commandLine.split(' ');
  const startTime = performance.now();
  const outputLines: string[] = [];
  console.log(`Started: ${commandLine}`);
  const child = spawnChild(command, args, { cwd: ROOT_DIRECTORY, env }, line =>
    outputLines.push(line),
  );
  const [exitCode] = await once(child, 'close');

  const hasPassed = exitCode === 0;
  const durationSeconds = ((performance.now() - startTime) / 1000).toFixed(0);
  const summary = `${hasPassed ? 'PASS' : 'FAIL'} ${durationSeconds.padStart(3)} s  ${commandLine}`;
  console.log(['', `── ${summary}`, ...outputLines, ''].join('\n'));
  return { hasPassed, summary };
}
