import type { DecimalSeparator } from '../format/notation';
import type { FunctionDefinition } from '../functions/registry';
import { createInputFailure, type NormalizeResult } from './inputError';
import { isGroupedInteger, resolveSeparators } from './separators';

/** What the text visibly uses between arguments. A bare comma could also be inside a number. */
type ArgumentSeparator = 'semicolon' | 'spaced_comma' | 'bare_comma';

interface NumberContext {
  decimalSeparator: DecimalSeparator;
  argumentSeparator: ArgumentSeparator;
  /** The function that the innermost open parenthesis belongs to. */
  enclosingFunction?: FunctionDefinition;
}

export function findArgumentSeparator(text: string): ArgumentSeparator {
  if (text.includes(';')) return 'semicolon';
  return /,\s/.test(text) ? 'spaced_comma' : 'bare_comma';
}

function convertSingleNumber(text: string, decimalSeparator: DecimalSeparator): NormalizeResult {
  const source = resolveSeparators(text, decimalSeparator);
  if (source !== null) return { ok: true, source };
  return createInputFailure(text.includes(' ') ? 'ambiguous_space' : 'invalid_grouping', text);
}

function convertArguments(text: string): NormalizeResult {
  const invalidArgument = text.split(',').find((argument) => !/^\d*\.?\d*$/.test(argument));
  if (invalidArgument === undefined) return { ok: true, source: text };
  return createInputFailure('invalid_grouping', invalidArgument);
}

/** True when the commas of `text` are valid as grouping, or as the locale's decimal mark. */
function mayBeSingleNumber(text: string, decimalSeparator: DecimalSeparator): boolean {
  if (resolveSeparators(text, decimalSeparator) === null) return false;
  return decimalSeparator === ',' || (/,\d{3}/.test(text) && isGroupedInteger(text.split('.')[0]));
}

/** Converts a run of digits and separators, which in an argument list may hold several numbers. */
export function convertNumberText(text: string, context: NumberContext): NormalizeResult {
  const { decimalSeparator, argumentSeparator, enclosingFunction } = context;
  const { minArgumentCount = 1, maxArgumentCount = 1 } = enclosingFunction ?? {};
  if (maxArgumentCount === 1 || argumentSeparator === 'semicolon' || !text.includes(',')) {
    return convertSingleNumber(text, decimalSeparator);
  }
  if (!mayBeSingleNumber(text, decimalSeparator)) return convertArguments(text);
  if (argumentSeparator === 'spaced_comma') return convertSingleNumber(text, decimalSeparator);

  // `nCr(52,5)` needs two arguments, and `round(2,5)` in a decimal-comma locale needs only one.
  const hasZeroPaddedGroup = /,0\d/.test(text);
  if (minArgumentCount > 1 && !hasZeroPaddedGroup) return convertArguments(text);
  const isDecimalComma = decimalSeparator === ',' && /^\d*,\d+$/.test(text);
  if (isDecimalComma && maxArgumentCount === 2) return convertSingleNumber(text, decimalSeparator);
  return createInputFailure('ambiguous_separator', text);
}
