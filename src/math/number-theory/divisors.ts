import type { PrimeFactor } from './factorization';

export function countDivisors(factors: readonly PrimeFactor[]): number {
  return factors.reduce((count, { exponent }) => count * (exponent + 1), 1);
}

export function sumDivisors(factors: readonly PrimeFactor[]): bigint {
  return factors.reduce(
    (sum, { prime, exponent }) => sum * ((prime ** BigInt(exponent + 1) - 1n) / (prime - 1n)),
    1n,
  );
}

/** Returns the smallest maxCount divisors in ascending order. A 64-bit integer has up to 184,320. */
export function listDivisors(factors: readonly PrimeFactor[], maxCount: number): bigint[] {
  let divisors = [1n];
  for (const { prime, exponent } of factors) {
    let multiples = divisors;
    for (let power = 1; power <= exponent; power += 1) {
      multiples = multiples.map((divisor) => divisor * prime);
      divisors = mergeAscending(divisors, multiples, maxCount);
    }
  }
  return divisors;
}

function mergeAscending(left: bigint[], right: bigint[], maxCount: number): bigint[] {
  const merged: bigint[] = [];
  const length = Math.min(maxCount, left.length + right.length);
  let leftIndex = 0;
  let rightIndex = 0;
  while (merged.length < length) {
    const isLeftSmaller =
      rightIndex === right.length ||
      (leftIndex < left.length && left[leftIndex] < right[rightIndex]);
    merged.push(isLeftSmaller ? left[leftIndex++] : right[rightIndex++]);
  }
  return merged;
}
