import { screen } from '@testing-library/react-native';

import { pressButton, renderApp } from '../../../../test/renderApp';
import { fillFields, getField, getResult } from '../../../../test/toolActions';

const route = '/tools/statistics';

it('shows the mean and the median', async () => {
  await renderApp({ route });

  fillFields({ Values: '1, 2, 4, 13' });

  expect(getResult('Mean: 5')).toBeOnTheScreen();
  expect(screen.getByText('3')).toBeOnTheScreen();
});

it('describes the histogram to screen readers', async () => {
  await renderApp({ route });

  fillFields({ Values: '1 2 2' });

  expect(
    screen.getByRole('image', {
      name: 'Histogram: 1 value from 1 to under 2; 2 values from 2 to under 3.',
    }),
  ).toBeOnTheScreen();
});

it('names the header that it skips in a pasted column', async () => {
  await renderApp({ route });

  fillFields({ Values: 'Price\n$1,250.50\n\n749.50\n' });

  expect(getResult('Mean: 1,000')).toBeOnTheScreen();
  expect(screen.getByText('Skipped “Price”.')).toBeOnTheScreen();
});

it('reads a column with decimal commas on request', async () => {
  const { user } = await renderApp({ route });
  fillFields({ Values: '1.234,56\n765,44' });

  await pressButton(user, 'Read commas as decimal marks');

  expect(getResult('Mean: 1,000')).toBeOnTheScreen();
});

it('asks for a number when the text has none', async () => {
  await renderApp({ route });

  fillFields({ Values: 'apples' });

  expect(screen.getByText('Enter at least one number.')).toBeOnTheScreen();
});

it('opens a long list for editing only on request', async () => {
  const { user } = await renderApp({ route });
  const column = '123456789\n'.repeat(2500);
  fillFields({ Values: column });

  await pressButton(user, 'Edit');

  expect(getField('Values')).toHaveDisplayValue(column);
});

it('saves the result to history', async () => {
  const { user } = await renderApp({ route });
  fillFields({ Values: '1 2 4' });

  await pressButton(user, 'Save to history');

  expect(await screen.findByRole('button', { name: 'Saved to history' })).toBeOnTheScreen();
});
