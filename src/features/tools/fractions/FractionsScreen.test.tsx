import { screen } from '@testing-library/react-native';

import { pressButton, renderApp } from '../../../../test/renderApp';
import { chooseOption, fillFields, getResult } from '../../../../test/toolActions';

const route = '/tools/fractions';
const OPERANDS = {
  'First numerator': '3',
  'First denominator': '4',
  'Second numerator': '5',
  'Second denominator': '6',
};

it('adds two fractions and shows the working', async () => {
  await renderApp({ route });

  fillFields(OPERANDS);

  expect(getResult('Simplest form: 19/12')).toBeOnTheScreen();
  expect(screen.getByText('9/12 + 10/12 = 19/12')).toBeOnTheScreen();
});

it('applies the chosen operation', async () => {
  const { user } = await renderApp({ route });
  fillFields(OPERANDS);

  await pressButton(user, 'Divide');

  expect(getResult('Simplest form: 9/10')).toBeOnTheScreen();
});

it('converts a repeating decimal', async () => {
  const { user } = await renderApp({ route });
  await chooseOption(user, 'Convert');

  fillFields({ Number: '0.1(6)' });

  expect(getResult('Simplest form: 1/6')).toBeOnTheScreen();
});

it('refuses a denominator of 0', async () => {
  await renderApp({ route });

  fillFields({ ...OPERANDS, 'First denominator': '0' });

  expect(screen.getByText('Enter a denominator other than 0.')).toBeOnTheScreen();
});

it('saves the result to history', async () => {
  const { user } = await renderApp({ route });
  fillFields(OPERANDS);

  await pressButton(user, 'Save to history');

  expect(await screen.findByRole('button', { name: 'Saved to history' })).toBeOnTheScreen();
});
