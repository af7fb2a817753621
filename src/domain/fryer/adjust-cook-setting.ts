import type { FryerProfile } from './fryer-profile';

export type CookSetting = { tempF: number; durationSec: number };

export type AdjustmentOptions = {
  fryer: FryerProfile;
  hasRawProtein: boolean;
  /** True when the food enters a fryer that is not yet hot. */
  isColdStart: boolean;
  /** The user's "needed more" or "needed less" correction. */
  feedbackPercent?: number;
  /** A limit below the dial's, such as the temperature of a shared basket. */
  tempLimitF?: number;
};

/** For cooks that assume a hot fryer but state no preheat time. Most recipes use this one. */
export const DEFAULT_PREHEAT_SEC = 180;
export const COLD_START_EXTRA_SEC = 120;

const TIME_FACTORS_BY_SPEED = { fast: 0.9, normal: 1, slow: 1.1 };
/** An estimate: 25 °F cooler takes 12.5% longer. */
const TIME_INCREASE_PER_DEGREE_F = 0.005;
const MIN_RAW_PROTEIN_TIME_FACTOR = 0.9;
/** From this duration on, an estimate is a whole number of minutes. */
const LONG_COOK_SEC = 600;

function scaleDuration(durationSec: number, factor: number): number {
  if (factor === 1) return durationSec;
  // Rounds up, so that rounding cannot take the result below MIN_RAW_PROTEIN_TIME_FACTOR.
  const scaledMs = Math.round(durationSec * factor * 1000);
  const intervalSec = durationSec < LONG_COOK_SEC ? 15 : 60;
  return Math.ceil(scaledMs / (intervalSec * 1000)) * intervalSec;
}

/** Returns the temperature and duration to use on the user's fryer. */
export function adjustCookSetting(setting: CookSetting, options: AdjustmentOptions): CookSetting {
  const { fryer, hasRawProtein, isColdStart, feedbackPercent = 0, tempLimitF = Infinity } = options;

  const tempF = Math.min(setting.tempF, fryer.maxTempF ?? Infinity, tempLimitF);
  const temperatureFactor = 1 + (setting.tempF - tempF) * TIME_INCREASE_PER_DEGREE_F;
  const userFactor = Math.max(
    TIME_FACTORS_BY_SPEED[fryer.speed] * (1 + feedbackPercent / 100),
    hasRawProtein ? MIN_RAW_PROTEIN_TIME_FACTOR : 0,
  );
  const durationSec = scaleDuration(setting.durationSec, temperatureFactor * userFactor);
  return { tempF, durationSec: durationSec + (isColdStart ? COLD_START_EXTRA_SEC : 0) };
}
