import { readFileSync } from 'node:fs';
import path from 'node:path';

/** Returns the rows of test/cases/<name>.jsonl. */
export function readCases(name) {
  const text = readFileSync(path.join(__dirname, 'cases', `${name}.jsonl`), 'utf8');
  return text
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
}
