import { act, screen, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { createEntry } from '../../../../test/createEntry';
import { createFakeAssistant } from '../../../../test/createFakeAssistant';
import { createTestDatabase, readEntryRows } from '../../../../test/createTestDatabase';
import { advanceTime, pressButton, pressKeys, renderApp } from '../../../../test/renderApp';
import { ASSISTANT_TIMEOUT_MS } from '../../../assistant/assistantTimeout';
import { saveSettingValue } from '../../../db/settingsRepository';

const RENT = createEntry({
  input: 'rent*12',
  resultText: '17400',
  payloadJson: JSON.stringify({ context: { angleUnit: 'deg', variables: { rent: '1450' } } }),
});

const LOAN = createEntry({
  kind: 'tool',
  toolId: 'loan',
  input: '200,000 at 6%, 30 yr',
  expression: '',
  resultText: '1199.10',
  resultExact: '1199.1',
  resultFormat: 'money',
  payloadJson: JSON.stringify({
    inputs: { principal: '200000', annualRatePercent: '6', years: '30' },
    outputs: {},
    caption: 'Monthly payment',
    rows: [],
  }),
});

async function renderDetail(entry, services = {}) {
  const app = await renderApp({ route: `/history/${entry.id}`, entries: [entry], services });
  await screen.findByRole('button', { name: 'Copy result' });
  return app;
}

async function typeLabel(user, text) {
  await pressButton(user, /^Label, /);
  await user.paste(await screen.findByLabelText('Label text'), text);
}

describe('reuse', () => {
  it('inserts the exact result', async () => {
    const { user } = await renderDetail(
      createEntry({ input: '1/3', resultText: '0.33', resultExact: '1/3' }),
    );
    await pressButton(user, 'Use result');

    await pressKeys(user, '*69=');

    expect(await screen.findByLabelText('23')).toBeOnTheScreen();
  });

  it('gives the saved result again after its variable was deleted', async () => {
    const { user } = await renderDetail(RENT);
    await pressButton(user, 'Use expression');

    await pressKeys(user, '=');

    expect(await screen.findByText('17,400')).toBeOnTheScreen();
  });

  it('switches to the saved angle unit for a trigonometric expression', async () => {
    const payloadJson = JSON.stringify({ context: { angleUnit: 'rad' } });
    const { user } = await renderDetail(
      createEntry({ input: 'cos(0)', resultText: '1', payloadJson }),
    );

    await pressButton(user, 'Use expression');

    expect(await screen.findByText('RAD')).toBeOnTheScreen();
  });

  it('reopens a tool with its inputs', async () => {
    const { user } = await renderDetail(LOAN);

    await pressButton(user, 'Open in Loan & Mortgage');

    expect(await screen.findByText('231,677.04')).toBeOnTheScreen();
  });

  it('copies the result without grouping', async () => {
    const { user, services } = await renderDetail(LOAN);

    await pressButton(user, 'Copy result');

    expect(await services.clipboard.readText()).toBe('1199.10');
  });

  it('shows the steps with the values that the entry recorded', async () => {
    const { user } = await renderDetail(RENT);

    await pressButton(user, 'Show steps');

    expect(await screen.findByText('1,450 × 12')).toBeOnTheScreen();
  });
});

describe('label', () => {
  it('saves a label on one line', async () => {
    const { user } = await renderDetail(RENT);
    await typeLabel(user, '  Yearly\nrent ');

    await pressButton(user, 'Save');

    expect(await screen.findByRole('button', { name: 'Label, Yearly rent' })).toBeOnTheScreen();
  });

  it('removes a label', async () => {
    const { user } = await renderDetail({ ...RENT, label: 'Rent' });
    await pressButton(user, 'Label, Rent');

    await pressButton(user, 'Remove');

    expect(await screen.findByRole('button', { name: 'Label, None' })).toBeOnTheScreen();
  });

  it('refuses a label of 41 characters', async () => {
    const { user } = await renderDetail(RENT);

    await typeLabel(user, 'x'.repeat(41));

    expect(screen.getByText('Use 40 characters or fewer')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('asks before it discards typed text', async () => {
    const { user } = await renderDetail(RENT);
    await typeLabel(user, 'Rent');

    await pressButton(user, 'Close');

    expect(await screen.findByText('Discard this label?')).toBeOnTheScreen();
  });

  it('keeps the typed text when the write fails', async () => {
    const { user, services } = await renderDetail(RENT);
    await typeLabel(user, 'Rent');
    services.database.sqlite.pragma('query_only = on');

    await pressButton(user, 'Save');

    expect(await screen.findByText(/Couldn’t change your history/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Label text')).toHaveDisplayValue('Rent');
  });

  it('keeps the typed text through a rotation', async () => {
    const { user } = await renderDetail(RENT);
    await typeLabel(user, 'Rent');

    act(() => Dimensions.set({ window: { width: 844, height: 390, scale: 3, fontScale: 1 } }));

    expect(screen.getByLabelText('Label text')).toHaveDisplayValue('Rent');
  });

  it('fills in the assistant’s suggestion', async () => {
    const { user } = await renderDetail(RENT);
    await pressButton(user, 'Suggest label');

    await pressButton(user, 'Suggested label');

    expect(screen.getByLabelText('Label text')).toHaveDisplayValue('Suggested label');
  });

  it('says that the assistant is unavailable after the timeout', async () => {
    const assistant = { ...createFakeAssistant(), suggestLabel: () => new Promise(() => {}) };
    const { user } = await renderDetail(RENT, { assistant });
    await pressButton(user, 'Suggest label');

    await advanceTime(ASSISTANT_TIMEOUT_MS);

    expect(await screen.findByText('Assistant unavailable')).toBeOnTheScreen();
  });

  it('hides Suggest label when the assistant is off', async () => {
    const database = await createTestDatabase([RENT]);
    await saveSettingValue(database.db, 'aiEnabled', false);

    await renderDetail(RENT, { database });

    expect(screen.queryByRole('button', { name: 'Suggest label' })).not.toBeOnTheScreen();
  });
});

it('pins the entry', async () => {
  const { user } = await renderDetail(RENT);

  await user.press(screen.getByRole('switch', { name: 'Pinned' }));

  await waitFor(() => expect(screen.getByRole('switch', { name: 'Pinned' })).toBeChecked());
});

it('deletes the entry', async () => {
  const { user, services } = await renderDetail(RENT);

  await pressButton(user, 'Delete');

  await screen.findByText('1 entry deleted');
  expect(readEntryRows(services.database)).toEqual([]);
});

it('shows the result of an entry whose payload is malformed', async () => {
  await renderDetail({ ...LOAN, payloadJson: '{"inputs":' });

  expect(screen.getByText('1,199.10')).toBeOnTheScreen();
  expect(screen.getByText(/couldn’t be read/)).toBeOnTheScreen();
});

it('says when the entry does not exist', async () => {
  await renderApp({ route: '/history/unknown' });

  expect(await screen.findByText('Entry not found')).toBeOnTheScreen();
});
