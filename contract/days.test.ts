import * as fc from 'fast-check';
import moment from 'moment-timezone';
import { expect, test } from 'vitest';

import { addMonths, daySpanAt, daysOfMonth, startOfDay } from './days';

const wallDay = (instant, timeZone) => moment.tz(instant, timeZone).format('YYYY-MM-DD');

function expectTrueSpan(instant, zone) {
  const { day, start, end } = daySpanAt(instant, zone);
  expect([instant, start, end - 1].map((time) => wallDay(time, zone))).toEqual([day, day, day]);
  expect([start - 1, end].map((time) => wallDay(time, zone))).not.toContain(day);
}

test('a day span runs from midnight to midnight in every zone', () => {
  const instants = fc.integer({ min: Date.UTC(2026, 0), max: Date.UTC(2030, 0) });
  fc.assert(fc.property(instants, fc.constantFrom(...Intl.supportedValuesOf('timeZone')), expectTrueSpan), {
    seed: 1,
    numRuns: 500,
  });
});

test.each(['America/Havana', 'America/Santiago', 'Asia/Beirut', 'Atlantic/Azores', 'Australia/Lord_Howe'])(
  'every day of a year is right in %s, where clocks change around midnight or by half an hour',
  (zone) => {
    for (let day = 1; day <= 365; day += 1) expectTrueSpan(Date.UTC(2027, 0, day, 15), zone);
  },
);

test('October has 31 dates, and the last has 25 hours in Berlin', () => {
  expect(new Set(daysOfMonth('2027-10')).size).toBe(31);
  expect(startOfDay('2027-11-01', 'Europe/Berlin') - startOfDay('2027-10-31', 'Europe/Berlin')).toBe(25 * 3_600_000);
});

test('months roll over the year', () => {
  expect([addMonths('2027-12', 1), addMonths('2027-01', -1)]).toEqual(['2028-01', '2026-12']);
});
