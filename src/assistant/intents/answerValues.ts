import { getExactRational, Rational, serializeValue, type Numeric } from '../../engine';
import type { Unit } from '../../math/units';
import type { AnswerValue, NumericAnswerValue } from '../answer/answer';
import type { Calculation } from './intent';

export function createNumber(value: Numeric, unit?: string): NumericAnswerValue {
  return { kind: 'number', value: serializeValue(value), unit };
}

export function createInteger(value: bigint | number, unit?: string): NumericAnswerValue {
  return { kind: 'integer', value: String(value), unit };
}

export function createMoney(value: Numeric): NumericAnswerValue {
  return { kind: 'money', value: serializeValue(value) };
}

export function createPercent(value: Numeric): NumericAnswerValue {
  return { kind: 'percent', value: serializeValue(value) };
}

export function createText(text: string): AnswerValue {
  return { kind: 'text', text };
}

/** Time units are spelled out; the others use their symbols. */
export function getUnitText(unit: Unit, value?: Numeric): string {
  if (unit.category !== 'time') return unit.symbol;
  const isSingular = value !== undefined && getExactRational(value)?.equals(Rational.ONE);
  return (isSingular ? unit.name : unit.pluralName).toLowerCase();
}

export function createMeasure(value: Numeric, unit: Unit): NumericAnswerValue {
  return createNumber(value, getUnitText(unit, value));
}

export function createYesOrNo(caption: string, isTrue: boolean): Calculation {
  return { caption, results: [createText(isTrue ? 'Yes' : 'No')], values: [String(isTrue)] };
}
