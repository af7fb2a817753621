import type { Recipe } from '../catalog/recipe';
import { groupByKey } from '../group-by-key';
import { addTotals, getTotals } from './day-totals';
import { matchDays, type OpenDay } from './match-days';
import { pickRecipe } from './pick-recipe';
import type { PlanSlot, Targets } from './plan';
import { listEmptySlots } from './plan-entries';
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

function halveTargets({ kcal, proteinG }: Targets): Targets {
  return {
    kcal: kcal === null ? null : kcal / 2,
    proteinG: proteinG === null ? null : proteinG / 2,
  };
}

/** Fills the days that cannot meet the targets with the closest unused recipes, favorites first. */
function fillRemainingDays(days: OpenDay[], candidates: Recipe[], input: PlannerInput): OpenDay[] {
  const { favoriteIds, targets } = input;
  const usedRecipes = new Set(days.flatMap((day) => day.recipes));
  const unusedRecipes = candidates.filter((recipe) => !usedRecipes.has(recipe));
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
      const recipe = pickRecipe(pool, totals, isLastSlot ? targets : halveTargets(targets));
      if (!recipe) break;
      pool.splice(pool.indexOf(recipe), 1);
      recipes.push(recipe);
    }
    return { ...day, recipes };
  });
}

/** One main course for each empty slot of the week, for as long as eligible recipes remain. */
export function suggestWeek(input: PlannerInput): (PlanSlot & { recipeId: string })[] {
  const candidates = rankCandidates(input, 'main');
  const matchedDays = matchDays(listOpenDays(input), candidates, input.targets);
  const days = fillRemainingDays(spreadCategories(matchedDays, input.targets), candidates, input);
  return days.flatMap(({ emptySlots, recipes }) => {
    // Lunch is the first slot, and takes the quicker dish.
    const sortedRecipes = [...recipes].sort((left, right) => left.totalMin - right.totalMin);
    return emptySlots.flatMap((slot, index) => {
      const recipe = sortedRecipes[index];
      return recipe ? { ...slot, recipeId: recipe.id } : [];
    });
  });
}
