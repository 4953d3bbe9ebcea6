import { t } from 'i18next';

import { HOUR_MS, MINUTE_MS, dayOf, daysBetween } from '@/contract/days';
import { formatInstant, type Instant } from '@/services/device/format-instant';

import { formatDay } from './use-days';
import { useNow } from './use-now';
import { useTimeZone } from './use-zone';

export type RelativeDates = {
  /** "today at 3:00 PM", "tomorrow at 3:00 PM", "Jan 5 at 3:00 PM". */
  when(instant: Instant): string;
  /** As `when`, but today's are only a time. */
  stamp(instant: Instant): string;
  /** "just now", "20 min ago", "yesterday at 2:40 PM", "3 days ago". */
  age(instant: Instant): string;
  /** For the end of a day under way: "3:00 PM tomorrow", "midnight today". */
  deadline(instant: Instant): string;
};

const NEAR_DAYS = ['yesterday', 'today', 'tomorrow'] as const;
/** Last night is still counted in hours the next morning. */
const COUNTED_IN_HOURS_MS = 12 * HOUR_MS;

export function relativeDates(now: number, timeZone: string): RelativeDates {
  const today = dayOf(now, timeZone);
  const dateOf = (instant: Instant): string => dayOf(new Date(instant).getTime(), timeZone);
  const timeOf = (instant: Instant): string => formatInstant(instant, 'time', timeZone);

  function when(instant: Instant): string {
    const day = dateOf(instant);
    const near = NEAR_DAYS[daysBetween(today, day) + 1];
    const time = timeOf(instant);
    return near ? t(`time.${near}`, { time }) : t('time.onDate', { date: formatDay(day, 'shortDate', today), time });
  }

  function age(instant: Instant): string {
    const ageMs = now - new Date(instant).getTime();
    const days = daysBetween(dateOf(instant), today);
    if (ageMs < MINUTE_MS) return t('time.justNow');
    if (ageMs < HOUR_MS) return t('time.minutesAgo', { count: Math.floor(ageMs / MINUTE_MS) });
    if (ageMs < COUNTED_IN_HOURS_MS || days === 0) return t('time.hoursAgo', { count: Math.floor(ageMs / HOUR_MS) });
    return days === 1 ? when(instant) : t('time.daysAgo', { count: days });
  }

  function deadline(instant: Instant): string {
    const lastDay = dateOf(new Date(instant).getTime() - 1);
    const time = lastDay === dateOf(instant) ? timeOf(instant) : t('time.midnight');
    return t(lastDay > today ? 'time.deadline.tomorrow' : 'time.deadline.today', { time });
  }

  return { when, age, deadline, stamp: (instant) => (dateOf(instant) === today ? timeOf(instant) : when(instant)) };
}

/** In the zone that the device is in, and worded afresh each minute. */
export function useRelativeDates(): RelativeDates {
  return relativeDates(useNow(), useTimeZone());
}
