/** A proleptic Gregorian date as YYYY-MM-DD. Dates sort as text. */
export type CalendarDate = string;

interface DateParts {
  year: number;
  /** 1 to 12. */
  month: number;
  day: number;
}

export const MIN_YEAR = 1;
export const MAX_YEAR = 9999;
export const DAYS_PER_WEEK = 7;
export const MONTHS_PER_YEAR = 12;

export const WEEKDAY_NAMES = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
];
export const MONTH_NAMES = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
];

const MS_PER_DAY = 86_400_000;

// date-fns computes in the local time zone, where a day can be skipped, so this module uses UTC.
function createUtcDate({ year, month, day }: DateParts): Date {
  const utcDate = new Date(0);
  utcDate.setUTCFullYear(year, month - 1, day);
  return utcDate;
}

export function getDateParts(date: CalendarDate): DateParts {
  const [year, month, day] = date.split('-').map(Number);
  return { year, month, day };
}

export function getDaysInMonth(year: number, month: number): number {
  return createUtcDate({ year, month: month + 1, day: 0 }).getUTCDate();
}

/** Clamps day to the month's end. Returns null when year is outside MIN_YEAR to MAX_YEAR. */
export function createDate({ year, month, day }: DateParts): CalendarDate | null {
  const isYearInRange = year >= MIN_YEAR && year <= MAX_YEAR;
  if (!isYearInRange) return null;
  const clampedDay = Math.min(day, getDaysInMonth(year, month));
  return [
    String(year).padStart(4, '0'),
    String(month).padStart(2, '0'),
    String(clampedDay).padStart(2, '0'),
  ].join('-');
}

/** Returns the number of days since 1970-01-01. */
export function toEpochDay(date: CalendarDate): number {
  return createUtcDate(getDateParts(date)).getTime() / MS_PER_DAY;
}

export function fromEpochDay(epochDay: number): CalendarDate | null {
  const utcDate = new Date(epochDay * MS_PER_DAY);
  return createDate({
    year: utcDate.getUTCFullYear(),
    month: utcDate.getUTCMonth() + 1,
    day: utcDate.getUTCDate(),
  });
}

/** Returns 0 for Sunday to 6 for Saturday. */
export function getWeekdayIndex(date: CalendarDate): number {
  return createUtcDate(getDateParts(date)).getUTCDay();
}

export function getWeekdayName(date: CalendarDate): string {
  return WEEKDAY_NAMES[getWeekdayIndex(date)];
}

export function getDayOfYear(date: CalendarDate): number {
  return toEpochDay(date) - toEpochDay(`${date.slice(0, 4)}-01-01`) + 1;
}

/** Returns text such as "Apr 10, 2027". */
export function formatDate(date: CalendarDate): string {
  const { year, month, day } = getDateParts(date);
  return `${MONTH_NAMES[month - 1].slice(0, 3)} ${day}, ${year}`;
}

/** Returns text such as "Sat, Apr 10, 2027". */
export function formatDateWithWeekday(date: CalendarDate): string {
  return `${getWeekdayName(date).slice(0, 3)}, ${formatDate(date)}`;
}
