// Double-precision counterparts of the exact functions, for plotting. NaN means a domain error.

const MAX_FLOAT_FACTORIAL_ARGUMENT = 170;
/** A negative base accepts an exponent that is a fraction with an odd denominator up to this. */
const MAX_ODD_DENOMINATOR = 99;
const FRACTION_TOLERANCE = 1e-12;

function isNaturalNumber(value: number): boolean {
  return Number.isInteger(value) && value >= 0;
}

export function calculateFloatPower(base: number, exponent: number): number {
  if (exponent === 0) return base === 0 || Number.isNaN(base) ? NaN : 1;
  if (base >= 0 || Number.isInteger(exponent)) return base ** exponent;
  for (let denominator = 3; denominator <= MAX_ODD_DENOMINATOR; denominator += 2) {
    const numerator = Math.round(exponent * denominator);
    if (Math.abs(exponent * denominator - numerator) < FRACTION_TOLERANCE) {
      return (numerator % 2 === 0 ? 1 : -1) * (-base) ** exponent;
    }
  }
  return NaN;
}

export function calculateFloatModulo(dividend: number, divisor: number): number {
  return dividend - divisor * Math.floor(dividend / divisor);
}

export function roundFloat(value: number, decimalPlaces = 0): number {
  if (!Number.isInteger(decimalPlaces)) return NaN;
  const scale = 10 ** decimalPlaces;
  return (Math.sign(value) * Math.round(Math.abs(value) * scale)) / scale;
}

export function countFloatPermutations(n: number, k: number): number {
  if (!isNaturalNumber(n) || !isNaturalNumber(k)) return NaN;
  if (k > n) return 0;
  if (k > MAX_FLOAT_FACTORIAL_ARGUMENT) return Infinity;
  let count = 1;
  for (let index = 0; index < k; index += 1) count *= n - index;
  return count;
}

export function countFloatCombinations(n: number, k: number): number {
  if (!isNaturalNumber(n) || !isNaturalNumber(k)) return NaN;
  if (k > n) return 0;
  let count = 1;
  for (let index = 0; index < Math.min(k, n - k) && count < Infinity; index += 1) {
    count = (count * (n - index)) / (index + 1);
  }
  return count;
}

export function calculateFloatGcd(first: number, second: number): number {
  if (!Number.isInteger(first) || !Number.isInteger(second)) return NaN;
  return second === 0 ? Math.abs(first) : calculateFloatGcd(second, first % second);
}

export function calculateFloatLcm(first: number, second: number): number {
  const gcd = calculateFloatGcd(first, second);
  return gcd === 0 ? 0 : Math.abs((first / gcd) * second);
}

export function calculateFloatSum(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

export function calculateFloatMean(values: number[]): number {
  return calculateFloatSum(values) / values.length;
}

export function calculateFloatMedian(values: number[]): number {
  if (values.some(Number.isNaN)) return NaN;
  const sorted = [...values].sort((left, right) => left - right);
  const middle = (sorted.length - 1) / 2;
  return (sorted[Math.floor(middle)] + sorted[Math.ceil(middle)]) / 2;
}

/** `degreesOfFreedom` is the value count for a population, and one less for a sample. */
export function calculateFloatVariance(values: number[], degreesOfFreedom: number): number {
  const mean = calculateFloatMean(values);
  return calculateFloatSum(values.map((value) => (value - mean) ** 2)) / degreesOfFreedom;
}
