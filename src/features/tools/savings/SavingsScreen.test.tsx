import { screen } from '@testing-library/react-native';

import { pressButton, renderApp } from '../../../../test/renderApp';
import { chooseOption, fillFields, getResult } from '../../../../test/toolActions';

const route = '/tools/savings';

it.each([
  [
    'Future value',
    { 'Starting amount': '5000', 'Monthly deposit': '200', 'Annual rate': '5', Time: '20' },
    'Balance after 20 years: 95,769.94',
  ],
  [
    'Goal',
    { Goal: '12000', 'Annual rate': '0', Time: '2' },
    'Monthly deposit to reach 12,000: 500.00',
  ],
  [
    'Growth rate',
    { 'Start value': '10000', 'End value': '18000', Time: '8' },
    'Average growth: about 7.62% a year',
  ],
])('calculates "%s"', async (mode, fields, expected) => {
  const { user } = await renderApp({ route });
  await chooseOption(user, mode);

  fillFields(fields);

  expect(getResult(expected)).toBeOnTheScreen();
});

it('compounds as often as chosen', async () => {
  const { user } = await renderApp({ route });
  fillFields({ 'Starting amount': '1000', 'Annual rate': '10', Time: '3' });

  await pressButton(user, 'Compounding, Monthly');
  await chooseOption(user, 'Yearly');

  expect(await screen.findByText('1,331.00', { includeHiddenElements: true })).toBeOnTheScreen();
});

it('refuses a time of 0', async () => {
  await renderApp({ route });

  fillFields({ Time: '0' });

  expect(screen.getByText('Enter a time above 0 and up to 100 years.')).toBeOnTheScreen();
});
