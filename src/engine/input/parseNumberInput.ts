import { evaluateExpression } from '../evaluation/evaluate';
import type { EvaluationContext } from '../evaluation/types';
import type { DecimalSeparator } from '../format/notation';
import { MAX_FIELD_EXPONENT } from '../limits';
import { toRational } from '../numbers/digits';
import { Rational } from '../numbers/rational';
import { createExact, estimateLog10, getSign, type Value } from '../numbers/value';
import { createInputFailure, type InputFailure } from './inputError';
import { normalizeInput } from './normalizeInput';

interface NumberInputOptions {
  decimalSeparator: DecimalSeparator;
  /** In a rate field, `6 %` is 6. */
  isPercentField?: boolean;
  context?: EvaluationContext;
}

type NumberInputResult = { ok: true; value: Value; rational: Rational } | InputFailure;

const DEFAULT_CONTEXT: EvaluationContext = { angleUnit: 'deg' };

/** Matches a number that reads the same in every locale and needs no normalization. */
export function isPlainNumber(text: string, decimalSeparator: DecimalSeparator): boolean {
  return (decimalSeparator === '.' ? /^-?\d{1,30}(?:\.\d{1,30})?$/ : /^-?\d{1,30}$/).test(text);
}

/** Reads the text of a number field, which may be an expression. */
export function parseNumberInput(text: string, options: NumberInputOptions): NumberInputResult {
  const { decimalSeparator, isPercentField, context = DEFAULT_CONTEXT } = options;
  if (isPlainNumber(text, decimalSeparator)) {
    const rational = Rational.parse(text);
    return { ok: true, value: createExact(rational), rational };
  }

  const variableNames = Object.keys(context.variables ?? {});
  const normalized = normalizeInput(text, { decimalSeparator, variableNames });
  if (!normalized.ok) return normalized;
  const source = isPercentField ? normalized.source.replace(/%/g, '') : normalized.source;
  const result = evaluateExpression(source, context);
  if (!result.ok) {
    const { code, span } = result.error;
    return createInputFailure(code, source.slice(span.start, span.end));
  }

  const { value } = result;
  const logMagnitude = getSign(value) === 0 ? 0 : estimateLog10(value);
  if (Math.abs(Math.trunc(logMagnitude)) > MAX_FIELD_EXPONENT) {
    return createInputFailure(logMagnitude > 0 ? 'too_large' : 'too_small', source);
  }
  return { ok: true, value, rational: toRational(value) };
}
