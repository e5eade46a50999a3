import { evaluateExpression, Rational, toInputText, toNumber, toRational } from '../../engine';
import { convertUnit, getBaseFactor, getUnit, type Unit } from '../../math/units';
import type { QuestionContext } from '../assistant';
import type { Intent } from '../intents/intent';
import type { Quantity } from '../interpretation';
import { createMeasureValue } from './createQuantity';

function findSmallestUnit(unit: Unit, quantities: readonly Quantity[]): Unit {
  return quantities
    .flatMap(({ unitId }) => (unitId === undefined ? [] : [getUnit(unitId)]))
    .filter(({ category }) => category === unit.category)
    .reduce(
      (smallest, other) =>
        toNumber(getBaseFactor(other)) < toNumber(getBaseFactor(smallest)) ? other : smallest,
      unit,
    );
}

function convertToSmallestUnit(
  quantity: Quantity,
  comparedQuantities: readonly Quantity[],
  context: QuestionContext,
): Quantity {
  if (quantity.unitId === undefined) return quantity;
  const unit = getUnit(quantity.unitId);
  const smallestUnit = findSmallestUnit(unit, comparedQuantities);
  if (smallestUnit === unit) return quantity;
  const evaluation = evaluateExpression(String(quantity.value), context);
  const converted = evaluation.ok ? convertUnit(evaluation.value, unit, smallestUnit) : evaluation;
  if (!converted.ok) return quantity;
  return { ...quantity, ...createMeasureValue(toInputText(converted.value, '.'), smallestUnit) };
}

function convertPercentToNumber(quantity: Quantity, context: QuestionContext): Quantity {
  const evaluation = evaluateExpression(String(quantity.value), context);
  if (!evaluation.ok) return quantity;
  const value = toInputText(toRational(evaluation.value).divide(Rational.HUNDRED), '.');
  return { ...quantity, kind: 'number', unit: null, value };
}

/** Restates the values that intent compares in one unit: 45 minutes and 1 hour become 45 and 60. */
export function convertComparedValues(
  quantities: readonly Quantity[],
  intent: Intent,
  context: QuestionContext,
): Quantity[] {
  const comparedQuantities = quantities.filter(
    ({ role, status }) =>
      status === undefined && intent.roles.some(({ id, isCompared }) => id === role && isCompared),
  );
  const hasPlainNumber = comparedQuantities.some(({ kind }) => kind === 'number');
  return quantities.map((quantity) => {
    if (!comparedQuantities.includes(quantity)) return quantity;
    return quantity.kind === 'percent' && intent.ranksValues && hasPlainNumber
      ? convertPercentToNumber(quantity, context)
      : convertToSmallestUnit(quantity, comparedQuantities, context);
  });
}
