import fs from 'node:fs';
import path from 'node:path';
import { expect } from '@playwright/test';

import { readBuiltCatalog } from '../../support/built-catalog';
import { openApp } from '../support/fixtures';
import { runFreeFeatures } from './free-features';
import { test, waitForPicture } from './static-host';

/** What Chromium sends of its own accord, plus the validators of a conditional request. */
const ALLOWED_HEADER_PATTERN =
  /^(accept(-encoding|-language)?|cache-control|connection|host|if-(modified-since|none-match)|origin|pragma|sec-.+|service-worker|upgrade-insecure-requests|user-agent)$/;
const { recipes, recipesById } = readBuiltCatalog();

/** Whether the request is one that any other visitor's browser would send too. */
function isAnonymous(host, { method, url, headers: { referer, ...headers } }) {
  // Chromium ignores the referrer policy for inline styles. The host has already served both URLs.
  const allowedReferrers = [undefined, `${host.origin}/`, `${host.origin}/service-worker.js`];
  return (
    method === 'GET' &&
    fs.existsSync(path.join(host.directory, decodeURIComponent(url))) &&
    allowedReferrers.includes(referer) &&
    Object.keys(headers).every((name) => ALLOWED_HEADER_PATTERN.test(name))
  );
}

/** Includes the requests that the Content-Security-Policy blocks. */
async function recordRequestOrigins(page) {
  const origins = new Set();
  page.context().on('request', (request) => origins.add(new URL(request.url()).origin));
  await page.exposeFunction('recordViolation', (uri) => origins.add(`blocked: ${uri}`));
  await page.addInitScript(() =>
    addEventListener('securitypolicyviolation', (event) =>
      window.recordViolation(event.blockedURI),
    ),
  );
  return origins;
}

test('every free feature works with only anonymous requests to its own origin', async ({
  page,
  context,
  host,
}) => {
  test.slow();
  const origins = await recordRequestOrigins(page);
  await page.goto('/');

  await runFreeFeatures(page);

  expect([...origins]).toEqual([host.origin]);
  expect(host.requests.map(({ url }) => url)).toContain('/catalog/catalog.json');
  expect(host.requests.filter((request) => !isAnonymous(host, request))).toEqual([]);
  expect(await context.cookies()).toEqual([]);
});

test('the picture of a favorite is requested only as part of the whole set', async ({
  page,
  host,
}) => {
  const expectedUrls = recipes
    .flatMap((recipe) => [recipe.thumbnailUrl, recipe.photoUrl])
    .filter((url) => url !== '')
    .map((url) => `/catalog/${url}`);
  const listPictureRequests = () => host.requests.filter(({ url }) => url.includes('/pictures/'));
  const favorites = { items: [{ recipeId: 'r-101', savedAt: '2027-01-01T00:00:00.000Z' }] };

  await openApp(page, '/recipe/r-101', { stores: { favorites } });
  await waitForPicture(page, recipesById.get('r-101').photoUrl);

  await expect
    .poll(
      () =>
        listPictureRequests()
          .map(({ url }) => url)
          .sort(),
      { timeout: 60_000 },
    )
    .toEqual(expectedUrls.sort());
  expect(listPictureRequests().map(({ headers }) => headers['sec-fetch-dest'])).not.toContain(
    'image',
  );
});
