import type { Page } from '@playwright/test';

import { tapButton, tapKeys } from '../support/actions';
import { addVariable, openEditMenu, pasteExpression } from '../support/calculatorActions';
import type { ScreenState } from './screenState';

const VARIABLES = { rent: '1450', tax_rate: '0.0825', hourly: '42.5', g: '9.80665' };
const LONG_EXPRESSION = 'rent*12+hourly*160-2400*(1+tax_rate)';

async function tapButtons(page: Page, names: string[]): Promise<void> {
  for (const name of names) await tapButton(page, name);
}

async function addVariables(page: Page): Promise<void> {
  for (const [name, value] of Object.entries(VARIABLES)) await addVariable(page, name, value);
}

async function fillMemoryAndAns(page: Page): Promise<void> {
  await tapKeys(page, '75');
  await tapButton(page, 'M+');
  await tapKeys(page, '200+10%=');
}

async function openFilledVariables(page: Page): Promise<void> {
  await fillMemoryAndAns(page);
  await tapButton(page, 'Variables');
  await addVariables(page);
}

function defineState(name: string, prepare?: ScreenState['prepare']): ScreenState {
  return { name: `calculator-${name}`, route: '/', prepare };
}

function defineResultState(name: string, expression: string): ScreenState {
  return defineState(name, async (page) => {
    await pasteExpression(page, expression);
    await tapButton(page, 'Equals');
  });
}

export const states: ScreenState[] = [
  defineState('empty'),
  defineState('typing', async (page) => {
    await fillMemoryAndAns(page);
    await tapKeys(page, '12.5*3+3/4');
  }),
  defineState('continuing', async (page) => {
    await fillMemoryAndAns(page);
    await tapButtons(page, ['Multiply', 'Parentheses', 'MR', 'Minus', '5']);
  }),
  defineState('recent', async (page) => {
    await tapKeys(page, '1450*12=84.5+18%=/3=7*');
  }),
  defineState('error', (page) => pasteExpression(page, '48/(6-6)')),
  defineState('edit-menu', async (page) => {
    await tapKeys(page, '1250*12');
    await openEditMenu(page);
  }),
  defineResultState('fraction', '1/3+1/6'),
  defineResultState('radical', '√2+√2'),
  defineResultState('stacked-radical', 'sin(60)'),
  defineResultState('long-result', '-987654321098765/7'),
  defineState('scientific', async (page) => {
    await pasteExpression(page, 'sin(30)+log(1000)');
    await tapButton(page, 'Scientific');
  }),
  defineState('second-layer', async (page) => {
    await tapKeys(page, '170');
    await tapButtons(page, ['Scientific', 'Factorial', 'Equals', '2nd']);
  }),
  defineState('function-list', (page) => tapButtons(page, ['Scientific', 'All functions'])),
  defineState('function-list-no-match', async (page) => {
    await tapButtons(page, ['Scientific', 'All functions']);
    await page.getByLabel(/^Search/).fill('integral');
  }),
  defineState('steps', async (page) => {
    await pasteExpression(page, '120+3*(8-2)^2/4+10%');
    await tapButton(page, 'Steps');
  }),
  defineState('steps-explained', async (page) => {
    await tapKeys(page, '20-4*3.75=');
    await tapButtons(page, ['Steps', 'Explain']);
    await page.getByText('Explanation').waitFor();
    await page.getByRole('button', { name: 'Stop' }).waitFor({ state: 'detached' });
  }),
  defineState('steps-long-values', async (page) => {
    await pasteExpression(page, '(123456789.123/7-sqrt(3))^2*ln(2)');
    await tapButton(page, 'Steps');
  }),
  defineState('more-digits', async (page) => {
    await tapKeys(page, '22/7=');
    await page.getByTestId('final-result').tap();
  }),
  defineState('long-expression', async (page) => {
    await tapButton(page, 'Variables');
    await addVariables(page);
    await tapButton(page, 'Close');
    await pasteExpression(page, LONG_EXPRESSION);
  }),
  defineState('scrolled-expression', (page) => pasteExpression(page, '1234.56+'.repeat(20) + '1')),
  defineState('variables-empty', (page) => tapButton(page, 'Variables')),
  defineState('variables', openFilledVariables),
  defineState('variable-edit', async (page) => {
    await openFilledVariables(page);
    await tapButton(page, 'Edit tax_rate');
  }),
  defineState('variable-reserved-name', async (page) => {
    await tapButtons(page, ['Variables', 'Add variable']);
    await page.getByLabel('Value', { exact: true }).fill('1/2');
    await page.getByLabel('Name').fill('sin');
    await page.getByRole('alert').waitFor();
  }),
  { name: 'memory-variables-empty', route: '/tools/memory-variables' },
  {
    name: 'memory-variables',
    route: '/',
    prepare: async (page) => {
      await fillMemoryAndAns(page);
      await page.getByRole('tab', { name: 'Tools' }).tap();
      await page.getByLabel('Memory & Variables').tap();
      await addVariables(page);
    },
  },
];
