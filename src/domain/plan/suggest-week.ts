import type { Recipe } from '../catalog/recipe';
import { groupByKey } from '../group-by-key';
import { addTotals, getTotals, scaleTotals } from './day-totals';
import { matchDays, type OpenDay } from './match-days';
import { pickRecipe } from './pick-recipe';
import { type EntryDraft, listEmptySlots } from './plan-entries';
import { canDoubleServings, choosePortions } from './portions';
import { type PlannerInput, rankCandidates } from './rank-candidates';
import { spreadCategories } from './spread-categories';

/** Bounds the search for the closest recipe, which runs once for each slot. */
const MAX_FALLBACK_CANDIDATES = 200;

function listOpenDays({ weekEntries, startDate, recipesById }: PlannerInput): OpenDay[] {
  const slotsByDate = groupByKey(listEmptySlots(weekEntries, startDate), (slot) => slot.date);
  return [...slotsByDate].map(([date, emptySlots]) => {
    const dayEntries = weekEntries.filter((entry) => entry.date === date);
    return { emptySlots, plannedTotals: getTotals(dayEntries, recipesById), recipes: [] };
  });
}

function listUnusedRecipes(candidates: Recipe[], days: OpenDay[]): Recipe[] {
  const usedRecipes = new Set(days.flatMap((day) => day.recipes));
  return candidates.filter((recipe) => !usedRecipes.has(recipe));
}

/** Chooses recipes for the unmatched days that double portions can bring to the targets. */
function matchDoublePortions(
  days: OpenDay[],
  candidates: Recipe[],
  input: PlannerInput,
): OpenDay[] {
  const unmatchedDays = days.filter((day) => day.recipes.length === 0);
  if (unmatchedDays.length === 0 || !canDoubleServings(input.householdSize)) return days;

  // Double portions meet the targets exactly when single ones meet half of them.
  const halvedTargets = scaleTotals(input.targets, 1 / 2);
  const halvedDays = unmatchedDays.map((day) => ({
    ...day,
    plannedTotals: scaleTotals(day.plannedTotals, 1 / 2),
  }));
  const pool = listUnusedRecipes(candidates.slice(0, MAX_FALLBACK_CANDIDATES), days);
  const matchedDays = spreadCategories(matchDays(halvedDays, pool, halvedTargets), halvedTargets);
  return days.map((day) => {
    const { recipes } = matchedDays[unmatchedDays.indexOf(day)] ?? day;
    return { ...day, recipes };
  });
}

/** Fills the days that cannot meet the targets with the closest unused recipes, favorites first. */
function fillRemainingDays(days: OpenDay[], candidates: Recipe[], input: PlannerInput): OpenDay[] {
  const { favoriteIds, targets } = input;
  const unusedRecipes = listUnusedRecipes(candidates, days);
  const favorites = unusedRecipes.filter(({ id }) => favoriteIds.has(id));
  const otherRecipes = unusedRecipes
    .filter(({ id }) => !favoriteIds.has(id))
    .slice(0, MAX_FALLBACK_CANDIDATES);

  return days.map((day) => {
    const recipes = [...day.recipes];
    while (recipes.length < day.emptySlots.length) {
      const pool = favorites.length > 0 ? favorites : otherRecipes;
      const totals = recipes.reduce(
        (sum, { nutrition }) => addTotals(sum, nutrition),
        day.plannedTotals,
      );
      const isLastSlot = recipes.length === day.emptySlots.length - 1;
      const recipe = pickRecipe(pool, totals, isLastSlot ? targets : scaleTotals(targets, 1 / 2));
      if (!recipe) break;
      pool.splice(pool.indexOf(recipe), 1);
      recipes.push(recipe);
    }
    return { ...day, recipes };
  });
}

function createDrafts({ emptySlots, recipes }: OpenDay, servings: number): EntryDraft[] {
  // Lunch is the first slot, and takes the quicker dish.
  const sortedRecipes = [...recipes].sort((left, right) => left.totalMin - right.totalMin);
  return emptySlots.flatMap((slot, index) => {
    const recipe = sortedRecipes[index];
    return recipe ? { ...slot, recipeId: recipe.id, servings } : [];
  });
}

/** One main course for each empty slot of the week, for as long as eligible recipes remain. */
export function suggestWeek(input: PlannerInput): EntryDraft[] {
  const { targets, householdSize } = input;
  const candidates = rankCandidates(input, 'main');
  const singlePortionDays = spreadCategories(
    matchDays(listOpenDays(input), candidates, targets),
    targets,
  );
  const matchedDays = matchDoublePortions(singlePortionDays, candidates, input);
  return fillRemainingDays(matchedDays, candidates, input).flatMap((day) =>
    choosePortions(createDrafts(day, householdSize), input),
  );
}
