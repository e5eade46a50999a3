import { calculateGcd } from '../../engine';
import type { Computation } from '../computation';
import { createReducer } from './modularReduction';
import { isPrime, MAX_FACTORABLE_INTEGER } from './primality';

export interface PrimeFactor {
  prime: bigint;
  exponent: number;
}

const TRIAL_DIVISION_LIMIT = 256n;
/** Iterations of Pollard's rho that share one gcd. */
const BATCH_SIZE = 128;

/**
 * Pollard's rho with Brent's cycle detection, iterating x² + increment. Returns a divisor greater
 * than 1, which is composite itself when this increment fails.
 */
function* findDivisor(composite: bigint, increment: bigint): Computation<bigint> {
  const reduce = createReducer(composite);
  const advanceResidue = (residue: bigint): bigint => reduce(residue * residue + increment);
  let current = 2n;
  for (let cycleLength = 1; ; cycleLength *= 2) {
    const anchor = current;
    const batchSize = Math.min(BATCH_SIZE, cycleLength);
    for (let stepCount = 0; stepCount < cycleLength; stepCount += batchSize) {
      for (let index = 0; index < batchSize; index += 1) current = advanceResidue(current);
      yield;
    }

    for (let stepCount = 0; stepCount < cycleLength; stepCount += batchSize) {
      let replayed = current;
      let product = 1n;
      for (let index = 0; index < batchSize; index += 1) {
        current = advanceResidue(current);
        product = reduce(product * (anchor - current));
      }
      yield;
      if (calculateGcd(product, composite) === 1n) continue;

      // The batch may contain several prime factors, so it is replayed one iteration at a time.
      let divisor = 1n;
      while (divisor === 1n) {
        replayed = advanceResidue(replayed);
        divisor = calculateGcd(anchor - replayed, composite);
      }
      return divisor;
    }
  }
}

function* splitIntoPrimes(integer: bigint): Computation<bigint[]> {
  if (integer === 1n) return [];
  if (isPrime(integer)) return [integer];
  let divisor = integer;
  for (let increment = 1n; divisor === integer; increment += 1n) {
    divisor = yield* findDivisor(integer, increment);
  }
  return [...(yield* splitIntoPrimes(divisor)), ...(yield* splitIntoPrimes(integer / divisor))];
}

/** Returns the prime factors of integer in ascending order; none for 1. */
export function* factorize(integer: bigint): Computation<PrimeFactor[]> {
  if (integer < 1n || integer > MAX_FACTORABLE_INTEGER) {
    throw new RangeError(`integer must be from 1 to 2^64, got ${integer}`);
  }
  const primes: bigint[] = [];
  let cofactor = integer;
  for (let divisor = 2n; divisor < TRIAL_DIVISION_LIMIT && divisor <= cofactor; divisor += 1n) {
    while (cofactor % divisor === 0n) {
      primes.push(divisor);
      cofactor /= divisor;
    }
  }
  primes.push(...(yield* splitIntoPrimes(cofactor)));

  return [...new Set(primes)]
    .sort((left, right) => (left < right ? -1 : 1))
    .map((prime) => ({ prime, exponent: primes.filter((other) => other === prime).length }));
}
