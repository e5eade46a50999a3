import { Rational, toInputText } from '../../../engine';
import {
  calculateAffordablePrincipal,
  calculateLoanSchedule,
  calculatePayoffSchedule,
  calculatePercentOf,
  calculateSavings,
  MAX_LOAN_YEARS,
  MONTHS_PER_YEAR,
  type LoanSchedule,
} from '../../../math/finance';
import { getUnit } from '../../../math/units';
import type { ToolLink } from '../../../tool-catalog';
import { AnswerError } from '../answerError';
import { createMeasure, createMoney, createPercent } from '../answerValues';
import type { Calculation, Intent } from '../intent';
import { getOperandSource, type IntentInput } from '../intentInput';
import { defineRole, makeOptional, requireUnless } from '../role';
import { getYears, INTEREST_RATE, RESULT_UNIT, TERM } from './financeTerms';

const MAX_RATE_PERCENT = 1024;
/** Narrows the interval of MAX_RATE_PERCENT to under 1E-6. */
const BISECTION_STEP_COUNT = 30;

const PRINCIPAL = defineRole('principal', 'Amount', 'money', { prompt: 'How much is the loan?' });
const PAYMENT = defineRole('payment', 'Monthly payment', 'money');
const EXTRA_PAYMENT = defineRole('extra_payment', 'Extra each month', 'money');
/** Money, or a percentage of the amount. A trade-in is a second value. */
const DOWN_PAYMENT = defineRole('down_payment', 'Paid up front', 'number', {
  minCount: 0,
  isRepeatable: true,
});
const LOAN_ROLES = [PRINCIPAL, INTEREST_RATE, TERM, DOWN_PAYMENT];

function getDownPayment(input: IntentInput): Rational {
  return input.list('down_payment').reduce((sum, quantity) => {
    const value = input.toNumber(quantity);
    const isPercent = quantity.kind === 'percent';
    return sum.add(isPercent ? calculatePercentOf(value, input.getNumber('principal')) : value);
  }, Rational.ZERO);
}

function getBorrowedAmount(input: IntentInput): Rational {
  const amount = input.getNumber('principal').subtract(getDownPayment(input));
  if (amount.sign() <= 0) throw new AnswerError('There is nothing left to borrow');
  return amount;
}

function getMonthCount(input: IntentInput): number {
  const monthCount = Number(getYears(input).multiply(Rational.of(MONTHS_PER_YEAR)).round());
  if (monthCount < 1 || monthCount > MAX_LOAN_YEARS * MONTHS_PER_YEAR) {
    throw new AnswerError(`The term must be from 1 month to ${MAX_LOAN_YEARS} years`);
  }
  return monthCount;
}

function getSchedule(
  input: IntentInput,
  hasExtraPayment = input.has('extra_payment'),
): LoanSchedule {
  const principal = getBorrowedAmount(input);
  const annualRatePercent = input.getNumber('interest_rate');
  const extraPayment = hasExtraPayment ? input.getNumber('extra_payment') : Rational.ZERO;
  if (!input.has('payment')) {
    const terms = { principal, annualRatePercent, monthCount: getMonthCount(input) };
    return calculateLoanSchedule(terms, extraPayment);
  }
  const payment = input.getNumber('payment').add(extraPayment);
  const schedule = calculatePayoffSchedule(principal, annualRatePercent, payment);
  if (schedule) return schedule;
  throw new AnswerError(`This payment doesn’t repay the loan within ${MAX_LOAN_YEARS} years`);
}

/** The tool needs a term of at least one year. */
function createToolLink(
  input: IntentInput,
  principal = input.getNumber('principal'),
): ToolLink | undefined {
  if (getYears(input).compare(Rational.ONE) < 0) return undefined;
  const inputs = {
    principal: toInputText(principal, '.'),
    annualRatePercent: input.getFieldText('interest_rate'),
    years: toInputText(getYears(input), '.'),
    downPayment: input.has('down_payment') ? toInputText(getDownPayment(input), '.') : '',
    extraPayment: input.getFieldText('extra_payment'),
  };
  return { toolId: 'loan', inputs };
}

function describeLoan(input: IntentInput, caption: string): Calculation {
  const { monthlyPayment, totalInterest, totalPaid } = getSchedule(input);
  const rows = [
    { label: 'Monthly payment', value: createMoney(monthlyPayment) },
    { label: 'Total interest', value: createMoney(totalInterest) },
    { label: 'Total paid', value: createMoney(totalPaid) },
  ];
  return {
    caption,
    results: rows.filter(({ label }) => label === caption).map(({ value }) => value),
    details: rows.filter(({ label }) => label !== caption),
    tool: createToolLink(input),
  };
}

function getPaymentExpression(input: IntentInput): string {
  const deductions = input
    .list('down_payment')
    .sort((first, second) => Number(second.kind === 'percent') - Number(first.kind === 'percent'))
    .map((quantity) => `-${getOperandSource(quantity)}${quantity.kind === 'percent' ? '%' : ''}`);
  const amount = deductions.length > 0 ? `({principal}${deductions.join('')})` : '{principal}';
  const monthCount = getMonthCount(input);
  return input.fillTemplate(
    input.getNumber('interest_rate').isZero()
      ? `${amount}/${monthCount}`
      : `${amount}*{interest_rate}%/12/(1-(1+{interest_rate}%/12)^-${monthCount})`,
  );
}

