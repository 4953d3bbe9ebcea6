import { daysOfMonth, type Day, type Month } from '@/contract/days';

const WEEK = 7;

/** The month's weeks, with null for the days of its neighbours. Sunday is weekday 0. No zone comes into it. */
export function weeksOf(month: Month, firstWeekday: number): (Day | null)[][] {
  const lead = (new Date(`${month}-01`).getUTCDay() - firstWeekday + WEEK) % WEEK;
  const days = daysOfMonth(month);
  return Array.from({ length: Math.ceil((lead + days.length) / WEEK) }, (_, week) =>
    Array.from({ length: WEEK }, (_, weekday) => days[week * WEEK + weekday - lead] ?? null),
  );
}
