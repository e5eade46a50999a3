import {
  calculateGcd,
  calculateSafeGcd,
  divideExactly,
  estimateLog2,
  getAbsoluteInteger,
  getPowerOfTen,
  isSafeInteger,
  MAX_SAFE_INTEGER,
} from './integers';

const DECIMAL_PATTERN = /^([+-]?)(\d*)\.?(\d*)(?:[eE]([+-]?\d+))?$/;
/** Doubles hold every integer of this many digits exactly. */
const MAX_SHORT_DECIMAL_LENGTH = 15;
const ZERO_CHARACTER_CODE = '0'.charCodeAt(0);
const DOUBLE_DIGIT_COUNT = 20;
/** A longer expansion could exceed the BigInt limit of Hermes, so toString writes a fraction. */
const MAX_TERMINATING_DECIMAL_PLACES = 1000;

/**
 * An immutable fraction in lowest terms with a positive denominator. No method limits the size of
 * its result, and Hermes limits BigInt to 65,536 bits, so callers bound their operands.
 */
export class Rational {
  static readonly ZERO = new Rational(0n, 1n);
  static readonly ONE = new Rational(1n, 1n);
  static readonly HUNDRED = new Rational(100n, 1n);

  readonly numerator: bigint;
  readonly denominator: bigint;

  private constructor(numerator: bigint, denominator: bigint) {
    this.numerator = numerator;
    this.denominator = denominator;
  }

  /** Returns numerator / denominator. Both are integers. */
  static of(numerator: bigint | number, denominator: bigint | number = 1n): Rational {
    const dividend = BigInt(numerator);
    const divisor = BigInt(denominator);
    if (divisor === 1n) return new Rational(dividend, 1n);
    if (divisor === 0n) throw new RangeError(`denominator must be nonzero, got ${dividend}/0`);
    const gcd = calculateGcd(dividend, divisor);
    const signedGcd = divisor < 0n ? -gcd : gcd;
    return new Rational(divideExactly(dividend, signedGcd), divideExactly(divisor, signedGcd));
  }

  /** Parses canonical text such as `-12.5`, `1E-7` or `5/9`. User input needs parseNumberInput. */
  static parse(text: string): Rational {
    const shortDecimal = Rational.parseShortDecimal(text);
    if (shortDecimal !== null) return shortDecimal;
    const slashIndex = text.indexOf('/');
    if (slashIndex >= 0) {
      const dividend = Rational.parse(text.slice(0, slashIndex));
      return dividend.divide(Rational.parse(text.slice(slashIndex + 1)));
    }
    const match = DECIMAL_PATTERN.exec(text);
    if (match === null || (match[2] === '' && match[3] === '')) {
      throw new SyntaxError(`text must be a decimal or a fraction, got "${text}"`);
    }
    const digits = BigInt(match[2] + match[3]);
    const decimalPlaces = match[3].length - Number(match[4] ?? 0);
    return Rational.fromScaledInteger(match[1] === '-' ? -digits : digits, decimalPlaces);
  }

  /**
   * Parses text such as `-12.5` of at most 15 characters, and returns null for any other text. It
   * uses no regular expression and reduces in doubles, so a long list reads several times as fast.
   */
  static parseShortDecimal(text: string): Rational | null {
    if (text.length > MAX_SHORT_DECIMAL_LENGTH) return null;
    const sign = text[0] === '-' ? -1 : 1;
    const startIndex = sign < 0 ? 1 : 0;
    let magnitude = 0;
    let scale = 1;
    let isFraction = false;
    for (let index = startIndex; index < text.length; index += 1) {
      const digit = text.charCodeAt(index) - ZERO_CHARACTER_CODE;
      if (digit >= 0 && digit <= 9) {
        magnitude = magnitude * 10 + digit;
        if (isFraction) scale *= 10;
      } else if (text[index] === '.' && !isFraction && index > startIndex) {
        isFraction = true;
      } else {
        return null;
      }
    }
    if (text.length === startIndex) return null;
    return Rational.reduceInDoubles(sign * magnitude, scale);
  }

