import { screen } from '@testing-library/react-native';

import { pressButton, renderApp } from '../../../../test/renderApp';
import { chooseOption, fillFields, getField, getResult } from '../../../../test/toolActions';

const route = '/tools/tip-split';

it('splits the bill and the chosen tip', async () => {
  const { user } = await renderApp({ route });
  fillFields({ Bill: '86', People: '3' });

  await chooseOption(user, '18%');
  await pressButton(user, 'Increase people');

  expect(getResult('Each of 4 pays: 25.37')).toBeOnTheScreen();
});

it('says how many people pay the extra cent', async () => {
  await renderApp({ route });

  fillFields({ Bill: '100', People: '3' });

  expect(screen.getByText('1 person pays')).toBeOnTheScreen();
});

it('keeps the custom tip open while its text equals a preset', async () => {
  const { user } = await renderApp({ route });
  await chooseOption(user, 'Other');

  await user.type(getField('Custom tip'), '10.5');

  expect(getField('Custom tip')).toHaveDisplayValue('10.5');
});

it('rounds each share up', async () => {
  const { user } = await renderApp({ route });
  fillFields({ Bill: '86' });

  await user.press(screen.getByRole('switch', { name: 'Round each share up' }));

  expect(getResult('Each of 2 pays: 50.00')).toBeOnTheScreen();
});

it('names the limit on people', async () => {
  await renderApp({ route });

  fillFields({ People: '1001' });

  expect(screen.getByText('Enter a whole number of people from 1 to 1000.')).toBeOnTheScreen();
});
