import fc from 'fast-check';

import { readCases } from '../../../test/readCases';
import { Rational } from '../../engine';
import {
  calculateAffordablePrincipal,
  calculateLoanSchedule,
  calculatePayoffSchedule,
  fromCents,
} from '.';

const MORTGAGE = {
  principal: Rational.of(200000),
  annualRatePercent: Rational.of(6),
  monthCount: 360,
};

const loanTerms = fc.record({
  principal: fc.bigInt({ min: 1n, max: 10n ** 17n }).map(fromCents),
  annualRatePercent: fc
    .integer({ min: 0, max: 100_000 })
    .map((thousandths) => Rational.of(thousandths, 1000)),
  monthCount: fc.integer({ min: 1, max: 600 }),
});

describe('calculateLoanSchedule', () => {
  it.each(readCases('tools').filter(({ tool }) => tool === 'loan'))(
    'passes $id',
    ({ input, expected }) => {
      const schedule = calculateLoanSchedule({
        principal: Rational.parse(input.principal),
        annualRatePercent: Rational.parse(input.annualRatePercent),
        monthCount: input.years * 12,
      });

      expect({
        monthlyPayment: schedule.monthlyPayment.toFixed(2),
        paymentCount: schedule.paymentCount,
        lastPayment: schedule.lastPayment.toFixed(2),
        totalInterest: schedule.totalInterest.toFixed(2),
        totalPaid: schedule.totalPaid.toFixed(2),
        firstYearInterest: fromCents(schedule.years[0].interestCents).toFixed(2),
        firstYearEndBalance: fromCents(schedule.years[0].endBalanceCents).toFixed(2),
      }).toEqual(expected);
    },
  );

  it('repays exactly the principal', () => {
    fc.assert(
      fc.property(loanTerms, (terms) => {
        const repaidCents = calculateLoanSchedule(terms).years.reduce(
          (sum, year) => sum + year.principalCents,
          0n,
        );

        expect(fromCents(repaidCents).toString()).toBe(terms.principal.toString());
      }),
      { seed: 1, numRuns: 300 },
    );
  });

  it('makes totalPaid the sum of the payments', () => {
    fc.assert(
      fc.property(loanTerms, (terms) => {
        const { monthlyPayment, paymentCount, lastPayment, totalPaid } =
          calculateLoanSchedule(terms);
        const paymentSum = monthlyPayment.multiply(Rational.of(paymentCount - 1)).add(lastPayment);

        expect(paymentSum.toString()).toBe(totalPaid.toString());
      }),
      { seed: 2, numRuns: 300 },
    );
  });

  it('rounds a payment of exactly half a cent away from zero', () => {
    const terms = { principal: Rational.of(6), annualRatePercent: Rational.ONE, monthCount: 1 };

    expect(calculateLoanSchedule(terms).monthlyPayment.toString()).toBe('6.01');
  });

  it('ends earlier with an extra payment', () => {
    expect(calculateLoanSchedule(MORTGAGE, Rational.of(200)).paymentCount).toBe(252);
  });

  it.each([0, 601, 1.5])('throws RangeError when monthCount is %s', (monthCount) => {
    expect(() => calculateLoanSchedule({ ...MORTGAGE, monthCount })).toThrow(RangeError);
  });
});

describe('calculateAffordablePrincipal', () => {
  it('returns the present value of the payments', () => {
    expect(calculateAffordablePrincipal(Rational.of(1500), Rational.of(6), 360).toString()).toBe(
      '250187.42',
    );
  });
});

describe('calculatePayoffSchedule', () => {
  it('counts a final partial payment', () => {
    expect(
      calculatePayoffSchedule(Rational.of(5000), Rational.of(18), Rational.of(200)).paymentCount,
    ).toBe(32);
  });

  it('returns null when the payment does not exceed the interest', () => {
    expect(
      calculatePayoffSchedule(Rational.of(10000), Rational.of(24), Rational.of(200)),
    ).toBeNull();
  });
});
