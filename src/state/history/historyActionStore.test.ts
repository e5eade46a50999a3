import fc from 'fast-check';

import { createEntry } from '../../../test/createEntry';
import { createTestDatabase, fillDisk, readEntryRows } from '../../../test/createTestDatabase';
import { countEntries, findEntry, insertEntry } from '../../db/history/historyRepository';
import { parseSearchQuery } from '../../db/history/searchText';
import { createPersist } from '../persist';
import { createHistoryActionStore, MAX_UNDO_COUNT } from './historyActionStore';

const DELETE = { type: 'delete' };

function createEntries(entryCount) {
  return Array.from({ length: entryCount }, (_, index) =>
    createEntry({ id: `entry-${index}`, pinned: index % 3 === 1, label: index % 2 ? 'Odd' : null }),
  );
}

/** Adds copyCount copies of every entry in one statement, which is far faster than inserting each. */
function copyEntries(sqlite, copyCount) {
  const columns = sqlite
    .pragma('table_info(history_entries)')
    .map(({ name }) => name)
    .filter((name) => name !== 'sequence' && name !== 'id');
  sqlite.exec(`
    with recursive copies(number) as (
      select 1 union all select number + 1 from copies where number < ${copyCount}
    )
    insert into history_entries (id, ${columns})
    select id || '-' || number, ${columns} from copies, history_entries`);
}

async function createHarness(entries = createEntries(3)) {
  const database = await createTestDatabase(entries);
  const reportFailure = jest.fn();
  const store = createHistoryActionStore(createPersist(database, reportFailure), () => {});
  const readRows = () => readEntryRows(database);
  return { ...database, ...store.getState().actions, database, store, reportFailure, readRows };
}

describe('undo', () => {
  it.each([DELETE, { type: 'pin' }, { type: 'unpin' }, { type: 'label', label: 'New' }])(
    'restores every column after %j',
    async (change) => {
      const { perform, undo, readRows } = await createHarness();
      const originalRows = readRows();
      await perform(change, {});
      expect(readRows()).not.toEqual(originalRows);

      await undo();

      expect(readRows()).toEqual(originalRows);
    },
  );

  it('restores the newest entry to its position after another entry was saved', async () => {
    const { db, perform, undo, readRows } = await createHarness(createEntries(2));
    await perform(DELETE, { ids: ['entry-1'] });
    await insertEntry(db, createEntry({ id: 'later' }));

    await undo();

    expect(readRows().map((row) => row.id)).toEqual(['entry-0', 'entry-1', 'later']);
  });

  it('holds the latest 50 actions', async () => {
    const { db, perform, undo } = await createHarness();
    for (let index = 0; index <= MAX_UNDO_COUNT; index++) {
      await perform({ type: 'label', label: `Label ${index}` }, {});
    }

    while (await undo());

    expect((await findEntry(db, 'entry-0')).label).toBe('Label 0');
  });

  it('ignores an action id that is not the latest', async () => {
    const { perform, undo } = await createHarness();
    const deletion = await perform(DELETE, { ids: ['entry-0'] });
    await perform({ type: 'pin' }, {});

    expect(await undo(deletion.id)).toBeNull();
  });

  it('reverts two different actions when called twice without waiting', async () => {
    const { db, perform, undo } = await createHarness();
    await perform(DELETE, { ids: ['entry-0'] });
    await perform(DELETE, { ids: ['entry-1'] });

    await Promise.all([undo(), undo()]);

    expect(await countEntries(db, {})).toBe(3);
  });

  it('restores 100,000 entries after select all and delete', async () => {
    const { db, sqlite, perform, undo } = await createHarness(createEntries(100));
    copyEntries(sqlite, 999);
    const readChecksum = () =>
      sqlite
        .prepare(
          'select count(*), sum(sequence * length(id)), sum(pinned), count(label) from history_entries',
        )
        .get();
    const originalChecksum = readChecksum();
    expect(await perform(DELETE, {})).toMatchObject({ entryCount: 100_000 });
    expect(await countEntries(db, {})).toBe(0);

    await undo();

    expect(readChecksum()).toEqual(originalChecksum);
  });

  it('gives back the original rows after any sequence of actions', async () => {
    const idsArbitrary = fc.subarray(createEntries(8).map((entry) => entry.id));
    const changeArbitrary = fc.oneof(
      fc.constantFrom(DELETE, { type: 'pin' }, { type: 'unpin' }),
      fc.record({ type: fc.constant('label'), label: fc.option(fc.string({ unit: 'grapheme' })) }),
    );
    const filterArbitrary = fc.oneof(
      fc.record({ ids: idsArbitrary }),
      fc.record({ excludedIds: idsArbitrary, pinned: fc.boolean() }),
    );
    const commandArbitrary = fc.oneof(
      fc.tuple(fc.constant('perform'), changeArbitrary, filterArbitrary),
      fc.tuple(fc.constantFrom('undo', 'redo')),
    );

    await fc.assert(
      fc.asyncProperty(
        fc.array(commandArbitrary, { maxLength: MAX_UNDO_COUNT, size: 'max' }),
        async (commands) => {
          const harness = await createHarness(createEntries(8));
          const originalRows = harness.readRows();
          for (const [name, ...parameters] of commands) await harness[name](...parameters);

          while (await harness.undo());

          expect(harness.readRows()).toEqual(originalRows);
        },
      ),
      { seed: 20270110, numRuns: 100 },
    );
  });
});

