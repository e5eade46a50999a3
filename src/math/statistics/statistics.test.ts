import fc from 'fast-check';

import { readCases } from '../../../test/readCases';
import { Rational, toDecimalText } from '../../engine';
import { calculateHistogram } from './histogram';
import { sortSample } from './sortedSample';
import { calculateStatistics } from './statistics';

const SEEDED = { seed: 1, numRuns: 200 };
const parseValues = (text) => text.split(' ').map((item) => Rational.parse(item));
const sample = fc.array(
  fc
    .tuple(fc.integer({ min: -100000, max: 100000 }), fc.integer({ min: 1, max: 12 }))
    .map(([numerator, denominator]) => Rational.of(numerator, denominator)),
  { minLength: 1, maxLength: 40 },
);

function getHistogram(values) {
  const { edges, counts } = calculateHistogram(sortSample(values));
  return { edges: edges.map(String), counts };
}

describe('calculateStatistics', () => {
  it.each(readCases('tools').filter((row) => row.tool === 'statistics'))(
    'summarizes $id',
    ({ input, expected: { count, ...expected } }) => {
      const statistics = calculateStatistics(parseValues(input.values.join(' ')));

      expect(statistics.count).toBe(count);
      for (const [name, text] of Object.entries(expected)) {
        expect(statistics[name] && toDecimalText(statistics[name])).toBe(
          text && toDecimalText(Rational.parse(text)),
        );
      }
    },
  );

  it.each([
    ['5 3 5 8 3 5', ['5']],
    ['2 1 2 1 3', ['1', '2']],
    ['1 2 3', []],
  ])('finds the modes of %s', (text, expected) => {
    expect(calculateStatistics(parseValues(text)).modes.map(String)).toEqual(expected);
  });

  it('rounds a list whose common denominator is too large', () => {
    const values = Array.from({ length: 5000 }, (_, index) => Rational.of(1, index + 1));

    expect(toDecimalText(calculateStatistics(values).sum, 12)).toBe('9.09450885298');
  });

  it('orders the quartiles between min and max', () => {
    fc.assert(
      fc.property(sample, (values) => {
        const { min, q1, median, q3, max } = calculateStatistics(values);
        const quartiles = [min, q1, median, q3, max];

        expect([...quartiles].sort((left, right) => left.compare(right))).toEqual(quartiles);
      }),
      SEEDED,
    );
  });

  it('keeps the variance when every value is shifted by 1E30', () => {
    fc.assert(
      fc.property(sample, (values) => {
        const shifted = values.map((value) => value.add(Rational.parse('1E30')));

        expect(calculateStatistics(shifted).populationVariance).toEqual(
          calculateStatistics(values).populationVariance,
        );
      }),
      SEEDED,
    );
  });
});

describe('calculateHistogram', () => {
  it('bins exam scores by tens', () => {
    const scores = '72 85 78 91 64 77 82 69 74 88 58 79 83 71 95 76 67 80 73 78';

    expect(getHistogram(parseValues(scores))).toEqual({
      edges: ['50', '60', '70', '80', '90', '100'],
      counts: [1, 3, 9, 5, 2],
    });
  });

  it('puts equal values in one bin', () => {
    expect(getHistogram(parseValues('4 4 4'))).toEqual({ edges: ['4', '5'], counts: [3] });
  });

  it('gives integers bins at least 1 wide', () => {
    expect(getHistogram(parseValues('1 2 2 1 2')).edges).toEqual(['1', '2', '3']);
  });

  it('counts each value in the bin that contains it', () => {
    fc.assert(
      fc.property(sample, (values) => {
        const { edges, counts } = calculateHistogram(sortSample(values));
        const countBelow = (edge) => values.filter((value) => value.compare(edge) < 0).length;

        expect(counts).toEqual(
          counts.map((_, index) => countBelow(edges[index + 1]) - countBelow(edges[index])),
        );
        expect(countBelow(edges.at(-1)) - countBelow(edges[0])).toBe(values.length);
      }),
      SEEDED,
    );
  });
});
