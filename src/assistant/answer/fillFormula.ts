import { Rational, toRational, type AngleUnit } from '../../engine';
import { convertUnit, getUnit, type Unit, type UnitCategory } from '../../math/units';
import { listEntityIndexes } from '../decoding/formula';
import type { Intent } from '../intents/intent';
import { getOperandSource, toOperandSource } from '../intents/intentInput';
import type { Quantity } from '../interpretation';

/** Categories in which amounts add up, and one factor converts between any two units. */
const ADDITIVE_CATEGORIES: readonly UnitCategory[] = [
  'length',
  'mass',
  'area',
  'volume',
  'time',
  'data',
];
const SUM_PATTERN = /^[#\d+\-()]+$/;
const TRIGONOMETRIC_CALL_PATTERN = /\b(sin|cos|tan|sec|csc|cot)\(#(\d+)\)/g;

/** A constant in formula may be the model's own conversion of a unit. */
export function hasConstant(formula: string): boolean {
  return /(?:^|[^#\w])\d/.test(formula);
}

function findUnit({ unitId }: Quantity): Unit | null {
  return unitId === undefined ? null : getUnit(unitId);
}

/** Returns source, such as `/12` or `*60`, that converts an amount of fromUnit to toUnit. */
export function getConversionSource(fromUnit: Unit, toUnit: Unit): string {
  const result = convertUnit(Rational.ONE, fromUnit, toUnit);
  if (!result.ok || fromUnit === toUnit) return '';
  const factor = toRational(result.value);
  const product = `*${toOperandSource(factor)}`;
  const quotient = `/${toOperandSource(factor.invert())}`;
  return quotient.length < product.length ? quotient : product;
}

/**
 * True when formula adds, subtracts or divides the operands at indexes, which then need one unit.
 * A product such as 5 mL × 3 L is a rate times an amount, and so is a quotient of two durations.
 */
function needsCommonUnit(formula: string, indexes: number[], category: UnitCategory): boolean {
  if (SUM_PATTERN.test(formula)) return true;
  if (indexes.length !== 2) return false;
  const textBetween = new RegExp(`#${indexes[0]}\\b(.*)#${indexes[1]}\\b`).exec(formula)?.[1] ?? '';
  return (category === 'time' ? /^[+-]$/ : /[+-]|(?:\/|mod )$/).test(textBetween);
}

/** Returns the source that converts quantity to the unit of the other operands, or ''. */
function getUnitConversion(
  quantity: Quantity,
  formula: string,
  quantities: readonly Quantity[],
  intent: Intent,
): string {
  const usedQuantities = quantities.filter(({ status }) => status === undefined);
  if (quantity.unit === '¢') {
    const hasDollars = usedQuantities.some(({ kind, unit }) => kind === 'money' && unit !== '¢');
    return hasDollars && !hasConstant(formula) ? '/100' : '';
  }

  const unit = findUnit(quantity);
  if (!unit || !ADDITIVE_CATEGORIES.includes(unit.category)) return '';
  const isInCategory = (other: Quantity): boolean => findUnit(other)?.category === unit.category;
  const indexes = listEntityIndexes(formula).filter((index) => isInCategory(quantities[index]));
  const isConverted = intent.hasCommonLengthUnit
    ? unit.category === 'length'
    : !hasConstant(formula) && needsCommonUnit(formula, indexes, unit.category);
  const firstUnit = findUnit(usedQuantities.find(isInCategory) ?? quantity) ?? unit;
  return isConverted ? getConversionSource(unit, firstUnit) : '';
}

/** An angle that names its unit means the same under either angle setting. */
function convertAngles(
  formula: string,
  quantities: readonly Quantity[],
  angleUnit: AngleUnit,
): string {
  return formula.replace(TRIGONOMETRIC_CALL_PATTERN, (call, name: string, index: string) => {
    const { unitId } = quantities[Number(index)];
    if (unitId === 'degree' && angleUnit === 'rad') return `${name}(#${index}°)`;
    if (unitId === 'radian' && angleUnit === 'deg') return `${name}(#${index}*180/pi)`;
    return call;
  });
}

/** Returns engine source with the value of quantities[i] in place of each `#i` of formula. */
export function fillFormula(
  formula: string,
  quantities: readonly Quantity[],
  intent: Intent,
  angleUnit: AngleUnit,
): string {
  return convertAngles(formula, quantities, angleUnit).replace(/#(\d+)/g, (_, index: string) => {
    const quantity = quantities[Number(index)];
    const source = getOperandSource(quantity);
    if (quantity.kind === 'percent') return `${source}%`;
    if (formula === `#${index}`) return String(quantity.value);
    const conversion = getUnitConversion(quantity, formula, quantities, intent);
    return conversion === '' ? source : `(${source}${conversion})`;
  });
}
