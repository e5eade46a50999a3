import { EngineException } from '../errors';
import { MAX_FACTORIAL_ARGUMENT } from '../limits';
import {
  checkMagnitude,
  compareValues,
  decideSign,
  divideValues,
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

/** Returns the product of the integers from `first` to `last`, inclusive. */
function multiplyRange(first: bigint, last: bigint): bigint {
  let product = 1n;
  for (let factor = first; factor <= last; factor += 1n) product *= factor;
  return product;
}

/** Returns n (n-1) … (n-k+1), divided by k! when the selection is unordered. */
function countSelections(n: bigint, k: bigint, isOrdered: boolean, pass: Pass): Value {
  if (k > MAX_FACTOR_COUNT) throw new EngineException('too_large');
  const batchSize = BigInt(Math.ceil(BATCH_BIT_COUNT / (estimateLog2(n) + 1)));
  let count: Value = ONE;
  for (let start = 0n; start < k; start += batchSize) {
    const end = start + batchSize < k ? start + batchSize : k;
    count = multiplyValues(count, createInteger(multiplyRange(n - end + 1n, n - start)), pass);
    if (!isOrdered)
      count = divideValues(count, createInteger(multiplyRange(start + 1n, end)), pass);
    checkMagnitude(count);
    checkDeadline(pass);
  }
  return count;
}

export function calculateFactorial(value: Value, pass: Pass): Value {
  if (compareValues(value, createInteger(MAX_FACTORIAL_ARGUMENT), pass) > 0) {
    throw new EngineException('too_large');
  }
  const n = requireNaturalNumber(value, pass);
  return countSelections(n, n, true, pass);
}

export function countPermutations(itemCount: Value, selectedCount: Value, pass: Pass): Value {
  const n = requireNaturalNumber(itemCount, pass);
  const k = requireNaturalNumber(selectedCount, pass);
  return k > n ? ZERO : countSelections(n, k, true, pass);
}

export function countCombinations(itemCount: Value, selectedCount: Value, pass: Pass): Value {
  const n = requireNaturalNumber(itemCount, pass);
  const k = requireNaturalNumber(selectedCount, pass);
  return k > n ? ZERO : countSelections(n, k < n - k ? k : n - k, false, pass);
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
