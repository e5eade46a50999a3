import { screen, waitFor } from '@testing-library/react-native';

import { createEntry } from '../../../test/createEntry';
import { readEntryRows } from '../../../test/createTestDatabase';
import { pressButton, renderApp } from '../../../test/renderApp';

const OLD_TIMESTAMP = new Date(2026, 11, 31).toISOString();
const RECENT_ENTRY = createEntry({ input: '1450*12', resultText: '17400' });
const OLD_ENTRY = createEntry({ createdAt: OLD_TIMESTAMP });
const OLD_PINNED_ENTRY = createEntry({ createdAt: OLD_TIMESTAMP, pinned: true });

function renderSettings(options = {}) {
  const entries = [RECENT_ENTRY, OLD_ENTRY, OLD_PINNED_ENTRY];
  return renderApp({ route: '/settings', entries, ...options });
}

async function pressControl(user, role, name) {
  await user.press(await screen.findByRole(role, { name }));
}

async function chooseRetention(user, name) {
  await pressButton(user, /^Keep history/);
  await pressControl(user, 'radio', name);
}

function readEntryIds({ database }) {
  return readEntryRows(database).map((row) => row.id);
}

it.each([
  ['button', 'Decrease decimal places', '100,000 over 7, approximately 14,285.714285714'],
  ['radio', 'Scientific', '100,000 over 7, approximately 1.4285714286E4'],
  ['radio', 'Period', '100.000 over 7, approximately 14.285,7142857143'],
  ['radio', 'None', '100000 over 7, approximately 14285.7142857143'],
  ['switch', 'Show fractions', 'approximately 14,285.7142857143'],
])('updates the preview on the %s %s', async (role, name, expectedPreview) => {
  const { user } = await renderSettings();

  await pressControl(user, role, name);

  expect(screen.getByLabelText(expectedPreview)).toBeOnTheScreen();
});

it('reformats the history at once', async () => {
  const { user } = await renderSettings();
  await pressControl(user, 'radio', 'Period');

  await pressControl(user, 'tab', 'History');

  expect(await screen.findByText('17.400')).toBeOnTheScreen();
});

it.each([
  ['switch', 'Live answers', false],
  ['switch', 'Haptics', false],
  ['switch', 'AI assistant', false],
  ['radio', 'Radians', true],
])('keeps the %s %s after a relaunch', async (role, name, checked) => {
  const { user, services, unmount } = await renderSettings();
  await pressControl(user, role, name);
  unmount();

  await renderSettings({ services: { database: services.database } });

  expect(screen.getByRole(role, { name, checked })).toBeOnTheScreen();
});

it('says when a setting cannot be saved', async () => {
  const { user, services } = await renderSettings();
  services.database.sqlite.pragma('query_only = on');

  await pressControl(user, 'switch', 'Haptics');

  expect(await screen.findByText(/Couldn’t save this setting/)).toBeOnTheScreen();
});

it('says that nothing is saved while the database is unavailable', async () => {
  await renderSettings({ services: { database: { status: 'newer_version' } } });

  expect(screen.getByText(/saved by a newer version/)).toBeOnTheScreen();
});

describe('retention', () => {
  it('applies a period that expires nothing without asking', async () => {
    const { user } = await renderSettings();

    await chooseRetention(user, '30 days');

    expect(await screen.findByRole('button', { name: 'Keep history, 30 days' })).toBeOnTheScreen();
  });

  it('states how many entries a shorter period deletes', async () => {
    const { user } = await renderSettings();

    await chooseRetention(user, '7 days');

    expect(await screen.findByText(/deletes 1 entry older than 7 days/)).toBeOnTheScreen();
  });

  it('deletes the old unpinned entries once confirmed', async () => {
    const { user, services } = await renderSettings();
    await chooseRetention(user, '7 days');

    await pressButton(user, 'Delete');

    await waitFor(() =>
      expect(readEntryIds(services)).toEqual([RECENT_ENTRY.id, OLD_PINNED_ENTRY.id]),
    );
  });

  it('changes nothing when cancelled', async () => {
    const { user, services } = await renderSettings();
    await chooseRetention(user, '7 days');

    await pressButton(user, 'Cancel');

    expect(screen.getByRole('radio', { name: 'Forever' })).toBeChecked();
    expect(readEntryIds(services)).toHaveLength(3);
  });
});

describe('Clear history', () => {
  it('states what is deleted and what is kept', async () => {
    const { user } = await renderSettings();

    await pressButton(user, 'Clear history');

    expect(
      await screen.findByText(
        'This deletes 2 entries. Your 1 pinned entry, variables and memory are kept.',
      ),
    ).toBeOnTheScreen();
  });

  it('keeps pinned entries', async () => {
    const { user, services } = await renderSettings();
    await pressButton(user, 'Clear history');
    await screen.findByText('Clear history?');

    await user.press(screen.getAllByRole('button', { name: 'Clear history' }).at(-1));

    await waitFor(() => expect(readEntryIds(services)).toEqual([OLD_PINNED_ENTRY.id]));
  });

  it('says when there is nothing to clear', async () => {
    const { user } = await renderSettings({ entries: [] });

    await pressButton(user, 'Clear history');

    expect(await screen.findByText('Nothing to clear')).toBeOnTheScreen();
  });
});

it('shows the license of a training data set', async () => {
  const { user } = await renderSettings();
  await pressButton(user, 'Licenses and credits');

  await pressButton(user, 'GSM8K');

  expect(await screen.findByText('Copyright (c) 2021 OpenAI')).toBeOnTheScreen();
});
