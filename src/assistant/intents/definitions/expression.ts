import { getExactRational, serializeValue } from '../../../engine';
import { getUnit } from '../../../math/units';
import type { NumericAnswerValue } from '../../answer/answer';
import type { Intent } from '../intent';
import type { IntentInput } from '../intentInput';
import { defineRole } from '../role';

/** This role has no label of its own: the question's noun phrase labels it. */
export const OPERAND_ROLE_ID = 'operand';

/** Each role's label is its id in sentence case, unless ROLE_LABELS has one. */
const ROLE_IDS = `
  operand quantity price payment amount budget balance income salary expense people count part
  whole fraction factor result rate increase decrease start_value end_value measured_value
  actual_value discount_rate tax_rate tip_rate fee fee_rate coupon paid_count free_count deduction
  deduction_rate hourly_rate overtime_hours minutes hours days weeks months years cost margin markup
  fixed_cost unit_cost unit_profit investment proceeds profit down_payment principal interest
  interest_rate term points exchange_rate distance speed pace fuel fuel_economy power energy
  ingredient servings target_servings capacity coverage dose frequency weight value mean deviation
  target current_grade length width height depth side base radius diameter circumference area leg
  hypotenuse angle side_count`
  .trim()
  .split(/\s+/);

const ROLE_LABELS: Readonly<Record<string, string>> = {
  discount_rate: 'Discount',
  tax_rate: 'Tax',
  tip_rate: 'Tip',
  paid_count: 'Items to buy',
  free_count: 'Free items',
  frequency: 'Times a day',
  deviation: 'Standard deviation',
  side_count: 'Number of sides',
  start_value: 'Starting value',
  target_servings: 'Servings needed',
};

const ROLES = ROLE_IDS.map((id) => {
  const label = ROLE_LABELS[id] ?? id[0].toUpperCase() + id.slice(1).replace(/_/g, ' ');
  return defineRole(id, label, 'number', { isRepeatable: true });
});

function defineIntent(
  id: string,
  title: string,
  caption: string,
  kind: NumericAnswerValue['kind'],
  getUnitText?: (input: IntentInput) => string | undefined,
): Intent {
  return {
    id,
    title,
    roles: ROLES,
    usesExpression: true,
    calculate: (input) => {
      const value = input.evaluateExpression();
      const isFractionUnavailable = kind === 'fraction' && getExactRational(value) === null;
      const result = {
        kind: isFractionUnavailable ? 'number' : kind,
        value: serializeValue(value),
        unit: getUnitText?.(input),
      };
      return { caption: input.candidate.caption ?? caption, results: [result] };
    },
  };
}

function defineGeometryIntent(id: string, title: string, exponent: '' | '²' | '³'): Intent {
  function getUnitText({ quantities }: IntentInput): string | undefined {
    const lengthUnit = quantities
      .flatMap(({ unitId }) => (unitId === undefined ? [] : [getUnit(unitId)]))
      .find(({ category }) => category === 'length');
    return lengthUnit && lengthUnit.symbol + exponent;
  }
  return { ...defineIntent(id, title, title, 'number', getUnitText), hasCommonLengthUnit: true };
}

/** An inverse trigonometric function returns the unit of the angle setting. */
function getAngleUnitText({ candidate, context }: IntentInput): string {
  const hasInverseFunction = /\ba(?:sin|cos|tan)\(/.test(candidate.expression ?? '');
  return hasInverseFunction && context.angleUnit === 'rad' ? 'rad' : '°';
}

export const EXPRESSION_INTENTS: Intent[] = [
  defineIntent('word_arithmetic', 'Calculation', 'Answer', 'number'),
  defineIntent('percent_chain', 'Percentages in steps', 'Result', 'number'),
  defineIntent('percent_result', 'Percentage', 'Percentage', 'percent'),
  defineIntent('price_chain', 'Price in steps', 'You pay', 'money'),
  defineIntent('take_home_pay', 'Take-home pay', 'You keep', 'money'),
  defineIntent('profit', 'Profit', 'Profit', 'money'),
  defineIntent('break_even', 'Break-even point', 'Units to sell', 'number'),
  defineIntent('return_on_investment', 'Return on investment', 'Return', 'percent'),
  defineIntent('margin_to_markup', 'Markup for a margin', 'Markup', 'percent'),
  defineIntent('markup_to_margin', 'Margin from a markup', 'Margin', 'percent'),
  defineIntent('loan_amount', 'Amount to borrow', 'Loan', 'money'),
  defineIntent('period_interest', 'Interest charge', 'Interest', 'money'),
  defineIntent('simple_interest_rate', 'Simple interest rate', 'Yearly rate', 'percent'),
  defineIntent('required_principal', 'Amount to invest', 'Principal', 'money'),
  defineIntent('value_growth', 'Growth over time', 'Future value', 'money'),
  defineIntent('value_decline', 'Depreciation', 'Future value', 'money'),
  defineIntent('needed_grade', 'Grade needed on the final', 'You need', 'number'),
  defineIntent('z_score', 'Z-score', 'Z-score', 'number'),
  defineIntent('probability', 'Probability', 'Probability', 'number'),
  defineIntent('unknown_number', 'Find the number', 'The number', 'number'),
  defineIntent('slope', 'Slope', 'Slope', 'number'),
  defineIntent('proportion', 'Proportion', 'Missing value', 'number'),
  defineIntent('fraction_arithmetic', 'Fractions', 'Result', 'fraction'),
  defineIntent('angle', 'Angle', 'Angle', 'number', getAngleUnitText),
  defineGeometryIntent('length', 'Length', ''),
  defineGeometryIntent('perimeter', 'Perimeter', ''),
  defineGeometryIntent('circumference', 'Circumference', ''),
  defineGeometryIntent('area', 'Area', '²'),
  defineGeometryIntent('surface_area', 'Surface area', '²'),
  defineGeometryIntent('volume', 'Volume', '³'),
];
