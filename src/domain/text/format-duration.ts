function splitDuration(totalSec: number) {
  return {
    hours: Math.floor(totalSec / 3600),
    minutes: Math.floor((totalSec % 3600) / 60),
    seconds: totalSec % 60,
  };
}

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Such as "8:00" or "1:05:00". Rounds up, so "0:00" appears only at the end. */
export function formatCountdown(remainingSec: number): string {
  const { hours, minutes, seconds } = splitDuration(Math.ceil(remainingSec));
  const leadingPart = hours > 0 ? `${hours}:${padTwoDigits(minutes)}` : minutes;
  return `${leadingPart}:${padTwoDigits(seconds)}`;
}

/** Such as "45 sec", "3 min 45 sec", "71 min" or "2 hr 15 min". */
export function formatDuration(durationSec: number): string {
  const { hours, minutes, seconds } = splitDuration(Math.round(durationSec));
  if (hours >= 2) return minutes > 0 ? `${hours} hr ${minutes} min` : `${hours} hr`;

  const totalMin = hours * 60 + minutes;
  if (seconds === 0) return `${totalMin} min`;
  return totalMin > 0 ? `${totalMin} min ${seconds} sec` : `${seconds} sec`;
}

export function formatMinutes(durationMin: number): string {
  return formatDuration(durationMin * 60);
}

/** Such as "just now", "12 min ago" or "3 days ago". */
export function formatTimeAgo(elapsedSec: number): string {
  if (elapsedSec < 60) return 'just now';
  const dayCount = Math.floor(elapsedSec / 86_400);
  if (dayCount >= 2) return `${dayCount} days ago`;
  return `${formatMinutes(Math.floor(elapsedSec / 60))} ago`;
}
