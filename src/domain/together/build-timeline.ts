import type { DisplayUnits } from '../amounts/localize-text';
import { formatFryerTemperature, type TemperatureScale } from '../amounts/temperature';
import type { FryerProfile } from '../fryer/fryer-profile';
import { formatDuration } from '../text/format-duration';
import type { Dish } from './dish';
import { listMoments } from './moments';
import { listBatches, type Schedule, scheduleDishes } from './schedule';
import { formatScheduleTitle, listScheduleNotes } from './schedule-summary';
import type { Timeline, Track } from './timeline';

const MIN_DISH_COUNT = 2;
/** Bounds the wait of the first batch and the number of scheduled notifications. */
export const MAX_BATCH_COUNT = 12;

export type TimelineResult =
  | { status: 'ready'; timeline: Timeline }
  | { status: 'too-few-dishes' }
  | { status: 'oversized-dish'; dishName: string }
  | { status: 'too-many-batches'; batchCount: number };

function listDrawerLabels(dish: Dish, { drawers }: Schedule): string[] {
  if (drawers.length === 1) return [];
  const labels = drawers.flatMap((loads, drawerIndex) => {
    const hasDish = loads.some((load) => load.batches.some((batch) => batch.dish === dish));
    return hasDish ? [`Drawer ${drawerIndex + 1}`] : [];
  });
  return labels.length > 1 ? ['Both drawers'] : labels;
}

function createTrack(dish: Dish, schedule: Schedule, tempFirst: TemperatureScale): Track {
  const batches = listBatches(schedule).filter((batch) => batch.dish === dish);
  const stages = batches.flatMap((batch) => batch.stages);
  const tempsF = [...new Set(stages.map(({ tempF }) => tempF))];
  const cookSec = stages.reduce((sum, { startSec, endSec }) => sum + endSec - startSec, 0);
  return {
    name: dish.name,
    settingText: [
      ...listDrawerLabels(dish, schedule),
      tempsF.map((tempF) => formatFryerTemperature(tempF, tempFirst)).join(', then '),
      dish.batchCount > 1 ? `${dish.batchCount} batches` : formatDuration(cookSec),
    ].join(' · '),
    batchIntervals: batches.map(({ startSec, endSec }) => ({
      startSec: startSec + schedule.durationSec,
      endSec: endSec + schedule.durationSec,
    })),
    prepTexts: dish.prepTexts,
    finishTexts: dish.finishTexts,
  };
}

/** Returns the one timeline that has all `dishes` ready at the same time. */
export function buildTimeline(
  dishes: Dish[],
  fryer: FryerProfile,
  displayUnits: DisplayUnits,
): TimelineResult {
  if (dishes.length < MIN_DISH_COUNT) return { status: 'too-few-dishes' };
  const batchCount = dishes.reduce((sum, dish) => sum + dish.batchCount, 0);
  if (batchCount > MAX_BATCH_COUNT) return { status: 'too-many-batches', batchCount };
  const oversizedDish = dishes.find((dish) => dish.basketFraction > 1);
  if (oversizedDish) return { status: 'oversized-dish', dishName: oversizedDish.name };

  const schedule = scheduleDishes(dishes, fryer);
  const timeline = {
    durationSec: schedule.durationSec,
    title: formatScheduleTitle(schedule),
    notes: listScheduleNotes(schedule, dishes, fryer, displayUnits.tempFirst),
    tracks: dishes.map((dish) => createTrack(dish, schedule, displayUnits.tempFirst)),
    moments: listMoments(schedule, displayUnits),
  };
  return { status: 'ready', timeline };
}
