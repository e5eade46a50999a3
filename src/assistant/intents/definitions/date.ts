import { Rational } from '../../../engine';
import {
  addToDate,
  calculateDateDifference,
  DAYS_PER_WEEK,
  formatDate,
  getDateParts,
  getWeekdayName,
  type CalendarDate,
  type DateUnit,
} from '../../../math/dates';
import { getUnit } from '../../../math/units';
import type { ToolLink } from '../../../tool-catalog';
import type { AnswerValue } from '../../answer/answer';
import type { Quantity } from '../../interpretation';
import { AnswerError } from '../answerError';
import { createInteger, createMeasure, createText } from '../answerValues';
import type { Calculation, Intent } from '../intent';
import type { IntentInput } from '../intentInput';
import { defineRole, makeOptional, type Role } from '../role';
import { DATE, END_DATE, getDate, START_DATE } from './dateRoles';
import { RESULT_UNIT } from './financeTerms';

const DURATION = defineRole('duration', 'Time', 'measure', {
  prompt: 'How many days?',
  isRepeatable: true,
  defaultUnitId: 'day',
});

/** "The day after March 9" names a date and no duration. */
const DURATION_OR_ONE_DAY: Role = {
  ...DURATION,
  getDefault: (input) =>
    input.get('start_date').status === 'assumed'
      ? null
      : { kind: 'number', value: '1', unit: 'day', unitId: 'day' },
};

/** Each unit as a number of days or months. */
const CALENDAR_STEPS: Readonly<Record<string, [number, DateUnit] | undefined>> = {
  day: [1, 'days'],
  week: [DAYS_PER_WEEK, 'days'],
  fortnight: [2 * DAYS_PER_WEEK, 'days'],
  month: [1, 'months'],
  year: [12, 'months'],
  decade: [120, 'months'],
};

/** The number of each unit in a day, for the units that a day count converts to exactly. */
const UNITS_PER_DAY: Readonly<Record<string, Rational | undefined>> = {
  week: Rational.of(1, DAYS_PER_WEEK),
  day: Rational.ONE,
  hour: Rational.of(24),
  minute: Rational.of(24 * 60),
  second: Rational.of(24 * 60 * 60),
};

interface DateStep {
  amount: number;
  unit: DateUnit;
}

function readStep(input: IntentInput, duration: Quantity): DateStep {
  const [size, unit] = CALENDAR_STEPS[duration.unitId ?? 'day'] ?? [];
  const amount = input.toNumber(duration).toNumber() * (size ?? NaN);
  if (!unit || !Number.isInteger(amount)) {
    throw new AnswerError('Dates move by whole days, weeks, months or years');
  }
  return { amount, unit };
}

function listSteps(input: IntentInput): DateStep[] {
  return input.list('duration').map((duration) => readStep(input, duration));
}

function applySteps(startDate: CalendarDate, steps: DateStep[], direction: 1 | -1): CalendarDate {
  return steps.reduce((date, { amount, unit }) => {
    const nextDate = addToDate(date, direction * amount, unit);
    if (nextDate === null) throw new AnswerError('The date must be in the years 1 to 9999');
    return nextDate;
  }, startDate);
}

export function describeDate(date: CalendarDate): Calculation {
  return { caption: getWeekdayName(date), results: [createText(formatDate(date))], values: [date] };
}

function describeShiftedDate(
  input: IntentInput,
  steps: DateStep[],
  direction: 1 | -1,
): Calculation {
  const startDate = getDate(input, 'start_date');
  const [{ amount, unit }] = steps;
  const tool: ToolLink = {
    toolId: 'dates',
    inputs: {
      mode: 'add',
      startDate,
      direction: direction > 0 ? 'add' : 'subtract',
      amount: String(amount),
      unit,
    },
  };
  return {
    ...describeDate(applySteps(startDate, steps, direction)),
    tool: steps.length === 1 ? tool : undefined,
  };
}

function describeWeekday(input: IntentInput, direction: 1 | -1): Calculation {
  const date = applySteps(getDate(input, 'date'), listSteps(input), direction);
  const weekday = getWeekdayName(date);
  return {
    caption: formatDate(date),
    results: [createText(weekday)],
    values: [weekday.toLowerCase()],
  };
}

