import { convertToGrams } from '../../src/domain/amounts/convert-to-grams';
import type { RawProtein } from '../../src/domain/catalog/enums';
import {
  EGG_CASSEROLE_DONE_TEMP_F,
  LEFTOVERS_DONE_TEMP_F,
  SAFE_MINIMUMS_BY_RAW_PROTEIN,
  type SafeMinimum,
} from '../../src/domain/catalog/food-safety';
import type { IngredientsById } from '../../src/domain/catalog/ingredient';
import type { Recipe, RecipeIngredient } from '../../src/domain/catalog/recipe';
import { findLastCookIndex, isCookStep, sumTimerMinutes, type CompiledStep } from './compile-step';
import { findDonenessRangeErrors, findFryerTemperatures, findTemperatures } from './temperatures';

export type SafetyRequirement = SafeMinimum & { foodLabel: string };
type Doneness = { doneTempF: number | null; restMin: number };

/** About three quarters of an egg. Less than that per serving is a binder or a coating. */
const EGG_DISH_MIN_GRAMS_PER_SERVING = 35;
const REHEAT_PATTERN = /\bre-?(heat|warm|crisp)/i;

export function getRawProteinRequirement(rawProtein: RawProtein): SafetyRequirement {
  return { foodLabel: `raw ${rawProtein}`, ...SAFE_MINIMUMS_BY_RAW_PROTEIN[rawProtein] };
}

export function listRawProteins(
  recipeIngredients: RecipeIngredient[],
  ingredientsById: IngredientsById,
): RawProtein[] {
  const rawProteins = recipeIngredients.flatMap(
    ({ ingredientId }) => ingredientsById.get(ingredientId)?.rawProtein ?? [],
  );
  return [...new Set(rawProteins)];
}

/** Applies to recipes and chart rows alike. */
export function findDonenessErrors(
  { doneTempF, restMin }: Doneness,
  requirements: SafetyRequirement[],
): string[] {
  const causes = doneTempF === null ? [] : findDonenessRangeErrors(doneTempF);
  for (const { foodLabel, ...minimum } of requirements) {
    if (doneTempF === null || doneTempF < minimum.doneTempF) {
      causes.push(`${foodLabel} needs doneTempF of ${minimum.doneTempF} or more, got ${doneTempF}`);
    }
    if (restMin < minimum.restMin) {
      causes.push(`${foodLabel} needs a rest of ${minimum.restMin} minutes or more, got ${restMin}`);
    }
  }
  return causes;
}

function isEggDishWithMeat(recipe: Recipe, ingredientsById: IngredientsById): boolean {
  let eggGrams = 0;
  let hasMeat = false;
  for (const recipeIngredient of recipe.ingredients) {
    const ingredient = ingredientsById.get(recipeIngredient.ingredientId);
    if (ingredient?.aisle === 'meat') hasMeat = true;
    if (ingredient?.rawProtein === 'egg') {
      eggGrams += convertToGrams(recipeIngredient, ingredient) ?? 0;
    }
  }
  return hasMeat && eggGrams / recipe.baseServings >= EGG_DISH_MIN_GRAMS_PER_SERVING;
}

function listRequirements(recipe: Recipe, ingredientsById: IngredientsById): SafetyRequirement[] {
  const requirements = listRawProteins(recipe.ingredients, ingredientsById).map(
    getRawProteinRequirement,
  );
  if (isEggDishWithMeat(recipe, ingredientsById)) {
    const foodLabel = 'an egg dish with meat';
    requirements.push({ foodLabel, doneTempF: EGG_CASSEROLE_DONE_TEMP_F, restMin: 0 });
  }
  return requirements;
}

function findReheatingErrors({ tip, storageAdvice }: Recipe): string[] {
  const storage = storageAdvice ?? '';
  const reheatingTexts = [];
  if (tip && REHEAT_PATTERN.test(tip)) reheatingTexts.push({ key: 'tip', text: tip });
  if (REHEAT_PATTERN.test(storage) || findFryerTemperatures(storage).length > 0) {
    reheatingTexts.push({ key: 'storage', text: storage });
  }
  return reheatingTexts
    .filter(({ text }) => !findTemperatures(text).includes(LEFTOVERS_DONE_TEMP_F))
    .map(({ key }) => `${key}: reheating advice must name ${LEFTOVERS_DONE_TEMP_F} °F`);
}

export function findSafetyErrors(
  recipe: Recipe,
  steps: CompiledStep[],
  ingredientsById: IngredientsById,
): string[] {
  const { doneTempF } = recipe;
  const donenessIndex = steps.findIndex(
    (step) => isCookStep(step) && findTemperatures(step.text).some((tempF) => tempF === doneTempF),
  );
  const restMin = sumTimerMinutes(steps.slice(donenessIndex + 1), 'rest');
  const causes = findDonenessErrors({ doneTempF, restMin }, listRequirements(recipe, ingredientsById));

  if (doneTempF !== null && donenessIndex === -1) {
    causes.push(`doneTempF is ${doneTempF} but no cook step names "${doneTempF} °F"`);
  }
  const uncookedIngredients = steps
    .slice(findLastCookIndex(steps) + 1)
    .flatMap(({ ingredients }) => ingredients);
  for (const rawProtein of listRawProteins(uncookedIngredients, ingredientsById)) {
    causes.push(`raw ${rawProtein} is added after the last cook step`);
  }
  return [...causes, ...findReheatingErrors(recipe)];
}
