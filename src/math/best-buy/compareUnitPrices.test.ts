import { readCases } from '../../../test/readCases';
import { Rational } from '../../engine';
import { findUnits } from '../units';
import { compareUnitPrices } from './compareUnitPrices';

function createItem(price, quantity, unitName?) {
  return {
    price: Rational.parse(price),
    quantity: Rational.parse(quantity),
    unit: unitName ? findUnits(unitName)[0] : null,
  };
}

it.each(readCases('tools').filter(({ tool }) => tool === 'best_buy'))(
  'passes $id',
  ({ input, expected }) => {
    const comparison = compareUnitPrices(
      input.items.map(({ price, quantity, unit }) => createItem(price, quantity, unit)),
    );

    expect(
      comparison.ok ? { cheapestIndexes: comparison.cheapestIndexes } : { error: comparison.code },
    ).toEqual(expected);
  },
);

it('returns every item of a tie', () => {
  const items = [
    createItem('1', '8', 'oz'),
    createItem('3', '1', 'lb'),
    createItem('2', '1', 'lb'),
  ];

  expect(compareUnitPrices(items).cheapestIndexes).toEqual([0, 2]);
});

it('quotes grams per kilogram', () => {
  const { unit, unitPrices } = compareUnitPrices([createItem('4.29', '500', 'g')]);

  expect([unit.id, unitPrices[0].toString()]).toEqual(['kilogram', '8.58']);
});

it('gives the lowest price four significant digits', () => {
  expect(compareUnitPrices([createItem('1', '30'), createItem('5', '2')]).decimalPlaces).toBe(5);
});

it('adds decimal places until unequal prices differ', () => {
  expect(compareUnitPrices([createItem('1.00001', '1'), createItem('1', '1')]).decimalPlaces).toBe(
    5,
  );
});

it('names the first item whose dimension differs', () => {
  const items = [createItem('1', '1', 'kg'), createItem('1', '1', 'lb'), createItem('1', '1')];

  expect(compareUnitPrices(items)).toEqual({ ok: false, code: 'incompatible_units', itemIndex: 2 });
});
