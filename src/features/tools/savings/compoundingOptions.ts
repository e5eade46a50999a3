import type { ToolInputs } from '../../../tool-catalog';

type Compounding = ToolInputs<'savings'>['compounding'];

/** In the picker's order. */
export const COMPOUNDING_WORDS: Record<Compounding, { adjective: string; period: string }> = {
  daily: { adjective: 'Daily', period: 'day' },
  weekly: { adjective: 'Weekly', period: 'week' },
  monthly: { adjective: 'Monthly', period: 'month' },
  quarterly: { adjective: 'Quarterly', period: 'quarter' },
  semiannual: { adjective: 'Half-yearly', period: 'half year' },
  yearly: { adjective: 'Yearly', period: 'year' },
};

export const COMPOUNDING_OPTIONS = Object.entries(COMPOUNDING_WORDS).map(
  ([value, { adjective }]) => ({ value: value as Compounding, label: adjective }),
);
