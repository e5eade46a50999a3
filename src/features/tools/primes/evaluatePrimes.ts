import { formatInteger, type FormatOptions, toSuperscript } from '../../../engine';
import type { Computation } from '../../../math/computation';
import { countDivisors, listDivisors, sumDivisors } from '../../../math/number-theory/divisors';
import { factorize, type PrimeFactor } from '../../../math/number-theory/factorization';
import {
  findNextPrime,
  findPreviousPrime,
  MAX_FACTORABLE_INTEGER,
} from '../../../math/number-theory/primality';
import type { ToolInputs } from '../../../tool-catalog';
import { FormReader } from '../form/FormReader';
import type { NumberRule } from '../form/numberRules';
import type { ToolContext, ToolEvaluation } from '../form/toolEvaluation';

/** Enough to list every divisor of any integer up to a million. */
const MAX_LISTED_DIVISOR_COUNT = 240;

const NUMBER_RULE: NumberRule = {
  noun: 'number',
  validate: (value) =>
    value.isInteger() && value.numerator >= 1n && value.numerator <= MAX_FACTORABLE_INTEGER
      ? null
      : 'Enter a whole number from 1 to 2⁶⁴.',
};

export interface PrimesDetails {
  integer: bigint;
  factors: PrimeFactor[];
  divisorCount: number;
  /** The smallest divisors, when there are too many to list. */
  divisors: { text: string; isPrime: boolean }[];
}

export type PrimesEvaluation = ToolEvaluation<'primes', PrimesDetails>;

function formatFactorization(factors: PrimeFactor[], options: FormatOptions): string {
  const powers = factors.map(
    ({ prime, exponent }) =>
      formatInteger(prime, options) + (exponent > 1 ? toSuperscript(String(exponent)) : ''),
  );
  return powers.join(' × ') || '1';
}

export function* evaluatePrimes(
  inputs: ToolInputs<'primes'>,
  context: ToolContext,
): Computation<PrimesEvaluation> {
  const options = context.formatOptions;
  const form = new FormReader(context);
  const integer = form.readNumber('number', inputs.number, NUMBER_RULE)?.numerator;
  if (integer === undefined) return form.createIncomplete('Prime factors', 'its prime factors');

  const factors = yield* factorize(integer);
  const divisorCount = countDivisors(factors);
  const isPrime = divisorCount === 2;
  const previousPrime = findPreviousPrime(integer);
  yield;
  const statistics = [
    {
      label: 'Previous prime',
      value: previousPrime ? formatInteger(previousPrime, options) : 'None',
    },
    { label: 'Next prime', value: formatInteger(findNextPrime(integer), options) },
    { label: 'Sum of divisors', value: formatInteger(sumDivisors(factors), options) },
  ];
  yield;

  const integerText = formatInteger(integer, options);
  const text = formatFactorization(factors, options);
  const verdict = isPrime ? 'is prime' : 'is not prime';
  return {
    caption: `${integerText} ${integer === 1n ? 'is neither prime nor composite' : verdict}`,
    result: {
      text,
      statistics,
      integer,
      factors,
      divisorCount,
      divisors: listDivisors(factors, MAX_LISTED_DIVISOR_COUNT).map((divisor) => ({
        text: formatInteger(divisor, options),
        isPrime: factors.some(({ prime }) => prime === divisor),
      })),
      record: {
        summary: `Factors of ${integerText}`,
        result: { format: 'text', text, value: String(integer) },
        outputs: {
          isPrime,
          factors: factors.map(({ prime, exponent }) => ({ prime: String(prime), exponent })),
        },
        rows: [{ label: 'Divisors', value: formatInteger(divisorCount, options) }, ...statistics],
        resolvedInputs: form.resolvedTexts,
      },
    },
  };
}
