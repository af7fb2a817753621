import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import express from 'express';

import { addWebApp, listenOnLoopback } from '../../../dev/server/http-server';
import { test as base } from '../support/fixtures';

const BUILD_DIRECTORY = path.resolve(__dirname, '../../../dist');

/** `host` serves a copy of dist/ from outside the checkout and records every request. */
export const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured parameter.
  host: async ({}, provide) => {
    const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'air-fryer-web-'));
    fs.cpSync(BUILD_DIRECTORY, directory, { recursive: true });
    const requests = [];
    const recorder = express().use(({ method, url, headers }, _response, next) => {
      requests.push({ method, url, headers });
      next();
    });
    const { server, origin } = await listenOnLoopback(addWebApp(recorder, directory));
    const stopServer = () => server.close().closeAllConnections();

    await provide({ directory, origin, requests, stopServer });

    stopServer();
    fs.rmSync(directory, { recursive: true });
  },
  baseURL: ({ host }, provide) => provide(host.origin),
});

export function editHostedFile(host, filePath, transformText) {
  const absolutePath = path.join(host.directory, filePath);
  fs.writeFileSync(absolutePath, transformText(fs.readFileSync(absolutePath, 'utf8')));
}

export function waitForServiceWorker(page) {
  return page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');
}

export function waitForPicture(page, pictureUrl) {
  return page.waitForFunction(
    (url) => [...document.images].some((image) => image.src.endsWith(url) && image.naturalWidth),
    pictureUrl,
    { timeout: 60_000 },
  );
}
