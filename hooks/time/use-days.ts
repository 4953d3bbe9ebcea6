import { dayOf, type Day, type Month } from '@/contract/days';
import { useAppSelector } from '@/store/hooks';
import { selectUser } from '@/store/account/session';

import { formatInstant } from './use-dates';
import { useNow } from './use-now';

/** A calendar date has no zone, so it reads the same for both partners. */
export function formatDay(day: Day | Month, style: Parameters<typeof formatInstant>[1]): string {
  return formatInstant(day, style, 'UTC');
}

export function useTimeZone(): string {
  return useAppSelector((state) => selectUser(state)?.timeZone ?? 'UTC');
}

/** The user's own date, by the server's clock. */
export function useToday(): Day {
  return dayOf(useNow(), useTimeZone());
}
