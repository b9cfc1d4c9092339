import { spawnSync } from 'node:child_process';
import { createServer } from 'node:net';
import { LOOPBACK_HOST, type StackAddresses } from '../addresses';
import { buildEmulatorConfig } from './emulatorConfig';
import { findExecutable } from './findExecutable';

function isPortFree(port: number): Promise<boolean> {
  return new Promise(resolve => {
    const server = createServer();
    server.once('error', () => resolve(false));
    server.listen(port, LOOPBACK_HOST, () => server.close(() => resolve(true)));
  });
}

export async function listBusyPorts({ portOffset, webUrl }: StackAddresses): Promise<number[]> {
  const ports = [Number(new URL(webUrl).port), ...buildEmulatorConfig(portOffset).ports];
  const availability = await Promise.all(ports.map(isPortFree));
  return ports.filter((_port, index) => !availability[index]);
}

/** Throws one error that lists every missing program and busy port. */
export async function checkPrerequisites(addresses: StackAddresses): Promise<void> {
  const problems: string[] = [];
  // macOS has a `java` stub on PATH that fails when no JDK is installed.
  if (spawnSync('java', ['-version'], { env: process.env }).status !== 0) {
    problems.push('Java was not found on PATH. The Firestore emulator needs it: install JDK 21.');
  }
  if (!findExecutable(['firebase'])) {
    problems.push('The Firebase CLI was not found on PATH: run "npm install -g firebase-tools".');
  }
  if (!findExecutable(['ps'])) {
    problems.push('ps was not found on PATH. It is needed to stop the emulators: install procps.');
  }
  const busyPorts = await listBusyPorts(addresses);
  if (busyPorts.length > 0) {
    problems.push(
      `Ports in use: ${busyPorts.join(', ')}. Stop the process that holds them, or set ` +
        `PARAPHE_PORT_OFFSET=${addresses.portOffset + 100}.`,
    );
  }
  if (problems.length > 0) throw new Error(['Paraphe cannot start:', ...problems].join('\n  - '));
}
