import Decimal from 'decimal.js';

import {
  evaluateExpression,
  toDecimalText,
  type AngleUnit,
  type EngineErrorCode,
} from '../../src/engine';

export interface EngineCase {
  id: string;
  kind: string;
  expression: string;
  angleUnit: AngleUnit;
  /** At least 30 significant digits, unless the value is shorter. */
  expected?: string;
  expectedError?: string;
}

export type CaseOutput = { id: string; value: string } | { id: string; error: string };

const SIGNIFICANT_DIGITS = 30;

/** Case files name five error classes; the engine's other codes refine them. */
const ERROR_CLASSES: Partial<Record<EngineErrorCode, string>> = {
  unknown_name: 'syntax',
  argument_count: 'syntax',
  too_small: 'too_large',
  too_long: 'too_large',
  too_deep: 'too_large',
};

export function evaluateCase({ id, expression, angleUnit }: EngineCase): CaseOutput {
  const result = evaluateExpression(expression, { angleUnit });
  if (result.ok) return { id, value: toDecimalText(result.value, SIGNIFICANT_DIGITS) };
  return { id, error: ERROR_CLASSES[result.error.code] ?? result.error.code };
}

/** True when the error class, or all 30 digits, equal the expectation. */
export function isExpectedOutput(engineCase: EngineCase, output: CaseOutput): boolean {
  if ('error' in output) return output.error === engineCase.expectedError;
  if (engineCase.expected === undefined) return false;
  return new Decimal(engineCase.expected).toSignificantDigits(SIGNIFICANT_DIGITS).eq(output.value);
}
