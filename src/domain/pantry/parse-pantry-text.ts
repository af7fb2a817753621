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

function isAmbiguous(name: string, lookup: IngredientLookup): boolean {
  return lookup.listRegionalMeanings(name).length > 0;
}

/**
 * "half and half" is one ingredient and "salt and pepper" is two. "mac and cheese" gives null,
 * because an entry is split only if every part is known.
 */
function resolveEntry(
  entry: string,
  lookup: IngredientLookup,
): { ingredients: Ingredient[]; ambiguousNames: string[] } | null {
  // The lookup drops symbols, which would turn "garlic & salt" into garlic salt.
  const text = entry.replace(CONJUNCTION_SYMBOL, ' and ');
  const bareText = text.replace(PARENTHETICAL, ' ');
  const ingredient = lookup.resolveName(text) ?? lookup.resolveName(bareText);
  if (ingredient) return { ingredients: [ingredient], ambiguousNames: [] };

  const parts = bareText
    .split(CONJUNCTION)
    .map((part) => part.trim())
    .filter((part) => part !== '');
  const ingredients = parts.flatMap((part) => lookup.resolveName(part) ?? []);
  const ambiguousNames = parts.filter((part) => isAmbiguous(part, lookup));
  const isKnown = parts.length > 0 && ingredients.length + ambiguousNames.length === parts.length;
  return isKnown ? { ingredients, ambiguousNames } : null;
}

/** Resolves a typed name or a pasted list. */
export function parsePantryText(text: string, lookup: IngredientLookup) {
  const ingredients: Ingredient[] = [];
  const ambiguousNames: string[] = [];
  const unresolvedEntries: string[] = [];
  for (const entry of new Set(splitEntries(text))) {
    const result = resolveEntry(entry, lookup);
    if (result) {
      ingredients.push(...result.ingredients);
      ambiguousNames.push(...result.ambiguousNames);
    } else {
      unresolvedEntries.push(entry);
    }
  }
  const hasKnownName = ingredients.length > 0 || ambiguousNames.length > 0;
  const unknownEntries = unresolvedEntries.filter((entry) => !hasKnownName || !isQualifier(entry));
  return { ingredients, ambiguousNames, unknownEntries };
}
