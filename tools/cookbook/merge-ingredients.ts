import type { RecipeIngredient } from '../../src/domain/catalog/recipe';

function isSameLine(first: RecipeIngredient, second: RecipeIngredient): boolean {
  const hasCompatibleUnits = first.unit === second.unit || first.qty === 0 || second.qty === 0;
  return (
    first.ingredientId === second.ingredientId &&
    first.optional === second.optional &&
    hasCompatibleUnits
  );
}

/** Sums repeated uses of an ingredient that share a unit, in order of first use. */
export function mergeIngredients(uses: RecipeIngredient[]): RecipeIngredient[] {
  const lines: RecipeIngredient[] = [];
  for (const use of uses) {
    const line = lines.find((candidate) => isSameLine(candidate, use));
    if (!line) {
      lines.push({ ...use });
      continue;
    }
    if (line.qty === 0) line.unit = use.unit;
    line.qty += use.qty;
    if (use.note && !line.note?.includes(use.note)) {
      line.note = line.note ? `${line.note}; ${use.note}` : use.note;
    }
  }
  return lines;
}
