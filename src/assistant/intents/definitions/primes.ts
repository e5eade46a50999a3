import { calculateGcd, getExactRational } from '../../../engine';
import { runInTimeSlices } from '../../../math/computation';
import { countDivisors, listDivisors, sumDivisors } from '../../../math/number-theory/divisors';
import { factorize, type PrimeFactor } from '../../../math/number-theory/factorization';
import {
  findNextPrime,
  findPreviousPrime,
  isPrime,
  MAX_FACTORABLE_INTEGER,
} from '../../../math/number-theory/primality';
import { listPrimes } from '../../../math/number-theory/sieve';
import { AnswerError } from '../answerError';
import { createInteger, createNumber, createText, createYesOrNo } from '../answerValues';
import type { Calculation, Intent } from '../intent';
import { getOperandSource, type IntentInput } from '../intentInput';
import { defineRole, makeOptional, requireUnless } from '../role';

const MAX_LISTED_COUNT = 300;
const MAX_SIEVE_LIMIT = 1_000_000;
const MAX_PRIME_INDEX = 10_000;
/** The prime at MAX_PRIME_INDEX. */
const MAX_INDEXED_PRIME = 104_729;

const VALUE = defineRole('value', 'Number', 'number');
const COUNT = defineRole('count', 'How many', 'number', {
  getDefault: () => ({ kind: 'number', value: '10' }),
});
const RANGE_ROLES = [
  makeOptional(defineRole('lower_limit', 'From', 'number')),
  requireUnless(
    defineRole('limit', 'Up to', 'number', { prompt: 'Up to which number?' }),
    'exclusive_limit',
  ),
  makeOptional(defineRole('exclusive_limit', 'Below', 'number')),
];

function defineIntegerIntent(
  id: string,
  title: string,
  describe: (integer: bigint) => Calculation | Promise<Calculation>,
): Intent {
  return {
    id,
    title,
    roles: [VALUE],
    calculate: async (input) => {
      const integer = input.getInteger('value');
      if (integer < 0n || integer > MAX_FACTORABLE_INTEGER) {
        throw new AnswerError('The number must be from 0 to 2⁶⁴');
      }
      const tool = { toolId: 'primes', inputs: { number: String(integer) } } as const;
      return { ...(await describe(integer)), tool };
    },
  };
}

function findFactors(integer: bigint): Promise<PrimeFactor[]> {
  if (integer === 0n) throw new AnswerError('Every number divides 0');
  return runInTimeSlices(factorize(integer));
}

async function listPrimeFactors(integer: bigint): Promise<bigint[]> {
  const factors = await findFactors(integer);
  return factors.flatMap(({ prime, exponent }) => Array<bigint>(exponent).fill(prime));
}

function describeIntegers(caption: string, integers: readonly (bigint | number)[]): Calculation {
  if (integers.length > MAX_LISTED_COUNT) {
    throw new AnswerError(`There are more than ${MAX_LISTED_COUNT}, too many to list`);
  }
  const results = integers.map((integer) => createInteger(integer));
  return { caption, results: results.length > 0 ? results : [createText('None')] };
}

function listPrimesInRange(input: IntentInput): number[] {
  const limit = input.has('limit')
    ? input.getNumber('limit').floor()
    : input.getNumber('exclusive_limit').ceil() - 1n;
  if (limit > MAX_SIEVE_LIMIT) throw new AnswerError('Primes can be counted up to 1,000,000');
  const lowerLimit = input.has('lower_limit') ? input.getNumber('lower_limit').toNumber() : 0;
  return listPrimes(Number(limit)).filter((prime) => prime >= lowerLimit);
}

function getListLength(input: IntentInput): number {
  const length = Number(input.getInteger('count'));
  if (length < 1 || length > MAX_LISTED_COUNT) {
    throw new AnswerError(`The list can have 1 to ${MAX_LISTED_COUNT} numbers`);
  }
  return length;
}

function defineCommonIntent(functionName: 'gcd' | 'lcm', title: string): Intent {
  return {
    id: functionName,
    title,
    roles: [{ ...VALUE, isRepeatable: true, minCount: 2 }],
    getExpression: (input) =>
      `${functionName}(${input.list('value').map(getOperandSource).join(',')})`,
    calculate: (input) => ({
      caption: functionName.toUpperCase(),
      results: [createNumber(input.evaluateExpression())],
    }),
  };
}

