import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import cors from 'cors';
import express, { type Express } from 'express';

const CATALOG_DIRECTORY = path.resolve(__dirname, '../../build/catalog');

/** Serves the compiled catalog as a static host would, plus a path that always fails. */
export function createCatalogHost(): Express {
  return express()
    .use(cors({ origin: /^http:\/\/(localhost|127\.0\.0\.1):\d+$/, exposedHeaders: 'ETag' }))
    .use('/catalog', express.static(CATALOG_DIRECTORY, { fallthrough: false }))
    .use('/failing-catalog', (_request, response) => void response.sendStatus(503));
}

/** Serves an exported web app from `directory`, with an index.html fallback for links. */
export function addWebApp(host: Express, directory: string): Express {
  return host
    .use(express.static(directory))
    .use((_request, response) => response.sendFile('index.html', { root: directory }));
}

/** Port 0 selects a free port. */
export async function listenOnLoopback(host: Express, port = 0) {
  const server = host.listen(port, '127.0.0.1');
  await once(server, 'listening');
  return { server, origin: `http://127.0.0.1:${(server.address() as AddressInfo).port}` };
}
