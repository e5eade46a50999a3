import { screen } from '@testing-library/react-native';

import { pressButton, renderApp } from '../../../../test/renderApp';
import { chooseOption, fillFields, getResult } from '../../../../test/toolActions';

const route = '/tools/dates';

it('counts the days from today to a picked date', async () => {
  const { user } = await renderApp({ route });

  await pressButton(user, 'Next month');
  await pressButton(user, 'Sunday, February 14, 2027');

  expect(getResult('Time between: 35 days')).toBeOnTheScreen();
});

it('jumps the calendar to a typed year', async () => {
  const { user } = await renderApp({ route });
  await pressButton(user, 'January 2027');

  fillFields({ Year: '1985' });
  await pressButton(user, 'Oct');

  expect(screen.getByRole('button', { name: 'Saturday, October 26, 1985' })).toBeOnTheScreen();
});

it('adds days to today', async () => {
  const { user } = await renderApp({ route });
  await chooseOption(user, 'Add or subtract');

  fillFields({ Amount: '90' });

  expect(getResult('90 days later is: Apr 10, 2027')).toBeOnTheScreen();
});

it.each([
  ['1.5', 'Enter a whole number.'],
  ['9999999', 'Enter an amount that stays within the years 1 to 9999.'],
])('refuses an amount of %s', async (amount, message) => {
  const { user } = await renderApp({ route });
  await chooseOption(user, 'Add or subtract');

  fillFields({ Amount: amount });

  expect(screen.getByText(message)).toBeOnTheScreen();
});
