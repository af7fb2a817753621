import type { PantryCoverage } from './pantry-coverage';

export type MatchGroup = 'ready' | 'almost' | 'one-away' | 'partial';

const ALMOST_PERCENT = 75;
const PARTIAL_PERCENT = 50;
const THRESHOLD_PERCENTS = [PARTIAL_PERCENT, ALMOST_PERCENT, 100];

export function getMatchPercent({ haveCount, requiredCount }: PantryCoverage): number {
  return (haveCount * 100) / requiredCount;
}

/** Rounds to the nearest integer, but never up to a threshold: 66.7 is 67, and 74.6 is 74. */
export function roundMatchPercent(exactPercent: number): number {
  const percent = Math.round(exactPercent);
  return THRESHOLD_PERCENTS.includes(percent) ? Math.floor(exactPercent) : percent;
}

/** Returns null for a recipe that is not listed. */
export function getMatchGroup(coverage: PantryCoverage, isAdvanced: boolean): MatchGroup | null {
  if (!coverage.hasNonStapleHit) return null;
  const missingCount = coverage.requiredCount - coverage.haveCount;
  const exactPercent = getMatchPercent(coverage);

  if (missingCount === 0) return 'ready';
  if (exactPercent >= ALMOST_PERCENT) return 'almost';
  // One hit and one missing ingredient is 50%, so "partial" includes all of "one-away".
  if (isAdvanced) return exactPercent >= PARTIAL_PERCENT ? 'partial' : null;
  return missingCount === 1 ? 'one-away' : null;
}
