import type { Span } from '../errors';
import { deserializeValue, isStoredValue } from '../numbers/storedText';
import { tokenizeExpression, type SyntaxOptions, type Token } from '../syntax/tokenizer';
import { formatValue, groupDigits, MINUS_SIGN, toFractionText } from './formatValue';
import type { FormatOptions } from './notation';

type DisplayTokenKind =
  | 'number'
  | 'operator'
  | 'function'
  | 'constant'
  | 'variable'
  | 'value'
  | 'punctuation'
  | 'invalid';

export interface DisplayToken {
  kind: DisplayTokenKind;
  text: string;
  span: Span;
  /** True for a binary operator that takes a space on each side. */
  isSpaced: boolean;
}

const OPERATOR_SIGNS = new Map([
  ['-', MINUS_SIGN],
  ['*', '×'],
  ['/', '÷'],
]);

const OPERAND_END_KINDS = ['number', 'value', 'constant', 'variable', 'ans', 'postfix', 'close'];
const SUPERSCRIPT_DIGITS = '⁰¹²³⁴⁵⁶⁷⁸⁹';

export function toSuperscript(digits: string): string {
  return digits.replace(/\d/g, (digit) => SUPERSCRIPT_DIGITS[Number(digit)]);
}

function formatLiteral(text: string, options: FormatOptions): string {
  const integerPart = /^\d*/.exec(text)?.[0] ?? '';
  const suffix = text.slice(integerPart.length).replace('.', options.decimalSeparator);
  return groupDigits(integerPart, options.groupSeparator) + suffix.replace('-', MINUS_SIGN);
}

/** Prefers an exact form to a rounded decimal. */
function formatStoredValue(storedText: string, options: FormatOptions): string {
  const notation = options.notation === 'fixed' ? 'auto' : options.notation;
  const formatted = formatValue(deserializeValue(storedText), { ...options, notation });
  const { fraction, exactForm } = formatted;
  if (exactForm !== null) return exactForm.text;
  if (fraction === null || !formatted.isRounded || !storedText.includes('/')) return formatted.text;
  return toFractionText(fraction);
}

function describeToken(
  token: Token,
  source: string,
  options: FormatOptions,
): [DisplayTokenKind, string] {
  const { kind, text, span } = token;
  switch (kind) {
    case 'number':
      return [kind, formatLiteral(text, options)];
    case 'value':
      return isStoredValue(text) ? [kind, formatStoredValue(text, options)] : ['invalid', text];
    case 'function':
      return [kind, text === 'sqrt' ? '√' : source[span.start] === '∛' ? '∛' : text];
    case 'constant':
      return [kind, text === 'pi' ? 'π' : text];
    case 'ans':
      return ['variable', text];
    case 'operator':
      return [kind, OPERATOR_SIGNS.get(text) ?? text];
    case 'comma':
      return ['punctuation', options.decimalSeparator === ',' ? ';' : ','];
    case 'postfix':
    case 'open':
    case 'close':
      return ['punctuation', text];
    default:
      return [kind, text];
  }
}

/** Converts any source, complete or not, to the tokens that the user sees. */
export function getDisplayTokens(
  source: string,
  options: FormatOptions,
  syntaxOptions?: SyntaxOptions,
): DisplayToken[] {
  return tokenizeExpression(source, syntaxOptions).map((token, index, tokens) => {
    const [kind, text] = describeToken(token, source, options);
    const followsOperand = index > 0 && OPERAND_END_KINDS.includes(tokens[index - 1].kind);
    const isSpaced = kind === 'operator' && text !== '^' && followsOperand;
    return { kind, text, span: token.span, isSpaced };
  });
}

function isJuxtaposed(neighbor: DisplayToken | undefined): boolean {
  return neighbor?.kind === 'number' || neighbor?.kind === 'value';
}

/** Plain text has no token outline, so a value gets parentheses where it could be misread. */
function getInlineText(token: DisplayToken, previous?: DisplayToken, next?: DisplayToken): string {
  if (token.kind !== 'value') return token.text;
  if (isJuxtaposed(previous) || isJuxtaposed(next)) return `(${token.text})`;
  const isCompound = /^−|\/|\d[√π]/.test(token.text);
  const isDelimited =
    (previous === undefined || /^[(,;]$/.test(previous.text)) &&
    (next === undefined || /^[),;]$/.test(next.text));
  const isLeadingTerm = previous === undefined && next?.isSpaced && !token.text.includes('/');
  return !isCompound || isDelimited || isLeadingTerm ? token.text : `(${token.text})`;
}

function needsSpace(precedingText: string, previous: DisplayToken, text: string): boolean {
  if (previous.isSpaced || /^[,;]$/.test(previous.text)) return true;
  const followsName = previous.kind !== 'number' && previous.kind !== 'value';
  return /\w$/.test(precedingText) && (followsName ? /^\w/ : /^[\deE]/).test(text);
}

/** Converts `^2` to `²` where the exponent is a lone integer. */
function raiseExponents(text: string): string {
  return text.replace(
    /([^²³])\^(\d{1,3})(?![\d.,E^!%²³°]| \d)/g,
    (_match, baseEnd: string, digits: string) => baseEnd + toSuperscript(digits),
  );
}

/** Returns one line of text such as `120 + 3 × (8 − 2)² ÷ 4`, which normalizeInput reads back. */
export function formatExpression(
  source: string,
  options: FormatOptions,
  syntaxOptions?: SyntaxOptions,
): string {
  const tokens = getDisplayTokens(source, options, syntaxOptions);
  const texts = tokens.map((token, index) =>
    getInlineText(token, tokens[index - 1], tokens[index + 1]),
  );
  const spacedTexts = texts.map((text, index) => {
    const isSeparated =
      index > 0 &&
      (tokens[index].isSpaced || needsSpace(texts[index - 1], tokens[index - 1], text));
    return isSeparated ? ` ${text}` : text;
  });
  return raiseExponents(spacedTexts.join(''));
}
