import fc from 'fast-check';

import { readCases } from '../../../test/readCases';
import { Rational, serializeValue } from '../../engine';
import {
  calculateDepositForGoal,
  calculateGrowthRate,
  calculateSavings,
  calculateSimpleInterest,
  PERIODS_PER_YEAR,
  sampleSavings,
} from '.';

const plans = fc.record({
  principal: fc.integer({ min: 0, max: 1e6 }).map((amount) => Rational.of(amount)),
  depositPerPeriod: fc.integer({ min: 1, max: 1e6 }).map((cents) => Rational.of(cents, 100)),
  annualRatePercent: fc
    .integer({ min: -500, max: 2000 })
    .map((basisPoints) => Rational.of(basisPoints, 100)),
  years: fc.integer({ min: 1, max: 100 }).map((years) => Rational.of(years)),
  periodsPerYear: fc.constantFrom(...Object.values(PERIODS_PER_YEAR)),
});

function listCases(toolName) {
  return readCases('tools').filter(({ tool }) => tool === toolName);
}

describe('calculateSavings', () => {
  it.each(listCases('savings'))('passes $id', ({ input, expected }) => {
    const { futureValue } = calculateSavings({
      principal: Rational.parse(input.principal),
      depositPerPeriod: Rational.parse(input.depositPerPeriod),
      annualRatePercent: Rational.parse(input.annualRatePercent),
      years: Rational.of(input.years),
      periodsPerYear: input.periodsPerYear,
    });

    expect(futureValue.toFixed(2)).toBe(expected.futureValue);
  });

  it('agrees with the last point of sampleSavings', () => {
    fc.assert(
      fc.property(plans, (plan) => {
        const futureValue = calculateSavings(plan).futureValue.toNumber();

        expect(Math.abs(sampleSavings(plan, 4)[4].balance - futureValue)).toBeLessThan(
          0.0051 + futureValue * 1e-12,
        );
      }),
      { seed: 1, numRuns: 200 },
    );
  });
});

describe('calculateDepositForGoal', () => {
  it('inverts calculateSavings', () => {
    fc.assert(
      fc.property(plans, (plan) => {
        const deposit = calculateDepositForGoal(
          calculateSavings(plan).futureValue,
          plan.principal,
          plan,
        );

        expect(deposit.toString()).toBe(plan.depositPerPeriod.toString());
      }),
      { seed: 2, numRuns: 200 },
    );
  });

  it('returns 0 when the principal alone reaches the goal', () => {
    const terms = { annualRatePercent: Rational.of(10), years: Rational.of(10), periodsPerYear: 1 };

    expect(calculateDepositForGoal(Rational.of(2000), Rational.of(1000), terms).isZero()).toBe(
      true,
    );
  });
});

describe('calculateGrowthRate', () => {
  it.each(listCases('growth_rate'))('passes $id', ({ input, expected }) => {
    const result = calculateGrowthRate(
      Rational.parse(input.start),
      Rational.parse(input.end),
      Rational.parse(input.years),
    );

    expect(
      result.ok
        ? { annualRatePercent: serializeValue(result.value) }
        : { error: result.error.code },
    ).toEqual(expected);
  });
});

describe('calculateSimpleInterest', () => {
  it('multiplies principal, rate and years', () => {
    expect(
      calculateSimpleInterest(
        Rational.of(2500),
        Rational.parse('4.5'),
        Rational.parse('1.5'),
      ).toString(),
    ).toBe('168.75');
  });
});
