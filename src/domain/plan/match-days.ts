import type { Recipe } from '../catalog/recipe';
import { createComplementLookup } from './complement-lookup';
import type { Totals } from './day-totals';
import { createMatching } from './graph-matching';
import type { PlanSlot, Targets } from './plan';

/** A day with one or two empty slots. */
export type OpenDay = {
  emptySlots: PlanSlot[];
  /** Of the entries that the day already has. */
  plannedTotals: Totals;
  /** The recipes chosen for `emptySlots` so far. */
  recipes: Recipe[];
};

/**
 * Chooses recipes for as many days as can meet `targets` without a repeat, and leaves the other
 * days unchanged. This is a maximum matching in a graph whose vertices are the half-planned days
 * followed by the candidates, and whose edges join two vertices that together meet the targets.
 */
export function matchDays(days: OpenDay[], candidates: Recipe[], targets: Targets): OpenDay[] {
  const halfDays = days.filter((day) => day.emptySlots.length === 1);
  const emptyDays = days.filter((day) => day.emptySlots.length === 2);
  const isRecipeVertex = (vertex: number) => vertex >= halfDays.length;
  const listComplements = createComplementLookup(
    [...halfDays.map((day) => day.plannedTotals), ...candidates.map((recipe) => recipe.nutrition)],
    targets,
  );
  const { augmentFrom, listPairs } = createMatching((vertex) =>
    isRecipeVertex(vertex)
      ? listComplements(vertex)
      : listComplements(vertex).filter(isRecipeVertex),
  );

  // The half-planned days go first, so that each later augmentation adds a pair of two recipes.
  halfDays.forEach((_, vertex) => augmentFrom(vertex));
  let recipePairCount = 0;
  for (let index = 0; index < candidates.length && recipePairCount < emptyDays.length; index++) {
    if (augmentFrom(halfDays.length + index)) recipePairCount++;
  }

  const pairs = listPairs();
  const recipePairs = pairs.filter((pair) => pair.every(isRecipeVertex));
  return days.map((day) => {
    const pair = halfDays.includes(day)
      ? pairs.find(([vertex]) => vertex === halfDays.indexOf(day))
      : recipePairs[emptyDays.indexOf(day)];
    const recipeVertices = pair?.filter(isRecipeVertex) ?? [];
    const recipes = recipeVertices.flatMap((vertex) => candidates[vertex - halfDays.length] ?? []);
    return { ...day, recipes };
  });
}
