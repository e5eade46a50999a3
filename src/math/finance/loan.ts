import { Rational } from '../../engine';
import { MONTHS_PER_YEAR } from '../dates/calendarDate';
import {
  calculateGrowthFactors,
  getPeriodRate,
  roundDecimalToCents,
  toDecimal,
  type GrowthFactors,
} from './compounding';
import { fromCents, toCents } from './money';

export const MAX_LOAN_YEARS = 50;

const MAX_MONTH_COUNT = MAX_LOAN_YEARS * MONTHS_PER_YEAR;

interface LoanTerms {
  principal: Rational;
  annualRatePercent: Rational;
  monthCount: number;
}

/** In cents, which spares a 50-year schedule 150 fraction reductions. */
export interface LoanYear {
  /** Starts at 1. */
  year: number;
  principalCents: bigint;
  interestCents: bigint;
  endBalanceCents: bigint;
}

export interface LoanSchedule {
  /** Without the extra payment. */
  monthlyPayment: Rational;
  paymentCount: number;
  lastPayment: Rational;
  totalInterest: Rational;
  totalPaid: Rational;
  years: LoanYear[];
}

function calculateLoanFactors(annualRatePercent: Rational, monthCount: number): GrowthFactors {
  if (!Number.isInteger(monthCount) || monthCount < 1 || monthCount > MAX_MONTH_COUNT) {
    throw new RangeError(
      `monthCount must be an integer from 1 to ${MAX_MONTH_COUNT}, got ${monthCount}`,
    );
  }
  return calculateGrowthFactors(
    getPeriodRate(annualRatePercent, MONTHS_PER_YEAR),
    Rational.of(monthCount),
  );
}

/** P·r / (1 − (1 + r)^−n), rounded to cents. */
function calculateMonthlyPayment({
  principal,
  annualRatePercent,
  monthCount,
}: LoanTerms): Rational {
  const { growth, annuity } = calculateLoanFactors(annualRatePercent, monthCount);
  return roundDecimalToCents(toDecimal(principal).times(growth).div(annuity));
}

/** Returns the principal that monthlyPayment repays in monthCount months, rounded to cents. */
export function calculateAffordablePrincipal(
  monthlyPayment: Rational,
  annualRatePercent: Rational,
  monthCount: number,
): Rational {
  const { growth, annuity } = calculateLoanFactors(annualRatePercent, monthCount);
  return roundDecimalToCents(toDecimal(monthlyPayment).times(annuity).div(growth));
}

/** Interest rounds to cents each month. The payment of month monthCount clears any balance. */
function amortizeLoan(
  { principal, annualRatePercent, monthCount }: LoanTerms,
  payment: Rational,
): Omit<LoanSchedule, 'monthlyPayment'> {
  if (principal.sign() < 0 || annualRatePercent.sign() < 0) {
    throw new RangeError(
      `principal and annualRatePercent must not be negative, got ${principal.toString()} and ${annualRatePercent.toString()}`,
    );
  }
  const { numerator, denominator } = getPeriodRate(annualRatePercent, MONTHS_PER_YEAR);
  const halfDenominator = denominator / 2n;
  const paymentCents = toCents(payment);
  const years: LoanYear[] = [];
  let balanceCents = toCents(principal);
  let yearStartBalanceCents = balanceCents;
  let yearInterestCents = 0n;
  let totalInterestCents = 0n;
  let paidCents = 0n;
  let month = 0;

  do {
    month += 1;
    const interestCents = (balanceCents * numerator + halfDenominator) / denominator;
    const dueCents = balanceCents + interestCents;
    paidCents = month === monthCount || dueCents < paymentCents ? dueCents : paymentCents;
    balanceCents = dueCents - paidCents;
    yearInterestCents += interestCents;

    if (month % MONTHS_PER_YEAR === 0 || balanceCents === 0n) {
      years.push({
        year: years.length + 1,
        principalCents: yearStartBalanceCents - balanceCents,
        interestCents: yearInterestCents,
        endBalanceCents: balanceCents,
      });
      totalInterestCents += yearInterestCents;
      yearStartBalanceCents = balanceCents;
      yearInterestCents = 0n;
    }
  } while (balanceCents > 0n);

  return {
    paymentCount: month,
    lastPayment: fromCents(paidCents),
    totalInterest: fromCents(totalInterestCents),
    totalPaid: fromCents(toCents(principal) + totalInterestCents),
    years,
  };
}

/** extraPayment is added to every monthly payment, and shortens the schedule. */
export function calculateLoanSchedule(
  terms: LoanTerms,
  extraPayment = Rational.ZERO,
): LoanSchedule {
  const monthlyPayment = calculateMonthlyPayment(terms);
  return { monthlyPayment, ...amortizeLoan(terms, monthlyPayment.add(extraPayment)) };
}

/** Returns null when monthlyPayment does not repay principal within MAX_LOAN_YEARS. */
export function calculatePayoffSchedule(
  principal: Rational,
  annualRatePercent: Rational,
  monthlyPayment: Rational,
): LoanSchedule | null {
  const schedule = amortizeLoan(
    { principal, annualRatePercent, monthCount: MAX_MONTH_COUNT + 1 },
    monthlyPayment,
  );
  return schedule.paymentCount > MAX_MONTH_COUNT ? null : { monthlyPayment, ...schedule };
}
