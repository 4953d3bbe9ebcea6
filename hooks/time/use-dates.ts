import { formatInstant, type Instant } from '@/services/device/format-instant';

import { useTimeZone } from './use-zone';

export { formatInstant };

/** Formats in the zone that the device is in. */
export function useDates(): Record<'date' | 'mediumDate', (instant: Instant) => string> {
  const timeZone = useTimeZone();
  return {
    date: (instant) => formatInstant(instant, 'date', timeZone),
    mediumDate: (instant) => formatInstant(instant, 'mediumDate', timeZone),
  };
}
