import { formatMoney, serializeValue, type FormatOptions, type Rational } from '../../../engine';
import {
  calculateMargin,
  calculatePriceForMargin,
  calculatePriceForMarkup,
} from '../../../math/finance';
import type { FormReader } from '../form/FormReader';
import { createAmountRule, createPartialPercentRule, createPercentRule } from '../form/numberRules';
import type { DetailRow } from '../form/toolEvaluation';
import { formatInput, formatPercentEquality, formatPercentResult } from '../form/wording';
import type { PricingEvaluation, PricingInputs } from './pricingEvaluation';

const SELLING_PRICE_RULE = createAmountRule('selling price', { isPositive: true });
const MARKUP_RULE = createPercentRule('markup', 0, 9999);
const MARGIN_RULE = createPartialPercentRule('margin');

interface Pricing {
  cost: Rational;
  price: Rational;
  summary: string;
  /** How price follows from the inputs; null when it was entered. */
  priceFormula: string | null;
}

function readPricing(
  inputs: PricingInputs,
  form: FormReader,
  options: FormatOptions,
): Pricing | null {
  const cost = form.readNumber(
    'cost',
    inputs.cost,
    createAmountRule('cost', { isPositive: inputs.marginTarget !== 'margin' }),
  );
  const costText = cost ? formatMoney(cost, options) : '';

  if (inputs.marginTarget === 'margin') {
    const price = form.readNumber('price', inputs.price, SELLING_PRICE_RULE);
    return (
      cost &&
      price && {
        cost,
        price,
        summary: `Cost ${costText}, sold at ${formatMoney(price, options)}`,
        priceFormula: null,
      }
    );
  }
  if (inputs.marginTarget === 'price-for-margin') {
    const marginPercent = form.readNumber('marginPercent', inputs.marginPercent, MARGIN_RULE);
    if (!cost || !marginPercent) return null;
    const rate = `${formatInput(marginPercent, options)}%`;
    return {
      cost,
      price: calculatePriceForMargin(cost, marginPercent),
      summary: `Cost ${costText}, ${rate} margin`,
      priceFormula: `${costText} ÷ (1 − ${rate})`,
    };
  }
  const markupPercent = form.readNumber('markupPercent', inputs.markupPercent, MARKUP_RULE);
  if (!cost || !markupPercent) return null;
  const rate = `${formatInput(markupPercent, options)}%`;
  return {
    cost,
    price: calculatePriceForMarkup(cost, markupPercent),
    summary: `Cost ${costText}, ${rate} markup`,
    priceFormula: `${costText} + ${rate}`,
  };
}

export function evaluateMargin(
  inputs: PricingInputs,
  form: FormReader,
  options: FormatOptions,
): PricingEvaluation {
  const isPriceKnown = inputs.marginTarget === 'margin';
  const caption = isPriceKnown ? 'Margin' : 'Selling price';
  const pricing = readPricing(inputs, form, options);
  const breakdown = pricing && calculateMargin(pricing.cost, pricing.price);
  if (!pricing || !breakdown?.marginPercent)
    return form.createIncomplete(caption, isPriceKnown ? 'the margin' : 'the selling price');

  const { cost, price, profit, marginPercent, markupPercent } = breakdown;
  const [costText, priceText, profitText] = [cost, price, profit].map((amount) =>
    formatMoney(amount, options),
  );
  const margin = formatPercentResult(marginPercent, options);
  const profitRow = { label: 'Profit', value: profitText };
  const costRow = { label: 'Cost', value: costText };
  const marginRow = { label: 'Margin', value: margin.text };
  const markupRow = {
    label: 'Markup',
    value: markupPercent ? formatPercentResult(markupPercent, options).text : 'Undefined',
  };
  const otherRateRow = inputs.marginTarget === 'price-for-markup' ? marginRow : markupRow;

  const profitStep = { label: 'Profit', value: `${priceText} − ${costText} = ${profitText}` };
  const steps: DetailRow[] = pricing.priceFormula
    ? [{ label: 'Price', value: `${pricing.priceFormula} = ${priceText}` }, profitStep]
    : [
        profitStep,
        {
          label: 'Margin',
          value: `${profitText} ÷ ${priceText} ${formatPercentEquality(marginPercent, options)}`,
        },
      ];

  return {
    caption,
    result: {
      ...(isPriceKnown ? margin : { text: priceText }),
      split: [profit.toNumber(), cost.toNumber()],
      statistics: [
        { ...profitRow, swatch: 'accent' },
        { ...costRow, swatch: 'chartMuted' },
        otherRateRow,
      ],
      steps,
      record: {
        summary: pricing.summary,
        result: isPriceKnown
          ? { format: 'text', text: margin.text, value: serializeValue(marginPercent) }
          : { format: 'money', value: serializeValue(price) },
        outputs: {
          price: serializeValue(price),
          profit: serializeValue(profit),
          marginPercent: serializeValue(marginPercent),
        },
        rows: [costRow, profitRow, otherRateRow],
        resolvedInputs: form.resolvedTexts,
      },
    },
  };
}
