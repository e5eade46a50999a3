import { Rational, toRational } from '../../engine';
import { getBaseFactor, getUnit, type Unit, type UnitCategory } from '../units';

/** The categories in which goods are sold. */
export const PRICEABLE_CATEGORIES: readonly UnitCategory[] = [
  'mass',
  'volume',
  'length',
  'area',
  'time',
  'data',
  'energy',
];

const MIN_SIGNIFICANT_DIGITS = 4;
const MIN_DECIMAL_PLACES = 2;
const MAX_DECIMAL_PLACES = 30;

/** Shelf labels quote small metric quantities per kilogram, liter or meter. */
const SHELF_UNIT_IDS = new Map([
  ['gram', 'kilogram'],
  ['milliliter', 'liter'],
  ['centiliter', 'liter'],
  ['deciliter', 'liter'],
  ['centimeter', 'meter'],
]);

export interface PricedItem {
  price: Rational;
  /** Positive. */
  quantity: Rational;
  /** null for a plain count. */
  unit: Unit | null;
}

type UnitPriceComparison =
  | {
      ok: true;
      /** The unit that unitPrices are quoted in; null for a plain count. */
      unit: Unit | null;
      unitPrices: Rational[];
      /** More than one in a tie. */
      cheapestIndexes: number[];
      /** Enough for four significant digits, and for unequal prices to differ. */
      decimalPlaces: number;
    }
  | { ok: false; code: 'incompatible_units'; itemIndex: number };

function getFactor(unit: Unit | null): Rational {
  return unit ? toRational(getBaseFactor(unit)) : Rational.ONE;
}

function selectQuotedUnit(items: readonly PricedItem[]): Unit | null {
  const largestUnit = items
    .map((item) => item.unit)
    .reduce((largest, unit) => (getFactor(unit).compare(getFactor(largest)) > 0 ? unit : largest));
  return largestUnit && getUnit(SHELF_UNIT_IDS.get(largestUnit.id) ?? largestUnit.id);
}

function selectDecimalPlaces(unitPrices: readonly Rational[]): number {
  const distinctCount = new Set(unitPrices.map(String)).size;
  const smallestExponent = Math.min(
    ...unitPrices
      .filter((price) => !price.isZero())
      .map((price) => Math.floor(Math.log10(price.abs().toNumber()))),
  );
  let decimalPlaces = Math.max(MIN_DECIMAL_PLACES, MIN_SIGNIFICANT_DIGITS - 1 - smallestExponent);
  while (
    decimalPlaces < MAX_DECIMAL_PLACES &&
    new Set(unitPrices.map((price) => price.toFixed(decimalPlaces))).size < distinctCount
  ) {
    decimalPlaces += 1;
  }
  return Math.min(decimalPlaces, MAX_DECIMAL_PLACES);
}

/** Compares one or more items exactly. itemIndex of a failure is the first item that does not match. */
export function compareUnitPrices(items: readonly PricedItem[]): UnitPriceComparison {
  const category = items[0].unit?.category;
  const itemIndex = items.findIndex(
    ({ unit }) =>
      unit?.category !== category || (unit && !PRICEABLE_CATEGORIES.includes(unit.category)),
  );
  if (itemIndex >= 0) return { ok: false, code: 'incompatible_units', itemIndex };

  const unit = selectQuotedUnit(items);
  const unitPrices = items.map((item) =>
    item.price.multiply(getFactor(unit)).divide(item.quantity.multiply(getFactor(item.unit))),
  );
  const lowestPrice = unitPrices.reduce((lowest, price) =>
    price.compare(lowest) < 0 ? price : lowest,
  );
  const cheapestIndexes = unitPrices.flatMap((price, index) =>
    price.equals(lowestPrice) ? [index] : [],
  );
  return {
    ok: true,
    unit,
    unitPrices,
    cheapestIndexes,
    decimalPlaces: selectDecimalPlaces(unitPrices),
  };
}
