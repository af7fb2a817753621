import type { IngredientsById } from '../catalog/ingredient';
import type { Recipe } from '../catalog/recipe';
import { listIngredientUsages } from './ingredient-usage';
import type { LineMatcher } from './pantry-coverage';
import type { IngredientMatch } from './pantry-index';

/** A required ingredient that the pantry lacks or only approximates. */
export type MatchDetail = {
  kind: 'missing' | 'assumed' | 'substituted';
  ingredientId: string;
  name: string;
  /** Such as "garlic", "wings" or "yogurt for sour cream". */
  label: string;
};

function formatLabel(name: string, match: IngredientMatch | null): string {
  if (!match) return name;
  if (match.kind === 'substituted') return `${match.source.plural} for ${name}`;
  // A cut is clear without the animal's name, whereas "juice" alone is not.
  const prefix = `${match.source.name} `;
  const isCut = match.source.aisle === 'meat' && name.startsWith(prefix);
  return isCut ? name.slice(prefix.length) : name;
}

export function describeMatch(
  recipe: Recipe,
  matchLine: LineMatcher,
  ingredientsById: IngredientsById,
): MatchDetail[] {
  return listIngredientUsages([recipe]).flatMap(({ line }) => {
    const match = matchLine(line);
    const kind = match?.kind ?? 'missing';
    if (kind === 'staple' || kind === 'stocked') return [];
    const name = ingredientsById.get(line.ingredientId)?.plural ?? line.name;
    return { kind, ingredientId: line.ingredientId, name, label: formatLabel(name, match) };
  });
}
