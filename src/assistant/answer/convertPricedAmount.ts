import { listEntityIndexes } from '../decoding/formula';
import { isNumberEntity, type Entity } from '../entities/entity';
import { getConversionSource, hasConstant } from './fillFormula';
import { resolveUnit } from './resolveUnits';

const PER_PATTERN = /^\s*(?:per|an?|\/)\s*$/i;
const PRICED_CATEGORIES = ['length', 'mass', 'area', 'volume'];

/**
 * In "500 g at $4 per kg", converts the amount to the unit of the price: `#0*#1` becomes
 * `(#0/1000)*#1`. `#i` is entities[i]. Returns any other formula unchanged.
 */
export function convertPricedAmount(
  formula: string,
  question: string,
  entities: readonly Entity[],
): string {
  if (hasConstant(formula)) return formula;
  const usedIndexes = listEntityIndexes(formula);
  const amountIndexes = usedIndexes.filter((index) => resolveUnit(entities[index], []) !== null);
  if (amountIndexes.length !== 1) return formula;

  const [amountIndex] = amountIndexes;
  const priceUnitEntity = entities.find((entity, index) => {
    const price = entities[index - 1];
    if (entity.kind !== 'unit' || !usedIndexes.includes(index - 1)) return false;
    const isPrice = isNumberEntity(price) && price.unit === null;
    return isPrice && PER_PATTERN.test(question.slice(price.span.end, entity.span.start));
  });
  if (!priceUnitEntity) return formula;

  const amountUnit = resolveUnit(entities[amountIndex], [priceUnitEntity]);
  const priceUnit = resolveUnit(priceUnitEntity, [entities[amountIndex]]);
  if (!amountUnit || !priceUnit || !PRICED_CATEGORIES.includes(priceUnit.category)) return formula;
  const conversion = getConversionSource(amountUnit, priceUnit);
  if (conversion === '') return formula;
  return formula.replace(new RegExp(`#${amountIndex}\\b`), `(#${amountIndex}${conversion})`);
}
