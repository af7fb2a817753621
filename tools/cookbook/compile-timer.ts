import * as v from 'valibot';

import { TURN_ACTIONS } from '../../src/domain/catalog/enums';
import type { Turn } from '../../src/domain/catalog/recipe';
import { positiveIntegerSchema } from '../../src/domain/schema-fields';
import type { ReportError, TimerToken } from './recipe-source';

export const SECONDS_PER_MINUTE = 60;

const TIMER_NAMES = ['prep', 'wait', 'preheat', 'cook', 'rest'] as const;
export type TimerName = (typeof TIMER_NAMES)[number];
export type StepTimer = { name: TimerName; durationSec: number };

type CompiledTimer = { type: 'timer'; timer: StepTimer; text: string } | { type: 'turn'; turn: Turn };

const TIME_UNITS = [
  { seconds: 1, singular: 'second', spellings: ['sec', 'second', 'seconds'] },
  { seconds: SECONDS_PER_MINUTE, singular: 'minute', spellings: ['min', 'minute', 'minutes'] },
  { seconds: 3600, singular: 'hour', spellings: ['hour', 'hours'] },
];

export function compileTimer(
  { name, quantity }: TimerToken,
  reportError: ReportError,
): CompiledTimer | null {
  const qty = quantity?.qty;
  const timeUnit = TIME_UNITS.find(({ spellings }) => spellings.includes(quantity?.unit ?? ''));
  if (!timeUnit || !v.is(positiveIntegerSchema, qty)) {
    reportError(`~${name}: expected a whole number of sec, min or hours, such as {5%min}`);
    return null;
  }

  const durationSec = qty * timeUnit.seconds;
  if (v.is(v.picklist(TURN_ACTIONS), name)) {
    return { type: 'turn', turn: { atSec: durationSec, action: name } };
  }
  if (v.is(v.picklist(TIMER_NAMES), name)) {
    const text = `${qty} ${timeUnit.singular}${qty === 1 ? '' : 's'}`;
    return { type: 'timer', timer: { name, durationSec }, text };
  }
  const expectedNames = [...TIMER_NAMES, ...TURN_ACTIONS].join(', ');
  reportError(`unknown timer name "${name}"; expected one of ${expectedNames}`);
  return null;
}
