import { readFileSync } from 'node:fs';
import path from 'node:path';

import { EXPRESSION_SYMBOLS } from '../../src/assistant/decoding/expressionSymbols';
import { encodeExample, type EncodedExample } from './encodeExample';
import type { TrainingExample } from './trainingExample';

interface CorpusRow {
  id?: string;
  parent?: string;
  question: string;
  expression?: string | null;
}

export interface Corpus {
  /** A row appears several times, in proportion to its sampling weight. */
  wordProblems: TrainingExample[];
  outOfScopeQuestions: TrainingExample[];
}

const WORD_PROBLEM_FILES = ['gsm8k.jsonl', 'gsm8k-steps.jsonl', 'dmath.jsonl'];
const OUT_OF_SCOPE_FILE = 'out-of-scope.jsonl';
// Any other constant in a public solution is usually a step that its author did mentally.
const IMPLIED_CONSTANTS = new Set(
  '1 2 7 12 24 30 52 60 100 365 1000 0.01 0.05 0.1 0.25'.split(' '),
);
const MAX_TOKEN_COUNT = 80;
const SHORT_TOKEN_COUNT = 45;
const SHORT_EXPRESSION_LENGTH = 6;

function readExamples(filePath: string, intent: string): TrainingExample[] {
  const lines = readFileSync(filePath, 'utf8').trim().split('\n');
  return lines.map((line) => {
    const { id, parent, question, expression = null }: CorpusRow = JSON.parse(line);
    return {
      question,
      intent,
      roles: null,
      expression,
      conceptId: null,
      groupId: parent ?? id ?? question,
    };
  });
}

/** Short problems resemble what people ask a calculator, and cost less to train on. */
function getSamplingWeight({ expressionChoices, tokenCount }: EncodedExample): number {
  if (expressionChoices === null || tokenCount > MAX_TOKEN_COUNT) return 0;
  const symbols = expressionChoices.flatMap((choice) => EXPRESSION_SYMBOLS[choice] ?? []);
  if (symbols.some(({ text, arity }) => arity === 0 && !IMPLIED_CONSTANTS.has(text))) return 0;
  return (
    (tokenCount <= SHORT_TOKEN_COUNT ? 2 : 1) *
    (expressionChoices.length <= SHORT_EXPRESSION_LENGTH ? 2 : 1)
  );
}

/** Reads the public files that docs/assistant.md lists. */
export function loadCorpus(corpusDirectory: string): Corpus {
  const wordProblems = WORD_PROBLEM_FILES.flatMap((fileName) =>
    readExamples(path.join(corpusDirectory, fileName), 'word_arithmetic'),
  ).flatMap((example) => {
    const encoded = encodeExample(example, { intents: [], roles: [], concepts: [] });
    return Array<TrainingExample>(
      typeof encoded === 'string' ? 0 : getSamplingWeight(encoded),
    ).fill(example);
  });
  return {
    wordProblems,
    outOfScopeQuestions: readExamples(
      path.join(corpusDirectory, OUT_OF_SCOPE_FILE),
      'out_of_scope',
    ),
  };
}
