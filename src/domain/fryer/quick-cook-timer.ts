import { type DisplayUnits, localizeText } from '../amounts/localize-text';
import { formatFryerTemperature } from '../amounts/temperature';
import { formatMinutes } from '../text/format-duration';
import { createTurnCue, formatDonenessReminder } from '../timers/cues';
import type { TimerRequest } from '../timers/timer';
import type { QuickCook, QuickCookPlan } from './quick-cook';

function formatEndMessage({ doneTempF, doneCue, restMin }: QuickCook, units: DisplayUnits): string {
  const sentences = ['Time is up.'];
  if (doneTempF !== null) sentences.push(formatDonenessReminder(doneTempF, units.tempFirst));
  sentences.push(`Look for: ${localizeText(doneCue, units)}.`);
  if (restMin > 0) sentences.push(`Then rest ${formatMinutes(restMin)}.`);
  return sentences.join(' ');
}

export function createQuickCookTimerRequest(
  plan: QuickCookPlan,
  units: DisplayUnits,
): TimerRequest {
  return {
    name: plan.cook.name,
    label: formatFryerTemperature(plan.tempF, units.tempFirst),
    durationSec: plan.durationSec,
    cues: plan.turns.map(createTurnCue),
    endMessage: formatEndMessage(plan.cook, units),
  };
}
