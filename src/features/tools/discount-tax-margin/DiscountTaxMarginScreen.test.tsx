import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../../test/renderApp';
import { chooseOption, fillFields, getResult } from '../../../../test/toolActions';

const route = '/tools/discount-tax-margin';

it.each([
  [
    'Discount',
    'Final price',
    { 'Original price': '120', Discount: '25', 'Sales tax': '8' },
    'You pay: 97.20',
  ],
  ['Discount', 'Original price', { 'Price paid': '68', Discount: '15' }, 'Original price: 80.00'],
  ['Tax', 'With tax', { 'Price before tax': '19.99', 'Tax rate': '9.5' }, 'Price with tax: 21.89'],
  [
    'Tax',
    'Before tax',
    { 'Price with tax': '107.50', 'Tax rate': '7.5' },
    'Price before tax: 100.00',
  ],
  ['Margin', 'Price', { Cost: '45', 'Selling price': '75' }, 'Margin: 40%'],
  ['Margin', 'Margin %', { Cost: '45', Margin: '40' }, 'Selling price: 75.00'],
  ['Margin', 'Markup %', { Cost: '45', Markup: '40' }, 'Selling price: 63.00'],
])('calculates %s with "%s" chosen', async (mode, target, fields, expected) => {
  const { user } = await renderApp({ route });
  await chooseOption(user, mode);
  await chooseOption(user, target);

  fillFields(fields);

  expect(getResult(expected)).toBeOnTheScreen();
});

it('refuses a discount above 100%', async () => {
  await renderApp({ route });

  fillFields({ Discount: '120' });

  expect(screen.getByText('Enter a discount from 0 to 100%.')).toBeOnTheScreen();
});
