import { convertToFryerCelsius } from '../../src/domain/amounts/temperature';
import { computeNutrition } from '../../src/domain/catalog/compute-nutrition';
import { deriveAllergens, deriveDietTags } from '../../src/domain/catalog/derive-diet';
import type { Category } from '../../src/domain/catalog/enums';
import { getStrictestRawProtein } from '../../src/domain/catalog/food-safety';
import type { Recipe, Step } from '../../src/domain/catalog/recipe';
import { findLastCookIndex, isCookStep, sumTimerMinutes, type CompiledStep } from './compile-step';
import { SECONDS_PER_MINUTE } from './compile-timer';
import { mergeIngredients } from './merge-ingredients';
import type { FrontMatter } from './parse-front-matter';
import type { ReferenceData } from './reference-data';
import { findFryerTemperatures } from './temperatures';
import { listRawProteins } from './validate-safety';

function assembleSteps(steps: CompiledStep[]): Step[] {
  const firstLoadIndex = steps.findIndex(({ isLoadStep }) => isLoadStep);
  const lastCookIndex = findLastCookIndex(steps);
  return steps.map(({ text, timer, amounts, turns }, index) => {
    const kind = !timer || timer.name === 'wait' ? 'prep' : timer.name;
    const [fryerTempF = null] = findFryerTemperatures(text);
    return {
      index,
      text,
      timerSec: timer?.durationSec ?? null,
      kind,
      amounts,
      tempF: kind === 'preheat' || kind === 'cook' ? fryerTempF : null,
      turns,
      isPerBatch: index >= firstLoadIndex && index <= lastCookIndex,
    };
  });
}

/** Returns the cook minutes before the first shake or flip. */
function findShakeAtMin(steps: CompiledStep[]): number | null {
  const stepIndex = steps.findIndex(({ turns }) => turns.length > 0);
  const firstTurn = steps[stepIndex]?.turns[0];
  if (!firstTurn) return null;
  return sumTimerMinutes(steps.slice(0, stepIndex), 'cook') + firstTurn.atSec / SECONDS_PER_MINUTE;
}

function deriveTimes({ prepMin, cookMin }: FrontMatter, steps: CompiledStep[]) {
  const waitMin = sumTimerMinutes(steps, 'wait');
  const preheatMin = sumTimerMinutes(steps, 'preheat');
  const restMin = sumTimerMinutes(steps, 'rest');
  // The fryer preheats during preparation.
  const totalMin = Math.max(prepMin, preheatMin) + waitMin + cookMin + restMin;
  const shakeAtMin = findShakeAtMin(steps);
  return { prepMin, waitMin, preheatMin, cookMin, shakeAtMin, restMin, totalMin };
}

/** Derives the catalog record. Its picture fields stay empty until `buildPicture` sets them. */
export function assembleRecipe(
  frontMatter: FrontMatter,
  steps: CompiledStep[],
  category: Category,
  { ingredientsById, nutrientTable, findIngredient }: ReferenceData,
): Recipe {
  const { id, title, description, tip, course, cuisine, difficulty, servings } = frontMatter;
  const ingredients = mergeIngredients(steps.flatMap((step) => step.ingredients));
  const nutrition = computeNutrition(ingredients, servings, ingredientsById, nutrientTable);
  const [tempF = 0] = findFryerTemperatures(steps.find(isCookStep)?.text ?? '');
  return {
    id,
    title,
    description,
    tip,
    storageAdvice: frontMatter.storage,
    photoUrl: '',
    thumbnailUrl: '',
    placeholderUri: null,
    category,
    course,
    cuisine,
    difficulty,
    dietTags: deriveDietTags(ingredients, ingredientsById, nutrition),
    allergens: deriveAllergens(ingredients, ingredientsById),
    mainIngredientId: findIngredient(frontMatter.main)?.id ?? null,
    rawProtein: getStrictestRawProtein(listRawProteins(ingredients, ingredientsById)),
    baseServings: servings,
    servingsPerLoad: frontMatter.servingsPerLoad,
    isIndivisible: frontMatter.indivisible,
    tempF,
    tempC: convertToFryerCelsius(tempF),
    doneTempF: frontMatter.doneTempF,
    ...deriveTimes(frontMatter, steps),
    isPro: frontMatter.pro,
    ingredients,
    steps: assembleSteps(steps),
    nutrition,
  };
}
