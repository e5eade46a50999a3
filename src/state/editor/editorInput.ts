import { toValueToken } from '../../engine';
import {
  deletePreviousToken,
  findOperandStart,
  getNumberAtCaret,
  getPreviousToken,
  getTokensBeforeCaret,
  insertTokens,
  wrapTokens,
  type Draft,
} from './draft';
import {
  CLOSE_TOKEN,
  COMMA_TOKEN,
  OPEN_TOKEN,
  createFunctionToken,
  createNumeralTokens,
  getUnclosedGroups,
  isOperandEnd,
  toEditorTokens,
  type EditorToken,
} from './editorToken';

export type BinaryOperator = '+' | '-' | '*' | '/' | '^' | 'mod';
type PostfixOperator = '%' | '!' | '²' | '³';

/** What a key, a list row or a paste adds to the expression. */
export type EditorInput =
  | { type: 'digit'; digit: string }
  | { type: 'decimalPoint' }
  | { type: 'exponent' }
  | { type: 'operator'; operator: BinaryOperator }
  | { type: 'postfix'; operator: PostfixOperator }
  | { type: 'reciprocal' }
  | { type: 'parenthesis'; side: 'open' | 'close' | 'auto' }
  | { type: 'comma' }
  | { type: 'function'; name: string }
  /** A function that is also typed between its two arguments, as in 5 nCr 2. */
  | { type: 'infixFunction'; name: string }
  | { type: 'value'; storedText: string }
  | { type: 'source'; source: string };

const MULTIPLY_TOKEN: EditorToken = { kind: 'operator', text: '*' };
const DIVIDE_TOKEN: EditorToken = { kind: 'operator', text: '/' };
const MINUS_TOKEN: EditorToken = { kind: 'operator', text: '-' };

/** The kinds that read clearly after an operand without a multiplication sign: 2π, 2√3, 2(3+4). */
const IMPLICIT_FACTOR_KINDS = ['constant', 'prefix', 'function', 'open'];
const OPERAND_START_KINDS = [...IMPLICIT_FACTOR_KINDS, 'numeral', 'variable', 'ans', 'value'];

/** True when the input operates on what precedes it, so after Equals it continues from Ans. */
export function requiresLeftOperand(input: EditorInput): boolean {
  return input.type === 'operator' || input.type === 'postfix' || input.type === 'reciprocal';
}

/** Inserts a new operand, after a multiplication sign where it would merge with the last one. */
function insertOperand(draft: Draft, tokens: readonly EditorToken[]): Draft {
  if (tokens.length === 0) return draft;
  const { kind } = tokens[0];
  const needsSign =
    isOperandEnd(getPreviousToken(draft)) &&
    OPERAND_START_KINDS.includes(kind) &&
    !IMPLICIT_FACTOR_KINDS.includes(kind);
  return insertTokens(draft, needsSign ? [MULTIPLY_TOKEN, ...tokens] : tokens);
}

function insertDigit(draft: Draft, digit: string): Draft {
  const { before } = getNumberAtCaret(draft);
  const tokens = createNumeralTokens(digit);
  if (before === '') return insertOperand(draft, tokens);
  if (before !== '0') return insertTokens(draft, tokens);
  return digit === '0' ? draft : insertTokens(deletePreviousToken(draft), tokens);
}

function insertDecimalPoint(draft: Draft): Draft {
  const { before, after } = getNumberAtCaret(draft);
  if (/[.E]/.test(before) || after.includes('.')) return draft;
  if (before === '') return insertOperand(draft, createNumeralTokens('0.'));
  return insertTokens(draft, createNumeralTokens('.'));
}

function insertExponent(draft: Draft): Draft {
  const { before, after } = getNumberAtCaret(draft);
  if (before.includes('E') || /[.E]/.test(after)) return draft;
  if (before === '') return insertOperand(draft, createNumeralTokens('1E'));
  return insertTokens(draft, createNumeralTokens('E'));
}

/** An empty expression displays 0, so an operator applies to 0. */
function fillEmptyDraft(draft: Draft): Draft {
  return draft.tokens.length === 0 ? insertTokens(draft, createNumeralTokens('0')) : draft;
}

function insertMinus(draft: Draft): Draft {
  const previous = getPreviousToken(draft);
  if (previous?.text === '+') return insertTokens(deletePreviousToken(draft), [MINUS_TOKEN]);
  const isAfterSign = previous?.text === '-' && !isOperandEnd(draft.tokens[draft.caretIndex - 2]);
  return isAfterSign ? draft : insertTokens(draft, [MINUS_TOKEN]);
}

