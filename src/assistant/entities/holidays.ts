import { DAYS_PER_WEEK, getWeekdayIndex, createDate } from '../../math/dates';

interface MonthDay {
  month: number;
  day: number;
}

interface Holiday {
  /** Regular expression source, for lower-case text. */
  namePattern: string;
  getMonthDay: (year: number) => MonthDay;
}

const SUNDAY = 0;
const MONDAY = 1;
const THURSDAY = 4;

function defineFixedHoliday(namePattern: string, month: number, day: number): Holiday {
  return { namePattern, getMonthDay: () => ({ month, day }) };
}

/** The holiday is the first weekdayIndex on or after earliestDay. */
function defineWeekdayHoliday(
  namePattern: string,
  month: number,
  earliestDay: number,
  weekdayIndex: number,
): Holiday {
  function getMonthDay(year: number): MonthDay {
    const earliestDate = createDate({ year, month, day: earliestDay });
    const earliestWeekday = earliestDate === null ? 0 : getWeekdayIndex(earliestDate);
    const dayOffset = (weekdayIndex - earliestWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
    return { month, day: earliestDay + dayOffset };
  }
  return { namePattern, getMonthDay };
}

/** Gauss's algorithm for Western Easter, in Lichtenberg's form. */
function getEasterMonthDay(year: number): MonthDay {
  const century = Math.floor(year / 100);
  const solarShift = Math.floor((3 * century + 3) / 4);
  const lunarShift = 15 + solarShift - Math.floor((8 * century + 13) / 25);
  const metonicYear = year % 19;
  const moonOffset = (19 * metonicYear + lunarShift) % 30;
  const correction = Math.floor((moonOffset + Math.floor(metonicYear / 11)) / 29);
  const fullMoonMarchDay = 21 + moonOffset - correction;
  const firstMarchSunday = 7 - ((year + Math.floor(year / 4) + 2 - solarShift) % 7);
  const marchDay = fullMoonMarchDay + 7 - ((fullMoonMarchDay - firstMarchSunday) % 7);
  return marchDay > 31 ? { month: 4, day: marchDay - 31 } : { month: 3, day: marchDay };
}

/** United States dates. A name precedes any name that it extends. */
export const HOLIDAYS: readonly Holiday[] = [
  defineFixedHoliday('(?:christmas|xmas) eve', 12, 24),
  defineFixedHoliday('(?:christmas|xmas)(?: day)?', 12, 25),
  defineFixedHoliday('boxing day', 12, 26),
  defineFixedHoliday("new year'?s? eve|nye", 12, 31),
  defineFixedHoliday("new year'?s?(?: day)?", 1, 1),
  defineFixedHoliday("valentine'?s?(?: day)?", 2, 14),
  defineFixedHoliday("(?:st\\.?|saint) (?:patrick|paddy)'?s(?: day)?", 3, 17),
  defineFixedHoliday("april fool'?s'?(?: day)?", 4, 1),
  defineFixedHoliday('juneteenth', 6, 19),
  defineFixedHoliday('independence day', 7, 4),
  defineFixedHoliday('halloween', 10, 31),
  defineFixedHoliday("veteran'?s'? day", 11, 11),
  defineWeekdayHoliday('(?:mlk|martin luther king) day', 1, 15, MONDAY),
  defineWeekdayHoliday("president'?s'? day", 2, 15, MONDAY),
  defineWeekdayHoliday("mother'?s'? day", 5, 8, SUNDAY),
  defineWeekdayHoliday('memorial day', 5, 25, MONDAY),
  defineWeekdayHoliday("father'?s'? day", 6, 15, SUNDAY),
  defineWeekdayHoliday('labou?r day', 9, 1, MONDAY),
  defineWeekdayHoliday('thanksgiving(?: day)?', 11, 22, THURSDAY),
  defineWeekdayHoliday('black friday', 11, 23, THURSDAY + 1),
  { namePattern: 'easter(?: sunday| day)?', getMonthDay: getEasterMonthDay },
];
