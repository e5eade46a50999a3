import { MULTIPLIER_WORDS, SCALE_WORDS, SMALL_NUMBER_WORDS } from '../entities/numberWords';
import type { Span } from '../interpretation';
import { findParticiple } from './verbs';

/** A `content` word is a noun or an adjective. A `verb` can still serve as a noun: "3 plants". */
type WordClass = 'number' | 'function' | 'verb' | 'name' | 'content' | 'symbol';

export interface Word extends Span {
  /** Lower case, except for a name. */
  text: string;
  wordClass: WordClass;
}

const WORD_PATTERN =
  /[$€£¥₹]? ?\d(?:[\d,./]*\d)?(?:st\b|nd\b|rd\b|th\b|k\b| ?%)?|[a-zà-ÿ]+(?:['’-][a-zà-ÿ]+)*|\S/gi;
const MAX_PHRASE_WORD_COUNT = 3;

export function createWordSet(wordList: string): ReadonlySet<string> {
  return new Set(wordList.split(/\s+/));
}

const FUNCTION_WORDS = createWordSet(`a an the this that these those my your his her its our their
  i i'm i've i'd im me you u he him she it it's we we're us they them there there's here who which
  what what's whats how when where why whether if and or but so then than as because while after
  before until since of in on at to from for with without by into onto over under per each every
  between among about around through during across off out up down away back is are was were am be
  been being do does did will would can could should must may might not no don't didn't doesn't
  more less fewer most many much some any all both another other others only just also still already
  now later again ago today yesterday tomorrow tonight total altogether together apiece ea equally
  evenly exactly plus minus times x squared cubed equals equal please calculate ok next initially
  originally afterwards too very really left remaining daily weekly monthly yearly hourly divided
  multiplied multiply subtract like roughly last currently`);
const IRREGULAR_PLURALS = createWordSet(
  'people children men women feet fish sheep deer geese mice',
);
const DETERMINERS = createWordSet('a an the this that these those my your his her its our their');

const FRACTION_WORDS = createWordSet(
  'half third thirds fourth fourths fifths sixths eighths tenths',
);
const NUMBER_WORD_LISTS = [SMALL_NUMBER_WORDS, SCALE_WORDS, MULTIPLIER_WORDS, FRACTION_WORDS];

function classifyWord(text: string, question: string): WordClass {
  const lowerCase = text.toLowerCase();
  const [firstPart] = lowerCase.split('-');
  if (/\d/.test(text) || NUMBER_WORD_LISTS.some((list) => list.has(firstPart))) return 'number';
  if (!/[a-zà-ÿ]/.test(lowerCase)) return 'symbol';
  if (FUNCTION_WORDS.has(lowerCase)) return 'function';
  if (findParticiple(lowerCase)) return 'verb';
  // A word that also occurs in lower case is capitalized only because it starts a sentence.
  return /^[A-Z][a-z]/.test(text) && !question.includes(` ${lowerCase}`) ? 'name' : 'content';
}

export function splitWords(question: string): Word[] {
  return [...question.matchAll(WORD_PATTERN)].map((match) => {
    const text = match[0].trim().replace('’', "'");
    const end = match.index + match[0].length;
    const wordClass = classifyWord(text, question);
    const casedText = wordClass === 'name' ? text : text.toLowerCase();
    return { text: casedText, wordClass, start: end - text.length, end };
  });
}

export function isPlural(text: string): boolean {
  return /[^su'’]s$/.test(text) || IRREGULAR_PLURALS.has(text);
}

export function toSingular(text: string): string {
  return text
    .replace(/ies$/, 'y')
    .replace(/lves$/, 'lf')
    .replace(/(ch|sh|x|ss|bus)es$/, '$1')
    .replace(/([^su])s$/, '$1');
}

export function toPossessive(text: string): string {
  return /[^su]s$/.test(text) ? `${text}’` : `${text}’s`;
}

export function isNoun(word: Word | undefined): boolean {
  return word?.wordClass === 'content' || word?.wordClass === 'name';
}

export function isDeterminer(word: Word | undefined): boolean {
  return (
    word !== undefined && (DETERMINERS.has(word.text) || (isNoun(word) && word.text.endsWith("'s")))
  );
}

/** Reads "red apples" from "red apples and", starting at startIndex. Returns [] when none starts. */
export function readNounPhrase(words: Word[], startIndex: number): Word[] {
  const phrase: Word[] = [];
  for (const word of words.slice(startIndex, startIndex + MAX_PHRASE_WORD_COUNT)) {
    if (word.wordClass === 'name' && phrase.length > 0 && !phrase[0].text.match(/^[A-Z]/)) break;
    if (!isNoun(word) && !isVerbUsedAsNoun(words, startIndex + phrase.length, phrase.length)) break;
    phrase.push(word);
    if (isPlural(word.text)) break;
  }
  return phrase;
}

/** Reads the noun phrase that ends at endIndex: "phone bill" from "my phone bill". */
export function readNounPhraseBackward(words: Word[], endIndex: number): Word[] {
  const isHead =
    isNoun(words[endIndex]) ||
    (words[endIndex]?.wordClass === 'verb' &&
      (isDeterminer(words[endIndex - 1]) ||
        ['is', 'was', 'costs'].includes(words[endIndex + 1]?.text)));
  if (!isHead) return [];
  const modifier = words[endIndex - 1];
  const hasModifier = isNoun(modifier) && !isPlural(modifier.text);
  return words.slice(hasModifier ? endIndex - 1 : endIndex, endIndex + 1);
}

/** True for "plants" in "3 plants", "stuffed" in "3 stuffed toys" and "paint" in "of paint". */
function isVerbUsedAsNoun(words: Word[], index: number, precedingWordCount: number): boolean {
  const { text, wordClass } = words[index];
  if (wordClass !== 'verb' || text === 'has') return false;
  const nextWord: Word | undefined = words[index + 1];
  if (precedingWordCount > 0) {
    const hasObject = nextWord?.wordClass === 'number' || isDeterminer(nextWord);
    return isPlural(text) && !hasObject;
  }
  const previousWord: Word | undefined = words[index - 1];
  if (isDeterminer(previousWord) || ['of', 'per', 'each', 'every'].includes(previousWord?.text)) {
    return nextWord?.wordClass !== 'number';
  }
  if (['one', '1'].includes(previousWord?.text)) return false;
  return (
    isPlural(text) ||
    (findParticiple(text) === text && nextWord?.wordClass === 'content' && isPlural(nextWord.text))
  );
}

export function joinWords(words: Word[]): string {
  return words.map(({ text }) => text).join(' ');
}

export function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
