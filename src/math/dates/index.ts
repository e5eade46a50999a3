export {
  createDate,
  DAYS_PER_WEEK,
  formatDate,
  formatDateWithWeekday,
  getDateParts,
  getDayOfYear,
  getDaysInMonth,
  getWeekdayIndex,
  getWeekdayName,
  MAX_YEAR,
  MIN_YEAR,
  MONTH_NAMES,
  WEEKDAY_NAMES,
  type CalendarDate,
} from './calendarDate';
export { addToDate, calculateDateDifference, type DateUnit } from './dateArithmetic';
