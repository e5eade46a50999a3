import fc from 'fast-check';

import { readCases } from '../../../test/readCases';
import { Rational } from '../../engine';
import { calculateFractionOperation, reduceFraction } from './fractionArithmetic';
import { fromMixedNumber, toMixedNumber } from './mixedNumber';
import { parseRepeatingDecimal, toRepeatingDecimal, toUnreducedFraction } from './repeatingDecimal';

const SEEDED = { seed: 1, numRuns: 300 };
const writtenFraction = fc.record({
  numerator: fc.bigInt({ min: -500n, max: 500n }),
  denominator: fc.bigInt({ min: 1n, max: 200n }),
});

function convertToFractionText(text) {
  const { numerator, denominator } = reduceFraction(
    toUnreducedFraction(parseRepeatingDecimal(text)),
  );
  return `${numerator}/${denominator}`;
}

describe('repeating decimals', () => {
  it.each(readCases('tools').filter((row) => row.tool === 'fraction'))(
    'converts $id',
    ({ input, expected }) => {
      expect(convertToFractionText(input.decimal)).toBe(
        `${expected.numerator}/${expected.denominator}`,
      );
    },
  );

  it.each([
    ['0.(9)', '1/1'],
    ['.(3)', '1/3'],
    ['−0,1(6)', '-1/6'],
    ['0.333...', '1/3'],
    ['0.1666…', '1/6'],
    ['1.272727...', '14/11'],
  ])('reads %s as %s', (text, expected) => {
    expect(convertToFractionText(text)).toBe(expected);
  });

  it.each(['0.125', '0.1()', '2(3)', '3.14159...'])('finds no repetend in %s', (text) => {
    expect(parseRepeatingDecimal(text)).toBeNull();
  });

  it('converts the expansion of a fraction back to the same fraction', () => {
    fc.assert(
      fc.property(writtenFraction, (fraction) => {
        const value = reduceFraction(fraction);
        const decimal = toRepeatingDecimal(value, 200);
        const endless = { ...decimal, repetend: decimal.repetend || '0' };

        expect(reduceFraction(toUnreducedFraction(endless)).equals(value)).toBe(true);
      }),
      SEEDED,
    );
  });

  it('returns no expansion that is longer than maxDecimalCount', () => {
    expect(toRepeatingDecimal(Rational.of(1, 7), 5)).toBeNull();
  });
});

describe('mixed numbers', () => {
  it('splits a negative improper fraction', () => {
    expect(toMixedNumber(Rational.of(-19, 12))).toEqual({
      isNegative: true,
      whole: 1n,
      numerator: 7n,
      denominator: 12n,
    });
  });

  it('applies the sign of the whole part to the fraction', () => {
    expect(fromMixedNumber(Rational.of(-1), Rational.of(1, 2)).toString()).toBe('-1.5');
  });
});

describe('calculateFractionOperation', () => {
  const threeQuarters = { numerator: 3n, denominator: 4n };

  it('adds over the least common denominator', () => {
    const working = calculateFractionOperation(threeQuarters, 'add', {
      numerator: 5n,
      denominator: 6n,
    });

    expect(working.left).toEqual({ numerator: 9n, denominator: 12n });
    expect(working.right).toEqual({ numerator: 10n, denominator: 12n });
  });

  it('returns null when the divisor is 0', () => {
    const zero = { numerator: 0n, denominator: 5n };

    expect(calculateFractionOperation(threeQuarters, 'divide', zero)).toBeNull();
  });

  it('agrees with Rational arithmetic', () => {
    const operation = fc.constantFrom('add', 'subtract', 'multiply', 'divide');
    fc.assert(
      fc.property(writtenFraction, operation, writtenFraction, (left, name, right) => {
        fc.pre(right.numerator !== 0n);
        const expected = reduceFraction(left)[name](reduceFraction(right));

        expect(calculateFractionOperation(left, name, right).result.equals(expected)).toBe(true);
      }),
      SEEDED,
    );
  });
});
