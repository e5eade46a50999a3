import {
  createDate,
  DAYS_PER_WEEK,
  fromEpochDay,
  getDateParts,
  getWeekdayIndex,
  MONTHS_PER_YEAR,
  toEpochDay,
  type CalendarDate,
} from './calendarDate';

const WEEKDAYS_PER_WEEK = 5;

/** "weekdays" are Monday to Friday. */
export type DateUnit = 'days' | 'weekdays' | 'weeks' | 'months' | 'years';

/** The span from the earlier date to the later one, which is excluded. No field is negative. */
interface DateDifference {
  /** True when the end date precedes the start date. */
  isReversed: boolean;
  totalDays: number;
  years: number;
  months: number;
  days: number;
  weekdayCount: number;
}

/** dayIndex counts days from any Sunday, in either direction. */
function isWeekday(dayIndex: number): boolean {
  const weekdayIndex = ((dayIndex % DAYS_PER_WEEK) + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  return weekdayIndex >= 1 && weekdayIndex <= WEEKDAYS_PER_WEEK;
}

function countWeekdays(startDate: CalendarDate, dayCount: number): number {
  const startIndex = getWeekdayIndex(startDate);
  const remainingDays = Array.from(
    { length: dayCount % DAYS_PER_WEEK },
    (_, offset) => startIndex + offset,
  );
  return (
    Math.floor(dayCount / DAYS_PER_WEEK) * WEEKDAYS_PER_WEEK +
    remainingDays.filter(isWeekday).length
  );
}

/** Returns the signed number of calendar days that weekdayCount weekdays span from startDate. */
function convertWeekdaysToDays(startDate: CalendarDate, weekdayCount: number): number {
  if (weekdayCount === 0) return 0;
  const direction = Math.sign(weekdayCount);
  const startIndex = getWeekdayIndex(startDate);
  // At least one weekday is left to step through, so the result never falls on a weekend.
  const fullWeekCount = Math.floor((Math.abs(weekdayCount) - 1) / WEEKDAYS_PER_WEEK);
  let remainingCount = ((Math.abs(weekdayCount) - 1) % WEEKDAYS_PER_WEEK) + 1;
  let dayOffset = 0;
  while (remainingCount > 0) {
    dayOffset += direction;
    if (isWeekday(startIndex + dayOffset)) remainingCount -= 1;
  }
  return direction * fullWeekCount * DAYS_PER_WEEK + dayOffset;
}

function getMonthIndex(date: CalendarDate): number {
  const { year, month } = getDateParts(date);
  return year * MONTHS_PER_YEAR + month - 1;
}

function addMonths(date: CalendarDate, monthCount: number): CalendarDate | null {
  const monthIndex = getMonthIndex(date) + monthCount;
  return createDate({
    year: Math.floor(monthIndex / MONTHS_PER_YEAR),
    month: (monthIndex % MONTHS_PER_YEAR) + 1,
    day: getDateParts(date).day,
  });
}

/** amount is an integer of either sign. Month ends clamp. Returns null outside years 1 to 9999. */
export function addToDate(date: CalendarDate, amount: number, unit: DateUnit): CalendarDate | null {
  if (!Number.isInteger(amount)) throw new RangeError(`amount must be an integer, got ${amount}`);
  switch (unit) {
    case 'days':
      return fromEpochDay(toEpochDay(date) + amount);
    case 'weekdays':
      return addToDate(date, convertWeekdaysToDays(date, amount), 'days');
    case 'weeks':
      return addToDate(date, amount * DAYS_PER_WEEK, 'days');
    case 'months':
      return addMonths(date, amount);
    case 'years':
      return addMonths(date, amount * MONTHS_PER_YEAR);
  }
}

/** Whole months are added to the earlier date once, clamped to the month's end; days are the rest. */
export function calculateDateDifference(
  startDate: CalendarDate,
  endDate: CalendarDate,
): DateDifference {
  if (endDate < startDate)
    return { ...calculateDateDifference(endDate, startDate), isReversed: true };

  const calendarMonthCount = getMonthIndex(endDate) - getMonthIndex(startDate);
  const isLastMonthPartial = (addMonths(startDate, calendarMonthCount) ?? endDate) > endDate;
  const monthCount = isLastMonthPartial ? calendarMonthCount - 1 : calendarMonthCount;
  const totalDays = toEpochDay(endDate) - toEpochDay(startDate);
  return {
    isReversed: false,
    totalDays,
    years: Math.floor(monthCount / MONTHS_PER_YEAR),
    months: monthCount % MONTHS_PER_YEAR,
    days: toEpochDay(endDate) - toEpochDay(addMonths(startDate, monthCount) ?? startDate),
    weekdayCount: countWeekdays(startDate, totalDays),
  };
}
