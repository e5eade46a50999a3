import { formatInteger, type FormatOptions } from '../../../engine';
import {
  addToDate,
  calculateDateDifference,
  DAYS_PER_WEEK,
  formatDate,
  getDayOfYear,
  getWeekdayName,
  MAX_YEAR,
  MIN_YEAR,
  type CalendarDate,
} from '../../../math/dates';
import type { ToolInputs } from '../../../tool-catalog';
import { FormReader } from '../form/FormReader';
import type { NumberRule } from '../form/numberRules';
import type { ToolContext, ToolEvaluation } from '../form/toolEvaluation';
import { formatCount } from '../form/wording';

type Inputs = ToolInputs<'dates'>;
type Evaluation = ToolEvaluation<'dates'>;

const AMOUNT_RULE: NumberRule = {
  noun: 'amount',
  validate: (value) => (value.isInteger() ? null : 'Enter a whole number.'),
};
const UNIT_NOUNS = {
  days: 'day',
  weekdays: 'weekday',
  weeks: 'week',
  months: 'month',
  years: 'year',
};

/** Returns text such as "5 mo 11 d", without the parts that are 0. */
function formatSpan(parts: [count: number, symbol: string][], options: FormatOptions): string {
  const texts = parts
    .filter(([count]) => count > 0)
    .map(([count, symbol]) => `${formatInteger(count, options)} ${symbol}`);
  return texts.join(' ') || '0 d';
}

function evaluateDifference(
  startDate: CalendarDate,
  endDate: CalendarDate | null,
  options: FormatOptions,
): Evaluation {
  const caption = 'Time between';
  if (!endDate) return { caption, result: null, prompt: 'Pick the second date to count the days.' };

  const { isReversed, totalDays, years, months, days, weekdayCount } = calculateDateDifference(
    startDate,
    endDate,
  );
  const unit = totalDays === 1 ? 'day' : 'days';
  const statistics = [
    {
      label: years > 0 ? 'Years' : 'Months',
      value: formatSpan(
        [
          [years, 'yr'],
          [months, 'mo'],
          [days, 'd'],
        ],
        options,
      ),
    },
    {
      label: 'Weeks',
      value: formatSpan(
        [
          [Math.floor(totalDays / DAYS_PER_WEEK), 'wk'],
          [totalDays % DAYS_PER_WEEK, 'd'],
        ],
        options,
      ),
    },
    { label: 'Weekdays', value: formatInteger(weekdayCount, options) },
  ];
  return {
    caption: isReversed ? 'Time between, counting back' : caption,
    result: {
      text: formatInteger(totalDays, options),
      unit,
      statistics,
      record: {
        summary: `${formatDate(startDate)} to ${formatDate(endDate)}`,
        result: { format: 'number', value: String(totalDays), unit },
        outputs: { totalDays, weekdayCount },
        rows: statistics,
        resolvedInputs: { startDate },
      },
    },
  };
}

function evaluateOffset(startDate: CalendarDate, inputs: Inputs, context: ToolContext): Evaluation {
  const form = new FormReader(context);
  const amount = form.readNumber('amount', inputs.amount, AMOUNT_RULE);
  if (!amount) return form.createIncomplete('New date', 'the date');

  const offset = (inputs.direction === 'add' ? amount : amount.negate()).toNumber();
  const date = addToDate(startDate, offset, inputs.unit);
  if (!date) {
    form.addError(
      'amount',
      'amount',
      `Enter an amount that stays within the years ${MIN_YEAR} to ${MAX_YEAR}.`,
    );
    return form.createIncomplete('New date', 'the date');
  }

  const span = formatCount(Math.abs(offset), UNIT_NOUNS[inputs.unit], context.formatOptions);
  const statistics = [
    { label: 'Weekday', value: getWeekdayName(date) },
    { label: 'Day of year', value: String(getDayOfYear(date)) },
  ];
  return {
    caption: `${span} ${offset < 0 ? 'earlier' : 'later'} is`,
    result: {
      text: formatDate(date),
      statistics,
      record: {
        summary: `${span} ${offset < 0 ? 'before' : 'after'} ${formatDate(startDate)}`,
        result: { format: 'text', text: formatDate(date) },
        outputs: { date },
        rows: [{ label: 'From', value: formatDate(startDate) }, ...statistics],
        resolvedInputs: { ...form.resolvedTexts, startDate },
      },
    },
  };
}

export function evaluateDates(inputs: Inputs, context: ToolContext): Evaluation {
  const startDate = inputs.startDate ?? context.today;
  return inputs.mode === 'between'
    ? evaluateDifference(startDate, inputs.endDate, context.formatOptions)
    : evaluateOffset(startDate, inputs, context);
}
