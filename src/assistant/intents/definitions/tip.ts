import { Rational, toInputText } from '../../../engine';
import {
  calculatePercentage,
  calculateTipSplit,
  MAX_PEOPLE_COUNT,
  reversePercentChange,
} from '../../../math/finance';
import { AnswerError } from '../answerError';
import { createMoney, createPercent } from '../answerValues';
import type { Calculation, Intent } from '../intent';
import type { IntentInput } from '../intentInput';
import { defineRole, makeOptional, requireUnless } from '../role';

const BILL = defineRole('bill', 'Bill', 'money', { prompt: 'How much is the bill?' });
const TIP_RATE = defineRole('tip_rate', 'Tip', 'percent', { prompt: 'What percent is the tip?' });
const TIP = defineRole('tip', 'Tip', 'money', { prompt: 'How much is the tip?' });
const TOTAL = defineRole('total', 'Total with tip', 'money');
const PEOPLE = defineRole('people', 'People', 'number', { prompt: 'How many people?' });
const TAX_RATE = makeOptional(defineRole('tax_rate', 'Tax', 'percent'));

type TipResult = 'tip' | 'total' | 'share';

const RESULT_LABELS = { tip: 'Tip', total: 'Total', share: 'Each pays' };

function getPeopleCount(input: IntentInput): number {
  if (!input.has('people')) return 1;
  const peopleCount = input.getNumber('people');
  // "Split in half" names each share, not the number of people.
  if (peopleCount.equals(Rational.of(1, 2))) return 2;
  const count = peopleCount.toNumber();
  if (!Number.isInteger(count) || count < 1 || count > MAX_PEOPLE_COUNT) {
    throw new AnswerError('People must be a whole number from 1 to 1,000');
  }
  return count;
}

function getTipPercent(input: IntentInput): Rational {
  if (input.has('tip_rate')) return input.getNumber('tip_rate');
  if (!input.has('tip')) return Rational.ZERO;
  return calculatePercentage(input.getNumber('tip'), input.getNumber('bill'));
}

/** The tip and the tax are both percentages of the bill before tax. */
function getTotalExpression(input: IntentInput): string {
  const hasTax = input.has('tax_rate');
  const terms = ['{bill}'];
  if (input.has('tip_rate')) terms.push('{tip_rate}%');
  else if (input.has('tip')) terms.push('{tip}');
  if (hasTax) terms.push('{bill}*{tax_rate}%');
  return input.fillTemplate(terms.join('+'));
}

function calculateTip(input: IntentInput, primaryResult: TipResult): Calculation {
  const bill = input.getNumber('bill');
  const tipPercent = getTipPercent(input);
  const taxPercent = input.has('tax_rate') ? input.getNumber('tax_rate') : Rational.ZERO;
  const peopleCount = getPeopleCount(input);
  const { tip } = calculateTipSplit({ bill, tipPercent, peopleCount });
  const { total, shares } = calculateTipSplit({
    bill,
    tipPercent: tipPercent.add(taxPercent),
    peopleCount,
  });
  const amounts = { tip, total, share: shares[0] };
  const detailNames: TipResult[] = peopleCount > 1 ? ['tip', 'total', 'share'] : ['tip', 'total'];
  const inputs = {
    bill: input.getFieldText('bill'),
    tipPercent: toInputText(tipPercent, '.'),
    people: String(peopleCount),
  };
  return {
    caption: RESULT_LABELS[primaryResult],
    results: [createMoney(amounts[primaryResult])],
    details: detailNames
      .filter((name) => name !== primaryResult && !amounts[name].isZero())
      .map((name) => ({ label: RESULT_LABELS[name], value: createMoney(amounts[name]) })),
    tool: taxPercent.isZero() ? { toolId: 'tip-split', inputs } : undefined,
  };
}

export const TIP_INTENTS: Intent[] = [
  {
    id: 'tip_amount',
    title: 'Tip',
    roles: [BILL, TIP_RATE, makeOptional(PEOPLE)],
    getExpression: (input) => input.fillTemplate('{bill}*{tip_rate}%'),
    calculate: (input) => calculateTip(input, 'tip'),
  },
  {
    id: 'tip_total',
    title: 'Total with tip',
    roles: [BILL, TIP_RATE, TAX_RATE],
    getExpression: getTotalExpression,
    calculate: (input) => calculateTip(input, 'total'),
  },
  {
    id: 'tip_split',
    title: 'Split a bill',
    roles: [BILL, PEOPLE, makeOptional(TIP_RATE), makeOptional(TIP), TAX_RATE],
    getExpression: (input) => {
      const total = getTotalExpression(input);
      return `${total.includes('+') ? `(${total})` : total}/${getPeopleCount(input)}`;
    },
    calculate: (input) => calculateTip(input, 'share'),
  },
  {
    id: 'tip_per_person',
    title: 'Tip per person',
    roles: [BILL, TIP_RATE, PEOPLE],
    getExpression: (input) => input.fillTemplate(`{bill}*{tip_rate}%/${getPeopleCount(input)}`),
    calculate: (input) => ({
      caption: 'Tip each',
      results: [createMoney(input.evaluateExpression())],
      details: [{ label: 'Whole tip', value: calculateTip(input, 'tip').results[0] }],
    }),
  },
  {
    id: 'tip_rate',
    title: 'Tip as a percentage',
    roles: [BILL, requireUnless(TIP, 'total'), makeOptional(TOTAL)],
    getExpression: (input) =>
      input.fillTemplate(`${input.has('tip') ? '{tip}' : '({total}-{bill})'}/{bill}*100`),
    calculate: (input) => ({
      caption: 'Tip',
      results: [createPercent(input.evaluateExpression())],
    }),
  },
  {
    id: 'tip_bill',
    title: 'Bill before the tip',
    roles: [TOTAL, TIP_RATE],
    getExpression: (input) => input.fillTemplate('{total}/(1+{tip_rate}%)'),
    calculate: (input) => {
      const total = input.getNumber('total');
      const bill = reversePercentChange(total, input.getNumber('tip_rate'));
      return {
        caption: 'Bill',
        results: [createMoney(bill)],
        details: [{ label: 'Tip', value: createMoney(total.subtract(bill)) }],
      };
    },
  },
];
