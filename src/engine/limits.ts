/** In characters. A stored value in braces counts as one. */
export const MAX_EXPRESSION_LENGTH = 2000;

export const MAX_NESTING_DEPTH = 100;

/** Nonzero magnitudes range from 1E-1000000 to 1E1000000. */
export const MAX_DECIMAL_EXPONENT = 1_000_000;

export const MAX_FACTORIAL_ARGUMENT = 10_000;

/**
 * Limits the numerator and the denominator of an exact value. Hermes limits BigInt to 65,536 bits,
 * which holds the product of two such operands and the 500 digits that convert it to a decimal.
 */
export const MAX_EXACT_BITS = 31_000;

/** Significant digits in the stored text of an approximate value. */
export const STORED_DIGIT_COUNT = 50;

/** Tool fields stay within the double range, which charts and solvers rely on. */
export const MAX_FIELD_EXPONENT = 300;

export const MAX_LIST_LENGTH = 100_000;
