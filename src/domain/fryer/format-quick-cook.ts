import type { TemperatureScale } from '../amounts/temperature';
import { formatDuration } from '../text/format-duration';
import { COLD_START_EXTRA_SEC, DEFAULT_PREHEAT_SEC } from './adjust-cook-setting';
import { formatCookSetting, formatFryerEstimate } from './format-cook-setting';
import type { FryerProfile } from './fryer-profile';
import type { QuickCook, QuickCookPlan } from './quick-cook';

/** Such as "14–18 min" or "20 min". */
export function formatTimeRange({ minMinutes, maxMinutes }: QuickCook): string {
  return minMinutes === maxMinutes ? `${maxMinutes} min` : `${minMinutes}–${maxMinutes} min`;
}

/** null when the user's fryer runs the cook as written. */
export function formatQuickCookAdjustment(
  plan: QuickCookPlan,
  tempFirst: TemperatureScale,
): string | null {
  return plan.isAdjusted ? formatFryerEstimate(formatCookSetting(plan, tempFirst)) : null;
}

export function formatPreheatAdvice({ usesPreheat }: FryerProfile): string {
  return usesPreheat
    ? `Preheat ${formatDuration(DEFAULT_PREHEAT_SEC)} before you start`
    : `No preheat, so the timer adds ${formatDuration(COLD_START_EXTRA_SEC)}`;
}
