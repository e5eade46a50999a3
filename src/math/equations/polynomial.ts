import { Rational } from '../../engine';
import {
  addCoefficients,
  createExactCoefficient,
  hasSupportedSize,
  invertCoefficient,
  multiplyCoefficients,
  negateCoefficient,
  type Algebra,
  type Coefficient,
} from './foldArithmetic';

/** Coefficients by ascending power, with no trailing zero. The zero polynomial is empty. */
export type Polynomial = Coefficient[];

export interface RationalFunction {
  numerator: Polynomial;
  denominator: Polynomial;
  /** Every divisor in the expression. Their roots are outside its domain. */
  divisors: Polynomial[];
}

/** Higher degrees are solved numerically, so expanding them would be wasted work. */
const MAX_DEGREE = 12;
const ZERO = createExactCoefficient(Rational.ZERO);
const ONE = createExactCoefficient(Rational.ONE);

function trimPolynomial(coefficients: Coefficient[]): Polynomial {
  let length = coefficients.length;
  while (length > 0 && coefficients[length - 1].value.isZero()) length -= 1;
  return coefficients.slice(0, length);
}

function addPolynomials(left: Polynomial, right: Polynomial): Polynomial {
  const length = Math.max(left.length, right.length);
  return trimPolynomial(
    Array.from({ length }, (_, power) =>
      addCoefficients(left[power] ?? ZERO, right[power] ?? ZERO),
    ),
  );
}

/** Returns polynomial × coefficient × x^power. */
function multiplyByMonomial(
  polynomial: Polynomial,
  coefficient: Coefficient,
  power: number,
): Polynomial {
  const scaled = polynomial.map((term) => multiplyCoefficients(term, coefficient));
  return [...new Array<Coefficient>(power).fill(ZERO), ...scaled];
}

function multiplyPolynomials(left: Polynomial, right: Polynomial): Polynomial {
  return right.reduce<Polynomial>(
    (product, coefficient, power) =>
      addPolynomials(product, multiplyByMonomial(left, coefficient, power)),
    [],
  );
}

function dividePolynomials(
  dividend: Polynomial,
  divisor: Polynomial,
): { quotient: Polynomial; remainder: Polynomial } {
  const leadingInverse = invertCoefficient(divisor[divisor.length - 1]);
  let quotient: Polynomial = [];
  let remainder = dividend;
  while (remainder.length >= divisor.length) {
    const factor = multiplyCoefficients(remainder[remainder.length - 1], leadingInverse);
    const power = remainder.length - divisor.length;
    quotient = addPolynomials(quotient, multiplyByMonomial([ONE], factor, power));
    const subtrahend = multiplyByMonomial(divisor, negateCoefficient(factor), power);
    remainder = addPolynomials(remainder, subtrahend);
  }
  return { quotient, remainder };
}

/** Returns the monic gcd, or null when the remainders outgrow the supported size. */
function calculatePolynomialGcd(left: Polynomial, right: Polynomial): Polynomial | null {
  if (!left.every(hasSupportedSize)) return null;
  if (right.length > 0) {
    return calculatePolynomialGcd(right, dividePolynomials(left, right).remainder);
  }
  return multiplyByMonomial(left, invertCoefficient(left[left.length - 1]), 0);
}

/**
 * Returns the numerator without the roots that make a divisor zero, so that its roots are exactly
 * those of the function. Null when that takes coefficients beyond the supported size.
 */
export function removeExtraneousRoots({
  numerator,
  divisors,
}: RationalFunction): Polynomial | null {
  if (numerator.length === 0) return numerator;
  let reduced = numerator;
  for (const divisor of divisors) {
    let sharedFactor = calculatePolynomialGcd(reduced, divisor);
    while (sharedFactor && sharedFactor.length > 1) {
      reduced = dividePolynomials(reduced, sharedFactor).quotient;
      sharedFactor = calculatePolynomialGcd(reduced, divisor);
    }
    if (!sharedFactor) return null;
  }
  return reduced;
}

function createRationalFunction(
  numerator: Polynomial,
  denominator: Polynomial,
  divisors: Polynomial[],
): RationalFunction | null {
  const isSupported = [numerator, denominator].every(
    (polynomial) => polynomial.length <= MAX_DEGREE + 1 && polynomial.every(hasSupportedSize),
  );
  return isSupported ? { numerator, denominator, divisors } : null;
}

export const RATIONAL_FUNCTION_ALGEBRA: Algebra<RationalFunction> = {
  createConstant: (value) => ({
    numerator: trimPolynomial([value]),
    denominator: [ONE],
    divisors: [],
  }),
  createUnknown: () => ({ numerator: [ZERO, ONE], denominator: [ONE], divisors: [] }),
  add: (left, right) =>
    createRationalFunction(
      addPolynomials(
        multiplyPolynomials(left.numerator, right.denominator),
        multiplyPolynomials(right.numerator, left.denominator),
      ),
      multiplyPolynomials(left.denominator, right.denominator),
      [...left.divisors, ...right.divisors],
    ),
  multiply: (left, right) =>
    createRationalFunction(
      multiplyPolynomials(left.numerator, right.numerator),
      multiplyPolynomials(left.denominator, right.denominator),
      [...left.divisors, ...right.divisors],
    ),
  invert: ({ numerator, denominator, divisors }) => {
    if (numerator.length === 0) return null;
    if (numerator.length > 1) {
      return { numerator: denominator, denominator: numerator, divisors: [...divisors, numerator] };
    }
    const scaled = multiplyByMonomial(denominator, invertCoefficient(numerator[0]), 0);
    return { numerator: scaled, denominator: [ONE], divisors };
  },
};
