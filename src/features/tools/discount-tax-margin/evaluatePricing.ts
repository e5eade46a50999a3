import { FormReader } from '../form/FormReader';
import type { ToolContext } from '../form/toolEvaluation';
import { evaluateDiscount } from './evaluateDiscount';
import { evaluateMargin } from './evaluateMargin';
import { evaluateTax } from './evaluateTax';
import type { PricingEvaluation, PricingInputs } from './pricingEvaluation';

const MODE_EVALUATORS = { discount: evaluateDiscount, tax: evaluateTax, margin: evaluateMargin };

export function evaluatePricing(inputs: PricingInputs, context: ToolContext): PricingEvaluation {
  return MODE_EVALUATORS[inputs.mode](inputs, new FormReader(context), context.formatOptions);
}
