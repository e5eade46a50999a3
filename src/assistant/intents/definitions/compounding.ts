import { Rational } from '../../../engine';
import { toOperandSource, type IntentInput } from '../intentInput';
import { defineRole } from '../role';
import { getYears } from './financeTerms';

/** Interest compounds with each deposit, or monthly when there are none. */
export const COMPOUNDING = defineRole('compounding', 'Compounding', 'frequency', {
  getDefault: (input) => ({
    kind: 'frequency',
    value: input.list('deposit_frequency').at(0)?.value ?? '12',
  }),
});

/** Infinity for continuous compounding. */
export function getPeriodsPerYear(input: IntentInput, role: string): number {
  return Number(input.get(role).value);
}

/** Returns engine source for the factor by which a balance grows in `years`. */
export function getGrowthSource(input: IntentInput, years = getYears(input)): string {
  const periodsPerYear = getPeriodsPerYear(input, 'compounding');
  if (periodsPerYear === Infinity) {
    return input.fillTemplate(`e^({interest_rate}%*${toOperandSource(years)})`);
  }
  const base = periodsPerYear === 1 ? '1+{interest_rate}%' : `1+{interest_rate}%/${periodsPerYear}`;
  const periodCount = years.multiply(Rational.fromNumber(periodsPerYear));
  const exponent = periodCount.equals(Rational.ONE) ? '' : `^${toOperandSource(periodCount)}`;
  return input.fillTemplate(`(${base})${exponent}`);
}

/** Returns engine source for the interest of one of periodsPerYear periods, as a fraction of 1. */
export function getPeriodRateSource(input: IntentInput, periodsPerYear: number): string {
  if (periodsPerYear !== getPeriodsPerYear(input, 'compounding')) {
    return `(${getGrowthSource(input, Rational.fromNumber(periodsPerYear).invert())}-1)`;
  }
  return input.fillTemplate(
    periodsPerYear === 1 ? '({interest_rate}%)' : `({interest_rate}%/${periodsPerYear})`,
  );
}
