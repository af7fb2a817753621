import dayjs from 'dayjs';

import type { PlanSlot } from './plan';

export const DAYS_PER_WEEK = 7;

/** Dates in this format sort chronologically as strings. */
const DATE_FORMAT = 'YYYY-MM-DD';

/** The calendar date in the device's time zone. */
export function getLocalDate(nowMs: number): string {
  return dayjs(nowMs).format(DATE_FORMAT);
}

/** Rejects a date that would overflow into the next month, such as 2027-02-30. */
export function isCalendarDate(text: string): boolean {
  return text.length === DATE_FORMAT.length && dayjs(text).format(DATE_FORMAT) === text;
}

export function addDays(date: string, dayCount: number): string {
  return dayjs(date).add(dayCount, 'day').format(DATE_FORMAT);
}

/** The number of days from `today` to `date`. Negative for a past date. */
function getDayOffset(date: string, today: string): number {
  // Rounded, because a day starts at 01:00 where daylight saving time skips midnight.
  return Math.round(dayjs(date).diff(today, 'day', true));
}

/** The day offset of the week that contains `date`, where weeks start on today's weekday. */
export function getWeekStartOffset(date: string, today: string): number {
  return Math.floor(getDayOffset(date, today) / DAYS_PER_WEEK) * DAYS_PER_WEEK;
}

/** The day offset of the latest planned week. A past week ends on its last planned date. */
export function getLatestWeekStartOffset(slots: readonly PlanSlot[], today: string): number {
  if (slots.length === 0) return 0;
  const { date } = slots.reduce((latest, slot) => (slot.date > latest.date ? slot : latest));
  if (date >= today) return getWeekStartOffset(date, today);
  return getDayOffset(date, today) - (DAYS_PER_WEEK - 1);
}

export function listWeekDates(startDate: string): string[] {
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) => addDays(startDate, index));
}

/** "Today", or such as "Fri 8". */
export function formatDayLabel(date: string, today: string): string {
  return date === today ? 'Today' : dayjs(date).format('ddd D');
}

/** Such as "Friday, January 8". */
export function formatFullDate(date: string): string {
  return dayjs(date).format('dddd, MMMM D');
}

/** Such as "dinner on Fri, Jan 8". */
export function formatSlot({ date, slot }: PlanSlot): string {
  return `${slot} on ${dayjs(date).format('ddd, MMM D')}`;
}

/** Such as "Jan 7 – 13" or "Jan 28 – Feb 3". */
export function formatWeekRange(startDate: string): string {
  const start = dayjs(startDate);
  const end = start.add(DAYS_PER_WEEK - 1, 'day');
  return `${start.format('MMM D')} – ${end.format(end.isSame(start, 'month') ? 'D' : 'MMM D')}`;
}
