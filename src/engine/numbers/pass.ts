import { EngineException } from '../errors';

export type AngleUnit = 'deg' | 'rad';

/**
 * The state of one evaluation of an expression at one precision. An operation that the precision
 * cannot support throws `precision_limit`, and the evaluator then runs the next pass.
 */
export interface Pass {
  readonly angleUnit: AngleUnit;
  /** Significant digits of each midpoint. */
  readonly precision: number;
  /** A larger numerator or denominator makes a value approximate. */
  readonly maxExactBits: number;
  /** Only the final pass may take a narrow ball that contains a boundary to equal it. */
  readonly isFinal: boolean;
  /** Compared with Date.now(). */
  readonly deadlineMs: number;
  /** True once an approximate stored value was read. More precision cannot reduce its error. */
  hasStoredError: boolean;
  /** True once a ball was taken to equal a boundary, which makes the result approximate. */
  hasAssumedEquality: boolean;
}

export function checkDeadline(pass: Pass): void {
  if (Date.now() > pass.deadlineMs) throw new EngineException('precision_limit');
}
