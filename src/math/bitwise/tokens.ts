import {
  formatInt64,
  parseInt64,
  type BinaryOperation,
  type Int64Failure,
  type Int64Result,
  type NumberBase,
} from './int64';

export type BitwiseToken =
  | { kind: 'number'; value: bigint }
  | { kind: 'operator'; operation: BinaryOperation }
  | { kind: 'not' | 'open' | 'close' };

export type TokenizeResult = { ok: true; tokens: BitwiseToken[] } | Int64Failure;

/** Room for the most tokens that an expression may have, each of 64 binary digits. */
const MAX_BITWISE_SOURCE_LENGTH = 16_000;

/** The first spelling of each operation is the one that is displayed and stored. */
const OPERATOR_SPELLINGS: Record<BinaryOperation, string[]> = {
  add: ['+'],
  subtract: ['−', '-'],
  multiply: ['×', '*'],
  divide: ['÷', '/'],
  mod: ['mod', '%'],
  and: ['AND', '&'],
  or: ['OR', '|'],
  xor: ['XOR', '^'],
  shift_left: ['<<'],
  shift_right_arithmetic: ['>>'],
  shift_right_logical: ['>>>'],
};

const SYMBOL_TOKENS = new Map<string, BitwiseToken>([
  ['NOT', { kind: 'not' }],
  ['~', { kind: 'not' }],
  ['(', { kind: 'open' }],
  [')', { kind: 'close' }],
  ...Object.entries(OPERATOR_SPELLINGS).flatMap(([operation, spellings]) =>
    spellings.map((spelling): [string, BitwiseToken] => [
      spelling.toUpperCase(),
      { kind: 'operator', operation: operation as BinaryOperation },
    ]),
  ),
]);

const PREFIX_BASES: Record<string, NumberBase> = { '0X': 16, '#': 16, '0B': 2, '0O': 8 };
const LEXEME_PATTERN = /#?[0-9A-Z][0-9A-Z_,.'’]*|>>>|>>|<<|\S/g;
const GROUPED_DECIMAL_PATTERN = /^\d{1,3}([,.'’]\d{3})+$/;

/** Whether tokens end with a complete operand, so that a binary operator may follow. */
export function endsWithOperand(tokens: readonly BitwiseToken[]): boolean {
  const lastKind = tokens[tokens.length - 1]?.kind;
  return lastKind === 'number' || lastKind === 'close';
}

/** Accepts a base prefix and digit grouping, as source code and spreadsheets write them. */
function parseLiteral(literal: string, sign: string, defaultBase: NumberBase): Int64Result {
  // 0B11 is a valid hexadecimal number, so 0B is a prefix only in the other bases.
  const prefix = literal.match(defaultBase === 16 ? /^(0X|0O|#)/ : /^(0X|0O|0B|#)/)?.[0] ?? '';
  const base = PREFIX_BASES[prefix] ?? defaultBase;
  const body = literal.slice(prefix.length);
  const isGroupedDecimal = base === 10 && GROUPED_DECIMAL_PATTERN.test(body);
  return parseInt64(sign + body.replace(isGroupedDecimal ? /\D/g : /[_'’]/g, ''), base);
}

function isLiteral(lexeme: string | undefined): lexeme is string {
  return lexeme !== undefined && !SYMBOL_TOKENS.has(lexeme);
}

/** Splits source into tokens. Digit groups that only spaces separate form one number. */
export function tokenizeBitwiseExpression(source: string, base: NumberBase): TokenizeResult {
  if (source.length > MAX_BITWISE_SOURCE_LENGTH) return { ok: false, code: 'too_long' };
  const lexemes = source.toUpperCase().replace(/[−–—]/g, '-').match(LEXEME_PATTERN) ?? [];
  const tokens: BitwiseToken[] = [];
  let index = 0;
  while (index < lexemes.length) {
    // A sign belongs to its literal, because the magnitude of -2^63 is out of range on its own.
    const hasSign =
      lexemes[index] === '-' && !endsWithOperand(tokens) && isLiteral(lexemes[index + 1]);
    const symbolToken = SYMBOL_TOKENS.get(lexemes[index]);
    if (symbolToken && !hasSign) {
      tokens.push(symbolToken);
      index += 1;
      continue;
    }

    if (hasSign) index += 1;
    let literal = '';
    while (isLiteral(lexemes[index])) literal += lexemes[index++];
    const parsed = parseLiteral(literal, hasSign ? '-' : '', base);
    if (!parsed.ok) return parsed;
    tokens.push({ kind: 'number', value: parsed.value });
  }
  return { ok: true, tokens };
}

function formatToken(token: BitwiseToken, formatValue: (value: bigint) => string): string {
  switch (token.kind) {
    case 'number':
      return formatValue(token.value);
    case 'operator':
      return OPERATOR_SPELLINGS[token.operation][0];
    case 'not':
      return 'NOT';
    case 'open':
      return '(';
    case 'close':
      return ')';
  }
}

/** With the default formatValue, tokenizeBitwiseExpression reads the text back in the same base. */
export function formatBitwiseExpression(
  tokens: readonly BitwiseToken[],
  base: NumberBase,
  formatValue = (value: bigint): string => formatInt64(value, base),
): string {
  const text = tokens.map((token) => formatToken(token, formatValue)).join(' ');
  return text.replace(/\( /g, '(').replace(/ \)/g, ')');
}
