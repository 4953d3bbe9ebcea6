import { wallClock } from '@/contract/zones';

export type Instant = string | number;

const STYLES = {
  time: { hour: 'numeric', minute: '2-digit' },
  weekdayTime: { weekday: 'short', hour: 'numeric', minute: '2-digit' },
  date: { year: 'numeric', month: 'long', day: 'numeric' },
  mediumDate: { year: 'numeric', month: 'short', day: 'numeric' },
  shortDate: { month: 'short', day: 'numeric' },
  weekdayDate: { weekday: 'long', month: 'long', day: 'numeric' },
  fullDate: { weekday: 'long', year: 'numeric', month: 'long', day: 'numeric' },
  month: { year: 'numeric', month: 'long' },
  shortMonth: { month: 'short' },
  weekday: { weekday: 'narrow' },
  weekdayName: { weekday: 'long' },
  hour: { hour: 'numeric' },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof STYLES;

// The app's months and figures are Gregorian and Latin, and a runtime's zone rules may be old.
const EVERYWHERE = { calendar: 'gregory', numberingSystem: 'latn', timeZone: 'UTC' };

// Making a formatter costs far more than using one.
const formatters: Partial<Record<DateStyle, Intl.DateTimeFormat>> = {};

/** In the device's own conventions, such as a 12- or 24-hour clock. */
export function formatInstant(instant: Instant, style: DateStyle, timeZone: string): string {
  formatters[style] ??= new Intl.DateTimeFormat(undefined, { ...STYLES[style], ...EVERYWHERE });
  return formatters[style].format(wallClock(new Date(instant).getTime(), timeZone));
}
