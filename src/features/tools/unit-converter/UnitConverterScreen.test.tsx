import { screen } from '@testing-library/react-native';

import { pressButton, renderApp } from '../../../../test/renderApp';
import { chooseOption, fillFields, getField, getResult } from '../../../../test/toolActions';

const route = '/tools/unit-converter';

it('converts between the default units of a category', async () => {
  const { user } = await renderApp({ route });
  await chooseOption(user, 'Temperature');

  fillFields({ Value: '37' });

  expect(getResult('37 °C is: 98.6 °F')).toBeOnTheScreen();
});

it('swaps the units', async () => {
  const { user } = await renderApp({ route });
  fillFields({ Value: '1' });

  await pressButton(user, 'Swap units');

  expect(getResult('1 mi is: 1.609344 km')).toBeOnTheScreen();
});

it('changes the category to that of a searched unit', async () => {
  const { user } = await renderApp({ route });
  await pressButton(user, 'From, Kilometer');

  fillFields({ 'Search all units': 'tbsp' });
  await chooseOption(user, 'US tablespoon');

  expect(await screen.findByRole('button', { name: 'To, Liter' })).toBeOnTheScreen();
});

it('reads pasted feet and inches', async () => {
  await renderApp({ route });

  fillFields({ Value: '5’11”' });

  expect(screen.getByText('5 ft 11 in is')).toBeOnTheScreen();
});

it('moves written units into the paired fields on blur', async () => {
  const { user } = await renderApp({ route });

  await user.type(getField('Value'), '7 lb 9 oz');

  expect([getField('Value').props.value, getField('Plus ounces').props.value]).toEqual(['7', '9']);
});

it('refuses a temperature below absolute zero', async () => {
  const { user } = await renderApp({ route });
  await chooseOption(user, 'Temperature');

  fillFields({ Value: '-300' });

  expect(screen.getByText('Enter a temperature at or above absolute zero.')).toBeOnTheScreen();
});
