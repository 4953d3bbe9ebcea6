import { dayOf, type Day, type Month } from '@/contract/days';
import { formatInstant, type DateStyle } from '@/services/device/format-instant';

import { useNow } from './use-now';
import { useProfileZone, useTimeZone } from './use-zone';

const WITH_YEAR: Partial<Record<DateStyle, DateStyle>> = { shortDate: 'mediumDate', weekdayDate: 'fullDate' };

/** A calendar date has no zone, so it reads the same for both partners. A year that is not `today`'s is named. */
export function formatDay(day: Day | Month, style: DateStyle, today: Day = day): string {
  const sameYear = day.slice(0, 4) === today.slice(0, 4);
  return formatInstant(day, sameYear ? style : (WITH_YEAR[style] ?? style), 'UTC');
}

/** The date where the device is, by the server's clock. */
export function useToday(): Day {
  return dayOf(useNow(), useTimeZone());
}

/** The date in the profile's zone, which is the latest that the server takes for a memory. */
export function useProfileToday(): Day {
  return dayOf(useNow(), useProfileZone());
}
