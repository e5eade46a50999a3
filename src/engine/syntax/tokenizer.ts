import type { Span } from '../errors';
import { resolveName, resolveSingleLetterName } from './names';

export type TokenKind =
  | 'number'
  | 'value'
  | 'function'
  | 'constant'
  | 'variable'
  | 'ans'
  | 'operator'
  | 'postfix'
  | 'open'
  | 'close'
  | 'comma'
  | 'invalid';

export interface Token {
  kind: TokenKind;
  /** The canonical spelling: `*` for ×, `pi` for π, `sqrt` for √, a value without its braces. */
  text: string;
  span: Span;
}

export interface SyntaxOptions {
  /** Reads `xy` as x times y, and `xsinx` as x times sin x. */
  singleLetterVariables?: boolean;
}

// An upper-case E with no digits yet belongs to the number, which is then incomplete.
const NUMBER_PATTERN = /(?:\d+\.?\d*|\.\d*)(?:[Ee][+\-−]?\d+|E(?![A-Za-z])[+\-−]?)?/y;
// In `log25` and `log10.5`, the digits are the argument and not part of the name log2 or log10.
const WORD_PATTERN = /log(?=(?:2|10)\.?\d)|[a-z]\w*/iy;
const VALUE_PATTERN = /\{[^{}]*\}/y;
const WHITESPACE_PATTERN = /\s/;

const SYMBOLS = new Map<string, [TokenKind, string]>([
  ['+', ['operator', '+']],
  ['-', ['operator', '-']],
  ['−', ['operator', '-']],
  ['*', ['operator', '*']],
  ['×', ['operator', '*']],
  ['/', ['operator', '/']],
  ['÷', ['operator', '/']],
  ['^', ['operator', '^']],
  ['!', ['postfix', '!']],
  ['%', ['postfix', '%']],
  ['²', ['postfix', '²']],
  ['³', ['postfix', '³']],
  ['°', ['postfix', '°']],
  ['(', ['open', '(']],
  [')', ['close', ')']],
  [',', ['comma', ',']],
  ['π', ['constant', 'pi']],
  ['√', ['function', 'sqrt']],
  ['∛', ['function', 'cbrt']],
]);

function matchAt(pattern: RegExp, source: string, index: number): string | undefined {
  pattern.lastIndex = index;
  return pattern.exec(source)?.[0];
}

function createToken(kind: TokenKind, text: string, start: number, length: number): Token {
  return { kind, text, span: { start, end: start + length } };
}

/** Returns null for whitespace. */
function readToken(source: string, index: number, options: SyntaxOptions): Token | null {
  const symbol = SYMBOLS.get(source[index]);
  if (symbol !== undefined) return createToken(symbol[0], symbol[1], index, 1);

  const number = matchAt(NUMBER_PATTERN, source, index);
  if (number !== undefined) {
    return createToken('number', number.replace('−', '-').toUpperCase(), index, number.length);
  }
  const word = matchAt(WORD_PATTERN, source, index)?.toLowerCase();
  if (word !== undefined) {
    const name = options.singleLetterVariables ? resolveSingleLetterName(word) : resolveName(word);
    return createToken(name.kind, name.text, index, name.length);
  }
  const value = matchAt(VALUE_PATTERN, source, index);
  if (value !== undefined) return createToken('value', value.slice(1, -1), index, value.length);

  const [character] = source.slice(index, index + 2);
  if (WHITESPACE_PATTERN.test(character)) return null;
  return createToken('invalid', character, index, character.length);
}

/** Accepts any text: a character outside the grammar becomes an `invalid` token. */
export function tokenizeExpression(source: string, options: SyntaxOptions = {}): Token[] {
  const tokens: Token[] = [];
  let index = 0;
  while (index < source.length) {
    const token = readToken(source, index, options);
    if (token !== null) tokens.push(token);
    index = token === null ? index + 1 : token.span.end;
  }
  return tokens;
}

/** Returns the length that the expression limit applies to: a stored value counts as 1. */
export function measureExpressionLength(source: string): number {
  return source.includes('{') ? source.replace(/\{[^{}]*\}/g, '0').length : source.length;
}
