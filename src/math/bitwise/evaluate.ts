/**
 * Grammar, with C's precedence from loosest to tightest. Binary operators associate to the left.
 *
 *   OR
 *   XOR
 *   AND
 *   <<  >>  >>>
 *   +  −
 *   ×  ÷  mod
 *   operand = number | "(" expression [")"] | ("NOT" | "−") operand
 */
import { applyBinaryOperation, wrapToInt64, type BinaryOperation, type Int64Result } from './int64';
import type { BitwiseToken } from './tokens';

const PRECEDENCE: Record<BinaryOperation, number> = {
  or: 1,
  xor: 2,
  and: 3,
  shift_left: 4,
  shift_right_arithmetic: 4,
  shift_right_logical: 4,
  add: 5,
  subtract: 5,
  multiply: 6,
  divide: 6,
  mod: 6,
};

/** Bounds the recursion depth, as well as the length of the displayed expression. */
export const MAX_BITWISE_TOKEN_COUNT = 200;

export function evaluateBitwiseTokens(tokens: readonly BitwiseToken[]): Int64Result {
  if (tokens.length > MAX_BITWISE_TOKEN_COUNT) return { ok: false, code: 'too_long' };
  let index = 0;

  function evaluateOperand(): Int64Result {
    const token = tokens[index++];
    if (!token) return { ok: false, code: 'incomplete' };
    if (token.kind === 'number') return { ok: true, value: token.value };
    if (token.kind === 'open') {
      const group = evaluateOperations(0);
      if (tokens[index]?.kind === 'close') index += 1;
      return group;
    }

    const isNegation = token.kind === 'operator' && token.operation === 'subtract';
    if (token.kind !== 'not' && !isNegation) return { ok: false, code: 'syntax_error' };
    const operand = evaluateOperand();
    if (!operand.ok) return operand;
    return { ok: true, value: wrapToInt64(isNegation ? -operand.value : ~operand.value) };
  }

  function evaluateOperations(outerPrecedence: number): Int64Result {
    let left = evaluateOperand();
    while (left.ok) {
      const token = tokens[index];
      if (token?.kind !== 'operator' || PRECEDENCE[token.operation] <= outerPrecedence) break;
      index += 1;
      const right = evaluateOperations(PRECEDENCE[token.operation]);
      if (!right.ok) return right;
      left = applyBinaryOperation(left.value, token.operation, right.value);
    }
    return left;
  }

  const result = evaluateOperations(0);
  return result.ok && index < tokens.length ? { ok: false, code: 'syntax_error' } : result;
}
