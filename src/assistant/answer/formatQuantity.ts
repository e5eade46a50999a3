import { formatExpression, type FormatOptions } from '../../engine';
import { formatDate, getDateParts, MONTH_NAMES } from '../../math/dates';
import { getRadixName } from '../intents/definitions/base';
import type { Quantity } from '../interpretation';
import { appendUnit } from './formatAnswer';

const FREQUENCY_NAMES: Readonly<Record<string, string>> = {
  1: 'Yearly',
  2: 'Twice a year',
  4: 'Quarterly',
  12: 'Monthly',
  26: 'Every 2 weeks',
  52: 'Weekly',
  365: 'Daily',
  Infinity: 'Continuous',
};
const CURRENCY_PREFIX_PATTERN = /^[$€£¥₹]$/;

function formatNumeric({ value, unit, kind }: Quantity, options: FormatOptions): string {
  // An amount of money has two decimals or none: 84.5 shows as 84.50.
  const source = kind === 'money' ? String(value).replace(/^-?\d+\.\d$/, '$&0') : String(value);
  const isFraction = /^-?\d+\/\d+$/.test(source);
  const text = isFraction ? source.replace('-', '−') : formatExpression(source, options);
  return unit && CURRENCY_PREFIX_PATTERN.test(unit) ? unit + text : appendUnit(text, unit);
}

/** Returns the value of a row on the interpretation card; empty while the value is missing. */
export function formatQuantity(quantity: Quantity, options: FormatOptions): string {
  const value = String(quantity.value);
  if (quantity.status === 'missing') return '';
  switch (quantity.kind) {
    case 'unit':
    case 'base_literal':
      return value;
    case 'date':
      return formatDate(value);
    case 'month':
      return `${MONTH_NAMES[getDateParts(value).month - 1]} ${getDateParts(value).year}`;
    case 'year':
      return String(getDateParts(value).year);
    case 'frequency':
      return FREQUENCY_NAMES[value] ?? `${value} times a year`;
    case 'radix':
      return getRadixName(Number(value));
    case 'equation':
      return value
        .split('=')
        .map((side) => formatExpression(side, options))
        .join(' = ');
    default:
      return formatNumeric(quantity, options);
  }
}
