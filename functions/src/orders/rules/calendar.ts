import { DateTime } from 'luxon';

export function getCalendarDate(time: Date, timeZone: string): string {
  return DateTime.fromJSDate(time, { zone: timeZone }).toFormat('yyyy-MM-dd');
}

/** The first instant after `calendarDate` in `timeZone`. */
export function getEndOfDay(calendarDate: string, timeZone: string): Date {
  return DateTime.fromISO(calendarDate, { zone: timeZone })
    .plus({ days: 1 })
    .startOf('day')
    .toJSDate();
}
