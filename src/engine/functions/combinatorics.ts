import { EngineException } from '../errors';
import { MAX_DECIMAL_EXPONENT, MAX_FACTORIAL_ARGUMENT } from '../limits';
import {
  checkMagnitude,
  compareValues,
  decideSign,
  limitExactSize,
  multiplyValues,
} from '../numbers/arithmetic';
import { calculateGcd, estimateLog2, getAbsoluteInteger } from '../numbers/integers';
import { checkDeadline, type Pass } from '../numbers/pass';
import { createInteger, ONE, ZERO, type Value } from '../numbers/value';
import { requireInteger } from './rounding';

/** Limits the running time of nCr and nPr. */
const MAX_FACTOR_COUNT = 100_000n;
/** Factors are multiplied as plain BigInts in batches of about this size. */
const BATCH_BIT_COUNT = 512;

function requireNaturalNumber(value: Value, pass: Pass): bigint {
  if (decideSign(value, pass) < 0) throw new EngineException('domain');
  return requireInteger(value, pass);
}

/** Returns the k integers n, n - 1, …, n - k + 1. */
function listFallingFactors(n: bigint, k: bigint): bigint[] {
  if (k > MAX_FACTOR_COUNT) throw new EngineException('too_large');
  // Both nPr and nCr are at least (n / k)^k.
  const minLog10 = Number(k) * (estimateLog2(n) - estimateLog2(k)) * Math.log10(2);
  if (minLog10 > MAX_DECIMAL_EXPONENT) throw new EngineException('too_large');
  return Array.from({ length: Number(k) }, (_, index) => n - BigInt(index));
}

/** Returns the exponent of `prime` in k!, by Legendre's formula. */
function countPrimeInFactorial(prime: number, k: number): number {
  return k < prime
    ? 0
    : Math.floor(k / prime) + countPrimeInFactorial(prime, Math.floor(k / prime));
}

/** Divides k! out of the k falling factors of `n`, in place, which avoids dividing their product. */
function cancelFactorial(factors: bigint[], n: bigint, pass: Pass): void {
  const k = factors.length;
  const isComposite = new Uint8Array(k + 1);
  for (let prime = 2; prime <= k; prime += 1) {
    if (isComposite[prime]) continue;
    for (let multiple = prime * prime; multiple <= k; multiple += prime) isComposite[multiple] = 1;

    const divisor = BigInt(prime);
    let remainingCount = countPrimeInFactorial(prime, k);
    for (let index = Number(n % divisor); remainingCount > 0; index += prime) {
      checkDeadline(pass);
      while (remainingCount > 0 && factors[index] % divisor === 0n) {
        factors[index] /= divisor;
        remainingCount -= 1;
      }
    }
  }
}

/** `maxFactor` is at least each of `factors`. */
function multiplyFactors(factors: bigint[], maxFactor: bigint, pass: Pass): Value {
  const batchSize = Math.ceil(BATCH_BIT_COUNT / (estimateLog2(maxFactor) + 1));
  let product: Value = ONE;
  for (let start = 0; start < factors.length; start += batchSize) {
    const batch = factors.slice(start, start + batchSize).reduce((left, right) => left * right);
    product = multiplyValues(product, createInteger(batch), pass);
    checkMagnitude(product);
    checkDeadline(pass);
  }
  return product;
}

export function calculateFactorial(value: Value, pass: Pass): Value {
  if (compareValues(value, createInteger(MAX_FACTORIAL_ARGUMENT), pass) > 0) {
    throw new EngineException('too_large');
  }
  const n = requireNaturalNumber(value, pass);
  return multiplyFactors(listFallingFactors(n, n), n, pass);
}

export function countPermutations(itemCount: Value, selectedCount: Value, pass: Pass): Value {
  const n = requireNaturalNumber(itemCount, pass);
  const k = requireNaturalNumber(selectedCount, pass);
  return k > n ? ZERO : multiplyFactors(listFallingFactors(n, k), n, pass);
}

export function countCombinations(itemCount: Value, selectedCount: Value, pass: Pass): Value {
  const n = requireNaturalNumber(itemCount, pass);
  const k = requireNaturalNumber(selectedCount, pass);
  if (k > n) return ZERO;
  const factors = listFallingFactors(n, k < n - k ? k : n - k);
  cancelFactorial(factors, n, pass);
  return multiplyFactors(factors, n, pass);
}

export function calculateGcdOfValues(values: Value[], pass: Pass): Value {
  let gcd = 0n;
  for (const value of values) {
    gcd = calculateGcd(gcd, requireInteger(value, pass));
    checkDeadline(pass);
  }
  return createInteger(gcd);
}

export function calculateLcmOfValues(values: Value[], pass: Pass): Value {
  const integers = values.map((value) => getAbsoluteInteger(requireInteger(value, pass)));
  if (integers.includes(0n)) return ZERO;
  let lcm = 1n;
  for (const integer of integers) {
    // The next gcd needs an exact operand.
    if (estimateLog2(lcm) > pass.maxExactBits) throw new EngineException('precision_limit');
    lcm *= integer / calculateGcd(lcm, integer);
    checkDeadline(pass);
  }
  return limitExactSize(createInteger(lcm), pass);
}
