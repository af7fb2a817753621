import os from 'node:os';
import { defineConfig } from '@playwright/test';

import { getChromiumLaunchOptions } from './test/e2e/support/chromium';

const port = process.env.E2E_PORT ?? '8190';

export default defineConfig({
  testDir: 'test/e2e',
  testMatch: '*.e2e.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: Math.max(2, os.availableParallelism() - 1),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: getChromiumLaunchOptions(),
  },
  projects: [
    // Needs `npm run build:e2e`.
    { name: 'dev', testIgnore: '**/production/**' },
    // Needs `npm run build:web`. Each test serves its own copy of dist/.
    { name: 'production', testDir: 'test/e2e/production' },
  ],
  webServer: {
    command: 'npx tsx dev/server/serve-export.ts',
    env: { PORT: port },
    url: `http://127.0.0.1:${port}/catalog/ingredients.json`,
  },
});
