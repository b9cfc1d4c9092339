import { defineConfig } from '@playwright/test';
import { getStackAddresses } from './dev/addresses';
import { findChromium } from './dev/launcher/findChromium';

const CLOCK_SPECS = '*.clock.spec.ts';

export default defineConfig({
  testDir: 'e2e',
  outputDir: `test-results/${getStackAddresses().portOffset}`,
  fullyParallel: true,
  forbidOnly: true,
  // The Functions emulator serves four requests at a time.
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: getStackAddresses().webUrl,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Paris',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-gpu',
        '--disable-quic',
        '--disable-sync',
        '--no-first-run',
      ],
    },
  },
  projects: [
    { name: 'parallel', testIgnore: CLOCK_SPECS },
    // These specs move the server clock, which expires every other test's session.
    { name: 'clock', testMatch: CLOCK_SPECS, workers: 1, dependencies: ['parallel'] },
  ],
});
