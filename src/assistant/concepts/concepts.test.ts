import { evaluateExpression, FUNCTION_DEFINITIONS, toNumber } from '../../engine';
import { CONCEPT_IDS, getConcept } from './concepts';

const CONCEPTS = CONCEPT_IDS.map(getConcept);

function evaluateSource(source) {
  const evaluation = evaluateExpression(source, { angleUnit: 'deg' });
  if (!evaluation.ok) throw new Error(`${source} failed with ${evaluation.error.code}`);
  return toNumber(evaluation.value);
}

describe('concept library', () => {
  it('has at least 80 entries with distinct ids', () => {
    expect(new Set(CONCEPT_IDS).size).toBe(CONCEPT_IDS.length);
    expect(CONCEPT_IDS.length).toBeGreaterThanOrEqual(80);
  });

  it.each(CONCEPTS.filter(({ example }) => !example.result.startsWith('≈')))(
    'states the exact value of the example of $id',
    ({ example }) => {
      expect(evaluateSource(`(${example.expression})-(${example.result})`)).toBe(0);
    },
  );

  it.each(CONCEPTS.filter(({ example }) => example.result.startsWith('≈')))(
    'states the correctly rounded value of the example of $id',
    ({ example }) => {
      const decimalPlaceCount = example.result.split('.')[1].length;

      expect(`≈${evaluateSource(example.expression).toFixed(decimalPlaceCount)}`).toBe(
        example.result,
      );
    },
  );

  it.each(FUNCTION_DEFINITIONS)('mentions the engine function $name', ({ name }) => {
    const pattern = new RegExp(`\\b${name}\\b`, 'i');

    expect(CONCEPTS.some((concept) => pattern.test(JSON.stringify(concept)))).toBe(true);
  });

  it('throws for an unknown id', () => {
    expect(() => getConcept('calculus')).toThrow(RangeError);
  });
});
