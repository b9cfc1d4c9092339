import { getStackAddresses, type StackAddresses } from '../addresses';
import { listBusyPorts } from './checkPrerequisites';
import { exitWithError, runMain } from './childProcesses';
import { findChromium } from './findChromium';
import { runStage, type StageResult } from './runStage';
import { getEmulatorEnvironment } from './startEmulators';
import { startStack } from './startStack';

const RUN_TIMEOUT_MS = 30 * 60_000;
// Added to PARAPHE_PORT_OFFSET, so the tests never use the ports of `npm run dev`.
const TEST_PORT_OFFSETS = [10_000, 11_000, 12_000];

async function findFreeAddresses(): Promise<StackAddresses> {
  for (const testPortOffset of TEST_PORT_OFFSETS) {
    const addresses = getStackAddresses(getStackAddresses().portOffset + testPortOffset);
    if ((await listBusyPorts(addresses)).length === 0) return addresses;
  }
  throw new Error(
    `Ports are in use at each offset of ${TEST_PORT_OFFSETS}: set PARAPHE_PORT_OFFSET.`,
  );
}

runMain(async () => {
  setTimeout(exitWithError, RUN_TIMEOUT_MS, `The tests did not end within ${RUN_TIMEOUT_MS} ms`);
  const addresses = await findFreeAddresses();
  const env = {
    ...process.env,
    ...getEmulatorEnvironment(addresses),
    CHROMIUM_PATH: findChromium(),
    PARAPHE_PORT_OFFSET: String(addresses.portOffset),
  };
  const results: StageResult[] = [];
  const runStages = async (...commandLines: string[]): Promise<void> => {
    for (const commandLine of commandLines) results.push(await runStage(commandLine, env));
  };

  // The static checks overlap the emulators' start. Playwright runs alone, since its timeouts would
  // otherwise depend on the other stages' load.
  await Promise.all([
    runStages(
      'npm run -s typecheck',
      'npm run -s lint',
      'npm run -s knip',
      'jest --selectProjects app unit',
    ),
    startStack({ addresses, webMode: 'development' }).then(() =>
      runStages('jest --selectProjects server --maxWorkers 2'),
    ),
  ]);
  await runStages('playwright test');

  console.log(results.map(result => result.summary).join('\n'));
  console.log(`Total: ${process.uptime().toFixed(0)} s`);
  process.exit(results.every(result => result.hasPassed) ? 0 : 1);
});
