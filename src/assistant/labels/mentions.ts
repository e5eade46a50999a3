import { findUnits } from '../../math/units';
import type { Span } from '../interpretation';
import { readMentionContext, type MentionContext } from './mentionContext';
import {
  createWordSet,
  isDeterminer,
  isNoun,
  isPlural,
  joinWords,
  readNounPhrase,
  readNounPhraseBackward,
  splitWords,
  type Word,
} from './words';

/** A number in a question, and what the words around it say that it is. */
export interface Mention extends Span {
  /** "red apples", "rent" or "pencils per box"; null in bare arithmetic. */
  noun: string | null;
  /** True when the number counts the noun, as in "4 notebooks". */
  isCount: boolean;
  context: MentionContext;
  /** The words before and after the number, nearest first. */
  previousWords: string[];
  nextWords: string[];
}

const NEIGHBOR_COUNT = 4;
const MAX_ABBREVIATION_LENGTH = 3;
const CURRENCY_WORDS = createWordSet('dollars dollar bucks euros euro cents quid rupees usd $ € £');
const FILLERS = createWordSet(
  'more other of them the his her my their our its those these extra additional fewer less percent',
);
const RATE_WORDS = createWordSet('per each every a an /');
const LINKING_WORDS =
  createWordSet(`is are was were be cost costs costing priced of at for to came comes = : @
  about only just now weighs measures reads read showed sells sell worth another`);
const RATE_ADVERBS: Record<string, string | undefined> = {
  hourly: 'hour',
  daily: 'day',
  weekly: 'week',
  monthly: 'month',
  yearly: 'year',
};
const DIMENSIONS: Record<string, string | undefined> = {
  tall: 'height',
  high: 'height',
  long: 'length',
  wide: 'width',
  deep: 'depth',
  old: 'age',
  thick: 'thickness',
};
const OPERATION_NOUNS =
  createWordSet(`sum product difference quotient root square cube power log ln sin sine cos cosine tan tangent
  sqrt factorial remainder mod modulo base value answer result number reciprocal logarithm nearest choose`);

export function findMentions(question: string): Mention[] {
  const words = splitWords(question);
  const mentions: Mention[] = [];
  for (const [index, word] of words.entries()) {
    if (
      word.wordClass !== 'number' ||
      (words[index - 1]?.wordClass === 'number' && continuesNumber(word))
    )
      continue;
    const countedNouns = mentions.filter(({ isCount }) => isCount).map(({ noun }) => noun);
    mentions.push(readMention(words, index, countedNouns.pop() ?? findAskedNoun(words)));
  }
  return mentions;
}

/** True for "dozen" in "2 dozen" and "1/2" in "3 1/2". */
function continuesNumber(word: Word | undefined): boolean {
  return word?.wordClass === 'number' && /^[a-z]|\//.test(word.text);
}

function findAskedNoun(words: Word[]): string | null {
  const manyIndex = words.findIndex(({ text }) => text === 'many');
  return manyIndex < 0 ? null : joinWords(readNounPhrase(words, manyIndex + 1)) || null;
}

/** impliedNoun stands in where the sentence omits the noun: "She gave 3 to Sara". */
function readMention(words: Word[], numberIndex: number, impliedNoun: string | null): Mention {
  const number = words[numberIndex];
  let nounIndex = numberIndex + 1;
  while (continuesNumber(words[nounIndex])) nounIndex++;
  const hasCurrencyWord = CURRENCY_WORDS.has(words[nounIndex]?.text);
  if (hasCurrencyWord) nounIndex++;
  const nextWords = words.slice(nounIndex, nounIndex + NEIGHBOR_COUNT).map(({ text }) => text);
  while (FILLERS.has(words[nounIndex]?.text)) nounIndex++;

  const namedSubject = readSubject(words, numberIndex);
  const phrase = readCountedPhrase(
    words,
    nounIndex,
    namedSubject !== null && isNoun(words[numberIndex - 1]),
  );
  const endIndex = nounIndex + phrase.length;
  const isMoney =
    hasCurrencyWord ||
    /^[$€£¥₹]/.test(number.text) ||
    (phrase.length === 0 && /\.\d\d$/.test(number.text));
  const context = readMentionContext(words, numberIndex, endIndex);
  const rateUnit = readRateUnit(words, endIndex) ?? readDistributiveSubject(words, numberIndex);

  let noun: string | null;
  if (phrase.length > 0) {
    noun =
      describeDimension(words, phrase, endIndex, namedSubject) ?? spellOutUnit(joinWords(phrase));
  } else if (isMoney || impliedNoun === null) {
    noun =
      readPurpose(words, endIndex) ??
      namedSubject ??
      (isMoney || rateUnit || isTransaction(context) ? 'amount' : null);
  } else {
    noun = readPurpose(words, endIndex, context) ?? namedSubject ?? impliedNoun.split(' per ')[0];
  }

  const isPrice =
    phrase.length === 0 &&
    (isMoney || ['at', '@'].includes(words[numberIndex - 1]?.text)) &&
    namedSubject !== null &&
    (isPlural(namedSubject) || nextWords[0] === 'each');
  if (noun !== null && rateUnit !== null) noun = describeRate(noun, rateUnit);
  else if (isPrice && noun === namedSubject) noun = `price of ${noun}`;

  return {
    start: number.start,
    end: number.end,
    noun,
    isCount: phrase.length > 0 && !isMoney,
    context,
    previousWords: words
      .slice(Math.max(numberIndex - NEIGHBOR_COUNT, 0), numberIndex)
      .map(({ text }) => text)
      .reverse(),
    nextWords,
  };
}

