import fs from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { loadDictionary } from '../cookbook/load-dictionary';
import { extractNutrientTable, serializeNutrientTable } from './extract-nutrient-table';
import { parseCiqual } from './parse-ciqual';
import { parseUsda } from './parse-usda';

const COOKBOOK_DIRECTORY = 'cookbook';
const OUTPUT_PATH = path.join(COOKBOOK_DIRECTORY, 'nutrients.json');

function exitWithErrors(errors: string[]): never {
  console.error(errors.join('\n'));
  process.exit(1);
}

const { values: sourcePaths } = parseArgs({
  options: { ciqual: { type: 'string' }, usda: { type: 'string' } },
});
if (!sourcePaths.ciqual || !sourcePaths.usda) {
  exitWithErrors(['Usage: npm run nutrients -- --ciqual FILE --usda FILE']);
}

const dictionary = loadDictionary(COOKBOOK_DIRECTORY);
if (dictionary.errors.length > 0) exitWithErrors(dictionary.errors);

const { table, errors } = extractNutrientTable(dictionary.ingredients, {
  ...parseCiqual(fs.readFileSync(sourcePaths.ciqual, 'utf8')),
  ...parseUsda(fs.readFileSync(sourcePaths.usda, 'latin1')),
});
if (errors.length > 0) exitWithErrors(errors);

fs.writeFileSync(OUTPUT_PATH, serializeNutrientTable(table));
console.log(`Wrote ${Object.keys(table).length} rows to ${OUTPUT_PATH}`);
