import { formatInteger, formatValue, type FormatOptions, type Numeric } from '../../../engine';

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
  const { text, isRounded } = formatValue(value, options);
  return `${isRounded ? '≈' : '='} ${text}`;
}
