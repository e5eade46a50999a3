export const WORD_BIT_COUNT = 64;

export type NumberBase = 2 | 8 | 10 | 16;

export type BinaryOperation =
  | 'add'
  | 'subtract'
  | 'multiply'
  | 'divide'
  | 'mod'
  | 'and'
  | 'or'
  | 'xor'
  | 'shift_left'
  | 'shift_right_arithmetic'
  | 'shift_right_logical';

type Int64ErrorCode =
  | 'invalid_digit'
  | 'out_of_range'
  | 'division_by_zero'
  | 'negative_shift'
  | 'incomplete'
  | 'syntax_error'
  | 'too_long';

export type Int64Failure = { ok: false; code: Int64ErrorCode; text?: string };
export type Int64Result = { ok: true; value: bigint } | Int64Failure;

const DIGITS = '0123456789ABCDEF';
const BASE_PREFIXES: Record<NumberBase, string> = { 2: '0b', 8: '0o', 10: '', 16: '0x' };

/** Reduces value to a signed 64-bit two's complement integer. */
export function wrapToInt64(value: bigint): bigint {
  return BigInt.asIntN(WORD_BIT_COUNT, value);
}

function toBitPattern(value: bigint): bigint {
  return BigInt.asUintN(WORD_BIT_COUNT, value);
}

export function isDigitOfBase(character: string, base: NumberBase): boolean {
  return DIGITS.slice(0, base).includes(character.toUpperCase());
}

/** Decimal text is a signed value. Text in any other base is a bit pattern, so 16 Fs are -1. */
export function parseInt64(text: string, base: NumberBase): Int64Result {
  const isNegative = text.startsWith('-');
  const digits = isNegative ? text.slice(1) : text;
  if (digits === '') return { ok: false, code: 'incomplete' };
  const invalidDigit = [...digits].find((character) => !isDigitOfBase(character, base));
  if (invalidDigit !== undefined) return { ok: false, code: 'invalid_digit', text: invalidDigit };

  const magnitude = BigInt(BASE_PREFIXES[base] + digits);
  const value = isNegative ? -magnitude : magnitude;
  const isInRange =
    base === 10 ? wrapToInt64(value) === value : toBitPattern(magnitude) === magnitude;
  return isInRange ? { ok: true, value: wrapToInt64(value) } : { ok: false, code: 'out_of_range' };
}

/** The inverse of parseInt64: upper-case digits, with no prefix or grouping. */
export function formatInt64(value: bigint, base: NumberBase): string {
  return base === 10 ? value.toString() : toBitPattern(value).toString(base).toUpperCase();
}

export function isBitSet(value: bigint, bitIndex: number): boolean {
  return ((toBitPattern(value) >> BigInt(bitIndex)) & 1n) === 1n;
}

export function toggleBit(value: bigint, bitIndex: number): bigint {
  return wrapToInt64(toBitPattern(value) ^ (1n << BigInt(bitIndex)));
}

/** Shift counts are not masked: every count from 64 up shifts all bits out. */
function clampShiftCount(shiftCount: bigint): bigint {
  return shiftCount > WORD_BIT_COUNT ? BigInt(WORD_BIT_COUNT) : shiftCount;
}

const OPERATIONS: Record<BinaryOperation, (left: bigint, right: bigint) => bigint> = {
  add: (left, right) => left + right,
  subtract: (left, right) => left - right,
  multiply: (left, right) => left * right,
  divide: (left, right) => left / right,
  mod: (left, right) => left % right,
  and: (left, right) => left & right,
  or: (left, right) => left | right,
  xor: (left, right) => left ^ right,
  shift_left: (left, right) => left << clampShiftCount(right),
  shift_right_arithmetic: (left, right) => left >> clampShiftCount(right),
  shift_right_logical: (left, right) => toBitPattern(left) >> clampShiftCount(right),
};

/** Overflow wraps. Division truncates toward zero, so mod takes the sign of left. */
export function applyBinaryOperation(
  left: bigint,
  operation: BinaryOperation,
  right: bigint,
): Int64Result {
  if ((operation === 'divide' || operation === 'mod') && right === 0n) {
    return { ok: false, code: 'division_by_zero' };
  }
  if (operation.startsWith('shift') && right < 0n) return { ok: false, code: 'negative_shift' };
  return { ok: true, value: wrapToInt64(OPERATIONS[operation](left, right)) };
}
