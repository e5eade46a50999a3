import {
  deserializeValue,
  formatInteger,
  formatMoney,
  type FormatOptions,
  formatPercent,
  formatValue,
  toFractionText,
} from '../../engine';
import type { Answer, AnswerValue, NumericAnswerValue } from './answer';

const UNSPACED_UNIT_PATTERN = /^[%°¢]$/;
/** The precision of formatPercent. */
const PERCENT_DECIMAL_PLACES = 2;

export function appendUnit(text: string, unit: string | null | undefined): string {
  if (!unit) return text;
  return UNSPACED_UNIT_PATTERN.test(unit) ? text + unit : `${text} ${unit}`;
}

function formatNumeric({ kind, value }: NumericAnswerValue, options: FormatOptions): string {
  if (kind === 'integer') return formatInteger(BigInt(value), options);
  const number = deserializeValue(value);
  if (kind === 'money') return formatMoney(number, options);
  if (kind === 'percent') return formatPercent(number, options);
  const { text, fraction } = formatValue(number, options);
  if (kind !== 'fraction' || !fraction) return text;
  return toFractionText(fraction);
}

export function formatAnswerValue(value: AnswerValue, options: FormatOptions): string {
  if (value.kind === 'text') return value.text;
  return (value.prefix ?? '') + appendUnit(formatNumeric(value, options), value.unit);
}

export function formatAnswerResult({ results, separator }: Answer, options: FormatOptions): string {
  return results.map((value) => formatAnswerValue(value, options)).join(separator);
}

/** True when the text of value drops digits. Money is rounded to cents as a rule. */
export function isValueRounded(value: AnswerValue, options: FormatOptions): boolean {
  if (value.kind !== 'number' && value.kind !== 'percent') return false;
  const precision = value.kind === 'percent' ? PERCENT_DECIMAL_PLACES : options.precision;
  return formatValue(deserializeValue(value.value), { ...options, precision }).isRounded;
}

export function isAnswerRounded({ results }: Answer, options: FormatOptions): boolean {
  return results.some((result) => isValueRounded(result, options));
}
