import { toInputText, toRational, type Rational } from '../../../engine';
import {
  calculateMargin,
  calculatePriceForMargin,
  calculatePriceForMarkup,
  roundToCents,
} from '../../../math/finance';
import type { AnswerValue } from '../../answer/answer';
import { createMoney, createPercent, createText } from '../answerValues';
import type { Calculation, Intent } from '../intent';
import type { IntentInput } from '../intentInput';
import { defineRole } from '../role';

const COST = defineRole('cost', 'Cost', 'money');
const PRICE = defineRole('price', 'Selling price', 'money');
const MARGIN = defineRole('margin', 'Margin', 'percent');
const MARKUP = defineRole('markup', 'Markup', 'percent');

type MarginResult = 'Cost' | 'Selling price' | 'Profit' | 'Margin' | 'Markup';

function createOptionalPercent(percent: Rational | null): AnswerValue {
  return percent ? createPercent(percent) : createText('Undefined');
}

function describeMargin(cost: Rational, price: Rational, caption: MarginResult): Calculation {
  const { profit, marginPercent, markupPercent } = calculateMargin(cost, price);
  const results: Record<MarginResult, AnswerValue> = {
    Cost: createMoney(cost),
    'Selling price': createMoney(price),
    Profit: createMoney(profit),
    Margin: createOptionalPercent(marginPercent),
    Markup: createOptionalPercent(markupPercent),
  };
  const inputs = { cost: toInputText(cost, '.'), price: toInputText(price, '.') };
  return {
    caption,
    results: [results[caption]],
    details: (['Profit', 'Margin', 'Markup'] as const)
      .filter((label) => label !== caption)
      .map((label) => ({ label, value: results[label] })),
    tool: { toolId: 'discount-tax-margin', inputs: { mode: 'margin', ...inputs } },
  };
}

function calculateCost(input: IntentInput): Calculation {
  const cost = roundToCents(toRational(input.evaluateExpression()));
  return describeMargin(cost, input.getNumber('price'), 'Cost');
}

export const MARGIN_INTENTS: Intent[] = [
  {
    id: 'margin_percent',
    title: 'Profit margin',
    roles: [COST, PRICE],
    getExpression: (input) => input.fillTemplate('({price}-{cost})/{price}*100'),
    calculate: (input) =>
      describeMargin(input.getNumber('cost'), input.getNumber('price'), 'Margin'),
  },
  {
    id: 'markup_percent',
    title: 'Markup',
    roles: [COST, PRICE],
    getExpression: (input) => input.fillTemplate('({price}-{cost})/{cost}*100'),
    calculate: (input) =>
      describeMargin(input.getNumber('cost'), input.getNumber('price'), 'Markup'),
  },
  {
    id: 'price_from_margin',
    title: 'Price for a margin',
    roles: [COST, MARGIN],
    getExpression: (input) => input.fillTemplate('{cost}/(1-{margin}%)'),
    calculate: (input) => {
      const cost = input.getNumber('cost');
      const price = calculatePriceForMargin(cost, input.getNumber('margin'));
      return describeMargin(cost, price, 'Selling price');
    },
  },
  {
    id: 'price_from_markup',
    title: 'Price with a markup',
    roles: [COST, MARKUP],
    getExpression: (input) => input.fillTemplate('{cost}+{markup}%'),
    calculate: (input) => {
      const cost = input.getNumber('cost');
      const price = calculatePriceForMarkup(cost, input.getNumber('markup'));
      return describeMargin(cost, price, 'Selling price');
    },
  },
  {
    id: 'cost_from_margin',
    title: 'Cost for a margin',
    roles: [PRICE, MARGIN],
    getExpression: (input) => input.fillTemplate('{price}-{margin}%'),
    calculate: calculateCost,
  },
  {
    id: 'cost_from_markup',
    title: 'Cost before a markup',
    roles: [PRICE, MARKUP],
    getExpression: (input) => input.fillTemplate('{price}/(1+{markup}%)'),
    calculate: calculateCost,
  },
];
