import { evaluateFormula, Rational, type EvaluationResult } from '../../engine';
import {
  calculateGrowthFactors,
  getPeriodRate,
  roundDecimalToCents,
  toDecimal,
  type GrowthFactors,
} from './compounding';
import { roundToCents } from './money';
import { calculatePercentOf } from './percentages';

export const MAX_SAVINGS_YEARS = 100;

export const PERIODS_PER_YEAR = {
  daily: 365,
  weekly: 52,
  monthly: 12,
  quarterly: 4,
  semiannual: 2,
  yearly: 1,
} as const;

/** The rate is nominal. Interest compounds, and a deposit is made, at the end of each period. */
interface CompoundingTerms {
  annualRatePercent: Rational;
  years: Rational;
  periodsPerYear: number;
}

export interface SavingsPlan extends CompoundingTerms {
  principal: Rational;
  depositPerPeriod: Rational;
}

interface SavingsResult {
  futureValue: Rational;
  /** The principal and all deposits. */
  contributions: Rational;
  interest: Rational;
}

interface SavingsPoint {
  year: number;
  balance: number;
  contributions: number;
}

function getPeriodCount({ years, periodsPerYear }: CompoundingTerms): Rational {
  return years.multiply(Rational.of(periodsPerYear));
}

function calculateTermFactors(terms: CompoundingTerms): GrowthFactors {
  if (terms.years.sign() <= 0 || terms.years.compare(Rational.of(MAX_SAVINGS_YEARS)) > 0) {
    throw new RangeError(
      `years must be above 0 and at most ${MAX_SAVINGS_YEARS}, got ${terms.years.toString()}`,
    );
  }
  return calculateGrowthFactors(
    getPeriodRate(terms.annualRatePercent, terms.periodsPerYear),
    getPeriodCount(terms),
  );
}

/** P(1 + i)^n + D((1 + i)^n − 1)/i, rounded to cents once. */
export function calculateSavings(plan: SavingsPlan): SavingsResult {
  const { growth, annuity } = calculateTermFactors(plan);
  const futureValue = roundDecimalToCents(
    growth.times(toDecimal(plan.principal)).plus(annuity.times(toDecimal(plan.depositPerPeriod))),
  );
  const contributions = roundToCents(
    plan.principal.add(plan.depositPerPeriod.multiply(getPeriodCount(plan))),
  );
  return { futureValue, contributions, interest: futureValue.subtract(contributions) };
}

/** Returns the deposit per period, rounded to cents; 0 when principal alone reaches goal. */
export function calculateDepositForGoal(
  goal: Rational,
  principal: Rational,
  terms: CompoundingTerms,
): Rational {
  const { growth, annuity } = calculateTermFactors(terms);
  const shortfall = toDecimal(goal).minus(growth.times(toDecimal(principal)));
  return shortfall.isNegative() ? Rational.ZERO : roundDecimalToCents(shortfall.div(annuity));
}

/** Samples the plan at intervalCount + 1 evenly spaced times, in doubles, for a chart. */
export function sampleSavings(plan: SavingsPlan, intervalCount: number): SavingsPoint[] {
  const principal = plan.principal.toNumber();
  const deposit = plan.depositPerPeriod.toNumber();
  const rate = getPeriodRate(plan.annualRatePercent, plan.periodsPerYear).toNumber();
  const yearsPerInterval = plan.years.toNumber() / intervalCount;
  return Array.from({ length: intervalCount + 1 }, (_, index) => {
    const year = index * yearsPerInterval;
    const periodCount = year * plan.periodsPerYear;
    const relativeGain = Math.expm1(periodCount * Math.log1p(rate));
    const annuity = rate === 0 ? periodCount : relativeGain / rate;
    return {
      year,
      balance: principal * (1 + relativeGain) + deposit * annuity,
      contributions: principal + deposit * periodCount,
    };
  });
}

/** Returns the compound annual growth rate as a percentage. */
export function calculateGrowthRate(
  startValue: Rational,
  endValue: Rational,
  years: Rational,
): EvaluationResult {
  return evaluateFormula('((final / initial) ^ (1 / years) - 1) * 100', {
    initial: startValue,
    final: endValue,
    years,
  });
}

export function calculateSimpleInterest(
  principal: Rational,
  annualRatePercent: Rational,
  years: Rational,
): Rational {
  return roundToCents(calculatePercentOf(annualRatePercent, principal).multiply(years));
}
