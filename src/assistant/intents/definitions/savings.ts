import { getSign, Rational, toInputText, toRational } from '../../../engine';
import {
  calculateDepositForGoal,
  calculateSavings,
  PERIODS_PER_YEAR,
  type SavingsPlan,
} from '../../../math/finance';
import { getUnit } from '../../../math/units';
import type { ToolLink } from '../../../tool-catalog';
import { AnswerError } from '../answerError';
import { createMeasure, createMoney } from '../answerValues';
import type { Calculation, Intent } from '../intent';
import { toOperandSource, type IntentInput } from '../intentInput';
import { defineRole, makeOptional, requireUnless } from '../role';
import {
  COMPOUNDING,
  getGrowthSource,
  getPeriodRateSource,
  getPeriodsPerYear,
} from './compounding';
import { getYears, INTEREST_RATE, RESULT_UNIT, TERM } from './financeTerms';

const MONTHLY = { kind: 'frequency', value: '12' };

const PRINCIPAL = defineRole('principal', 'Starting amount', 'money');
const DEPOSIT = makeOptional(defineRole('deposit', 'Deposit', 'money'));
const GOAL = defineRole('goal', 'Goal', 'money');
const DEPOSIT_FREQUENCY = defineRole('deposit_frequency', 'Deposits', 'frequency', {
  minCount: 0,
  getDefault: (input) => (input.has('deposit') ? MONTHLY : null),
});
const PLAN_ROLES = [
  requireUnless(PRINCIPAL, 'deposit'),
  DEPOSIT,
  DEPOSIT_FREQUENCY,
  INTEREST_RATE,
  COMPOUNDING,
];

function getOptionalNumber(input: IntentInput, role: string): Rational {
  return input.has(role) ? input.getNumber(role) : Rational.ZERO;
}

/** The plan's period is that of its deposits. Without deposits, any finite period will do. */
function getPlanPeriodsPerYear(input: IntentInput): number {
  const role = input.has('deposit_frequency') ? 'deposit_frequency' : 'compounding';
  const periodsPerYear = getPeriodsPerYear(input, role);
  return Number.isInteger(periodsPerYear) ? periodsPerYear : 1;
}

/** Restates the rate for the plan's period, which may differ from the compounding period. */
function getPlan(input: IntentInput): SavingsPlan {
  const periodsPerYear = getPlanPeriodsPerYear(input);
  const rateSource = `${getPeriodRateSource(input, periodsPerYear)}*${100 * periodsPerYear}`;
  return {
    principal: getOptionalNumber(input, 'principal'),
    depositPerPeriod: getOptionalNumber(input, 'deposit'),
    annualRatePercent: toRational(input.evaluate(rateSource)),
    years: getYears(input),
    periodsPerYear,
  };
}

/** The tool has one frequency for both deposits and compounding. */
function createToolLink(input: IntentInput, mode: 'future-value' | 'goal'): ToolLink | undefined {
  const periodsPerYear = getPeriodsPerYear(input, 'compounding');
  const frequencyNames = Object.keys(PERIODS_PER_YEAR) as (keyof typeof PERIODS_PER_YEAR)[];
  const compounding = frequencyNames.find((name) => PERIODS_PER_YEAR[name] === periodsPerYear);
  if (!compounding || periodsPerYear !== getPlanPeriodsPerYear(input)) return undefined;
  const inputs = {
    mode,
    compounding,
    principal: input.getFieldText('principal'),
    depositPerPeriod: input.getFieldText('deposit'),
    goal: input.getFieldText('goal'),
    annualRatePercent: input.getFieldText('interest_rate'),
    years: toInputText(getYears(input), '.'),
  };
  return { toolId: 'savings', inputs };
}

function getDepositCountSource(input: IntentInput): string {
  const depositCount = getYears(input).multiply(Rational.of(getPlanPeriodsPerYear(input)));
  if (depositCount.compare(Rational.ONE) < 0) {
    throw new AnswerError('The term ends before the first deposit');
  }
  return toOperandSource(depositCount);
}

/** Returns engine source for the final value of a deposit of 1 in each period. */
function getAnnuitySource(input: IntentInput): string {
  const depositCount = getDepositCountSource(input);
  if (input.getNumber('interest_rate').isZero()) return depositCount;
  const periodRate = getPeriodRateSource(input, getPlanPeriodsPerYear(input));
  return `(${getGrowthSource(input)}-1)/${periodRate}`;
}

function getBalanceExpression(input: IntentInput): string {
  const terms = [];
  if (input.has('principal')) terms.push(`{principal}*${getGrowthSource(input)}`);
  if (input.has('deposit')) terms.push(`{deposit}*${getAnnuitySource(input)}`);
  return input.fillTemplate(terms.join('+'));
}