function calculatePayoffTime(input: IntentInput): Calculation {
  const { paymentCount } = getSchedule(input);
  const months = createMeasure(Rational.of(paymentCount), getUnit('month'));
  const years = createMeasure(Rational.of(paymentCount, MONTHS_PER_YEAR), getUnit('year'));
  const results = [input.getUnit('result_unit')?.id === 'year' ? years : months];
  return { ...describeLoan(input, 'Paid off in'), results };
}

function calculateExtraPaymentSavings(input: IntentInput, isTimePrimary: boolean): Calculation {
  const [regular, faster] = [getSchedule(input, false), getSchedule(input, true)];
  const savedMonths = Rational.of(regular.paymentCount - faster.paymentCount);
  const time = { label: 'Time saved', value: createMeasure(savedMonths, getUnit('month')) };
  const savedInterest = regular.totalInterest.subtract(faster.totalInterest);
  const interest = { label: 'Interest saved', value: createMoney(savedInterest) };
  const [primary, secondary] = isTimePrimary ? [time, interest] : [interest, time];
  return {
    caption: primary.label,
    results: [primary.value],
    details: [secondary],
    tool: createToolLink(input),
  };
}

/** The principal that a payment repays falls as the rate rises, so bisection finds the rate. */
function calculateImpliedRate(input: IntentInput): Calculation {
  const [principal, payment] = [input.getNumber('principal'), input.getNumber('payment')];
  const monthCount = getMonthCount(input);
  const isRepaid = (ratePercent: Rational): boolean =>
    calculateAffordablePrincipal(payment, ratePercent, monthCount).compare(principal) >= 0;
  let [low, high] = [Rational.ZERO, Rational.of(MAX_RATE_PERCENT)];
  if (!isRepaid(low)) throw new AnswerError('These payments add up to less than the loan');
  if (isRepaid(high)) throw new AnswerError('The rate would be over 1,000%');
  for (let step = 0; step < BISECTION_STEP_COUNT; step++) {
    const middle = low.add(high).divide(Rational.of(2));
    if (isRepaid(middle)) low = middle;
    else high = middle;
  }
  return { caption: 'Yearly rate', results: [createPercent(low.roundToDecimalPlaces(4))] };
}

function calculateBalance(input: IntentInput): Calculation {
  const { monthlyPayment } = getSchedule(input);
  const elapsedYears = getYears(input, 'elapsed');
  const { futureValue } = calculateSavings({
    principal: getBorrowedAmount(input),
    depositPerPeriod: monthlyPayment.negate(),
    annualRatePercent: input.getNumber('interest_rate'),
    years: elapsedYears,
    periodsPerYear: MONTHS_PER_YEAR,
  });
  const isRepaid = elapsedYears.compare(getYears(input)) >= 0;
  const results = [createMoney(isRepaid ? Rational.ZERO : futureValue)];
  return { ...describeLoan(input, 'Still owed'), results };
}

export const LOAN_INTENTS: Intent[] = [
  {
    id: 'loan_payment',
    title: 'Loan payment',
    roles: LOAN_ROLES,
    getExpression: getPaymentExpression,
    calculate: (input) => describeLoan(input, 'Monthly payment'),
  },
  {
    id: 'loan_interest',
    title: 'Interest on a loan',
    roles: LOAN_ROLES,
    calculate: (input) => describeLoan(input, 'Total interest'),
  },
  {
    id: 'loan_total',
    title: 'Total cost of a loan',
    roles: LOAN_ROLES,
    calculate: (input) => describeLoan(input, 'Total paid'),
  },
  {
    id: 'loan_principal',
    title: 'Loan you can afford',
    roles: [PAYMENT, INTEREST_RATE, TERM],
    calculate: (input) => {
      const principal = calculateAffordablePrincipal(
        input.getNumber('payment'),
        input.getNumber('interest_rate'),
        getMonthCount(input),
      );
      const tool = createToolLink(input, principal);
      return { caption: 'You can borrow', results: [createMoney(principal)], tool };
    },
  },
  {
    id: 'loan_term',
    title: 'Time to pay off',
    roles: [
      PRINCIPAL,
      INTEREST_RATE,
      requireUnless(PAYMENT, 'term'),
      ...[TERM, EXTRA_PAYMENT, DOWN_PAYMENT, RESULT_UNIT].map(makeOptional),
    ],
    calculate: calculatePayoffTime,
  },
  {
    id: 'loan_interest_saved',
    title: 'Interest saved by paying extra',
    roles: [...LOAN_ROLES, EXTRA_PAYMENT],
    calculate: (input) => calculateExtraPaymentSavings(input, false),
  },
  {
    id: 'loan_time_saved',
    title: 'Time saved by paying extra',
    roles: [...LOAN_ROLES, EXTRA_PAYMENT],
    calculate: (input) => calculateExtraPaymentSavings(input, true),
  },
  {
    id: 'loan_balance',
    title: 'Remaining balance',
    roles: [...LOAN_ROLES, { ...TERM, id: 'elapsed', label: 'After', prompt: 'After how long?' }],
    calculate: calculateBalance,
  },
  {
    id: 'loan_rate',
    title: 'Interest rate of a loan',
    roles: [PRINCIPAL, PAYMENT, TERM],
    calculate: calculateImpliedRate,
  },
];
