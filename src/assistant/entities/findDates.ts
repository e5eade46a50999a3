import { casual } from 'chrono-node/en';

import {
  addToDate,
  createDate,
  DAYS_PER_WEEK,
  getDateParts,
  getWeekdayIndex,
  MONTH_NAMES,
  WEEKDAY_NAMES,
  type CalendarDate,
} from '../../math/dates';
import type { DateEntity } from './entity';
import { HOLIDAYS } from './holidays';
import { memoize } from './memoize';
import { getMatchSpan, locateText, maskSpans } from './searchText';

interface DateReading extends Partial<Pick<DateEntity, 'precision' | 'isYearInferred'>> {
  value: CalendarDate | null;
}

interface DateRule {
  pattern: RegExp;
  read: (match: RegExpExecArray, today: CalendarDate) => DateReading;
}

const MONTH =
  '(?:jan(?:uary)?|feb(?:r?uary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)';
const DAY_WORD =
  '(?:(?:twenty|thirty)[ -])?(?:first|second|third|fourth|fifth|sixth|seventh|eighth|ninth)|tenth|eleventh|twelfth|[a-z]+teenth|twentieth|thirtieth';
const DAY = `(?:(?:3[01]|[12]\\d|0?[1-9])(?:st|nd|rd|th)?|${DAY_WORD})(?![\\d%]|[.,]\\d{1,3}\\b)`;
const YEAR = '(?:1[5-9]|2[0-2])\\d\\d';
const YEAR_SUFFIX = `(?:(?:,? ?|,? (?:of|in) )(${YEAR}|(?:this|next|last) year))?`;
const PERIOD_OFFSETS: Readonly<Record<string, number>> = { next: 1, last: -1 };
// A leap day recurs within this many years.
const MAX_YEAR_SEARCH_COUNT = 8;
const LAST_DAY = 31;
/** Without one of these, "6 apr" is an interest rate. */
const CALENDAR_WORD_PATTERN =
  /\b(?:\w*days?|date|weeks?|sleeps|until|till?|since|between|born|old|\d+(?:st|nd|rd|th)|20\d\d)\b/;

/** Returns the date in the year that yearText names, or else its next occurrence. */
function resolveYear(
  yearText: string | undefined,
  today: CalendarDate,
  getDate: (year: number) => CalendarDate | null,
): DateReading {
  const currentYear = getDateParts(today).year;
  if (yearText !== undefined) {
    const yearOffset = PERIOD_OFFSETS[yearText.split(' ')[0]] ?? 0;
    return { value: getDate(Number(yearText) || currentYear + yearOffset) };
  }
  for (let year = currentYear; year <= currentYear + MAX_YEAR_SEARCH_COUNT; year++) {
    const value = getDate(year);
    if (value !== null && value >= today) return { value, isYearInferred: true };
  }
  return { value: null };
}

/** text names a day, a month and a year. Returns null for a day that does not exist. */
const parseFullDate = memoize((text): CalendarDate | null => {
  const [result] = casual.parse(text);
  if (!result?.start.isCertain('day') || !result.start.isCertain('year')) return null;
  const [year, month, day] = (['year', 'month', 'day'] as const).map(
    (part) => result.start.get(part) ?? 0,
  );
  return createDate({ year, month, day });
});

function readMonthDay(
  month: string,
  day: string,
  yearText: string | undefined,
  today: CalendarDate,
): DateReading {
  return resolveYear(yearText, today, (year) =>
    parseFullDate(`${month.slice(0, 3)} ${day} ${year}`),
  );
}

function readMonth([, name, yearText]: RegExpExecArray, today: CalendarDate): DateReading {
  const month =
    MONTH_NAMES.findIndex((other) => other.toLowerCase().startsWith(name.slice(0, 3))) + 1;
  const firstOfCurrentMonth = `${today.slice(0, -2)}01`;
  const reading = resolveYear(yearText, firstOfCurrentMonth, (year) =>
    createDate({ year, month, day: 1 }),
  );
  return { ...reading, precision: 'month' };
}

function readPeriod(
  [, endOf, modifier, period]: RegExpExecArray,
  today: CalendarDate,
): DateReading {
  const precision = period === 'year' ? 'year' : 'month';
  const date = addToDate(today, PERIOD_OFFSETS[modifier] ?? 0, `${precision}s`);
  if (date === null) return { value: null };
  const { year, month } = getDateParts(date);
  if (endOf)
    return { value: createDate({ year, month: precision === 'year' ? 12 : month, day: LAST_DAY }) };
  return {
    value: createDate({ year, month: precision === 'year' ? 1 : month, day: 1 }),
    precision,
  };
}

