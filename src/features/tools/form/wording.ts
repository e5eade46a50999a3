import {
  formatEquationResult,
  formatValueWithRelation,
} from '../../../components/numbers/valueText';
import {
  formatInteger,
  formatPercent,
  formatSignificant,
  formatValue,
  toRational,
  toValue,
  type FormatOptions,
  type Numeric,
} from '../../../engine';

/** Inputs are echoed with these digits whatever the precision setting is. */
const INPUT_PRECISION = 10;

/** Returns "1 day" or "1,000 days". */
export function formatCount(
  count: number,
  singularNoun: string,
  options: FormatOptions,
  pluralNoun = `${singularNoun}s`,
): string {
  return `${formatInteger(count, options)} ${count === 1 ? singularNoun : pluralNoun}`;
}

/** Formats a value that the user entered, without padding it or rounding typed digits away. */
export function formatInput(value: Numeric, options: FormatOptions): string {
  return formatValue(value, { ...options, precision: INPUT_PRECISION, notation: 'auto' }).text;
}

/** Returns "= 0.15", or "≈ 0.3333" when value is rounded. */
export function formatEquality(value: Numeric, options: FormatOptions): string {
  return formatEquationResult(toValue(value), options);
}

/** Two decimals at most, except for a nonzero percentage that would then read as 0%. */
export function formatPercentResult(
  percent: Numeric,
  options: FormatOptions,
): { text: string; isRounded: boolean } {
  const exactPercent = toRational(percent);
  const roundedPercent = exactPercent.roundToDecimalPlaces(2);
  const isNegligible = roundedPercent.isZero() && !exactPercent.isZero();
  return {
    text: isNegligible
      ? `${formatSignificant(percent, 2, options)}%`
      : formatPercent(percent, options),
    isRounded: !roundedPercent.equals(exactPercent),
  };
}

/** Returns "= 40%", or "≈ 66.67%" when percent is rounded. */
export function formatPercentEquality(percent: Numeric, options: FormatOptions): string {
  const { text, isRounded } = formatPercentResult(percent, options);
  return `${isRounded ? '≈' : '='} ${text}`;
}

/** Returns "0.15", or "≈ 0.3333" when value is rounded. */
export function formatApproximation(value: Numeric, options: FormatOptions): string {
  return formatValueWithRelation(toValue(value), options);
}
