export interface ExpressionSymbol {
  /** Engine source: an operator, a function name or a constant. */
  text: string;
  /** How many values the symbol takes from the stack. */
  arity: number;
}

/** Includes the end symbol. */
export const MAX_EXPRESSION_LENGTH = 20;
export const START_SYMBOL_INDEX = 0;
export const END_SYMBOL_INDEX = 1;

function defineSymbols(arity: number, textList: string): ExpressionSymbol[] {
  return textList.split(' ').map((text) => ({ text, arity }));
}

/**
 * What the decoder can write, in postfix order. An index past the end points at a token of the
 * question. Any change here needs a new model.
 */
export const EXPRESSION_SYMBOLS: readonly ExpressionSymbol[] = [
  { text: 'start', arity: 0 },
  { text: 'end', arity: 1 },
  ...defineSymbols(2, '+ - * / ^ mod root nCr nPr gcd lcm min max log round'),
  ...defineSymbols(1, 'negate ! sqrt cbrt abs ln log log2 exp floor ceil round'),
  ...defineSymbols(1, 'sin cos tan asin acos atan sinh cosh tanh sec csc cot'),
  ...defineSymbols(
    0,
    'pi e 0 1 2 3 4 5 6 7 8 9 10 12 14 16 20 24 25 26 27 30 36 40 50 52 60 72 90',
  ),
  ...defineSymbols(0, '100 128 144 180 360 365 703 1000 1024 1200 2000 2080 3600 5280 1000000'),
  ...defineSymbols(0, '0.01 0.05 0.1 0.25 0.5 1.5'),
];
