import type { Numeric, Rational } from '../../engine';
import type { FormulaError } from './formula';

export interface EquationRoot {
  real: Numeric;
  /** Null for a real root. */
  imaginary: Numeric | null;
  /** 2 for the double root of a quadratic; otherwise 1. */
  multiplicity: number;
  /** True when the root is numerical, or derives from rounded coefficients. */
  isApproximate: boolean;
}

/** ax + b = 0 */
export interface LinearMethod {
  kind: 'linear';
  a: Rational;
  b: Rational;
}

/** ax² + bx + c = 0, whose roots are center ± sqrt(squaredOffset). */
export interface QuadraticMethod {
  kind: 'quadratic';
  a: Rational;
  b: Rational;
  c: Rational;
  discriminant: Rational;
  center: Rational;
  squaredOffset: Rational;
}

/** A search from -searchLimit to searchLimit. */
export interface NumericMethod {
  kind: 'numeric';
  searchLimit: number;
}

/** The unknown cancels out. */
interface ConstantMethod {
  kind: 'constant';
  /** Whether the equation divides by an expression of the unknown. */
  hasDivisor: boolean;
}

export interface SolutionInterval {
  start: number;
  end: number;
}

export type EquationOutcome =
  | {
      status: 'solved';
      /** Ascending by real part, then by imaginary part. */
      roots: EquationRoot[];
      /** Ranges in which every value is a solution, as in abs(x) = x. */
      intervals: SolutionInterval[];
      method: LinearMethod | QuadraticMethod | NumericMethod;
    }
  | { status: 'no_solution' | 'all_values'; method: ConstantMethod | NumericMethod }
  | { status: 'too_many_roots'; method: NumericMethod };

export type EquationSolution =
  | (EquationOutcome & { variableName: string; evaluate: (x: number) => number })
  | { status: 'invalid'; error: FormulaError };
