import { evaluateBitwiseTokens, MAX_BITWISE_TOKEN_COUNT } from '../../../math/bitwise/evaluate';
import {
  type BinaryOperation,
  formatInt64,
  type Int64Result,
  type NumberBase,
  parseInt64,
  wrapToInt64,
} from '../../../math/bitwise/int64';
import {
  type BitwiseToken,
  endsWithOperand,
  type TokenizeResult,
} from '../../../math/bitwise/tokens';

export type ProgrammerEdit =
  | { kind: 'digit'; digit: string }
  | { kind: 'operator'; operation: BinaryOperation }
  | { kind: 'not' | 'negate' | 'open' | 'close' | 'backspace' | 'clear' };

const MULTIPLY: BitwiseToken = { kind: 'operator', operation: 'multiply' };
const MINUS: BitwiseToken = { kind: 'operator', operation: 'subtract' };

export function createNumberToken(value: bigint): BitwiseToken {
  return { kind: 'number', value };
}

function countUnclosedGroups(tokens: BitwiseToken[]): number {
  const countKind = (kind: string): number => tokens.filter((token) => token.kind === kind).length;
  return countKind('open') - countKind('close');
}

/** tokens must end with an operand: a number, or a group in parentheses. */
function findLastOperandIndex(tokens: BitwiseToken[]): number {
  let index = tokens.length - 1;
  while (index > 0 && countUnclosedGroups(tokens.slice(index)) < 0) index -= 1;
  return index;
}

/** Adds the prefix operator to the last operand, or removes it when it is already there. */
function togglePrefix(tokens: BitwiseToken[], prefix: BitwiseToken): BitwiseToken[] {
  const operandIndex = findLastOperandIndex(tokens);
  const [before, operand] = [tokens.slice(0, operandIndex), tokens.slice(operandIndex)];
  const previous = before.at(-1);
  const hasPrefix =
    previous?.kind === prefix.kind && (previous.kind === 'not' || isNegation(before));
  return hasPrefix ? [...before.slice(0, -1), ...operand] : [...before, prefix, ...operand];
}

function isNegation(tokens: BitwiseToken[]): boolean {
  const last = tokens.at(-1);
  const isMinus = last?.kind === 'operator' && last.operation === 'subtract';
  return isMinus && !endsWithOperand(tokens.slice(0, -1));
}

/** Starts an operand with token, after a multiplication sign when it follows another operand. */
function startOperand(tokens: BitwiseToken[], token: BitwiseToken): BitwiseToken[] {
  return endsWithOperand(tokens) ? [...tokens, MULTIPLY, token] : [...tokens, token];
}

function appendDigit(tokens: BitwiseToken[], digit: string, base: NumberBase): TokenizeResult {
  const last = tokens.at(-1);
  const isNumber = last?.kind === 'number';
  const parsed = parseInt64((isNumber ? formatInt64(last.value, base) : '') + digit, base);
  if (!parsed.ok) return parsed;
  const token = createNumberToken(parsed.value);
  return { ok: true, tokens: startOperand(isNumber ? tokens.slice(0, -1) : tokens, token) };
}

function appendOperator(tokens: BitwiseToken[], operation: BinaryOperation): BitwiseToken[] {
  const operator: BitwiseToken = { kind: 'operator', operation };
  if (tokens.length === 0) return [createNumberToken(0n), operator];
  if (endsWithOperand(tokens)) return [...tokens, operator];
  const isReplaceable = tokens.at(-1)?.kind === 'operator' && endsWithOperand(tokens.slice(0, -1));
  return isReplaceable ? [...tokens.slice(0, -1), operator] : tokens;
}

function deleteLast(tokens: BitwiseToken[], base: NumberBase): BitwiseToken[] {
  const last = tokens.at(-1);
  const shortened =
    last?.kind === 'number' && parseInt64(formatInt64(last.value, base).slice(0, -1), base);
  const before = tokens.slice(0, -1);
  return shortened && shortened.ok ? [...before, createNumberToken(shortened.value)] : before;
}

function negateLastOperand(tokens: BitwiseToken[]): BitwiseToken[] {
  const last = tokens.at(-1);
  if (last?.kind === 'number') {
    return [...tokens.slice(0, -1), createNumberToken(wrapToInt64(-last.value))];
  }
  return last?.kind === 'close' ? togglePrefix(tokens, MINUS) : tokens;
}

function applySymbolEdit(
  tokens: BitwiseToken[],
  edit: Exclude<ProgrammerEdit, { kind: 'digit' }>,
  base: NumberBase,
): BitwiseToken[] {
  switch (edit.kind) {
    case 'operator':
      return appendOperator(tokens, edit.operation);
    case 'not':
      return endsWithOperand(tokens)
        ? togglePrefix(tokens, { kind: 'not' })
        : [...tokens, { kind: 'not' }];
    case 'negate':
      return negateLastOperand(tokens);
    case 'open':
      return startOperand(tokens, { kind: 'open' });
    case 'close':
      return endsWithOperand(tokens) && countUnclosedGroups(tokens) > 0
        ? [...tokens, { kind: 'close' }]
        : tokens;
    case 'backspace':
      return deleteLast(tokens, base);
    case 'clear':
      return [];
  }
}

/** Applies a key press at the end of tokens. Fails when the result would exceed a limit. */
export function editTokens(
  tokens: BitwiseToken[],
  edit: ProgrammerEdit,
  base: NumberBase,
): TokenizeResult {
  const edited: TokenizeResult =
    edit.kind === 'digit'
      ? appendDigit(tokens, edit.digit, base)
      : { ok: true, tokens: applySymbolEdit(tokens, edit, base) };
  const isTooLong = edited.ok && edited.tokens.length > MAX_BITWISE_TOKEN_COUNT;
  return isTooLong ? { ok: false, code: 'too_long' } : edited;
}

/** Returns tokens without the operators and open parentheses that still wait for an operand. */
export function trimIncompleteTail(tokens: BitwiseToken[]): BitwiseToken[] {
  let trimmed = tokens;
  while (trimmed.length > 0 && !endsWithOperand(trimmed)) trimmed = trimmed.slice(0, -1);
  return trimmed;
}

/** Evaluates the complete part of tokens; 0 when there is none. */
export function evaluateLiveTokens(tokens: BitwiseToken[]): Int64Result {
  const completeTokens = trimIncompleteTail(tokens);
  return completeTokens.length > 0
    ? evaluateBitwiseTokens(completeTokens)
    : { ok: true, value: 0n };
}
