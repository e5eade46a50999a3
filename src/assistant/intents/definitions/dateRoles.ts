import type { CalendarDate } from '../../../math/dates';
import type { IntentInput } from '../intentInput';
import { defineRole, type DefaultValue } from '../role';

function getToday({ context }: IntentInput): DefaultValue {
  return { kind: 'date', value: context.today };
}

export const DATE = defineRole('date', 'Date', 'date', { getDefault: getToday });
export const START_DATE = defineRole('start_date', 'From', 'date', {
  prompt: 'From which date?',
  getDefault: getToday,
});
export const END_DATE = defineRole('end_date', 'To', 'date', {
  prompt: 'Until which date?',
  // With neither date in the question, both would be today, so the end date is asked for.
  getDefault: (input) => (input.get('start_date').status === 'assumed' ? null : getToday(input)),
});

export function getDate(input: IntentInput, role: string): CalendarDate {
  return String(input.get(role).value);
}
