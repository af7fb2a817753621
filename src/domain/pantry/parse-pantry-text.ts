import type { Ingredient } from '../catalog/ingredient';
import { normalizeText } from '../text/normalize-text';
import type { IngredientLookup } from './ingredient-lookup';
import { isModifier } from './ingredient-modifiers';
import { removeAmounts, tokenizeName } from './ingredient-name-words';

export const MAX_PANTRY_TEXT_LENGTH = 10_000;

const ENTRY_SEPARATOR = /[,;\t\r\n\u2028\u2029，、]/;
const CONJUNCTION = /\band\b/i;
const CONJUNCTION_SYMBOL = /[&+]/g;
const PARENTHETICAL = /\([^()]*\)/g;

export function splitEntries(text: string): string[] {
  return text
    .split(ENTRY_SEPARATOR)
    .map((entry) => entry.trim())
    .filter((entry) => entry !== '');
}

/** True for what a comma cuts off a name, such as the "finely chopped" of "onion, finely chopped". */
function isQualifier(entry: string): boolean {
  return tokenizeName(removeAmounts(normalizeText(entry))).every(
    (word) => word === '' || word === 'and' || isModifier(word),
  );
}

/**
 * "half and half" is one ingredient and "salt and pepper" is two. "mac and cheese" is none,
 * because an entry is split only if every part resolves.
 */
function resolveEntry(entry: string, lookup: IngredientLookup): Ingredient[] {
  // The lookup drops symbols, which would turn "garlic & salt" into garlic salt.
  const text = entry.replace(CONJUNCTION_SYMBOL, ' and ');
  const bareText = text.replace(PARENTHETICAL, ' ');
  const ingredient = lookup.resolveName(text) ?? lookup.resolveName(bareText);
  if (ingredient) return [ingredient];

  const parts = bareText.split(CONJUNCTION).filter((part) => part.trim() !== '');
  const ingredients = parts.flatMap((part) => lookup.resolveName(part) ?? []);
  return ingredients.length === parts.length ? ingredients : [];
}

/** Resolves a typed name or a pasted list. */
export function parsePantryText(text: string, lookup: IngredientLookup) {
  const ingredients: Ingredient[] = [];
  const unresolvedEntries: string[] = [];
  for (const entry of new Set(splitEntries(text))) {
    const entryIngredients = resolveEntry(entry, lookup);
    if (entryIngredients.length === 0) unresolvedEntries.push(entry);
    ingredients.push(...entryIngredients);
  }
  const unknownEntries = unresolvedEntries.filter(
    (entry) => ingredients.length === 0 || !isQualifier(entry),
  );
  return { ingredients, unknownEntries };
}
