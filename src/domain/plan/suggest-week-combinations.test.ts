import * as fc from 'fast-check';

import { readBuiltCatalog } from '../../../test/support/built-catalog';
import { buildEntry, buildPlannerInput, START_DATE } from '../../../test/support/plan-builders';
import { ALLERGENS, DIET_TAGS } from '../catalog/enums';
import { listWeekDates } from './plan-dates';
import { suggestWeek } from './suggest-week';
import { formatTargetGap } from './targets';

const catalog = readBuiltCatalog();
const MAIN_COURSES = catalog.recipes.filter((recipe) => recipe.course === 'main');
const DATES = listWeekDates(START_DATE);

const recipeIdArbitrary = fc.constantFrom(...MAIN_COURSES.map((recipe) => recipe.id));
const combinationArbitrary = fc.record({
  seed: fc.nat(),
  restrictions: fc.record({
    dietPrefs: fc.subarray([...DIET_TAGS], { maxLength: 2 }),
    avoidedAllergens: fc.subarray([...ALLERGENS], { maxLength: 3 }),
  }),
  targets: fc.record({
    kcal: fc.option(fc.integer({ min: 500, max: 1600 })),
    proteinG: fc.option(fc.integer({ min: 30, max: 110 })),
  }),
  favoriteIds: fc.array(recipeIdArbitrary).map((ids) => new Set(ids)),
  weekEntries: fc
    .array(recipeIdArbitrary, { maxLength: 3 })
    .map((ids) =>
      ids.map((recipeId, index) => buildEntry(`e-${index}`, { recipeId, date: DATES[index] })),
    ),
});

const WEEKS = fc
  .sample(combinationArbitrary, { seed: 2027, numRuns: 200, unbiased: true })
  .map((combination) => ({
    ...combination,
    suggestions: suggestWeek(buildPlannerInput({ ...catalog, ...combination })),
  }));

// The reference below shares no code with the planner.

function getRecipe({ recipeId }) {
  return catalog.recipesById.get(recipeId);
}

function listEligibleRecipes({ restrictions, weekEntries }) {
  return MAIN_COURSES.filter(
    ({ id, dietTags, allergens }) =>
      restrictions.dietPrefs.every((tag) => dietTags.includes(tag)) &&
      restrictions.avoidedAllergens.every(
        (allergen) => allergens && !allergens.includes(allergen),
      ) &&
      weekEntries.every((entry) => entry.recipeId !== id),
  );
}

function sumNutrition(recipes) {
  const sumField = (field) =>
    Number(recipes.reduce((sum, { nutrition }) => sum + nutrition[field], 0).toFixed(1));
  return { kcal: sumField('kcal'), proteinG: sumField('proteinG') };
}

function isOnTarget(recipes, targets) {
  const { kcal, proteinG } = sumNutrition(recipes);
  const isKcalMet = targets.kcal === null || Math.abs(kcal - targets.kcal) * 10 <= targets.kcal;
  return isKcalMet && proteinG >= (targets.proteinG ?? 0);
}

/**
 * Whether `pairCount` disjoint pairs can be drawn from `pairs`. Any item is part of some largest set
 * of disjoint pairs, so trying each pair of one item is exhaustive. An item with more partners than
 * the other pairs can use up needs no search.
 */
function hasDisjointPairs(pairs, pairCount) {
  if (pairCount === 0) return true;
  const items = [...new Set(pairs.flat())];
  if (items.length < 2 * pairCount) return false;

  const listPairsWithout = (...excludedItems) =>
    pairs.filter((pair) => !pair.some((item) => excludedItems.includes(item)));
  const [{ item, itemPairs }] = items
    .map((candidate) => ({
      item: candidate,
      itemPairs: pairs.filter((pair) => pair.includes(candidate)),
    }))
    .sort((first, second) => second.itemPairs.length - first.itemPairs.length);
  if (itemPairs.length >= 2 * pairCount - 1)
    return hasDisjointPairs(listPairsWithout(item), pairCount - 1);
  return itemPairs.some((pair) => hasDisjointPairs(listPairsWithout(...pair), pairCount - 1));
}

