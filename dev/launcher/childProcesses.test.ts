import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

// Like the Firebase CLI, the child starts a grandchild in a process group of its own.
const CHILD_SCRIPT = `
  const grandchild = require('node:child_process').spawn('sleep', ['60'], { detached: true });
  console.log([process.pid, grandchild.pid].join());`;
const MAIN_SCRIPT = `
  const { runMain, spawnChild } = require('./childProcesses');
  runMain(async () => spawnChild(process.execPath, ['-e', ${JSON.stringify(CHILD_SCRIPT)}], {}, console.log));`;

function countRunningProcesses(pidList: string) {
  const { stdout } = spawnSync('ps', ['-o', 'stat=', '-p', pidList], { encoding: 'utf8' });
  return stdout.split('\n').filter(status => status && !status.startsWith('Z')).length;
}

test.each([
  ['SIGINT', 130],
  ['SIGTERM', 143],
])(
  '%s kills a child and its detached grandchild and exits with %i',
  async (signal, expectedExitCode) => {
    const main = spawn(process.execPath, ['--import', 'tsx', '-e', MAIN_SCRIPT], {
      cwd: __dirname,
    });
    const pidList = String(await once(main.stdout, 'data')).trim();
    const initialCount = countRunningProcesses(pidList);

    main.kill(signal);
    const [exitCode] = await once(main, 'exit');
    for (let attempt = 0; attempt < 50 && countRunningProcesses(pidList) > 0; attempt++)
      await sleep(100);

    expect([initialCount, countRunningProcesses(pidList), exitCode]).toEqual([
      2,
      0,
      expectedExitCode,
    ]);
  },
);
