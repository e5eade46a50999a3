import BetterSqlite3 from 'better-sqlite3';
import { readFileSync } from 'node:fs';

import { createEntry } from '../../../test/createEntry';
import { parseEntryPayload } from './entryPayload';

it('parses every payload that schema version 1 wrote', () => {
  const entries = new BetterSqlite3(':memory:')
    .exec(readFileSync('test/fixtures/schema-v1.sql', 'utf8'))
    .prepare('select kind, payload_json as payloadJson from history_entries')
    .all();

  expect(entries.map((entry) => parseEntryPayload(entry)?.kind)).toEqual([
    'calc',
    'calc',
    'calc',
    'ai',
    'tool',
    'tool',
    'tool',
  ]);
});

it.each([null, '', '{"context":', '[]', '{"context":{"angleUnit":"grad"}}'])(
  'returns null for the payload %j',
  (payloadJson) => {
    expect(parseEntryPayload(createEntry({ payloadJson }))).toBeNull();
  },
);
