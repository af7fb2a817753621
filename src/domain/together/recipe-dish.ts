import { formatStepText } from '../amounts/format-step-text';
import type { Category } from '../catalog/enums';
import type { IngredientsById } from '../catalog/ingredient';
import type { Recipe, Step } from '../catalog/recipe';
import { getCookedServings } from '../cooking/cooked-servings';
import { getStepDoneTempF } from '../cooking/step-doneness';
import { getDrawerCapacity, getRecipeCapacity } from '../fryer/fryer-profile';
import { formatDonenessReminder } from '../timers/cues';
import { type Dish, type DishOptions, divideIntoBatches, type Stage, WAIT_PENALTIES } from './dish';

type RecipeDishOptions = DishOptions & {
  feedbackPercent: number;
  ingredientsById: IngredientsById;
};
type TimedStep = Step & { timerSec: number };

const WAIT_PENALTIES_BY_CATEGORY: Record<Category, number> = {
  desserts: WAIT_PENALTIES.sweet,
  chicken: WAIT_PENALTIES.meat,
  meat: WAIT_PENALTIES.meat,
  vegetables: WAIT_PENALTIES.tender,
  breakfast: WAIT_PENALTIES.tender,
  other: WAIT_PENALTIES.tender,
  snacks: WAIT_PENALTIES.crisp,
  seafood: WAIT_PENALTIES.delicate,
};

function isTimedCookStep(step: Step): step is TimedStep {
  return step.kind === 'cook' && step.timerSec !== null;
}

function sumTimerSec(steps: Step[]): number {
  return steps.reduce((sum, step) => sum + (step.timerSec ?? 0), 0);
}

/** Returns null for a recipe that has no timed cook step. */
export function createRecipeDish(recipe: Recipe, options: RecipeDishOptions): Dish | null {
  const { steps } = recipe;
  const cookSteps = steps.filter(isTimedCookStep);
  const [firstCookStep, lastCookStep] = [cookSteps[0], cookSteps.at(-1)];
  if (!firstCookStep || !lastCookStep) return null;

  const cookedServings = getCookedServings(recipe, options.servings);
  const batches = divideIntoBatches(
    cookedServings,
    getDrawerCapacity(recipe.servingsPerLoad, options.fryer),
    getRecipeCapacity(recipe, options.fryer),
  );
  // The timeline has its own preheat.
  const leadingSteps = steps.slice(0, firstCookStep.index).filter(({ kind }) => kind !== 'preheat');
  const loadingSteps = leadingSteps.filter((step) => step.isPerBatch && step.timerSec === null);
  const trailingSteps = steps.slice(lastCookStep.index + 1);
  const restIndex = trailingSteps.findIndex((step) => step.kind === 'rest');
  // Each batch has its own removal, so the amounts in these steps are divided like the batches.
  const removalSteps = trailingSteps
    .slice(0, Math.max(0, restIndex))
    .map((step) => ({ ...step, isPerBatch: true }));

  function formatStep(step: Step): string {
    const servings = step.isPerBatch ? cookedServings / batches.batchCount : cookedServings;
    return formatStepText(step, { ...options, recipe, servings });
  }

  function createStage(step: TimedStep, stageIndex: number): Stage {
    const previousStep = cookSteps[stageIndex - 1];
    const handsOnSteps = previousStep
      ? steps.slice(previousStep.index + 1, step.index)
      : loadingSteps;
    const doneTempF = previousStep && getStepDoneTempF(recipe, previousStep);
    const reminders = doneTempF
      ? [formatDonenessReminder(doneTempF, options.displayUnits.tempFirst)]
      : [];
    return {
      tempF: step.tempF ?? recipe.tempF,
      durationSec: step.timerSec,
      turns: step.turns,
      handsOnTexts: [...reminders, ...handsOnSteps.map(formatStep)],
      pauseSec: sumTimerSec(handsOnSteps),
      cookText: formatStep(step),
    };
  }

  return {
    ...batches,
    name: recipe.title,
    tempF: firstCookStep.tempF ?? recipe.tempF,
    stages: cookSteps.map(createStage),
    preheatSec: recipe.preheatMin * 60,
    restSec: sumTimerSec(trailingSteps.filter((step) => step.kind === 'rest')),
    feedbackPercent: options.feedbackPercent,
    rawProtein: recipe.rawProtein,
    doneTempF: recipe.doneTempF,
    waitPenalty: WAIT_PENALTIES_BY_CATEGORY[recipe.category],
    prepTexts: leadingSteps.filter((step) => !loadingSteps.includes(step)).map(formatStep),
    removalTexts: removalSteps.map(formatStep),
    finishTexts: trailingSteps.slice(removalSteps.length).map(formatStep),
  };
}