  /** Both arguments are safe integers, and denominator is positive. */
  private static reduceInDoubles(numerator: number, denominator: number): Rational {
    if (denominator === 1) return new Rational(BigInt(numerator), 1n);
    const gcd = calculateSafeGcd(Math.abs(numerator), denominator);
    return new Rational(BigInt(numerator / gcd), BigInt(denominator / gcd));
  }

  /** Reduces in doubles, which is several times as fast on Hermes. Null when a part does not fit. */
  private static reduceIfSafe(numerator: bigint, denominator: bigint): Rational | null {
    if (!isSafeInteger(numerator) || !isSafeInteger(denominator)) return null;
    return Rational.reduceInDoubles(Number(numerator), Number(denominator));
  }

  /** Returns the shortest decimal that reads back as the finite double `value`. */
  static fromNumber(value: number): Rational {
    return Rational.parse(String(value));
  }

  /** Returns scaledInteger / 10^decimalPlaces: (12345n, 2) is 123.45. */
  static fromScaledInteger(scaledInteger: bigint, decimalPlaces: number): Rational {
    if (decimalPlaces === 0) return new Rational(scaledInteger, 1n);
    if (decimalPlaces < 0) return new Rational(scaledInteger * getPowerOfTen(-decimalPlaces), 1n);
    return Rational.of(scaledInteger, getPowerOfTen(decimalPlaces));
  }

  add(other: Rational): Rational {
    if (this.denominator === other.denominator) {
      return Rational.of(this.numerator + other.numerator, this.denominator);
    }
    if (haveSafeDenominators(this, other)) {
      const safeSum = Rational.reduceIfSafe(
        this.numerator * other.denominator + other.numerator * this.denominator,
        this.denominator * other.denominator,
      );
      if (safeSum !== null) return safeSum;
    }
    // Knuth, TAOCP 4.5.1: only a factor of the denominators' gcd can cancel.
    const sharedFactor = calculateGcd(this.denominator, other.denominator);
    const thisCofactor = divideExactly(this.denominator, sharedFactor);
    const sum =
      this.numerator * divideExactly(other.denominator, sharedFactor) +
      other.numerator * thisCofactor;
    const gcd = sharedFactor === 1n ? 1n : calculateGcd(sum, sharedFactor);
    return new Rational(
      divideExactly(sum, gcd),
      thisCofactor * divideExactly(other.denominator, gcd),
    );
  }

  subtract(other: Rational): Rational {
    return this.add(other.negate());
  }

  multiply(other: Rational): Rational {
    if (haveSafeDenominators(this, other)) {
      const safeProduct = Rational.reduceIfSafe(
        this.numerator * other.numerator,
        this.denominator * other.denominator,
      );
      if (safeProduct !== null) return safeProduct;
    }
    const firstGcd = other.isInteger() ? 1n : calculateGcd(this.numerator, other.denominator);
    const secondGcd = this.isInteger() ? 1n : calculateGcd(other.numerator, this.denominator);
    return new Rational(
      divideExactly(this.numerator, firstGcd) * divideExactly(other.numerator, secondGcd),
      divideExactly(this.denominator, secondGcd) * divideExactly(other.denominator, firstGcd),
    );
  }

  /** Throws RangeError when `other` is 0. */
  divide(other: Rational): Rational {
    return this.multiply(other.invert());
  }

  invert(): Rational {
    if (this.isZero()) throw new RangeError('divisor must be nonzero, got 0');
    return this.numerator < 0n
      ? new Rational(-this.denominator, -this.numerator)
      : new Rational(this.denominator, this.numerator);
  }

  negate(): Rational {
    return new Rational(-this.numerator, this.denominator);
  }

  abs(): Rational {
    return this.numerator < 0n ? this.negate() : this;
  }

  /** `exponent` is an integer of either sign. */
  pow(exponent: number): Rational {
    if (exponent < 0) return this.invert().pow(-exponent);
    return new Rational(this.numerator ** BigInt(exponent), this.denominator ** BigInt(exponent));
  }

  /** Returns -1, 0 or 1 as this value is less than, equal to or greater than `other`. */
  compare(other: Rational): number {
    const left = this.numerator * other.denominator;
    const right = other.numerator * this.denominator;
    if (left === right) return 0;
    return left < right ? -1 : 1;
  }

