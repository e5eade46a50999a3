import type { DecimalSeparator } from '../format/notation';
import { findFunction, type FunctionDefinition } from '../functions/registry';
import { MAX_EXPRESSION_LENGTH } from '../limits';
import { normalizeCharacters } from './characters';
import { createInputFailure, type InputFailure } from './inputError';
import { resolveSeparators } from './separators';

export interface InputOptions {
  decimalSeparator: DecimalSeparator;
  /** The defined variables. When these lack `x`, an x before `(` or `-` also multiplies. */
  variableNames?: readonly string[];
}

export type NormalizeResult = { ok: true; source: string } | InputFailure;

/** Grouping and spaces are removed, so longer text can still fit the expression limit. */
const MAX_TEXT_LENGTH = 2 * MAX_EXPRESSION_LENGTH;

// A number with its separators and exponent, an x or a word, or one other character.
const LEXEME_PATTERN =
  /([.,]?\d(?:[\d.,']*\d| \d{3}(?!\d)(?:[\d.,]*\d)?)*\.?)([eE][+-]?\d+)?|[xX](?=\d)|[A-Za-z]\w*|\s+|[^]/g;
const MIXED_NUMBER_PATTERN = /(^|[^\w.,'])(\d+) +([1-9]\d?)\/(\d+)(?![\w.]|,\d)/g;

/** The function whose argument list is the innermost open parenthesis, if it takes commas. */
type ArgumentList = FunctionDefinition | undefined;

function findArgumentList(precedingLexeme: string): ArgumentList {
  const definition = findFunction(precedingLexeme);
  return definition !== undefined && definition.maxArgumentCount > 1 ? definition : undefined;
}

function convertNumber(text: string, decimalSeparator: DecimalSeparator): NormalizeResult {
  const source = resolveSeparators(text, decimalSeparator);
  if (source !== null) return { ok: true, source };
  return createInputFailure(text.includes(' ') ? 'ambiguous_space' : 'invalid_grouping', text);
}

/** Converts digits and commas in an argument list, where a comma may separate arguments. */
function convertArguments(
  text: string,
  definition: FunctionDefinition,
  decimalSeparator: DecimalSeparator,
): NormalizeResult {
  const parts = text.split(',');
  const singleNumber = resolveSeparators(text, decimalSeparator);
  const hasGrouping = /^[1-9][\d,]*,\d{3}(?:\.\d*)?$/.test(text);
  if (singleNumber !== null && (decimalSeparator === ',' || hasGrouping)) {
    const isDecimalComma = decimalSeparator === ',' && /^\d*,\d+$/.test(text);
    const hasOptionalArgument =
      definition.minArgumentCount === 1 && definition.maxArgumentCount === 2;
    if (isDecimalComma && hasOptionalArgument) return { ok: true, source: singleNumber };

    const needsTwoArguments = !hasOptionalArgument && !/^0\d/.test(parts[1]) && parts.length === 2;
    const isPair =
      needsTwoArguments && (definition.minArgumentCount === 2 || isPairFunction(definition));
    if (!isPair) return createInputFailure('ambiguous_separator', text);
  }
  const invalidPart = parts.find((part) => !/^\d*\.?\d*$/.test(part));
  if (invalidPart !== undefined) return createInputFailure('invalid_grouping', invalidPart);
  return { ok: true, source: text };
}

/** gcd and lcm accept one argument, but nobody means that by `gcd(12,144)`. */
function isPairFunction({ name }: FunctionDefinition): boolean {
  return name === 'gcd' || name === 'lcm';
}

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
  // A semicolon or a spaced comma separates the arguments, so other commas are inside numbers.
  const hasExplicitSeparators = /;|,\s/.test(text);
  const argumentLists: ArgumentList[] = [];
  let source = '';
  let previousLexeme = '';

  for (const match of text.matchAll(LEXEME_PATTERN)) {
    const [lexeme, numberText, exponentText = ''] = match;
    const argumentList = argumentLists[argumentLists.length - 1];
    const followsOperand = /[\w)%²³!°π]$/.test(previousLexeme);

    if (numberText !== undefined) {
      if (/^[.,]?\d/.test(previousLexeme)) {
        return createInputFailure('ambiguous_space', `${previousLexeme} ${lexeme}`);
      }
      const startsWithSeparator = numberText.startsWith(',') && followsOperand;
      const digits = startsWithSeparator ? numberText.slice(1) : numberText;
      const converted =
        argumentList !== undefined && digits.includes(',') && !hasExplicitSeparators
          ? convertArguments(digits, argumentList, decimalSeparator)
          : convertNumber(digits, decimalSeparator);
      if (!converted.ok) return converted;
      source += (startsWithSeparator ? ',' : '') + converted.source + exponentText.toUpperCase();
    } else if (/^\s/.test(lexeme)) {
      source += ' ';
      continue;
    } else {
      if (lexeme === '(') argumentLists.push(findArgumentList(previousLexeme));
      if (lexeme === ')') argumentLists.pop();
      const followingText = text.slice(match.index + lexeme.length);
      const isMultiplication = isMultiplicationWord(lexeme, previousLexeme, followingText, options);
      source += isMultiplication ? '*' : lexeme.replace(';', ',');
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
