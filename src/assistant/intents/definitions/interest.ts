import { Rational, toInputText } from '../../../engine';
import { calculateGrowthRate, calculateSimpleInterest } from '../../../math/finance';
import { getUnit } from '../../../math/units';
import { AnswerError } from '../answerError';
import { createMeasure, createMoney, createPercent } from '../answerValues';
import type { Calculation, Intent } from '../intent';
import { toOperandSource, type IntentInput } from '../intentInput';
import { defineRole, type Role } from '../role';
import { COMPOUNDING, getGrowthSource } from './compounding';
import { getYears, INTEREST_RATE, TERM } from './financeTerms';

const SIMPLE_INTEREST_ROLES = [defineRole('principal', 'Principal', 'money'), INTEREST_RATE, TERM];

/** Growth and discount rates are conventionally yearly. */
const YEARLY_COMPOUNDING: Role = {
  ...COMPOUNDING,
  getDefault: () => ({ kind: 'frequency', value: '1' }),
};

function getSimpleInterestExpression(input: IntentInput): string {
  return input.fillTemplate(`{principal}*{interest_rate}%*${toOperandSource(getYears(input))}`);
}

function describeSimpleInterest(input: IntentInput, isTotalPrimary: boolean): Calculation {
  const principal = input.getNumber('principal');
  const amount = calculateSimpleInterest(
    principal,
    input.getNumber('interest_rate'),
    getYears(input),
  );
  const interest = { label: 'Interest', value: createMoney(amount) };
  const total = { label: 'Total', value: createMoney(principal.add(amount)) };
  const [primary, secondary] = isTotalPrimary ? [total, interest] : [interest, total];
  return { caption: primary.label, results: [primary.value], details: [secondary] };
}

function describeGrowthRate(input: IntentInput): Calculation {
  const years = getYears(input);
  const rate = calculateGrowthRate(
    input.getNumber('old_value'),
    input.getNumber('new_value'),
    years,
  );
  if (!rate.ok) throw new AnswerError('These values have no growth rate');
  const inputs = {
    startValue: input.getFieldText('old_value'),
    endValue: input.getFieldText('new_value'),
    years: toInputText(years, '.'),
  };
  return {
    caption: 'Growth per year',
    results: [createPercent(rate.value)],
    tool: { toolId: 'savings', inputs: { mode: 'growth-rate', ...inputs } },
  };
}

export const INTEREST_INTENTS: Intent[] = [
  {
    id: 'simple_interest',
    title: 'Simple interest',
    roles: SIMPLE_INTEREST_ROLES,
    getExpression: getSimpleInterestExpression,
    calculate: (input) => describeSimpleInterest(input, false),
  },
  {
    id: 'simple_interest_total',
    title: 'Total with simple interest',
    roles: SIMPLE_INTEREST_ROLES,
    getExpression: (input) =>
      `${input.getSource('principal')}+${getSimpleInterestExpression(input)}`,
    calculate: (input) => describeSimpleInterest(input, true),
  },
  {
    id: 'doubling_time',
    title: 'Time to multiply',
    roles: [
      defineRole('multiple', 'Times the start', 'number', {
        getDefault: () => ({ kind: 'number', value: '2' }),
      }),
      INTEREST_RATE,
      YEARLY_COMPOUNDING,
    ],
    getExpression: (input) =>
      `ln(${input.getSource('multiple')})/ln(${getGrowthSource(input, Rational.ONE)})`,
    calculate: (input) => ({
      caption: 'Time needed',
      results: [createMeasure(input.evaluateExpression(), getUnit('year'))],
    }),
  },
  {
    id: 'present_value',
    title: 'Value today',
    roles: [defineRole('goal', 'Future amount', 'money'), INTEREST_RATE, TERM, YEARLY_COMPOUNDING],
    getExpression: (input) => `${input.getSource('goal')}/${getGrowthSource(input)}`,
    calculate: (input) => ({
      caption: 'Value today',
      results: [createMoney(input.evaluateExpression())],
    }),
  },
  {
    id: 'effective_rate',
    title: 'Effective yearly rate',
    roles: [INTEREST_RATE, COMPOUNDING],
    getExpression: (input) => `(${getGrowthSource(input, Rational.ONE)}-1)*100`,
    calculate: (input) => ({
      caption: 'Effective rate',
      results: [createPercent(input.evaluateExpression())],
    }),
  },
  {
    id: 'growth_rate',
    title: 'Yearly growth rate',
    roles: [
      defineRole('old_value', 'Starting value', 'number', { isCompared: true }),
      defineRole('new_value', 'Final value', 'number', { isCompared: true }),
      TERM,
    ],
    getExpression: (input) =>
      input.fillTemplate(
        `(({new_value}/{old_value})^(1/${toOperandSource(getYears(input))})-1)*100`,
      ),
    calculate: describeGrowthRate,
  },
];
