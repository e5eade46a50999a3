import { MONTHS_PER_YEAR } from '../../math/finance';
import { toOperandSource } from '../intents/intentInput';
import type { QuantityValue } from './createQuantity';

const MONTHLY_RATE_PATTERN =
  /^\s*(?:(?:a |per |\/ ?)month (?:for|over|interest)|monthly (?:interest|rate))\b/i;

/** The words after a payment, and the number of such payments in a year. */
const PAYMENT_PERIODS: readonly [RegExp, number][] = [
  [/^\s*(?:bi-?weekly|fortnightly|every (?:other week|fortnight)|(?:a|per) fortnight)\b/i, 26],
  [/^\s*(?:weekly|(?:a |per |each |every |\/ ?)week)\b/i, 52],
  [/^\s*(?:quarterly|(?:a|per|each|every) quarter)\b/i, 4],
  [/^\s*(?:yearly|annually|(?:a |per |each |every |\/ ?)year)\b/i, 1],
];
const MONTHLY_PAYMENT_ROLE_IDS = ['payment', 'extra_payment'];

/**
 * Interest rates are yearly and loan payments are monthly. Restates a value whose followingText
 * names another period: "2% a month for" becomes 2 × 12, and "400 a week" 400 × 52 ÷ 12.
 */
export function convertStatedPeriod(
  quantity: QuantityValue,
  roleId: string,
  followingText: string,
): QuantityValue {
  const source = toOperandSource(quantity.value);
  if (roleId === 'interest_rate' && MONTHLY_RATE_PATTERN.test(followingText)) {
    return { ...quantity, value: `${source}*${MONTHS_PER_YEAR}` };
  }
  const period = PAYMENT_PERIODS.find(([pattern]) => pattern.test(followingText));
  if (!period || !MONTHLY_PAYMENT_ROLE_IDS.includes(roleId)) return quantity;
  const [, paymentsPerYear] = period;
  const yearlySource = paymentsPerYear === 1 ? source : `${source}*${paymentsPerYear}`;
  return { ...quantity, value: `${yearlySource}/${MONTHS_PER_YEAR}` };
}
