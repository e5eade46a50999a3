import { screen } from '@testing-library/react-native';

import { advanceTime, pressButton, renderApp } from '../../../../test/renderApp';
import { fillFields, getResult } from '../../../../test/toolActions';

const route = '/tools/primes';

it('shows the prime factors and the divisors', async () => {
  await renderApp({ route });

  fillFields({ 'Whole number': '360' });
  await advanceTime(100);

  expect(getResult('360 is not prime: 2³ × 3² × 5')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: '24 divisors' })).toBeOnTheScreen();
});

it('says which numbers are allowed', async () => {
  await renderApp({ route });

  fillFields({ 'Whole number': '2.5' });

  expect(screen.getByText('Enter a whole number from 1 to 2⁶⁴.')).toBeOnTheScreen();
});

it('saves the result to history', async () => {
  const { user } = await renderApp({ route });
  fillFields({ 'Whole number': '360' });

  await pressButton(user, 'Save to history');

  expect(await screen.findByRole('button', { name: 'Saved to history' })).toBeOnTheScreen();
});
