import type { Concept } from './concept';
import { ALGEBRA_CONCEPTS } from './library/algebra';
import { ARITHMETIC_CONCEPTS } from './library/arithmetic';
import { MEASUREMENT_CONCEPTS } from './library/measurement';
import { MONEY_CONCEPTS } from './library/money';
import { NUMBERS_CONCEPTS } from './library/numbers';
import { STATISTICS_CONCEPTS } from './library/statistics';

const CONCEPTS: Concept[] = [
  ...ARITHMETIC_CONCEPTS,
  ...NUMBERS_CONCEPTS,
  ...MONEY_CONCEPTS,
  ...STATISTICS_CONCEPTS,
  ...ALGEBRA_CONCEPTS,
  ...MEASUREMENT_CONCEPTS,
];

export const CONCEPT_IDS: readonly string[] = CONCEPTS.map(({ id }) => id);

export function getConcept(conceptId: string): Concept {
  const concept = CONCEPTS.find(({ id }) => id === conceptId);
  if (!concept) throw new RangeError(`conceptId must be one of CONCEPT_IDS, got ${conceptId}`);
  return concept;
}
