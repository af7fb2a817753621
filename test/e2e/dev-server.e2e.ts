import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { expect } from '@playwright/test';

import { getButton, test } from './support/fixtures';

/** Metro bundles on the first request, from an empty cache in CI. */
const BUNDLE_TIMEOUT_MS = 400_000;

test('the dev server serves the app and its catalog', async ({ page, baseURL }) => {
  test.setTimeout(BUNDLE_TIMEOUT_MS);
  const port = Number(new URL(baseURL).port) + 1;
  const server = spawn(process.execPath, ['--import', 'tsx', 'dev/server/start-dev.ts'], {
    env: { ...process.env, PORT: String(port) },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const serverExit = once(server, 'exit');

  try {
    const catalogResponse = page.waitForResponse('**/catalog.json', { timeout: BUNDLE_TIMEOUT_MS });
    await expect(() => page.goto(`http://localhost:${port}/recipe/r-101`)).toPass();

    expect((await catalogResponse).status()).toBe(200);
    await expect(getButton(page, 'Start cooking')).toBeVisible();
  } finally {
    server.kill();
    await serverExit;
  }
});
