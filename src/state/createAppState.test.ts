import { randomUUID } from 'node:crypto';

import { createEntry } from '../../test/createEntry';
import { createTestDatabase, fillDisk, readEntryRows } from '../../test/createTestDatabase';
import { createAppState } from './createAppState';

const CALCULATION = {
  kind: 'calc',
  input: '2+2',
  result: { format: 'number', value: '4' },
  payload: { context: { angleUnit: 'deg' } },
};

async function launchApp(database, currentTime = '2027-01-10T12:00:00Z') {
  const showError = jest.fn();
  const services = {
    database,
    createId: randomUUID,
    clock: { getCurrentDate: () => new Date(currentTime) },
    locale: { groupSeparator: ',', decimalSeparator: '.' },
  };
  const appState = await createAppState(services, showError);
  return {
    ...appState,
    ...appState.memoryStore.getState().actions,
    ...appState.variableStore.getState().actions,
    updateSetting: appState.settingsStore.getState().updateSetting,
    showError,
  };
}

describe('after a relaunch', () => {
  it('restores a setting', async () => {
    const database = await createTestDatabase();
    await (await launchApp(database)).updateSetting('precision', 4);

    const { settingsStore } = await launchApp(database);

    expect(settingsStore.getState().settings.precision).toBe(4);
  });

  it('restores the exact memory value', async () => {
    const database = await createTestDatabase();
    const { addToMemory, subtractFromMemory } = await launchApp(database);
    addToMemory('0.5');
    subtractFromMemory('1/6');

    const { memoryStore } = await launchApp(database);

    expect(memoryStore.getState().value).toBe('1/3');
  });

  it('restores a renamed variable under its new name only', async () => {
    const database = await createTestDatabase();
    const { saveVariable } = await launchApp(database);
    await saveVariable('rent', '1450');
    await saveVariable('lease', '1500', 'rent');

    const { variableStore } = await launchApp(database);

    expect(variableStore.getState().variables).toMatchObject([{ name: 'lease', value: '1500' }]);
  });
});

describe('with malformed rows', () => {
  it('resets only the malformed settings', async () => {
    const database = await createTestDatabase();
    database.sqlite.exec(
      `insert into settings values ('precision', '99'), ('notation', '{'), ('angleUnit', '"rad"')`,
    );

    const { settingsStore } = await launchApp(database);

    expect(settingsStore.getState().settings).toMatchObject({
      precision: 10,
      notation: 'auto',
      angleUnit: 'rad',
    });
  });

  it('loads the other variables', async () => {
    const database = await createTestDatabase();
    database.sqlite.exec(
      `insert into variables values ('broken', '1//', ''), ('rent', '1450', '')`,
    );

    const { variableStore } = await launchApp(database);

    expect(variableStore.getState().variables).toMatchObject([{ name: 'rent' }]);
  });

  it('starts with an empty memory and no Ans', async () => {
    const database = await createTestDatabase();
    database.sqlite.exec(
      `insert into memory values (1, '?'); insert into editor_state values (1, '', '?')`,
    );

    const { memoryStore, initialEditorState } = await launchApp(database);

    expect([memoryStore.getState().value, initialEditorState.ans]).toEqual(['0', null]);
  });
});

describe('without a database', () => {
  it('tells the user once, however many calculations follow', async () => {
    const { saveHistoryEntry, showError } = await launchApp({ status: 'corrupt' });

    await saveHistoryEntry(CALCULATION);

    expect(showError.mock.calls).toEqual([
      ['Couldn’t open your saved data. You can still calculate.'],
    ]);
  });

  it('keeps variables in memory', async () => {
    const { saveVariable, variableStore } = await launchApp({ status: 'open_failed' });

    await saveVariable('rent', '1450');

    expect(variableStore.getState().variables).toMatchObject([{ name: 'rent', value: '1450' }]);
  });

  it('reports an explicit save as failed', async () => {
    const { saveHistoryEntry, showError } = await launchApp({ status: 'newer_version' });

    await saveHistoryEntry({ ...CALCULATION, kind: 'tool' });

    expect(showError).toHaveBeenLastCalledWith('Couldn’t save. History is unavailable.');
  });
});

it('tells the user when an entry does not fit on the disk', async () => {
  const database = await createTestDatabase();
  const { saveHistoryEntry, showError } = await launchApp(database);
  fillDisk(database);

  const isStored = await saveHistoryEntry({ ...CALCULATION, input: '1+'.repeat(999) + '1' });

  expect(isStored).toBe(false);
  expect(showError).toHaveBeenCalledWith('Couldn’t save to history. Storage may be full.');
});

describe('deleteExpiredEntries', () => {
  async function isRetained(entryOverrides, currentTime, retentionDays = 7) {
    const database = await createTestDatabase([createEntry(entryOverrides)]);
    const { updateSetting, deleteExpiredEntries } = await launchApp(database, currentTime);
    await updateSetting('retentionDays', retentionDays);
    await deleteExpiredEntries();
    return readEntryRows(database).length === 1;
  }

  function createdAt(localTime) {
    return { createdAt: new Date(localTime).toISOString(), dayKey: localTime.slice(0, 10) };
  }

  it.each([365, 90, 30, 7])('deletes an entry just older than %i days', async (retentionDays) => {
    const currentTime = Date.parse('2026-01-01T00:00:01Z') + retentionDays * 86_400_000;

    expect(await isRetained(createdAt('2026-01-01T00:00Z'), currentTime, retentionDays)).toBe(
      false,
    );
  });

  it('keeps a pinned entry of any age', async () => {
    expect(
      await isRetained({ ...createdAt('2001-01-01T00:00Z'), pinned: true }, '2027-01-10'),
    ).toBe(true);
  });

  it('keeps every entry when history is kept forever', async () => {
    expect(await isRetained(createdAt('2001-01-01T00:00Z'), '2027-01-10', null)).toBe(true);
  });

  it.each([
    ['midnight starts the seventh day', '2027-01-03T23:59-05:00', '2027-01-10T00:01-05:00'],
    ['daylight saving skips an hour', '2027-03-08T12:00-05:00', '2027-03-15T12:30-04:00'],
    ['the time zone moves a day ahead', '2027-01-03T23:00-10:00', '2027-01-11T12:00+14:00'],
    ['the clock moves back', '2027-01-10T12:00Z', '2026-01-10T12:00Z'],
  ])('keeps an entry younger than 168 hours when %s', async (_event, savedTime, currentTime) => {
    expect(await isRetained(createdAt(savedTime), currentTime)).toBe(true);
  });
});