/** Every lunch and dinner that would put a day on target. */
function listOnTargetPairs(recipes, targets) {
  return recipes
    .flatMap((recipe, index) => recipes.slice(index + 1).map((other) => [recipe, other]))
    .filter((pair) => isOnTarget(pair, targets));
}

/** Whether any choice of `recipes`, without a repeat, puts `dayCount` complete days on target. */
function canReachDayCount(dayCount, { recipes, plannedDinners, emptyDayCount, targets }) {
  if (dayCount <= 0) return true;
  const [dinner, ...otherDinners] = plannedDinners.filter((plannedDinner) =>
    recipes.some((lunch) => isOnTarget([lunch, plannedDinner], targets)),
  );
  const minPairCount = dayCount - (dinner ? otherDinners.length + 1 : 0);
  if (minPairCount > emptyDayCount) return false;
  if (minPairCount > 0 && !hasDisjointPairs(listOnTargetPairs(recipes, targets), minPairCount))
    return false;
  if (!dinner) return true;

  const rest = { plannedDinners: otherDinners, emptyDayCount, targets };
  return (
    canReachDayCount(dayCount, { ...rest, recipes }) ||
    recipes
      .filter((lunch) => isOnTarget([lunch, dinner], targets))
      .some((lunch) =>
        canReachDayCount(dayCount - 1, {
          ...rest,
          recipes: recipes.filter((other) => other !== lunch),
        }),
      )
  );
}

function listCompleteDays({ weekEntries, suggestions }) {
  return DATES.map((date) =>
    [...weekEntries, ...suggestions].filter((entry) => entry.date === date).map(getRecipe),
  ).filter((recipes) => recipes.length === 2);
}

function countOnTargetDays(week) {
  return listCompleteDays(week).filter((recipes) => isOnTarget(recipes, week.targets)).length;
}

function canWeekReachDayCount(week, dayCount) {
  return canReachDayCount(dayCount, {
    recipes: listEligibleRecipes(week),
    plannedDinners: week.weekEntries.map(getRecipe),
    emptyDayCount: DATES.length - week.weekEntries.length,
    targets: week.targets,
  });
}

describe('over 200 seeded combinations of diet and target', () => {
  test('no suggestion breaks a diet or contains an avoided allergen', () => {
    for (const week of WEEKS) {
      const eligibleIds = listEligibleRecipes(week).map((recipe) => recipe.id);
      expect(week.suggestions.filter(({ recipeId }) => !eligibleIds.includes(recipeId))).toEqual(
        [],
      );
    }
  });

  test('each empty slot gets a different recipe until the eligible recipes run out', () => {
    for (const week of WEEKS) {
      const expectedCount = Math.min(
        14 - week.weekEntries.length,
        listEligibleRecipes(week).length,
      );
      expect(week.suggestions).toHaveLength(expectedCount);
      expect(new Set(week.suggestions.map(getRecipe)).size).toBe(expectedCount);
    }
  });

  test('as many days are on target as an exhaustive search can reach', () => {
    for (const week of WEEKS) {
      const dayCount = countOnTargetDays(week);
      expect(canWeekReachDayCount(week, dayCount)).toBe(true);
      expect(canWeekReachDayCount(week, dayCount + 1)).toBe(false);
    }
  });

  test('a day that misses its targets says how far off it is', () => {
    for (const week of WEEKS) {
      for (const recipes of listCompleteDays(week).filter(
        (day) => !isOnTarget(day, week.targets),
      )) {
        expect(formatTargetGap(sumNutrition(recipes), week.targets)).toMatch(
          /\d (kcal over|kcal under|g protein short)/,
        );
      }
    }
  });

  test('the sample includes reachable, partly reachable and unreachable targets', () => {
    const dayCounts = WEEKS.map(countOnTargetDays);

    expect(dayCounts).toEqual(expect.arrayContaining([0, 7]));
    expect(dayCounts.filter((count) => count > 0 && count < 7).length).toBeGreaterThan(20);
  });
});