describe('redo', () => {
  it('repeats the undone action', async () => {
    const { perform, undo, redo, readRows } = await createHarness();
    await perform(DELETE, { ids: ['entry-1'] });
    const changedRows = readRows();
    await undo();

    await redo();

    expect(readRows()).toEqual(changedRows);
  });

  it('spares an entry that was saved after the original deletion', async () => {
    const { db, perform, undo, redo, readRows } = await createHarness();
    await perform(DELETE, {});
    await undo();
    await insertEntry(db, createEntry({ id: 'later' }));

    await redo();

    expect(readRows().map((row) => row.id)).toEqual(['later']);
  });

  it('is discarded by a new action', async () => {
    const { perform, undo, redo } = await createHarness();
    await perform(DELETE, {});
    await undo();

    await perform({ type: 'pin' }, {});

    expect(await redo()).toBeNull();
  });
});

describe('perform', () => {
  it('records nothing when no entry changes', async () => {
    const { perform, store } = await createHarness();

    await perform({ type: 'pin' }, { ids: ['entry-1'] });

    expect(store.getState().undoStack).toEqual([]);
  });

  it('makes a new label searchable', async () => {
    const { db, perform } = await createHarness();

    await perform({ type: 'label', label: 'Café' }, { ids: ['entry-0'] });

    expect(await countEntries(db, { searchTerms: parseSearchQuery('cafe', '.') })).toBe(1);
  });

  it('accepts more ids than SQLite allows parameters', async () => {
    const { perform } = await createHarness();
    const ids = Array.from({ length: 40_000 }, (_, index) => `entry-${index}`);

    expect((await perform(DELETE, { ids })).entryCount).toBe(3);
  });

  it('changes nothing when a bulk deletion fails midway', async () => {
    const { sqlite, perform, store, readRows } = await createHarness();
    const originalRows = readRows();
    sqlite.exec(`
      create trigger fail_midway before delete on history_entries when old.id = 'entry-2'
      begin select raise(fail, 'injected failure'); end`);

    await perform(DELETE, {});

    expect(readRows()).toEqual(originalRows);
    expect(store.getState().undoStack).toEqual([]);
  });
});

describe('on a full disk', () => {
  const LONG_LABEL_CHANGE = { type: 'label', label: 'x'.repeat(40) };

  it('reports the failure', async () => {
    const { database, perform, reportFailure } = await createHarness(createEntries(200));
    fillDisk(database);

    await perform(LONG_LABEL_CHANGE, {});

    expect(reportFailure).toHaveBeenCalledWith('Couldn’t change your history');
  });

  it('keeps the undo stack matching the database', async () => {
    const { database, perform, undo, readRows } = await createHarness(createEntries(200));
    const originalRows = readRows();
    await perform({ type: 'pin' }, {});
    fillDisk(database);
    await perform(LONG_LABEL_CHANGE, {});

    await undo();

    expect(readRows()).toEqual(originalRows);
  });

  it('keeps a failed undo available until there is space', async () => {
    const { database, perform, undo, readRows } = await createHarness(createEntries(200));
    const originalRows = readRows();
    await perform(DELETE, {});
    const freeDisk = fillDisk(database);
    expect(await undo()).toBeNull();
    freeDisk();

    await undo();

    expect(readRows()).toEqual(originalRows);
  });
});
