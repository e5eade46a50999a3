import { BASE_INTENTS } from './definitions/base';
import { BEST_BUY_INTENTS } from './definitions/bestBuy';
import { CALENDAR_INTENTS } from './definitions/calendar';
import { DATE_INTENTS } from './definitions/date';
import { DISCOUNT_INTENTS } from './definitions/discount';
import { EQUATION_INTENTS } from './definitions/equation';
import { EXPRESSION_INTENTS } from './definitions/expression';
import { FRACTION_INTENTS } from './definitions/fraction';
import { INTEREST_INTENTS } from './definitions/interest';
import { LOAN_INTENTS } from './definitions/loan';
import { MARGIN_INTENTS } from './definitions/margin';
import { PERCENT_INTENTS } from './definitions/percent';
import { PRIME_INTENTS } from './definitions/primes';
import { SAVINGS_INTENTS } from './definitions/savings';
import { STATISTICS_INTENTS } from './definitions/statistics';
import { TAX_INTENTS } from './definitions/tax';
import { TIP_INTENTS } from './definitions/tip';
import { UNIT_INTENTS } from './definitions/unit';
import type { Intent } from './intent';

const INTENTS: readonly Intent[] = [
  { id: 'out_of_scope', title: 'Not a calculation', roles: [] },
  { id: 'needs_live_data', title: 'Needs live data', roles: [] },
  { id: 'explain', title: 'Explain a concept', roles: [] },
  ...EXPRESSION_INTENTS,
  ...PERCENT_INTENTS,
  ...TIP_INTENTS,
  ...DISCOUNT_INTENTS,
  ...TAX_INTENTS,
  ...MARGIN_INTENTS,
  ...LOAN_INTENTS,
  ...SAVINGS_INTENTS,
  ...INTEREST_INTENTS,
  ...STATISTICS_INTENTS,
  ...PRIME_INTENTS,
  ...EQUATION_INTENTS,
  ...BASE_INTENTS,
  ...UNIT_INTENTS,
  ...DATE_INTENTS,
  ...CALENDAR_INTENTS,
  ...FRACTION_INTENTS,
  ...BEST_BUY_INTENTS,
];

const INTENTS_BY_ID = new Map(INTENTS.map((intent) => [intent.id, intent]));

export const INTENT_IDS = INTENTS.map(({ id }) => id);

export function getIntent(id: string): Intent {
  const intent = INTENTS_BY_ID.get(id);
  if (!intent) throw new RangeError(`id must be a registered intent, got ${id}`);
  return intent;
}
