import { screen } from 'expo-router/testing-library';

import { createEntry } from '../../../test/createEntry';
import { TEST_DATE } from '../../../test/createTestServices';
import { advanceTime, pressButton, pressKeys, renderApp } from '../../../test/renderApp';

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

describe('a render error', () => {
  async function renderFailingApp() {
    jest.spyOn(console, 'error').mockImplementation(() => undefined);
    const getCurrentDate = jest.fn(() => TEST_DATE);
    const app = await renderApp({
      entries: [createEntry()],
      services: { clock: { getCurrentDate } },
    });
    await pressKeys(app.user, '12+3');
    // History reads the clock while it renders.
    getCurrentDate.mockImplementation(() => {
      throw new Error('Simulated render error');
    });
    await app.user.press(screen.getByRole('tab', { name: 'History' }));
    await advanceTime(100);
    getCurrentDate.mockImplementation(() => TEST_DATE);
    return app;
  }

  afterEach(() => jest.mocked(console.error).mockRestore());

  it('shows the recovery screen', async () => {
    await renderFailingApp();

    expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();
  });

  it('keeps the unfinished expression after "Try again"', async () => {
    const { user } = await renderFailingApp();

    await pressButton(user, 'Try again');
    await user.press(await screen.findByRole('tab', { name: 'Calculator' }));

    expect(await screen.findByText('15')).toBeOnTheScreen();
  });
});
