import type { Span } from '../interpretation';
import { readMentionContext, type MentionContext } from './mentionContext';
import {
  readCountedPhrase,
  readDimension,
  readDistributiveSubject,
  readGroupNoun,
  readPurpose,
  readRateUnit,
  readSubject,
  spellOutUnit,
} from './nounReaders';
import {
  createWordSet,
  isNoun,
  isPlural,
  joinWords,
  readNounPhrase,
  splitWords,
  toPossessive,
  toSingular,
  type Word,
} from './words';

/** A number in a question, and what the words around it say that it is. */
export interface Mention extends Span {
  /** "red apples", "rent" or "pencils per box"; null in bare arithmetic. */
  noun: string | null;
  /** True when the number counts the noun, as in "4 notebooks". */
  isCount: boolean;
  isMoney: boolean;
  context: MentionContext;
  /** The words on each side of the number, in reading order. */
  previousWords: string[];
  nextWords: string[];
}

/** The words that belong to one number. */
interface Surroundings {
  /** What the number counts: "red apples". */
  phrase: Word[];
  /** The index of the first word after phrase. */
  endIndex: number;
  /** What the number is the value of: "rent". */
  subject: string | null;
  rateUnit: string | null;
  isMoney: boolean;
}

/** The noun of a number that has none of its own, such as a sum of money. */
export const GENERIC_NOUN = 'amount';

const NEIGHBOR_COUNT = 6;
const CURRENCY_WORDS = createWordSet('dollars dollar bucks euros euro cents quid rupees usd $ € £');
const FILLERS = createWordSet(
  '- equal more other of them the his her my their our its those these extra additional fewer less percent',
);
const MONEY_ACTIONS = createWordSet('spent paid earned saved owed deposited withdrawn charged');
const OPERATION_ACTIONS = createWordSet(
  'added taken raised split shared worked found received given needed wanted made gone left done',
);

let cache: { question: string; mentions: Mention[] } | null = null;

/** Caches the last question, whose numbers are labelled one by one for every interpretation. */
export function findMentions(question: string): Mention[] {
  if (cache?.question !== question) cache = { question, mentions: readMentions(question) };
  return cache.mentions;
}

function readMentions(question: string): Mention[] {
  const words = splitWords(question);
  const mentions: Mention[] = [];
  let impliedNoun = findAskedNoun(words);
  for (const [index, word] of words.entries()) {
    const isContinuation = words[index - 1]?.wordClass === 'number' && continuesNumber(word);
    if (word.wordClass !== 'number' || isContinuation) continue;
    const mention = readMention(words, index, impliedNoun);
    const previous = mentions[mentions.length - 1];
    if (previous?.previousWords.slice(-1)[0] === 'from' && words[index - 1].text === 'to') {
      // "The price went from 80 to 95" gives one noun two values.
      previous.context.state = 'before';
      mention.context.state = 'after';
      mention.noun = previous.noun;
    }
    // The object of a preposition is not what the story is about: "put 24 books on 5 shelves".
    const isObject =
      mentions.length > 0 &&
      ['in', 'on', 'into', 'among', 'between'].includes(words[index - 1].text);
    if (mention.isCount && !isObject && mention.noun?.split(' ').some(isPlural))
      impliedNoun = mention.noun?.split(' per ')[0] ?? null;
    mentions.push(mention);
  }
  return mentions;
}

/** True for "dozen" in "2 dozen" and "1/2" in "3 1/2". */
function continuesNumber(word: Word | undefined): boolean {
  return word?.wordClass === 'number' && /^[a-z]|\//.test(word.text) && word.text !== 'twice';
}

function findAskedNoun(words: Word[]): string | null {
  const manyIndex = words.findIndex(({ text }) => text === 'many');
  const noun = manyIndex < 0 ? '' : joinWords(readNounPhrase(words, manyIndex + 1));
  return noun === '' || CURRENCY_WORDS.has(noun) ? null : noun;
}

