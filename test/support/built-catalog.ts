import { readFileSync } from 'node:fs';
import path from 'node:path';

import { createCatalog } from '../../src/domain/catalog/catalog';

/** Reads an output of `npm run cookbook`. */
export function readBuiltJson(relativePath) {
  return JSON.parse(readFileSync(path.resolve(__dirname, '../../build', relativePath), 'utf8'));
}

export function readBuiltCatalog() {
  return createCatalog({
    recipes: readBuiltJson('catalog/catalog.json'),
    ingredients: readBuiltJson('catalog/ingredients.json'),
  });
}
