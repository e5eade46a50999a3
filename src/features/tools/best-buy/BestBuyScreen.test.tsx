import { screen } from '@testing-library/react-native';

import { advanceTime, pressButton, renderApp } from '../../../../test/renderApp';
import { chooseOption, fillFields, getField, getResult } from '../../../../test/toolActions';

const route = '/tools/best-buy';
const TWO_ITEMS = {
  'Item 1 price': '4.29',
  'Item 1 quantity': '500',
  'Item 2 price': '8.99',
  'Item 2 quantity': '1.2',
};

async function chooseUnit(user, itemNumber, unitName) {
  await pressButton(user, new RegExp(`^Item ${itemNumber} unit`));
  fillFields({ 'Search all units': unitName });
  await chooseOption(user, unitName);
  await advanceTime(1000);
}

it('finds the cheapest item across units', async () => {
  const { user } = await renderApp({ route });
  fillFields({ ...TWO_ITEMS, 'Item 2 name': 'Family bag' });

  await chooseUnit(user, 1, 'Gram');
  await chooseUnit(user, 2, 'Kilogram');

  expect(getResult('Family bag is cheapest: about 7.492 per kg')).toBeOnTheScreen();
});

it('marks every item of a tie', async () => {
  await renderApp({ route });

  fillFields({
    'Item 1 price': '2',
    'Item 1 quantity': '4',
    'Item 2 price': '3',
    'Item 2 quantity': '6',
  });

  expect(screen.getAllByText('Cheapest')).toHaveLength(2);
});

it('names dimensions that cannot be compared', async () => {
  const { user } = await renderApp({ route });
  fillFields(TWO_ITEMS);

  await chooseUnit(user, 1, 'Gram');
  await chooseUnit(user, 2, 'Liter');

  expect(
    screen.getByText('Can’t compare volume with mass. Choose units of one kind.'),
  ).toBeOnTheScreen();
});

it('disables Add item at ten items', async () => {
  const { user } = await renderApp({ route });

  for (let itemCount = 2; itemCount < 10; itemCount += 1) await pressButton(user, 'Add item');

  expect(screen.getByRole('button', { name: 'Add item' })).toBeDisabled();
});

it('restores a removed item on undo', async () => {
  const { user } = await renderApp({ route });
  fillFields(TWO_ITEMS);
  await pressButton(user, 'Add item');
  await pressButton(user, 'Remove item 1');

  await pressButton(user, 'Undo');

  expect(getField('Item 1 price')).toHaveDisplayValue('4.29');
});
