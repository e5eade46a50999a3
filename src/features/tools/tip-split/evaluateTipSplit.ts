import {
  formatMoney,
  formatPercent,
  serializeValue,
  type FormatOptions,
  type Rational,
} from '../../../engine';
import { calculatePercentage, calculateTipSplit, MAX_PEOPLE_COUNT } from '../../../math/finance';
import type { ToolInputs } from '../../../tool-catalog';
import { FormReader } from '../form/FormReader';
import {
  createAmountRule,
  createPercentRule,
  isInRange,
  makeOptional,
  type NumberRule,
} from '../form/numberRules';
import type { DetailRow, ToolContext, ToolEvaluation } from '../form/toolEvaluation';
import { formatCount, formatInput } from '../form/wording';

const BILL_RULE = createAmountRule('bill');
const TIP_RULE = makeOptional(createPercentRule('tip', 0, 999));
const PEOPLE_RULE: NumberRule = {
  noun: 'number of people',
  validate: (value) =>
    value.isInteger() && isInRange(value, 1, MAX_PEOPLE_COUNT)
      ? null
      : `Enter a whole number of people from 1 to ${MAX_PEOPLE_COUNT}.`,
};

/** Returns one row for each distinct share, or none when all shares are equal. */
function listUnevenShares(shares: readonly Rational[], options: FormatOptions): DetailRow[] {
  const smallerIndex = shares.findIndex((share) => !share.equals(shares[0]));
  if (smallerIndex < 0) return [];
  const createRow = (count: number, share: Rational): DetailRow => ({
    label: formatCount(count, 'person pays', options, 'people pay'),
    value: formatMoney(share, options),
  });
  return [
    createRow(smallerIndex, shares[0]),
    createRow(shares.length - smallerIndex, shares[smallerIndex]),
  ];
}

export function readPeopleCount(text: string, context: ToolContext): number | null {
  return new FormReader(context).readNumber('people', text, PEOPLE_RULE)?.toNumber() ?? null;
}

export function evaluateTipSplit(
  inputs: ToolInputs<'tip-split'>,
  context: ToolContext,
): ToolEvaluation<'tip-split', { breakdown: DetailRow[] }> {
  const options = context.formatOptions;
  const form = new FormReader(context);
  const bill = form.readNumber('bill', inputs.bill, BILL_RULE);
  const tipPercent = form.readNumber('tipPercent', inputs.tipPercent, TIP_RULE);
  const people = form.readNumber('people', inputs.people, PEOPLE_RULE);
  if (!bill || !tipPercent || !people) return form.createIncomplete('Each pays', 'each share');

  const peopleCount = people.toNumber();
  const { tip, total, shares } = calculateTipSplit({
    bill,
    tipPercent,
    peopleCount,
    roundsUp: inputs.roundsUp,
  });
  const unevenShares = listUnevenShares(shares, options);
  const roundingRows =
    inputs.roundsUp && !bill.isZero()
      ? [
          {
            label: 'Tip after rounding up',
            value: formatPercent(calculatePercentage(tip, bill), options),
          },
        ]
      : [];
  const statistics = [
    { label: 'Bill', value: formatMoney(bill, options) },
    { label: 'Tip', value: formatMoney(tip, options) },
    { label: 'Total', value: formatMoney(total, options) },
  ];
  const splitCaption = `Each of ${formatInput(people, options)} pays${unevenShares.length > 0 ? ' at most' : ''}`;

  return {
    caption: peopleCount === 1 ? 'You pay' : splitCaption,
    result: {
      text: formatMoney(shares[0], options),
      statistics,
      breakdown: [...unevenShares, ...roundingRows],
      record: {
        summary: `${formatMoney(bill, options)} + ${formatInput(tipPercent, options)}%, ${formatCount(peopleCount, 'person', options, 'people')}`,
        result: { format: 'money', value: serializeValue(shares[0]) },
        outputs: {
          tip: serializeValue(tip),
          total: serializeValue(total),
          largestShare: serializeValue(shares[0]),
        },
        rows: [...statistics, ...unevenShares],
        resolvedInputs: form.resolvedTexts,
      },
    },
  };
}
