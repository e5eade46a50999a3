import {
  applyBinaryOperation,
  formatInt64,
  WORD_BIT_COUNT,
  wrapToInt64,
  type BinaryOperation,
  type NumberBase,
} from '../../../math/bitwise/int64';
import type { Quantity } from '../../interpretation';
import { AnswerError } from '../answerError';
import { createInteger, createText } from '../answerValues';
import type { Calculation, Intent } from '../intent';
import type { IntentInput } from '../intentInput';
import { defineRole, type DefaultValue } from '../role';

const MAX_RADIX = 36;
const TOOL_BASES: readonly NumberBase[] = [2, 8, 10, 16];
const RADIX_NAMES: Readonly<Record<number, string>> = {
  2: 'Binary',
  8: 'Octal',
  10: 'Decimal',
  16: 'Hexadecimal',
};

const VALUE = defineRole('value', 'Number', 'base_literal');
const OPERANDS = { ...VALUE, isRepeatable: true, minCount: 2 };
const SOURCE_BASE = defineRole('source_base', 'Written in', 'radix', {
  minCount: 0,
  isRepeatable: true,
});
const TARGET_BASE = defineRole('target_base', 'Answer in', 'radix', {
  getDefault: (input) => createRadix(input.list('source_base').at(0)?.value ?? '10'),
});

function createRadix(value: Quantity['value']): DefaultValue {
  return { kind: 'radix', value };
}

export function getRadixName(radix: number): string {
  return RADIX_NAMES[radix] ?? `Base ${radix}`;
}

function getRadix(input: IntentInput, role: string): number {
  const radix = input.has(role) ? Number(input.getInteger(role)) : 10;
  if (radix < 2 || radix > MAX_RADIX)
    throw new AnswerError(`A base must be from 2 to ${MAX_RADIX}`);
  return radix;
}

/** A literal's prefix names its base. Bare digits are in the question's source base. */
function readInteger(input: IntentInput, quantity: Quantity): bigint {
  if (quantity.kind === 'base_literal') return BigInt(quantity.value);
  const integer = input.toInteger(quantity);
  const radix = getRadix(input, 'source_base');
  const magnitude = [...String(integer).replace('-', '')].reduce((value, digit) => {
    if (Number(digit) >= radix) throw new AnswerError(`${digit} is not a digit in base ${radix}`);
    return value * BigInt(radix) + BigInt(digit);
  }, 0n);
  return integer < 0n ? -magnitude : magnitude;
}

/** A negative number is a 64-bit pattern in the bases of the Programmer tool. */
function formatInBase(value: bigint, radix: number): string {
  const toolBase = TOOL_BASES.find((base) => base === radix);
  if (toolBase && value < 0n) return formatInt64(value, toolBase);
  return value.toString(radix).toUpperCase();
}

function describeInteger(input: IntentInput, value: bigint): Calculation {
  const radix = getRadix(input, 'target_base');
  const digits = formatInBase(value, radix);
  const isInt64 = wrapToInt64(value) === value;
  const base = TOOL_BASES.find((toolBase) => toolBase === radix) ?? 10;
  return {
    caption: getRadixName(radix),
    results: [radix === 10 ? createInteger(value) : createText(digits)],
    values: [digits.toLowerCase()],
    details: [10, 16, 2]
      .filter((otherRadix) => otherRadix !== radix)
      .map((otherRadix) => ({
        label: getRadixName(otherRadix),
        value: createText(formatInBase(value, otherRadix)),
      })),
    tool: isInt64
      ? { toolId: 'programmer', inputs: { base, expression: formatInt64(value, base) } }
      : undefined,
  };
}

function applyOperation(left: bigint, operation: BinaryOperation, right: bigint): bigint {
  if ([left, right].some((operand) => BigInt.asUintN(WORD_BIT_COUNT, operand) < operand)) {
    throw new AnswerError('Bitwise operations take numbers of up to 64 bits');
  }
  const result = applyBinaryOperation(wrapToInt64(left), operation, wrapToInt64(right));
  if (!result.ok) throw new AnswerError('A shift count can’t be negative');
  return result.value;
}

function defineOperation(id: string, title: string, operation: BinaryOperation): Intent {
  return {
    id,
    title,
    roles: [OPERANDS, SOURCE_BASE, TARGET_BASE],
    calculate: (input) => {
      const operands = input.list('value').map((quantity) => readInteger(input, quantity));
      const result = operands.reduce((left, right) => applyOperation(left, operation, right));
      return describeInteger(input, result);
    },
  };
}

function calculateTwosComplement(input: IntentInput): Calculation {
  const value = readInteger(input, input.get('value'));
  const bitCount = Number(input.getInteger('width'));
  if (bitCount < 1 || bitCount > WORD_BIT_COUNT || BigInt.asIntN(bitCount, value) !== value) {
    throw new AnswerError(`This number doesn’t fit in ${bitCount} bits`);
  }
  const bits = BigInt.asUintN(bitCount, value).toString(2).padStart(bitCount, '0');
  return { caption: 'Binary', results: [createText(bits)] };
}

function defineShift(id: string, title: string, operation: BinaryOperation): Intent {
  return {
    id,
    title,
    roles: [VALUE, defineRole('shift', 'Bit count', 'number'), SOURCE_BASE, TARGET_BASE],
    calculate: (input) => {
      const value = readInteger(input, input.get('value'));
      return describeInteger(input, applyOperation(value, operation, input.getInteger('shift')));
    },
  };
}

export const BASE_INTENTS: Intent[] = [
  {
    id: 'base_convert',
    title: 'Change of base',
    roles: [VALUE, SOURCE_BASE, { ...TARGET_BASE, getDefault: () => createRadix('10') }],
    calculate: (input) => describeInteger(input, readInteger(input, input.get('value'))),
  },
  defineOperation('bitwise_and', 'Bitwise AND', 'and'),
  defineOperation('bitwise_or', 'Bitwise OR', 'or'),
  defineOperation('bitwise_xor', 'Bitwise XOR', 'xor'),
  defineOperation('base_add', 'Addition in another base', 'add'),
  defineOperation('base_subtract', 'Subtraction in another base', 'subtract'),
  defineOperation('base_multiply', 'Multiplication in another base', 'multiply'),
  defineShift('shift_left', 'Shift left', 'shift_left'),
  defineShift('shift_right', 'Shift right', 'shift_right_arithmetic'),
  {
    id: 'bitwise_not',
    title: 'Bitwise NOT',
    roles: [VALUE, SOURCE_BASE, TARGET_BASE],
    calculate: (input) =>
      describeInteger(input, applyOperation(readInteger(input, input.get('value')), 'xor', -1n)),
  },
  {
    id: 'bit_length',
    title: 'Bits needed',
    roles: [VALUE, SOURCE_BASE],
    calculate: (input) => {
      const bits = formatInBase(readInteger(input, input.get('value')), 2);
      return { caption: 'Bits', results: [createInteger(bits.length)] };
    },
  },
  {
    id: 'twos_complement',
    title: 'Two’s complement',
    roles: [
      VALUE,
      defineRole('width', 'Bits', 'number', { getDefault: () => ({ kind: 'number', value: '8' }) }),
    ],
    calculate: calculateTwosComplement,
  },
  {
    id: 'bit_count',
    title: 'Count the set bits',
    roles: [VALUE, SOURCE_BASE],
    calculate: (input) => {
      const bits = formatInBase(readInteger(input, input.get('value')), 2);
      return { caption: 'Set bits', results: [createInteger(bits.replace(/0/g, '').length)] };
    },
  },
];
