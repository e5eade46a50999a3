import { normalizeInput, parseNumberInput, toInputText } from '../../engine';
import { findUnits, getUnit } from '../../math/units';
import type { QuestionContext } from '../assistant';
import { extractEntities } from '../entities/extractEntities';
import { getIntent } from '../intents/registry';
import { defineRole, type Role } from '../intents/role';
import type { Candidate, Quantity } from '../interpretation';
import type { AnswerFailure } from './answer';
import { completeCandidate } from './completeCandidate';
import {
  createMeasureValue,
  createUnitValue,
  readEntityForRole,
  type QuantityValue,
} from './createQuantity';
import { resolveUnit, selectUnit } from './resolveUnits';

export type CorrectionResult = { ok: true; candidate: Candidate } | AnswerFailure;
type ReadResult = { ok: true; value: QuantityValue } | AnswerFailure;

const NUMBER_ROLE = defineRole('operand', 'Number', 'number');
const INPUT_HINTS: Partial<Record<Role['type'], string>> = {
  unit: 'Enter a unit, like km or cups',
  date: 'Enter a date, like March 9, 2027',
  period: 'Enter a month or a year, like February 2028',
  frequency: 'Enter how often, like monthly or yearly',
  radix: 'Enter a base, like binary or 16',
  equation: 'Enter an equation, like 2x + 3 = 7',
  base_literal: 'Enter a whole number, like 255 or 0xFF',
};

/** Reads text that is exactly one entity, such as `18 months`, `350k` or `next friday`. */
function readSingleEntity(
  text: string,
  role: Role,
  context: QuestionContext,
): QuantityValue | null {
  const [entity, ...others] = extractEntities(text, context);
  if (!entity || others.length > 0 || entity.text.length < text.length) return null;
  return readEntityForRole(entity, resolveUnit(entity, []), role);
}

function readUnit(text: string, { quantities }: Candidate): QuantityValue | null {
  const otherReadings = quantities.flatMap(({ unitId }) => (unitId ? [[getUnit(unitId)]] : []));
  const unit = selectUnit(findUnits(text), otherReadings);
  return unit && createUnitValue(unit);
}

function readEquation(text: string, context: QuestionContext): QuantityValue | null {
  const normalized = normalizeInput(text, context);
  return normalized.ok ? { kind: 'equation', value: normalized.source, unit: null } : null;
}

/** A bare number keeps the kind and the unit of the quantity that it replaces. */
function readNumber(
  text: string,
  quantity: Quantity,
  role: Role,
  context: QuestionContext,
): ReadResult {
  const { decimalSeparator } = context;
  const isPercentField = quantity.kind === 'percent';
  const parsed = parseNumberInput(text, { decimalSeparator, isPercentField, context });
  const hasNewPercentSign = !isPercentField && text.endsWith('%');
  const hasNewCurrencySign = isPercentField && /[$€£¥₹]/.test(text);
  if (!parsed.ok || hasNewPercentSign || hasNewCurrencySign) {
    const value = readSingleEntity(text, role, context);
    if (value) return { ok: true, value };
    return { ok: false, message: 'Enter a number', error: parsed.ok ? undefined : parsed.error };
  }
  const value = toInputText(parsed.value, '.');
  const unitId = quantity.unitId ?? role.defaultUnitId;
  if (unitId !== undefined) return { ok: true, value: createMeasureValue(value, getUnit(unitId)) };
  return { ok: true, value: { kind: quantity.kind, unit: quantity.unit, value } };
}

function readValue(
  text: string,
  quantity: Quantity,
  candidate: Candidate,
  context: QuestionContext,
): ReadResult {
  const role =
    getIntent(candidate.intent).roles.find(({ id }) => id === quantity.role) ?? NUMBER_ROLE;
  const hint = INPUT_HINTS[role.type];
  if (hint === undefined) return readNumber(text, quantity, role, context);

  let value = readSingleEntity(text, role, context);
  if (role.type === 'unit') value = readUnit(text, candidate);
  if (role.type === 'equation') value ??= readEquation(text, context);
  return value ? { ok: true, value } : { ok: false, message: hint };
}

/** Recovers the formula of an interpretation that has only the expression, by matching literals. */
function inferFormula({ expression, quantities }: Candidate): string | undefined {
  return expression?.replace(/[\d.]+%?/g, (literal) => {
    const index = quantities.findIndex(({ value }) => String(value) === literal);
    return index < 0 ? literal : `#${index}`;
  });
}

/** Replaces or supplies the value of one quantity with text that the user typed. */
export function correctQuantity(
  candidate: Candidate,
  quantityIndex: number,
  text: string,
  context: QuestionContext,
): CorrectionResult {
  const quantity = candidate.quantities[quantityIndex];
  const result = readValue(text.trim(), quantity, candidate, context);
  if (!result.ok) return result;

  const { label, role, span } = quantity;
  const status = quantity.status === 'unused' ? 'unused' : undefined;
  const quantities = candidate.quantities.map((other): Quantity =>
    other === quantity ? { ...result.value, label, role, span, status } : other,
  );
  const { usesExpression } = getIntent(candidate.intent);
  const formula = usesExpression ? (candidate.formula ?? inferFormula(candidate)) : undefined;
  return { ok: true, candidate: completeCandidate({ ...candidate, quantities, formula }, context) };
}
