import type { Failure } from '../errors';
import type { AngleUnit } from '../numbers/pass';
import type { Value } from '../numbers/value';
import type { BinaryOperation, UnaryOperation } from '../syntax/ast';

export interface EvaluationContext {
  angleUnit: AngleUnit;
  /** Stored text by variable name. */
  variables?: Readonly<Record<string, string>>;
  /** Stored text. Ans is 0 before the first result. */
  ans?: string | null;
}

export type StepOperation = UnaryOperation | BinaryOperation | 'function';

export interface Step {
  operation: StepOperation;
  functionName?: string;
  /** For `147 + 10%`, 147 and 10. */
  operands: Value[];
  result: Value;
  /** True when the operation is the whole of a parenthesized group. */
  isParenthesized: boolean;
}

export type EvaluationResult = { ok: true; value: Value; steps: Step[] } | Failure;
