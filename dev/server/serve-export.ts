// Serves the output of `npm run build:e2e` to the browser tests.
import path from 'node:path';

import { addWebApp, createCatalogHost, listenOnLoopback } from './http-server';

const host = addWebApp(createCatalogHost(), path.resolve(__dirname, '../dist'));
void listenOnLoopback(host, Number(process.env.PORT));
