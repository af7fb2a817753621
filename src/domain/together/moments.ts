import type { DisplayUnits } from '../amounts/localize-text';
import { groupByKey } from '../group-by-key';
import { listInstructions, type TimedInstruction } from './instructions';
import type { Schedule } from './schedule';
import { INSTRUCTION_KINDS, type Moment } from './timeline';

/** A shake or flip moves by at most this much to join another alert. */
const MAX_TURN_SHIFT_SEC = 45;

function isTurn({ kind }: TimedInstruction): boolean {
  return kind === 'shake' || kind === 'flip';
}

/** Only turns move, because every other instruction determines a cook time. */
function alignTurns(instructions: TimedInstruction[]): TimedInstruction[] {
  const aligned = instructions.filter((instruction) => !isTurn(instruction));
  for (const turn of instructions.filter(isTurn)) {
    const nearby = aligned.find(({ atSec }) => Math.abs(atSec - turn.atSec) <= MAX_TURN_SHIFT_SEC);
    aligned.push({ ...turn, atSec: nearby?.atSec ?? turn.atSec });
  }
  return aligned;
}

/** Groups the instructions of `schedule` by time, counted from its start. */
export function listMoments(schedule: Schedule, displayUnits: DisplayUnits): Moment[] {
  const sortedInstructions = alignTurns(listInstructions(schedule, displayUnits)).sort(
    (first, second) =>
      first.atSec - second.atSec ||
      INSTRUCTION_KINDS.indexOf(first.kind) - INSTRUCTION_KINDS.indexOf(second.kind),
  );
  const groups = groupByKey(sortedInstructions, ({ atSec }) => atSec + schedule.durationSec);
  return [...groups].map(([atSec, group]) => ({
    atSec,
    instructions: group.map(({ kind, title, detail, note }) => ({ kind, title, detail, note })),
  }));
}