/** impliedNoun stands in where the sentence omits the noun: "She gave 3 to Sara". */
function readMention(words: Word[], numberIndex: number, impliedNoun: string | null): Mention {
  const { start, end } = words[numberIndex];
  const surroundings = readSurroundings(words, numberIndex);
  const { phrase, endIndex, rateUnit, isMoney } = surroundings;
  const context = readMentionContext(words, numberIndex, endIndex);
  const noun =
    phrase.length > 0
      ? nameCountedNoun(words, numberIndex, surroundings).replace(
          /\bones$/,
          impliedNoun?.split(' ').pop() ?? 'ones',
        )
      : nameBareNumber(words, surroundings, context, impliedNoun);
  const listTexts = (from: number, to: number): string[] =>
    words.slice(Math.max(from, 0), to).map(({ text }) => text);

  return {
    start,
    end,
    noun: rateUnit === null ? noun : describeRate(noun, rateUnit),
    isCount: phrase.length > 0 && !isMoney && readDimension(words, numberIndex, endIndex) === null,
    isMoney: isMoney || (phrase.length === 0 && MONEY_ACTIONS.has(context.action ?? '')),
    context,
    previousWords: listTexts(numberIndex - NEIGHBOR_COUNT, numberIndex),
    nextWords: listTexts(numberIndex + 1, numberIndex + 1 + NEIGHBOR_COUNT),
  };
}

function describeRate(noun: string | null, rateUnit: string): string {
  if (noun?.startsWith(`${rateUnit} `)) return noun;
  if (noun === rateUnit) return `price per ${rateUnit}`;
  const isGroupItself = noun === null || toSingular(noun) === rateUnit;
  return `${isGroupItself ? 'number' : noun} per ${rateUnit}`;
}

function readSurroundings(words: Word[], numberIndex: number): Surroundings {
  let index = numberIndex + 1;
  while (continuesNumber(words[index])) index++;
  const hasCurrencyWord = CURRENCY_WORDS.has(words[index]?.text);
  if (hasCurrencyWord) index++;
  while (
    FILLERS.has(words[index]?.text) ||
    (words[index - 1].text === 'of' && ['a', 'this', 'that'].includes(words[index]?.text))
  )
    index++;

  const subject = readSubject(words, numberIndex);
  const phrase = readCountedPhrase(
    words,
    index,
    subject !== null && isNoun(words[numberIndex - 1]),
  );
  const endIndex = index + phrase.length;
  const { text } = words[numberIndex];
  const isPriced = ['at', '@', 'cost', 'costs'].includes(words[numberIndex - 1]?.text);
  return {
    phrase,
    endIndex,
    subject,
    rateUnit:
      readRateUnit(words, endIndex) ??
      readGroupNoun(words, numberIndex, endIndex) ??
      readDistributiveSubject(words, numberIndex),
    isMoney:
      hasCurrencyWord ||
      /^[$€£¥₹]/.test(text) ||
      (phrase.length === 0 && (isPriced || /\.\d\d$/.test(text))),
  };
}

function nameCountedNoun(
  words: Word[],
  numberIndex: number,
  { phrase, endIndex, subject }: Surroundings,
): string {
  const dimension = readDimension(words, numberIndex, endIndex);
  if (dimension === null) return spellOutUnit(joinWords(phrase));
  if (subject === null) return dimension;
  if (isPlural(subject) && !/^[A-Z]/.test(subject)) return `${dimension} of ${subject}`;
  return /^[A-Z]/.test(subject)
    ? `${toPossessive(subject)} ${dimension}`
    : `${subject} ${dimension}`;
}

function nameBareNumber(
  words: Word[],
  { endIndex, subject, rateUnit, isMoney }: Surroundings,
  { action }: MentionContext,
  impliedNoun: string | null,
): string | null {
  if (isMoney || MONEY_ACTIONS.has(action ?? '')) {
    const purpose = readPurpose(words, endIndex);
    const isEach = ['each', 'apiece', 'ea'].includes(words[endIndex]?.text);
    if (purpose !== null)
      return subject !== null && isPlural(subject) && words[endIndex].text === 'for'
        ? `${subject} for ${purpose}`
        : purpose;
    if (subject === null) return isEach && rateUnit === null ? 'price each' : GENERIC_NOUN;
    if (rateUnit !== null) return isPlural(subject) ? 'price' : subject;
    return isPlural(subject) || isEach ? `price of ${subject}` : subject;
  }
  if (words[endIndex]?.text === 'us') return 'people';
  const hasStoryVerb =
    action !== null && !OPERATION_ACTIONS.has(action.replace(/^that /, '').split(' ')[0]);
  return (
    subject ?? impliedNoun ?? readPurpose(words, endIndex) ?? (hasStoryVerb ? GENERIC_NOUN : null)
  );
}
