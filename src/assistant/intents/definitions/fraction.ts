import { calculateGcd, Rational, serializeValue, toDecimalText } from '../../../engine';
import { toMixedNumber } from '../../../math/fractions/mixedNumber';
import type { ToolLink } from '../../../tool-catalog';
import type { AnswerValue } from '../../answer/answer';
import {
  createInteger,
  createMoney,
  createNumber,
  createText,
  createYesOrNo,
} from '../answerValues';
import type { Intent } from '../intent';
import type { IntentInput } from '../intentInput';
import { defineRole, makeOptional, requireUnless } from '../role';

const FRACTION_ROLES = [
  requireUnless(defineRole('value', 'Number', 'number'), 'numerator'),
  makeOptional(defineRole('numerator', 'Numerator', 'number')),
  defineRole('denominator', 'Denominator', 'number', {
    minCount: (input) => (input.has('numerator') ? 1 : 0),
  }),
];
const RATIO_PARTS = defineRole('ratio_part', 'Ratio part', 'number', {
  isRepeatable: true,
  isCompared: true,
  minCount: 2,
});

function getFraction(input: IntentInput): Rational {
  if (!input.has('value'))
    return input.getNumber('numerator').divide(input.getNumber('denominator'));
  const value = input.getNumber('value');
  return input.get('value').kind === 'percent' ? value.divide(Rational.HUNDRED) : value;
}

function createFraction(value: Rational): AnswerValue {
  return { kind: 'fraction', value: serializeValue(value) };
}

function createMixedNumber(value: Rational): AnswerValue {
  const { isNegative, whole, numerator, denominator } = toMixedNumber(value);
  if (whole === 0n || numerator === 0n) return createFraction(value);
  return createText(`${isNegative ? '−' : ''}${whole} ${numerator}/${denominator}`);
}

function defineConversion(
  id: string,
  title: string,
  caption: string,
  createResult: (value: Rational) => AnswerValue,
): Intent {
  return {
    id,
    title,
    roles: FRACTION_ROLES,
    calculate: (input) => {
      const value = getFraction(input);
      const tool: ToolLink = {
        toolId: 'fractions',
        inputs: { mode: 'convert', value: `${value.numerator}/${value.denominator}` },
      };
      return { caption, results: [createResult(value)], values: [toDecimalText(value)], tool };
    },
  };
}

function defineComparison(id: string, adjective: string, expectedSign: 1 | -1): Intent {
  return {
    id,
    title: `Is it ${adjective.toLowerCase()}?`,
    ranksValues: true,
    roles: [
      defineRole('value', 'Number', 'number', { isCompared: true }),
      defineRole('other', 'Compared with', 'number', { isCompared: true }),
    ],
    calculate: (input) => {
      const difference = input.getNumber('value').subtract(input.getNumber('other'));
      const details = [{ label: 'Difference', value: createNumber(difference.abs()) }];
      return { ...createYesOrNo(adjective, difference.sign() === expectedSign), details };
    },
  };
}

export const FRACTION_INTENTS: Intent[] = [
  defineComparison('larger_check', 'Larger', 1),
  defineComparison('smaller_check', 'Smaller', -1),
  defineConversion('fraction_simplify', 'Simplest fraction', 'Fraction', createFraction),
  defineConversion('fraction_to_mixed', 'Mixed number', 'Mixed number', createMixedNumber),
  defineConversion('fraction_to_decimal', 'Fraction as a decimal', 'Decimal', createNumber),
  {
    id: 'ratio_split',
    title: 'Share in a ratio',
    roles: [defineRole('total', 'Total', 'number'), RATIO_PARTS],
    calculate: (input) => {
      const parts = input.listNumbers('ratio_part');
      const onePart = input.getNumber('total').divide(parts.reduce((sum, part) => sum.add(part)));
      const createShare = input.get('total').kind === 'money' ? createMoney : createNumber;
      return {
        caption: 'Shares',
        results: parts.map((part) => createShare(onePart.multiply(part))),
        separator: ' : ',
        details: [{ label: 'One part', value: createShare(onePart) }],
      };
    },
  },
  {
    id: 'ratio_simplify',
    title: 'Simplest ratio',
    roles: [RATIO_PARTS],
    calculate: (input) => {
      const parts = input.listNumbers('ratio_part');
      const scale = Rational.of(parts.reduce((product, part) => product * part.denominator, 1n));
      const integers = parts.map((part) => part.multiply(scale).numerator);
      const divisor = integers.reduce((first, second) => calculateGcd(first, second));
      const results = integers.map((integer) => createInteger(integer / divisor));
      return { caption: 'Ratio', results, separator: ' : ' };
    },
  },
];
