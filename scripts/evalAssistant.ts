// npm run eval:assistant -- CASES... [--output FILE] [--model DIRECTORY] [--failures] [--record]
// --failures prints each wrong answer. --record writes the scores into the model card.
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { LOW_CONFIDENCE_THRESHOLD } from '../src/assistant/interpretation';
import { runAskCase, type AskCase, type CaseResult } from './assistant/askCase';
import { BUNDLED_MODEL_DIRECTORY, createNodeAssistant } from './assistant/createNodeAssistant';
import { readJsonLines } from './engine-cases/readJsonLines';

const DEFAULT_CASES_PATH = 'test/cases/ask-everyday.jsonl';

function formatShare(
  results: readonly CaseResult[],
  isCounted: (result: CaseResult) => boolean,
): string {
  const count = results.filter(isCounted).length;
  const percent = results.length === 0 ? '' : ` (${((100 * count) / results.length).toFixed(1)}%)`;
  return `${count} of ${results.length}${percent}`;
}

function printFailure({ askCase, interpretation, values }: CaseResult): void {
  const roles = interpretation.quantities
    .filter(({ status }) => status !== 'unused')
    .map(({ role, value }) => `${role}=${value}`);
  const reading =
    interpretation.formula === undefined ? roles.join(' ') : interpretation.expression;
  console.log(
    `${askCase.question}\n    ${interpretation.confidence.toFixed(2)} ${interpretation.intent} ${reading}` +
      ` gave ${values}, expected ${askCase.expectedAnswers?.join(' or ') ?? null}`,
  );
}

function printTopicScores(results: readonly CaseResult[]): void {
  for (const topic of new Set(results.map(({ askCase }) => askCase.topic))) {
    const topicResults = results.filter(({ askCase }) => askCase.topic === topic);
    console.log(`  ${topic}: ${formatShare(topicResults, (result) => result.isCorrect)}`);
  }
}

function summarizeResults(results: readonly CaseResult[]): Record<string, string> {
  const mustDecline = results.filter(({ askCase }) => askCase.expectedAnswers === null);
  const confident = results.filter(
    ({ values, interpretation }) =>
      values !== null && interpretation.confidence >= LOW_CONFIDENCE_THRESHOLD,
  );
  return {
    'First interpretation correct': formatShare(results, (result) => result.isCorrect),
    'Correct within three': formatShare(results, (result) => result.isAnyCorrect),
    'Must-decline rows declined': formatShare(mustDecline, (result) => result.isCorrect),
    'Wrong among confident answers': formatShare(confident, (result) => !result.isCorrect),
  };
}

function recordScores(
  modelDirectory: string,
  casesPath: string,
  summary: Record<string, string>,
): void {
  const cardPath = path.join(modelDirectory, 'modelCard.json');
  const card = JSON.parse(readFileSync(cardPath, 'utf8'));
  const scores = { ...card.scores, [path.parse(casesPath).name]: summary };
  writeFileSync(cardPath, `${JSON.stringify({ ...card, scores }, null, 2)}\n`);
}

function formatOutputLine({ askCase, values, interpretation, alternatives }: CaseResult): string {
  return `${JSON.stringify({ id: askCase.id, values, confidence: interpretation.confidence, alternatives })}\n`;
}

async function evaluateAssistant(): Promise<void> {
  const { values: options, positionals } = parseArgs({
    options: {
      output: { type: 'string' },
      model: { type: 'string', default: BUNDLED_MODEL_DIRECTORY },
      failures: { type: 'boolean' },
      record: { type: 'boolean' },
    },
    allowPositionals: true,
  });
  const assistant = createNodeAssistant(options.model);
  const outputLines: string[] = [];
  for (const casesPath of positionals.length > 0 ? positionals : [DEFAULT_CASES_PATH]) {
    const results: CaseResult[] = [];
    for (const askCase of readJsonLines<AskCase>(casesPath)) {
      results.push(await runAskCase(assistant, askCase));
    }
    console.log(`\n${casesPath}`);
    if (options.failures) results.filter((result) => !result.isCorrect).forEach(printFailure);
    printTopicScores(results);
    const summary = summarizeResults(results);
    for (const [measure, score] of Object.entries(summary)) console.log(`${measure}: ${score}`);
    if (options.record) recordScores(options.model, casesPath, summary);
    outputLines.push(...results.map(formatOutputLine));
  }
  if (options.output !== undefined) writeFileSync(options.output, outputLines.join(''));
}

void evaluateAssistant();
