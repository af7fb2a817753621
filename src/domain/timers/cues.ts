import * as v from 'valibot';

import { formatInternalTemperature, type TemperatureScale } from '../amounts/temperature';
import type { TurnAction } from '../catalog/enums';
import type { Turn } from '../catalog/recipe';
import { nonNegativeNumberSchema } from '../schema-fields';

/** An alert at `atSec` seconds of a timer's elapsed running time. */
export const cueSchema = v.object({
  atSec: nonNegativeNumberSchema,
  /** An imperative that fits both "Shake now" and "Shake in 3:42". */
  action: v.string(),
  message: v.string(),
});
export type Cue = v.InferOutput<typeof cueSchema>;

const TEXTS_BY_TURN_ACTION: Record<TurnAction, Omit<Cue, 'atSec'>> = {
  shake: { action: 'Shake', message: 'Shake the basket and slide it back in.' },
  flip: { action: 'Flip', message: 'Turn the food over and slide the basket back in.' },
};

export function createTurnCue({ atSec, action }: Turn): Cue {
  return { atSec, ...TEXTS_BY_TURN_ACTION[action] };
}

export function formatCuePrompt(cue: Cue): string {
  return `${cue.action} now`;
}

export function formatDonenessReminder(doneTempF: number, tempFirst: TemperatureScale): string {
  return `Check for ${formatInternalTemperature(doneTempF, tempFirst)} inside.`;
}
