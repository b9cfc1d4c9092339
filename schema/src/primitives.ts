import { z } from 'zod';

const DAY_MS = 86_400_000;

export const idSchema = z.guid('expected a UUID').toLowerCase();

/** `YYYY-MM-DD`, independent of any time zone. */
export const calendarDateSchema = z.iso.date('expected a calendar date as YYYY-MM-DD');

/** ISO 8601 in UTC. */
export const instantSchema = z.iso.datetime();

export const currencySchema = z
  .string()
  .trim()
  .regex(/^[A-Za-z]{3}$/, 'expected a three-letter ISO 4217 code')
  .toUpperCase();

export const localeSchema = z.enum(['en', 'fr']);
export type Locale = z.infer<typeof localeSchema>;

export const emptyObjectSchema = z.object({});

export function addDays(calendarDate: string, dayCount: number): string {
  return new Date(Date.parse(calendarDate) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

export function countDaysBetween(fromDate: string, toDate: string): number {
  return (Date.parse(toDate) - Date.parse(fromDate)) / DAY_MS;
}
