import { Rational } from '../../../engine';
import { AnswerError } from '../answerError';
import type { IntentInput } from '../intentInput';
import { defineRole, makeOptional } from '../role';

export const INTEREST_RATE = defineRole('interest_rate', 'Interest rate', 'percent');
export const TERM = defineRole('term', 'Term', 'measure', {
  prompt: 'For how many years?',
  defaultUnitId: 'year',
  isRepeatable: true,
});
export const RESULT_UNIT = makeOptional(defineRole('result_unit', 'Answer in', 'unit'));

/** Finance counts 52 weeks and 365 days to the year, unlike the unit converter's Julian year. */
export const YEARS_PER_UNIT: Readonly<Record<string, Rational | undefined>> = {
  day: Rational.of(1, 365),
  week: Rational.of(1, 52),
  fortnight: Rational.of(1, 26),
  month: Rational.of(1, 12),
  year: Rational.ONE,
  decade: Rational.of(10),
  century: Rational.HUNDRED,
};

/** Sums the durations of role, as in "2 years 6 months". */
export function getYears(input: IntentInput, role = 'term'): Rational {
  return input.list(role).reduce((years, quantity) => {
    const yearsPerUnit = YEARS_PER_UNIT[quantity.unitId ?? 'year'];
    if (!yearsPerUnit) throw new AnswerError(`${quantity.label} must be in days, months or years`);
    return years.add(input.toNumber(quantity).multiply(yearsPerUnit));
  }, Rational.ZERO);
}
