import { getISOWeek } from 'date-fns/getISOWeek';
import { parseISO } from 'date-fns/parseISO';

import {
  createDate,
  getDateParts,
  getDayOfYear,
  getDaysInMonth,
  type CalendarDate,
} from '../../../math/dates';
import { createInteger, createYesOrNo } from '../answerValues';
import type { Intent } from '../intent';
import type { IntentInput } from '../intentInput';
import { defineRole } from '../role';
import { describeDate, describeDifference } from './date';
import { DATE, getDate } from './dateRoles';
import { RESULT_UNIT } from './financeTerms';

const LAST_DAY = 31;

const PERIOD = defineRole('period', 'Period', 'period', { prompt: 'Which month or year?' });
const PERIOD_OR_THIS_YEAR = defineRole('period', 'Period', 'period', {
  getDefault: ({ context }) => ({ kind: 'year', value: `${context.today.slice(0, 4)}-01-01` }),
});

function getPeriodEnd(input: IntentInput): CalendarDate {
  const date = getDate(input, 'period');
  const { year, month } = getDateParts(date);
  const { kind } = input.get('period');
  if (kind === 'date') return date;
  return createDate({ year, month: kind === 'year' ? 12 : month, day: LAST_DAY }) ?? date;
}

export const CALENDAR_INTENTS: Intent[] = [
  {
    id: 'date_lookup',
    title: 'Date',
    roles: [DATE],
    calculate: (input) => describeDate(getDate(input, 'date')),
  },
  {
    id: 'date_check',
    title: 'Is it today?',
    roles: [defineRole('date', 'Date', 'date')],
    calculate: (input) => ({
      ...createYesOrNo('Today', getDate(input, 'date') === input.context.today),
      details: [{ label: 'Today is', value: describeDate(input.context.today).results[0] }],
    }),
  },
  {
    id: 'days_in_period',
    title: 'Days in a month or year',
    roles: [PERIOD],
    calculate: (input) => {
      const periodEnd = getPeriodEnd(input);
      const { year, month } = getDateParts(periodEnd);
      const isYear = input.get('period').kind === 'year';
      const dayCount = isYear ? getDayOfYear(periodEnd) : getDaysInMonth(year, month);
      return { caption: 'Days', results: [createInteger(dayCount)] };
    },
  },
  {
    id: 'days_left',
    title: 'Time left',
    roles: [PERIOD_OR_THIS_YEAR, RESULT_UNIT],
    calculate: (input) => ({
      ...describeDifference(
        input.context.today,
        getPeriodEnd(input),
        input.getUnit('result_unit')?.id,
      ),
      caption: 'Time left',
    }),
  },
  {
    id: 'leap_year',
    title: 'Is it a leap year?',
    roles: [PERIOD_OR_THIS_YEAR],
    calculate: (input) => {
      const { year } = getDateParts(getDate(input, 'period'));
      return createYesOrNo('Leap year', getDaysInMonth(year, 2) === 29);
    },
  },
  {
    id: 'day_of_year',
    title: 'Day of the year',
    roles: [DATE],
    calculate: (input) => ({
      caption: 'Day',
      results: [createInteger(getDayOfYear(getDate(input, 'date')))],
    }),
  },
  {
    id: 'week_number',
    title: 'Week of the year',
    roles: [DATE],
    calculate: (input) => ({
      caption: 'ISO week',
      results: [createInteger(getISOWeek(parseISO(getDate(input, 'date'))))],
    }),
  },
];
