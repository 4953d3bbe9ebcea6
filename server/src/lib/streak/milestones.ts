import type { MilestoneKind } from '@couples/contract/records';
import { TZDate } from '@date-fns/tz';
import { addMonths } from 'date-fns/addMonths';
import { addWeeks } from 'date-fns/addWeeks';

export type DatedMilestone = { kind: MilestoneKind; value: number; reachedAt: number };
export type Pairing = { pairedAt: number; timeZone: string };

const STREAK_MILESTONES = [7, 30, 100, 365];

/** Every month counts from the pairing itself, so 31 January gives 28 February and then 31 March. */
function* calendarMilestones({ pairedAt, timeZone }: Pairing): Generator<DatedMilestone, never> {
  const paired = new TZDate(pairedAt, timeZone);
  yield { kind: 'week', value: 1, reachedAt: addWeeks(paired, 1).getTime() };
  for (let months = 1; ; months += 1) {
    const reachedAt = addMonths(paired, months).getTime();
    yield months % 12 === 0
      ? { kind: 'year', value: months / 12, reachedAt }
      : { kind: 'month', value: months, reachedAt };
  }
}

export function milestonesAt(now: number, pairing: Pairing): { reached: DatedMilestone[]; next: DatedMilestone } {
  const reached: DatedMilestone[] = [];
  const upcoming = calendarMilestones(pairing);
  let next = upcoming.next().value;
  for (; next.reachedAt <= now; next = upcoming.next().value) reached.push(next);
  return { reached, next };
}

/** The best streak never falls, so each of these is passed once in a couple's life. */
export function streakMilestonesPassed(bestBefore: number, bestNow: number, reachedAt: number): DatedMilestone[] {
  return STREAK_MILESTONES.filter((value) => bestBefore < value && value <= bestNow).map((value) => ({
    kind: 'streak',
    value,
    reachedAt,
  }));
}
