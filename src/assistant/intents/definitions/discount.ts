import { Rational } from '../../../engine';
import { applyDiscount, reverseDiscount } from '../../../math/finance';
import { AnswerError } from '../answerError';
import { createMoney, createPercent } from '../answerValues';
import type { Calculation, Intent } from '../intent';
import type { IntentInput } from '../intentInput';
import { defineRole, makeOptional, requireUnless } from '../role';

const PRICE = defineRole('price', 'Original price', 'money');
const SALE_PRICE = defineRole('sale_price', 'Sale price', 'money');
const DISCOUNT_RATE = defineRole('discount_rate', 'Discount', 'percent');

function getDiscountPercent(input: IntentInput): Rational {
  const percent = input.getNumber('discount_rate');
  if (percent.compare(Rational.HUNDRED) > 0) throw new AnswerError('A discount can’t be over 100%');
  return percent;
}

function calculateDiscount(input: IntentInput, isSavingPrimary: boolean): Calculation {
  const breakdown = applyDiscount(input.getNumber('price'), getDiscountPercent(input));
  const price = { label: 'You pay', value: createMoney(breakdown.finalPrice) };
  const saving = { label: 'You save', value: createMoney(breakdown.discount) };
  const [primary, secondary] = isSavingPrimary ? [saving, price] : [price, saving];
  const inputs = {
    price: input.getFieldText('price'),
    discountPercent: input.getFieldText('discount_rate'),
  };
  return {
    caption: primary.label,
    results: [primary.value],
    details: [secondary],
    tool: { toolId: 'discount-tax-margin', inputs: { mode: 'discount', ...inputs } },
  };
}

export const DISCOUNT_INTENTS: Intent[] = [
  {
    id: 'discount_price',
    title: 'Price after a discount',
    roles: [PRICE, DISCOUNT_RATE],
    getExpression: (input) => input.fillTemplate('{price}-{discount_rate}%'),
    calculate: (input) => calculateDiscount(input, false),
  },
  {
    id: 'discount_saving',
    title: 'Saving from a discount',
    roles: [PRICE, DISCOUNT_RATE],
    getExpression: (input) => input.fillTemplate('{price}*{discount_rate}%'),
    calculate: (input) => calculateDiscount(input, true),
  },
  {
    id: 'discount_original',
    title: 'Price before a discount',
    roles: [SALE_PRICE, DISCOUNT_RATE],
    getExpression: (input) => input.fillTemplate('{sale_price}/(1-{discount_rate}%)'),
    calculate: (input) => {
      const { originalPrice, discount } = reverseDiscount(
        input.getNumber('sale_price'),
        getDiscountPercent(input),
      );
      return {
        caption: 'Original price',
        results: [createMoney(originalPrice)],
        details: [{ label: 'You save', value: createMoney(discount) }],
        tool: {
          toolId: 'discount-tax-margin',
          inputs: {
            mode: 'discount',
            discountTarget: 'original-price',
            price: input.getFieldText('sale_price'),
            discountPercent: input.getFieldText('discount_rate'),
          },
        },
      };
    },
  },
  {
    id: 'discount_rate',
    title: 'Discount as a percentage',
    roles: [
      PRICE,
      requireUnless(SALE_PRICE, 'saving'),
      makeOptional(defineRole('saving', 'Amount off', 'money')),
    ],
    getExpression: (input) => {
      const saving = input.has('saving') ? '{saving}' : '({price}-{sale_price})';
      return input.fillTemplate(`${saving}/{price}*100`);
    },
    calculate: (input) => ({
      caption: 'Discount',
      results: [createPercent(input.evaluateExpression())],
    }),
  },
];
