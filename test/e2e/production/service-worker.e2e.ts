import fs from 'node:fs';
import path from 'node:path';
import { expect } from '@playwright/test';

import { generateServiceWorker } from '../../../tools/release/generate-service-worker';
import { readBuiltCatalog } from '../../support/built-catalog';
import { getButton, getTimerTray } from '../support/fixtures';
import { editHostedFile, test, waitForPicture, waitForServiceWorker } from './static-host';

const CHUNK_DIRECTORY = '_expo/static/js/web';
const NEXT_CHUNK_DIRECTORY = '_expo/static/js/next';
const { photoUrl } = readBuiltCatalog().recipesById.get('r-101');

async function openControlledPage(page, url) {
  await page.goto(url);
  await waitForServiceWorker(page);
}

/** Replaces the hosted app with one that has another title and other chunk URLs. */
async function deployNextVersion(host) {
  const chunkNames = fs.readdirSync(path.join(host.directory, CHUNK_DIRECTORY));
  for (const filePath of [
    'index.html',
    ...chunkNames.map((name) => `${CHUNK_DIRECTORY}/${name}`),
  ]) {
    editHostedFile(host, filePath, (text) =>
      text.replaceAll(CHUNK_DIRECTORY, NEXT_CHUNK_DIRECTORY),
    );
  }
  editHostedFile(host, 'index.html', (text) => text.replace('</title>', ' 2</title>'));
  fs.renameSync(
    path.join(host.directory, CHUNK_DIRECTORY),
    path.join(host.directory, NEXT_CHUNK_DIRECTORY),
  );
  await generateServiceWorker(host.directory);
}

function installUpdate(page) {
  return page.evaluate(async () => {
    const registration = await navigator.serviceWorker.ready;
    await registration.update();
    const { installing } = registration;
    if (installing) await new Promise((resolve) => (installing.onstatechange = resolve));
  });
}

function listNotifications(page) {
  return page.evaluate(async () => {
    const registration = await navigator.serviceWorker.ready;
    return (await registration.getNotifications()).map(({ title }) => title);
  });
}

async function finishSalmonTimer(page) {
  await page.context().grantPermissions(['notifications']);
  await page.clock.install();
  await openControlledPage(page, '/recipe/r-103');
  await getButton(page, 'Start 1:00').click();
  await getTimerTray(page).waitFor();
  await page.clock.fastForward('01:00');
}

// A short catalog keeps the background picture download short.
test.beforeEach(({ host }) =>
  editHostedFile(host, 'catalog/catalog.json', (text) =>
    JSON.stringify(JSON.parse(text).filter(({ id }) => ['r-101', 'r-103'].includes(id))),
  ),
);

test('after one visit, a deep link opens offline with its picture and fonts', async ({
  page,
  context,
  host,
}) => {
  await openControlledPage(page, '/');
  await expect
    .poll(() =>
      page.evaluate(async (url) => Boolean(await caches.match(url)), `/catalog/${photoUrl}`),
    )
    .toBe(true);
  host.stopServer();
  await context.setOffline(true);

  await page.goto('/recipe/r-101');
  await waitForPicture(page, photoUrl);
  await getButton(page, 'Start cooking').click();
  await getButton(page, 'Start 22:00').click();

  await expect(getTimerTray(page)).toContainText('Lemon Pepper Wings');
  const fontStatuses = await page.evaluate(() => [...document.fonts].map(({ status }) => status));
  expect(new Set(fontStatuses)).toEqual(new Set(['loaded']));
});

test('the app opens offline although every picture download has stalled', async ({
  page,
  context,
  host,
}) => {
  await context.route('**/pictures/*', () => {});
  await Promise.all([page.waitForResponse('**/catalog.json'), openControlledPage(page, '/')]);
  host.stopServer();
  await context.setOffline(true);

  await page.goto('/chart');

  await expect(getButton(page, /^Start .+ timer for/).first()).toBeVisible();
});

test('a sync deletes a cached picture that the catalog no longer lists', async ({ page }) => {
  const staleUrl = '/catalog/pictures/removed.webp';
  await openControlledPage(page, '/');
  await page.evaluate(async (url) => {
    const cache = await caches.open('recipe-pictures');
    await cache.put(url, new Response('stale'));
  }, staleUrl);

  await page.reload();

  await expect.poll(() => page.evaluate((url) => caches.match(url), staleUrl)).toBeUndefined();
});

test('the service worker shows a notification until the timer is dismissed', async ({ page }) => {
  await finishSalmonTimer(page);
  await expect.poll(() => listNotifications(page)).toEqual(['Honey Garlic Salmon']);

  await getButton(getTimerTray(page), 'Dismiss timer').click();

  await expect.poll(() => listNotifications(page)).toEqual([]);
});

test('clicking the notification focuses the app', async ({ page, context }) => {
  await finishSalmonTimer(page);
  await expect.poll(() => listNotifications(page)).toHaveLength(1);

  // Only a real click permits focus(), so the test observes the call.
  const focusedUrl = await context.serviceWorkers()[0].evaluate(async () => {
    const [notification] = await self.registration.getNotifications();
    return new Promise((resolve) => {
      self.WindowClient.prototype.focus = function recordFocus() {
        resolve(this.url);
      };
      self.dispatchEvent(new self.NotificationEvent('notificationclick', { notification }));
    });
  });

  expect(focusedUrl).toBe(page.url());
});

test('a new version waits until the tab with the running timer is closed', async ({
  page,
  context,
  host,
}) => {
  await openControlledPage(page, '/recipe/r-101');
  await getButton(page, 'Start 22:00').click();
  const loadTimeMs = await page.evaluate(() => performance.timeOrigin);

  await deployNextVersion(host);
  await installUpdate(page);
  await getButton(page, 'Start cooking').click();
  expect(await page.evaluate(() => performance.timeOrigin)).toBe(loadTimeMs);

  // A page load discards the loaded chunks, which the host no longer has.
  await page.goto('/oven');
  await expect(page.getByRole('textbox', { name: 'Oven time' })).toBeVisible();
  await expect(page).toHaveTitle(/Air Fryer Recipe$/);

  await page.goto('about:blank');
  const nextWorker = context.serviceWorkers().at(-1);
  await expect.poll(() => nextWorker.evaluate(() => self.serviceWorker.state)).toBe('activated');
  await page.goto('/');
  await expect(page).toHaveTitle(/Air Fryer Recipe 2$/);
  await expect(getTimerTray(page)).toContainText('Lemon Pepper Wings');
});

test('the service worker regains control after a hard reload', async ({ page, context }) => {
  await openControlledPage(page, '/');
  const session = await context.newCDPSession(page);

  await Promise.all([
    page.waitForEvent('load'),
    session.send('Page.reload', { ignoreCache: true }),
  ]);

  await expect
    .poll(() => page.evaluate(() => navigator.serviceWorker.controller !== null))
    .toBe(true);
});
