// The build with ten years of rules, which is 10 KB compressed. Both ends use it, so they agree beyond its range too.
import moment from 'moment-timezone/builds/moment-timezone-with-data-10-year-range';

/** The zone's name as the database spells it, from the name in any case. */
export function zoneNamed(name: string): string | undefined {
  return moment.tz.zone(name)?.name;
}

export function isKnownZone(name: string): boolean {
  return zoneNamed(name) !== undefined;
}

/** How far the zone's clocks are ahead of UTC. A zone that is newer than this build's data is taken for UTC. */
export function offsetMs(instant: number, timeZone: string): number {
  const minutesBehind = moment.tz.zone(timeZone)?.utcOffset(instant) ?? 0;
  return Math.round(-minutesBehind * 60_000);
}

/** A date whose UTC fields are what a clock in the zone shows. */
export function wallClock(instant: number, timeZone: string): Date {
  return new Date(instant + offsetMs(instant, timeZone));
}

/** The same time of day in the zone, on a later date. A month that lacks the date gives its last. */
export function addToCalendar(instant: number, timeZone: string, span: { weeks: number } | { months: number }): number {
  return moment.tz(instant, timeZone).add(span).valueOf();
}
