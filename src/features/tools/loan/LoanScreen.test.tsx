import { screen } from '@testing-library/react-native';

import { pressButton, renderApp } from '../../../../test/renderApp';
import { fillFields, getResult } from '../../../../test/toolActions';

const route = '/tools/loan';
const MORTGAGE = { 'Loan amount': '200000', 'Annual rate': '6', Term: '30' };

it('shows the monthly payment', async () => {
  await renderApp({ route });

  fillFields(MORTGAGE);

  expect(getResult('Monthly payment: 1,199.10')).toBeOnTheScreen();
});

it('lists one schedule row a year', async () => {
  await renderApp({ route });

  fillFields({ ...MORTGAGE, Term: '3' });

  expect(await screen.findAllByRole('button', { name: /^Year \d/ })).toHaveLength(3);
});

it('names the year of a pressed row above the chart', async () => {
  const { user } = await renderApp({ route });
  fillFields({ ...MORTGAGE, Term: '3' });

  await pressButton(user, /^Year 2,/);

  expect(screen.getByRole('heading', { name: 'Year 2' })).toBeOnTheScreen();
});

it.each(['50000', '20%'])('subtracts a down payment of %s', async (downPayment) => {
  const { user } = await renderApp({ route });
  await pressButton(user, 'Down or extra payment');

  fillFields({ ...MORTGAGE, 'Loan amount': '250000', 'Down payment': downPayment });

  expect(getResult('Monthly payment: 1,199.10')).toBeOnTheScreen();
});

it('shows the time that an extra payment saves', async () => {
  const { user } = await renderApp({ route });
  await pressButton(user, 'Down or extra payment');

  fillFields({ ...MORTGAGE, 'Extra each month': '200' });

  expect(screen.getByText('9 years')).toBeOnTheScreen();
});

it('refuses a term above 50 years', async () => {
  await renderApp({ route });

  fillFields({ ...MORTGAGE, Term: '75' });

  expect(screen.getByText('Enter a term from 1 to 50 years.')).toBeOnTheScreen();
});
