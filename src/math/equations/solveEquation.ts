import { collectVariableNames, type EvaluationContext } from '../../engine';
import type { Computation } from '../computation';
import { createRealFunction } from '../graph/realFunction';
import type { EquationOutcome, EquationSolution } from './equationSolution';
import { foldArithmetic } from './foldArithmetic';
import { parseEquation, selectUnknowns } from './formula';
import {
  RATIONAL_FUNCTION_ALGEBRA,
  removeExtraneousRoots,
  type RationalFunction,
} from './polynomial';
import { solveNumerically } from './solveNumerically';
import { solveLinear, solveQuadratic } from './solvePolynomial';

/** Returns null when the degree is above 2. */
function solveExactly(rationalFunction: RationalFunction): EquationOutcome | null {
  const polynomial = removeExtraneousRoots(rationalFunction);
  if (!polynomial) return null;
  const method = { kind: 'constant', hasDivisor: rationalFunction.divisors.length > 0 } as const;
  switch (polynomial.length) {
    case 0:
      return { status: 'all_values', method };
    case 1:
      return { status: 'no_solution', method };
    case 2:
      return solveLinear(polynomial);
    case 3:
      return solveQuadratic(polynomial);
    default:
      return null;
  }
}

/**
 * Solves source, an equation in one unknown. An equation that reduces to degree 2 or less once its
 * denominators are cleared is solved exactly; any other is solved numerically.
 */
export function* solveEquation(
  source: string,
  context: EvaluationContext,
): Computation<EquationSolution> {
  const parsed = parseEquation(source, context);
  if (!parsed.ok) return { status: 'invalid', error: parsed.error };
  const variableNames = selectUnknowns(collectVariableNames(parsed.node), 1, context);
  if (variableNames.length === 0) return { status: 'invalid', error: { code: 'no_unknown' } };
  if (variableNames.length > 1) {
    return { status: 'invalid', error: { code: 'too_many_unknowns', variableNames } };
  }

  const [variableName] = variableNames;
  const folded = foldArithmetic(parsed.node, RATIONAL_FUNCTION_ALGEBRA, variableNames, context);
  if (!folded.ok) return { status: 'invalid', error: { code: 'engine', error: folded.error } };
  const compiled = createRealFunction(parsed.node, variableName, context);
  if (!compiled.ok) return { status: 'invalid', error: { code: 'engine', error: compiled.error } };

  const { realFunction } = compiled;
  const outcome =
    (folded.term && solveExactly(folded.term)) ?? (yield* solveNumerically(realFunction));
  return { ...outcome, variableName, evaluate: realFunction.evaluate };
}
