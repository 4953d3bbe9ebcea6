import { offsetMs, wallClock } from './zones';

/** A calendar date, `YYYY-MM-DD`. Days sort as text. */
export type Day = string;
/** `YYYY-MM`. */
export type Month = string;
/** A day in one zone, from `start` up to but not including `end`, in epoch milliseconds. */
export type DaySpan = { day: Day; start: number; end: number };

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Days since 1970, for where many are compared. */
export function dayNumber(day: Day): number {
  return Date.parse(day) / DAY_MS;
}

export function dayNumbered(number: number): Day {
  return new Date(number * DAY_MS).toISOString().slice(0, 10);
}

export function addDays(day: Day, count: number): Day {
  return dayNumbered(dayNumber(day) + count);
}

export function daysBetween(earlier: Day, later: Day): number {
  return dayNumber(later) - dayNumber(earlier);
}

export function monthOf(day: Day): Month {
  return day.slice(0, 7);
}

export function addMonths(month: Month, count: number): Month {
  const first = new Date(`${month}-01`);
  first.setUTCMonth(first.getUTCMonth() + count);
  return monthOf(first.toISOString());
}

export function daysOfMonth(month: Month): Day[] {
  const first = `${month}-01`;
  const length = daysBetween(first, `${addMonths(month, 1)}-01`);
  return Array.from({ length }, (_, index) => addDays(first, index));
}

/** From 0 to 23. */
export function hourOf(instant: number, timeZone: string): number {
  return wallClock(instant, timeZone).getUTCHours();
}

function wallDay(instant: number, timeZone: string): Day {
  return wallClock(instant, timeZone).toISOString().slice(0, 10);
}

/** The day's first instant, also where a clock change skips or repeats midnight. */
export function startOfDay(day: Day, timeZone: string): number {
  const midnight = Date.parse(day);
  const byOldClock = midnight - offsetMs(midnight - DAY_MS, timeZone);
  const byNewClock = midnight - offsetMs(midnight + DAY_MS, timeZone);
  const earlier = Math.min(byOldClock, byNewClock);
  return byOldClock === byNewClock || wallDay(earlier, timeZone) >= day ? earlier : Math.max(byOldClock, byNewClock);
}

// Zone arithmetic is slow, and nearly every question is about the same day as the last one.
const latestSpans = new Map<string, DaySpan>();

export function daySpanAt(instant: number, timeZone: string): DaySpan {
  const latest = latestSpans.get(timeZone);
  if (latest && latest.start <= instant && instant < latest.end) return latest;
  const day = wallDay(instant, timeZone);
  const span = { day, start: startOfDay(day, timeZone), end: startOfDay(addDays(day, 1), timeZone) };
  latestSpans.set(timeZone, span);
  return span;
}

export function dayOf(instant: number, timeZone: string): Day {
  return daySpanAt(instant, timeZone).day;
}
