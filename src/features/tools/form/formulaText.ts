import { getErrorMessage } from '../../../components/numbers/errorMessages';
import { type EvaluationContext, normalizeInput } from '../../../engine';
import type { FormulaError } from '../../../math/equations/formula';

const SUPERSCRIPT_DIGITS = '⁰¹²³⁴⁵⁶⁷⁸⁹';
const SUBSCRIPT_DIGITS = '₀₁₂₃₄₅₆₇₈₉';
const TRIGONOMETRY_PATTERN = /(sin|cos|tan|sec|csc|cot)(?!h)/i;

export function toSuperscript(digits: string): string {
  return digits.replace(/\d/g, (digit) => SUPERSCRIPT_DIGITS[Number(digit)]);
}

export function toSubscript(digits: string): string {
  return digits.replace(/\d/g, (digit) => SUBSCRIPT_DIGITS[Number(digit)]);
}

/** Whether the value of text depends on the angle unit. */
export function usesTrigonometry(text: string): boolean {
  return TRIGONOMETRY_PATTERN.test(text);
}

/** Sets typed text with true signs, even spacing and raised exponents: x^2-5x gives x² − 5x. */
export function typesetFormula(text: string): string {
  return text
    .trim()
    .replace(/[-–—]/g, '−')
    .replace(/\*\*/g, '^')
    .replace(/\*/g, '×')
    .replace(/\//g, '÷')
    .replace(/\^(\d+)(?![\d.,^])/g, (_match, digits: string) => toSuperscript(digits))
    .replace(/(^|[^a-z_])pi(?![a-z_])/gi, '$1π')
    .replace(/(^|[^a-z_])sqrt(?=\()/gi, '$1√')
    .replace(/(\d[eE][+−]\d)|([^\s+−×÷=^(,;])\s*([+−×÷=])\s*/g, (match, exponent, left, sign) =>
      exponent ? match : `${left} ${sign} `,
    );
}

/** Converts the text of a formula field to engine source. */
export function readFormulaSource(
  text: string,
  { variables = {} }: EvaluationContext,
): { ok: true; source: string } | { ok: false; message: string } {
  const variableNames = Object.keys(variables);
  const normalized = normalizeInput(text, { decimalSeparator: '.', variableNames });
  return normalized.ok ? normalized : { ok: false, message: getErrorMessage(normalized.error) };
}

export function getFormulaErrorMessage(error: FormulaError): string {
  switch (error.code) {
    case 'engine':
      return error.error.code === 'incomplete'
        ? 'This isn’t finished yet.'
        : `${getErrorMessage(error.error)}.`;
    case 'unknown_function': {
      const hint = error.suggestion ? ` Did you mean ${error.suggestion}?` : '';
      return `“${error.name}” isn’t a function.${hint}`;
    }
    case 'too_many_unknowns':
      return `Use one unknown, not ${error.variableNames.join(' and ')}, or choose Simultaneous.`;
    case 'missing_equals':
      return 'Add an equals sign, as in 2x + 1 = 7.';
    case 'extra_equals':
      return 'Use only one equals sign.';
    case 'no_unknown':
      return 'Include a letter to solve for, such as x.';
    case 'not_linear':
      return 'Use linear terms such as 3x, without powers or products of unknowns.';
  }
}
