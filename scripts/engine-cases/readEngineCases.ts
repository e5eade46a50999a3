import { readFileSync } from 'node:fs';

import type { EngineCase } from './engineCase';

export function readEngineCases(casesPath: string): EngineCase[] {
  return readFileSync(casesPath, 'utf8')
    .split('\n')
    .filter((line) => line.trim() !== '')
    .map((line) => JSON.parse(line));
}
