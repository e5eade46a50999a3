import { evaluateExpression, Rational, serializeValue, type Numeric } from '../../engine';
import type { EquationOutcome, EquationRoot } from './equationSolution';
import { addCoefficients, createExactCoefficient, multiplyCoefficients } from './foldArithmetic';
import type { Polynomial } from './polynomial';

const MINUS_FOUR = createExactCoefficient(Rational.of(-4));

/** Returns center + sign × sqrt(radicand). The engine raises its precision where they cancel. */
function addSquareRoot(center: Rational, sign: '+' | '-', radicand: Rational): Numeric {
  const variables = { center: serializeValue(center), radicand: serializeValue(radicand) };
  const result = evaluateExpression(`center${sign}sqrt(radicand)`, { angleUnit: 'rad', variables });
  if (!result.ok) throw new RangeError(`${center} ${sign} sqrt(${radicand}): ${result.error.code}`);
  return result.value;
}

/** Solves ax + b = 0, given as [b, a]. */
export function solveLinear([b, a]: Polynomial): EquationOutcome {
  const root: EquationRoot = {
    real: b.value.negate().divide(a.value),
    imaginary: null,
    multiplicity: 1,
    isApproximate: !(a.isExact && b.isExact),
  };
  const method = { kind: 'linear', a: a.value, b: b.value } as const;
  return { status: 'solved', roots: [root], intervals: [], method };
}

function findQuadraticRoots(
  center: Rational,
  squaredOffset: Rational,
  isApproximate: boolean,
): EquationRoot[] {
  if (squaredOffset.isZero()) {
    return [{ real: center, imaginary: null, multiplicity: 2, isApproximate }];
  }
  return (['-', '+'] as const).map((sign) => {
    const parts =
      squaredOffset.sign() > 0
        ? { real: addSquareRoot(center, sign, squaredOffset), imaginary: null }
        : { real: center, imaginary: addSquareRoot(Rational.ZERO, sign, squaredOffset.negate()) };
    return { ...parts, multiplicity: 1, isApproximate };
  });
}

/** Solves ax² + bx + c = 0, given as [c, b, a]. */
export function solveQuadratic([c, b, a]: Polynomial): EquationOutcome {
  const discriminant = addCoefficients(
    multiplyCoefficients(b, b),
    multiplyCoefficients(MINUS_FOUR, multiplyCoefficients(a, c)),
  ).value;
  const twiceA = a.value.add(a.value);
  const center = b.value.negate().divide(twiceA);
  const squaredOffset = discriminant.divide(twiceA.pow(2));
  const isApproximate = !(a.isExact && b.isExact && c.isExact);
  return {
    status: 'solved',
    roots: findQuadraticRoots(center, squaredOffset, isApproximate),
    intervals: [],
    method: {
      kind: 'quadratic',
      a: a.value,
      b: b.value,
      c: c.value,
      discriminant,
      center,
      squaredOffset,
    },
  };
}
