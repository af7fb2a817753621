import type { TemperatureScale } from '../amounts/temperature';
import type { Recipe, Step, Turn } from '../catalog/recipe';
import type { CookSetting } from '../fryer/adjust-cook-setting';
import { formatCookSetting, formatFryerEstimate } from '../fryer/format-cook-setting';
import { type FryerProfile, getDrawerCapacity } from '../fryer/fryer-profile';
import { formatDuration } from '../text/format-duration';
import { capitalizeText, formatList } from '../text/format-text';
import { type CookPlan, getFirstBatchSteps, type PlannedStep } from './cook-plan';
import { getCookedServings } from './cooked-servings';

type StepSetting = Pick<Step, 'tempF' | 'timerSec'>;

/** Merges consecutive steps that share a temperature. */
function listStages(settings: StepSetting[]): CookSetting[] {
  const stages: CookSetting[] = [];
  for (const { tempF, timerSec } of settings) {
    if (tempF === null || timerSec === null) continue;
    const lastStage = stages.at(-1);
    if (lastStage?.tempF === tempF) lastStage.durationSec += timerSec;
    else stages.push({ tempF, durationSec: timerSec });
  }
  return stages;
}

function formatStages(settings: StepSetting[], scale: TemperatureScale): string {
  return listStages(settings)
    .map((stage) => formatCookSetting(stage, scale))
    .join(', then ');
}

function formatAdjustment(steps: PlannedStep[], scale: TemperatureScale): string | null {
  const adjustedText = formatStages(steps, scale);
  const originalText = formatStages(
    steps.map(({ step }) => step),
    scale,
  );
  return adjustedText === originalText ? null : formatFryerEstimate(adjustedText);
}

/** null when the user's fryer cooks the recipe as written. */
export function formatPlanAdjustment(plan: CookPlan, scale: TemperatureScale): string | null {
  const cookSteps = getFirstBatchSteps(plan).filter(({ step }) => step.kind === 'cook');
  return formatAdjustment(cookSteps, scale);
}

/** null for a recipe that cooks at one temperature. */
export function formatRecipeStages(recipe: Recipe, scale: TemperatureScale): string | null {
  const cookSteps = recipe.steps.filter((step) => step.kind === 'cook');
  return listStages(cookSteps).length > 1 ? formatStages(cookSteps, scale) : null;
}

/** Every shake and flip, with `atSec` counted from the start of the first cook step. */
export function listRecipeTurns(recipe: Recipe): Turn[] {
  const turns: Turn[] = [];
  let startSec = 0;
  for (const step of recipe.steps.filter(({ kind }) => kind === 'cook')) {
    turns.push(...step.turns.map((turn) => ({ ...turn, atSec: startSec + turn.atSec })));
    startSec += step.timerSec ?? 0;
  }
  if (turns.length > 0 || recipe.shakeAtMin === null) return turns;
  return [{ atSec: recipe.shakeAtMin * 60, action: 'shake' }];
}

/** Such as "Shake at 11 min" or "Flip at 6 min and 12 min". */
export function formatTurns(turns: readonly Turn[]): string {
  if (turns.length === 0) return 'No shaking';
  const actions = [...new Set(turns.map((turn) => turn.action))].join(' or ');
  const times = formatList(turns.map((turn) => formatDuration(turn.atSec)));
  return `${capitalizeText(actions)} at ${times}`;
}

/** Recipes describe one load, so the first step of each batch says how much to load. */
function formatBatchInstruction(plan: CookPlan, plannedStep: PlannedStep): string | null {
  const { batchIndex } = plannedStep;
  const isFirstOfBatch =
    plannedStep === plan.steps.find((other) => other.batchIndex === batchIndex);
  if (plan.batchCount === 1 || batchIndex === null || !isFirstOfBatch) return null;

  if (batchIndex === 0)
    return `Divide the food into ${plan.batchCount} batches and load the first.`;
  const nextLoad = batchIndex === plan.batchCount - 1 ? 'the rest' : 'the next batch';
  return `Move the cooked batch to a clean plate, then load ${nextLoad}.`;
}

function formatDrawerInstruction(plan: CookPlan, { step }: PlannedStep): string | null {
  if (!plan.usesBothDrawers) return null;
  if (step.kind === 'preheat') return 'Preheat both drawers.';
  return step === plan.recipe.steps.find(({ isPerBatch }) => isPerBatch)
    ? 'Use both drawers.'
    : null;
}

/** The cook time of one bird, roast or pan holds only at the size that the recipe states. */
export function formatSizeAdvice(
  { recipe, servings }: CookPlan,
  fryer: FryerProfile,
): string | null {
  const { isIndivisible, baseServings, servingsPerLoad } = recipe;
  if (!isIndivisible) return null;

  const sentences = [];
  if (getDrawerCapacity(servingsPerLoad, fryer) < baseServings)
    sentences.push('It may not fit your basket.');
  if (servings !== baseServings)
    sentences.push(`The times are for one that serves ${baseServings}.`);
  if (servings < baseServings) sentences.push('Check a smaller one early.');
  if (servings > baseServings) sentences.push('Make several, not a bigger one.');
  return sentences.join(' ') || null;
}

/** Explains why the amounts are for more than `requestedServings`, or returns null. */
export function formatExtraServingsNote(recipe: Recipe, requestedServings: number): string | null {
  const servings = getCookedServings(recipe, requestedServings);
  if (servings === requestedServings) return null;
  return `It’s cooked whole, so this makes ${servings} servings, with ${servings - requestedServings} left over.`;
}

/** What the user does differently from the step as written, or null. */
export function formatStepNote(
  plan: CookPlan,
  plannedStep: PlannedStep,
  scale: TemperatureScale,
): string | null {
  const notes = [
    formatBatchInstruction(plan, plannedStep),
    formatDrawerInstruction(plan, plannedStep),
    formatAdjustment([plannedStep], scale),
  ];
  return notes.filter(Boolean).join(' ') || null;
}
