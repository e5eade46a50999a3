import { type FormatOptions, formatValue, type Value } from '../../engine';

/** Returns the value as Settings formats it, after ≈ when it is rounded. */
export function formatValueWithRelation(value: Value, options: FormatOptions): string {
  const { text, isRounded } = formatValue(value, options);
  return isRounded ? `≈\u00a0${text}` : text;
}

/** Returns the right side of an equation: "= 0.5" or "≈ 0.3333". */
export function formatEquationResult(value: Value, options: FormatOptions): string {
  const { text, isRounded } = formatValue(value, options);
  return `${isRounded ? '≈' : '='} ${text}`;
}
