import type { TurnAction } from '../catalog/enums';
import type { Turn } from '../catalog/recipe';
import type { ChartFood } from './chart-food';

/** Turns that are closer together than this are not rounded to whole minutes. */
const MIN_ROUNDED_INTERVAL_SEC = 60;

/**
 * The duration before any adjustment to the user's fryer. Raw protein gets the top of its range,
 * because a finished timer suggests that the food is cooked. Other food gets the midpoint.
 */
export function getChartDurationSec(
  food: Pick<ChartFood, 'rawProtein' | 'minMinutes' | 'maxMinutes'>,
): number {
  const { rawProtein, minMinutes, maxMinutes } = food;
  const durationMin = rawProtein === null ? Math.ceil((minMinutes + maxMinutes) / 2) : maxMinutes;
  return durationMin * 60;
}

/** Spaces `count` turns evenly over `durationSec`, to the nearest minute. */
export function getEvenTurns(
  action: TurnAction | null,
  count: number,
  durationSec: number,
): Turn[] {
  if (action === null) return [];

  const intervalSec = durationSec / (count + 1);
  const precisionSec = intervalSec < MIN_ROUNDED_INTERVAL_SEC ? 1 : 60;
  return Array.from({ length: count }, (_, index) => ({
    action,
    atSec: Math.round((intervalSec * (index + 1)) / precisionSec) * precisionSec,
  }));
}
