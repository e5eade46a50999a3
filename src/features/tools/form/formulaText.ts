import { getErrorMessage } from '../../../components/numbers/errorMessages';
import {
  deserializeValue,
  type EvaluationContext,
  normalizeInput,
  toInputText,
  type Token,
  tokenizeExpression,
  toSuperscript,
} from '../../../engine';
import { type FormulaError, substituteLongNames } from '../../../math/equations/formula';

const SUBSCRIPT_DIGITS = '₀₁₂₃₄₅₆₇₈₉';
/** A word, with the digits that follow it without a sign. */
const WORD_PATTERN = /[a-z]\w*(?: +\d+)?/gi;
/** Copying x² from a web page often gives x2. An e starts the exponent of a number. */
const LETTER_WITH_DIGITS_PATTERN = /^[a-df-z] *\d+$/i;
const TRIGONOMETRY_PATTERN = /(sin|cos|tan|sec|csc|cot)(?!h)/i;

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
  // Unless x is named, the x in 3x−5 is read as a multiplication sign.
  const variableNames = ['x', ...Object.keys(variables)];
  const ambiguousWord = text
    .match(WORD_PATTERN)
    ?.find((word) => LETTER_WITH_DIGITS_PATTERN.test(word) && !variableNames.includes(word));
  if (ambiguousWord) {
    const [letter, digits] = [ambiguousWord[0], ambiguousWord.slice(1).trim()];
    return {
      ok: false,
      message: `Write “${ambiguousWord}” as ${letter}^${digits} or as ${digits}${letter}.`,
    };
  }
  const normalized = normalizeInput(text, { decimalSeparator: '.', variableNames });
  return normalized.ok ? normalized : { ok: false, message: getErrorMessage(normalized.error) };
}

function getStoredText(
  { kind, text }: Token,
  unknownNames: readonly string[],
  context: EvaluationContext,
): string | undefined {
  if (kind === 'value') return text;
  if (kind === 'ans') return context.ans ?? '0';
  return kind === 'variable' && !unknownNames.includes(text)
    ? context.variables?.[text]
    : undefined;
}

/** Writes the values of Ans and of saved variables into text, so that it means the same later. */
export function resolveFormulaText(
  text: string,
  unknownNames: readonly string[],
  context: EvaluationContext,
): string {
  const normalized = readFormulaSource(text, context);
  if (!normalized.ok) return text;
  const source = substituteLongNames(normalized.source, context);
  let resolved = source;
  // From the end, so that the remaining spans stay valid.
  for (const token of tokenizeExpression(source, { singleLetterVariables: true }).reverse()) {
    const storedText = getStoredText(token, unknownNames, context);
    if (storedText === undefined) continue;
    const valueText = toInputText(deserializeValue(storedText), '.');
    resolved = `${resolved.slice(0, token.span.start)}(${valueText})${resolved.slice(token.span.end)}`;
  }
  return resolved === source ? text : resolved;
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
