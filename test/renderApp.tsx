import { userEvent } from '@testing-library/react-native';
import { act, renderRouter, screen, waitFor } from 'expo-router/testing-library';
import { Dimensions } from 'react-native';

import type { HistoryEntry } from '../src/db/history/historyEntry';
import type { Services } from '../src/services/services';
import { ServicesProvider } from '../src/services/ServicesProvider';
import { createTestDatabase } from './createTestDatabase';
import { createTestServices } from './createTestServices';
import { getKeyNames } from './keyNames';

const PHONE_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };

interface RenderAppOptions {
  route?: string;
  entries?: HistoryEntry[];
  /** Pass the `database` of an earlier render to simulate a relaunch. */
  services?: Partial<Services>;
  window?: Partial<typeof PHONE_WINDOW>;
}

/** Renders the real routes over a real SQLite database. Jest's fake timers are on afterwards. */
export async function renderApp({
  route = '/',
  entries = [],
  services: serviceOverrides,
  window,
}: RenderAppOptions = {}) {
  const dimensions = { ...PHONE_WINDOW, ...window };
  Dimensions.set({ window: dimensions, screen: dimensions });
  const database = serviceOverrides?.database ?? (await createTestDatabase(entries));
  const services = createTestServices({ ...serviceOverrides, database });

  const { unmount } = renderRouter('./src/app', {
    initialUrl: route,
    wrapper: ({ children }) => <ServicesProvider services={services}>{children}</ServicesProvider>,
  });
  await waitFor(() => expect(screen.getAllByRole('button')).not.toHaveLength(0));

  const user = userEvent.setup({ advanceTimers: jest.advanceTimersByTime });
  return { user, services, unmount };
}

export async function pressButton(user, name: string | RegExp) {
  await user.press(await screen.findByRole('button', { name }));
}

/** Presses one calculator key for each character of keys, such as `200+10%=`. */
export async function pressKeys(user, keys: string) {
  for (const name of getKeyNames(keys)) await pressButton(user, name);
}

export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}
