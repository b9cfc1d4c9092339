import { expect, test as baseTest } from '@playwright/test';
import { collectConsoleProblems } from './collectConsoleProblems';
import { Phone } from './Phone';
import { addresses, devClient } from './stack';
import { TestOrganisation } from './TestOrganisation';

interface Fixtures {
  /** Console messages that match do not fail the test. Set it with `test.use`. */
  expectedConsolePattern: RegExp | null;
  consoleProblems: string[];
  serverClockReset: undefined;
  organisation: TestOrganisation;
  phone: Phone;
  /** Another browser context, with its own storage. */
  secondPhone: Phone;
}

export const test = baseTest.extend<Fixtures, { stackCheck: undefined }>({
  expectedConsolePattern: [null, { option: true }],

  stackCheck: [
    async ({}, use) => {
      await devClient.checkHealth().catch(cause => {
        throw new Error(
          `${addresses.functionsUrl} is not ready: start "npm run dev" with the same PARAPHE_PORT_OFFSET`,
          { cause },
        );
      });
      await use(undefined);
    },
    { auto: true, scope: 'worker' },
  ],

  serverClockReset: [
    async ({}, use, { project }) => {
      await use(undefined);
      if (project.name === 'clock') await devClient.setClockOffset(0);
    },
    { auto: true },
  ],

  consoleProblems: [
    async ({ context, expectedConsolePattern }, use) => {
      const problems: string[] = [];
      collectConsoleProblems(context, problems);
      await use(problems);
      const unexpectedProblems = problems.filter(problem => !expectedConsolePattern?.test(problem));
      expect(unexpectedProblems, 'console errors, console warnings and uncaught errors').toEqual(
        [],
      );
    },
    { auto: true },
  ],

  organisation: async ({}, use) => use(await TestOrganisation.create()),

  phone: ({ page }, use) => use(new Phone(page)),

  async secondPhone({ browser, consoleProblems }, use) {
    const context = await browser.newContext();
    collectConsoleProblems(context, consoleProblems);
    await use(new Phone(await context.newPage()));
    await context.close();
  },
});
