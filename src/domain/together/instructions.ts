import type { DisplayUnits } from '../amounts/localize-text';
import { formatFryerTemperature } from '../amounts/temperature';
import { formatDuration } from '../text/format-duration';
import { capitalizeText } from '../text/format-text';
import { formatDonenessReminder } from '../timers/cues';
import type { Load, ScheduledBatch } from './basket-load';
import { formatCookText } from './format-cook-text';
import { listBatches, type Schedule } from './schedule';
import type { Instruction, InstructionKind } from './timeline';

/** `atSec` is on the schedule's time axis. */
export type TimedInstruction = Instruction & { atSec: number };

type Context = {
  schedule: Schedule;
  displayUnits: DisplayUnits;
  /** Such as "drawer 2". null for a fryer with one basket. */
  drawerName: string | null;
};

const NO_BREAK_SPACE = '\u00a0';
const TURN_PRECISION_SEC = 15;
const RAW_PROTEIN_REMINDER = 'Keep it apart from the other food, and wash your hands and tongs.';

function createInstruction(
  kind: InstructionKind,
  atSec: number,
  title: string,
  sentences: string[] = [],
): TimedInstruction {
  return { kind, atSec, title, detail: sentences.filter((text) => text !== '').join(' ') };
}

/** Numbers the batches of a dish by start time, across drawers. */
function formatBatchName(batch: ScheduledBatch, { schedule }: Context): string {
  const { name, batchCount } = batch.dish;
  if (batchCount === 1) return name;
  const dishBatches = listBatches(schedule)
    .filter(({ dish }) => dish === batch.dish)
    .sort((first, second) => first.startSec - second.startSec);
  return `${name} (batch ${dishBatches.indexOf(batch) + 1} of ${batchCount})`;
}

/** Such as "Frozen fries in drawer 2". */
function formatTarget(batch: ScheduledBatch, preposition: string, context: Context): string {
  const name = formatBatchName(batch, context);
  return context.drawerName ? `${name} ${preposition} ${context.drawerName}` : name;
}

function createDialInstruction(
  kind: 'preheat' | 'temperature',
  atSec: number,
  tempF: number,
  { drawerName, displayUnits }: Context,
): TimedInstruction {
  const verb = kind === 'preheat' ? 'Preheat' : 'Set';
  const temperature = formatFryerTemperature(tempF, displayUnits.tempFirst).replaceAll(
    ' ',
    NO_BREAK_SPACE,
  );
  return createInstruction(kind, atSec, `${verb} ${drawerName ?? 'the fryer'} to ${temperature}`);
}

/** Brings the drawer to the initial temperature of `load`. */
function listHeatingInstructions(load: Load, previousLoad: Load | undefined, context: Context) {
  const { initialTempF, startSec } = load;
  const kind = load.preheatSec > 0 ? 'preheat' : 'temperature';
  if (!previousLoad) return [createDialInstruction(kind, startSec, initialTempF, context)];

  if (!load.isDrawerHot) {
    const title = `Turn ${context.drawerName ?? 'the fryer'} off for now`;
    return [
      createInstruction('temperature', previousLoad.endSec, title),
      createDialInstruction(kind, startSec, initialTempF, context),
    ];
  }
  const previousTempF = previousLoad.batches[0]?.stages.at(-1)?.tempF;
  if (previousTempF === initialTempF) return [];
  return [createDialInstruction('temperature', previousLoad.endSec, initialTempF, context)];
}

function listStageInstructions(batch: ScheduledBatch, load: Load, context: Context) {
  const isRawAndShared = batch.dish.rawProtein !== null && load.batches.length > 1;
  const stepTitle = `Next step for ${formatTarget(batch, 'in', context)}`;

  return batch.stages.flatMap((scheduled, stageIndex) => {
    const { stage, startSec, tempF } = scheduled;
    const cookText = formatCookText(scheduled, context.displayUnits);
    const previous = batch.stages[stageIndex - 1];
    if (!previous) {
      const title = `Add ${formatTarget(batch, 'to', context)}`;
      const reminder = isRawAndShared ? RAW_PROTEIN_REMINDER : '';
      const addition = createInstruction('add', startSec, title, [...stage.handsOnTexts, reminder]);
      return [{ ...addition, note: cookText }];
    }

    const stepInstructions =
      stage.pauseSec > 0
        ? [
            createInstruction('step', previous.endSec, stepTitle, stage.handsOnTexts),
            createInstruction('step', startSec, stepTitle, [cookText]),
          ]
        : [createInstruction('step', startSec, stepTitle, [...stage.handsOnTexts, cookText])];
    if (tempF === previous.tempF) return stepInstructions;
    return [...stepInstructions, createDialInstruction('temperature', startSec, tempF, context)];
  });
}

function listTurnInstructions(batch: ScheduledBatch, context: Context): TimedInstruction[] {
  return batch.stages.flatMap(({ stage, startSec, endSec }) =>
    stage.turns.map(({ action, atSec }) => {
      const scaledSec = (atSec * (endSec - startSec)) / stage.durationSec;
      const offsetSec = Math.floor(scaledSec / TURN_PRECISION_SEC) * TURN_PRECISION_SEC;
      const title = `${capitalizeText(action)} ${formatTarget(batch, 'in', context)}`;
      return createInstruction(action, startSec + offsetSec, title);
    }),
  );
}

function createRemovalInstruction(batch: ScheduledBatch, context: Context): TimedInstruction {
  const { doneTempF, removalTexts, restSec } = batch.dish;
  const title = `Take out ${formatTarget(batch, 'from', context)}`;
  return createInstruction('remove', batch.endSec, title, [
    doneTempF === null ? '' : formatDonenessReminder(doneTempF, context.displayUnits.tempFirst),
    ...removalTexts,
    restSec > 0 ? `Rest ${formatDuration(restSec)}.` : '',
  ]);
}

/** Everything that the user does to follow `schedule`, in no particular order. */
export function listInstructions(schedule: Schedule, displayUnits: DisplayUnits) {
  const instructions = schedule.drawers.flatMap((loads, drawerIndex) => {
    const drawerName = schedule.drawers.length > 1 ? `drawer ${drawerIndex + 1}` : null;
    const context = { schedule, displayUnits, drawerName };
    return loads.flatMap((load, loadIndex) => [
      ...listHeatingInstructions(load, loads[loadIndex - 1], context),
      ...load.batches.flatMap((batch) => [
        ...listStageInstructions(batch, load, context),
        ...listTurnInstructions(batch, context),
        createRemovalInstruction(batch, context),
      ]),
    ]);
  });
  return [...instructions, createInstruction('serve', 0, 'Finish and serve')];
}
