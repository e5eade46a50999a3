import type { DecimalSeparator } from '../format/notation';
import { findFunction, type FunctionDefinition } from '../functions/registry';
import { MAX_EXPRESSION_LENGTH } from '../limits';
import { normalizeCharacters } from './characters';
import { createInputFailure, type NormalizeResult } from './inputError';
import { convertNumberText, findArgumentSeparator } from './numberText';

interface InputOptions {
  decimalSeparator: DecimalSeparator;
  /** The defined variables. When these lack `x`, an x before `(` or `-` also multiplies. */
  variableNames?: readonly string[];
}

/** Grouping and spaces are removed, so longer text can still fit the expression limit. */
const MAX_TEXT_LENGTH = 2 * MAX_EXPRESSION_LENGTH;

// A number with its separators and exponent, an x or a word, or one other character.
const LEXEME_PATTERN =
  /([.,]?\d(?:[\d.,']*\d| \d{3}(?!\d)(?:[\d.,]*\d)?)*\.?)([eE][+-]?\d+)?|[xX](?=\d)|[A-Za-z]\w*|\s+|[^]/g;
const OPERAND_END_PATTERN = /[\w)%²³!°π]$/;
/** After an operand, `mod (` starts a group and not an argument list. */
const INFIX_MOD_PATTERN = /[\w)%²³!°π] ?mod ?$/i;
const MIXED_NUMBER_PATTERN = /(^|[^\w.,'])(\d+) +([1-9]\d?)\/(\d+)(?![\w.]|,\d)/g;

function isMultiplicationWord(
  word: string,
  previousLexeme: string,
  followingText: string,
  options: InputOptions,
): boolean {
  if (word.toLowerCase() === 'of') return previousLexeme === '%';
  if (word.toLowerCase() !== 'x' || !/^[\d.]|^[)%²³]$/.test(previousLexeme)) return false;
  const isHexadecimalPrefix = previousLexeme === '0' && /^\d/.test(followingText);
  if (isHexadecimalPrefix) return false;
  const isXUndefined = options.variableNames?.includes('x') === false;
  return (isXUndefined ? /^\s*[\d.(√π-]/ : /^\s*\.?\d/).test(followingText);
}

function convertLexemes(text: string, options: InputOptions): NormalizeResult {
  const { decimalSeparator } = options;
  const argumentSeparator = findArgumentSeparator(text);
  // One entry for each open parenthesis: the function that it belongs to, if any.
  const openCalls: (FunctionDefinition | undefined)[] = [];
  let source = '';
  let previousLexeme = '';

  for (const match of text.matchAll(LEXEME_PATTERN)) {
    const [lexeme, numberText, exponentText = ''] = match;
    if (/^\s/.test(lexeme)) {
      source += ' ';
      continue;
    }
    if (numberText === undefined) {
      if (lexeme === '(') {
        openCalls.push(INFIX_MOD_PATTERN.test(source) ? undefined : findFunction(previousLexeme));
      }
      if (lexeme === ')') openCalls.pop();
      const followingText = text.slice(match.index + lexeme.length);
      const isMultiplication = isMultiplicationWord(lexeme, previousLexeme, followingText, options);
      source += isMultiplication ? '*' : lexeme.replace(';', ',');
    } else {
      const startsWithSeparator =
        lexeme.startsWith(',') && OPERAND_END_PATTERN.test(previousLexeme);
      if (!startsWithSeparator && /^[.,]?\d/.test(previousLexeme)) {
        return createInputFailure('ambiguous_space', `${previousLexeme} ${lexeme}`);
      }
      const converted = convertNumberText(startsWithSeparator ? numberText.slice(1) : numberText, {
        decimalSeparator,
        argumentSeparator,
        enclosingFunction: openCalls[openCalls.length - 1],
      });
      if (!converted.ok) return converted;
      source += (startsWithSeparator ? ',' : '') + converted.source + exponentText.toUpperCase();
    }
    previousLexeme = lexeme;
  }
  return { ok: true, source };
}

function convertMixedNumber(
  match: string,
  prefix: string,
  wholePart: string,
  numerator: string,
  denominator: string,
): string {
  const isProperFraction = Number(numerator) < Number(denominator);
  return isProperFraction ? `${prefix}(${wholePart}+${numerator}/${denominator})` : match;
}

/** Converts text as people type or paste it to source. The parser checks the grammar. */
export function normalizeInput(text: string, options: InputOptions): NormalizeResult {
  if (text.length > MAX_TEXT_LENGTH) return createInputFailure('too_long');
  const cleanText = normalizeCharacters(text)
    .trim()
    .replace(/^[=≈]\s*|\s*=$/g, '')
    .replace(/^(-?\d+),$/, '$1') // A decimal comma whose digits are still to be typed.
    .replace(MIXED_NUMBER_PATTERN, convertMixedNumber);
  if (cleanText === '') return createInputFailure('empty');

  const converted = convertLexemes(cleanText, options);
  if (!converted.ok) return converted;
  // A space is significant only between words, digits and the constant e.
  const source = converted.source.replace(/ (?![\w.])/g, '').replace(/([^\w.]) /g, '$1');
  return source.length > MAX_EXPRESSION_LENGTH
    ? createInputFailure('too_long')
    : { ok: true, source };
}
