import path from 'node:path';

import { expect } from '@playwright/test';
import express from 'express';

import { addWebApp, createCatalogHost, listenOnLoopback } from '../../dev/server/http-server';
import { CORE_RECIPE_RECORD } from '../fixtures/core-recipe-record';
import { readSampleStates } from '../support/stored-data';
import { getButton, getToast, openApp, test } from './support/fixtures';

const WEB_APP_DIRECTORY = path.resolve(__dirname, '../../dev/dist');
/** Exceeds the app's own 10 s download timeout. */
const TOAST_TIMEOUT_MS = 30_000;

const FAULTS = [
  ['stalls', (response) => response.write('[{'), 'the server took too long'],
  ['cuts the body', (response) => response.write('[{', () => response.destroy()), 'no connection'],
  ['sends HTML', (response) => response.send('<h1>Sign in</h1>'), 'the download is damaged'],
  ['sends over 25 MB', (response) => response.end(Buffer.alloc(25_000_001, ' ')), 'too large'],
  [
    'sends a bad record and a duplicate id',
    (response) => response.json([CORE_RECIPE_RECORD, { id: 'r-101' }, CORE_RECIPE_RECORD]),
    '2 recipes couldn’t be read',
  ],
];

let host;

test.afterEach(() => {
  host.server.closeAllConnections();
  host.server.close();
});

for (const [behavior, sendResponse, expectedMessage] of FAULTS) {
  test(`a catalog server that ${behavior} is reported, and a favorite stays open`, async ({
    page,
  }) => {
    const faultyHost = express()
      .get('/catalog/catalog.json', (_request, response) => void sendResponse(response))
      .use(createCatalogHost());
    host = await listenOnLoopback(addWebApp(faultyHost, WEB_APP_DIRECTORY));
    const { favorites } = readSampleStates();

    await openApp(page, `${host.origin}/recipe/r-101`, { stores: { favorites } });

    await expect(getToast(page)).toContainText(expectedMessage, { timeout: TOAST_TIMEOUT_MS });
    await expect(getButton(page, 'Start cooking')).toBeVisible();
  });
}
