import { Rational } from '../../engine';

// Results are exact. Each function throws RangeError when its divisor is 0.

/** 15% of 240 is 36. */
export function calculatePercentOf(percent: Rational, whole: Rational): Rational {
  return whole.multiply(percent).divide(Rational.HUNDRED);
}

/** 36 is 15% of 240. */
export function calculatePercentage(part: Rational, whole: Rational): Rational {
  return part.divide(whole).multiply(Rational.HUNDRED);
}

/** 36 is 15% of which whole? 240. */
export function calculateWhole(part: Rational, percent: Rational): Rational {
  return part.multiply(Rational.HUNDRED).divide(percent);
}

/** Relative to |oldValue|, so that an increase is positive for a negative oldValue too. */
export function calculatePercentChange(oldValue: Rational, newValue: Rational): Rational {
  return calculatePercentage(newValue.subtract(oldValue), oldValue.abs());
}

/** 240 changed by 15% is 276. A negative percent is a decrease. */
export function applyPercentChange(oldValue: Rational, percent: Rational): Rational {
  return oldValue.add(calculatePercentOf(percent, oldValue));
}

/** The inverse of applyPercentChange: 276 after a 15% change was 240. */
export function reversePercentChange(newValue: Rational, percent: Rational): Rational {
  return calculateWhole(newValue, Rational.HUNDRED.add(percent));
}
