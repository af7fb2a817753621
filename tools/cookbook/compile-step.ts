import type { AmountSpan, RecipeIngredient, Turn } from '../../src/domain/catalog/recipe';
import { compileIngredient } from './compile-ingredient';
import { compileTimer, SECONDS_PER_MINUTE, type StepTimer, type TimerName } from './compile-timer';
import type { IngredientToken, ReportError, StepToken, TimerToken } from './recipe-source';
import type { ReferenceData } from './reference-data';
import { findStepTextErrors } from './validate-text';

export type CompiledStep = {
  text: string;
  amounts: AmountSpan[];
  ingredients: RecipeIngredient[];
  timer: StepTimer | null;
  turns: Turn[];
  /** True if the step is marked with `#basket`. */
  isLoadStep: boolean;
};

export function isCookStep({ timer }: CompiledStep): boolean {
  return timer?.name === 'cook';
}

export function findLastCookIndex(steps: CompiledStep[]): number {
  return steps.map(isCookStep).lastIndexOf(true);
}

export function sumTimerMinutes(steps: CompiledStep[], timerName: TimerName): number {
  const totalSec = steps.reduce(
    (sum, { timer }) => (timer?.name === timerName ? sum + timer.durationSec : sum),
    0,
  );
  return totalSec / SECONDS_PER_MINUTE;
}

export function compileStep(
  tokens: StepToken[],
  data: ReferenceData,
  reportError: ReportError,
): CompiledStep {
  const step: CompiledStep = {
    text: '',
    amounts: [],
    ingredients: [],
    timer: null,
    turns: [],
    isLoadStep: tokens.some((token) => token.type === 'cookware' && token.name === 'basket'),
  };

  function appendText(text: string): void {
    findStepTextErrors(text).forEach(reportError);
    step.text += text;
  }

  function appendIngredient(token: IngredientToken): void {
    const { text, span, recipeIngredient } = compileIngredient(token, data, reportError);
    const offset = step.text.length;
    if (span) step.amounts.push({ ...span, start: offset + span.start, end: offset + span.end });
    if (recipeIngredient) step.ingredients.push(recipeIngredient);
    step.text += text;
  }

  function appendTimer(token: TimerToken): void {
    const compiledTimer = compileTimer(token, reportError);
    if (compiledTimer?.type === 'turn') {
      // A turn has no text, because the app moves it when it adjusts the cook time.
      step.turns.push(compiledTimer.turn);
      step.text = step.text.trimEnd();
    } else if (compiledTimer) {
      if (step.timer) reportError('a step can have only one timer; split the step');
      step.timer = compiledTimer.timer;
      step.text += compiledTimer.text;
    }
  }

  for (const token of tokens) {
    if (token.type === 'ingredient') appendIngredient(token);
    else if (token.type === 'timer') appendTimer(token);
    else if (token.type === 'cookware') appendText(token.name);
    else appendText(token.text);
  }
  return { ...step, text: step.text.trimEnd() };
}
