import {
  addDays,
  addMonths,
  dayNumbered,
  dayOf,
  daysBetween,
  hourOf,
  monthOf,
  startOfDay,
  type Day,
  type Month,
} from '@couples/contract/days';
import type { AdvancedStats, Stats } from '@couples/contract/replies';
import { BOTH_SEATS } from '@couples/contract/streak';

import { requirePremium } from '../accounts/premium';
import { Refusal } from '../refusal';
import { noAccess, type Space } from '../space/access';
import { countTapsByMonth, findDayCounts, countTapsByQuarterHour } from '../space/tallies';
import { readActiveDays, type DayCounts } from '../space/activity';
import { readLedger, type Ledger } from '../space/ledger';
import { nextMilestone } from '../streak/milestones';
import { findRuns } from '../streak/streak';
import { toIso } from '../values';

type MonthTaps = AdvancedStats['months'][number];
type LookBack = AdvancedStats['lookBack'];

/** Telling their hours reads every tap, while everyone else's wait. */
const MAX_TAPS_CHARTED = 100_000;
/** The most that the viewer's calendar can be ahead of the couple's, or behind it. */
const DAYS_APART = 2;

async function requireLedger({ sql, coupleId }: Space): Promise<Ledger> {
  const ledger = await readLedger(sql, coupleId);
  if (!ledger) throw noAccess();
  return ledger;
}

export async function readStats(space: Space): Promise<Stats> {
  return summarise(space, await requireLedger(space));
}

function summarise(space: Space, ledger: Ledger): Stats {
  const { viewer, pairedAt, timeZone } = space;
  const now = Date.now();
  const streak = ledger.activity.streakFor(viewer.id, now);
  const { kind, value, reachedAt } = nextMilestone(now, space, streak);
  return {
    currentStreak: streak.current,
    bestStreak: streak.best,
    totalTaps: ledger.tapCount,
    daysTogether: 1 + Math.max(0, daysBetween(dayOf(pairedAt, timeZone), dayOf(now, timeZone))),
    nextMilestone: { kind, value, dueAt: toIso(reachedAt) },
  };
}

async function tapsByMonth(space: Space, uncounted: DayCounts[], thisMonth: Month): Promise<MonthTaps[]> {
  const months = new Map<Month, MonthTaps>();
  for (let month = monthOf(dayOf(space.pairedAt, space.timeZone)); month <= thisMonth; month = addMonths(month, 1))
    months.set(month, { month, you: 0, partner: 0 });
  for (const { month, userId, taps } of [
    ...(await countTapsByMonth(space)),
    ...uncounted.map((row) => ({ ...row, month: monthOf(row.day) })),
  ]) {
    const counts = months.get(month);
    if (counts) counts[userId === space.viewer.id ? 'you' : 'partner'] += taps;
  }
  return [...months.values()];
}

/** By the viewer's clock and calendar, as their timeline is. */
async function tapTimes(
  space: Space,
  firstDay: Day,
  nextFirstDay: Day,
): Promise<Pick<LookBack, 'busiestDay' | 'tapsByHour'>> {
  const { timeZone } = space.viewer.profile;
  const slots = await countTapsByQuarterHour(space, startOfDay(firstDay, timeZone), startOfDay(nextFirstDay, timeZone));
  const tapsByHour = Array<number>(24).fill(0);
  const tapsOnDay = new Map<Day, number>();
  for (const { at, taps } of slots) {
    const hour = hourOf(at, timeZone);
    const day = dayOf(at, timeZone);
    tapsByHour[hour] = (tapsByHour[hour] ?? 0) + taps;
    tapsOnDay.set(day, (tapsOnDay.get(day) ?? 0) + taps);
  }
  const [busiest] = [...tapsOnDay].sort(([, one], [, other]) => other - one);
  return { busiestDay: busiest ? { day: busiest[0], taps: busiest[1] } : null, tapsByHour };
}

async function lookBack(space: Space, taps: MonthTaps, counted: Day[], uncounted: DayCounts[]): Promise<LookBack> {
  const inMonth = { gte: `${taps.month}-01`, lt: `${addMonths(taps.month, 1)}-01` };
  const [first, after] = [addDays(inMonth.gte, -DAYS_APART), addDays(inMonth.lt, DAYS_APART)];
  const stored = await findDayCounts(space, first, after);
  const around = [...stored, ...uncounted.filter(({ day }) => first <= day && day < after)];
  if (around.reduce((sum, counts) => sum + counts.taps, 0) > MAX_TAPS_CHARTED)
    throw new Refusal('too_large', `A month of over ${MAX_TAPS_CHARTED.toLocaleString('en')} taps can't be charted.`);

  const activity = around.filter(({ day }) => monthOf(day) === taps.month);
  return {
    ...taps,
    messages: activity.reduce((sum, { messages }) => sum + messages, 0),
    memories: await space.records.memory.count({ where: { date: inMonth } }),
    daysCounted: counted.filter((day) => monthOf(day) === taps.month).length,
    ...(await tapTimes(space, inMonth.gte, inMonth.lt)),
  };
}

/** A month's totals go by couple days, as the streak does. */
export async function readAdvancedStats(space: Space, chosenMonth?: Month): Promise<AdvancedStats> {
  requirePremium(space.viewer, 'Charts come with Premium');
  const thisMonth = monthOf(dayOf(Date.now(), space.timeZone));
  const month = chosenMonth ?? thisMonth;
  const ledger = await requireLedger(space);
  const uncounted = ledger.partners.flatMap((partner) => ledger.activity.uncounted(partner));
  const months = await tapsByMonth(space, uncounted, thisMonth);
  const days = await readActiveDays(space.sql, ledger.activity);
  const counted = days.filter(({ actors }) => actors === BOTH_SEATS).map(({ day }) => dayNumbered(day));
  const chosen = months.find((counts) => counts.month === month) ?? { month, you: 0, partner: 0 };
  return {
    ...summarise(space, ledger),
    months,
    streaks: findRuns(days).reverse(),
    lookBack: await lookBack(space, chosen, counted, uncounted),
  };
}
