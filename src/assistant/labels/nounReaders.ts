import { findUnits } from '../../math/units';
import {
  createWordSet,
  isDeterminer,
  isPlural,
  joinWords,
  readNounPhrase,
  readNounPhraseBackward,
  toSingular,
  type Word,
} from './words';

const MAX_ABBREVIATION_LENGTH = 3;
const MAX_SUBJECT_DISTANCE = 5;
const RATE_WORDS = createWordSet('per each every a an /');
const LINKING_WORDS =
  createWordSet(`is are was were be cost costs costing priced of at for to came comes = : @ about only just
  now weighs weighed weigh measures reads read showed sells sell worth another from went rose fell
  dropped increased up down a an`);
const AUXILIARIES = createWordSet('is are was were can will of them the');
const PERIOD_NAMES = new Map(
  Object.entries({
    h: 'hour',
    hr: 'hour',
    mo: 'month',
    yr: 'year',
    hourly: 'hour',
    daily: 'day',
    weekly: 'week',
    monthly: 'month',
    yearly: 'year',
  }),
);
const DIMENSIONS = new Map(
  Object.entries({
    tall: 'height',
    high: 'height',
    long: 'length',
    wide: 'width',
    deep: 'depth',
    old: 'age',
    thick: 'thickness',
  }),
);
const OPERATION_NOUNS =
  createWordSet(`sum product difference quotient root square cube power log ln sin sine cos cosine tan tangent
  sqrt factorial remainder mod modulo base value answer result number reciprocal logarithm nearest
  choose decimal decimals places`);

/** Reads "cups of flour". In a list such as "rent 900 food 300", the next noun is the next item's. */
export function readCountedPhrase(words: Word[], startIndex: number, followsNoun: boolean): Word[] {
  const phrase = readNounPhrase(words, startIndex);
  const endIndex = startIndex + phrase.length;
  if (phrase.length === 0 || OPERATION_NOUNS.has(words[endIndex - 1].text)) return [];
  const startsNextItem =
    followsNoun && words[endIndex]?.wordClass === 'number' && !isPlural(words[endIndex - 1].text);
  if (startsNextItem) return [];
  const complement = words[endIndex]?.text === 'of' ? readNounPhrase(words, endIndex + 1) : [];
  return complement.length > 0 ? [...phrase, words[endIndex], ...complement] : phrase;
}

/** Reads "rent" from "rent is 900", "a book for $12" or "rent 900". */
export function readSubject(words: Word[], numberIndex: number): string | null {
  let index = numberIndex - 1;
  while (LINKING_WORDS.has(words[index]?.text)) index--;
  const phrase = readNounPhraseBackward(words, index);
  if (phrase.length === 0 || phrase.some(({ text }) => OPERATION_NOUNS.has(text))) return null;
  // In "gave Sara 4" and "handed the cashier a 20", the noun is the recipient, and in "at the
  // stop 9 got off" it is the place.
  const precedingWords = words
    .slice(0, index + 1 - phrase.length)
    .filter((word) => !isDeterminer(word));
  const isUnlinked = words.slice(index + 1, numberIndex).every(isDeterminer);
  const governor = precedingWords.pop();
  const isRecipient =
    isUnlinked &&
    (governor?.wordClass === 'verb' || ['at', 'in', 'on', 'each'].includes(governor?.text ?? ''));
  // A word before "64 by 125" is a command, however it is spelled.
  const isCommand =
    isUnlinked &&
    ['by', 'from'].includes(words[numberIndex + 1]?.text) &&
    words[numberIndex + 2]?.wordClass === 'number';
  return isRecipient || isCommand ? null : joinWords(phrase);
}

/** Reads "groceries" from "$40 on groceries". */
export function readPurpose(words: Word[], index: number): string | null {
  if (!['on', 'for', 'in'].includes(words[index]?.text)) return null;
  const phrase = readNounPhrase(words, isDeterminer(words[index + 1]) ? index + 2 : index + 1);
  const isDate = phrase[0]?.wordClass === 'name';
  return isDate ? null : joinWords(phrase) || null;
}

/** Reads "box" from "per box", "a box" or "in each box". */
export function readRateUnit(words: Word[], index: number): string | null {
  const adverbUnit = PERIOD_NAMES.get(words[index]?.text);
  if (adverbUnit) return adverbUnit;
  const isLocative =
    ['in', 'on', 'for', 'to', 'from'].includes(words[index]?.text) &&
    ['each', 'every'].includes(words[index + 1]?.text);
  const rateIndex = isLocative ? index + 1 : index;
  if (!RATE_WORDS.has(words[rateIndex]?.text)) return null;
  const [unit] = readNounPhrase(words, rateIndex + 1);
  if (!unit || isPlural(unit.text)) return null;
  return PERIOD_NAMES.get(unit.text) ?? unit.text;
}

/** Reads "box" from "boxes of 10" and "4 boxes with 10 pens in each". */
export function readGroupNoun(words: Word[], numberIndex: number, endIndex: number): string | null {
  const [group, link] = [words[numberIndex - 2], words[numberIndex - 1]];
  if (group?.wordClass !== 'content' || !isPlural(group.text)) return null;
  const hasEach = words.slice(endIndex, endIndex + 2).some(({ text }) => text === 'each');
  const isCounted = words[numberIndex - 3]?.wordClass === 'number' || endIndex === numberIndex + 1;
  return isCounted && (link.text === 'of' || (link.text === 'with' && hasEach))
    ? toSingular(group.text)
    : null;
}

/** Reads "box" from "each box holds 6". */
export function readDistributiveSubject(words: Word[], numberIndex: number): string | null {
  for (
    let index = numberIndex - 1;
    index >= Math.max(numberIndex - MAX_SUBJECT_DISTANCE, 0);
    index--
  ) {
    const { text, wordClass } = words[index];
    if (text === 'each' || text === 'every') {
      const followsNumber = words[index - 1]?.wordClass === 'number';
      // "Each" takes a singular noun, so in "each bus seats 45" the word in -s is the verb.
      const phrase = readNounPhrase(words, index + 1).filter((word) => !isPlural(word.text));
      return followsNumber ? null : joinWords(phrase) || null;
    }
    if (wordClass !== 'content' && wordClass !== 'verb' && !AUXILIARIES.has(text)) return null;
  }
  return null;
}

/** Reads "height" from "12 feet tall", and "weight" from "weighs 8 pounds". */
export function readDimension(words: Word[], numberIndex: number, endIndex: number): string | null {
  if (words[numberIndex - 1]?.text.startsWith('weigh')) return 'weight';
  const isHyphenated = /-old$/.test(words[endIndex - 1].text);
  return isHyphenated
    ? 'age'
    : (DIMENSIONS.get(words[endIndex]?.text) ?? DIMENSIONS.get(words[endIndex - 1].text) ?? null);
}

/** Turns "mpg" into "miles per gallon". */
export function spellOutUnit(noun: string): string {
  const [firstWord, ...otherWords] = noun.split(' ');
  const [unit] = firstWord.length <= MAX_ABBREVIATION_LENGTH ? findUnits(firstWord) : [];
  if (!unit || (otherWords.length > 0 && otherWords[0] !== 'of')) return noun;
  return [unit.pluralName.replace(/ \(.*\)|US /g, '').toLowerCase(), ...otherWords].join(' ');
}
