import { writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { evaluateCase, isExpectedOutput, type EngineCase } from './engine-cases/engineCase';
import { readJsonLines } from './engine-cases/readJsonLines';

const { values: options, positionals } = parseArgs({
  options: { output: { type: 'string' } },
  allowPositionals: true,
});
const [casesPath = 'test/cases/engine.jsonl'] = positionals;

const cases = readJsonLines<EngineCase>(casesPath);
const outputs = cases.map(evaluateCase);

if (options.output !== undefined) {
  writeFileSync(options.output, outputs.map((output) => `${JSON.stringify(output)}\n`).join(''));
}

let passedCount = 0;
cases.forEach((engineCase, index) => {
  const expected = engineCase.expected ?? engineCase.expectedError;
  if (isExpectedOutput(engineCase, outputs[index])) {
    passedCount += 1;
  } else if (expected !== undefined) {
    const received = JSON.stringify(outputs[index]);
    console.log(`${engineCase.expression}: expected ${expected}, received ${received}`);
  }
});
console.log(`Score: ${passedCount} of ${cases.length} cases`);
