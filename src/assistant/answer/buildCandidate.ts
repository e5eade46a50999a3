import type { QuestionContext } from '../assistant';
import { listEntityIndexes } from '../decoding/formula';
import { isNumberEntity, type Entity } from '../entities/entity';
import { OPERAND_ROLE_ID } from '../intents/definitions/expression';
import type { Intent } from '../intents/intent';
import { getIntent } from '../intents/registry';
import type { Candidate, Quantity } from '../interpretation';
import { labelAnswer } from '../labels/labelAnswer';
import { labelQuantity } from '../labels/labelQuantity';
import { completeCandidate } from './completeCandidate';
import { convertPricedAmount } from './convertPricedAmount';
import { convertStatedPeriod } from './convertStatedPeriod';
import { readEntity, readEntityForRole } from './createQuantity';
import { resolveUnit } from './resolveUnits';
import { resolveYears } from './resolveYears';

export interface RoleAssignment {
  entity: Entity;
  /** Null for an unused entity. */
  role: string | null;
}

export interface Prediction {
  question: string;
  intent: string;
  entities: readonly RoleAssignment[];
  /** The decoded expression, with `#i` in place of entities[i]. */
  formula: string | null;
  conceptId: string | null;
  confidence: number;
}

type CandidateBody = Pick<Candidate, 'quantities' | 'formula' | 'caption' | 'conceptId'>;

const OPERAND_KINDS: readonly Entity['kind'][] = [
  'number',
  'money',
  'percent',
  'expression',
  'ans',
];

/** The card marks numbers as not used. It omits unused words, such as "month" or "it". */
function listUnusedQuantities(question: string, entity: Entity): Quantity[] {
  if (!isNumberEntity(entity)) return [];
  const { span } = entity;
  const value = readEntity(entity, resolveUnit(entity, []));
  return [{ ...value, label: labelQuantity(question, span), span, status: 'unused' }];
}

/** The formula decides which entities are used; the roles only label them. */
function readFormula(
  { question, entities, formula }: Prediction,
  intent: Intent,
  context: QuestionContext,
): CandidateBody | null {
  if (formula === null) return null;
  const usedIndexes = listEntityIndexes(formula);
  const usedEntities = usedIndexes.map((index) => entities[index].entity);
  if (usedEntities.some(({ kind }) => !OPERAND_KINDS.includes(kind))) return null;
  const usesAns = formula.includes('Ans') || usedEntities.some(({ kind }) => kind === 'ans');
  if (usesAns && context.ans === null) return null;

  const quantities: Quantity[] = [];
  const quantityIndexes = entities.map(({ entity, role: roleId }, entityIndex) => {
    if (!usedIndexes.includes(entityIndex)) {
      return quantities.push(...listUnusedQuantities(question, entity));
    }
    const { span } = entity;
    const role = intent.roles.find(({ id }) => id === roleId && id !== OPERAND_ROLE_ID);
    const label = role?.label ?? labelQuantity(question, span);
    const value = readEntity(entity, resolveUnit(entity, usedEntities));
    return quantities.push({ ...value, label, role: role?.id ?? OPERAND_ROLE_ID, span }) - 1;
  });
  const allEntities = entities.map(({ entity }) => entity);
  return {
    quantities,
    formula: convertPricedAmount(formula, question, allEntities).replace(
      /#(\d+)/g,
      (_, index: string) => `#${quantityIndexes[Number(index)]}`,
    ),
    caption: intent.id === 'word_arithmetic' ? labelAnswer(question) : undefined,
  };
}

/**
 * The model tends to take the larger number as the whole, which is wrong for "what percent of $2 is
 * 50 cents". In "percent of X is Y", X is the whole.
 */
function orderPartAndWhole(
  question: string,
  assignments: readonly RoleAssignment[],
): readonly RoleAssignment[] {
  const part = assignments.find(({ role }) => role === 'part');
  const whole = assignments.find(({ role }) => role === 'whole');
  if (!part || !whole) return assignments;
  const { start, end } = part.entity.span;
  const isSwapped =
    /(?:percent|percentage|%) of $/i.test(question.slice(0, start)) &&
    /^ is (?!of\b)/i.test(question.slice(end));
  if (!isSwapped) return assignments;
  return assignments.map((assignment) => {
    if (assignment === part) return { ...part, role: 'whole' };
    return assignment === whole ? { ...whole, role: 'part' } : assignment;
  });
}

function readRoles(
  { question, entities, conceptId }: Prediction,
  intent: Intent,
  context: QuestionContext,
): CandidateBody | null {
  const hasEndRole = intent.roles.some(({ id }) => id === 'end_date');
  const orderedEntities = orderPartAndWhole(question, entities);
  const assignments = resolveYears(orderedEntities, hasEndRole, context.today)
    // Without a last answer, "that" refers to nothing, and its value is asked for.
    .filter(({ entity }) => entity.kind !== 'ans' || context.ans !== null);
  const usedEntities = assignments.filter(({ role }) => role !== null).map(({ entity }) => entity);

  const quantities: Quantity[] = [];
  for (const { entity, role: roleId } of assignments) {
    if (roleId === null) {
      quantities.push(...listUnusedQuantities(question, entity));
      continue;
    }
    const role = intent.roles.find(({ id }) => id === roleId);
    const value = role && readEntityForRole(entity, resolveUnit(entity, usedEntities), role);
    const isRepeated = quantities.some((quantity) => quantity.role === roleId);
    if (!value || (isRepeated && !role.isRepeatable)) return null;
    const convertedValue = convertStatedPeriod(value, roleId, question.slice(entity.span.end));
    quantities.push({ ...convertedValue, label: role.label, role: roleId, span: entity.span });
  }
  return { quantities, conceptId: conceptId ?? undefined };
}

/** Turns the model's prediction into an interpretation. Returns null when it is inconsistent. */
export function buildCandidate(prediction: Prediction, context: QuestionContext): Candidate | null {
  const intent = getIntent(prediction.intent);
  const body = (intent.usesExpression ? readFormula : readRoles)(prediction, intent, context);
  if (!body) return null;
  const { confidence } = prediction;
  return completeCandidate({ ...body, intent: intent.id, expression: null, confidence }, context);
}
