import { evaluateFormula, getSign, Rational, type Numeric, type Value } from '../../engine';
import type { Unit } from './unit';

export type ConversionErrorCode = 'incompatible_units' | 'below_absolute_zero' | 'not_positive';

type ConversionResult = { ok: true; value: Value } | { ok: false; code: ConversionErrorCode };

/** An amount of one unit, such as the "5 ft" of "5 ft 11 in". */
export interface Measurement {
  value: Numeric;
  unit: Unit;
}

const factorCache = new Map<Unit, Value>();

function evaluateOrThrow(formula: string, operands: Record<string, Numeric>): Value {
  const result = evaluateFormula(formula, operands);
  if (!result.ok) throw new RangeError(`formula "${formula}" failed with ${result.error.code}`);
  return result.value;
}

export function getBaseFactor(unit: Unit): Value {
  const factor = factorCache.get(unit) ?? evaluateOrThrow(unit.toBaseFactor, {});
  factorCache.set(unit, factor);
  return factor;
}

function getOperands(value: Numeric, unit: Unit): Record<string, Numeric> {
  return { value, factor: getBaseFactor(unit), offset: Rational.parse(unit.offset ?? '0') };
}

/** Exact wherever the engine can represent the result: 180° is π rad. */
export function convertUnit(value: Numeric, fromUnit: Unit, toUnit: Unit): ConversionResult {
  if (fromUnit.category !== toUnit.category) return { ok: false, code: 'incompatible_units' };
  if (fromUnit.category === 'fuel-economy' && getSign(value) <= 0)
    return { ok: false, code: 'not_positive' };

  const toBaseFormula = fromUnit.isReciprocal ? 'factor / value' : '(value + offset) * factor';
  const baseValue = evaluateOrThrow(toBaseFormula, getOperands(value, fromUnit));
  if (fromUnit.category === 'temperature' && getSign(baseValue) < 0)
    return { ok: false, code: 'below_absolute_zero' };

  const fromBaseFormula = toUnit.isReciprocal ? 'factor / value' : 'value / factor - offset';
  return { ok: true, value: evaluateOrThrow(fromBaseFormula, getOperands(baseValue, toUnit)) };
}

/** Converts the sum of parts. Temperatures and fuel economies do not add, so they take one part. */
export function convertMeasurements(parts: readonly Measurement[], toUnit: Unit): ConversionResult {
  const [firstPart, ...otherParts] = parts;
  const firstResult = convertUnit(firstPart.value, firstPart.unit, toUnit);
  if (!firstResult.ok || otherParts.length === 0) return firstResult;
  if (toUnit.category === 'temperature' || toUnit.category === 'fuel-economy')
    return { ok: false, code: 'incompatible_units' };

  const otherResult = convertMeasurements(otherParts, toUnit);
  if (!otherResult.ok) return otherResult;
  return {
    ok: true,
    value: evaluateOrThrow('a + b', { a: firstResult.value, b: otherResult.value }),
  };
}