function isTransaction({ action }: MentionContext): boolean {
  return [
    'at first',
    'spent',
    'paid',
    'earned',
    'saved',
    'owed',
    'deposited',
    'withdrawn',
    'borrowed',
  ].includes(action ?? '');
}

/** Reads "cups of flour". In a list such as "rent 900 food 300", the next noun is the next item's. */
function readCountedPhrase(words: Word[], startIndex: number, followsNoun: boolean): Word[] {
  const phrase = readNounPhrase(words, startIndex);
  const endIndex = startIndex + phrase.length;
  if (phrase.length === 0 || OPERATION_NOUNS.has(phrase[0].text)) return [];
  if (followsNoun && words[endIndex]?.wordClass === 'number' && !isPlural(words[endIndex - 1].text))
    return [];
  const complement = words[endIndex]?.text === 'of' ? readNounPhrase(words, endIndex + 1) : [];
  return complement.length > 0 ? [...phrase, words[endIndex], ...complement] : phrase;
}

/** Reads "rent" from "rent is 900", "a book for $12" or "rent 900". */
function readSubject(words: Word[], numberIndex: number): string | null {
  let index = numberIndex - 1;
  while (LINKING_WORDS.has(words[index]?.text)) index--;
  const phrase = readNounPhraseBackward(words, index);
  if (phrase.length === 0 || phrase.some(({ text }) => OPERATION_NOUNS.has(text))) return null;
  // In "gave Sara 4", the name is the recipient.
  const isRecipient =
    index === numberIndex - 1 &&
    words[index - phrase.length]?.wordClass === 'verb' &&
    phrase[0].wordClass === 'name';
  return isRecipient ? null : joinWords(phrase);
}

/** Reads "groceries" from "$40 on groceries". With a context, only when money changes hands. */
function readPurpose(words: Word[], index: number, context?: MentionContext): string | null {
  if (context && !['spent', 'paid'].includes(context.action ?? '')) return null;
  if (!['on', 'for', 'in'].includes(words[index]?.text)) return null;
  const phrase = readNounPhrase(words, isDeterminer(words[index + 1]) ? index + 2 : index + 1);
  const isDate = phrase[0]?.wordClass === 'name';
  return isDate ? null : joinWords(phrase) || null;
}

/** Reads "box" from "per box", "a box" or "in each box". */
function readRateUnit(words: Word[], index: number): string | null {
  const adverbUnit = RATE_ADVERBS[words[index]?.text];
  if (adverbUnit) return adverbUnit;
  const isLocative =
    ['in', 'on', 'for', 'to', 'from'].includes(words[index]?.text) &&
    ['each', 'every'].includes(words[index + 1]?.text);
  const rateIndex = isLocative ? index + 1 : index;
  if (!RATE_WORDS.has(words[rateIndex]?.text)) return null;
  const [unit] = readNounPhrase(words, rateIndex + 1);
  return unit && !isPlural(unit.text) ? unit.text : null;
}

/** Reads "box" from "each box holds 6". */
function readDistributiveSubject(words: Word[], numberIndex: number): string | null {
  const precedingWords = words.slice(Math.max(numberIndex - NEIGHBOR_COUNT - 1, 0), numberIndex);
  const eachIndex = precedingWords.findIndex(({ text }) =>
    ['each', 'every'].includes(text.toLowerCase()),
  );
  if (eachIndex < 0) return null;
  const clause = precedingWords.slice(eachIndex + 1);
  if (
    clause.some(
      ({ wordClass, text }) => wordClass === 'symbol' || wordClass === 'number' || text === 'and',
    )
  )
    return null;
  return joinWords(readNounPhrase(precedingWords, eachIndex + 1)) || null;
}

function describeRate(noun: string, rateUnit: string): string {
  return `${noun === rateUnit ? 'price' : noun} per ${rateUnit}`;
}

/** Turns "the tree is 12 feet tall" into "tree height". */
function describeDimension(
  words: Word[],
  phrase: Word[],
  endIndex: number,
  subject: string | null,
): string | null {
  const dimension = DIMENSIONS[words[endIndex]?.text] ?? DIMENSIONS[phrase[1]?.text];
  if (!dimension) return null;
  if (subject === null) return dimension;
  return /^[A-Z]/.test(subject) ? `${subject}’s ${dimension}` : `${subject} ${dimension}`;
}

/** Turns "mpg" into "miles per gallon". */
function spellOutUnit(noun: string): string {
  const [firstWord, ...otherWords] = noun.split(' ');
  const [unit] = firstWord.length <= MAX_ABBREVIATION_LENGTH ? findUnits(firstWord) : [];
  return unit ? [unit.pluralName.replace(/ \(.*\)|^US /, ''), ...otherWords].join(' ') : noun;
}
