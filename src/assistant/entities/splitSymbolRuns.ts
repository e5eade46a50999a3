import { FUNCTION_DEFINITIONS } from '../../engine';
import type { Span } from '../interpretation';
import type { NumberEntity } from './entity';
import { joinAlternatives, matchAt } from './searchText';

type SymbolKind =
  'number' | 'unknown' | 'function' | 'operator' | 'postfix' | 'open' | 'close' | 'equals';

export interface MathSymbol extends Span {
  kind: SymbolKind;
  /** Engine source. */
  source: string;
  /** True for an operator written as a word. */
  isSpelled: boolean;
}

const FUNCTION_NAMES = joinAlternatives(FUNCTION_DEFINITIONS.map(({ name }) => name.toLowerCase()));

/** A pattern, its kind, and the source that replaces the matched text. */
const SYMBOL_RULES: readonly [RegExp, SymbolKind, string?][] = [
  [/\*\*|\^/y, 'operator', '^'],
  [/[-+*/]/y, 'operator'],
  [/[×·]|times\b|multiplied by\b/y, 'operator', '*'],
  [/÷|divided by\b|over\b/y, 'operator', '/'],
  [/plus\b/y, 'operator', '+'],
  [/minus\b/y, 'operator', '-'],
  [/²|squared\b/y, 'postfix', '^2'],
  [/³|cubed\b/y, 'postfix', '^3'],
  [/⁴/y, 'postfix', '^4'],
  [/!/y, 'postfix'],
  [/[([]/y, 'open', '('],
  [/[)\]]/y, 'close', ')'],
  [/=|(?:is )?equals?(?: to)?\b|is\b/y, 'equals', '='],
  [
    new RegExp(`√|(?:${FUNCTION_NAMES})(?=\\()|(?:sin|cos|tan|ln|log|sqrt)(?= ?x\\b)`, 'y'),
    'function',
  ],
  [/π|pi\b|e(?=\^)/y, 'number'],
  [/ans\b/y, 'number', 'Ans'],
  [/[a-z](?![a-zà-ÿ'])/y, 'unknown'],
];
const OTHER_TEXT_PATTERN = /[a-zà-ÿ']+|[^]/y;

export function endsOperand(symbol: MathSymbol | undefined): boolean {
  return ['number', 'unknown', 'postfix', 'close'].includes(symbol?.kind ?? '');
}

export function startsOperand(symbol: MathSymbol | undefined): boolean {
  return ['number', 'unknown', 'function', 'open'].includes(symbol?.kind ?? '');
}

function toNumberSymbol(number: NumberEntity, searchText: string): MathSymbol {
  const { start, end } = number.span;
  // In 2^3/4 and 3/4^2, the power binds before the slash.
  const isBesidePower =
    /[\^√]/.test(searchText[start - 1] ?? '') || /[\^²³!]/.test(searchText[end] ?? '');
  const value = number.value.includes('/') && !isBesidePower ? `(${number.value})` : number.value;
  const source = number.kind === 'percent' ? `${value}%` : value;
  return { start, end, kind: 'number', source, isSpelled: false };
}

function readSymbol(searchText: string, start: number): MathSymbol | null {
  for (const [pattern, kind, source] of SYMBOL_RULES) {
    const text = matchAt(pattern, searchText, start)?.[0];
    if (text === undefined) continue;
    const isSpelled = ['operator', 'postfix', 'equals'].includes(kind) && /[a-z]/.test(text);
    return { start, end: start + text.length, kind, source: source ?? text, isSpelled };
  }
  return null;
}

/** True when next cannot belong to the same expression or equation as run. */
function startsNewRun(run: readonly MathSymbol[], next: MathSymbol, searchText: string): boolean {
  const previous = run.at(-1);
  if (previous === undefined) return false;
  const hasEquals = run.slice(1).some((symbol) => symbol.kind === 'equals');
  if (next.kind === 'equals') {
    const isVerb = searchText.slice(next.start, next.end) === 'is';
    return hasEquals || (isVerb && run.length === 1);
  }
  const isSpacedOperand = previous.end < next.start && endsOperand(previous) && startsOperand(next);
  if (!isSpacedOperand) return false;
  const isCoefficient = previous.kind === 'number' && next.kind === 'unknown' && !hasEquals;
  const isFactor = next.kind === 'open' && previous.kind !== 'unknown';
  return !(isCoefficient && !/[ai]/.test(next.source)) && !isFactor;
}

/** An `x` with an operand on each side is a multiplication sign. */
function isTimesSign(symbols: readonly (MathSymbol | null)[], index: number): boolean {
  const [previous, symbol, next] = [symbols[index - 1], symbols[index], symbols[index + 1]];
  if (symbol?.source !== 'x' || !previous || !next || !endsOperand(previous)) return false;
  const hasEquals = symbols.some((other) => other?.kind === 'equals');
  const isSpacedSign = next.source === '-' && previous.end < symbol.start && !hasEquals;
  return next.kind === 'number' || isSpacedSign || (next.kind === 'open' && !hasEquals);
}

/** Splits the question into runs of consecutive numbers, letters and operators. */
export function splitSymbolRuns(
  searchText: string,
  numbers: readonly NumberEntity[],
): MathSymbol[][] {
  const numbersByStart = new Map(numbers.map((number) => [number.span.start, number]));
  // Null stands for any other text.
  const symbols: (MathSymbol | null)[] = [];
  let openCount = 0;
  for (let index = 0; index < searchText.length;) {
    if (searchText[index] === ' ') {
      index++;
      continue;
    }
    const number = numbersByStart.get(index);
    const isOperand = number?.kind !== 'money' && number?.notation !== 'multiplier';
    let symbol = number ? toNumberSymbol(number, searchText) : readSymbol(searchText, index);
    if (searchText[index] === ',' && openCount > 0) {
      symbol = { start: index, end: index + 1, kind: 'operator', source: ',', isSpelled: false };
    }
    if (symbol?.kind === 'open') openCount++;
    if (symbol?.kind === 'close') openCount--;
    symbols.push(isOperand ? symbol : null);
    index =
      symbol?.end ?? index + (matchAt(OTHER_TEXT_PATTERN, searchText, index)?.[0].length ?? 1);
  }

  const runs: MathSymbol[][] = [[]];
  symbols.forEach((symbol, index) => {
    const resolved: MathSymbol | null =
      symbol && isTimesSign(symbols, index) ? { ...symbol, kind: 'operator', source: '×' } : symbol;
    if (resolved === null || startsNewRun(runs[runs.length - 1], resolved, searchText))
      runs.push([]);
    if (resolved !== null) runs[runs.length - 1].push(resolved);
  });
  return runs.filter((run) => run.length > 1);
}
