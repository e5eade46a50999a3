import { Rational } from '../../engine';
import { fromCents, roundToCents, splitAmount, toCents } from './money';
import { calculatePercentOf } from './percentages';

export const MAX_PEOPLE_COUNT = 1000;

interface TipSplitInput {
  bill: Rational;
  tipPercent: Rational;
  peopleCount: number;
  /** Rounds each share up to a whole amount, and adds the surplus to the tip. */
  roundsUp?: boolean;
}

interface TipSplit {
  tip: Rational;
  total: Rational;
  /** Largest first. They sum to total. */
  shares: Rational[];
}

export function calculateTipSplit({
  bill,
  tipPercent,
  peopleCount,
  roundsUp = false,
}: TipSplitInput): TipSplit {
  if (!Number.isInteger(peopleCount) || peopleCount < 1 || peopleCount > MAX_PEOPLE_COUNT) {
    throw new RangeError(
      `peopleCount must be an integer from 1 to ${MAX_PEOPLE_COUNT}, got ${peopleCount}`,
    );
  }
  const roundedBill = roundToCents(bill);
  const totalBeforeRounding = roundedBill.add(roundToCents(calculatePercentOf(tipPercent, bill)));
  const people = Rational.of(peopleCount);
  const total = roundsUp
    ? Rational.of(totalBeforeRounding.divide(people).ceil()).multiply(people)
    : totalBeforeRounding;
  return {
    tip: total.subtract(roundedBill),
    total,
    shares: splitAmount(toCents(total), peopleCount).map(fromCents),
  };
}
