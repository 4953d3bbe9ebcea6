import { profileSchema } from '@/contract/requests';
import { useAppSelector } from '@/store/hooks';
import { selectUser } from '@/store/account/session';

type Instant = string | number;

const STYLES = {
  time: { hour: 'numeric', minute: '2-digit' },
  weekdayTime: { weekday: 'short', hour: 'numeric', minute: '2-digit' },
  date: { year: 'numeric', month: 'long', day: 'numeric' },
  mediumDate: { year: 'numeric', month: 'short', day: 'numeric' },
  shortDate: { month: 'short', day: 'numeric' },
  weekdayDate: { weekday: 'long', month: 'long', day: 'numeric' },
  month: { year: 'numeric', month: 'long' },
  shortMonth: { month: 'short' },
  weekday: { weekday: 'narrow' },
  hour: { hour: 'numeric' },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof STYLES;

// Making a formatter costs far more than using one.
const formatters = new Map<string, Intl.DateTimeFormat>();

/** In the device's own conventions, such as a 12- or 24-hour clock. */
export function formatInstant(instant: Instant, style: DateStyle, timeZone: string | undefined): string {
  const key = `${style} ${timeZone}`;
  const formatter = formatters.get(key) ?? new Intl.DateTimeFormat(undefined, { ...STYLES[style], timeZone });
  formatters.set(key, formatter);
  return formatter.format(new Date(instant));
}

/** A zone chosen on a newer device may be unknown to this one. */
export function isKnownZone(timeZone: string | undefined): boolean {
  return profileSchema.shape.timeZone.safeParse(timeZone).success;
}

/** Formats in the time zone of the user's profile. */
export function useDates(): Record<'time' | 'date' | 'mediumDate', (instant: Instant) => string> {
  const chosenZone = useAppSelector((state) => selectUser(state)?.timeZone);
  const timeZone = isKnownZone(chosenZone) ? chosenZone : undefined;
  return {
    time: (instant) => formatInstant(instant, 'time', timeZone),
    date: (instant) => formatInstant(instant, 'date', timeZone),
    mediumDate: (instant) => formatInstant(instant, 'mediumDate', timeZone),
  };
}
