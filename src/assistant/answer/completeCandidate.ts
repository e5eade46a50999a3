import { Rational, toInputText } from '../../engine';
import { convertUnit, getUnit } from '../../math/units';
import type { QuestionContext } from '../assistant';
import { AnswerError } from '../intents/answerError';
import type { Intent } from '../intents/intent';
import { getOperandSource, IntentInput } from '../intents/intentInput';
import { getIntent } from '../intents/registry';
import type { Role } from '../intents/role';
import type { Candidate, Quantity } from '../interpretation';

/** The kind of value that the user enters for a role type with no kind of the same name. */
const MISSING_VALUE_KINDS: Partial<Record<Role['type'], string>> = {
  measure: 'number',
  period: 'date',
};

/** Returns the assumed or missing quantities that role needs. */
function listAddedQuantities(role: Role, input: IntentInput): Quantity[] {
  const base = { label: role.label, role: role.id, unit: role.type === 'percent' ? '%' : null };
  const presentCount = input.list(role.id).length;
  const defaultValue = presentCount === 0 ? role.getDefault?.(input) : null;
  if (defaultValue) return [{ ...base, ...defaultValue, status: 'assumed' }];

  const { minCount = 1 } = role;
  const requiredCount = typeof minCount === 'number' ? minCount : minCount(input);
  const kind = MISSING_VALUE_KINDS[role.type] ?? role.type;
  return Array.from({ length: Math.max(0, requiredCount - presentCount) }, () => ({
    ...base,
    kind,
    value: '',
    status: 'missing',
  }));
}

/** Returns the factor, such as `/12`, that converts a length to the unit of the first length. */
function getLengthFactor({ unitId }: Quantity, quantities: readonly Quantity[]): string {
  const firstUnit = quantities
    .flatMap((quantity) => (quantity.unitId && !quantity.status ? [getUnit(quantity.unitId)] : []))
    .find(({ category }) => category === 'length');
  if (!unitId || !firstUnit || unitId === firstUnit.id) return '';
  const factor = convertUnit(Rational.ONE, firstUnit, getUnit(unitId));
  return factor.ok ? `/(${toInputText(factor.value, '.')})`.replace(/\((\d+)\)/, '$1') : '';
}

function fillFormula(formula: string, quantities: readonly Quantity[], intent: Intent): string {
  return formula.replace(/#(\d+)/g, (_, index: string) => {
    const quantity = quantities[Number(index)];
    if (formula === `#${index}` && quantity.kind !== 'percent') return String(quantity.value);
    const source = getOperandSource(quantity);
    if (quantity.kind === 'percent') return `${source}%`;
    const lengthFactor = intent.hasCommonLengthUnit ? getLengthFactor(quantity, quantities) : '';
    return lengthFactor === '' ? source : `(${source}${lengthFactor})`;
  });
}

/** A value that is out of range has no expression; computeAnswer then reports the cause. */
function findExpression(intent: Intent, input: IntentInput): string | null {
  try {
    return intent.getExpression?.(input) ?? null;
  } catch (error) {
    if (error instanceof AnswerError || error instanceof RangeError) return null;
    throw error;
  }
}

/** Recomputes the assumed values, the missing values and the expression from the given values. */
export function completeCandidate(candidate: Candidate, context: QuestionContext): Candidate {
  const intent = getIntent(candidate.intent);
  if (intent.usesExpression) {
    const { formula, quantities } = candidate;
    return formula
      ? { ...candidate, expression: fillFormula(formula, quantities, intent) }
      : candidate;
  }

  const quantities = candidate.quantities.filter(
    ({ status }) => status !== 'assumed' && status !== 'missing',
  );
  for (const role of intent.roles) {
    quantities.push(
      ...listAddedQuantities(role, new IntentInput({ ...candidate, quantities }, context)),
    );
  }
  const completed = { ...candidate, quantities };
  const isComplete = quantities.every(({ status }) => status !== 'missing');
  const expression = isComplete
    ? findExpression(intent, new IntentInput(completed, context))
    : null;
  return { ...completed, expression };
}
