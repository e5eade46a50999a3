import { getFunctionDescription } from '../../../components/steps/functionDescriptions';
import type { EditorInput } from '../../../state/editor/editorInput';

export interface FunctionEntry {
  signature: string;
  description: string;
  /** Engine source, evaluated for display. */
  example: string;
  /** Replaces example while angles are in radians. */
  radianExample?: string;
  input: EditorInput;
}

interface FunctionCategory {
  title: string;
  entries: FunctionEntry[];
}

function defineFunction(
  name: string,
  parameters: string,
  exampleArguments: string,
  radianArguments?: string,
): FunctionEntry {
  return {
    signature: `${name}(${parameters})`,
    description: getFunctionDescription(name),
    example: `${name}(${exampleArguments})`,
    radianExample: radianArguments && `${name}(${radianArguments})`,
    input: { type: 'function', name },
  };
}

function defineSymbol(
  signature: string,
  description: string,
  example: string,
  input: EditorInput,
): FunctionEntry {
  return { signature, description, example, input };
}

export const FUNCTION_CATEGORIES: readonly FunctionCategory[] = [
  {
    title: 'Trig',
    entries: [
      defineFunction('sin', 'x', '30', 'pi/6'),
      defineFunction('cos', 'x', '60', 'pi/3'),
      defineFunction('tan', 'x', '45', 'pi/4'),
      defineFunction('sec', 'x', '60', 'pi/3'),
      defineFunction('csc', 'x', '30', 'pi/6'),
      defineFunction('cot', 'x', '45', 'pi/4'),
      defineFunction('asin', 'x', '0.5'),
      defineFunction('acos', 'x', '0.5'),
      defineFunction('atan', 'x', '1'),
      defineFunction('sinh', 'x', '1'),
      defineFunction('cosh', 'x', '0'),
      defineFunction('tanh', 'x', '1'),
      defineFunction('asinh', 'x', '1'),
      defineFunction('acosh', 'x', '1'),
      defineFunction('atanh', 'x', '0'),
    ],
  },
  {
    title: 'Logs',
    entries: [
      defineFunction('ln', 'x', '2'),
      { ...defineFunction('log', 'x', '100'), description: 'Logarithm, base 10' },
      defineFunction('log2', 'x', '8'),
      defineFunction('exp', 'x', '2'),
      defineSymbol('10ˣ', '10 to a power', '10^3', { type: 'source', source: '10^' }),
    ],
  },
  {
    title: 'Powers',
    entries: [
      defineSymbol('x²', 'Square', '5²', { type: 'postfix', operator: '²' }),
      defineSymbol('x³', 'Cube', '2³', { type: 'postfix', operator: '³' }),
      defineSymbol('xʸ', 'Power', '2^5', { type: 'operator', operator: '^' }),
      defineFunction('sqrt', 'x', '49'),
      defineFunction('cbrt', 'x', '27'),
      defineFunction('root', 'x, n', '81,4'),
      defineSymbol('1/x', 'Reciprocal', '1/4', { type: 'reciprocal' }),
    ],
  },
  {
    title: 'Counting',
    entries: [
      defineFunction('nCr', 'n, r', '5,2'),
      defineFunction('nPr', 'n, r', '5,2'),
      defineSymbol('n!', 'Factorial', '5!', { type: 'postfix', operator: '!' }),
    ],
  },
  {
    title: 'Statistics',
    entries: [
      defineFunction('mean', '…', '2,4,9'),
      defineFunction('median', '…', '2,4,9'),
      defineFunction('stdev', '…', '2,4,6'),
      defineFunction('stdevp', '…', '2,6'),
      defineFunction('variance', '…', '2,4,6'),
      defineFunction('sum', '…', '2,4,9'),
      defineFunction('min', '…', '2,4,9'),
      defineFunction('max', '…', '2,4,9'),
    ],
  },
  {
    title: 'Whole numbers',
    entries: [
      defineFunction('gcd', 'a, b', '12,18'),
      defineFunction('lcm', 'a, b', '4,6'),
      defineSymbol('a mod b', 'Remainder', '17 mod 5', { type: 'operator', operator: 'mod' }),
      defineFunction('abs', 'x', '-7'),
      defineFunction('round', 'x, places', '2.46,1'),
      defineFunction('floor', 'x', '2.7'),
      defineFunction('ceil', 'x', '2.1'),
      defineFunction('trunc', 'x', '-2.7'),
      defineFunction('sign', 'x', '-7'),
    ],
  },
  {
    title: 'Constants',
    entries: [
      defineSymbol('π', 'Pi', 'pi', { type: 'source', source: 'pi' }),
      defineSymbol('e', 'Euler’s number', 'e', { type: 'source', source: 'e' }),
    ],
  },
];

/** Returns the categories with an entry that contains every word of the query. */
export function searchFunctions(query: string, categoryTitle: string | null): FunctionCategory[] {
  const words = query.toLowerCase().split(/\s+/);
  return FUNCTION_CATEGORIES.filter(
    ({ title }) => categoryTitle === null || title === categoryTitle,
  )
    .map(({ title, entries }) => ({
      title,
      entries: entries.filter(({ signature, description }) => {
        const searchText = `${signature} ${description} ${title}`.toLowerCase();
        return words.every((word) => searchText.includes(word));
      }),
    }))
    .filter(({ entries }) => entries.length > 0);
}
