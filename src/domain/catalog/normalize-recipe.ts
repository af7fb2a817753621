import { convertToFryerCelsius } from '../amounts/temperature';
import { computeNutrition } from './compute-nutrition';
import type { Category, Course } from './enums';
import { getStrictestRawProtein, SAFE_MINIMUMS_BY_RAW_PROTEIN } from './food-safety';
import { inferAmountSpans } from './infer-amount-spans';
import type { IngredientsById } from './ingredient';
import type { NutrientTable, Nutrition } from './nutrition';
import type { Recipe, Step, Turn } from './recipe';
import { reconcileDiet } from './reconcile-diet';
import type { RecipeRecord } from './record-schemas';

export type ReferenceData = { ingredientsById: IngredientsById; nutrientTable: NutrientTable };

const DEFAULT_COURSES_BY_CATEGORY: Record<Category, Course> = {
  chicken: 'main',
  seafood: 'main',
  meat: 'main',
  vegetables: 'side',
  snacks: 'snack',
  breakfast: 'breakfast',
  desserts: 'dessert',
  other: 'main',
};

/** Places `shakeAtMin`, which counts from the start of cooking, in the step that contains it. */
function inferTurns(
  steps: RecipeRecord['steps'],
  index: number,
  shakeAtMin: number | null,
): Turn[] {
  const cookDurationsSec = steps.map((step) => (step.kind === 'cook' ? (step.timerSec ?? 0) : 0));
  const startSec = cookDurationsSec.slice(0, index).reduce((sum, seconds) => sum + seconds, 0);
  const atSec = (shakeAtMin ?? 0) * 60 - startSec;
  const isInsideStep = atSec > 0 && atSec < (cookDurationsSec[index] ?? 0);
  return isInsideStep ? [{ atSec, action: 'shake' }] : [];
}

function normalizeSteps(record: RecipeRecord): Step[] {
  const steps = [...record.steps].sort((a, b) => a.index - b.index);
  const kinds = steps.map((step) => step.kind);
  return steps.map((step, index) => ({
    ...step,
    index,
    amounts: step.amounts ?? inferAmountSpans(step.text, record.ingredients),
    tempF: step.tempF ?? (step.kind === 'cook' || step.kind === 'preheat' ? record.tempF : null),
    turns: step.turns ?? inferTurns(steps, index, record.shakeAtMin),
    isPerBatch:
      step.isPerBatch ?? (index >= kinds.indexOf('cook') && index <= kinds.lastIndexOf('cook')),
  }));
}

function fillNutrition(record: RecipeRecord, reference: ReferenceData): Nutrition {
  const entries = Object.entries(record.nutrition);
  const knownEntries = entries.filter(([, value]) => value !== null);
  if (knownEntries.length === entries.length) return record.nutrition;

  const { ingredientsById, nutrientTable } = reference;
  return {
    ...computeNutrition(record.ingredients, record.baseServings, ingredientsById, nutrientTable),
    ...Object.fromEntries(knownEntries),
  };
}

/** Derives every field that `record` omits. */
export function normalizeRecipe(record: RecipeRecord, reference: ReferenceData): Recipe {
  const { ingredientsById } = reference;
  const {
    rawProtein = getStrictestRawProtein(
      record.ingredients.flatMap(
        (line) => ingredientsById.get(line.ingredientId)?.rawProtein ?? [],
      ),
    ),
    doneTempF = rawProtein && SAFE_MINIMUMS_BY_RAW_PROTEIN[rawProtein].doneTempF,
  } = record;

  return {
    ...record,
    ...reconcileDiet(record, ingredientsById),
    rawProtein,
    doneTempF,
    thumbnailUrl: record.thumbnailUrl ?? record.photoUrl,
    course: record.course ?? DEFAULT_COURSES_BY_CATEGORY[record.category],
    mainIngredientId: record.mainIngredientId ?? record.ingredients[0]?.ingredientId ?? null,
    servingsPerLoad: record.servingsPerLoad ?? record.baseServings,
    tempC: record.tempC ?? convertToFryerCelsius(record.tempF),
    steps: normalizeSteps(record),
    nutrition: fillNutrition(record, reference),
  };
}
