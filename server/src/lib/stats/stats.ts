import { addMonths, dayOf, daysBetween, monthOf, startOfDay, type Day, type Month } from '@couples/contract/days';
import type { AdvancedStats, Stats } from '@couples/contract/replies';
import { tzOffset, tzScan } from '@date-fns/tz';

import { requirePremium } from '../accounts/premium';
import { milestonesAt } from '../streak/milestones';
import { noAccess, type Space } from '../space/access';
import { countTapsByMonth, findDayCounts, countTapsByQuarterHour } from '../space/tallies';
import { countedDays, type DayCounts } from '../space/activity';
import { readLedger, type Ledger } from '../space/ledger';
import { findRuns } from '../streak/streak';
import { toIso } from '../values';

type MonthTaps = AdvancedStats['months'][number];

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
  const { current, best } = ledger.activity.streakFor(viewer.id, now);
  const { kind, value, reachedAt } = milestonesAt(now, space).next;
  return {
    currentStreak: current,
    bestStreak: best,
    totalTaps: ledger.tapCount,
    daysTogether: Math.max(0, daysBetween(dayOf(pairedAt, timeZone), dayOf(now, timeZone))),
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

async function tapsByHour(space: Space, firstDay: Day, nextFirstDay: Day): Promise<number[]> {
  const start = new Date(startOfDay(firstDay, space.timeZone));
  const end = new Date(startOfDay(nextFirstDay, space.timeZone));
  const { timeZone } = space.viewer.profile;
  const firstOffset = tzOffset(timeZone, start);
  const clockChanges = tzScan(timeZone, { start, end });

  const hours = Array<number>(24).fill(0);
  for (const { at, taps } of await countTapsByQuarterHour(space, start.getTime(), end.getTime())) {
    const offset = clockChanges.findLast(({ date }) => date.getTime() <= at)?.offset ?? firstOffset;
    const hour = new Date(at + offset * 60_000).getUTCHours();
    hours[hour] = (hours[hour] ?? 0) + taps;
  }
  return hours;
}

async function lookBack(
  space: Space,
  taps: MonthTaps,
  counted: Day[],
  uncounted: DayCounts[],
): Promise<AdvancedStats['lookBack']> {
  const inMonth = { gte: `${taps.month}-01`, lt: `${addMonths(taps.month, 1)}-01` };
  const stored = await findDayCounts(space, inMonth.gte, inMonth.lt);
  const activity = [...stored, ...uncounted.filter(({ day }) => monthOf(day) === taps.month)];
  const tapsOnDay = new Map<Day, number>();
  for (const row of activity) tapsOnDay.set(row.day, (tapsOnDay.get(row.day) ?? 0) + row.taps);
  const [busiest] = [...tapsOnDay].sort(([, one], [, other]) => other - one);

  return {
    ...taps,
    messages: activity.reduce((sum, { messages }) => sum + messages, 0),
    memories: await space.records.memory.count({ where: { date: inMonth } }),
    daysCounted: counted.filter((day) => monthOf(day) === taps.month).length,
    busiestDay: busiest?.[1] ? { day: busiest[0], taps: busiest[1] } : null,
    tapsByHour: await tapsByHour(space, inMonth.gte, inMonth.lt),
  };
}

/** Months and days are the couple's, as the streak's are; hours are the viewer's. */
export async function readAdvancedStats(space: Space, chosenMonth?: Month): Promise<AdvancedStats> {
  requirePremium(space.viewer, 'Charts come with Premium');
  const thisMonth = monthOf(dayOf(Date.now(), space.timeZone));
  const month = chosenMonth ?? thisMonth;
  const ledger = await requireLedger(space);
  const uncounted = ledger.partners.flatMap((partner) => ledger.activity.uncounted(partner));
  const months = await tapsByMonth(space, uncounted, thisMonth);
  const counted = await countedDays(space.sql, space.coupleId);
  const chosen = months.find((counts) => counts.month === month) ?? { month, you: 0, partner: 0 };
  return {
    ...summarise(space, ledger),
    months,
    streaks: findRuns(counted).reverse(),
    lookBack: await lookBack(space, chosen, counted, uncounted),
  };
}
