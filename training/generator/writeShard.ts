import { renameSync, writeFileSync } from 'node:fs';

import { MAX_EXPRESSION_LENGTH } from '../../src/assistant/decoding/expressionSymbols';
import { FEATURE_COLUMN_COUNT } from '../../src/assistant/encoding/encodeQuestion';
import type { EncodedExample } from './encodeExample';

const NO_LABEL = 0xffff;
const EXAMPLE_ROW_LENGTH = 3 + MAX_EXPRESSION_LENGTH;
const TOKEN_ROW_LENGTH = FEATURE_COLUMN_COUNT + 1;

/** A running trainer never reads a partial file. */
export function writeFileAtomically(filePath: string, content: string | Uint16Array): void {
  writeFileSync(`${filePath}.tmp`, content);
  renameSync(`${filePath}.tmp`, filePath);
}

/**
 * Writes 16-bit values for training/shards.py: the example count; a row for each example (token
 * count, intent, concept, expression); then a row for each token (features, role).
 */
export function writeShard(filePath: string, examples: readonly EncodedExample[]): void {
  const tokenCount = examples.reduce((sum, example) => sum + example.tokenCount, 0);
  let tokenOffset = 1 + examples.length * EXAMPLE_ROW_LENGTH;
  const data = new Uint16Array(tokenOffset + tokenCount * TOKEN_ROW_LENGTH).fill(NO_LABEL);
  data[0] = examples.length;

  examples.forEach((example, exampleIndex) => {
    data.set(
      [
        example.tokenCount,
        example.intentIndex,
        example.conceptIndex ?? NO_LABEL,
        ...(example.expressionChoices ?? []),
      ],
      1 + exampleIndex * EXAMPLE_ROW_LENGTH,
    );
    for (let tokenIndex = 0; tokenIndex < example.tokenCount; tokenIndex++) {
      const start = tokenIndex * FEATURE_COLUMN_COUNT;
      data.set(
        example.features.subarray(start, start + FEATURE_COLUMN_COUNT),
        tokenOffset + tokenIndex * TOKEN_ROW_LENGTH,
      );
    }
    example.roleIndexes?.forEach((roleIndex, entityIndex) => {
      const rowOffset = tokenOffset + example.entityTokenIndexes[entityIndex] * TOKEN_ROW_LENGTH;
      data[rowOffset + FEATURE_COLUMN_COUNT] = roleIndex;
    });
    tokenOffset += example.tokenCount * TOKEN_ROW_LENGTH;
  });
  writeFileAtomically(filePath, data);
}
