import { toInputText, toRational, type Rational } from '../../../engine';
import {
  applyPercentChange,
  calculatePercentage,
  calculatePercentChange,
  calculatePercentOf,
  calculateWhole,
  reversePercentChange,
} from '../../../math/finance';
import { convertUnit } from '../../../math/units';
import type { ToolLink } from '../../../tool-catalog';
import type { NumericAnswerValue } from '../../answer/answer';
import { createMoney, createNumber, createPercent } from '../answerValues';
import type { Calculation, Intent } from '../intent';
import { toOperandSource, type IntentInput } from '../intentInput';
import { defineRole } from '../role';

const RATE = defineRole('rate', 'Percentage', 'percent');
const BASE = defineRole('base', 'Amount', 'number');
const PART = defineRole('part', 'Part', 'number');
/** The whole may be a bare unit, as in "6 hours of a day". */
const WHOLE = defineRole('whole', 'Whole', 'measure');
const OLD_VALUE = defineRole('old_value', 'Old value', 'number', { isCompared: true });
const NEW_VALUE = defineRole('new_value', 'New value', 'number', { isCompared: true });

/** Returns value as money when the quantity of role is money. */
function createAmount(input: IntentInput, role: string, value: Rational): NumericAnswerValue {
  return input.get(role).kind === 'money' ? createMoney(value) : createNumber(value);
}

function createPercentOfLink(input: IntentInput): ToolLink {
  const inputs = { percent: input.getFieldText('rate'), whole: input.getFieldText('base') };
  return { toolId: 'percentages', inputs: { mode: 'percent-of', ...inputs } };
}

/** Returns the whole in the unit of the part, where both have a unit. */
function getWhole(input: IntentInput): Rational {
  const whole = input.getNumber('whole');
  const [wholeUnit, partUnit] = [input.getUnit('whole'), input.getUnit('part')];
  const converted = wholeUnit && partUnit && convertUnit(whole, wholeUnit, partUnit);
  return converted?.ok ? toRational(converted.value) : whole;
}

function calculateChange(input: IntentInput, isDecreasePositive: boolean): Calculation {
  const [oldValue, newValue] = [input.getNumber('old_value'), input.getNumber('new_value')];
  const change = calculatePercentChange(oldValue, newValue);
  const difference = createAmount(input, 'old_value', newValue.subtract(oldValue));
  const inputs = {
    oldValue: input.getFieldText('old_value'),
    newValue: input.getFieldText('new_value'),
  };
  return {
    caption: isDecreasePositive ? 'Decrease' : 'Change',
    results: [createPercent(isDecreasePositive ? change.negate() : change)],
    details: [{ label: 'Difference', value: difference }],
    tool: { toolId: 'percentages', inputs: { mode: 'change', ...inputs } },
  };
}

function getChangeExpression(input: IntentInput, difference: string): string {
  const divisor = input.getNumber('old_value').sign() < 0 ? 'abs({old_value})' : '{old_value}';
  return input.fillTemplate(`(${difference})/${divisor}*100`);
}

function defineDirectionIntents(direction: 'increase' | 'decrease', label: string): Intent[] {
  const operator = direction === 'increase' ? '+' : '-';
  const rateRole = { ...RATE, label, prompt: `What is the percent ${direction}?` };
  const getSignedRate = (input: IntentInput): Rational =>
    direction === 'increase' ? input.getNumber('rate') : input.getNumber('rate').negate();
  return [
    {
      id: `percent_${direction}`,
      title: `${label} by a percentage`,
      roles: [BASE, rateRole],
      getExpression: (input) => input.fillTemplate(`{base}${operator}{rate}%`),
      calculate: (input) => {
        const base = input.getNumber('base');
        const change = calculatePercentOf(input.getNumber('rate'), base);
        return {
          caption: 'New value',
          results: [createAmount(input, 'base', applyPercentChange(base, getSignedRate(input)))],
          details: [{ label, value: createAmount(input, 'base', change) }],
          tool: createPercentOfLink(input),
        };
      },
    },
    {
      id: `percent_before_${direction}`,
      title: `Value before the ${direction}`,
      roles: [NEW_VALUE, rateRole],
      getExpression: (input) => input.fillTemplate(`{new_value}/(1${operator}{rate}%)`),
      calculate: (input) => {
        const oldValue = reversePercentChange(input.getNumber('new_value'), getSignedRate(input));
        return { caption: 'Before', results: [createAmount(input, 'new_value', oldValue)] };
      },
    },
  ];
}

export const PERCENT_INTENTS: Intent[] = [
  {
    id: 'percent_of',
    title: 'Percentage of an amount',
    roles: [RATE, BASE],
    getExpression: (input) => input.fillTemplate('{base}*{rate}%'),
    calculate: (input) => {
      const base = input.getNumber('base');
      const part = calculatePercentOf(input.getNumber('rate'), base);
      return {
        caption: 'Result',
        results: [createAmount(input, 'base', part)],
        details: [{ label: 'The rest', value: createAmount(input, 'base', base.subtract(part)) }],
        tool: createPercentOfLink(input),
      };
    },
  },
  {
    id: 'percent_ratio',
    title: 'Part as a percentage',
    roles: [PART, WHOLE],
    getExpression: (input) => input.fillTemplate(`{part}/${toOperandSource(getWhole(input))}*100`),
    calculate: (input) => {
      const percentage = calculatePercentage(input.getNumber('part'), getWhole(input));
      const inputs = { part: input.getFieldText('part'), whole: toInputText(getWhole(input), '.') };
      return {
        caption: 'Percentage',
        results: [createPercent(percentage)],
        tool: { toolId: 'percentages', inputs: { mode: 'what-percent', ...inputs } },
      };
    },
  },
  {
    id: 'percent_whole',
    title: 'Whole from a percentage',
    roles: [PART, RATE],
    getExpression: (input) => input.fillTemplate('{part}/{rate}%'),
    calculate: (input) => {
      const whole = calculateWhole(input.getNumber('part'), input.getNumber('rate'));
      return { caption: 'Whole', results: [createAmount(input, 'part', whole)] };
    },
  },
  {
    id: 'percent_change',
    title: 'Percent change',
    roles: [OLD_VALUE, NEW_VALUE],
    getExpression: (input) => getChangeExpression(input, '{new_value}-{old_value}'),
    calculate: (input) => calculateChange(input, false),
  },
  {
    id: 'percent_drop',
    title: 'Percent decrease',
    roles: [OLD_VALUE, NEW_VALUE],
    getExpression: (input) => getChangeExpression(input, '{old_value}-{new_value}'),
    calculate: (input) => calculateChange(input, true),
  },
  {
    id: 'percent_from_number',
    title: 'Number as a percentage',
    roles: [defineRole('value', 'Number', 'number')],
    getExpression: (input) => input.fillTemplate('{value}*100'),
    calculate: (input) => ({
      caption: 'Percentage',
      results: [createPercent(input.evaluateExpression())],
    }),
  },
  ...defineDirectionIntents('increase', 'Increase'),
  ...defineDirectionIntents('decrease', 'Decrease'),
];
