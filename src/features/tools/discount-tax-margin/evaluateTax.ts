import { formatMoney, serializeValue, type FormatOptions } from '../../../engine';
import { addTax, removeTax } from '../../../math/finance';
import type { FormReader } from '../form/FormReader';
import { formatInput } from '../form/wording';
import {
  PRICE_RULE,
  type PricingEvaluation,
  type PricingInputs,
  TAX_RULE,
} from './pricingEvaluation';

export function evaluateTax(
  inputs: PricingInputs,
  form: FormReader,
  options: FormatOptions,
): PricingEvaluation {
  const isReversed = inputs.taxTarget === 'net-price';
  const caption = isReversed ? 'Price before tax' : 'Price with tax';
  const price = form.readNumber('price', inputs.price, PRICE_RULE);
  const taxPercent = form.readNumber('taxPercent', inputs.taxPercent, TAX_RULE);
  if (!price || !taxPercent) return form.createIncomplete(caption, 'the tax');

  const { netPrice, tax, grossPrice } = (isReversed ? removeTax : addTax)(price, taxPercent);
  const [netText, taxText, grossText] = [netPrice, tax, grossPrice].map((amount) =>
    formatMoney(amount, options),
  );
  const rate = `${formatInput(taxPercent, options)}%`;
  const answer = isReversed ? netPrice : grossPrice;
  const rows = [
    { label: 'Before tax', value: netText },
    { label: 'Tax', value: taxText },
    { label: 'With tax', value: grossText },
  ];
  const reverseSteps = [
    { label: 'Before tax', value: `${grossText} ÷ (1 + ${rate}) = ${netText}` },
    { label: 'Tax', value: `${grossText} − ${netText} = ${taxText}` },
  ];
  const forwardSteps = [
    { label: 'Tax', value: `${netText} × ${rate} = ${taxText}` },
    { label: 'With tax', value: `${netText} + ${taxText} = ${grossText}` },
  ];

  return {
    caption,
    result: {
      text: formatMoney(answer, options),
      split: [netPrice.toNumber(), tax.toNumber()],
      statistics: [{ ...rows[0], swatch: 'accent' }, { ...rows[1], swatch: 'chartMuted' }, rows[2]],
      steps: isReversed ? reverseSteps : forwardSteps,
      record: {
        summary: isReversed ? `${grossText} including ${rate} tax` : `${netText} + ${rate} tax`,
        result: { format: 'money', value: serializeValue(answer) },
        outputs: {
          netPrice: serializeValue(netPrice),
          tax: serializeValue(tax),
          grossPrice: serializeValue(grossPrice),
        },
        rows,
        resolvedInputs: form.resolvedTexts,
      },
    },
  };
}
