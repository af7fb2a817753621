import type { Recipe, Step, Turn } from '../catalog/recipe';
import { adjustCookSetting } from '../fryer/adjust-cook-setting';
import { type FryerProfile, getRecipeCapacity } from '../fryer/fryer-profile';
import { getCookedServings } from './cooked-servings';
import { getStepDoneTempF } from './step-doneness';

/** One execution of a recipe step, adjusted to the user's fryer. */
export type PlannedStep = {
  step: Step;
  /** null for a step that is performed once for all batches. */
  batchIndex: number | null;
  /** The servings that this step handles. */
  servings: number;
  tempF: number | null;
  timerSec: number | null;
  turns: Turn[];
  /** The doneness temperature to check when the step ends. */
  doneTempF: number | null;
};

export type CookPlan = {
  recipe: Recipe;
  requestedServings: number;
  /** Exceeds `requestedServings` when those would need a fraction of a bird or a roast. */
  servings: number;
  batchCount: number;
  usesBothDrawers: boolean;
  steps: PlannedStep[];
  totalMin: number;
};

type CookPlanOptions = { servings: number; fryer: FryerProfile; feedbackPercent: number };
type StepOccurrence = Pick<PlannedStep, 'step' | 'batchIndex'>;

/** Repeats the per-batch range of `steps`. The fryer stays hot, so it preheats once. */
function expandBatches(steps: Step[], batchCount: number): StepOccurrence[] {
  const batchSteps = steps.filter((step) => step.isPerBatch);
  const batchOccurrences = Array.from({ length: batchCount }, (_, batchIndex) =>
    batchSteps
      .filter((step) => batchIndex === 0 || step.kind !== 'preheat')
      .map((step) => ({ step, batchIndex })),
  ).flat();

  return steps.flatMap((step): StepOccurrence[] => {
    if (step === batchSteps[0]) return batchOccurrences;
    return step.isPerBatch ? [] : [{ step, batchIndex: null }];
  });
}

/** Preheating overlaps with preparation, so it is excluded. */
function sumTimerSec(steps: Pick<Step, 'kind' | 'timerSec'>[]): number {
  return steps
    .filter((step) => step.kind !== 'preheat')
    .reduce((sum, step) => sum + (step.timerSec ?? 0), 0);
}

function computeTotalMin(recipe: Recipe, steps: PlannedStep[], fryer: FryerProfile): number {
  const plannedSec = sumTimerSec(steps.map(({ step, timerSec }) => ({ ...step, timerSec })));
  const addedMin = (plannedSec - sumTimerSec(recipe.steps)) / 60;
  const skippedPreheatMin = fryer.usesPreheat ? 0 : Math.max(0, recipe.preheatMin - recipe.prepMin);
  return Math.round(recipe.totalMin + addedMin - skippedPreheatMin);
}

export function buildCookPlan(recipe: Recipe, options: CookPlanOptions): CookPlan {
  const { servings: requestedServings, fryer, feedbackPercent } = options;
  const servings = getCookedServings(recipe, requestedServings);
  const loadCount = Math.ceil(servings / getRecipeCapacity(recipe, fryer));
  // Two drawers cook at the same time, so one batch fills both.
  const batchCount = Math.ceil(loadCount / fryer.drawerCount);
  const usesBothDrawers = loadCount > batchCount;
  const recipeSteps = recipe.steps.filter((step) => fryer.usesPreheat || step.kind !== 'preheat');
  const cookSteps = recipe.steps.filter((step) => step.kind === 'cook' && step.timerSec !== null);
  const skipsPreheat = !fryer.usesPreheat && recipe.preheatMin > 0;

  function planStep({ step, batchIndex }: StepOccurrence): PlannedStep {
    const setting = adjustCookSetting(
      { tempF: step.tempF ?? recipe.tempF, durationSec: step.timerSec ?? 0 },
      {
        fryer,
        feedbackPercent,
        hasRawProtein: recipe.rawProtein !== null,
        isColdStart: skipsPreheat && step === cookSteps[0] && !batchIndex,
      },
    );
    const timerSec = cookSteps.includes(step) ? setting.durationSec : step.timerSec;
    const timeFactor = timerSec && step.timerSec ? timerSec / step.timerSec : 1;
    return {
      step,
      batchIndex,
      servings: batchIndex === null ? servings : servings / batchCount,
      tempF: step.tempF === null ? null : setting.tempF,
      timerSec,
      turns: step.turns.map((turn) => ({ ...turn, atSec: Math.round(turn.atSec * timeFactor) })),
      doneTempF: getStepDoneTempF(recipe, step),
    };
  }

  const steps = expandBatches(recipeSteps, batchCount).map(planStep);
  return {
    recipe,
    requestedServings,
    servings,
    batchCount,
    usesBothDrawers,
    steps,
    totalMin: computeTotalMin(recipe, steps, fryer),
  };
}

/** The steps of the plan without the repetitions for later batches. */
export function getFirstBatchSteps(plan: CookPlan): PlannedStep[] {
  return plan.steps.filter(({ batchIndex }) => batchIndex === null || batchIndex === 0);
}

/** Such as "Batch 1 of 2", or null when the step is not one of several batches. */
export function formatBatchLabel(plan: CookPlan, { batchIndex }: PlannedStep): string | null {
  if (batchIndex === null || plan.batchCount === 1) return null;
  return `Batch ${batchIndex + 1} of ${plan.batchCount}`;
}
