// Runs the engine's case files on the Hermes VM, whose BigInt limit Node does not have.
import { isDeepStrictEqual } from 'node:util';

import { isExpectedOutput, type CaseOutput, type EngineCase } from '../engine-cases/engineCase';
import { readJsonLines } from '../engine-cases/readJsonLines';
import { isTextCase, type TextCase } from '../engine-cases/textCase';
import { runOnHermes } from './runOnHermes';

const engineCases = [
  ...readJsonLines<EngineCase>('test/cases/engine.jsonl'),
  ...readJsonLines<EngineCase>('test/cases/engine-hard.jsonl'),
];
const textCases = readJsonLines<TextCase>('test/cases/tools.jsonl').filter(isTextCase);

const [engineOutputs, textOutputs] = runOnHermes<[CaseOutput[], unknown[]]>(`
  import { evaluateCase } from './scripts/engine-cases/engineCase';
  import { evaluateTextCase } from './scripts/engine-cases/textCase';
  // A frozen clock keeps the evaluator's time limit out of the results.
  Date.now = () => 0;
  print(JSON.stringify([
    ${JSON.stringify(engineCases)}.map(evaluateCase),
    ${JSON.stringify(textCases)}.map(evaluateTextCase),
  ]));
`);

const outcomes = [
  ...engineCases.map((row, index) => {
    const output = engineOutputs[index];
    return { row, output, isPassing: isExpectedOutput(row, output) };
  }),
  ...textCases.map((row, index) => {
    const output = textOutputs[index];
    return { row, output, isPassing: isDeepStrictEqual(output, row.expected) };
  }),
];
const failures = outcomes.filter(({ isPassing }) => !isPassing);

for (const { row, output } of failures) {
  console.error(`${JSON.stringify(row)} returned ${JSON.stringify(output)}`);
}
console.log(`Hermes: ${outcomes.length - failures.length} of ${outcomes.length} cases pass`);
process.exitCode = failures.length === 0 ? 0 : 1;