  equals(other: Rational): boolean {
    return this.numerator === other.numerator && this.denominator === other.denominator;
  }

  /** Returns -1, 0 or 1. */
  sign(): number {
    if (this.isZero()) return 0;
    return this.numerator < 0n ? -1 : 1;
  }

  isZero(): boolean {
    return this.numerator === 0n;
  }

  isInteger(): boolean {
    return this.denominator === 1n;
  }

  trunc(): bigint {
    return this.isInteger() ? this.numerator : this.numerator / this.denominator;
  }

  floor(): bigint {
    return this.numerator < 0n && !this.isInteger() ? this.trunc() - 1n : this.trunc();
  }

  ceil(): bigint {
    return this.numerator > 0n && !this.isInteger() ? this.trunc() + 1n : this.trunc();
  }

  /** Rounds half away from zero. */
  round(): bigint {
    return this.toScaledInteger(0);
  }

  /** Returns this value times 10^decimalPlaces, rounded half away from zero: cents for 2. */
  toScaledInteger(decimalPlaces: number): bigint {
    const scale = getPowerOfTen(Math.abs(decimalPlaces));
    const dividend = getAbsoluteInteger(
      decimalPlaces > 0 ? this.numerator * scale : this.numerator,
    );
    const divisor = decimalPlaces < 0 ? this.denominator * scale : this.denominator;
    const magnitude = (2n * dividend + divisor) / (2n * divisor);
    return this.numerator < 0n ? -magnitude : magnitude;
  }

  /** Rounds half away from zero. */
  roundToDecimalPlaces(decimalPlaces: number): Rational {
    return Rational.fromScaledInteger(this.toScaledInteger(decimalPlaces), decimalPlaces);
  }

  /** Returns log10(|this|) to double precision; 0 for 0. */
  estimateLog10(): number {
    return (estimateLog2(this.numerator) - estimateLog2(this.denominator)) * Math.log10(2);
  }

  toNumber(): number {
    if (isSafeInteger(this.numerator) && isSafeInteger(this.denominator)) {
      return Number(this.numerator) / Number(this.denominator);
    }
    const decimalPlaces = DOUBLE_DIGIT_COUNT - Math.floor(this.estimateLog10());
    return Number(`${this.toScaledInteger(decimalPlaces)}e${-decimalPlaces}`);
  }

  /** Returns ungrouped decimal text with `decimalPlaces` (0 or more), rounded half away from zero. */
  toFixed(decimalPlaces: number): string {
    const scaledInteger = this.toScaledInteger(decimalPlaces);
    if (decimalPlaces === 0) return String(scaledInteger);
    const sign = scaledInteger < 0n ? '-' : '';
    const digits = String(getAbsoluteInteger(scaledInteger)).padStart(decimalPlaces + 1, '0');
    return `${sign}${digits.slice(0, -decimalPlaces)}.${digits.slice(-decimalPlaces)}`;
  }

  /** Returns lossless text that `parse` reads: `7`, `0.125` or `1/3`. */
  toString(): string {
    if (this.isInteger()) return String(this.numerator);
    const decimalPlaces = countTerminatingDecimalPlaces(this.denominator);
    return decimalPlaces === null || decimalPlaces > MAX_TERMINATING_DECIMAL_PLACES
      ? `${this.numerator}/${this.denominator}`
      : this.toFixed(decimalPlaces);
  }
}

/** Larger fractions are reduced before they are multiplied, which keeps their products small. */
function haveSafeDenominators(first: Rational, second: Rational): boolean {
  return first.denominator <= MAX_SAFE_INTEGER && second.denominator <= MAX_SAFE_INTEGER;
}

/** Returns the length of the decimal expansion of 1/denominator, or null when it repeats. */
function countTerminatingDecimalPlaces(denominator: bigint): number | null {
  const powerOfTwo = denominator & -denominator;
  const oddPart = denominator / powerOfTwo;
  const exponentOfFive = Math.round(estimateLog2(oddPart) / Math.log2(5));
  if (5n ** BigInt(exponentOfFive) !== oddPart) return null;
  return Math.max(Math.round(estimateLog2(powerOfTwo)), exponentOfFive);
}
