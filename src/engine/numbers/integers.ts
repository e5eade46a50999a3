const MAX_SAFE_INTEGER = BigInt(Number.MAX_SAFE_INTEGER);
const BITS_PER_HEX_DIGIT = 4;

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

  // The remaining iterations fit in doubles, which Hermes divides without allocating.
  let smallDividend = Number(divisor);
  let smallDivisor = Number(dividend % divisor);
  while (smallDivisor !== 0) {
    const remainder = smallDividend % smallDivisor;
    smallDividend = smallDivisor;
    smallDivisor = remainder;
  }
  return BigInt(smallDividend);
}

/** Returns log2(|value|) to double precision, also beyond the double range; 0 for 0. */
export function estimateLog2(value: bigint): number {
  if (value === 0n) return 0;
  const magnitude = Math.abs(Number(value));
  if (Number.isFinite(magnitude)) return Math.log2(magnitude);

  const leadingDigitCount = 13;
  const hexDigits = getAbsoluteInteger(value).toString(16);
  const leadingValue = parseInt(hexDigits.slice(0, leadingDigitCount), 16);
  return Math.log2(leadingValue) + (hexDigits.length - leadingDigitCount) * BITS_PER_HEX_DIGIT;
}

export function getPowerOfTen(exponent: number): bigint {
  return 10n ** BigInt(exponent);
}
