import { addTax, removeTax } from '../../../math/finance';
import { createMoney, createPercent } from '../answerValues';
import type { Calculation, Intent } from '../intent';
import type { IntentInput } from '../intentInput';
import { defineRole, makeOptional, requireUnless } from '../role';

const PRICE = defineRole('price', 'Amount before tax', 'money');
const TOTAL = defineRole('total', 'Total with tax', 'money');
const TAX_RATE = defineRole('tax_rate', 'Tax rate', 'percent');

const RESULT_LABELS = { netPrice: 'Before tax', tax: 'Tax', grossPrice: 'Total' };

function calculateTax(input: IntentInput, primaryResult: keyof typeof RESULT_LABELS): Calculation {
  const isTaxIncluded = input.has('total');
  const knownRole = isTaxIncluded ? 'total' : 'price';
  const calculateBreakdown = isTaxIncluded ? removeTax : addTax;
  const breakdown = calculateBreakdown(input.getNumber(knownRole), input.getNumber('tax_rate'));
  const unknownPrice = isTaxIncluded ? 'netPrice' : 'grossPrice';
  const secondaryResult = primaryResult === 'tax' ? unknownPrice : 'tax';
  return {
    caption: RESULT_LABELS[primaryResult],
    results: [createMoney(breakdown[primaryResult])],
    details: [
      { label: RESULT_LABELS[secondaryResult], value: createMoney(breakdown[secondaryResult]) },
    ],
    tool: {
      toolId: 'discount-tax-margin',
      inputs: {
        mode: 'tax',
        taxTarget: isTaxIncluded ? 'net-price' : 'gross-price',
        price: input.getFieldText(knownRole),
        taxPercent: input.getFieldText('tax_rate'),
      },
    },
  };
}

export const TAX_INTENTS: Intent[] = [
  {
    id: 'tax_amount',
    title: 'Tax on an amount',
    roles: [PRICE, TAX_RATE],
    getExpression: (input) => input.fillTemplate('{price}*{tax_rate}%'),
    calculate: (input) => calculateTax(input, 'tax'),
  },
  {
    id: 'tax_total',
    title: 'Total with tax',
    roles: [PRICE, TAX_RATE],
    getExpression: (input) => input.fillTemplate('{price}+{tax_rate}%'),
    calculate: (input) => calculateTax(input, 'grossPrice'),
  },
  {
    id: 'tax_net_price',
    title: 'Price before tax',
    roles: [TOTAL, TAX_RATE],
    getExpression: (input) => input.fillTemplate('{total}/(1+{tax_rate}%)'),
    calculate: (input) => calculateTax(input, 'netPrice'),
  },
  {
    id: 'tax_included',
    title: 'Tax included in a total',
    roles: [TOTAL, TAX_RATE],
    getExpression: (input) => input.fillTemplate('{total}-{total}/(1+{tax_rate}%)'),
    calculate: (input) => calculateTax(input, 'tax'),
  },
  {
    id: 'tax_rate',
    title: 'Tax rate',
    roles: [PRICE, requireUnless(TOTAL, 'tax'), makeOptional(defineRole('tax', 'Tax', 'money'))],
    getExpression: (input) =>
      input.fillTemplate(`${input.has('tax') ? '{tax}' : '({total}-{price})'}/{price}*100`),
    calculate: (input) => ({
      caption: 'Tax rate',
      results: [createPercent(input.evaluateExpression())],
    }),
  },
];
