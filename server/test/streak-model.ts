import * as fc from 'fast-check';

const HOUR = 3_600_000;
const formats = new Map();

export function actionsArbitrary(maxLength) {
  const hours = (most) => fc.integer({ min: 0, max: most * 4 }).map((quarters) => (quarters * HOUR) / 4);
  const action = fc.record({
    who: fc.constantFrom('a', 'b'),
    waitMs: fc.oneof({ arbitrary: hours(10), weight: 12 }, hours(70)),
    ageMs: fc.oneof({ arbitrary: fc.constant(0), weight: 4 }, hours(90)),
  });
  return fc.array(action, { minLength: maxLength / 2, maxLength });
}

/** The streak by the rules in words, from the whole history, sharing no code with the product. */
export function recount(history, viewer, now, timeZone) {
  if (!formats.has(timeZone)) formats.set(timeZone, new Intl.DateTimeFormat('sv', { timeZone }));
  const dayNumber = (instant) => Date.parse(formats.get(timeZone).format(instant)) / (24 * HOUR);
  const acts = history.map(({ who, at }) => ({ who, day: dayNumber(at) }));
  const acted = (who, day) => acts.some((act) => act.who === who && act.day === day);
  const runEndingOn = (day) => (acted('a', day) && acted('b', day) ? 1 + runEndingOn(day - 1) : 0);
  const runAliveOn = (day) => runEndingOn(day) || runEndingOn(day - 1);

  const today = dayNumber(now);
  // The number is what it was at the latest action; it only looks lapsed once a day has been missed since.
  const current = runAliveOn(Math.max(-1, ...acts.map(({ day }) => day)));
  return {
    current,
    best: Math.max(0, ...acts.map(({ day }) => runEndingOn(day))),
    lapsed: current > 0 && runAliveOn(today) === 0,
    youToday: acted(viewer, today),
    partnerToday: acted(viewer === 'a' ? 'b' : 'a', today),
  };
}
