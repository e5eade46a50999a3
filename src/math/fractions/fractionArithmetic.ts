import { calculateGcd, Rational } from '../../engine';

export type FractionOperation = 'add' | 'subtract' | 'multiply' | 'divide';

/** A fraction as it is written, which need not be in lowest terms. The denominator is positive. */
export interface WrittenFraction {
  numerator: bigint;
  denominator: bigint;
}

interface FractionWorking {
  /** Over the common denominator for add and subtract; with right inverted for divide. */
  left: WrittenFraction;
  right: WrittenFraction;
  unreduced: WrittenFraction;
  result: Rational;
}

export function reduceFraction({ numerator, denominator }: WrittenFraction): Rational {
  return Rational.of(numerator, denominator);
}

function scaleToDenominator(fraction: WrittenFraction, denominator: bigint): WrittenFraction {
  return { numerator: fraction.numerator * (denominator / fraction.denominator), denominator };
}

function invertFraction({ numerator, denominator }: WrittenFraction): WrittenFraction {
  return numerator < 0n
    ? { numerator: -denominator, denominator: -numerator }
    : { numerator: denominator, denominator: numerator };
}

/** Applies operation as it is done by hand. Returns null when it divides by zero. */
export function calculateFractionOperation(
  left: WrittenFraction,
  operation: FractionOperation,
  right: WrittenFraction,
): FractionWorking | null {
  if (operation === 'divide') {
    if (right.numerator === 0n) return null;
    return calculateFractionOperation(left, 'multiply', invertFraction(right));
  }
  if (operation === 'multiply') {
    const unreduced = {
      numerator: left.numerator * right.numerator,
      denominator: left.denominator * right.denominator,
    };
    return { left, right, unreduced, result: reduceFraction(unreduced) };
  }

  const denominator =
    (left.denominator / calculateGcd(left.denominator, right.denominator)) * right.denominator;
  const scaledLeft = scaleToDenominator(left, denominator);
  const scaledRight = scaleToDenominator(right, denominator);
  const rightSign = operation === 'add' ? 1n : -1n;
  const unreduced = {
    numerator: scaledLeft.numerator + rightSign * scaledRight.numerator,
    denominator,
  };
  return { left: scaledLeft, right: scaledRight, unreduced, result: reduceFraction(unreduced) };
}