function getInterestExpression(input: IntentInput): string {
  const terms = [getBalanceExpression(input)];
  if (input.has('principal')) terms.push('{principal}');
  if (input.has('deposit')) terms.push(`{deposit}*${getDepositCountSource(input)}`);
  return input.fillTemplate(terms.join('-'));
}

function describeSavings(input: IntentInput, isInterestPrimary: boolean): Calculation {
  const savings = calculateSavings(getPlan(input));
  const balance = { label: 'Final balance', value: createMoney(savings.futureValue) };
  const interest = { label: 'Interest earned', value: createMoney(savings.interest) };
  const [primary, secondary] = isInterestPrimary ? [interest, balance] : [balance, interest];
  return {
    caption: primary.label,
    results: [primary.value],
    details: [{ label: 'You put in', value: createMoney(savings.contributions) }, secondary],
    tool: createToolLink(input, 'future-value'),
  };
}

function getDepositExpression(input: IntentInput): string {
  const hasInterest = !input.getNumber('interest_rate').isZero();
  const grownPrincipal = hasInterest ? `{principal}*${getGrowthSource(input)}` : '{principal}';
  const shortfall = input.has('principal') ? `({goal}-${grownPrincipal})` : '{goal}';
  const annuity = getAnnuitySource(input);
  return input.fillTemplate(`${shortfall}/${hasInterest ? `(${annuity})` : annuity}`);
}

function calculateDeposit(input: IntentInput): Calculation {
  if (getSign(input.evaluateExpression()) < 0) {
    throw new AnswerError('The starting amount reaches the goal without any deposits');
  }
  const plan = getPlan(input);
  const deposit = calculateDepositForGoal(input.getNumber('goal'), plan.principal, plan);
  const tool = createToolLink(input, 'goal');
  return { caption: 'Each deposit', results: [createMoney(deposit)], tool };
}

function getTimeExpression(input: IntentInput): string {
  const periodsPerYear = getPlanPeriodsPerYear(input);
  const resultUnitsPerYear = input.getUnit('result_unit')?.id === 'month' ? 12 : 1;
  const periodsPerUnit = Rational.of(periodsPerYear, resultUnitsPerYear);
  const conversion = periodsPerUnit.equals(Rational.ONE)
    ? ''
    : `/${toOperandSource(periodsPerUnit)}`;
  const hasPrincipal = input.has('principal');
  if (input.getNumber('interest_rate').isZero()) {
    const shortfall = hasPrincipal ? '({goal}-{principal})' : '{goal}';
    return input.fillTemplate(`${shortfall}/{deposit}${conversion}`);
  }
  const rate = getPeriodRateSource(input, periodsPerYear);
  const start = hasPrincipal ? `({principal}*${rate}+{deposit})` : '{deposit}';
  const ratio = input.has('deposit') ? `({goal}*${rate}+{deposit})/${start}` : '{goal}/{principal}';
  return input.fillTemplate(`ln(${ratio})/ln(1+${rate})${conversion}`);
}

function calculateTime(input: IntentInput): Calculation {
  const time = input.evaluateExpression();
  if (getSign(time) < 0) throw new AnswerError('The starting amount is already above the goal');
  const unit = getUnit(input.getUnit('result_unit')?.id === 'month' ? 'month' : 'year');
  return { caption: 'Time needed', results: [createMeasure(time, unit)] };
}

export const SAVINGS_INTENTS: Intent[] = [
  {
    id: 'savings_balance',
    title: 'Savings growth',
    roles: [...PLAN_ROLES, TERM],
    getExpression: getBalanceExpression,
    calculate: (input) => describeSavings(input, false),
  },
  {
    id: 'savings_interest',
    title: 'Compound interest earned',
    roles: [...PLAN_ROLES, TERM],
    getExpression: getInterestExpression,
    calculate: (input) => describeSavings(input, true),
  },
  {
    id: 'savings_deposit',
    title: 'Deposit for a goal',
    roles: [
      GOAL,
      TERM,
      makeOptional(PRINCIPAL),
      { ...DEPOSIT_FREQUENCY, getDefault: () => MONTHLY },
      { ...INTEREST_RATE, getDefault: () => ({ kind: 'percent', value: '0', unit: '%' }) },
      COMPOUNDING,
    ],
    getExpression: getDepositExpression,
    calculate: calculateDeposit,
  },
  {
    id: 'savings_time',
    title: 'Time to reach a goal',
    roles: [GOAL, ...PLAN_ROLES, RESULT_UNIT],
    getExpression: getTimeExpression,
    calculate: calculateTime,
  },
];
