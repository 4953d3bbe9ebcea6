import { daysOfMonth, type Day, type Month } from '@/contract/days';

const WEEK = 7;

/** The month's weeks from Sunday, with null for the days of its neighbours. No zone comes into it. */
export function weeksOf(month: Month): (Day | null)[][] {
  const lead = new Date(`${month}-01`).getUTCDay();
  const days = daysOfMonth(month);
  return Array.from({ length: Math.ceil((lead + days.length) / WEEK) }, (_, week) =>
    Array.from({ length: WEEK }, (_, weekday) => days[week * WEEK + weekday - lead] ?? null),
  );
}
