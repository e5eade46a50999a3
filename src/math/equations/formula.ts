import {
  FUNCTION_DEFINITIONS,
  parseExpression,
  toValueToken,
  type EngineError,
  type EvaluationContext,
  type ExpressionNode,
} from '../../engine';

export type FormulaError =
  | { code: 'engine'; error: EngineError }
  | { code: 'unknown_function'; name: string; suggestion: string | null }
  | { code: 'too_many_unknowns'; variableNames: string[] }
  | { code: 'missing_equals' | 'extra_equals' | 'no_unknown' | 'not_linear' };

type ParsedFormula = { ok: true; node: ExpressionNode } | { ok: false; error: FormulaError };

const FUNCTION_NAMES = FUNCTION_DEFINITIONS.map(({ name }) => name);
/** Shorter words before a parenthesis are products, as in xy(x + 1). */
const CALLED_WORD_PATTERN = /[a-z]{3,}\d?(?=\s*\()/gi;
const MULTI_LETTER_NAME_PATTERN = /[a-z][a-z0-9_]+/g;

function countSharedPrefix(left: string, right: string): number {
  let length = 0;
  while (length < left.length && left[length] === right[length]) length += 1;
  return length;
}

/** Suggests the function that shares the longest prefix with word: sin for sine, asin for arcsin. */
function suggestFunctionName(word: string): string | null {
  const spelling = word.replace(/^arc/, 'a');
  let suggestion: string | null = null;
  let bestLength = 1;
  for (const name of FUNCTION_NAMES) {
    const length = countSharedPrefix(spelling, name.toLowerCase());
    if (length > bestLength) [suggestion, bestLength] = [name, length];
  }
  return suggestion;
}

/** A function name may follow one letter or pi, as in xsin(x). */
function isKnownCall(word: string): boolean {
  const spellings = [word, word.slice(1), word.replace(/^pi/, '')];
  const isPiProduct = /^(pi[a-z]|[a-z]pi)$/.test(word);
  return isPiProduct || FUNCTION_NAMES.some((name) => spellings.includes(name.toLowerCase()));
}

/** Replaces each saved variable whose name has several letters with its value token. */
export function substituteLongNames(source: string, context: EvaluationContext): string {
  const savedValues = new Map(Object.entries(context.variables ?? {}));
  return source.replace(MULTI_LETTER_NAME_PATTERN, (name) => {
    const storedText = savedValues.get(name);
    return storedText === undefined ? name : toValueToken(storedText);
  });
}

/**
 * Parses source in which adjacent letters multiply. Saved variables with longer names are replaced
 * by their values first, and a misspelled function is reported before it could become a product.
 */
export function parseFormula(source: string, context: EvaluationContext): ParsedFormula {
  const substituted = substituteLongNames(source, context);

  const name = substituted
    .match(CALLED_WORD_PATTERN)
    ?.find((word) => !isKnownCall(word.toLowerCase()));
  if (name !== undefined) {
    const suggestion = suggestFunctionName(name.toLowerCase());
    return { ok: false, error: { code: 'unknown_function', name, suggestion } };
  }

  const parsed = parseExpression(substituted, { singleLetterVariables: true });
  return parsed.ok ? parsed : { ok: false, error: { code: 'engine', error: parsed.error } };
}

export function createDifferenceNode(left: ExpressionNode, right: ExpressionNode): ExpressionNode {
  return { type: 'binary', operation: 'subtract', left, right, span: left.span };
}

/** Parses `left = right` into the node left - right, whose roots solve the equation. */
export function parseEquation(source: string, context: EvaluationContext): ParsedFormula {
  const sides = source.split(/=+/);
  if (sides.length > 2) return { ok: false, error: { code: 'extra_equals' } };
  const left = parseFormula(sides[0], context);
  if (!left.ok) return left;
  if (sides.length === 1) return { ok: false, error: { code: 'missing_equals' } };
  const right = parseFormula(sides[1], context);
  return right.ok ? { ok: true, node: createDifferenceNode(left.node, right.node) } : right;
}

/** Keeps at most maxCount of variableNames as unknowns, if the others are saved variables. */
export function selectUnknowns(
  variableNames: string[],
  maxCount: number,
  context: EvaluationContext,
): string[] {
  if (variableNames.length <= maxCount) return variableNames;
  const savedNames = Object.keys(context.variables ?? {});
  const unsavedNames = variableNames.filter((name) => !savedNames.includes(name));
  if (unsavedNames.length > 0) return unsavedNames;
  return variableNames.includes('x') ? ['x'] : variableNames;
}
