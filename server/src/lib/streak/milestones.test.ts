import { expect, test } from 'vitest';

import { milestonesAt, nextMilestone, streakMilestonesPassed } from './milestones';

function reached(pairedAt, now, timeZone = 'UTC') {
  return milestonesAt(Date.parse(now), { pairedAt: Date.parse(pairedAt), timeZone }).reached.map(
    ({ kind, value, reachedAt }) => `${kind} ${value} ${new Date(reachedAt).toLocaleString('sv', { timeZone })}`,
  );
}

test('Month end: months fall on the last day of a shorter month', () => {
  expect(reached('2027-01-31T12:00Z', '2027-05-01')).toEqual([
    'week 1 2027-02-07 12:00:00',
    'month 1 2027-02-28 12:00:00',
    'month 2 2027-03-31 12:00:00',
    'month 3 2027-04-30 12:00:00',
  ]);
});

test('Month end: a leap day has its anniversary on 28 February, as a year only', () => {
  expect(reached('2028-02-29T12:00Z', '2029-03-01').slice(-2)).toEqual([
    'month 11 2029-01-29 12:00:00',
    'year 1 2029-02-28 12:00:00',
  ]);
});

test("months are the couple's, through a clock change", () => {
  expect(reached('2027-02-28T23:30Z', '2027-04-02', 'Europe/Berlin').at(-1)).toBe('month 1 2027-04-01 00:30:00');
});

test('a mended streak passes every milestone on its way, and a repeated one passes none', () => {
  const days = Array.from({ length: 31 }, (_, index) => ({ day: 100 + index, actors: 3, streak: index + 1 }));
  expect(streakMilestonesPassed(6, days)).toEqual([
    { value: 7, day: 106 },
    { value: 30, day: 129 },
  ]);
  expect(streakMilestonesPassed(30, days)).toEqual([]);
});

test.each([
  ['6 and today counted', { current: 6, best: 6, youToday: true, partnerToday: true }, 'streak 7 2027-01-21'],
  ['6 and today open', { current: 6, best: 6, youToday: true }, 'streak 7 2027-01-20'],
  ['6, lapsed', { current: 6, best: 6, lapsed: true }, 'month 1 2027-02-01'],
  ['6, after an earlier 7', { current: 6, best: 7 }, 'month 1 2027-02-01'],
  ['0', { current: 0, best: 0 }, 'month 1 2027-02-01'],
])('the next milestone is the sooner one, with a streak of %s', (_, streak, expected) => {
  const pairing = { pairedAt: Date.parse('2027-01-01T12:00Z'), timeZone: 'UTC' };
  const { kind, value, reachedAt } = nextMilestone(Date.parse('2027-01-20T12:00Z'), pairing, streak);
  expect(`${kind} ${value} ${new Date(reachedAt).toISOString().slice(0, 10)}`).toBe(expected);
});
