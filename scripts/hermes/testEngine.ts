// Runs the engine's case files on the Hermes VM, whose BigInt limit Node does not have.
import { readEngineCases } from '../engine-cases/readEngineCases';
import { isExpectedOutput, type CaseOutput } from '../engine-cases/engineCase';
import { runOnHermes } from './runOnHermes';

const CASE_PATHS = ['test/cases/engine.jsonl'];

const casePaths = process.argv.length > 2 ? process.argv.slice(2) : CASE_PATHS;
const cases = casePaths.flatMap(readEngineCases);

const outputs = runOnHermes<CaseOutput[]>(`
  import { evaluateCase } from './scripts/engine-cases/engineCase';
  print(JSON.stringify(${JSON.stringify(cases)}.map(evaluateCase)));
`);

const failures = cases.flatMap((engineCase, index) =>
  isExpectedOutput(engineCase, outputs[index])
    ? []
    : [`${JSON.stringify(engineCase)} returned ${JSON.stringify(outputs[index])}`],
);
for (const failure of failures) console.error(failure);
console.log(`Hermes: ${cases.length - failures.length} of ${cases.length} cases pass`);
process.exitCode = failures.length === 0 ? 0 : 1;
