import type { BrowserContext } from '@playwright/test';

// Chromium logs this line for every refusal and network failure, which tests cause on purpose.
const FAILED_REQUEST_LINE = /^Failed to load resource/;

/** Appends the console errors, console warnings and uncaught errors of `context` to `problems`. */
export function collectConsoleProblems(context: BrowserContext, problems: string[]) {
  context.on('weberror', webError => problems.push(`uncaught: ${webError.error().stack}`));
  context.on('console', message => {
    if (
      ['error', 'warning'].includes(message.type()) &&
      !FAILED_REQUEST_LINE.test(message.text())
    ) {
      problems.push(`${message.type()}: ${message.text()}`);
    }
  });
}
