import fc from 'fast-check';

import { readCases } from '../../../test/readCases';
import {
  addToDate,
  calculateDateDifference,
  formatDateWithWeekday,
  getDayOfYear,
  getWeekdayIndex,
  getWeekdayName,
} from '.';

const cases = readCases('tools');
const dates = fc
  .integer({ min: -700_000, max: 2_000_000 })
  .map((offset) => addToDate('1970-01-01', offset, 'days'));

function isWeekday(date) {
  return getWeekdayIndex(date) % 6 !== 0;
}

describe('calculateDateDifference', () => {
  it.each(cases.filter(({ tool }) => tool === 'date_difference'))(
    'passes $id',
    ({ input, expected }) => {
      expect(calculateDateDifference(input.start, input.end)).toMatchObject(expected);
    },
  );

  it('measures reversed dates from the earlier one', () => {
    expect(calculateDateDifference('2027-06-21', '2027-01-10')).toMatchObject({
      isReversed: true,
      totalDays: 162,
      months: 5,
      days: 11,
    });
  });

  it('returns months and days that lead from the start to the end', () => {
    fc.assert(
      fc.property(dates, fc.integer({ min: 0, max: 5000 }), (startDate, dayCount) => {
        const endDate = addToDate(startDate, dayCount, 'days');
        const { years, months, days } = calculateDateDifference(startDate, endDate);

        expect(addToDate(addToDate(startDate, 12 * years + months, 'months'), days, 'days')).toBe(
          endDate,
        );
      }),
      { seed: 1, numRuns: 500 },
    );
  });

  it('counts the weekdays from the start up to the end, which is excluded', () => {
    fc.assert(
      fc.property(dates, fc.integer({ min: 0, max: 40 }), (startDate, dayCount) => {
        const span = Array.from({ length: dayCount }, (_, offset) =>
          addToDate(startDate, offset, 'days'),
        );

        expect(
          calculateDateDifference(startDate, addToDate(startDate, dayCount, 'days')).weekdayCount,
        ).toBe(span.filter(isWeekday).length);
      }),
      { seed: 2, numRuns: 300 },
    );
  });
});

describe('addToDate', () => {
  it.each(cases.filter(({ tool }) => tool === 'date_add'))('passes $id', ({ input, expected }) => {
    const unit = 'months' in input ? 'months' : 'days';
    const date = addToDate(input.start, input[unit], unit);

    expect({ date, weekday: getWeekdayName(date) }).toEqual(expected);
  });

  it('clamps a leap day when adding years', () => {
    expect(addToDate('2024-02-29', 1, 'years')).toBe('2025-02-28');
  });

  it.each([
    ['2027-01-08', 1, '2027-01-11'],
    ['2027-01-09', 5, '2027-01-15'],
    ['2027-01-11', -1, '2027-01-08'],
    ['2027-01-10', -10, '2026-12-28'],
  ])('skips weekends from %s by %i weekdays', (startDate, amount, expected) => {
    expect(addToDate(startDate, amount, 'weekdays')).toBe(expected);
  });

  it.each([
    [8000, 'years'],
    [-2027, 'years'],
    [1e300, 'days'],
    [1e300, 'weekdays'],
    [-1e300, 'months'],
  ])('returns null when %d %s leaves the calendar', (amount, unit) => {
    expect(addToDate('2027-01-10', amount, unit)).toBeNull();
  });
});

it('keeps a two-digit year in the first century', () => {
  expect(formatDateWithWeekday('0099-03-01')).toBe('Sun, Mar 1, 99');
});

it('counts the leap day in getDayOfYear', () => {
  expect(getDayOfYear('2028-12-31')).toBe(366);
});
