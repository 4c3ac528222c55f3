import { existsSync } from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome.exe'];

/** Returns the path of the Chromium executable on PATH, so that Playwright downloads no browser. */
export function findChromiumPath(): string {
  const directories = (process.env['PATH'] ?? '').split(path.delimiter);
  const candidatePaths = EXECUTABLE_NAMES.flatMap((name) => directories.map((directory) => path.join(directory, name)));
  const chromiumPath = candidatePaths.find((candidatePath) => existsSync(candidatePath));
  if (chromiumPath === undefined) {
    throw new Error(`Chromium not found on PATH: expected one of ${EXECUTABLE_NAMES.join(', ')}`);
  }
  return chromiumPath;
}
