import { createDraft, EMPTY_DRAFT } from './draft';
import { applyInput, type EditorInput } from './editorInput';
import { toEditorTokens, toSource } from './editorToken';

const NAMED_INPUTS: Record<string, EditorInput> = {
  '.': { type: 'decimalPoint' },
  E: { type: 'exponent' },
  ',': { type: 'comma' },
  '(': { type: 'parenthesis', side: 'open' },
  ')': { type: 'parenthesis', side: 'close' },
  '()': { type: 'parenthesis', side: 'auto' },
  '1/x': { type: 'reciprocal' },
  nCr: { type: 'infixFunction', name: 'nCr' },
  mean: { type: 'function', name: 'mean' },
  MR: { type: 'value', storedText: '1/3' },
};

function toInput(key: string): EditorInput {
  if (key in NAMED_INPUTS) return NAMED_INPUTS[key];
  if (/^\d$/.test(key)) return { type: 'digit', digit: key };
  if (/^([-+*/^]|mod)$/.test(key)) return { type: 'operator', operator: key };
  if (/^[%!²³]$/.test(key)) return { type: 'postfix', operator: key };
  return { type: 'source', source: key };
}

/** keys is a space-separated list of key labels. */
function typeKeys(keys: string, draft = EMPTY_DRAFT) {
  return toSource(keys.split(' ').map(toInput).reduce(applyInput, draft).tokens);
}

function createDraftAt(source: string, caretIndex: number) {
  return { ...createDraft(toEditorTokens(source)), caretIndex };
}

describe('numbers', () => {
  it('drops leading zeros', () => {
    expect(typeKeys('0 0 7')).toBe('7');
  });

  it('puts 0 before a leading decimal point', () => {
    expect(typeKeys('2 + . 5')).toBe('2+0.5');
  });

  it('ignores a second decimal point', () => {
    expect(typeKeys('1 . 2 . 3')).toBe('1.23');
  });

  it('ignores a decimal point before an existing one', () => {
    expect(typeKeys('.', createDraftAt('12.5', 1))).toBe('12.5');
  });

  it('accepts a signed integer exponent', () => {
    expect(typeKeys('2 E - 3 . E')).toBe('2E-3');
  });

  it('starts a number with 1 when EE comes first', () => {
    expect(typeKeys('E 6')).toBe('1E6');
  });

  it('keeps the constant e apart from the digits around it', () => {
    expect(typeKeys('2 e + 3')).toBe('2 e+3');
  });
});

describe('operators', () => {
  it.each([
    ['5 + * 2', '5*2'],
    ['5 * - + 2', '5+2'],
    ['5 + - 2', '5-2'],
  ])('replaces the previous operator: %s', (keys, expected) => {
    expect(typeKeys(keys)).toBe(expected);
  });

  it.each([
    ['- 5', '-5'],
    ['5 * - 2', '5*-2'],
    ['5 - - - 2', '5--2'],
  ])('accepts one minus as a sign: %s', (keys, expected) => {
    expect(typeKeys(keys)).toBe(expected);
  });

  it('applies an operator to the 0 of an empty display', () => {
    expect(typeKeys('+ 5')).toBe('0+5');
  });

  it('ignores a postfix operator that has no operand', () => {
    expect(typeKeys('5 + %')).toBe('5+');
  });

  it('parenthesizes a square before another power', () => {
    expect(typeKeys('1 + 2 ² ³')).toBe('1+(2²)³');
  });

  it.each([
    ['6 / 4 1/x', '6/(1/4)'],
    ['( 2 + 3 ) ! 1/x', '(1/(2+3)!)'],
    ['√ 2 1/x', '(1/√2)'],
    ['2 E - 3 1/x', '(1/2E-3)'],
  ])('takes the reciprocal of the whole last operand: %s', (keys, expected) => {
    expect(typeKeys(keys)).toBe(expected);
  });
});

describe('parentheses and functions', () => {
  it.each([
    ['() () 2 () ()', '((2))'],
    ['2 () 3 + () 4', '2(3+(4'],
    ['() 2 () () 3', '(2)(3'],
  ])('chooses the parenthesis that fits: %s', (keys, expected) => {
    expect(typeKeys(keys)).toBe(expected);
  });

  it('encloses the expression when there is no group to close', () => {
    expect(typeKeys('2 + 3 )')).toBe('(2+3)');
  });

  it('separates the arguments of a function', () => {
    expect(typeKeys('mean 1 , , 2')).toBe('mean(1,2');
  });

  it('ignores a comma outside a function', () => {
    expect(typeKeys('1 , 0 0 0')).toBe('1000');
  });

  it('moves the previous operand into an infix function', () => {
    expect(typeKeys('1 + 5 2 nCr 5')).toBe('1+nCr(52,5');
  });
});

describe('operands', () => {
  it('inserts a recalled value as one token', () => {
    expect(applyInput(EMPTY_DRAFT, toInput('MR')).tokens).toHaveLength(1);
  });

  it.each([
    ['5 MR', '5*{1/3}'],
    ['MR 5', '{1/3}*5'],
    ['2 ² 3', '2²*3'],
    ['2 rent', '2*rent'],
  ])('multiplies explicitly where two operands would merge: %s', (keys, expected) => {
    expect(typeKeys(keys)).toBe(expected);
  });

  it('inserts at the caret', () => {
    expect(typeKeys('+ 9', createDraftAt('12*3', 2))).toBe('12+9*3');
  });
});

it.each(['sin(30)+√(2)*{1/3}', '1.5E-7 mod rent', 'Ans^2²!', 'mean(1,2', '2E-', '√2+pi'])(
  'converts %s to tokens and back',
  (source) => {
    expect(toSource(toEditorTokens(source))).toBe(source);
  },
);
