import fs from 'node:fs';
import path from 'node:path';

import { generateServiceWorker } from './generate-service-worker';
import { exportWebApp, PROJECT_DIRECTORY } from './run-expo';

const CATALOG_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build/catalog');
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dist');

async function buildWebApp(): Promise<void> {
  console.log('Bundling the web app.');
  exportWebApp(['--output-dir', OUTPUT_DIRECTORY]);
  fs.cpSync(CATALOG_DIRECTORY, path.join(OUTPUT_DIRECTORY, 'catalog'), { recursive: true });
  await generateServiceWorker(OUTPUT_DIRECTORY);
  console.log('Wrote the web app to dist/.');
}

void buildWebApp();
