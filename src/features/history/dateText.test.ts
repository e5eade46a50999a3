import { formatDay, formatTime } from './dateText';

it.each([
  ['2027-01-10', 'Today', 'Jan 10'],
  ['2027-01-09', 'Yesterday', 'Jan 9'],
  ['2027-01-08', 'Friday', 'Jan 8'],
  ['2026-12-31', 'Thursday', 'Dec 31, 2026'],
  ['2027-01-11', 'Monday', 'Jan 11'],
  ['malformed', 'Unknown date', ''],
])('names %s as %s on 2027-01-10', (dayKey, name, date) => {
  expect(formatDay(dayKey, '2027-01-10')).toEqual({ name, date });
});

it.each([
  [false, '6:14 PM'],
  [true, '18:14'],
])('formats a time with uses24HourClock %s', (uses24HourClock, expectedText) => {
  expect(formatTime(new Date(2027, 0, 9, 18, 14).toISOString(), uses24HourClock)).toBe(
    expectedText,
  );
});
