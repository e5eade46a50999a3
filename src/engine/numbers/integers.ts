export const MAX_SAFE_INTEGER = BigInt(Number.MAX_SAFE_INTEGER);
const MIN_SAFE_INTEGER = -MAX_SAFE_INTEGER;
/** Shifting a value of at least minValue by bitCount leaves a double's 53 bits. */
const SHIFT_STEPS = [4096, 512, 64, 8].map((bitCount) => ({
  bitCount,
  minValue: MAX_SAFE_INTEGER << BigInt(bitCount),
}));
const SMALL_POWERS_OF_TEN = Array.from({ length: 100 }, (_, exponent) => 10n ** BigInt(exponent));
/** The leading bits of 2^x that are correct when x is a logarithm from estimateLog2. */
const RELIABLE_ESTIMATE_BITS = 32;

export function getAbsoluteInteger(value: bigint): bigint {
  return value < 0n ? -value : value;
}

/** Returns the non-negative greatest common divisor. */
export function calculateGcd(first: bigint, second: bigint): bigint {
  let dividend = getAbsoluteInteger(first);
  let divisor = getAbsoluteInteger(second);
  while (divisor > MAX_SAFE_INTEGER) {
    const remainder = dividend % divisor;
    dividend = divisor;
    divisor = remainder;
  }
  if (divisor === 0n) return dividend;
  if (divisor === 1n) return 1n;

  const safeDividend = dividend > MAX_SAFE_INTEGER ? dividend % divisor : dividend;
  return BigInt(calculateSafeGcd(Number(safeDividend), Number(divisor)));
}

/** As calculateGcd, for non-negative safe integers, which Hermes divides without allocating. */
export function calculateSafeGcd(first: number, second: number): number {
  let dividend = first;
  let divisor = second;
  while (divisor !== 0) {
    const remainder = dividend % divisor;
    dividend = divisor;
    divisor = remainder;
  }
  return dividend;
}

/** Returns log2(|value|) to double precision, also beyond the double range; 0 for 0. */
export function estimateLog2(value: bigint): number {
  if (value === 0n) return 0;
  let leadingBits = getAbsoluteInteger(value);
  if (leadingBits <= MAX_SAFE_INTEGER) return Math.log2(Number(leadingBits));

  // Number() is wrong from 2^63 in some versions of Hermes, so only 53 to 61 bits are converted.
  let shift = 0;
  for (const { bitCount, minValue } of SHIFT_STEPS) {
    while (leadingBits >= minValue) {
      leadingBits >>= BigInt(bitCount);
      shift += bitCount;
    }
  }
  return Math.log2(Number(leadingBits)) + shift;
}

export function getPowerOfTen(exponent: number): bigint {
  return SMALL_POWERS_OF_TEN[exponent] ?? 10n ** BigInt(exponent);
}

/** `divisor` must divide `dividend`. BigInt division is slow on Hermes, even by 1. */
export function divideExactly(dividend: bigint, divisor: bigint): bigint {
  if (divisor === 1n) return dividend;
  const fitsDoubles = isSafeInteger(dividend) && isSafeInteger(divisor);
  return fitsDoubles ? BigInt(Number(dividend) / Number(divisor)) : dividend / divisor;
}

export function isSafeInteger(value: bigint): boolean {
  return value <= MAX_SAFE_INTEGER && value >= MIN_SAFE_INTEGER;
}

/** Returns the integer whose `degree`-th power is `value` (0 or more), or null when none exists. */
export function findIntegerRoot(value: bigint, degree: bigint): bigint | null {
  if (value <= 1n) return value;
  if (!isSafeInteger(degree)) return null;
  const rootLog2 = estimateLog2(value) / Number(degree);
  if (rootLog2 < 0.5) return null;

  const shift = Math.max(0, Math.floor(rootLog2) - RELIABLE_ESTIMATE_BITS);
  let root = BigInt(Math.round(2 ** (rootLog2 - shift)));
  if (shift > 0) {
    // Newton's iteration decreases monotonically from an overestimate to the floor of the root.
    let nextRoot = (root + 1n) << BigInt(shift);
    do {
      root = nextRoot;
      nextRoot = ((degree - 1n) * root + value / root ** (degree - 1n)) / degree;
    } while (nextRoot < root);
  }
  return root ** degree === value ? root : null;
}

/** Writes the positive safe integer `value` as squareRoot^2 * squarefreePart. */
export function extractSquareFactor(value: number): { squareRoot: number; squarefreePart: number } {
  let squareRoot = 1;
  let squarefreePart = 1;
  let cofactor = value;
  for (let divisor = 2; divisor * divisor * divisor <= cofactor; divisor += 1) {
    if (cofactor % divisor !== 0) continue;
    while (cofactor % (divisor * divisor) === 0) {
      cofactor /= divisor * divisor;
      squareRoot *= divisor;
    }
    if (cofactor % divisor === 0) {
      cofactor /= divisor;
      squarefreePart *= divisor;
    }
  }
  // The cofactor has at most two prime factors, so it is either a square or squarefree.
  const cofactorRoot = Math.round(Math.sqrt(cofactor));
  return cofactorRoot * cofactorRoot === cofactor
    ? { squareRoot: squareRoot * cofactorRoot, squarefreePart }
    : { squareRoot, squarefreePart: squarefreePart * cofactor };
}
