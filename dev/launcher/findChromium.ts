import { findExecutable } from './findExecutable';

const DEFAULT_CANDIDATES = [
  // Faster, because it creates no browser window for each test's context.
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

export function findChromium(): string {
  const candidates = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : DEFAULT_CANDIDATES;
  const executablePath = findExecutable(candidates);
  if (executablePath) return executablePath;
  throw new Error(
    `Chromium was not found (tried ${candidates.join(', ')}): install it or set CHROMIUM_PATH.`,
  );
}
