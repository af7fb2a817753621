import type { TemperatureScale } from '../amounts/temperature';
import type { Step } from '../catalog/recipe';
import { createTurnCue, formatDonenessReminder } from '../timers/cues';
import { isSameStep, type Timer, type TimerRequest } from '../timers/timer';
import { type CookPlan, formatBatchLabel, type PlannedStep } from './cook-plan';

const TEXTS_BY_STEP_KIND: Record<Step['kind'], { label: string; endMessage: string }> = {
  prep: { label: 'Wait', endMessage: 'Time for the next step.' },
  preheat: { label: 'Preheat', endMessage: 'The fryer is hot.' },
  cook: { label: 'Air fry', endMessage: 'Time is up.' },
  shake: { label: 'Shake', endMessage: 'Time for the next step.' },
  rest: { label: 'Rest', endMessage: 'Resting is done.' },
};

function formatEndMessage(
  plan: CookPlan,
  plannedStep: PlannedStep,
  scale: TemperatureScale,
): string {
  const { endMessage } = TEXTS_BY_STEP_KIND[plannedStep.step.kind];
  const isLastTimer = plannedStep === plan.steps.filter((step) => step.timerSec !== null).at(-1);
  const doneTempF = isLastTimer ? plan.recipe.doneTempF : plannedStep.doneTempF;
  return doneTempF ? `${endMessage} ${formatDonenessReminder(doneTempF, scale)}` : endMessage;
}

/** Returns null for an untimed step. */
export function createStepTimerRequest(
  plan: CookPlan,
  plannedStep: PlannedStep,
  tempFirst: TemperatureScale,
): TimerRequest | null {
  if (plannedStep.timerSec === null) return null;

  const { label } = TEXTS_BY_STEP_KIND[plannedStep.step.kind];
  const batchLabel = formatBatchLabel(plan, plannedStep);
  return {
    name: plan.recipe.title,
    label: batchLabel ? `${label} · ${batchLabel}` : label,
    durationSec: plannedStep.timerSec,
    cues: plannedStep.turns.map(createTurnCue),
    endMessage: formatEndMessage(plan, plannedStep, tempFirst),
    recipeId: plan.recipe.id,
    stepIndex: plannedStep.step.index,
    batchIndex: plannedStep.batchIndex,
  };
}

export function findStepTimer(
  timers: readonly Timer[],
  recipeId: string,
  plannedStep: PlannedStep,
): Timer | undefined {
  const reference = {
    recipeId,
    stepIndex: plannedStep.step.index,
    batchIndex: plannedStep.batchIndex,
  };
  return timers.find((timer) => isSameStep(timer, reference));
}
