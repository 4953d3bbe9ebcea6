import { useAppSelector } from '@/store/hooks';
import { selectUser } from '@/store/session';

type Instant = string | number;

const STYLES = {
  time: { hour: 'numeric', minute: '2-digit' },
  date: { year: 'numeric', month: 'long', day: 'numeric' },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;

// Making a formatter costs far more than using one.
const formatters = new Map<string, Intl.DateTimeFormat>();

/** In the device's own conventions, such as a 12- or 24-hour clock. */
export function formatInstant(instant: Instant, style: keyof typeof STYLES, timeZone: string | undefined): string {
  const key = `${style} ${timeZone}`;
  const formatter = formatters.get(key) ?? new Intl.DateTimeFormat(undefined, { ...STYLES[style], timeZone });
  formatters.set(key, formatter);
  return formatter.format(new Date(instant));
}

/** Formats in the time zone of the user's profile. */
export function useDates(): Record<keyof typeof STYLES, (instant: Instant) => string> {
  const timeZone = useAppSelector((state) => selectUser(state)?.timeZone);
  return {
    time: (instant) => formatInstant(instant, 'time', timeZone),
    date: (instant) => formatInstant(instant, 'date', timeZone),
  };
}
