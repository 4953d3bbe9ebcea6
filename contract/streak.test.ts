import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { DAY_MS, HOUR_MS, addDays, dayNumber, dayOf, daySpanAt, hourOf, startOfDay } from './days';
import { streakReminders } from './reminders';
import { nextActiveDay, streakOn, streakSchema, turnOver } from './streak';

const zones = fc.constantFrom(...Intl.supportedValuesOf('timeZone'));
// Each starts a fortnight in which many zones have a day of 23 or 25 hours.
const firstDays = fc.constantFrom('2027-03-08', '2027-03-24', '2027-08-30', '2027-09-24', '2027-10-26');

/** As the first partner sees it, from the instants at which each acted. */
function streakAt(now, timeZone, ...actions) {
  const actorsOn = new Map();
  actions.forEach((instants, partner) => {
    for (const day of instants.filter((at) => at <= now).map((at) => dayNumber(dayOf(at, timeZone))))
      actorsOn.set(day, actorsOn.get(day) | (partner + 1));
  });
  const days = [];
  for (const [day, actors] of [...actorsOn].sort()) days.push(nextActiveDay(days.at(-1), day, actors));
  return streakOn(daySpanAt(now, timeZone), { days, best: 0 }, 1);
}

test('two people who each act on every day of their own calendar never lose the streak, in any two zones', () => {
  const timeOfDay = fc.oneof(fc.constantFrom(0, 1), fc.double({ min: 0, max: 1, noNaN: true }));
  const people = fc.record({ zone: zones, times: fc.array(timeOfDay, { minLength: 14, maxLength: 14 }) });
  const property = fc.property(firstDays, people, people, (firstDay, creator, joiner) => {
    const actions = [creator, joiner].map(({ zone, times }) =>
      times.map((time, index) => {
        const { start, end } = daySpanAt(startOfDay(addDays(firstDay, index), zone), zone);
        return start + Math.floor(time * (end - 1 - start));
      }),
    );
    let before = 0;
    for (let now = actions[0][0]; now <= actions[0].at(-1); now += 5 * HOUR_MS) {
      const { current, lapsed } = streakAt(now, creator.zone, ...actions);
      if (lapsed || current < before) return false;
      before = current;
    }
  });
  expect(fc.check(property, { seed: 10, numRuns: 300 }).counterexample).toBeNull();
});

test("a couple who have both left the couple's zone can be silent for one of its days while acting on each of their own", () => {
  const inLosAngeles = ['2027-01-11T08:00-08:00', '2027-01-12T18:00-08:00'].map(Date.parse);
  expect(streakAt(inLosAngeles[1], 'Europe/Berlin', inLosAngeles, inLosAngeles).silentDay).toBe('2027-01-12');
});

test('a device that turns days over alone says nothing that the server would contradict', () => {
  const start = Date.UTC(2027, 2, 20);
  const instants = fc.integer({ min: start, max: start + 12 * DAY_MS });
  const actions = fc.array(instants, { minLength: 4, maxLength: 16 });
  const property = fc.property(zones, actions, actions, instants, instants, (zone, yours, theirs, one, other) => {
    const [heardAt, now] = [Math.min(one, other), Math.max(one, other)];
    const heard = streakAt(heardAt, zone, yours, theirs);
    const assumed = streakSchema.parse(turnOver(turnOver(heard, (heardAt + now) / 2, zone), now, zone));
    const truth = streakAt(now, zone, yours, theirs);
    expect(assumed).toMatchObject({ current: heard.current, lapsed: heard.lapsed, dayEndsAt: truth.dayEndsAt });
    expect(truth.week).toMatch(
      new RegExp(assumed.week.replace(/[yp]/g, '[$&b]').replaceAll('?', '.').replace(/-$/, '.')),
    );
  });
  fc.assert(property, { seed: 11, numRuns: 200 });
});

test("a reminder falls in waking hours, within the couple's day and at least two hours before its end", () => {
  const property = fc.property(zones, zones, firstDays, fc.nat(13), (coupleZone, ownZone, firstDay, later) => {
    const dayEndsAt = new Date(startOfDay(addDays(firstDay, later), coupleZone)).toISOString();
    const reminders = streakReminders({ current: 3, partnerToday: true, dayEndsAt }, coupleZone, ownZone);
    expect(reminders).toHaveLength(2);
    for (const reminder of reminders) {
      expect(hourOf(reminder.at, ownZone)).toSatisfy((hour) => hour >= 9 && hour <= 20);
      expect(daySpanAt(reminder.at, coupleZone).end).toBe(reminder.dayEndsAt);
      expect(reminder.dayEndsAt - reminder.at).toBeGreaterThanOrEqual(2 * HOUR_MS);
    }
  });
  fc.assert(property, { seed: 12, numRuns: 300 });
});

test.each([
  ['neither has acted: today', {}, ['2027-01-11T21:00']],
  ['they have acted: tomorrow', { youToday: true }, ['2027-01-12T21:00']],
  ['only their partner has: both days', { partnerToday: true }, ['2027-01-11T21:00', '2027-01-12T21:00']],
  ['the streak has lapsed: never', { lapsed: true }, []],
  ['there is no streak: never', { current: 0 }, []],
])('Los Angeles is reminded of a Berlin day when %s', (_, state, expected) => {
  const streak = { current: 3, dayEndsAt: '2027-01-11T23:00:00.000Z', ...state };
  const reminders = streakReminders(streak, 'Europe/Berlin', 'America/Los_Angeles');
  expect(reminders.map(({ at }) => new Date(at).toISOString().slice(0, 16))).toEqual(expected);
});
