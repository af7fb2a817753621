import * as v from 'valibot';

import { nonNegativeNumberSchema, positiveNumberSchema } from '../schema-fields';

/** In the order of execution within one moment: cooked food is handled before raw food. */
export const INSTRUCTION_KINDS = [
  'remove',
  'temperature',
  'preheat',
  'step',
  'shake',
  'flip',
  'add',
  'serve',
] as const;
export type InstructionKind = (typeof INSTRUCTION_KINDS)[number];

const instructionSchema = v.object({
  kind: v.picklist(INSTRUCTION_KINDS),
  /** Such as "Add Frozen fries to drawer 1". */
  title: v.string(),
  /** Whole sentences, or an empty string. */
  detail: v.string(),
  /** Reference text that the screen shows and the alert omits. */
  note: v.optional(v.string()),
});
export type Instruction = v.InferOutput<typeof instructionSchema>;

/** Everything to do at `atSec` seconds after the start. It is one alert. */
const momentSchema = v.object({
  atSec: nonNegativeNumberSchema,
  instructions: v.array(instructionSchema),
});
export type Moment = v.InferOutput<typeof momentSchema>;

/** One dish's row in the overview. */
const trackSchema = v.object({
  name: v.string(),
  /** Such as "Drawer 1 · 390 °F · 200 °C · 9 min". */
  settingText: v.string(),
  batchIntervals: v.array(
    v.object({ startSec: nonNegativeNumberSchema, endSec: nonNegativeNumberSchema }),
  ),
  prepTexts: v.array(v.string()),
  finishTexts: v.array(v.string()),
});
export type Track = v.InferOutput<typeof trackSchema>;

/** Self-contained, so a running cook does not depend on the settings or the catalog. */
export const timelineSchema = v.object({
  durationSec: positiveNumberSchema,
  title: v.string(),
  notes: v.array(v.string()),
  tracks: v.array(trackSchema),
  /** Sorted by `atSec`. The first is at 0 and the last at `durationSec`. */
  moments: v.pipe(v.array(momentSchema), v.minLength(2)),
});
export type Timeline = v.InferOutput<typeof timelineSchema>;
