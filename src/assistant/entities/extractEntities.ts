import type { Entity, ExtractionContext, NumberEntity, UnitEntity, UnitMention } from './entity';
import { findDates } from './findDates';
import {
  findAnsReferences,
  findBaseLiterals,
  findFrequencies,
  findRadixNames,
  findVariables,
} from './findKeywords';
import { applySign, findNumbers } from './findNumbers';
import { findTypedMath } from './findTypedMath';
import { findUnitMentions, getPrecedingIndex } from './findUnitMentions';
import { normalizeSeparators } from './normalizeSeparators';
import { createSearchText, isOverlapping, locateText, maskSpans, sortBySpan } from './searchText';

/** Joins each unit to the plain number directly before it. */
function attachUnits(
  question: string,
  searchText: string,
  numbers: readonly NumberEntity[],
): (NumberEntity | UnitEntity)[] {
  const plainNumbers = numbers.filter(
    ({ kind, notation }) =>
      kind === 'number' && notation !== 'ordinal' && notation !== 'multiplier',
  );
  const numberEnds = new Set(plainNumbers.map(({ span }) => span.end));
  const unitsByNumberEnd = new Map<number, UnitMention>();
  const unitEntities: UnitEntity[] = [];
  for (const mention of findUnitMentions(question, searchText, numberEnds)) {
    const precedingIndex = getPrecedingIndex(searchText, mention);
    if (numberEnds.has(precedingIndex)) unitsByNumberEnd.set(precedingIndex, mention);
    else unitEntities.push({ ...mention, kind: 'unit' });
  }
  const numberEntities = numbers.map((number) => {
    const unit = unitsByNumberEnd.get(number.span.end);
    if (!unit) return number;
    const span = { start: number.span.start, end: unit.span.end };
    return { ...number, ...locateText(question, span), unit };
  });
  return [...numberEntities, ...unitEntities];
}

/**
 * Finds everything in question that can be a quantity, in order and without overlap. Each search
 * claims its characters, so the more specific forms come first.
 */
export function extractEntities(question: string, context: ExtractionContext): Entity[] {
  const entities: Entity[] = [];
  let searchText = createSearchText(question);
  function claim(foundEntities: readonly Entity[]): void {
    entities.push(...foundEntities);
    searchText = maskSpans(searchText, foundEntities);
  }

  claim(findBaseLiterals(question, searchText));
  claim(findDates(question, searchText, context.today));
  claim(findFrequencies(question, searchText));
  searchText = normalizeSeparators(searchText, context.decimalSeparator);

  const literals = findNumbers(question, searchText);
  const variables = findVariables(question, searchText, context.variables);
  // Inside an equation, a one-letter name is the unknown even if a variable has that name.
  const operands = [...literals, ...variables.filter(({ value }) => value.length > 1)];
  const typedMath = findTypedMath(question, searchText, operands);
  claim(typedMath);

  const numbers = [...literals, ...variables].filter(
    (number) => !typedMath.some(({ span }) => isOverlapping(span, number.span)),
  );
  searchText = maskSpans(searchText, numbers);
  const numbersAndUnits = attachUnits(question, searchText, numbers);
  searchText = maskSpans(searchText, numbersAndUnits);
  claim(
    numbersAndUnits.map((entity) =>
      entity.kind === 'unit' ? entity : applySign(question, searchText, entity),
    ),
  );
  claim(findRadixNames(question, searchText));
  claim(findAnsReferences(question, searchText, numbers.length));
  return sortBySpan(entities);
}
