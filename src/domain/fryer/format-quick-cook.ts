import { formatFryerTemperature, type TemperatureScale } from '../amounts/temperature';
import { formatDuration } from '../text/format-duration';
import { COLD_START_EXTRA_SEC } from './adjust-cook-setting';
import type { FryerProfile } from './fryer-profile';
import type { QuickCook, QuickCookPlan } from './quick-cook';

const PREHEAT_DURATION_SEC = 180;

/** Such as "14–18 min" or "20 min". */
export function formatTimeRange({ minMinutes, maxMinutes }: QuickCook): string {
  return minMinutes === maxMinutes ? `${maxMinutes} min` : `${minMinutes}–${maxMinutes} min`;
}

/** null when the user's fryer runs the cook as written. */
export function formatQuickCookAdjustment(
  { isAdjusted, tempF, durationSec }: QuickCookPlan,
  tempFirst: TemperatureScale,
): string | null {
  if (!isAdjusted) return null;
  const temperatureText = formatFryerTemperature(tempF, tempFirst);
  return `On your fryer: ${temperatureText} for ${formatDuration(durationSec)} (estimate)`;
}

export function formatPreheatAdvice({ usesPreheat }: FryerProfile): string {
  return usesPreheat
    ? `Preheat ${formatDuration(PREHEAT_DURATION_SEC)} before you start`
    : `No preheat, so the timer adds ${formatDuration(COLD_START_EXTRA_SEC)}`;
}
