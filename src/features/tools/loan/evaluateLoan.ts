import { formatMoney, Rational, serializeValue, type FormatOptions } from '../../../engine';
import {
  calculateLoanSchedule,
  MAX_LOAN_YEARS,
  MONTHS_PER_YEAR,
  roundToCents,
  type LoanSchedule,
} from '../../../math/finance';
import type { ToolInputs } from '../../../tool-catalog';
import { FormReader } from '../form/FormReader';
import {
  createAmountRule,
  createPercentRule,
  isInRange,
  makeOptional,
  type NumberRule,
  YEARS_PATTERN,
} from '../form/numberRules';
import type { DetailRow, SplitResult, ToolContext, ToolEvaluation } from '../form/toolEvaluation';
import { formatCount, formatInput } from '../form/wording';

const PERCENTAGE_PATTERN = /^[\d\s.,]+%\s*$/;

const AMOUNT_RULE = createAmountRule('loan amount', { isPositive: true });
const RATE_RULE = createPercentRule('rate', 0, 100);
const DOWN_PAYMENT_RULE = makeOptional(createAmountRule('down payment'));
const EXTRA_PAYMENT_RULE = makeOptional(createAmountRule('extra payment'));
const TERM_RULE: NumberRule = {
  noun: 'term',
  unitPattern: YEARS_PATTERN,
  validate: (years) => {
    if (!isInRange(years, 1, MAX_LOAN_YEARS))
      return `Enter a term from 1 to ${MAX_LOAN_YEARS} years.`;
    return toMonths(years).isInteger() ? null : 'Enter a term that is a whole number of months.';
  },
};

interface LoanDetails extends SplitResult {
  schedule: LoanSchedule;
  /** Empty without an extra payment. */
  savingsRows: DetailRow[];
}

function toMonths(years: Rational): Rational {
  return years.multiply(Rational.of(MONTHS_PER_YEAR));
}

/** Returns text such as "22 years 3 months". */
export function formatMonths(monthCount: number, options: FormatOptions): string {
  const years = Math.floor(monthCount / MONTHS_PER_YEAR);
  const months = monthCount % MONTHS_PER_YEAR;
  if (years === 0) return formatCount(months, 'month', options);
  const yearText = formatCount(years, 'year', options);
  return months === 0 ? yearText : `${yearText} ${formatCount(months, 'month', options)}`;
}

function listSavings(
  schedule: LoanSchedule,
  baseline: LoanSchedule,
  options: FormatOptions,
): DetailRow[] {
  return [
    { label: 'Required payment', value: formatMoney(baseline.monthlyPayment, options) },
    {
      label: 'Interest saved',
      value: formatMoney(baseline.totalInterest.subtract(schedule.totalInterest), options),
    },
    {
      label: 'Time saved',
      value: formatMonths(baseline.paymentCount - schedule.paymentCount, options),
    },
  ];
}

/** Returns amount less the down payment, which may be a percentage of amount, such as "20%". */
function readPrincipal(
  amount: Rational | null,
  downPaymentText: string,
  form: FormReader,
): Rational | null {
  const value = form.readNumber('downPayment', downPaymentText, DOWN_PAYMENT_RULE);
  if (!amount || !value) return null;
  const downPayment = PERCENTAGE_PATTERN.test(downPaymentText) ? value.multiply(amount) : value;
  const principal = roundToCents(amount).subtract(roundToCents(downPayment));
  if (principal.sign() > 0) return principal;
  form.addError('downPayment', 'down payment', 'Enter a down payment below the loan amount.');
  return null;
}

export function evaluateLoan(
  inputs: ToolInputs<'loan'>,
  context: ToolContext,
): ToolEvaluation<'loan', LoanDetails> {
  const options = context.formatOptions;
  const form = new FormReader(context);
  const amount = form.readNumber('principal', inputs.principal, AMOUNT_RULE);
  const annualRatePercent = form.readNumber(
    'annualRatePercent',
    inputs.annualRatePercent,
    RATE_RULE,
  );
  const years = form.readNumber('years', inputs.years, TERM_RULE);
  const principal = readPrincipal(amount, inputs.downPayment, form);
  const extraPayment = form.readNumber('extraPayment', inputs.extraPayment, EXTRA_PAYMENT_RULE);
  if (!principal || !annualRatePercent || !years || !extraPayment)
    return form.createIncomplete('Monthly payment', 'your payment');

  const terms = { principal, annualRatePercent, monthCount: toMonths(years).toNumber() };
  const schedule = calculateLoanSchedule(terms, extraPayment);
  const hasExtraPayment = !extraPayment.isZero();
  const savingsRows = hasExtraPayment
    ? listSavings(schedule, calculateLoanSchedule(terms), options)
    : [];
  const payment =
    schedule.paymentCount === 1
      ? schedule.lastPayment
      : schedule.monthlyPayment.add(roundToCents(extraPayment));
  const amountText = formatInput(principal, options);
  const rateText = `${formatInput(annualRatePercent, options)}%`;
  const termText = formatMonths(terms.monthCount, options);
  const interestText = formatMoney(schedule.totalInterest, options);

  return {
    caption: hasExtraPayment ? 'Monthly payment, with extra' : 'Monthly payment',
    result: {
      text: formatMoney(payment, options),
      split: [principal.toNumber(), schedule.totalInterest.toNumber()],
      statistics: [
        { label: 'Principal', value: formatMoney(principal, options), swatch: 'accent' },
        { label: 'Interest', value: interestText, swatch: 'chartMuted' },
        { label: 'Total', value: formatMoney(schedule.totalPaid, options) },
      ],
      schedule,
      savingsRows,
      record: {
        summary: `${amountText} at ${rateText} for ${termText}`,
        result: { format: 'money', value: serializeValue(payment) },
        outputs: {
          monthlyPayment: serializeValue(payment),
          totalInterest: serializeValue(schedule.totalInterest),
          totalPaid: serializeValue(schedule.totalPaid),
          paymentCount: schedule.paymentCount,
        },
        rows: [
          { label: 'Amount', value: amountText },
          { label: 'Rate', value: rateText },
          { label: 'Term', value: termText },
          { label: 'Total interest', value: interestText },
          ...savingsRows,
        ],
        resolvedInputs: form.resolvedTexts,
      },
    },
  };
}
