import fs from 'node:fs';
import path from 'node:path';
import * as v from 'valibot';
import { parseDocument } from 'yaml';

import { AISLES } from '../../src/domain/catalog/enums';
import type { Ingredient } from '../../src/domain/catalog/ingredient';
import { parseDictionaryEntry } from './parse-dictionary-entry';
import { validateDictionary } from './validate-dictionary';

type DictionaryResult = { ingredients: Ingredient[]; errors: string[] };

const entriesByIdSchema = v.record(v.string(), v.unknown());

/** Reads `ingredients/<aisle>.yaml`. Each error has the form "file: id: cause". */
export function loadDictionary(cookbookDirectory: string): DictionaryResult {
  const results = fs
    .readdirSync(path.join(cookbookDirectory, 'ingredients'))
    .filter((fileName) => !fileName.startsWith('.'))
    .sort()
    .map((fileName) => loadAisleFile(cookbookDirectory, `ingredients/${fileName}`));
  const ingredients = results.flatMap((result) => result.ingredients);
  const parseErrors = results.flatMap((result) => result.errors);
  const validationErrors = validateDictionary(ingredients).map(
    ({ ingredient, cause }) => `${getAislePath(ingredient.aisle)}: ${ingredient.id}: ${cause}`,
  );
  return { ingredients, errors: [...parseErrors, ...validationErrors] };
}

function getAislePath(aisle: string): string {
  return `ingredients/${aisle}.yaml`;
}

function loadAisleFile(cookbookDirectory: string, relativePath: string): DictionaryResult {
  const createResult = (ingredients: Ingredient[], causes: string[]) => ({
    ingredients,
    errors: causes.map((cause) => `${relativePath}: ${cause}`),
  });

  const aisle = AISLES.find((candidate) => getAislePath(candidate) === relativePath);
  if (!aisle) {
    return createResult([], [`expected <aisle>.yaml, where aisle is one of ${AISLES.join(', ')}`]);
  }

  const source = fs.readFileSync(path.join(cookbookDirectory, relativePath), 'utf8');
  const document = parseDocument(source);
  const syntaxErrors = document.errors.map((error) => error.message);
  if (syntaxErrors.length > 0) return createResult([], syntaxErrors);

  const entriesById: unknown = document.toJS();
  if (!v.is(entriesByIdSchema, entriesById)) {
    return createResult([], ['expected a mapping from ingredient ids to entries']);
  }

  const ingredients: Ingredient[] = [];
  const causes: string[] = [];
  for (const [id, entry] of Object.entries(entriesById)) {
    const result = parseDictionaryEntry(id, aisle, entry);
    if (result.kind === 'valid') ingredients.push(result.ingredient);
    else causes.push(...result.causes.map((cause) => `${id}: ${cause}`));
  }
  return createResult(ingredients, causes);
}
