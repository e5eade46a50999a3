import type { Entity } from '../entities/entity';
import { END_SYMBOL_INDEX, EXPRESSION_SYMBOLS, START_SYMBOL_INDEX } from './expressionSymbols';

interface Fragment {
  text: string;
  precedence: number;
}

const SUM_PRECEDENCE = 1;
const PRODUCT_PRECEDENCE = 2;
const POWER_PRECEDENCE = 3;
const ATOM_PRECEDENCE = 4;

const OPERATOR_PRECEDENCES: Readonly<Record<string, number>> = {
  '+': SUM_PRECEDENCE,
  '-': SUM_PRECEDENCE,
  '*': PRODUCT_PRECEDENCE,
  '/': PRODUCT_PRECEDENCE,
  mod: PRODUCT_PRECEDENCE,
  '^': POWER_PRECEDENCE,
};

function parenthesize({ text, precedence }: Fragment, minPrecedence: number): string {
  return precedence < minPrecedence ? `(${text})` : text;
}

function applySymbol(symbol: string, operands: readonly Fragment[]): Fragment {
  const [left, right] = operands;
  const precedence = OPERATOR_PRECEDENCES[symbol];
  if (precedence !== undefined) {
    const leftText = parenthesize(left, symbol === '^' ? ATOM_PRECEDENCE : precedence);
    const operator = symbol === 'mod' ? ' mod ' : symbol;
    return { text: leftText + operator + parenthesize(right, precedence + 1), precedence };
  }
  if (symbol === 'negate') {
    return { text: `-${parenthesize(left, ATOM_PRECEDENCE)}`, precedence: SUM_PRECEDENCE };
  }
  if (symbol === '!') {
    return { text: `${parenthesize(left, ATOM_PRECEDENCE)}!`, precedence: ATOM_PRECEDENCE };
  }
  const argumentList = operands.map(({ text }) => text).join(',');
  return {
    text: operands.length > 0 ? `${symbol}(${argumentList})` : symbol,
    precedence: ATOM_PRECEDENCE,
  };
}

/**
 * Converts the decoder's postfix choices to infix text with `#i` for entity i, such as `#2-#0*#1`.
 * Returns null unless choices form one complete expression.
 */
export function createFormula(
  choices: Iterable<number>,
  entityTokenIndexes: readonly number[],
): string | null {
  const stack: Fragment[] = [];
  for (const choice of choices) {
    if (choice === START_SYMBOL_INDEX) continue;
    if (choice === END_SYMBOL_INDEX) return stack.length === 1 ? stack[0].text : null;
    if (choice >= EXPRESSION_SYMBOLS.length) {
      const entityIndex = entityTokenIndexes.indexOf(choice - EXPRESSION_SYMBOLS.length);
      if (entityIndex < 0) return null;
      stack.push({ text: `#${entityIndex}`, precedence: ATOM_PRECEDENCE });
      continue;
    }
    const { text, arity } = EXPRESSION_SYMBOLS[choice];
    if (stack.length < arity) return null;
    stack.push(applySymbol(text, stack.splice(stack.length - arity)));
  }
  return null;
}

export function listEntityIndexes(formula: string): number[] {
  return [...formula.matchAll(/#(\d+)/g)].map((match) => Number(match[1]));
}

function getEntitySource(entity: Entity): string {
  if (entity.kind === 'ans' || !('value' in entity)) return 'Ans';
  return entity.kind === 'percent' ? `(${entity.value})%` : `(${entity.value})`;
}

/** Returns engine source. */
export function fillFormula(formula: string, entities: readonly Entity[]): string {
  return formula.replace(/#(\d+)/g, (_, index: string) => getEntitySource(entities[Number(index)]));
}
