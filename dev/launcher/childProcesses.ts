import { type ChildProcess, execFileSync, spawn, type SpawnOptions } from 'node:child_process';
import { constants } from 'node:os';
import { createInterface } from 'node:readline';

function sendSignal(pid: number, signal: NodeJS.Signals): void {
  try {
    process.kill(pid, signal);
  } catch (error) {
    // ESRCH: the process exited after it was listed.
    if ((error as NodeJS.ErrnoException).code !== 'ESRCH') throw error;
  }
}

function listDescendants(): number[] {
  const rows = execFileSync('ps', ['-A', '-o', 'pid=', '-o', 'ppid='], { encoding: 'utf8' })
    .split('\n')
    .map(line => line.trim().split(/\s+/).map(Number));
  const pids = new Set([process.pid]);
  // A Set iterator also visits the entries added during the iteration.
  for (const ancestorPid of pids) {
    for (const [pid, parentPid] of rows) {
      if (pid && parentPid === ancestorPid) pids.add(pid);
    }
  }
  return [...pids].slice(1);
}

/** The Firestore emulator and Chromium lead their own process groups, so one signal is not enough. */
function killDescendants(): void {
  // Suspend the processes first, then list them again to find any that were spawned meanwhile.
  for (const signal of ['SIGSTOP', 'SIGKILL'] as const) {
    for (const pid of listDescendants()) sendSignal(pid, signal);
  }
}

/** Spawns a process that `runMain` stops. */
export function spawnChild(
  command: string,
  args: string[],
  options: Pick<SpawnOptions, 'cwd' | 'env'>,
  onOutputLine: (line: string) => void,
): ChildProcess {
  // `detached` keeps Ctrl-C from ending the child before its descendants have been listed.
  const child = spawn(command, args, {
    ...options,
    detached: true,
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  for (const input of [child.stdout, child.stderr]) {
    createInterface({ input }).on('line', onOutputLine);
  }
  return child;
}

export function exitWithError(error: unknown): never {
  console.error(`\n${error instanceof Error ? error.message : error}`);
  process.exit(1);
}

/** Runs an entry point. On an exit, an error or a termination signal, its descendants are killed. */
export function runMain(main: () => Promise<void>): void {
  process.on('exit', killDescendants);
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP', 'SIGQUIT'] as const) {
    process.on(signal, () => process.exit(128 + constants.signals[signal]));
  }
  main().catch(exitWithError);
}
