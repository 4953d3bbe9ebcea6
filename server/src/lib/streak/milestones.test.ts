import { expect, test } from 'vitest';

import { milestonesAt, streakMilestonesPassed } from './milestones';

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
  expect(streakMilestonesPassed(6, 31, 0).map(({ value }) => value)).toEqual([7, 30]);
  expect(streakMilestonesPassed(7, 7, 0)).toEqual([]);
});
