import { formatFryerTemperature, type TemperatureScale } from '../amounts/temperature';
import { formatDuration } from '../text/format-duration';
import type { CookSetting } from './adjust-cook-setting';

export function formatCookSetting(
  { tempF, durationSec }: CookSetting,
  scale: TemperatureScale,
): string {
  return `${formatFryerTemperature(tempF, scale)} for ${formatDuration(durationSec)}`;
}

export function formatFryerEstimate(settingText: string): string {
  return `On your fryer: ${settingText} (estimate)`;
}
