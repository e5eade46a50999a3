import { Rational, toDecimalText, toInputText, toRational } from '../../../engine';
import { compareUnitPrices, type PricedItem } from '../../../math/best-buy/compareUnitPrices';
import { convertUnit, getUnit, type Unit } from '../../../math/units';
import { MAX_BEST_BUY_ITEM_COUNT } from '../../../tool-catalog/tools/bestBuy';
import type { AnswerValue } from '../../answer/answer';
import { AnswerError } from '../answerError';
import { createNumber } from '../answerValues';
import type { Calculation, Intent } from '../intent';
import type { IntentInput } from '../intentInput';
import { defineRole, makeOptional } from '../role';

const PRICE = defineRole('price', 'Price', 'money');
const SIZE = defineRole('size', 'Size', 'measure', { prompt: 'What is the size or count?' });
const UNIT_PRICE_DECIMAL_PLACES = 4;

function getItemCount(input: IntentInput): number {
  return Math.max(
    2 - input.list('single_price').length,
    input.list('price').length,
    input.list('size').length,
  );
}

/** The nth price belongs to the nth size. A size without a unit shares the unit of another. */
function listItems(input: IntentInput): PricedItem[] {
  const prices = input.listNumbers('price');
  const sizes = input.list('size');
  const sharedUnitId = sizes.find(({ unitId }) => unitId !== undefined)?.unitId;
  const sizedItems = sizes.map((size, index) => {
    const quantity = input.toNumber(size);
    if (quantity.sign() <= 0) throw new AnswerError('A size must be above 0');
    const unitId = size.unitId ?? sharedUnitId;
    return { price: prices[index], quantity, unit: unitId === undefined ? null : getUnit(unitId) };
  });
  const singleItems = input
    .listNumbers('single_price')
    .map((price) => ({ price, quantity: Rational.ONE, unit: sizedItems.at(0)?.unit ?? null }));
  return [...sizedItems, ...singleItems];
}

function createUnitPrice(price: Rational, unit: Unit | null, decimalPlaces: number): AnswerValue {
  return createNumber(
    price.roundToDecimalPlaces(decimalPlaces),
    unit ? `per ${unit.symbol}` : 'each',
  );
}

function describeItem({ price, quantity, unit }: PricedItem, decimalSeparator: '.' | ','): string {
  const size = [toInputText(quantity, decimalSeparator), unit?.symbol].filter(Boolean).join(' ');
  return `${size} for ${price.toFixed(2).replace('.', decimalSeparator)}`;
}

function calculateBestBuy(input: IntentInput): Calculation {
  const items = listItems(input);
  const comparison = compareUnitPrices(items);
  if (!comparison.ok) throw new AnswerError('These sizes measure different things');
  const { unit, unitPrices, cheapestIndexes, decimalPlaces } = comparison;
  const { decimalSeparator } = input.context;
  const [cheapestIndex] = cheapestIndexes;
  const toolItems = items.slice(0, MAX_BEST_BUY_ITEM_COUNT).map((item) => ({
    price: toInputText(item.price, '.'),
    quantity: toInputText(item.quantity, '.'),
    unitId: item.unit?.id ?? null,
  }));
  const cheapestItems = cheapestIndexes.map((index) =>
    describeItem(items[index], decimalSeparator),
  );
  return {
    caption: `${cheapestItems.length > 1 ? 'Tied' : 'Best buy'}: ${cheapestItems.join(' and ')}`,
    results: [createUnitPrice(unitPrices[cheapestIndex], unit, decimalPlaces)],
    values: [toDecimalText(unitPrices[cheapestIndex])],
    details: items.map((item, index) => ({
      label: describeItem(item, decimalSeparator),
      value: createUnitPrice(unitPrices[index], unit, decimalPlaces),
    })),
    tool: { toolId: 'best-buy', inputs: { items: toolItems } },
  };
}

function calculateUnitPrice(input: IntentInput): Calculation {
  const [{ price, quantity, unit }] = listItems(input);
  const targetUnit = input.getUnit('target_unit') ?? unit;
  const converted = unit && targetUnit && convertUnit(quantity, unit, targetUnit);
  if (converted && !converted.ok) throw new AnswerError('These units measure different things');
  const unitPrice = price.divide(converted ? toRational(converted.value) : quantity);
  const leadingZeroCount = unitPrice.isZero()
    ? 0
    : Math.max(0, -Math.ceil(unitPrice.estimateLog10()));
  return {
    caption: 'Unit price',
    results: [createUnitPrice(unitPrice, targetUnit, UNIT_PRICE_DECIMAL_PLACES + leadingZeroCount)],
    values: [toDecimalText(unitPrice)],
  };
}

export const BEST_BUY_INTENTS: Intent[] = [
  {
    id: 'best_buy',
    title: 'Best buy',
    roles: [
      ...[PRICE, SIZE].map((role) => ({ ...role, isRepeatable: true, minCount: getItemCount })),
      defineRole('single_price', 'Price of one', 'money', { isRepeatable: true, minCount: 0 }),
    ],
    calculate: calculateBestBuy,
  },
  {
    id: 'unit_price',
    title: 'Unit price',
    roles: [PRICE, SIZE, makeOptional(defineRole('target_unit', 'Per', 'unit'))],
    calculate: calculateUnitPrice,
  },
];
