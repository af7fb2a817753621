import { isCookStep, sumTimerMinutes, type CompiledStep } from './compile-step';
import type { FrontMatter } from './parse-front-matter';
import { findFryerRangeErrors, findFryerTemperatures } from './temperatures';

const TURN_WORD_PATTERN = /\b(shak|flip|turn|toss|stir|rotat)/i;
const TURN_INSTRUCTION_PATTERN = /(?<!without )\b(shaking|flipping)\b|\bhalfway\b/i;
const HALFWAY_TOLERANCE_SEC = 60;
const PREHEAT_STEP_PATTERN = /^Preheat the (empty )?air fryer to \d+ °F for \d+ minutes?\.$/;
const PREHEAT_REFERENCE_PATTERN =
  /preheat|\b(while|as) (it|the (air )?fryer) (heats|warms)|\bhot (basket|drawer|(air )?fryer)/i;
const CONCURRENT_STEP_PATTERN = /^(meanwhile|in the meantime)\b/i;

function findTemperatureErrors({ text, timer }: CompiledStep): string[] {
  if (timer?.name !== 'preheat' && timer?.name !== 'cook') return [];
  const temperatures = findFryerTemperatures(text);
  if (temperatures.length === 1) return temperatures.flatMap(findFryerRangeErrors);
  return [`a ${timer.name} step must name exactly one fryer temperature, such as "400 °F"`];
}

function findTurnErrors({ text, timer, turns }: CompiledStep): string[] {
  if (timer?.name !== 'cook') {
    return turns.length > 0 ? ['~shake and ~flip are valid only in a cook step'] : [];
  }
  if (turns.length === 0) {
    return TURN_INSTRUCTION_PATTERN.test(text) ? ['the text has a turn but no ~shake or ~flip'] : [];
  }

  const causes: string[] = [];
  if (!TURN_WORD_PATTERN.test(text)) {
    causes.push('the text must mention the turn, as in "shaking halfway"');
  }
  if (turns.some(({ atSec }, index) => atSec >= (turns[index + 1]?.atSec ?? timer.durationSec))) {
    causes.push('turns must be in ascending order and before the end of the cook timer');
  }
  const hasHalfwayTurn = turns.some(
    ({ atSec }) => Math.abs(atSec - timer.durationSec / 2) <= HALFWAY_TOLERANCE_SEC,
  );
  if (/\bhalfway\b/i.test(text) && !hasHalfwayTurn) {
    causes.push('the text says "halfway" but no turn is within a minute of the midpoint');
  }
  return causes;
}

function findOrderErrors(step: CompiledStep, previousSteps: CompiledStep[]): string[] {
  if (step.isLoadStep && step.timer) return ['the load step (#basket) must have no timer'];

  switch (step.timer?.name) {
    case 'cook':
      return previousSteps.some(({ isLoadStep }) => isLoadStep)
        ? []
        : ['a cook step needs an earlier load step, marked with #basket'];
    case 'preheat':
      return previousSteps.some(({ isLoadStep, timer }) => isLoadStep || timer?.name === 'preheat')
        ? ['preheat only once, before the first load step']
        : [];
    case 'rest':
      return previousSteps.some(isCookStep) ? [] : ['~rest must follow a cook step; use ~wait'];
    default:
      return [];
  }
}

/** The app omits the preheat step for a fryer that needs none, so no other work may depend on it. */
function findPreheatTextErrors({ text, timer }: CompiledStep, previousStep?: CompiledStep): string[] {
  if (timer?.name === 'preheat') {
    return PREHEAT_STEP_PATTERN.test(text)
      ? []
      : ['a preheat step holds only "Preheat the air fryer to 400 °F for ~preheat{3%min}."'];
  }
  const isConcurrentWithPreheat =
    previousStep?.timer?.name === 'preheat' && CONCURRENT_STEP_PATTERN.test(text);
  return isConcurrentWithPreheat || PREHEAT_REFERENCE_PATTERN.test(text)
    ? ['the text depends on the preheat step, which some fryers omit']
    : [];
}

function findPreheatTemperatureErrors(steps: CompiledStep[]): string[] {
  const preheatStep = steps.find(({ timer }) => timer?.name === 'preheat');
  const [preheatTempF] = findFryerTemperatures(preheatStep?.text ?? '');
  const [cookTempF] = findFryerTemperatures(steps.find(isCookStep)?.text ?? '');
  if (!preheatTempF || !cookTempF || preheatTempF === cookTempF) return [];
  return [`the preheat step uses ${preheatTempF} °F but the first cook step uses ${cookTempF} °F`];
}

export function findStepErrors(steps: CompiledStep[]): string[] {
  const causes = steps.flatMap((step, index) =>
    [
      ...findTemperatureErrors(step),
      ...findTurnErrors(step),
...findPreheatTextErrors(step, steps[index - 1]),
      ...findOrderErrors(step, steps.slice(0, index)),
    ].map((cause) => `step ${index + 1}: ${cause}`),
  );
  if (!steps.some(isCookStep)) causes.push('no step has a ~cook timer');
  return [...causes, ...findPreheatTemperatureErrors(steps)];
}

export function findTimeErrors(steps: CompiledStep[], { prepMin, cookMin }: FrontMatter): string[] {
  const causes: string[] = [];
  const cookTimerMin = sumTimerMinutes(steps, 'cook');
  if (cookTimerMin !== cookMin) {
    causes.push(`cookMin is ${cookMin} but the ~cook timers total ${cookTimerMin} minutes`);
  }
  const prepTimerMin = sumTimerMinutes(steps, 'prep');
  if (prepTimerMin > prepMin) {
    causes.push(`prepMin is ${prepMin} but the ~prep timers total ${prepTimerMin} minutes`);
  }
  for (const timerName of ['wait', 'preheat', 'rest'] as const) {
    if (!Number.isInteger(sumTimerMinutes(steps, timerName))) {
      causes.push(`the ~${timerName} timers must total a whole number of minutes`);
    }
  }
  return causes;
}
