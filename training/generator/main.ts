// Writes training shards: npm run generate:training -- [--corpus DIR] [--shards N] [--seed N]
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import {
  EXPRESSION_SYMBOLS,
  MAX_EXPRESSION_LENGTH,
} from '../../src/assistant/decoding/expressionSymbols';
import type { Vocabulary } from '../../src/assistant/decoding/vocabulary';
import { CATEGORY_VALUE_COUNT } from '../../src/assistant/encoding/encodeQuestion';
import { WORD_BUCKET_COUNT } from '../../src/assistant/encoding/hashWord';
import { addNoise } from './addNoise';
import { encodeExample, type EncodedExample, type EncodingFailure } from './encodeExample';
import { createSources, type ExampleSource } from './sources';
import { createSeededRandom } from './template/random';
import type { TrainingExample } from './trainingExample';
import { LABEL_CAPACITIES, loadVocabulary } from './vocabulary';
import { writeFileAtomically, writeShard } from './writeShard';

const SHARD_EXAMPLE_COUNT = 12_000;

/** The rejected examples of one template or story. */
interface Rejection extends Pick<TrainingExample, 'groupId' | 'question' | 'expression'> {
  count: number;
  failure: EncodingFailure;
}

function generateExamples(
  sources: readonly ExampleSource[],
  seed: number,
  vocabulary: Vocabulary,
  rejections: Map<string, Rejection>,
): EncodedExample[] {
  const random = createSeededRandom(seed);
  const weightedSources = sources.flatMap((source) =>
    Array<ExampleSource>(source.weight).fill(source),
  );
  const examples: EncodedExample[] = [];
  while (examples.length < SHARD_EXAMPLE_COUNT) {
    const source = random.pick(weightedSources);
    const example = addNoise(source.sampleExample(random), source.noise, random);
    const encoded = encodeExample(example, vocabulary);
    if (typeof encoded !== 'string') {
      examples.push(encoded);
      continue;
    }
    const { groupId, question, expression } = example;
    const count = (rejections.get(groupId)?.count ?? 0) + 1;
    rejections.set(groupId, { count, failure: encoded, groupId, question, expression });
  }
  return examples;
}

function writeJson(directory: string, fileName: string, value: unknown): void {
  writeFileAtomically(path.join(directory, fileName), `${JSON.stringify(value, null, 2)}\n`);
}

function generateShards(): void {
  const { values: options } = parseArgs({
    options: {
      corpus: { type: 'string' },
      directory: { type: 'string', default: path.join(__dirname, '../output') },
      shards: { type: 'string', default: '160' },
      seed: { type: 'string', default: '1' },
    },
  });
  const { directory } = options;
  const sources = createSources(options.corpus);
  mkdirSync(directory, { recursive: true });
  writeJson(
    directory,
    'sources.json',
    sources.map(({ name, credit, weight }) => ({ name, credit, weight })),
  );
  writeJson(directory, 'layout.json', {
    wordBucketCount: WORD_BUCKET_COUNT,
    categoryValueCount: CATEGORY_VALUE_COUNT,
    intentCount: LABEL_CAPACITIES.intents,
    roleCount: LABEL_CAPACITIES.roles,
    conceptCount: LABEL_CAPACITIES.concepts,
    maxExpressionLength: MAX_EXPRESSION_LENGTH,
    symbolArities: EXPRESSION_SYMBOLS.map(({ arity }) => arity),
  });

  const vocabulary = loadVocabulary(path.join(directory, 'vocabulary.json'));
  const rejections = new Map<string, Rejection>();
  const firstSeed = Number(options.seed);
  for (let seed = firstSeed; seed < firstSeed + Number(options.shards); seed++) {
    const examples = generateExamples(sources, seed, vocabulary, rejections);
    writeJson(directory, 'vocabulary.json', vocabulary);
    writeShard(path.join(directory, `shard-${String(seed).padStart(6, '0')}.bin`), examples);
  }

  const sortedRejections = [...rejections.values()].sort(
    (first, second) => second.count - first.count,
  );
  const reportPath = path.join(directory, 'rejections.jsonl');
  writeFileSync(reportPath, sortedRejections.map((row) => `${JSON.stringify(row)}\n`).join(''));
  const rejectedCount = sortedRejections.reduce((sum, { count }) => sum + count, 0);
  console.log(
    `Wrote ${options.shards} shards. Rejected ${rejectedCount} examples: see ${reportPath}`,
  );
}

generateShards();
