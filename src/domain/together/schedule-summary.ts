import { formatFryerTemperature, type TemperatureScale } from '../amounts/temperature';
import type { FryerProfile } from '../fryer/fryer-profile';
import { formatMinutes } from '../text/format-duration';
import { getSoloTempF } from './basket-load';
import { findSharingConflict, type SharingConflict } from './basket-sharing';
import type { Dish } from './dish';
import { getWaitSec, listBatches, type Schedule } from './schedule';

const LONG_WAIT_SEC = 15 * 60;
const HOLDING_OVEN_TEMP_F = 200;

const NOTES_BY_CONFLICT: Record<SharingConflict, string> = {
  temperature: 'The temperatures are too far apart to cook everything at once.',
  stages: 'A dish that changes heat or comes out partway needs the basket to itself.',
  capacity: 'It doesn’t all fit in the basket at once.',
  'raw-protein': 'Raw food cooks apart here, because sharing the basket wouldn’t be safe.',
};

export function formatScheduleTitle({ drawers }: Schedule): string {
  if (drawers.length > 1) return 'Two drawers';
  return drawers.flat().length === 1 ? 'One shared basket' : 'One after the other';
}

function listWaitNotes(dish: Dish, schedule: Schedule): string[] {
  const batches = listBatches(schedule).filter((batch) => batch.dish === dish);
  const waitMin = Math.round(Math.max(...batches.map(getWaitSec)) / 60);
  if (waitMin === 0) return [];
  const subject = dish.batchCount > 1 ? `The first batch of ${dish.name}` : dish.name;
  return [`${subject} will wait about ${formatMinutes(waitMin)}.`];
}

function listTemperatureNotes({ drawers }: Schedule, fryer: FryerProfile): string[] {
  return drawers.flat().flatMap(({ batches, initialTempF }) =>
    batches.flatMap(({ dish }) => {
      const soloTempF = getSoloTempF(dish, fryer);
      if (initialTempF === soloTempF) return [];
      return initialTempF < soloTempF
        ? `${dish.name} will cook a little cooler than usual, and for longer.`
        : `${dish.name} will cook a little hotter than usual, and may brown more.`;
    }),
  );
}

/** Explains how `schedule` differs from cooking each dish alone. */
export function listScheduleNotes(
  schedule: Schedule,
  dishes: Dish[],
  fryer: FryerProfile,
  tempFirst: TemperatureScale,
): string[] {
  const conflict = fryer.drawerCount === 1 ? findSharingConflict(dishes, fryer) : null;
  const hasLongWait = listBatches(schedule).some((batch) => getWaitSec(batch) > LONG_WAIT_SEC);
  const ovenTemperature = formatFryerTemperature(HOLDING_OVEN_TEMP_F, tempFirst);
  return [
    ...(conflict ? [NOTES_BY_CONFLICT[conflict]] : []),
    ...listTemperatureNotes(schedule, fryer),
    ...dishes.flatMap((dish) => listWaitNotes(dish, schedule)),
    ...(hasLongWait ? [`Keep hot food warm in an oven at ${ovenTemperature}.`] : []),
  ];
}
