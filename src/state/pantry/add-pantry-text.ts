import type { Ingredient } from '../../domain/catalog/ingredient';
import type { PantryAddition } from '../../domain/pantry/pantry-item';
import {
  MAX_PANTRY_TEXT_LENGTH,
  parsePantryText,
  splitEntries,
} from '../../domain/pantry/parse-pantry-text';
import { formatItemCount, formatList } from '../../domain/text/format-text';
import type { AppContext } from '../app-context';
import { getCatalog } from '../catalog/selectors';
import { getIngredientLookup } from './get-ingredient-lookup';
import { addToPantry, PANTRY_FULL_MESSAGE } from './pantry-actions';

export type PantryInputState = {
  /** The part of the input that was not added, which stays in the field. */
  text: string;
  confirmation?: string;
  error?: string;
};

const MAX_LISTED_NAMES = 3;
const MAX_QUOTED_LENGTH = 40;

function formatNames(ingredients: Ingredient[]): string {
  if (ingredients.length > MAX_LISTED_NAMES) return formatItemCount(ingredients.length, 'item');
  return formatList(ingredients.map((ingredient) => ingredient.plural));
}

function formatConfirmation({ added, duplicates }: PantryAddition): string {
  const sentences = [];
  if (added.length > 0) sentences.push(`Added ${formatNames(added)}.`);
  if (duplicates.length > 0) sentences.push(`You already had ${formatNames(duplicates)}.`);
  return sentences.join(' ');
}

/** Names the last entry, because the suggestions are for that one. */
function formatUnknownError(unknownEntries: string[]): string | undefined {
  const entry = unknownEntries.at(-1);
  if (entry === undefined) return undefined;
  const excerpt =
    entry.length > MAX_QUOTED_LENGTH ? `${entry.slice(0, MAX_QUOTED_LENGTH)}…` : entry;
  const otherCount = unknownEntries.length - 1;
  const others = otherCount > 0 ? ` or ${formatItemCount(otherCount, 'other')}` : '';
  return `We don’t know “${excerpt}”${others}. Check the spelling or try a simpler name.`;
}

function formatAmbiguousError(ambiguousNames: string[]): string | undefined {
  const name = ambiguousNames.at(-1);
  if (name === undefined) return undefined;
  return `“${name}” means different foods in the US and the UK. Choose one below.`;
}

/** Adds `selectedIngredients` and every ingredient that `text` names, be it one or a pasted list. */
export function addPantryText(
  app: AppContext,
  text: string,
  selectedIngredients: Ingredient[] = [],
): PantryInputState {
  if (text.length > MAX_PANTRY_TEXT_LENGTH) {
    return { text, error: 'That list is too long to add at once. Paste a shorter part of it.' };
  }
  if (splitEntries(text).length === 0 && selectedIngredients.length === 0) {
    return { text, error: 'Type an ingredient first.' };
  }

  const { ingredients, ambiguousNames, unknownEntries } = parsePantryText(
    text,
    getIngredientLookup(getCatalog(app)),
  );
  const addition = addToPantry(app, [...ingredients, ...selectedIngredients]);
  const overflowNames = addition.overflow.map((ingredient) => ingredient.plural);
  // Ambiguous names go last, because the suggestions are for the last entry.
  const remainingEntries = [...overflowNames, ...unknownEntries, ...ambiguousNames];
  const isRefused = addition.added.length === 0 && addition.duplicates.length === 0;
  const keepsText = isRefused && ambiguousNames.length === 0 && selectedIngredients.length === 0;
  const nameError = formatAmbiguousError(ambiguousNames) ?? formatUnknownError(unknownEntries);
  return {
    text: keepsText ? text : remainingEntries.join(', '),
    confirmation: formatConfirmation(addition),
    error: overflowNames.length > 0 ? PANTRY_FULL_MESSAGE : nameError,
  };
}
