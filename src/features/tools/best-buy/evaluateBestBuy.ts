import { formatValue, serializeValue, type FormatOptions, type Rational } from '../../../engine';
import { compareUnitPrices, type PricedItem } from '../../../math/best-buy/compareUnitPrices';
import { calculatePercentChange } from '../../../math/finance';
import { getUnit, type Unit } from '../../../math/units';
import type { ToolInputs } from '../../../tool-catalog';
import { MIN_BEST_BUY_ITEM_COUNT } from '../../../tool-catalog/tools/bestBuy';
import { FormReader } from '../form/FormReader';
import { createAmountRule, type NumberRule } from '../form/numberRules';
import type { ToolContext, ToolEvaluation } from '../form/toolEvaluation';
import { CATEGORY_LABELS } from '../form/unitCategories';
import { formatPercentResult } from '../form/wording';

export type ItemInputs = ToolInputs<'best-buy'>['items'][number];

export interface ComparedItem {
  /** The item's position in the form. */
  index: number;
  name: string;
  unitPrice: number;
  /** Such as "7.492 / kg". */
  unitPriceText: string;
  isCheapest: boolean;
}

const INCOMPLETE_CAPTION = 'Lowest unit price';
const MAX_NAMED_TIE_COUNT = 2;
const QUANTITY_RULE: NumberRule = {
  noun: 'quantity',
  validate: (value) => (value.sign() > 0 ? null : 'Enter a quantity above 0.'),
};
const PRICE_RULE = createAmountRule('price');

export function getItemName(item: ItemInputs, index: number): string {
  return item.name.trim() || `Item ${index + 1}`;
}

export function getItemFieldName(index: number, field: 'price' | 'quantity' | 'unitId'): string {
  return `items.${index}.${field}`;
}

function getDimensionName(unit: Unit | null): string {
  return (unit ? CATEGORY_LABELS[unit.category] : 'Count').toLowerCase();
}

/** Returns the items whose price and quantity are both valid. */
function readItems(
  items: readonly ItemInputs[],
  form: FormReader,
): (PricedItem & { index: number; name: string })[] {
  return items.flatMap((item, index) => {
    const price = form.readNumber(getItemFieldName(index, 'price'), item.price, PRICE_RULE);
    const quantity = form.readNumber(
      getItemFieldName(index, 'quantity'),
      item.quantity,
      QUANTITY_RULE,
    );
    const unit = item.unitId === null ? null : getUnit(item.unitId);
    return price && quantity
      ? [{ index, name: getItemName(item, index), price, quantity, unit }]
      : [];
  });
}

function resolveItems(items: readonly ItemInputs[], { resolvedTexts }: FormReader): ItemInputs[] {
  return items.map((item, index) => ({
    ...item,
    price: resolvedTexts[getItemFieldName(index, 'price')] ?? item.price,
    quantity: resolvedTexts[getItemFieldName(index, 'quantity')] ?? item.quantity,
  }));
}

function describeCheapest(names: readonly string[]): string {
  if (names.length === 1) return `${names[0]} is cheapest`;
  return `${names.length > MAX_NAMED_TIE_COUNT ? `${names.length} items` : names.join(' and ')} tie for cheapest`;
}

function describeSaving(
  lowestPrice: Rational,
  unitPrices: readonly Rational[],
  options: FormatOptions,
): string {
  const highestPrice = unitPrices.reduce((highest, price) =>
    price.compare(highest) > 0 ? price : highest,
  );
  if (highestPrice.equals(lowestPrice)) return 'Every item costs the same per unit.';
  return `${formatPercentResult(calculatePercentChange(highestPrice, lowestPrice).abs(), options).text} less than the most expensive item.`;
}

export function evaluateBestBuy(
  inputs: ToolInputs<'best-buy'>,
  context: ToolContext,
): ToolEvaluation<'best-buy', { comparedItems: ComparedItem[] }> {
  const form = new FormReader(context);
  const items = readItems(inputs.items, form);
  if (Object.keys(form.errors).length > 0)
    return form.createIncomplete(INCOMPLETE_CAPTION, 'the best buy');
  if (items.length < MIN_BEST_BUY_ITEM_COUNT) {
    return {
      caption: INCOMPLETE_CAPTION,
      result: null,
      prompt: 'Enter the price and quantity of two items.',
    };
  }

  const comparison = compareUnitPrices(items);
  if (!comparison.ok) {
    const { index, unit } = items[comparison.itemIndex];
    const message = `Can’t compare ${getDimensionName(unit)} with ${getDimensionName(items[0].unit)}. Choose units of one kind.`;
    form.addError(getItemFieldName(index, 'unitId'), 'units', message);
    return form.createIncomplete(INCOMPLETE_CAPTION, 'the best buy');
  }

  const { unit, unitPrices, cheapestIndexes, decimalPlaces } = comparison;
  const priceOptions: FormatOptions = {
    ...context.formatOptions,
    notation: 'fixed',
    precision: decimalPlaces,
  };
  const comparedItems = items.map(({ index, name }, position) => ({
    index,
    name,
    unitPrice: unitPrices[position].toNumber(),
    unitPriceText: `${formatValue(unitPrices[position], priceOptions).text} ${unit ? `/ ${unit.symbol}` : 'each'}`,
    isCheapest: cheapestIndexes.includes(position),
  }));
  const cheapestItems = comparedItems.filter((item) => item.isCheapest);
  const lowestPrice = unitPrices[cheapestIndexes[0]];
  const { text, isRounded } = formatValue(lowestPrice, priceOptions);
  const caption = describeCheapest(cheapestItems.map((item) => item.name));

  return {
    caption,
    result: {
      text,
      isRounded,
      unit: unit ? `per ${unit.symbol}` : 'each',
      note: describeSaving(lowestPrice, unitPrices, context.formatOptions),
      comparedItems,
      record: {
        summary: `${caption} of ${items.length}`,
        result: {
          format: 'text',
          text: cheapestItems[0].unitPriceText,
          value: serializeValue(lowestPrice),
        },
        outputs: {
          cheapestIndexes: cheapestItems.map((item) => item.index),
          lowestUnitPrice: serializeValue(lowestPrice),
        },
        rows: comparedItems.map((item) => ({ label: item.name, value: item.unitPriceText })),
        resolvedInputs: { items: resolveItems(inputs.items, form) },
      },
    },
  };
}
