import { defineConfig } from '@playwright/test';
import path from 'node:path';

import { findChromiumPath } from '../../scripts/find-chromium';

const REPOSITORY_ROOT = path.resolve(__dirname, '../..');

/** Returns a Playwright config for the `*.spec.ts` files of `testDir`, run against the dev entry on `port`. */
export function createConfig({ testDir, port, serverArguments = '', ...overrides }) {
  const baseURL = `http://localhost:${port}`;
  return defineConfig({
    testDir: path.join(REPOSITORY_ROOT, testDir),
    testMatch: '*.spec.ts',
    outputDir: path.join(REPOSITORY_ROOT, 'test-results', path.basename(testDir)),
    fullyParallel: true,
    forbidOnly: Boolean(process.env.CI),
    reporter: 'list',
    timeout: 120_000,
    expect: { timeout: 15_000 },
    globalSetup: path.join(__dirname, 'build-bundle.ts'),
    use: {
      baseURL,
      viewport: { width: 390, height: 844 },
      locale: 'en-GB',
      timezoneId: 'Europe/Rome',
      actionTimeout: 15_000,
      launchOptions: { executablePath: findChromiumPath(), args: ['--font-render-hinting=none'] },
    },
    webServer: {
      command: `npm run dev -- --localhost --port ${port} ${serverArguments}`,
      cwd: REPOSITORY_ROOT,
      // CI turns off file watching, so that a written screenshot does not trigger Fast Refresh.
      env: { EXPO_UNSTABLE_HEADLESS: '1', CI: '1' },
      url: `${baseURL}/status`,
      timeout: 180_000,
    },
    ...overrides,
  });
}
