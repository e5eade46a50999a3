import { getFunctionDescription } from '../../../components/steps/functionDescriptions';
import type { EditorInput } from '../../../state/editor/editorInput';

export interface ScientificKeyDefinition {
  label: string;
  /** Present when a screen reader can't speak the label. */
  accessibleName?: string;
  input: EditorInput;
}

function defineKey(
  label: string,
  accessibleName: string | undefined,
  input: EditorInput,
): ScientificKeyDefinition {
  return { label, accessibleName, input };
}

function defineFunctionKey(name: string): ScientificKeyDefinition {
  return { label: name, input: { type: 'function', name } };
}

function defineSymbolKey(label: string, name: string): ScientificKeyDefinition {
  return defineKey(label, getFunctionDescription(name), { type: 'function', name });
}

const PARENTHESIS_AND_COMMA_KEYS = [
  defineKey('(', 'Open parenthesis', { type: 'parenthesis', side: 'open' }),
  defineKey(')', 'Close parenthesis', { type: 'parenthesis', side: 'close' }),
  defineKey(',', 'Next value', { type: 'comma' }),
];

const INFIX_KEYS = [
  defineKey('nCr', undefined, { type: 'infixFunction', name: 'nCr' }),
  defineKey('nPr', undefined, { type: 'infixFunction', name: 'nPr' }),
  defineKey('mod', undefined, { type: 'operator', operator: 'mod' }),
];

/** The first row has four keys, between 2nd and All. */
export const PRIMARY_KEY_ROWS: readonly ScientificKeyDefinition[][] = [
  [
    ...['sin', 'cos', 'tan'].map(defineFunctionKey),
    defineKey('π', 'Pi', { type: 'source', source: 'pi' }),
  ],
  [
    defineKey('√', 'Square root', { type: 'source', source: '√' }),
    defineKey('x²', 'Square', { type: 'postfix', operator: '²' }),
    defineKey('xʸ', 'Power', { type: 'operator', operator: '^' }),
    ...['ln', 'log'].map(defineFunctionKey),
    defineKey('e', undefined, { type: 'source', source: 'e' }),
  ],
  [
    ...PARENTHESIS_AND_COMMA_KEYS,
    defineKey('x!', 'Factorial', { type: 'postfix', operator: '!' }),
    defineKey('1/x', 'Reciprocal', { type: 'reciprocal' }),
    defineSymbolKey('|x|', 'abs'),
  ],
  [...['sinh', 'cosh', 'tanh'].map(defineFunctionKey), ...INFIX_KEYS],
  [
    ...['gcd', 'lcm', 'mean'].map(defineFunctionKey),
    defineKey('med', 'median', { type: 'function', name: 'median' }),
    ...['stdev', 'round'].map(defineFunctionKey),
  ],
];

export const SECONDARY_KEY_ROWS: readonly ScientificKeyDefinition[][] = [
  [
    ...['sin', 'cos', 'tan'].map((name) => defineSymbolKey(`${name}⁻¹`, `a${name}`)),
    defineKey('EE', undefined, { type: 'exponent' }),
  ],
  [
    defineSymbolKey('³√', 'cbrt'),
    defineKey('x³', 'Cube', { type: 'postfix', operator: '³' }),
    defineKey('ʸ√x', 'nth root', { type: 'infixFunction', name: 'root' }),
    defineKey('eˣ', 'e to a power', { type: 'source', source: 'e^' }),
    defineKey('10ˣ', '10 to a power', { type: 'source', source: '10^' }),
    defineSymbolKey('log₂', 'log2'),
  ],
  [...PARENTHESIS_AND_COMMA_KEYS, ...INFIX_KEYS],
  [
    ...['sinh', 'cosh', 'tanh'].map((name) => defineSymbolKey(`${name}⁻¹`, `a${name}`)),
    ...['sec', 'csc', 'cot'].map(defineFunctionKey),
  ],
  [
    ...['floor', 'ceil', 'min', 'max', 'sum'].map(defineFunctionKey),
    defineKey('var', 'variance', { type: 'function', name: 'variance' }),
  ],
];