/** A weekday is its next occurrence after today, or with `last` its latest before today. */
function readWeekday([, modifier, name]: RegExpExecArray, today: CalendarDate): DateReading {
  const weekdayIndex = WEEKDAY_NAMES.findIndex((other) => other.toLowerCase() === name);
  const daysAhead = (weekdayIndex - getWeekdayIndex(today) + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  const dayOffset = modifier === 'last' ? daysAhead - DAYS_PER_WEEK : daysAhead || DAYS_PER_WEEK;
  return { value: addToDate(today, dayOffset, 'days') };
}

function readDayOfMonth([, dayText, modifier]: RegExpExecArray, today: CalendarDate): DateReading {
  const day = Number(dayText);
  const hasPassed = modifier === undefined && day < getDateParts(today).day;
  const monthDate = addToDate(today, hasPassed ? 1 : (PERIOD_OFFSETS[modifier] ?? 0), 'months');
  const value = monthDate && createDate({ ...getDateParts(monthDate), day });
  return { value: value !== null && getDateParts(value).day === day ? value : null };
}

function defineRule(source: string, read: DateRule['read']): DateRule {
  return { pattern: new RegExp(`\\b(?:${source})\\b`, 'g'), read };
}

function defineRelativeDay(source: string, dayOffset: number): DateRule {
  return defineRule(source, (_, today) => ({ value: addToDate(today, dayOffset, 'days') }));
}

const WEEKDAY = WEEKDAY_NAMES.join('|').toLowerCase();
const TOMORROW = "(?:tomm?orr?ow|tmrw?)(?:'?s)?";

// chrono-node reads "for 3 days" and "sat" as dates, so it receives only what a rule has matched.
const DATE_RULES: readonly DateRule[] = [
  defineRule(
    `${YEAR}[-/]\\d\\d?[-/]\\d\\d?|\\d\\d?[-/.]\\d\\d?[-/.]${YEAR}|(?<![\\d/])\\d\\d?/\\d\\d?/[2-9]\\d(?!/)`,
    ([text]) => ({ value: parseFullDate(text) }),
  ),
  defineRule(
    `(?<![\\d.$])(${DAY})(?: of | |-)?(${MONTH})(?! \\d\\d?\\b| (?:to|in|into|as) (?:bin|hex|oct|dec))${YEAR_SUFFIX}`,
    ([, day, month, year], today) => readMonthDay(month, day, year, today),
  ),
  defineRule(
    `(${MONTH})\\.? ?(?:the )?(${DAY})(?! (?:to|in|into|as) (?:bin|hex|oct|dec))${YEAR_SUFFIX}`,
    ([, month, day, year], today) => readMonthDay(month, day, year, today),
  ),
  ...HOLIDAYS.map(({ namePattern, getMonthDay }) =>
    defineRule(`(?:${namePattern})${YEAR_SUFFIX}`, ([, yearText], today) =>
      resolveYear(yearText, today, (year) => createDate({ year, ...getMonthDay(year) })),
    ),
  ),
  // An abbreviation, "may" and "march" are months only beside a year or a preposition.
  defineRule(
    `(${MONTH}(?=,? (?:of )?${YEAR}\\b)|(?<=\\b(?:in|of|until|till?|since|does) )(?!dec\\b|oct\\b)${MONTH}|january|febr?uary|april|june|july|august|september|october|november|december)${YEAR_SUFFIX}`,
    readMonth,
  ),
  defineRule(
    '(?<=\\bthe )(3[01]|[12]\\d|[1-9])(?:st|nd|rd|th)(?:(?: of)? (this|next|last) month|(?<!to the \\w+)(?=$|[.,?]| (?:is|fall|falls|on|be|land|a)\\b))',
    readDayOfMonth,
  ),
  defineRule('(end of )?(this|next|last|the(?= \\w+(?![a-z]| \\d))) (month|year)', readPeriod),
  defineRelativeDay(`day after ${TOMORROW}`, 2),
  defineRelativeDay('day before yesterday', -2),
  defineRelativeDay(TOMORROW, 1),
  defineRelativeDay("yesterday(?:'?s)?", -1),
  defineRelativeDay("today(?:'?s)?|(?<=\\bfrom )now", 0),
  defineRule(`(?:(this|next|last|coming) )?(${WEEKDAY})`, readWeekday),
];

export function findDates(question: string, searchText: string, today: CalendarDate): DateEntity[] {
  const entities: DateEntity[] = [];
  let remainingText = CALENDAR_WORD_PATTERN.test(searchText)
    ? searchText
    : searchText.replace(/\bapr\b/g, '   ');
  for (const { pattern, read } of DATE_RULES) {
    for (const match of remainingText.match(pattern) ? remainingText.matchAll(pattern) : []) {
      const { value, precision = 'day', isYearInferred = false } = read(match, today);
      const location = locateText(question, getMatchSpan(match));
      if (value !== null)
        entities.push({ ...location, kind: 'date', value, precision, isYearInferred });
      // A nonexistent date is masked too, so that "april 31" is not read as the month.
      remainingText = maskSpans(remainingText, [location]);
    }
  }
  return entities;
}
