import { getCalendarDate, getEndOfDay } from './calendar';

test.each([
  ['2030-03-30', 'Europe/Paris', '2030-03-30T23:00:00Z'],
  ['2030-03-31', 'Europe/Paris', '2030-03-31T22:00:00Z'], // 23 hours
  ['2030-10-27', 'Europe/Paris', '2030-10-27T23:00:00Z'], // 25 hours
  ['2030-03-12', 'Pacific/Honolulu', '2030-03-13T10:00:00Z'],
  ['2030-03-12', 'Pacific/Kiritimati', '2030-03-12T10:00:00Z'],
  ['2030-03-12', 'Asia/Kathmandu', '2030-03-12T18:15:00Z'],
  ['2024-09-07', 'America/Santiago', '2024-09-08T04:00:00Z'], // the next midnight is skipped
  ['2024-09-08', 'America/Santiago', '2024-09-09T03:00:00Z'], // the day starts at 01:00
  ['2024-04-06', 'America/Santiago', '2024-04-07T04:00:00Z'], // 23:00 occurs twice
  ['2024-11-02', 'America/Havana', '2024-11-03T04:00:00Z'], // the next midnight occurs twice
])('%s in %s ends at %s', (calendarDate, timeZone, expectedInstant) => {
  const endOfDay = getEndOfDay(calendarDate, timeZone);

  expect(endOfDay).toEqual(new Date(expectedInstant));
  expect(getCalendarDate(new Date(endOfDay.getTime() - 1), timeZone)).toBe(calendarDate);
});
