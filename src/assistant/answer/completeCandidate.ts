import type { QuestionContext } from '../assistant';
import { AnswerError } from '../intents/answerError';
import type { Intent } from '../intents/intent';
import { IntentInput } from '../intents/intentInput';
import { getIntent } from '../intents/registry';
import type { Role } from '../intents/role';
import type { Candidate, Quantity } from '../interpretation';
import { convertComparedValues } from './convertComparedValues';
import { fillFormula } from './fillFormula';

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
      ? { ...candidate, expression: fillFormula(formula, quantities, intent, context.angleUnit) }
      : candidate;
  }

  const quantities = convertComparedValues(candidate.quantities, intent, context).filter(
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