export const PRIME_INTENTS: Intent[] = [
  defineIntegerIntent('prime_check', 'Is it prime?', (integer) =>
    createYesOrNo('Prime', isPrime(integer)),
  ),
  defineIntegerIntent('composite_check', 'Is it composite?', (integer) =>
    createYesOrNo('Composite', integer > 1n && !isPrime(integer)),
  ),
  defineIntegerIntent('prime_factors', 'Prime factors', async (integer) => ({
    ...describeIntegers('Prime factors', await listPrimeFactors(integer)),
    separator: ' × ',
  })),
  defineIntegerIntent('largest_prime_factor', 'Largest prime factor', async (integer) =>
    describeIntegers('Largest prime factor', (await listPrimeFactors(integer)).slice(-1)),
  ),
  defineIntegerIntent('smallest_prime_factor', 'Smallest prime factor', async (integer) =>
    describeIntegers('Smallest prime factor', (await listPrimeFactors(integer)).slice(0, 1)),
  ),
  defineIntegerIntent('divisors', 'All factors', async (integer) =>
    describeIntegers('Factors', listDivisors(await findFactors(integer), MAX_LISTED_COUNT + 1)),
  ),
  defineIntegerIntent('divisor_count', 'Number of factors', async (integer) =>
    describeIntegers('Factors', [countDivisors(await findFactors(integer))]),
  ),
  defineIntegerIntent('divisor_sum', 'Sum of the factors', async (integer) =>
    describeIntegers('Sum', [sumDivisors(await findFactors(integer))]),
  ),
  defineIntegerIntent('next_prime', 'Next prime', (integer) =>
    describeIntegers('Next prime', [findNextPrime(integer)]),
  ),
  defineIntegerIntent('previous_prime', 'Previous prime', (integer) => {
    const prime = findPreviousPrime(integer);
    return describeIntegers('Previous prime', prime === null ? [] : [prime]);
  }),
  defineCommonIntent('gcd', 'Greatest common divisor'),
  defineCommonIntent('lcm', 'Least common multiple'),
  {
    id: 'prime_count',
    title: 'Count the primes',
    roles: RANGE_ROLES,
    calculate: (input) => describeIntegers('Primes', [listPrimesInRange(input).length]),
  },
  {
    id: 'prime_list',
    title: 'List the primes',
    roles: RANGE_ROLES,
    calculate: (input) => describeIntegers('Primes', listPrimesInRange(input)),
  },
  {
    id: 'nth_prime',
    title: 'Prime by position',
    roles: [defineRole('index', 'Position', 'number')],
    calculate: (input) => {
      const position = Number(input.getInteger('index'));
      if (position < 1 || position > MAX_PRIME_INDEX) {
        throw new AnswerError('The position must be from 1 to 10,000');
      }
      return describeIntegers('Prime', [listPrimes(MAX_INDEXED_PRIME)[position - 1]]);
    },
  },
  {
    id: 'first_primes',
    title: 'The first primes',
    roles: [COUNT],
    calculate: (input) =>
      describeIntegers('Primes', listPrimes(MAX_INDEXED_PRIME).slice(0, getListLength(input))),
  },
  {
    id: 'multiples',
    title: 'Multiples',
    roles: [VALUE, COUNT],
    calculate: (input) => {
      const value = input.getInteger('value');
      const length = getListLength(input);
      const multiples = Array.from({ length }, (_, index) => value * BigInt(index + 1));
      return describeIntegers('Multiples', multiples);
    },
  },
  {
    id: 'coprime_check',
    title: 'Are they coprime?',
    roles: [{ ...VALUE, isRepeatable: true, minCount: 2 }],
    calculate: (input) => {
      const integers = input.list('value').map((quantity) => input.toInteger(quantity));
      const divisor = integers.reduce((first, second) => calculateGcd(first, second));
      const details = [{ label: 'GCD', value: createInteger(divisor) }];
      return { ...createYesOrNo('Coprime', divisor === 1n), details };
    },
  },
  {
    id: 'divisibility_check',
    title: 'Is it divisible?',
    roles: [VALUE, defineRole('divisor', 'Divisor', 'number')],
    calculate: (input) => {
      const remainder = input.evaluate(input.fillTemplate('{value} mod {divisor}'));
      return {
        ...createYesOrNo('Divisible', getExactRational(remainder)?.isZero() ?? false),
        details: [{ label: 'Remainder', value: createNumber(remainder) }],
      };
    },
  },
  {
    id: 'even_check',
    title: 'Is it even?',
    roles: [VALUE],
    calculate: (input) => createYesOrNo('Even', input.getInteger('value') % 2n === 0n),
  },
  {
    id: 'odd_check',
    title: 'Is it odd?',
    roles: [VALUE],
    calculate: (input) => createYesOrNo('Odd', input.getInteger('value') % 2n !== 0n),
  },
  defineIntegerIntent('square_check', 'Is it a perfect square?', async (integer) => {
    const factors = integer === 0n ? [] : await findFactors(integer);
    return createYesOrNo(
      'Perfect square',
      factors.every(({ exponent }) => exponent % 2 === 0),
    );
  }),
];
