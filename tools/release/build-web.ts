import fs from 'node:fs';
import path from 'node:path';

import { PROJECT_DIRECTORY, runExpo } from './run-expo';

const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dist');

runExpo(['export', '--platform', 'web', '--output-dir', OUTPUT_DIRECTORY], {
  EXPO_UNSTABLE_METRO_OPTIMIZE_GRAPH: '1',
  EXPO_UNSTABLE_TREE_SHAKING: '1',
});
fs.cpSync(path.join(PROJECT_DIRECTORY, 'build/catalog'), path.join(OUTPUT_DIRECTORY, 'catalog'), {
  recursive: true,
});
console.log('Wrote the web app to dist/.');
