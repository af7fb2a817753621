import fs from 'node:fs';
import path from 'node:path';

import { generateServiceWorker } from './generate-service-worker';
import { PROJECT_DIRECTORY, runExpo } from './run-expo';

const CATALOG_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build/catalog');
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dist');
const TREE_SHAKING_VARIABLES = {
  EXPO_UNSTABLE_METRO_OPTIMIZE_GRAPH: '1',
  EXPO_UNSTABLE_TREE_SHAKING: '1',
};

async function buildWebApp(): Promise<void> {
  console.log('Bundling the web app.');
  runExpo(
    ['export', '--platform', 'web', '--output-dir', OUTPUT_DIRECTORY],
    TREE_SHAKING_VARIABLES,
  );
  fs.cpSync(CATALOG_DIRECTORY, path.join(OUTPUT_DIRECTORY, 'catalog'), { recursive: true });
  await generateServiceWorker(OUTPUT_DIRECTORY);
  console.log('Wrote the web app to dist/.');
}

void buildWebApp();
