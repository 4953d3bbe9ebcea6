import { getCalendars, Weekday } from 'expo-localization';

/** From 0 for Sunday to 6 for Saturday. */
export function firstWeekday(): number {
  return (getCalendars()[0].firstWeekday ?? Weekday.MONDAY) - Weekday.SUNDAY;
}
