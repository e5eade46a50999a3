import fc from 'fast-check';

import { readCases } from '../../../test/readCases';
import { Rational, toDecimalText } from '../../engine';
import {
  addTax,
  applyDiscount,
  calculateMargin,
  calculatePercentChange,
  calculatePriceForMargin,
  calculatePriceForMarkup,
  fromCents,
  removeTax,
  reverseDiscount,
  reversePercentChange,
} from '.';

const cases = readCases('tools');
const marginCases = cases.filter(({ tool }) => tool === 'margin');

it.each(marginCases.filter(({ input }) => input.price))('passes $id', ({ input, expected }) => {
  const { profit, marginPercent, markupPercent } = calculateMargin(
    Rational.parse(input.cost),
    Rational.parse(input.price),
  );

  expect({
    profit: profit.toFixed(2),
    marginPercent: toDecimalText(marginPercent),
    markupPercent: markupPercent && toDecimalText(markupPercent),
  }).toEqual(expected);
});

it.each(marginCases.filter(({ input }) => input.marginPercent))(
  'passes $id',
  ({ input, expected }) => {
    const price = calculatePriceForMargin(
      Rational.parse(input.cost),
      Rational.parse(input.marginPercent),
    );

    expect(price.toFixed(2)).toBe(expected.price);
  },
);

it.each(cases.filter(({ tool }) => tool === 'tax'))('passes $id', ({ input, expected }) => {
  const { netPrice, tax } = removeTax(
    Rational.parse(input.grossPrice),
    Rational.parse(input.taxPercent),
  );

  expect({ netPrice: netPrice.toFixed(2), tax: tax.toFixed(2) }).toEqual(expected);
});

it('recovers the net price that addTax started from', () => {
  const prices = fc.bigInt({ min: 0n, max: 10n ** 9n }).map(fromCents);
  const rates = fc
    .integer({ min: 0, max: 40_000 })
    .map((thousandths) => Rational.of(thousandths, 1000));
  fc.assert(
    fc.property(prices, rates, (netPrice, taxPercent) => {
      const { grossPrice } = addTax(netPrice, taxPercent);

      expect(removeTax(grossPrice, taxPercent).netPrice.toString()).toBe(netPrice.toString());
    }),
    { seed: 1, numRuns: 500 },
  );
});

it('applies tax to the discounted price', () => {
  expect(
    applyDiscount(Rational.of(120), Rational.of(25), Rational.of(8)).finalPrice.toString(),
  ).toBe('97.2');
});

it('removes tax before it reverses the discount', () => {
  expect(
    reverseDiscount(
      Rational.parse('97.2'),
      Rational.of(25),
      Rational.of(8),
    ).originalPrice.toString(),
  ).toBe('120');
});

it('adds a markup to the cost', () => {
  expect(calculatePriceForMarkup(Rational.of(30), Rational.of(80)).toString()).toBe('54');
});

it('throws RangeError for a margin of 100', () => {
  expect(() => calculatePriceForMargin(Rational.ONE, Rational.HUNDRED)).toThrow(RangeError);
});

it('reports a rise from a negative value as a positive change', () => {
  expect(calculatePercentChange(Rational.of(-50), Rational.of(-25)).toString()).toBe('50');
});

it('recovers the value before a percent change', () => {
  expect(reversePercentChange(Rational.of(276), Rational.of(15)).toString()).toBe('240');
});
