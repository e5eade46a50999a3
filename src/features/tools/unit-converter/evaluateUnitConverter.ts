import {
  formatValue,
  getSign,
  Rational,
  serializeValue,
  toNumber,
  type FormatOptions,
  type Value,
} from '../../../engine';
import {
  convertMeasurements,
  convertUnit,
  getBaseFactor,
  getCategoryUnits,
  getMinorUnit,
  getUnit,
  splitCompoundValue,
  splitMeasurementText,
  type ConversionErrorCode,
  type Measurement,
  type Unit,
} from '../../../math/units';
import { FormReader } from '../form/FormReader';
import { makeOptional, type NumberRule } from '../form/numberRules';
import type { DetailRow, ToolContext, ToolEvaluation } from '../form/toolEvaluation';
import { formatApproximation, formatEquality, formatInput } from '../form/wording';
import { applyWrittenUnits, type ConverterInputs } from './converterInputs';

/** Each category lists its common units first. */
const COMMON_UNIT_COUNT = 9;
const RELATED_UNIT_COUNT = 4;
const MAX_MINOR_DECIMAL_PLACES = 2;

const ERROR_MESSAGES: Record<ConversionErrorCode, string> = {
  below_absolute_zero: 'Enter a temperature at or above absolute zero.',
  not_positive: 'Enter a fuel economy above 0.',
  incompatible_units: 'Choose two units of the same kind.',
};

interface ConverterDetails {
  /** The entered amount, such as "5 ft 11 in". */
  sourceText: string;
  formatValueIn: (unit: Unit) => string;
  relatedRows: DetailRow[];
}

function appendSymbol(numberText: string, { symbol }: Unit): string {
  return symbol === '°' ? `${numberText}°` : `${numberText} ${symbol}`;
}

function createMinorRule(minorUnit: Unit): NumberRule {
  return makeOptional({
    noun: minorUnit.pluralName.toLowerCase(),
    validate: (value) => (value.sign() < 0 ? 'Enter 0 or more.' : null),
  });
}

function readMeasurements(inputs: ConverterInputs, form: FormReader): Measurement[] | null {
  const unit = getUnit(inputs.fromUnitId);
  const minorUnit = getMinorUnit(unit);
  const minorValue = minorUnit
    ? form.readNumber('minorValue', inputs.minorValue, createMinorRule(minorUnit))
    : Rational.ZERO;
  const major = form.readValue('value', inputs.value, { noun: 'value' });
  if (!major && (splitMeasurementText(inputs.value, unit)?.length ?? 0) > 1) {
    form.addError('value', 'value', 'Enter one unit, or a pair such as 5 ft 11 in or 7 lb 9 oz.');
  }
  if (!major || !minorValue) return null;
  if (!minorUnit || minorValue.isZero()) return [{ value: major.value, unit }];
  return [
    { value: major.value, unit },
    { value: getSign(major.value) < 0 ? minorValue.negate() : minorValue, unit: minorUnit },
  ];
}

function formatMeasurements(
  [major, minor]: readonly Measurement[],
  options: FormatOptions,
): string {
  const majorText = appendSymbol(formatInput(major.value, options), major.unit);
  return minor
    ? `${majorText} ${appendSymbol(formatInput(minor.value, options).replace('−', ''), minor.unit)}`
    : majorText;
}

/** Returns text such as "5 ft 10.87 in", or null when value has no major part or no minor part. */
function formatCompoundValue(value: Value, unit: Unit, options: FormatOptions): string | null {
  const minorUnit = getMinorUnit(unit);
  if (!minorUnit) return null;
  const { major, minor } = splitCompoundValue(
    value,
    unit,
    minorUnit,
    Math.min(options.precision, MAX_MINOR_DECIMAL_PLACES),
  );
  if (major.isZero() || minor.isZero()) return null;
  return formatMeasurements(
    [
      { value: major, unit },
      { value: minor, unit: minorUnit },
    ],
    options,
  );
}

/** Returns text such as "1 km ≈ 0.6214 mi". Temperature scales are compared at 0. */
function formatRate(fromUnit: Unit, toUnit: Unit, options: FormatOptions): string | undefined {
  const reference = fromUnit.category === 'temperature' ? Rational.ZERO : Rational.ONE;
  const conversion = convertUnit(reference, fromUnit, toUnit);
  if (!conversion.ok) return undefined;
  return `${appendSymbol(reference.toString(), fromUnit)} ${appendSymbol(formatEquality(conversion.value, options), toUnit)}`;
}

/** Returns the common units that are closest in size to fromUnit. */
function listRelatedUnits(fromUnit: Unit, toUnit: Unit): Unit[] {
  const getLogFactor = (unit: Unit): number => Math.log(toNumber(getBaseFactor(unit)));
  const fromLogFactor = getLogFactor(fromUnit);
  return getCategoryUnits(fromUnit.category)
    .slice(0, COMMON_UNIT_COUNT)
    .filter((unit) => unit !== fromUnit && unit !== toUnit)
    .map((unit) => ({ unit, distance: Math.abs(getLogFactor(unit) - fromLogFactor) }))
    .sort((first, second) => first.distance - second.distance)
    .slice(0, RELATED_UNIT_COUNT)
    .map(({ unit }) => unit);
}

export function evaluateUnitConverter(
  enteredInputs: ConverterInputs,
  context: ToolContext,
): ToolEvaluation<'unit-converter', ConverterDetails> {
  const options = context.formatOptions;
  const inputs = applyWrittenUnits(enteredInputs, context.evaluationContext);
  const fromUnit = getUnit(inputs.fromUnitId);
  const toUnit = getUnit(inputs.toUnitId);
  const form = new FormReader(context);
  const measurements = readMeasurements(inputs, form);
  const conversion = measurements && convertMeasurements(measurements, toUnit);
  if (conversion?.ok === false) form.addError('value', 'value', ERROR_MESSAGES[conversion.code]);
  if (!measurements || !conversion?.ok)
    return form.createIncomplete(toUnit.pluralName, 'it converted');

  const formatValueIn = (unit: Unit): string => {
    const other = convertMeasurements(measurements, unit);
    return other.ok ? formatApproximation(other.value, options) : '';
  };
  const sourceText = formatMeasurements(measurements, options);
  const compoundText = formatCompoundValue(conversion.value, toUnit, options);
  const relatedUnits = listRelatedUnits(fromUnit, toUnit);
  const { text, isRounded } = formatValue(conversion.value, options);

  return {
    caption: `${sourceText} is`,
    result: {
      text,
      isRounded,
      unit: toUnit.symbol,
      note: compoundText ? `That’s ${compoundText}` : formatRate(fromUnit, toUnit, options),
      sourceText,
      formatValueIn,
      relatedRows: relatedUnits.map((unit) => ({
        label: unit.pluralName,
        value: formatValueIn(unit),
        unit: unit.symbol,
      })),
      record: {
        summary: `${sourceText} to ${toUnit.symbol}`,
        result: { format: 'number', value: serializeValue(conversion.value), unit: toUnit.symbol },
        outputs: { convertedValue: serializeValue(conversion.value) },
        rows: [
          { label: 'From', value: fromUnit.name },
          { label: 'To', value: toUnit.name },
        ],
        resolvedInputs: { ...inputs, ...form.resolvedTexts },
      },
    },
  };
}
