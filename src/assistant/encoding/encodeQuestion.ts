import { getUnit, UNIT_CATEGORIES } from '../../math/units';
import { isNumberEntity, type Entity } from '../entities/entity';
import { hashWord } from './hashWord';
import { getNumberFeatures } from './numberFeatures';
import { tokenizeQuestion, type Token } from './tokenizeQuestion';

/**
 * A token's row: 10 word buckets; 9 categories (type, shape, repetition, sentence position, unit
 * category, 4 number features); and the ids of its lemma, sentence, clause and value.
 * training/layout.py reads the same columns. Any change here needs a new model.
 */
export const FEATURE_COLUMN_COUNT = 23;
/** Every category feature is below this. */
export const CATEGORY_VALUE_COUNT = 32;

export interface EncodedQuestion {
  /** FEATURE_COLUMN_COUNT values for each token. */
  features: Int32Array;
  tokenCount: number;
  /** The token index of each entity. */
  entityTokenIndexes: number[];
}

// prettier-ignore
const TOKEN_TYPES: readonly Token['type'][] = [
  'start', 'word', 'punctuation', 'unit_suffix', 'number', 'money', 'percent', 'unit', 'date',
  'base_literal', 'expression', 'equation', 'ans', 'frequency', 'radix',
];
const SENTENCE_ENDS = new Set(['.', '?', '!']);
const CLAUSE_STARTS = new Set([',', ';', ':', 'and', 'but', 'while', 'then', 'if', 'how']);
const QUERY_WORDS = new Set(['how', 'what', 'whats', 'which', 'find', 'calculate']);
const MAX_SENTENCE_DISTANCE = 5;
const NO_NUMBER_FEATURES = [0, 0, 0, 0];

/** Numbers the segments of tokens. isBoundary tells whether a segment starts at an index. */
function numberSegments(
  tokens: readonly Token[],
  isBoundary: (index: number) => boolean,
): number[] {
  let segmentId = 0;
  return tokens.map((_, index) => (index > 0 && isBoundary(index) ? ++segmentId : segmentId));
}

/** Marks what is asked: from the last query word to its sentence's end, or the last sentence. */
function markQuery(tokens: readonly Token[], sentenceIds: readonly number[]): boolean[] {
  const queryWordIndex = tokens.map((token) => QUERY_WORDS.has(token.word)).lastIndexOf(true);
  const sentenceId = sentenceIds.at(queryWordIndex);
  return tokens.map((_, index) => index >= queryWordIndex && sentenceIds[index] === sentenceId);
}

function getShapeFeature({ text }: Token, startsSentence: boolean): number {
  if (!/^[A-Z]/.test(text) || text === 'I') return 1;
  if (!/[a-z]/.test(text)) return 4;
  return startsSentence ? 2 : 3;
}

/** Tells whether the token is in the query, and whether its lemma recurs inside and outside it. */
function getRepetitionFeature(
  tokens: readonly Token[],
  isQuery: readonly boolean[],
  index: number,
): number {
  const { lemma } = tokens[index];
  let recursInQuery = false;
  let recursOutsideQuery = false;
  tokens.forEach((other, otherIndex) => {
    if (lemma === null || other.lemma !== lemma || otherIndex === index) return;
    if (isQuery[otherIndex]) recursInQuery = true;
    else recursOutsideQuery = true;
  });
  return 1 + Number(isQuery[index]) + 2 * Number(recursInQuery) + 4 * Number(recursOutsideQuery);
}

function getUnitFeature({ unit }: Token): number {
  return unit === null ? 0 : 1 + UNIT_CATEGORIES.indexOf(getUnit(unit.unitIds[0]).category);
}

/** Equal for entities that are interchangeable in an expression; null for any other token. */
function getValueKey({ entity }: Token): string | null {
  if (entity === null) return null;
  if (isNumberEntity(entity))
    return `${entity.numericValue}${entity.kind === 'percent' ? '%' : ''}`;
  if (entity.kind === 'expression') return entity.value;
  return entity.kind === 'ans' ? 'Ans' : null;
}

/** Builds the model's input. Training data passes through this function too. */
export function encodeQuestion(question: string, entities: readonly Entity[]): EncodedQuestion {
  const tokens = tokenizeQuestion(question, entities);
  const numbers = entities.filter(isNumberEntity);
  const lemmas = tokens.map((token) => token.lemma);
  const valueKeys = tokens.map(getValueKey);

  function startsSentence(index: number): boolean {
    const followsEnd =
      SENTENCE_ENDS.has(tokens[index - 1].word) && !SENTENCE_ENDS.has(tokens[index].word);
    return index === 1 || followsEnd;
  }
  const sentenceIds = numberSegments(tokens, startsSentence);
  const clauseIds = numberSegments(
    tokens,
    (index) => startsSentence(index) || CLAUSE_STARTS.has(tokens[index].word),
  );
  const isQuery = markQuery(tokens, sentenceIds);
  const lastSentenceId = sentenceIds[tokens.length - 1];

  const features = new Int32Array(tokens.length * FEATURE_COLUMN_COUNT);
  tokens.forEach((token, index) => {
    const { entity } = token;
    const row = hashWord(token.word, token.lemma);
    row.push(
      1 + TOKEN_TYPES.indexOf(token.type),
      getShapeFeature(token, sentenceIds[index] !== sentenceIds[index - 1]),
      getRepetitionFeature(tokens, isQuery, index),
      Math.min(MAX_SENTENCE_DISTANCE, lastSentenceId - sentenceIds[index]),
      getUnitFeature(token),
      ...(entity && isNumberEntity(entity)
        ? getNumberFeatures(entity, numbers)
        : NO_NUMBER_FEATURES),
      token.lemma === null ? index : lemmas.indexOf(token.lemma),
      sentenceIds[index],
      clauseIds[index],
      valueKeys[index] === null ? 0 : valueKeys.indexOf(valueKeys[index]),
    );
    features.set(row, index * FEATURE_COLUMN_COUNT);
  });

  const entityTokenIndexes = tokens.flatMap((token, index) => (token.entity ? [index] : []));
  return { features, tokenCount: tokens.length, entityTokenIndexes };
}
