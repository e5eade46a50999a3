import fc from 'fast-check';

import { readCases } from '../../../test/readCases';
import { runToCompletion } from '../computation';
import { countDivisors, listDivisors, sumDivisors } from './divisors';
import { factorize } from './factorization';
import { findNextPrime, findPreviousPrime, isPrime } from './primality';

const SEEDED = { seed: 1, numRuns: 200 };
const cases = readCases('tools').filter((row) => row.tool === 'primes');
const getFactors = (integer) => runToCompletion(factorize(integer));
const getFactorPairs = (integer) =>
  getFactors(integer).map(({ prime, exponent }) => [String(prime), exponent]);
const listByTrialDivision = (integer) =>
  Array.from({ length: integer }, (_, index) => index + 1).filter((other) => integer % other === 0);

describe('isPrime', () => {
  it.each(cases)('classifies $id', ({ input, expected }) => {
    expect(isPrime(BigInt(input.n))).toBe(expected.isPrime);
  });

  it.each(['561', '41041', '341550071728321'])('rejects the pseudoprime %s', (text) => {
    expect(isPrime(BigInt(text))).toBe(false);
  });

  it('agrees with trial division up to 2,000', () => {
    const integers = Array.from({ length: 2001 }, (_, index) => index);

    expect(integers.filter((integer) => isPrime(BigInt(integer)))).toEqual(
      integers.filter((integer) => listByTrialDivision(integer).length === 2),
    );
  });
});

describe('neighboring primes', () => {
  it('finds the next prime beyond 2^64', () => {
    expect(findNextPrime(2n ** 64n)).toBe(18446744073709551629n);
  });

  it('finds the previous prime of a prime', () => {
    expect(findPreviousPrime(367n)).toBe(359n);
  });

  it('finds no prime below 2', () => {
    expect(findPreviousPrime(2n)).toBeNull();
  });
});

describe('factorize', () => {
  it.each(cases)('factors $id', ({ input, expected }) => {
    expect(getFactorPairs(BigInt(input.n))).toEqual(expected.factors);
  });

  it.each([
    ['2', 64],
    ['257', 2],
    ['65521', 4],
    ['2642239', 3],
    ['4294967291', 2],
  ])('factors the prime power %s^%i', (prime, exponent) => {
    expect(getFactorPairs(BigInt(prime) ** BigInt(exponent))).toEqual([[prime, exponent]]);
  });

  it('returns primes that multiply back to the integer', () => {
    fc.assert(
      fc.property(fc.bigInt({ min: 1n, max: 2n ** 64n }), (integer) => {
        const factors = getFactors(integer);
        const primePowers = factors.map(({ prime, exponent }) => prime ** BigInt(exponent));

        expect(factors.every(({ prime }) => isPrime(prime))).toBe(true);
        expect(primePowers.reduce((product, power) => product * power, 1n)).toBe(integer);
      }),
      SEEDED,
    );
  });

  it.each(['0', '18446744073709551617'])('throws RangeError for %s', (text) => {
    expect(() => getFactors(BigInt(text))).toThrow(RangeError);
  });
});

describe('divisors', () => {
  it('agrees with trial division', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 6000 }), (integer) => {
        const factors = getFactors(BigInt(integer));
        const expected = listByTrialDivision(integer);

        expect(listDivisors(factors, Infinity).map(Number)).toEqual(expected);
        expect(countDivisors(factors)).toBe(expected.length);
        expect(Number(sumDivisors(factors))).toBe(expected.reduce((sum, other) => sum + other));
      }),
      SEEDED,
    );
  });

  it('lists only the smallest maxCount divisors', () => {
    expect(listDivisors(getFactors(360n), 8).map(Number)).toEqual([1, 2, 3, 4, 5, 6, 8, 9]);
  });
});
