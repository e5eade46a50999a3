import { existsSync, readFileSync } from 'node:fs';

import type { Vocabulary } from '../../src/assistant/decoding/vocabulary';

/** The size of each head. Spare outputs let a resumed run learn labels that were added later. */
export const LABEL_CAPACITIES = { intents: 192, roles: 256, concepts: 192 };

/** Reads the vocabulary of earlier shards, or starts one. */
export function loadVocabulary(filePath: string): Vocabulary {
  return existsSync(filePath)
    ? JSON.parse(readFileSync(filePath, 'utf8'))
    : { intents: [], roles: [null], concepts: [null] };
}

/** Returns the index of label, which is appended if new. An index never changes. */
export function getLabelIndex(
  vocabulary: Vocabulary,
  head: keyof Vocabulary,
  label: string | null,
): number {
  const labels: (string | null)[] = vocabulary[head];
  const index = labels.indexOf(label);
  if (index >= 0) return index;
  if (labels.length === LABEL_CAPACITIES[head]) {
    throw new RangeError(`${head} is full at ${labels.length} labels, cannot add "${label}"`);
  }
  return labels.push(label) - 1;
}
