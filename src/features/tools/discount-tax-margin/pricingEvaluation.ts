import type { ToolInputs } from '../../../tool-catalog';
import { createAmountRule, createPercentRule } from '../form/numberRules';
import type { DetailRow, SplitResult, ToolEvaluation } from '../form/toolEvaluation';

export type PricingInputs = ToolInputs<'discount-tax-margin'>;

export type PricingEvaluation = ToolEvaluation<
  'discount-tax-margin',
  SplitResult & { steps: DetailRow[] }
>;

export const PRICE_RULE = createAmountRule('price');
export const TAX_RULE = createPercentRule('tax rate', 0, 999);
