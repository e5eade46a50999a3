import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { createEntry } from '../../../test/createEntry';
import { createTestDatabase, readEntryRows } from '../../../test/createTestDatabase';
import { advanceTime, pressButton, pressKeys, renderApp } from '../../../test/renderApp';
import { saveSettingValue } from '../../db/settingsRepository';

const SUM = createEntry({ input: '2+2' });
const RENT = createEntry({ input: '1450*12', resultText: '17400', label: 'Rent', pinned: true });
const LOAN = createEntry({
  kind: 'tool',
  toolId: 'loan',
  input: '200,000 at 6%, 30 yr',
  resultText: '1199.10',
  resultExact: '1199.1',
  resultFormat: 'money',
  createdAt: new Date(2027, 0, 9, 18, 14).toISOString(),
});

async function renderHistory(options = {}) {
  const app = await renderApp({ route: '/history', entries: [SUM, RENT, LOAN], ...options });
  await waitFor(() => expect(screen.queryByLabelText('Loading history')).not.toBeOnTheScreen());
  return app;
}

function findRow(name, role = 'button') {
  return screen.findByRole(role, { name });
}

async function deleteRow(name) {
  fireEvent(await findRow(name), 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
  await waitFor(() => expect(screen.queryByRole('button', { name })).not.toBeOnTheScreen());
}

async function search(user, query) {
  await user.paste(screen.getByLabelText('Search history'), query);
  await advanceTime(500);
}

describe('list', () => {
  it('groups entries by day', async () => {
    await renderHistory();

    expect(await findRow('Today, Jan 10', 'heading')).toBeOnTheScreen();
    expect(await findRow('Yesterday, Jan 9', 'heading')).toBeOnTheScreen();
  });

  it('reads out a row with its result, label, pin and time', async () => {
    await renderHistory();

    expect(await findRow('1,450 × 12, 17,400, Rent, pinned, 9:00 AM')).toBeOnTheScreen();
  });

  it('renames Today to Yesterday at midnight', async () => {
    let currentDate = new Date(2027, 0, 10, 23, 59);
    await renderHistory({ services: { clock: { getCurrentDate: () => currentDate } } });

    currentDate = new Date(2027, 0, 11, 0, 0);
    await advanceTime(60_000);

    expect(await findRow('Yesterday, Jan 10', 'heading')).toBeOnTheScreen();
  });

  it('lists an entry with malformed fields beside the others', async () => {
    const malformedEntry = createEntry({
      kind: 'tool',
      toolId: 'removed-tool',
      input: 'Damaged',
      resultExact: '1//',
      payloadJson: '{',
      createdAt: 'never',
      dayKey: 'never',
    });

    await renderHistory({ entries: [SUM, malformedEntry] });

    expect(await findRow('Damaged, 4, Tool')).toBeOnTheScreen();
    expect(await findRow(/^2 \+ 2/)).toBeOnTheScreen();
  });

  it('shows the empty state without entries', async () => {
    await renderHistory({ entries: [] });

    expect(await screen.findByText('No calculations yet')).toBeOnTheScreen();
  });

  it('loads again after a failed read', async () => {
    const database = await createTestDatabase([SUM]);
    database.sqlite.exec('alter table history_entries rename to hidden');
    const { user } = await renderHistory({ services: { database } });
    await screen.findByText('Couldn’t load your history');
    database.sqlite.exec('alter table hidden rename to history_entries');

    await pressButton(user, 'Try again');

    expect(await findRow(/^2 \+ 2/)).toBeOnTheScreen();
  });
});

describe('search and filters', () => {
  it('finds an entry by its result as displayed', async () => {
    const { user } = await renderHistory();

    await search(user, '1,199.10');

    await waitFor(() => expect(screen.queryByText('2 + 2')).not.toBeOnTheScreen());
    expect(screen.getByText('200,000 at 6%, 30 yr')).toBeOnTheScreen();
  });

  it('lists only pinned entries under Pinned', async () => {
    const { user } = await renderHistory();

    await user.press(screen.getByRole('radio', { name: 'Pinned' }));

    await waitFor(() => expect(screen.queryByText('2 + 2')).not.toBeOnTheScreen());
    expect(screen.getByText('1,450 × 12')).toBeOnTheScreen();
  });

  it('names the filter and the query that match nothing', async () => {
    const { user } = await renderHistory();
    await user.press(screen.getByRole('radio', { name: 'Tool' }));

    await search(user, 'groceries');

    expect(await screen.findByText('Nothing under Tool matches “groceries”.')).toBeOnTheScreen();
  });
});

describe('undo and redo', () => {
  it.each(['Undo', 'Undo history change'])('restores a deleted entry with %s', async (name) => {
    const { user } = await renderHistory();
    await deleteRow(/^2 \+ 2/);

    await pressButton(user, name);

    expect(await findRow(/^2 \+ 2/)).toBeOnTheScreen();
  });

  it('deletes the entry again on redo', async () => {
    const { user } = await renderHistory();
    await deleteRow(/^2 \+ 2/);
    await pressButton(user, 'Undo history change');
    await findRow(/^2 \+ 2/);

    await pressButton(user, 'Redo history change');

    await waitFor(() => expect(screen.queryByText('2 + 2')).not.toBeOnTheScreen());
  });
});

describe('multi-select', () => {
  it('pins the selected entries', async () => {
    const { user } = await renderHistory();
    await user.longPress(await findRow(/^2 \+ 2/));
    await user.press(await findRow(/^200,000/, 'checkbox'));

    await pressButton(user, 'Pin');

    expect(await screen.findByText('2 entries pinned')).toBeOnTheScreen();
  });

  it('offers Unpin when every selected entry is pinned', async () => {
    const { user } = await renderHistory();

    await user.longPress(await findRow(/^1,450/));

    expect(await findRow('Unpin')).toBeOnTheScreen();
  });

  it('labels the selected entries', async () => {
    const { user } = await renderHistory();
    await user.longPress(await findRow(/^2 \+ 2/));
    await pressButton(user, 'Select all');
    await pressButton(user, 'Label');
    await user.paste(await screen.findByLabelText('Label text'), 'Budget');

    await pressButton(user, 'Save');

    await waitFor(() => expect(screen.getAllByText('Budget')).toHaveLength(3));
  });

  it('deletes entries beyond the loaded page after Select all', async () => {
    const entries = [...Array.from({ length: 300 }, () => createEntry({ input: '1+3' })), SUM];
    const { user } = await renderHistory({ entries });
    await user.longPress(await findRow(/^2 \+ 2/));
    await pressButton(user, 'Select all');

    await pressButton(user, 'Delete');

    expect(await screen.findByText('301 entries deleted')).toBeOnTheScreen();
  });

  it('spares entries that the filter hides from Select all', async () => {
    const { user, services } = await renderHistory();
    await user.press(screen.getByRole('radio', { name: 'Calc' }));
    await user.longPress(await findRow(/^2 \+ 2/));
    await pressButton(user, 'Select all');

    await pressButton(user, 'Delete');

    await screen.findByText('2 entries deleted');
    expect(readEntryRows(services.database)).toMatchObject([{ id: LOAN.id }]);
  });

  it('keeps the selection and tells the user when the write fails', async () => {
    const { user, services } = await renderHistory();
    await user.longPress(await findRow(/^2 \+ 2/));
    services.database.sqlite.pragma('query_only = on');

    await pressButton(user, 'Delete');

    expect(await screen.findByText(/Couldn’t change your history/)).toBeOnTheScreen();
    expect(await findRow(/^2 \+ 2/, 'checkbox')).toBeChecked();
  });
});

describe('export', () => {
  it('shares the whole history as CSV', async () => {
    const { user, services } = await renderHistory({ entries: [SUM, LOAN] });
    await pressButton(user, 'Export');

    await pressButton(user, 'Share CSV');

    await waitFor(() => expect(services.sharedFiles).toHaveLength(1));
    expect(services.sharedFiles[0]).toEqual({
      fileName: 'calculator-history-2027-01-10.csv',
      mimeType: 'text/csv',
      text:
        '\uFEFFdate,kind,input,result,label,pinned\r\n' +
        '2027-01-10,calc,2+2,4,,false\r\n' +
        '2027-01-09,tool,"200,000 at 6%, 30 yr",1199.10,,false\r\n',
    });
  });

  it('shares the history as text', async () => {
    const { user, services } = await renderHistory({ entries: [SUM] });
    await pressButton(user, 'Export');
    await user.press(await findRow('Text', 'radio'));

    await pressButton(user, 'Share text');

    await waitFor(() =>
      expect(services.sharedFiles).toMatchObject([{ text: '2027-01-10  2+2 = 4\n' }]),
    );
  });

  it('says that an empty history has nothing to export', async () => {
    const { user } = await renderHistory({ entries: [] });

    await pressButton(user, 'Export');

    expect(await screen.findByText('Nothing to export')).toBeOnTheScreen();
  });

  it.each([
    ['shows progress while the file is written', () => new Promise(() => {}), /Exporting/],
    [
      'says when the file cannot be written',
      () => Promise.reject(new Error('ENOSPC')),
      /Couldn’t export/,
    ],
  ])('%s', async (_title, shareFile, expectedText) => {
    const fileSharing = { shareFile, deleteExportedFiles: async () => {} };
    const { user } = await renderHistory({ services: { fileSharing } });
    await pressButton(user, 'Export');

    await pressButton(user, 'Share CSV');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('deletes the previous file at launch', async () => {
    const { services } = await renderHistory();

    expect(services.fileSharing.deleteExportedFiles).toHaveBeenCalledTimes(1);
  });
});

it('applies retention when the app resumes', async () => {
  const database = await createTestDatabase([SUM, RENT]);
  await saveSettingValue(database.db, 'retentionDays', 7);
  let currentDate = new Date(2027, 0, 10, 12);
  jest.mocked(AppState.addEventListener).mockClear();
  await renderHistory({ services: { database, clock: { getCurrentDate: () => currentDate } } });
  await findRow(/^2 \+ 2/);

  currentDate = new Date(2027, 0, 20);
  await act(async () => {
    for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls)
      listener('active');
  });

  await waitFor(() => expect(screen.queryByText('2 + 2')).not.toBeOnTheScreen());
  expect(screen.getByText('1,450 × 12')).toBeOnTheScreen();
});

describe('with a corrupt database', () => {
  const services = { database: { status: 'corrupt' } };

  it('explains why history is unavailable', async () => {
    await renderHistory({ services });

    expect(screen.getByText(/damaged.*Nothing has been deleted/s)).toBeOnTheScreen();
  });

  it('still calculates', async () => {
    const { user } = await renderApp({ services });

    await pressKeys(user, '36*4=');

    expect(await screen.findByText('144')).toBeOnTheScreen();
  });
});
