import type { Page } from '@playwright/test';

import { tapButton } from '../support/actions';
import { locateGraphPoint, plotFunctions } from '../support/mathTools';
import { chooseOption, fillFields } from '../support/toolActions';
import type { ScreenState } from './screenState';

type Preparation = (page: Page) => Promise<void>;

const SCORES = '72, 85, 78, 91, 64, 77, 82, 69, 74, 88, 58, 79, 83, 71, 95, 76, 67, 80, 73, 78';
const LONG_ROW = [
  'Price',
  ...Array.from({ length: 3000 }, (_, index) =>
    (1000 + 400 * (Math.sin(index) + Math.sin(index * 1.7))).toFixed(2),
  ),
].join('\t');
const FUNCTIONS = ['x^2-2', 'x', '3 sin(x)', 'x/2-4', '1/x'];

function createStates(toolId: string, preparations: Record<string, Preparation>): ScreenState[] {
  const route = `/tools/${toolId}`;
  const states = Object.entries(preparations).map(([name, prepare]) => ({
    name: `tools-${toolId}-${name}`,
    route,
    prepare,
  }));
  return [{ name: `tools-${toolId}-empty`, route }, ...states];
}

function fill(texts: Record<string, string>): Preparation {
  return async (page) => {
    await fillFields(page, texts);
    await tapButton(page, 'Done');
  };
}

async function chooseBase(page: Page, label: string): Promise<void> {
  await page.getByRole('radio', { name: label }).tap();
}

async function tapButtons(page: Page, names: string[]): Promise<void> {
  for (const name of names) await tapButton(page, name);
}

function fillSystem(rows: number[][]): Preparation {
  return async (page) => {
    await chooseOption(page, 'Simultaneous');
    await tapButtons(
      page,
      rows.slice(2).map(() => 'Increase equations'),
    );
    for (const [index, value] of rows.flat().entries()) {
      await page.getByRole('textbox').nth(index).fill(String(value));
    }
    await tapButton(page, 'Done');
  };
}

async function tapGraph(page: Page, x: number, y: number): Promise<void> {
  await page.getByRole('button', { name: 'Save to history', disabled: false }).waitFor();
  const position = await locateGraphPoint(page, x, y);
  await page.touchscreen.tap(position.x, position.y);
}

async function enterXor(page: Page): Promise<void> {
  await chooseBase(page, 'HEX');
  await tapButtons(page, [...'C0FFEE', 'XOR', ...'5A5A']);
}

export const states: ScreenState[] = [
  ...createStates('statistics', {
    scores: fill({ Values: SCORES }),
    'long-row': (page) => fillFields(page, { Values: LONG_ROW }),
    invalid: fill({ Values: 'apples' }),
  }),
  ...createStates('equation-solver', {
    quadratic: fill({ Equation: 'x^2-5x+6=0' }),
    radicals: fill({ Equation: 'x^2=x+1' }),
    complex: fill({ Equation: 'x^2+x+1=0' }),
    numeric: fill({ Equation: 'sin(x)=0.5' }),
    'no-solution': fill({ Equation: 'x+1=x' }),
    invalid: fill({ Equation: '2x+y=7' }),
    system: fillSystem([
      [2, 1, -1, 8],
      [-3, -1, 2, -11],
      [-2, 1, 2, -3],
    ]),
    'large-system': fillSystem([
      [2, 1, -1, 3, 8],
      [-3, -1, 2, 0, -11],
      [-2, 1, 2, 7, -3],
      [1, 12.5, 1, 1, 100],
    ]),
    singular: fillSystem([
      [1, 2, 4],
      [2, 4, 8],
    ]),
    'typed-system': async (page) => {
      await chooseOption(page, 'Simultaneous');
      await chooseOption(page, 'Equations');
      await fill({ 'Equation 1': 'y=2x+1', 'Equation 2': 'y=-x+10' })(page);
    },
  }),
  ...createStates('graph', {
    trace: async (page) => {
      await plotFunctions(page, FUNCTIONS);
      await tapButton(page, 'Hide function 5');
      await tapGraph(page, 2.5, 4.25);
    },
    root: async (page) => {
      await plotFunctions(page, ['x^2-2', 'tan(x)', 'floor(x)']);
      await tapGraph(page, Math.SQRT2, 0);
    },
    markers: async (page) => {
      await plotFunctions(page, FUNCTIONS.slice(0, 2));
      await tapButton(page, 'Roots and intersections');
    },
    invalid: async (page) => {
      await plotFunctions(page, ['x^2-2', '']);
      await page.getByRole('textbox', { name: 'Function 2' }).fill('3 sine(x)');
      await page.getByRole('alert').waitFor();
    },
  }),
  ...createStates('programmer', {
    hex: enterXor,
    bits: async (page) => {
      await enterXor(page);
      await chooseBase(page, 'DEC');
      await tapButton(page, 'Bits');
    },
    negative: (page) => tapButtons(page, ['4', '7', 'Change sign', 'Equals']),
    error: (page) => tapButtons(page, ['7', 'Divide', '0']),
  }),
  ...createStates('fractions', {
    sum: fill({
      'First numerator': '3',
      'First denominator': '4',
      'Second numerator': '5',
      'Second denominator': '6',
    }),
    invalid: fill({ 'First whole number': '2', 'First numerator': '3', 'First denominator': '0' }),
    repeating: async (page) => {
      await chooseOption(page, 'Convert');
      await fill({ Number: '-2.(142857)' })(page);
    },
  }),
  ...createStates('primes', {
    composite: fill({ 'Whole number': '360' }),
    large: async (page) => {
      await fill({ 'Whole number': '18446743979220271189' })(page);
      await page.getByText('4 divisors').waitFor();
    },
    invalid: fill({ 'Whole number': '2.5' }),
  }),
];
