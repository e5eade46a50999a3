import { formatMoney, serializeValue, type FormatOptions } from '../../../engine';
import { applyDiscount, reverseDiscount } from '../../../math/finance';
import type { FormReader } from '../form/FormReader';
import { createPartialPercentRule, createPercentRule, makeOptional } from '../form/numberRules';
import { formatInput } from '../form/wording';
import {
  PRICE_RULE,
  type PricingEvaluation,
  type PricingInputs,
  TAX_RULE,
} from './pricingEvaluation';

const DISCOUNT_RULE = createPercentRule('discount', 0, 100);
const REVERSE_DISCOUNT_RULE = createPartialPercentRule('discount');

export function evaluateDiscount(
  inputs: PricingInputs,
  form: FormReader,
  options: FormatOptions,
): PricingEvaluation {
  const isReversed = inputs.discountTarget === 'original-price';
  const caption = isReversed ? 'Original price' : 'You pay';
  const price = form.readNumber('price', inputs.price, PRICE_RULE);
  const discountPercent = form.readNumber(
    'discountPercent',
    inputs.discountPercent,
    isReversed ? REVERSE_DISCOUNT_RULE : DISCOUNT_RULE,
  );
  const taxPercent = form.readNumber('taxPercent', inputs.taxPercent, makeOptional(TAX_RULE));
  if (!price || !discountPercent || !taxPercent)
    return form.createIncomplete(caption, isReversed ? 'the original price' : 'what you pay');

  const { originalPrice, discount, salePrice, tax, finalPrice } = (
    isReversed ? reverseDiscount : applyDiscount
  )(price, discountPercent, taxPercent);
  const [originalText, saleText, finalText] = [originalPrice, salePrice, finalPrice].map((amount) =>
    formatMoney(amount, options),
  );
  const discountRate = `${formatInput(discountPercent, options)}%`;
  const taxRate = `${formatInput(taxPercent, options)}%`;
  const hasTax = !taxPercent.isZero();

  const discountStep = {
    label: 'Discount',
    value: isReversed
      ? `${saleText} ÷ (1 − ${discountRate}) = ${originalText}`
      : `${originalText} − ${discountRate} = ${saleText}`,
  };
  const taxStep = {
    label: 'Tax',
    value: isReversed
      ? `${finalText} ÷ (1 + ${taxRate}) = ${saleText}`
      : `${saleText} + ${taxRate} = ${finalText}`,
  };
  const forwardSteps = hasTax ? [discountStep, taxStep] : [discountStep];

  const saleRow = { label: 'Sale price', value: saleText };
  const taxRow = { label: 'Tax', value: formatMoney(tax, options) };
  const discountRow = { label: 'Discount', value: formatMoney(discount, options) };
  const answer = isReversed ? originalPrice : finalPrice;
  const taxSummary = hasTax ? `, ${taxRate} tax` : '';

  return {
    caption,
    result: {
      text: formatMoney(answer, options),
      split: [salePrice.toNumber(), (hasTax ? tax : discount).toNumber()],
      statistics: [
        { ...saleRow, swatch: 'accent' },
        { ...(hasTax ? taxRow : discountRow), swatch: 'chartMuted' },
        ...(hasTax ? [discountRow] : []),
      ],
      steps: isReversed ? forwardSteps.reverse() : forwardSteps,
      record: {
        summary: isReversed
          ? `${finalText} after ${discountRate} off${taxSummary}`
          : `${discountRate} off ${originalText}${taxSummary}`,
        result: { format: 'money', value: serializeValue(answer) },
        outputs: {
          originalPrice: serializeValue(originalPrice),
          discount: serializeValue(discount),
          tax: serializeValue(tax),
          finalPrice: serializeValue(finalPrice),
        },
        rows: hasTax ? [discountRow, saleRow, taxRow] : [discountRow, saleRow],
        resolvedInputs: form.resolvedTexts,
      },
    },
  };
}
