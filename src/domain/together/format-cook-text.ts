import { type DisplayUnits, localizeText } from '../amounts/localize-text';
import { formatDuration } from '../text/format-duration';
import type { ScheduledStage } from './basket-load';

const DURATION_REGEX = /(\d+) (minute|second)s?/g;

/** The recipe's text for a stage, with the scheduled temperature and time in place of its own. */
export function formatCookText(scheduled: ScheduledStage, displayUnits: DisplayUnits): string {
  const { stage, tempF, startSec, endSec } = scheduled;
  if (stage.cookText === null) return '';

  return stage.cookText
    .replaceAll(
      localizeText(`${stage.tempF} °F`, displayUnits),
      localizeText(`${tempF} °F`, displayUnits),
    )
    .replace(DURATION_REGEX, (match, count: string, unit: string) => {
      const matchedSec = Number(count) * (unit === 'minute' ? 60 : 1);
      return matchedSec === stage.durationSec ? formatDuration(endSec - startSec) : match;
    });
}
