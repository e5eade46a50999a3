import type { EvaluationContext } from '../../../engine';
import {
  getMinorUnit,
  getUnit,
  splitMeasurementText,
  type Unit,
  type UnitCategory,
} from '../../../math/units';
import type { ToolInputs } from '../../../tool-catalog';

export type ConverterInputs = ToolInputs<'unit-converter'>;

const DEFAULT_UNIT_IDS: Record<UnitCategory, [from: string, to: string]> = {
  length: ['kilometer', 'mile'],
  mass: ['kilogram', 'pound'],
  temperature: ['celsius', 'fahrenheit'],
  area: ['square-meter', 'square-foot'],
  volume: ['liter', 'us-gallon'],
  speed: ['kilometer-per-hour', 'mile-per-hour'],
  time: ['day', 'hour'],
  data: ['gigabyte', 'gibibyte'],
  energy: ['kilocalorie', 'kilojoule'],
  power: ['kilowatt', 'horsepower'],
  pressure: ['bar', 'psi'],
  angle: ['degree', 'radian'],
  'fuel-economy': ['mile-per-us-gallon', 'liter-per-100-kilometers'],
};

function setUnits(inputs: ConverterInputs, fromUnitId: string, toUnitId: string): ConverterInputs {
  return {
    ...inputs,
    fromUnitId,
    toUnitId,
    minorValue: fromUnitId === inputs.fromUnitId ? inputs.minorValue : '',
  };
}

/** Returns the first of candidateIds that unit converts to, or else its category's default. */
function selectCounterpartId(unit: Unit, candidateIds: readonly string[]): string {
  const [defaultFromId, defaultToId] = DEFAULT_UNIT_IDS[unit.category];
  const candidateId = candidateIds.find(
    (id) => id !== unit.id && getUnit(id).category === unit.category,
  );
  return candidateId ?? (unit.id === defaultFromId ? defaultToId : defaultFromId);
}

export function selectCategory(inputs: ConverterInputs, category: UnitCategory): ConverterInputs {
  return getUnit(inputs.fromUnitId).category === category
    ? inputs
    : setUnits(inputs, ...DEFAULT_UNIT_IDS[category]);
}

export function selectFromUnit(inputs: ConverterInputs, unit: Unit): ConverterInputs {
  return setUnits(inputs, unit.id, selectCounterpartId(unit, [inputs.toUnitId, inputs.fromUnitId]));
}

export function selectToUnit(inputs: ConverterInputs, unit: Unit): ConverterInputs {
  return setUnits(inputs, selectCounterpartId(unit, [inputs.fromUnitId, inputs.toUnitId]), unit.id);
}

export function swapUnits(inputs: ConverterInputs): ConverterInputs {
  return setUnits(inputs, inputs.toUnitId, inputs.fromUnitId);
}

/**
 * Moves units written in the value field into the other inputs: `5'11"` becomes 5 feet and 11
 * inches. Any other text, including a product with a saved variable such as "2g", is unchanged.
 */
export function applyWrittenUnits(
  inputs: ConverterInputs,
  { variables = {} }: EvaluationContext,
): ConverterInputs {
  const parts = splitMeasurementText(inputs.value, getUnit(inputs.fromUnitId));
  const words = inputs.value.match(/[a-z]\w*/g) ?? [];
  if (!parts || words.some((word) => Object.keys(variables).includes(word))) return inputs;

  const [major, minor] = parts;
  const isCustomaryPair = parts.length === 2 && minor.unit === getMinorUnit(major.unit);
  if (parts.length > 1 && !isCustomaryPair) return inputs;
  return {
    ...selectFromUnit(inputs, major.unit),
    value: major.numberText,
    minorValue: isCustomaryPair ? minor.numberText : '',
  };
}
