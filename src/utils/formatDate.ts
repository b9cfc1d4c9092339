import type { Locale } from '@paraphe/schema';

const DATE_STYLES = {
  short: { day: 'numeric', month: 'short' },
  medium: { day: 'numeric', month: 'short', year: 'numeric' },
  long: { day: 'numeric', month: 'long', year: 'numeric' },
  weekday: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;

const LANGUAGE_TAGS: Record<Locale, string> = { en: 'en-GB', fr: 'fr-FR' };

// Constructing an Intl.DateTimeFormat costs far more than formatting with it.
const dateFormats = new Map<string, Intl.DateTimeFormat>();

function getDateFormat(locale: Locale, style: DateStyle): Intl.DateTimeFormat {
  const key = `${locale}/${style}`;
  const dateFormat =
    dateFormats.get(key) ??
    new Intl.DateTimeFormat(LANGUAGE_TAGS[locale], { ...DATE_STYLES[style], timeZone: 'UTC' });
  dateFormats.set(key, dateFormat);
  return dateFormat;
}

/** Formats a `YYYY-MM-DD` date. The result is the same in every time zone. */
export function formatDate(calendarDate: string, locale: Locale, style: DateStyle): string {
  const text = getDateFormat(locale, style).format(new Date(calendarDate)).replace(',', '');
  const capitalised = text.charAt(0).toUpperCase() + text.slice(1);
  return locale === 'fr' ? capitalised.replace(/\b1(?=\s)/, '1er') : capitalised;
}

function toLocalIsoString(instant: string | number): string {
  const date = new Date(instant);
  return new Date(date.getTime() - date.getTimezoneOffset() * 60_000).toISOString();
}

/** Returns `YYYY-MM-DD` in the device's time zone. */
export function getLocalDate(instant: string | number): string {
  return toLocalIsoString(instant).slice(0, 10);
}

/** Returns the day and the month, with the year unless it is the current one. */
export function formatShortDate(calendarDate: string, locale: Locale): string {
  const isCurrentYear = calendarDate.slice(0, 4) === getLocalDate(Date.now()).slice(0, 4);
  return formatDate(calendarDate, locale, isCurrentYear ? 'short' : 'medium');
}

/** Returns `HH:mm` in the device's time zone. */
export function formatTime(instant: string | number): string {
  return toLocalIsoString(instant).slice(11, 16);
}
