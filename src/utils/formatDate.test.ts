import { formatDate, formatShortDate, formatTime, getLocalDate } from './formatDate';

afterEach(() => jest.useRealTimers());

test.each([
  ['2027-01-06', 'long', '6 January 2027', '6 janvier 2027'],
  ['2027-03-01', 'long', '1 March 2027', '1er mars 2027'],
  ['2027-03-01', 'weekday', 'Monday 1 March 2027', 'Lundi 1er mars 2027'],
  ['2027-01-11', 'short', '11 Jan', '11 janv.'],
  ['2026-12-31', 'medium', '31 Dec 2026', '31 déc. 2026'],
] as const)('formats %s in style %s as %s and %s', (date, style, english, french) => {
  expect(formatDate(date, 'en', style)).toBe(english);
  expect(formatDate(date, 'fr', style)).toBe(french);
});

test('adds the year to a short date outside the current year', () => {
  jest.useFakeTimers({ now: new Date(2027, 0, 7) });
  expect(formatShortDate('2027-01-06', 'en')).toBe('6 Jan');
  expect(formatShortDate('2028-01-06', 'en')).toBe('6 Jan 2028');
});

test('reads the date and time of an instant in the local time zone', () => {
  const instant = new Date(2027, 0, 7, 0, 5).toISOString();
  expect([getLocalDate(instant), formatTime(instant)]).toEqual(['2027-01-07', '00:05']);
});
