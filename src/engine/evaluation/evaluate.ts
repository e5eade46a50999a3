import { EngineException, toFailure } from '../errors';
import {
  DEFAULT_FORMAT_OPTIONS,
  isDisplayDetermined,
  type FormatOptions,
} from '../format/notation';
import { MAX_EXACT_BITS, STORED_DIGIT_COUNT } from '../limits';
import { decideSign } from '../numbers/arithmetic';
import { countReliableDigits } from '../numbers/ball';
import type { AngleUnit, Pass } from '../numbers/pass';
import {
  createApproximate,
  toBall,
  toValue,
  ZERO,
  type Numeric,
  type Value,
} from '../numbers/value';
import type { ExpressionNode } from '../syntax/ast';
import { parseExpression } from '../syntax/parser';
import { evaluateTree, type Scope } from './evaluateTree';
import type { EvaluationContext, EvaluationResult, Step } from './types';

/** How much work an evaluation may do. */
interface Strategy {
  precisions: readonly number[];
  maxExactBits: number;
  timeoutMs: number;
  /** When set, the digits that these options display are enough. */
  displayOptions?: FormatOptions;
}

const MAX_PRECISION = 500;

const FULL_STRATEGY: Strategy = {
  precisions: [64, 128, 256, MAX_PRECISION],
  maxExactBits: MAX_EXACT_BITS,
  timeoutMs: 5000,
};

const LIVE_STRATEGY: Strategy = { precisions: [28, 64], maxExactBits: 4096, timeoutMs: 80 };

const DOUBLE_DISPLAY_OPTIONS: FormatOptions = {
  ...DEFAULT_FORMAT_OPTIONS,
  notation: 'scientific',
  precision: 15,
};

const REQUIRED_DIGIT_COUNT = STORED_DIGIT_COUNT + 2;
/** A result cannot have more reliable digits than the stored values that it was computed from. */
const REQUIRED_DIGIT_COUNT_WITH_STORED_ERROR = 40;
/** Formatting shows reliable digits only, so the final pass accepts a shorter result. */
const REQUIRED_DIGIT_COUNT_IN_FINAL_PASS = 10;

function getRequiredDigitCount(pass: Pass): number {
  if (pass.isFinal) return REQUIRED_DIGIT_COUNT_IN_FINAL_PASS;
  return pass.hasStoredError ? REQUIRED_DIGIT_COUNT_WITH_STORED_ERROR : REQUIRED_DIGIT_COUNT;
}

/** Returns the value to report, or throws `precision_limit` when too few digits are reliable. */
function finalizeValue(value: Value, pass: Pass, { displayOptions }: Strategy): Value {
  const result = decideSign(value, pass) === 0 ? ZERO : value;
  if (result.kind === 'exact') {
    return pass.hasAssumedEquality ? createApproximate(toBall(result, pass.precision)) : result;
  }
  const isReliable =
    countReliableDigits(result.ball) >= getRequiredDigitCount(pass) ||
    (displayOptions !== undefined && isDisplayDetermined(result, displayOptions));
  if (!isReliable) throw new EngineException('precision_limit');
  return result;
}

function runPass(
  node: ExpressionNode,
  scope: Scope,
  strategy: Strategy,
  precision: number,
  deadlineMs: number,
): EvaluationResult {
  const pass: Pass = {
    angleUnit: scope.angleUnit,
    precision,
    maxExactBits: strategy.maxExactBits,
    isFinal: precision === MAX_PRECISION,
    deadlineMs,
    hasStoredError: false,
    hasAssumedEquality: false,
  };
  const steps: Step[] = [];
  try {
    const value = finalizeValue(evaluateTree(node, scope, pass, steps), pass, strategy);
    return { ok: true, value, steps };
  } catch (exception) {
    return toFailure(exception, node.span);
  }
}

function needsMorePrecision(result: EvaluationResult): boolean {
  return !result.ok && result.error.code === 'precision_limit';
}

function runPasses(node: ExpressionNode, scope: Scope, strategy: Strategy): EvaluationResult {
  const deadlineMs = Date.now() + strategy.timeoutMs;
  const { precisions } = strategy;
  let result = runPass(node, scope, strategy, precisions[0], deadlineMs);
  for (let index = 1; index < precisions.length && needsMorePrecision(result); index += 1) {
    result = runPass(node, scope, strategy, precisions[index], deadlineMs);
  }
  return result;
}

function evaluateSource(source: string, scope: Scope, strategy: Strategy): EvaluationResult {
  const parsed = parseExpression(source);
  return parsed.ok ? runPasses(parsed.node, scope, strategy) : parsed;
}

/** Returns an exact value, or one with 50 reliable digits. */
export function evaluateExpression(source: string, context: EvaluationContext): EvaluationResult {
  return evaluateSource(source, context, FULL_STRATEGY);
}

export function evaluateNode(node: ExpressionNode, context: EvaluationContext): EvaluationResult {
  return runPasses(node, context, FULL_STRATEGY);
}

/**
 * Computes only the digits that `displayOptions` show, so the value must not be stored. Returns
 * `precision_limit` rather than blocking the UI; evaluateExpression may still succeed.
 */
export function evaluateLive(
  source: string,
  context: EvaluationContext,
  displayOptions: FormatOptions,
): EvaluationResult {
  return evaluateSource(source, context, { ...LIVE_STRATEGY, displayOptions });
}

/**
 * Returns at least 15 significant digits at live precision. It has no timeout, so `precision_limit`
 * always means that the digits were undecided, and never that the device was busy.
 */
export function evaluateNodeToDoublePrecision(
  node: ExpressionNode,
  context: EvaluationContext,
): EvaluationResult {
  return runPasses(node, context, {
    ...LIVE_STRATEGY,
    timeoutMs: Infinity,
    displayOptions: DOUBLE_DISPLAY_OPTIONS,
  });
}

/** As evaluateExpression, but yields between passes. Resolves to null once `signal` aborts. */
export async function evaluateExpressionAsync(
  source: string,
  context: EvaluationContext,
  signal?: AbortSignal,
): Promise<EvaluationResult | null> {
  const parsed = parseExpression(source);
  if (!parsed.ok) return parsed;
  const deadlineMs = Date.now() + FULL_STRATEGY.timeoutMs;
  for (const precision of FULL_STRATEGY.precisions) {
    if (signal?.aborted) break;
    const result = runPass(parsed.node, context, FULL_STRATEGY, precision, deadlineMs);
    if (!needsMorePrecision(result) || precision === MAX_PRECISION) return result;
    await new Promise((resolve) => setTimeout(resolve, 0));
  }
  return null;
}

/** Evaluates a formula over named values: `evaluateFormula('root(b/a, n) - 1', { a, b, n })`. */
export function evaluateFormula(
  formula: string,
  operands: Readonly<Record<string, Numeric>>,
  angleUnit: AngleUnit = 'rad',
): EvaluationResult {
  const values = new Map(
    Object.entries(operands).map(([name, operand]) => [name.toLowerCase(), toValue(operand)]),
  );
  return evaluateSource(formula, { angleUnit, operands: values }, FULL_STRATEGY);
}
