import { getErrorMessage } from '../../../components/numbers/errorMessages';
import { formatMoney, Rational, serializeValue, type FormatOptions } from '../../../engine';
import {
  calculateDepositForGoal,
  calculateGrowthRate,
  calculatePercentChange,
  calculateSavings,
  MAX_SAVINGS_YEARS,
  PERIODS_PER_YEAR,
  type SavingsPlan,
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
import type { DetailRow, ToolContext, ToolEvaluation } from '../form/toolEvaluation';
import {
  formatEquality,
  formatInput,
  formatPercentEquality,
  formatPercentResult,
} from '../form/wording';
import { COMPOUNDING_WORDS } from './compoundingOptions';

type Inputs = ToolInputs<'savings'>;
type Evaluation = ToolEvaluation<'savings', { plan?: SavingsPlan; steps?: DetailRow[] }>;

const PRINCIPAL_RULE = createAmountRule('starting amount');
const DEPOSIT_RULE = makeOptional(createAmountRule('deposit'));
const GOAL_RULE = createAmountRule('goal', { isPositive: true });
const RATE_RULE = createPercentRule('rate', -99, 100);
const START_VALUE_RULE = createAmountRule('start value', { isPositive: true });
const END_VALUE_RULE = createAmountRule('end value');
const TIME_RULE: NumberRule = {
  noun: 'time',
  unitPattern: YEARS_PATTERN,
  validate: (years) =>
    !years.isZero() && isInRange(years, 0, MAX_SAVINGS_YEARS)
      ? null
      : `Enter a time above 0 and up to ${MAX_SAVINGS_YEARS} years.`,
};

/** Compounding guarantees the cents of a balance up to here. */
const MAX_BALANCE = Rational.of(10n ** 24n);

/** Limits the yearly growth factor to 1E±100, within the range of a Rational. */
const MAX_GROWTH_EXPONENT = 100;

function formatYears(years: Rational, options: FormatOptions): string {
  return `${formatInput(years, options)} ${years.equals(Rational.ONE) ? 'year' : 'years'}`;
}

/** Reads a plan whose deposit is entered or, in goal mode, solved for. */
function readPlan(
  inputs: Inputs,
  form: FormReader,
): { plan: SavingsPlan; goal: Rational | null } | null {
  const isGoalMode = inputs.mode === 'goal';
  const goal = isGoalMode ? form.readNumber('goal', inputs.goal, GOAL_RULE) : null;
  const isPrincipalOptional = isGoalMode || inputs.depositPerPeriod.trim() !== '';
  const principal = form.readNumber(
    'principal',
    inputs.principal,
    isPrincipalOptional ? makeOptional(PRINCIPAL_RULE) : PRINCIPAL_RULE,
  );
  const enteredDeposit = isGoalMode
    ? null
    : form.readNumber('depositPerPeriod', inputs.depositPerPeriod, DEPOSIT_RULE);
  const annualRatePercent = form.readNumber(
    'annualRatePercent',
    inputs.annualRatePercent,
    RATE_RULE,
  );
  const years = form.readNumber('years', inputs.years, TIME_RULE);
  if (!principal || !annualRatePercent || !years) return null;

  const terms = { annualRatePercent, years, periodsPerYear: PERIODS_PER_YEAR[inputs.compounding] };
  if (goal && years.multiply(Rational.of(terms.periodsPerYear)).compare(Rational.ONE) < 0) {
    form.addError(
      'years',
      'time',
      `Enter a time of at least one ${COMPOUNDING_WORDS[inputs.compounding].period}.`,
    );
    return null;
  }
  const depositPerPeriod = goal ? calculateDepositForGoal(goal, principal, terms) : enteredDeposit;
  return depositPerPeriod && { plan: { ...terms, principal, depositPerPeriod }, goal };
}

function evaluatePlan(inputs: Inputs, form: FormReader, options: FormatOptions): Evaluation {
  const { adjective, period } = COMPOUNDING_WORDS[inputs.compounding];
  const reading = readPlan(inputs, form);
  if (!reading) {
    return inputs.mode === 'goal'
      ? form.createIncomplete(`${adjective} deposit`, 'the deposit you need')
      : form.createIncomplete('Future balance', 'how it grows');
  }

  const { plan, goal } = reading;
  const { futureValue, contributions, interest } = calculateSavings(plan);
  if (futureValue.compare(MAX_BALANCE) > 0) {
    form.addError(
      'years',
      'time',
      'The balance passes 1E24. Enter a shorter time or a lower rate.',
    );
    return form.createIncomplete('Future balance', 'how it grows');
  }

  const answer = goal ? plan.depositPerPeriod : futureValue;
  const time = formatYears(plan.years, options);
  const rate = `${formatInput(plan.annualRatePercent, options)}%`;
  const contributionRow = { label: 'You put in', value: formatMoney(contributions, options) };
  const interestRow = {
    label: goal ? 'Interest' : 'Interest earned',
    value: formatMoney(interest, options),
  };
  const deposits = plan.depositPerPeriod.isZero()
    ? ''
    : ` + ${formatInput(plan.depositPerPeriod, options)} a ${period}`;
  const subject = goal
    ? `Reach ${formatInput(goal, options)}`
    : `${formatInput(plan.principal, options)}${deposits}`;

  return {
    caption: goal
      ? `${adjective} deposit to reach ${formatInput(goal, options)}`
      : `Balance after ${time}`,
    result: {
      text: formatMoney(answer, options),
      note:
        goal && futureValue.compare(goal) >= 0 && answer.isZero()
          ? 'The starting amount reaches the goal by itself.'
          : undefined,
      statistics: [
        { ...contributionRow, swatch: 'accent' },
        { ...interestRow, swatch: 'chartMuted' },
        // The deposit rounds to cents, so the balance can differ slightly from the goal.
        ...(goal ? [{ label: 'Balance', value: formatMoney(futureValue, options) }] : []),
      ],
      plan,
      record: {
        summary: `${subject} at ${rate} in ${time}`,
        result: { format: 'money', value: serializeValue(answer) },
        outputs: {
          futureValue: serializeValue(futureValue),
          depositPerPeriod: serializeValue(plan.depositPerPeriod),
          interest: serializeValue(interest),
        },
        rows: [
          contributionRow,
          interestRow,
          { label: 'Rate', value: `${rate}, ${adjective.toLowerCase()}` },
        ],
        resolvedInputs: form.resolvedTexts,
      },
    },
  };
}

function evaluateGrowthRate(inputs: Inputs, form: FormReader, options: FormatOptions): Evaluation {
  const caption = 'Average growth';
  const startValue = form.readNumber('startValue', inputs.startValue, START_VALUE_RULE);
  const endValue = form.readNumber('endValue', inputs.endValue, END_VALUE_RULE);
  const years = form.readNumber('years', inputs.years, TIME_RULE);
  if (!startValue || !endValue || !years) return form.createIncomplete(caption, 'the growth rate');

  const ratio = endValue.divide(startValue);
  const isTimeTooShort = Math.abs(ratio.estimateLog10()) / years.toNumber() > MAX_GROWTH_EXPONENT;
  const growth = isTimeTooShort ? null : calculateGrowthRate(startValue, endValue, years);
  if (!growth?.ok) {
    form.addError(
      'years',
      'time',
      growth ? getErrorMessage(growth.error) : 'Enter a longer time for this much change.',
    );
    return form.createIncomplete(caption, 'the growth rate');
  }

  const { text, isRounded } = formatPercentResult(growth.value, options);
  const [startText, endText] = [startValue, endValue].map((value) => formatInput(value, options));
  const statistics = [
    { label: 'Total gain', value: formatMoney(endValue.subtract(startValue), options) },
    {
      label: 'Total growth',
      value: formatPercentResult(calculatePercentChange(startValue, endValue), options).text,
    },
  ];
  return {
    caption,
    result: {
      text,
      isRounded,
      unit: 'a year',
      statistics,
      steps: [
        {
          label: 'End ÷ start',
          value: `${endText} ÷ ${startText} ${formatEquality(ratio, options)}`,
        },
        {
          label: 'Per year',
          value: `${formatInput(ratio, options)}^(1/${formatInput(years, options)}) − 1 ${formatPercentEquality(growth.value, options)}`,
        },
      ],
      record: {
        summary: `${startText} to ${endText} in ${formatYears(years, options)}`,
        result: { format: 'text', text, value: serializeValue(growth.value) },
        outputs: { annualRatePercent: serializeValue(growth.value) },
        rows: statistics,
        resolvedInputs: form.resolvedTexts,
      },
    },
  };
}

export function evaluateSavings(inputs: Inputs, context: ToolContext): Evaluation {
  const evaluateMode = inputs.mode === 'growth-rate' ? evaluateGrowthRate : evaluatePlan;
  return evaluateMode(inputs, new FormReader(context), context.formatOptions);
}
