import {
  END_SYMBOL_INDEX,
  EXPRESSION_SYMBOLS,
} from '../../../src/assistant/decoding/expressionSymbols';

/** An operand of a sum or a product. isInverse marks a subtrahend or a divisor. */
export interface Part {
  term: Term;
  isInverse: boolean;
}

export type Term =
  | { type: 'entity'; entityIndex: number; isPercent: boolean; value: number }
  | { type: 'constant'; text: string }
  | { type: 'operation'; symbol: string; operands: Term[] }
  | { type: 'sum' | 'product'; parts: Part[] };

export function createConstant(value: number | string): Term {
  return { type: 'constant', text: String(value) };
}

export function isConstant(term: Term, value: number): boolean {
  return term.type === 'constant' && term.text === String(value);
}

export function findSymbolIndex(text: string, arity: number): number {
  return EXPRESSION_SYMBOLS.findIndex((symbol) => symbol.text === text && symbol.arity === arity);
}

function listLeaves(term: Term): Term[] {
  if (term.type === 'operation') return term.operands.flatMap(listLeaves);
  return 'parts' in term ? term.parts.flatMap((part) => listLeaves(part.term)) : [term];
}

/** Constants sort after every entity. */
function getFirstEntityIndex(term: Term): number {
  return Math.min(
    ...listLeaves(term).map((leaf) =>
      leaf.type === 'entity' ? leaf.entityIndex : Number.MAX_SAFE_INTEGER,
    ),
  );
}

/** Orders parts as the question mentions them, except that the first part is not inverted. */
export function sortParts(parts: readonly Part[]): Part[] {
  const sorted = [...parts].sort(
    (first, second) => getFirstEntityIndex(first.term) - getFirstEntityIndex(second.term),
  );
  const leadingIndex = sorted.findIndex((part) => !part.isInverse);
  return leadingIndex > 0 ? [...sorted.splice(leadingIndex, 1), ...sorted] : sorted;
}

function writeTerm(term: Term, entityTokenIndexes: readonly number[]): number[] {
  if (term.type === 'entity')
    return [EXPRESSION_SYMBOLS.length + entityTokenIndexes[term.entityIndex]];
  if (term.type === 'constant') return [findSymbolIndex(term.text, 0)];
  if (term.type === 'operation') {
    const operandChoices = term.operands.flatMap((operand) =>
      writeTerm(operand, entityTokenIndexes),
    );
    return [...operandChoices, findSymbolIndex(term.symbol, term.operands.length)];
  }
  const [operator, inverseOperator] = term.type === 'sum' ? '+-' : '*/';
  const parts = sortParts(term.parts);
  if (parts[0].isInverse) {
    parts.unshift({ term: createConstant(term.type === 'sum' ? 0 : 1), isInverse: false });
  }
  return parts.flatMap((part, index) => [
    ...writeTerm(part.term, entityTokenIndexes),
    ...(index === 0 ? [] : [findSymbolIndex(part.isInverse ? inverseOperator : operator, 2)]),
  ]);
}

/** Returns the decoder's postfix choices, or null when term needs a symbol that it lacks. */
export function writeChoices(term: Term, entityTokenIndexes: readonly number[]): number[] | null {
  const choices = [...writeTerm(term, entityTokenIndexes), END_SYMBOL_INDEX];
  return choices.includes(-1) ? null : choices;
}