function listCalendarParts(counts: Record<string, number>): AnswerValue[] {
  const parts = Object.entries(counts).filter(([, count]) => count > 0);
  return (parts.length > 0 ? parts : [['day', 0] as const]).map(([unitId, count]) =>
    createMeasure(Rational.of(count), getUnit(unitId)),
  );
}

export function describeDifference(
  startDate: CalendarDate,
  endDate: CalendarDate,
  unitId = 'day',
): Calculation {
  const { totalDays, years, months, days, weekdayCount } = calculateDateDifference(
    startDate,
    endDate,
  );
  const unitsPerDay = UNITS_PER_DAY[unitId];
  const calendarCounts: Record<string, number> =
    unitId === 'month'
      ? { month: years * 12 + months, day: days }
      : { year: years, month: months, day: days };
  const dayDetail = { label: 'Days', value: createInteger(totalDays) };
  const weekdayDetail = { label: 'Weekdays', value: createInteger(weekdayCount) };
  return {
    caption: 'Time between',
    results: unitsPerDay
      ? [createMeasure(unitsPerDay.multiply(Rational.of(totalDays)), getUnit(unitId))]
      : listCalendarParts(calendarCounts),
    separator: ' ',
    details: unitId === 'day' ? [weekdayDetail] : [dayDetail, weekdayDetail],
    tool: { toolId: 'dates', inputs: { mode: 'between', startDate, endDate } },
  };
}

function calculateAge(input: IntentInput): Calculation {
  const [birthDate, date] = [getDate(input, 'start_date'), getDate(input, 'end_date')];
  const { years, isReversed } = calculateDateDifference(birthDate, date);
  if (isReversed) throw new AnswerError('The date of birth is after the other date');
  const isOnlyYearKnown = input.quantities.some(({ kind }) => kind === 'year');
  const { year } = getDateParts(date);
  const age = isOnlyYearKnown ? year - getDateParts(birthDate).year : years;
  return {
    caption: isOnlyYearKnown ? `Age after the birthday in ${year}` : 'Age',
    results: [createMeasure(Rational.of(age), getUnit('year'))],
    tool: describeDifference(birthDate, date).tool,
  };
}

export const DATE_INTENTS: Intent[] = [
  {
    id: 'date_diff',
    title: 'Time between dates',
    roles: [START_DATE, END_DATE, RESULT_UNIT],
    calculate: (input) =>
      describeDifference(
        getDate(input, 'start_date'),
        getDate(input, 'end_date'),
        input.getUnit('result_unit')?.id,
      ),
  },
  {
    id: 'business_days',
    title: 'Weekdays between dates',
    roles: [START_DATE, END_DATE],
    calculate: (input) => {
      const [startDate, endDate] = [getDate(input, 'start_date'), getDate(input, 'end_date')];
      return {
        caption: 'Weekdays',
        results: [createInteger(calculateDateDifference(startDate, endDate).weekdayCount)],
        tool: describeDifference(startDate, endDate).tool,
      };
    },
  },
  {
    id: 'date_add',
    title: 'A later date',
    roles: [START_DATE, DURATION_OR_ONE_DAY],
    calculate: (input) => describeShiftedDate(input, listSteps(input), 1),
  },
  {
    id: 'date_subtract',
    title: 'An earlier date',
    roles: [START_DATE, DURATION_OR_ONE_DAY],
    calculate: (input) => describeShiftedDate(input, listSteps(input), -1),
  },
  {
    id: 'business_days_add',
    title: 'A date in weekdays',
    roles: [
      START_DATE,
      defineRole('duration', 'Weekdays', 'number', { prompt: 'How many weekdays?' }),
    ],
    calculate: (input) => {
      const amount = Number(input.getInteger('duration'));
      return describeShiftedDate(input, [{ amount, unit: 'weekdays' }], 1);
    },
  },
  {
    id: 'date_weekday',
    title: 'Day of the week',
    roles: [DATE, { ...makeOptional(DURATION), label: 'Later by' }],
    calculate: (input) => describeWeekday(input, 1),
  },
  {
    id: 'date_weekday_before',
    title: 'Day of the week',
    roles: [DATE, { ...DURATION, label: 'Earlier by' }],
    calculate: (input) => describeWeekday(input, -1),
  },
  {
    id: 'age',
    title: 'Age',
    roles: [
      defineRole('start_date', 'Date of birth', 'date'),
      { ...DATE, id: 'end_date', label: 'On' },
    ],
    calculate: calculateAge,
  },
];
