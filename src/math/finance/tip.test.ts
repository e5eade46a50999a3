import fc from 'fast-check';

import { readCases } from '../../../test/readCases';
import { Rational } from '../../engine';
import { calculateTipSplit, fromCents } from '.';

const inputs = fc.record({
  bill: fc.bigInt({ min: 0n, max: 10n ** 9n }).map(fromCents),
  tipPercent: fc.integer({ min: 0, max: 1000 }).map((tenths) => Rational.of(tenths, 10)),
  peopleCount: fc.integer({ min: 1, max: 1000 }),
  roundsUp: fc.boolean(),
});

it.each(readCases('tools').filter(({ tool }) => tool === 'tip_split'))(
  'passes $id',
  ({ input, expected }) => {
    const { tip, total, shares } = calculateTipSplit({
      bill: Rational.parse(input.bill),
      tipPercent: Rational.parse(input.tipPercent),
      peopleCount: input.people,
    });

    expect({
      tip: tip.toFixed(2),
      total: total.toFixed(2),
      shares: shares.map((share) => share.toFixed(2)),
    }).toEqual(expected);
  },
);

it('returns shares that sum to the total', () => {
  fc.assert(
    fc.property(inputs, (input) => {
      const { total, shares } = calculateTipSplit(input);

      expect(shares.reduce((sum, share) => sum.add(share)).toString()).toBe(total.toString());
    }),
    { seed: 1, numRuns: 200 },
  );
});

it('adds the surplus of rounded-up shares to the tip', () => {
  const { tip, shares } = calculateTipSplit({
    bill: Rational.of(86),
    tipPercent: Rational.of(18),
    peopleCount: 4,
    roundsUp: true,
  });

  expect([shares[0].toString(), tip.toString()]).toEqual(['26', '18']);
});

it.each([0, 1001, 2.5])('throws RangeError when peopleCount is %s', (peopleCount) => {
  expect(() =>
    calculateTipSplit({ bill: Rational.ONE, tipPercent: Rational.ZERO, peopleCount }),
  ).toThrow(RangeError);
});
