import { MAX_EXPRESSION_LENGTH } from '../../../src/assistant/decoding/expressionSymbols';
import { createFormula, fillFormula } from '../../../src/assistant/decoding/formula';
import type { Entity } from '../../../src/assistant/entities/entity';
import { parseExpression } from '../../../src/engine';
import { EntityMatcher, evaluateAsFloat, isClose } from './matchEntities';
import { simplifyTerm } from './simplifyTerm';
import { writeChoices } from './term';

/**
 * Converts engine source to the decoder's choices, in canonical operand order. Returns null when
 * the decoder cannot write an expression of the same value.
 */
export function createExpressionTarget(
  source: string,
  entities: readonly Entity[],
  isEntityAvailable: readonly boolean[],
  entityTokenIndexes: readonly number[],
): number[] | null {
  const parsed = parseExpression(source);
  if (!parsed.ok) return null;
  const term = new EntityMatcher(entities, isEntityAvailable).matchNode(parsed.node);
  const choices = writeChoices(simplifyTerm(term), entityTokenIndexes);
  if (choices === null || choices.length > MAX_EXPRESSION_LENGTH) return null;

  const formula = createFormula(choices, entityTokenIndexes);
  if (formula === null) return null;
  const expectedValue = evaluateAsFloat(source);
  const value = evaluateAsFloat(fillFormula(formula, entities));
  return Object.is(value, expectedValue) || isClose(value, expectedValue) ? choices : null;
}
