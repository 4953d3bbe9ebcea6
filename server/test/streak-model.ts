import * as fc from 'fast-check';
import moment from 'moment-timezone';

const HOUR = 3_600_000;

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
  const dayNumber = (instant) => Date.parse(moment.tz(instant, timeZone).format('YYYY-MM-DD')) / (24 * HOUR);
  const acts = history.map(({ who, at }) => ({ who, day: dayNumber(at) }));
  const actors = (day) => [...new Set(acts.filter((act) => act.day === day).map(({ who }) => who))];
  const streakOn = (day) => (actors(day).length === 0 ? 0 : streakOn(day - 1) + actors(day).length - 1);
  const letter = (day) => ['-', actors(day)[0] === viewer ? 'y' : 'p', 'b'][actors(day).length];

  const today = dayNumber(now);
  // The number is what it was at the latest action; it only looks lapsed once a day has been silent since.
  const current = streakOn(Math.max(-1, ...acts.map(({ day }) => day)));
  return {
    current,
    best: Math.max(0, ...acts.map(({ day }) => streakOn(day))),
    lapsed: current > 0 && letter(today - 1) + letter(today) === '--',
    youToday: actors(today).includes(viewer),
    partnerToday: actors(today).some((who) => who !== viewer),
    week: [6, 5, 4, 3, 2, 1, 0].map((daysAgo) => letter(today - daysAgo)).join(''),
  };
}
