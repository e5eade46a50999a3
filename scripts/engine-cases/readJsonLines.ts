import { readFileSync } from 'node:fs';

export function readJsonLines<Row>(filePath: string): Row[] {
  return readFileSync(filePath, 'utf8')
    .split('\n')
    .filter((line) => line.trim() !== '')
    .map((line) => JSON.parse(line));
}
