import { type ChildProcess, execFileSync, spawn, type SpawnOptions } from 'node:child_process';
import { constants } from 'node:os';
import { createInterface } from 'node:readline';

function sendSignal(pid: number, signal: NodeJS.Signals): void {
  try {
    process.kill(pid, signal);
  } catch (error) {
    // The process has exited. macOS reports EPERM for a process group of zombies.
    if (!['ESRCH', 'EPERM'].includes((error as NodeJS.ErrnoException).code ?? '')) throw error;
  }
}

function listProcessTree(rootPid: number): Set<number> {
  const rows = execFileSync('ps', ['-A', '-o', 'pid=', '-o', 'ppid='], { encoding: 'utf8' })
    .split('\n')
    .map(line => line.trim().split(/\s+/).map(Number));
  const pids = new Set([rootPid]);
  // A Set iterator also visits the entries added during the iteration.
  for (const ancestorPid of pids) {
    for (const [pid, parentPid] of rows) {
      if (pid && parentPid === ancestorPid) pids.add(pid);
    }
  }
  return pids;
}

/** The Firestore emulator and Chromium lead their own process groups, so one signal is not enough. */
function killProcessTree(rootPid: number): void {
  // Suspend the group first so that it cannot spawn a process after the listing.
  sendSignal(-rootPid, 'SIGSTOP');
  for (const pid of listProcessTree(rootPid)) sendSignal(pid, 'SIGKILL');
}

/** Spawns a process that is killed, with its descendants, when this process exits. */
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
  const killChild = (): void => {
    if (child.pid) killProcessTree(child.pid);
  };
  process.prependListener('exit', killChild);
  child.once('exit', () => process.off('exit', killChild));
  return child;
}

export function exitWithError(error: unknown): never {
  console.error(`\n${error instanceof Error ? error.message : error}`);
  process.exit(1);
}

/** Runs an entry point so that a termination signal or an error triggers the `exit` listeners. */
export function runMain(main: () => Promise<void>): void {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP', 'SIGQUIT'] as const) {
    process.on(signal, () => process.exit(128 + constants.signals[signal]));
  }
  main().catch(exitWithError);
}
