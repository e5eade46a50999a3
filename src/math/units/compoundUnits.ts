import { Rational, toRational, type Numeric } from '../../engine';
import { getBaseFactor } from './convertUnit';
import type { Unit } from './unit';
import { findUnits } from './unitLookup';
import { getUnit } from './unitTable';

const MINOR_UNIT_IDS = new Map([
  ['foot', 'inch'],
  ['pound', 'ounce'],
  ['stone', 'pound'],
  ['hour', 'minute'],
  ['minute', 'second'],
]);

/** Digits with their separators, an exponent or a fraction: "1,250.5", "1 250", "11 1/2", "½". */
const NUMBER_SOURCE = String.raw`[-−]?(?:[.,]?\d(?:[\d.,/\s]*\d)?(?:[eE][-+]?\d+)?(?:\s?[¼-¾⅓-⅞])?|[¼-¾⅓-⅞])`;
/** Digits belong to a unit only in "m2" and in "L/100 km". */
const UNIT_SOURCE = String.raw`[a-z]+\^?[23]$|[^\d+]*(?:100\s?km$)?`;
const MEASUREMENT_PATTERN = new RegExp(
  String.raw`(${NUMBER_SOURCE})\s*(${UNIT_SOURCE})\+?\s*`,
  'g',
);

/** Returns the unit that customarily follows unit, as inches follow feet, or null. */
export function getMinorUnit(unit: Unit): Unit | null {
  const minorUnitId = MINOR_UNIT_IDS.get(unit.id);
  return minorUnitId ? getUnit(minorUnitId) : null;
}

/**
 * Splits 5.5 ft into 5 ft and 6 in. The minor part rounds to decimalPlaces and carries into the
 * major part. Both parts have the sign of value.
 */
export function splitCompoundValue(
  value: Numeric,
  majorUnit: Unit,
  minorUnit: Unit,
  decimalPlaces: number,
): { major: Rational; minor: Rational } {
  const minorPerMajor = toRational(getBaseFactor(majorUnit)).divide(
    toRational(getBaseFactor(minorUnit)),
  );
  const totalMinor = toRational(value).multiply(minorPerMajor).roundToDecimalPlaces(decimalPlaces);
  const major = Rational.of(totalMinor.divide(minorPerMajor).trunc());
  return { major, minor: totalMinor.subtract(major.multiply(minorPerMajor)) };
}

interface MeasurementText {
  numberText: string;
  unit: Unit;
}

/**
 * Splits text such as `5'11"`, `7 lb + 9 oz` or `12 km` into its parts. An ambiguous unit resolves
 * to the category of contextUnit. Returns null unless all of text consists of such parts.
 */
export function splitMeasurementText(text: string, contextUnit: Unit): MeasurementText[] | null {
  const source = text
    .trim()
    .replace(/['’′]{2}|“/g, '"')
    .replace(/‘/g, "'");
  const parts: MeasurementText[] = [];
  let matchedLength = 0;
  for (const [matchedText, numberText, unitText] of source.matchAll(MEASUREMENT_PATTERN)) {
    const candidates = findUnits(unitText.replace(/(,| and)\s*$/, ''));
    const namedUnit =
      candidates.find((unit) => unit.category === contextUnit.category) ?? candidates[0];
    const previousPart = parts[parts.length - 1];
    const impliedUnit = previousPart && unitText === '' ? getMinorUnit(previousPart.unit) : null;
    const unit = namedUnit ?? impliedUnit;
    if (!unit) return null;
    parts.push({ numberText, unit });
    matchedLength += matchedText.length;
  }
  return parts.length > 0 && matchedLength === source.length ? parts : null;
}
