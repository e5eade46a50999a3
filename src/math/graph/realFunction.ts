import {
  compileExpression,
  evaluateNodeToDoublePrecision,
  getExactRational,
  getSign,
  Rational,
  serializeValue,
  toDecimalText,
  type EngineError,
  type EvaluationContext,
  type EvaluationResult,
  type ExpressionNode,
} from '../../engine';
import type { Computation } from '../computation';
import type { FloatFunction } from './sampling';

/** A function of one variable, in doubles for speed and in the engine's arithmetic for certainty. */
export interface RealFunction {
  evaluate: FloatFunction;
  /**
   * log10|f(x)|, free of rounding noise and underflow. It is -Infinity where the engine cannot tell
   * f(x) from 0, and NaN outside the domain.
   */
  getLogMagnitude: (x: number) => number;
  isExactRoot: (x: number) => boolean;
}

type CompiledFunction =
  { ok: true; realFunction: RealFunction } | { ok: false; error: EngineError };

const LOG_DIGIT_COUNT = 15;
/** Unremarkable values of both signs and many sizes, at which only an identity is likely to hold. */
const IDENTITY_PROBES = [
  0.3719, -0.8263, 1.9137, -2.6491, 41.7083, -57.2357, 987654321012.3, -987654321012.3,
];

function calculateLogMagnitude(result: EvaluationResult): number {
  if (!result.ok) return result.error.code === 'precision_limit' ? -Infinity : NaN;
  if (getSign(result.value) === 0) return -Infinity;
  const [mantissa, exponent = '0'] = toDecimalText(result.value, LOG_DIGIT_COUNT).split('E');
  return Math.log10(Math.abs(Number(mantissa))) + Number(exponent);
}

export function createRealFunction(
  node: ExpressionNode,
  variableName: string,
  context: EvaluationContext,
): CompiledFunction {
  const compiled = compileExpression(node, variableName, context);
  if (!compiled.ok) return compiled;

  function evaluatePrecisely(x: number): EvaluationResult {
    const storedText = serializeValue(Rational.fromNumber(x));
    const variables = { ...context.variables, [variableName]: storedText };
    return evaluateNodeToDoublePrecision(node, { ...context, variables });
  }

  const realFunction: RealFunction = {
    evaluate: compiled.evaluate,
    getLogMagnitude: (x) => calculateLogMagnitude(evaluatePrecisely(x)),
    isExactRoot: (x) => {
      const result = evaluatePrecisely(x);
      return result.ok && getExactRational(result.value)?.isZero() === true;
    },
  };
  return { ok: true, realFunction };
}

/** Whether the function is 0 wherever it is defined, as sin(x)² + cos(x)² - 1 is. */
export function* isIdenticallyZero({
  evaluate,
  getLogMagnitude,
}: RealFunction): Computation<boolean> {
  const probes = IDENTITY_PROBES.filter((x) => Number.isFinite(evaluate(x)));
  for (const x of probes) {
    if (getLogMagnitude(x) !== -Infinity) return false;
    yield;
  }
  return probes.length > 1;
}
