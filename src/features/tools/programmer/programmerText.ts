import { formatInteger, type FormatOptions } from '../../../engine';
import { MAX_BITWISE_TOKEN_COUNT } from '../../../math/bitwise/evaluate';
import { formatInt64, type Int64Failure, type NumberBase } from '../../../math/bitwise/int64';

export const BASES: readonly NumberBase[] = [16, 10, 8, 2];
export const BASE_LABELS: Record<NumberBase, string> = { 16: 'HEX', 10: 'DEC', 8: 'OCT', 2: 'BIN' };

const BASE_PHRASES: Record<NumberBase, string> = {
  16: 'a hex',
  10: 'a decimal',
  8: 'an octal',
  2: 'a binary',
};
const MAX_UNGROUPED_HEX_DIGIT_COUNT = 8;

function groupDigits(digits: string, groupLength: number): string {
  return digits.replace(new RegExp(`\\B(?=(.{${groupLength}})+$)`, 'g'), ' ');
}

/** Formats value with the digit grouping that is usual for base. */
export function formatGroupedInt64(
  value: bigint,
  base: NumberBase,
  options: FormatOptions,
): string {
  if (base === 10) return formatInteger(value, options);
  const digits = formatInt64(value, base);
  if (base === 8) return groupDigits(digits, 3);
  if (base === 16)
    return digits.length > MAX_UNGROUPED_HEX_DIGIT_COUNT ? groupDigits(digits, 4) : digits;
  return digits.length > 4
    ? groupDigits(digits.padStart(Math.ceil(digits.length / 4) * 4, '0'), 4)
    : digits;
}

export function getInt64ErrorMessage({ code, text }: Int64Failure, base: NumberBase): string {
  switch (code) {
    case 'invalid_digit':
      return `“${text}” isn’t ${BASE_PHRASES[base]} digit`;
    case 'out_of_range':
      return 'That number doesn’t fit in 64 bits';
    case 'division_by_zero':
      return 'Can’t divide by zero';
    case 'negative_shift':
      return 'Can’t shift by a negative count';
    case 'incomplete':
      return 'The calculation isn’t finished';
    case 'syntax_error':
      return 'Can’t read this calculation';
    case 'too_long':
      return `Too long: the limit is ${MAX_BITWISE_TOKEN_COUNT} numbers and signs`;
  }
}
