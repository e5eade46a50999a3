import { memoize } from '../entities/memoize';

const LEMMA_COLUMN_INDEX = 1;
const WHOLE_WORD_BUCKET_COUNT = 32_768;
const TRIGRAM_BUCKET_COUNT = 16_384;
const TRIGRAM_COLUMN_COUNT = 7;

export const WORD_BUCKET_COUNT = WHOLE_WORD_BUCKET_COUNT + TRIGRAM_BUCKET_COUNT;

/** 32-bit FNV-1a. */
function hashText(text: string): number {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index++) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  }
  return hash >>> 0;
}

/** Bucket 0 means "absent". */
function getWholeWordBucket(key: string): number {
  return 1 + (hashText(key) % (WHOLE_WORD_BUCKET_COUNT - 1));
}

/** Survives transposed, doubled and dropped vowels: `multiply` and `mulitply` give one key. */
function getConsonantKey(word: string): string {
  const consonants = new Set(word.slice(1).replace(/[aeiou]/g, ''));
  return word[0] + [...consonants].sort().join('');
}

const hashLemma = memoize((lemma) => getWholeWordBucket(`lemma:${lemma}`));

const hashSpelling = memoize((word) => {
  const isSpelled = /^[a-z]{3}/.test(word);
  const paddedWord = `^${word}$`;
  const trigramBuckets = Array.from({ length: TRIGRAM_COLUMN_COUNT }, (_, index) =>
    isSpelled && index < word.length
      ? WHOLE_WORD_BUCKET_COUNT +
        (hashText(paddedWord.slice(index, index + 3)) % TRIGRAM_BUCKET_COUNT)
      : 0,
  );
  return [
    getWholeWordBucket(`word:${word}`),
    0,
    isSpelled && word.length > 4 ? getWholeWordBucket(`consonants:${getConsonantKey(word)}`) : 0,
    ...trigramBuckets,
  ];
});

/** Returns ten embedding buckets: the word, its lemma, its consonants and its first trigrams. */
export function hashWord(word: string, lemma: string | null): number[] {
  const buckets = hashSpelling(word).slice();
  if (lemma !== null) buckets[LEMMA_COLUMN_INDEX] = hashLemma(lemma);
  return buckets;
}
