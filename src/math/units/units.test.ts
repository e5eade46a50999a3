import fc from 'fast-check';

import { readCases } from '../../../test/readCases';
import { Rational, serializeValue, toDecimalText, toNumber } from '../../engine';
import {
  convertMeasurements,
  convertUnit,
  findUnits,
  getCategoryUnits,
  getUnit,
  searchUnits,
  splitCompoundValue,
  splitMeasurementText,
  UNIT_CATEGORIES,
} from '.';
import { UNITS } from './unitTable';

function convertText(valueText, fromId, toId) {
  return convertUnit(Rational.parse(valueText), getUnit(fromId), getUnit(toId));
}

describe('UNITS', () => {
  it('has at least 130 units', () => {
    expect(UNITS.length).toBeGreaterThanOrEqual(130);
  });

  it.each(['id', 'name', 'symbol'])('gives each unit its own %s', (key) => {
    expect(new Set(UNITS.map((unit) => unit[key])).size).toBe(UNITS.length);
  });

  it.each(UNIT_CATEGORIES)('has several units of %s', (category) => {
    expect(getCategoryUnits(category).length).toBeGreaterThan(3);
  });
});

describe('convertUnit', () => {
  it.each(readCases('units'))('passes $id', ({ value, from, to, expected }) => {
    const result = convertUnit(Rational.parse(value), findUnits(from)[0], findUnits(to)[0]);

    // expected has 15 significant digits.
    expect(Math.abs(toNumber(result.value) / Number(expected) - 1)).toBeLessThan(1e-14);
  });

  it('keeps a multiple of π exact', () => {
    expect(serializeValue(convertText('90', 'degree', 'radian').value)).toBe('0.5*pi');
  });

  it('accepts absolute zero', () => {
    expect(serializeValue(convertText('-459.67', 'fahrenheit', 'kelvin').value)).toBe('0');
  });

  it.each([
    ['-273.16', 'celsius', 'kelvin', 'below_absolute_zero'],
    ['0', 'mile-per-us-gallon', 'liter-per-100-kilometers', 'not_positive'],
    ['1', 'meter', 'kilogram', 'incompatible_units'],
  ])('refuses %s %s to %s with %s', (value, fromId, toId, code) => {
    expect(convertText(value, fromId, toId)).toEqual({ ok: false, code });
  });

  it('returns the original value after a round trip', () => {
    const unitPairs = fc
      .constantFrom(...UNITS)
      .chain((unit) =>
        fc.tuple(fc.constant(unit), fc.constantFrom(...getCategoryUnits(unit.category))),
      );
    fc.assert(
      fc.property(
        unitPairs,
        fc.integer({ min: 1, max: 1e9 }),
        ([fromUnit, toUnit], thousandths) => {
          const value = Rational.of(thousandths, 1000);
          const roundTrip = convertUnit(
            convertUnit(value, fromUnit, toUnit).value,
            toUnit,
            fromUnit,
          );

          expect(toDecimalText(roundTrip.value, 18)).toBe(toDecimalText(value, 18));
        },
      ),
      { seed: 1, numRuns: 1000 },
    );
  });
});

describe('convertMeasurements', () => {
  it('adds the parts', () => {
    const parts = [
      { value: Rational.of(5), unit: getUnit('foot') },
      { value: Rational.of(11), unit: getUnit('inch') },
    ];

    expect(toNumber(convertMeasurements(parts, getUnit('centimeter')).value)).toBe(180.34);
  });

  it('refuses to add temperatures', () => {
    const part = { value: Rational.of(20), unit: getUnit('celsius') };

    expect(convertMeasurements([part, part], getUnit('kelvin')).ok).toBe(false);
  });
});

describe('findUnits', () => {
  it.each([
    ['Metres', 'meter'],
    ['fl. oz.', 'us-fluid-ounce'],
    ['m^2', 'square-meter'],
    ['sq ft', 'square-foot'],
    ['feet', 'foot'],
    ['inches', 'inch'],
    ['° F', 'fahrenheit'],
    ['cups', 'us-cup'],
    ['mW', 'milliwatt'],
    ['MW', 'megawatt'],
    ['gb', 'gigabyte'],
    ['MB', 'megabyte'],
    ['Mb', 'megabit'],
    ['L/100km', 'liter-per-100-kilometers'],
  ])('reads %s as %s', (text, id) => {
    expect(findUnits(text)[0].id).toBe(id);
  });

  it('offers the fluid ounce as a second reading of oz', () => {
    expect(findUnits('oz').map((unit) => unit.id)).toEqual(['ounce', 'us-fluid-ounce']);
  });

  it('returns no unit for another word', () => {
    expect(findUnits('constructor')).toEqual([]);
  });
});

describe('searchUnits', () => {
  it('matches the start of any word', () => {
    expect(searchUnits('gall').map((unit) => unit.id)).toEqual(
      expect.arrayContaining(['us-gallon', 'imperial-gallon']),
    );
  });

  it('lists an exact spelling first', () => {
    expect(searchUnits('mi')[0].id).toBe('mile');
  });
});

describe('splitMeasurementText', () => {
  it.each([
    [`5'11"`, '5 foot, 11 inch'],
    ['5’11”', '5 foot, 11 inch'],
    [`5' 11''`, '5 foot, 11 inch'],
    [`5'11`, '5 foot, 11 inch'],
    [`5'3`, '5 foot, 3 inch'],
    ['5 ft 2', '5 foot, 2 inch'],
    ['5 feet, 11 1/2 inches', '5 foot, 11 1/2 inch'],
    ['7 lb + 9 oz', '7 pound, 9 ounce'],
    ['7lbs and 9oz', '7 pound, 9 ounce'],
    ['1,250.5 km', '1,250.5 kilometer'],
    ['1 250 km', '1 250 kilometer'],
    ['1.5e3 m', '1.5e3 meter'],
    ['½ cup', '½ us-cup'],
    ['−40 °C', '−40 celsius'],
    ['65 m2', '65 square-meter'],
    ['8 L/100 km', '8 liter-per-100-kilometers'],
  ])('splits %s', (text, expected) => {
    const parts = splitMeasurementText(text, getUnit('meter'));

    expect(parts.map(({ numberText, unit }) => `${numberText} ${unit.id}`).join(', ')).toBe(
      expected,
    );
  });

  it.each(['12', '2+3', '1e3', '2pi', '5 apples', ''])('returns null for "%s"', (text) => {
    expect(splitMeasurementText(text, getUnit('meter'))).toBeNull();
  });

  it('reads an ambiguous unit in the category of contextUnit', () => {
    expect(splitMeasurementText('8 oz', getUnit('liter'))[0].unit.id).toBe('us-fluid-ounce');
  });
});

describe('splitCompoundValue', () => {
  it('carries a minor part that rounds up to a whole major unit', () => {
    const { major, minor } = splitCompoundValue(
      Rational.parse('5.9999'),
      getUnit('foot'),
      getUnit('inch'),
      2,
    );

    expect([major.toString(), minor.toString()]).toEqual(['6', '0']);
  });
});
