import { randomUUID } from 'node:crypto';

import { getDayKey } from '../src/db/history/dayKey';
import type { HistoryEntry } from '../src/db/history/historyEntry';

/** Returns the calculation `2+2`, saved on 2027-01-10 at 9:00 local time, with `overrides` applied. */
export function createEntry(overrides: Partial<HistoryEntry> = {}): HistoryEntry {
  const input = overrides.input ?? '2+2';
  const resultText = overrides.resultText ?? '4';
  const createdAt = overrides.createdAt ?? new Date(2027, 0, 10, 9).toISOString();
  return {
    id: randomUUID(),
    kind: 'calc',
    input,
    expression: input,
    resultText,
    resultExact: resultText,
    resultFormat: 'number',
    resultUnit: null,
    toolId: null,
    payloadJson: JSON.stringify({ context: { angleUnit: 'deg', ans: null, variables: {} } }),
    label: null,
    pinned: false,
    createdAt,
    dayKey: overrides.dayKey ?? getDayKey(new Date(createdAt)),
    ...overrides,
  };
}
