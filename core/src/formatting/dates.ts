export const NEW_YORK_TIME_ZONE = 'America/New_York';

const DATE_STYLES = {
  time: { hour: 'numeric', minute: '2-digit' },
  weekday: { weekday: 'long' },
  weekdayMonthDay: { weekday: 'long', month: 'short', day: 'numeric' },
  monthDay: { month: 'short', day: 'numeric' },
  monthDayTime: { month: 'short', day: 'numeric', hour: 'numeric', minute: '2-digit' },
  monthDayYear: { month: 'short', day: 'numeric', year: 'numeric' },
  monthYear: { month: 'short', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

// Constructing a formatter costs far more than using one, and charts format on every frame.
const formatters = new Map<string, Intl.DateTimeFormat>();

/** Formats a point in time in `timeZone`, which defaults to the device's. */
export function formatInstant(instant: string | Date, style: DateStyle, timeZone?: string): string {
  const key = `${style} ${timeZone}`;
  const formatter =
    formatters.get(key) ?? new Intl.DateTimeFormat('en-US', { ...DATE_STYLES[style], timeZone });
  formatters.set(key, formatter);
  return formatter.format(new Date(instant));
}

/** Formats a `YYYY-MM-DD` date as the same day in every time zone. */
export function formatCalendarDate(date: string, style: DateStyle): string {
  return formatInstant(date, style, 'UTC');
}

/** `9:40 AM ET` */
export function formatEasternInstant(instant: string | Date, style: DateStyle): string {
  return `${formatInstant(instant, style, NEW_YORK_TIME_ZONE)} ET`;
}
