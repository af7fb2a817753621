import type { Ingredient } from '../catalog/ingredient';
import { groupByKey } from '../group-by-key';
import { normalizeText } from '../text/normalize-text';
import type { IngredientLookup } from './ingredient-lookup';

type Suggestion = { ingredient: Ingredient; label: string };

const MAX_SUGGESTION_COUNT = 8;

function findMatchedName({ name, plural, synonyms }: Ingredient, typedText: string): string {
  const normalizedText = normalizeText(typedText);
  const matchedName = [name, plural, ...synonyms].find((candidate) =>
    normalizeText(candidate).includes(normalizedText),
  );
  return matchedName ?? name;
}

/** Names a matched synonym, as in "zucchini (courgette)". An ambiguous name yields both meanings. */
function createCompletions(
  ingredient: Ingredient,
  matchedName: string,
  lookup: IngredientLookup,
): Suggestion[] {
  const meanings = lookup.listRegionalMeanings(matchedName);
  if (meanings.length > 0) {
    return meanings.map((meaning) => {
      const { name, plural } = meaning.ingredient;
      const hint = name === matchedName ? meaning.region : `${meaning.region} ${matchedName}`;
      return { ingredient: meaning.ingredient, label: `${plural} (${hint})` };
    });
  }
  const { plural, synonyms } = ingredient;
  return [
    { ingredient, label: synonyms.includes(matchedName) ? `${plural} (${matchedName})` : plural },
  ];
}

/** The meanings of `typedText` if it is ambiguous, then its completions and corrections. */
export function listSuggestions(typedText: string, lookup: IngredientLookup): Suggestion[] {
  const meanings = lookup
    .listRegionalMeanings(typedText)
    .map(({ ingredient, region }) => ({ ingredient, label: `${ingredient.plural} (${region})` }));
  const completions = lookup
    .suggestIngredients(typedText, MAX_SUGGESTION_COUNT)
    .flatMap((ingredient) =>
      createCompletions(ingredient, findMatchedName(ingredient, typedText), lookup),
    );
  const suggestionsById = groupByKey(
    [...meanings, ...completions],
    ({ ingredient }) => ingredient.id,
  );
  return [...suggestionsById.values()].map(([first]) => first).slice(0, MAX_SUGGESTION_COUNT);
}
