import { DAY_MS } from '@/contract/days';

import { Clock } from './clock';

const MINUTE = 60_000;
const YEAR = 365 * DAY_MS;

type Step = 'contact' | 'tap' | 'restart' | ['wait' | 'sleep' | 'set', number];

/** Plays the steps, makes contact again, and gives the tap's age. */
function ageAfter(steps: Step[]) {
  const now = { server: Date.parse('2027-01-10T23:50:00Z'), error: 0, steady: 0 };
  const source = { wall: () => now.server + now.error, steady: () => now.steady };
  let clock = new Clock(source);
  let stamp = clock.stamp();
  for (const step of steps) {
    if (step === 'contact') clock.sync(new Date(now.server).toISOString());
    else if (step === 'tap') stamp = clock.stamp();
    else if (step === 'restart') [clock, now.steady] = [Object.assign(new Clock(source), { offset: clock.offset }), 0];
    else if (step[0] === 'set') now.error += step[1];
    else [now.server, now.steady] = [now.server + step[1], now.steady + (step[0] === 'wait' ? step[1] : 0)];
  }
  return clock.ageOf(stamp);
}

describe.each([YEAR, -YEAR, 60 * MINUTE, -60 * MINUTE])('a phone clock moved by %d ms', (jump) => {
  const wait: Step = ['wait', 20 * MINUTE];
  const sleep: Step = ['sleep', 20 * MINUTE];
  const set: Step = ['set', jump];

  test.each<[string, Step[]]>([
    ['all along', [set, 'contact', 'tap', wait, 'contact']],
    ['before the tap, offline', ['contact', set, 'tap', wait, 'contact']],
    ['after the tap', ['contact', 'tap', set, wait, 'contact']],
    ['after the tap, on the same connection', ['contact', 'tap', set, wait]],
    ['after the tap, with the phone asleep', ['contact', 'tap', set, sleep, 'contact']],
    ['after the tap, with the app killed', ['contact', 'tap', 'restart', set, wait, 'contact']],
    ['before the tap, with the app killed', ['contact', set, 'tap', 'restart', sleep, 'contact']],
  ])('%s leaves the age right', (_when, steps) => {
    expect(ageAfter(steps)).toBe(20 * MINUTE);
  });
});

test('while the app runs, even a change smaller than the wait does no harm', () => {
  const age = ageAfter(['contact', 'tap', ['set', -5 * MINUTE], ['wait', 20 * MINUTE], 'contact']);
  expect(age).toBe(20 * MINUTE);
});
