import { screen } from 'expo-router/testing-library';

import { pressButton, renderApp } from '../../../test/renderApp';

it.each(['Tools', 'History', 'Settings'])('opens the %s tab', async (name) => {
  const { user } = await renderApp();

  await user.press(screen.getByRole('tab', { name }));

  expect(screen.getByRole('tab', { name, selected: true })).toBeOnTheScreen();
});

it('leads from an unknown route to the calculator', async () => {
  const { user } = await renderApp({ route: '/unknown' });

  await pressButton(user, 'Open calculator');

  expect(await screen.findByRole('button', { name: 'Equals' })).toBeOnTheScreen();
});