/** A new operator replaces those before the caret. Minus is the exception: it may be a sign. */
function insertOperator(draft: Draft, operator: BinaryOperator): Draft {
  if (operator === '-') return insertMinus(draft);
  let trimmedDraft = fillEmptyDraft(draft);
  while (getPreviousToken(trimmedDraft)?.kind === 'operator') {
    trimmedDraft = deletePreviousToken(trimmedDraft);
  }
  if (!isOperandEnd(getPreviousToken(trimmedDraft))) return trimmedDraft;
  const base = operator === '^' ? parenthesizeSuperscript(trimmedDraft) : trimmedDraft;
  return insertTokens(base, [{ kind: 'operator', text: operator }]);
}

function isSuperscript(text: string | undefined): boolean {
  return text === '²' || text === '³';
}

/** Rewrites 2² as (2²) before another power follows, because 2²³ would read as 2^23. */
function parenthesizeSuperscript(draft: Draft): Draft {
  if (!isSuperscript(getPreviousToken(draft)?.text)) return draft;
  return wrapTokens(draft, findOperandStart(draft), [OPEN_TOKEN], [CLOSE_TOKEN]);
}

function insertPostfix(draft: Draft, operator: PostfixOperator): Draft {
  const filledDraft = fillEmptyDraft(draft);
  if (!isOperandEnd(getPreviousToken(filledDraft))) return draft;
  const base = isSuperscript(operator) ? parenthesizeSuperscript(filledDraft) : filledDraft;
  return insertTokens(base, [{ kind: 'postfix', text: operator }]);
}

function insertReciprocal(draft: Draft): Draft {
  const leadingTokens = [OPEN_TOKEN, ...createNumeralTokens('1'), DIVIDE_TOKEN];
  if (!isOperandEnd(getPreviousToken(draft))) return insertTokens(draft, leadingTokens);
  return wrapTokens(draft, findOperandStart(draft), leadingTokens, [CLOSE_TOKEN]);
}

/** With no group to close, the parentheses enclose everything before the caret. */
function insertClosingParenthesis(draft: Draft): Draft {
  if (!isOperandEnd(getPreviousToken(draft))) return draft;
  const hasOpenGroup = getUnclosedGroups(getTokensBeforeCaret(draft)).length > 0;
  return wrapTokens(draft, 0, hasOpenGroup ? [] : [OPEN_TOKEN], [CLOSE_TOKEN]);
}

function canCloseGroup(draft: Draft): boolean {
  return (
    isOperandEnd(getPreviousToken(draft)) &&
    getUnclosedGroups(getTokensBeforeCaret(draft)).length > 0 &&
    getUnclosedGroups(draft.tokens).length > 0
  );
}

function insertComma(draft: Draft): Draft {
  const innermostGroup = getUnclosedGroups(getTokensBeforeCaret(draft)).at(-1);
  const isAfterArgument =
    innermostGroup?.kind === 'function' && isOperandEnd(getPreviousToken(draft));
  return isAfterArgument ? insertTokens(draft, [COMMA_TOKEN]) : draft;
}

function insertInfixFunction(draft: Draft, name: string): Draft {
  const functionToken = createFunctionToken(name);
  if (!isOperandEnd(getPreviousToken(draft))) return insertTokens(draft, [functionToken]);
  return wrapTokens(draft, findOperandStart(draft), [functionToken], [COMMA_TOKEN]);
}

export function createValueToken(storedText: string): EditorToken {
  return { kind: 'value', text: toValueToken(storedText) };
}

/** Returns the edited draft, or the same draft when the input has no meaning at the caret. */
export function applyInput(draft: Draft, input: EditorInput): Draft {
  switch (input.type) {
    case 'digit':
      return insertDigit(draft, input.digit);
    case 'decimalPoint':
      return insertDecimalPoint(draft);
    case 'exponent':
      return insertExponent(draft);
    case 'operator':
      return insertOperator(draft, input.operator);
    case 'postfix':
      return insertPostfix(draft, input.operator);
    case 'reciprocal':
      return insertReciprocal(draft);
    case 'parenthesis': {
      const isClosing = input.side === 'close' || (input.side === 'auto' && canCloseGroup(draft));
      return isClosing ? insertClosingParenthesis(draft) : insertTokens(draft, [OPEN_TOKEN]);
    }
    case 'comma':
      return insertComma(draft);
    case 'function':
      return insertTokens(draft, [createFunctionToken(input.name)]);
    case 'infixFunction':
      return insertInfixFunction(draft, input.name);
    case 'value':
      return insertOperand(draft, [createValueToken(input.storedText)]);
    case 'source':
      return insertOperand(draft, toEditorTokens(input.source));
  }
}
