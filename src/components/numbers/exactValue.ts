import type { FormattedValue } from '../../engine';

/** A fraction, or a rational multiple of π or of a square root, as display text. */
export type ExactValue = Omit<NonNullable<FormattedValue['exactForm']>, 'text'>;

export function getExactValue({ fraction, exactForm }: FormattedValue): ExactValue | null {
  return fraction ? { ...fraction, radicand: null, hasPi: false } : exactForm;
}

/** Returns the value as a screen reader should speak it: "1 over 2, equals 0.5". */
export function describeValue(formatted: FormattedValue, exact: ExactValue | null): string {
  const decimal = formatted.isRounded ? `approximately ${formatted.text}` : formatted.text;
  if (!exact) return decimal;
  const words = [
    exact.isNegative && 'minus',
    exact.numerator,
    exact.hasPi && 'pi',
    exact.radicand && `square root of ${exact.radicand}`,
    exact.denominator && `over ${exact.denominator}`,
  ];
  return `${words.filter(Boolean).join(' ')}, ${formatted.isRounded ? '' : 'equals '}${decimal}`;
}
