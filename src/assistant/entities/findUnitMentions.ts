import { findUnits, getUnit, getUnitsBySpelling, normalizeUnitName } from '../../math/units';
import type { Span } from '../interpretation';
import type { UnitMention } from './entity';
import { memoize } from './memoize';
import { getMatchSpan, locateText, matchAt } from './searchText';

const WORD_PATTERN = /[a-zµμå°º℃℉][a-zå]*(?:\^?[23](?![\d.x])|[²³])?|100(?= ?k)|''|['"/]/g;
const WORD_GAP_PATTERN = /^\.?[ -]?$/;
const MAX_UNIT_WORD_COUNT = 5;
const MIN_MISSPELLED_LENGTH = 7;
/** Ordinary words that are one edit away from a unit. */
const SIMILAR_WORD_PATTERN =
  /^(?:quarter|quartet|minuets?|scones|stories|litters?|station|radiant)$/;

/** Spellings that are also ordinary words. Each needs another unit of its category nearby. */
const AMBIGUOUS_SPELLING_PATTERN =
  /^(?:[a-zå]|in|us|am|ms|ct|pts?|pc|ps|pa|ha|um|st|gr|tr|au|ac|fur|thou|mo|bars?|turns?|grains?|grads?|stones?|gigs?|megs?|bits?|revs?|second|barrels?)$/;
/** Ambiguous spellings that a preceding number is enough to confirm. */
const NUMBER_SUFFIX_PATTERN = /^(?:[mglhwcf]|mo|ms|second|bits?|gigs?)$/;
const INCH_FOLLOWER_PATTERN =
  /$|[.,?)]| (?:[-+=x×]|(?:to|in|into|as|by|is|and|tall|long|wide|high|deep|thick|diameter|radius)\b)/y;

let cachedFirstWords: Set<string> | undefined;

/** The first word of each spelling, which rules out most words with one lookup. */
function getFirstWords(): Set<string> {
  cachedFirstWords ??= new Set(
    [...getUnitsBySpelling().keys()].map((spelling) => spelling.split(/[ /]|(?<=°)/)[0]),
  );
  return cachedFirstWords;
}

/** True when one insertion, deletion, substitution or transposition separates the two. */
function isOneEditApart(first: string, second: string): boolean {
  if (Math.abs(first.length - second.length) > 1) return false;
  let index = 0;
  while (index < first.length && first[index] === second[index]) index++;
  const isTransposition = first[index] === second[index + 1] && first[index + 1] === second[index];
  return (
    first.slice(index + 1) === second.slice(index + 1) ||
    first.slice(index + 1) === second.slice(index) ||
    first.slice(index) === second.slice(index + 1) ||
    (isTransposition && first.slice(index + 2) === second.slice(index + 2))
  );
}

const findUnitIds = memoize((text) => {
  const unitIds = findUnits(text.replace("''", '"')).map((unit) => unit.id);
  // Runners write "10k".
  return text.toLowerCase() === 'k' ? [...unitIds, 'kilometer'] : unitIds;
});

const canStartUnit = memoize(
  (word) => /^[°º']/.test(word) || getFirstWords().has(normalizeUnitName(word)),
);

const canContinueUnit = memoize((twoWords) => {
  const prefix = normalizeUnitName(twoWords);
  return [...getUnitsBySpelling().keys()].some((spelling) => spelling.startsWith(prefix));
});

const findMisspelledUnitIds = memoize((word) => {
  if (word.length < MIN_MISSPELLED_LENGTH || SIMILAR_WORD_PATTERN.test(word)) return [];
  const spelling = [...getFirstWords()].find(
    (candidate) => candidate[0] === word[0] && isOneEditApart(word, candidate),
  );
  return spelling === undefined ? [] : findUnitIds(spelling);
});

/** Reads the longest unit name that starts at words[firstIndex]. */
function readMention(
  question: string,
  searchText: string,
  words: readonly Span[],
  firstIndex: number,
): UnitMention | null {
  const { start, end: firstEnd } = words[firstIndex];
  const firstWord = searchText.slice(start, firstEnd);
  if (!canStartUnit(firstWord)) {
    const unitIds = findMisspelledUnitIds(firstWord);
    return unitIds.length > 0 ? { ...locateText(question, words[firstIndex]), unitIds } : null;
  }
  const phrase = words.slice(firstIndex, firstIndex + MAX_UNIT_WORD_COUNT);
  const gapIndex = phrase.findIndex(
    (word, index) =>
      index > 0 && !WORD_GAP_PATTERN.test(searchText.slice(phrase[index - 1].end, word.start)),
  );
  const wordCount = gapIndex < 0 ? phrase.length : gapIndex;
  const isPhrase = wordCount > 1 && canContinueUnit(searchText.slice(start, phrase[1].end));
  for (const { end } of phrase.slice(0, isPhrase ? wordCount : 1).reverse()) {
    const unitIds = findUnitIds(question.slice(start, end));
    if (unitIds.length > 0) return { ...locateText(question, { start, end }), unitIds };
  }
  return null;
}

function haveCommonCategory(first: UnitMention, second: UnitMention): boolean {
  const categories = first.unitIds.map((id) => getUnit(id).category);
  return second.unitIds.some((id) => categories.includes(getUnit(id).category));
}

/** In "8 oz to ml", the fluid ounce comes first. */
function preferSharedCategory(mention: UnitMention, mentions: readonly UnitMention[]): UnitMention {
  const otherCategories = mentions
    .filter((other) => other !== mention)
    .map((other) => getUnit(other.unitIds[0]).category);
  const sharedId = mention.unitIds.find((id) => otherCategories.includes(getUnit(id).category));
  return sharedId === undefined
    ? mention
    : { ...mention, unitIds: [...new Set([sharedId, ...mention.unitIds])] };
}

/** Decides whether `in` means inches: it does in "5 in to cm" and "cm to in". */
function isInchWord(mention: UnitMention, searchText: string, followsNumber: boolean): boolean {
  if (!matchAt(INCH_FOLLOWER_PATTERN, searchText, mention.span.end)) {
    return followsNumber && searchText[mention.span.start - 1] !== ' ';
  }
  return (
    followsNumber ||
    /(?:^|\b(?:to|in|into|many|convert) )$/.test(searchText.slice(0, mention.span.start))
  );
}

/** Returns the index at which the number before mention would end. */
export function getPrecedingIndex(searchText: string, mention: UnitMention): number {
  const { start } = mention.span;
  return /[ -]/.test(searchText[start - 1] ?? '') ? start - 1 : start;
}

/** Finds unit names. numberEnds holds the end index of each number, all masked in searchText. */
export function findUnitMentions(
  question: string,
  searchText: string,
  numberEnds: ReadonlySet<number>,
): UnitMention[] {
  const words = [...searchText.matchAll(WORD_PATTERN)].map(getMatchSpan);
  const mentions: UnitMention[] = [];
  words.forEach((word, index) => {
    const isInsideWord = /[a-zà-ÿ]'?$/.test(
      searchText.slice(Math.max(0, word.start - 2), word.start),
    );
    if (isInsideWord || word.start < (mentions.at(-1)?.span.end ?? 0)) return;
    const mention = readMention(question, searchText, words, index);
    if (!mention) return;
    const followsNumber = numberEnds.has(getPrecedingIndex(searchText, mention));
    const isQuote = /^['"]/.test(searchText[word.start]);
    if (isQuote && (!numberEnds.has(word.start) || searchText[word.end] === 's')) return;
    if (mention.text.toLowerCase() === 'in' && !isInchWord(mention, searchText, followsNumber))
      return;
    mentions.push(mention);
  });

  const confirmedMentions = mentions.filter((mention) => {
    const spelling = mention.text.toLowerCase();
    if (!AMBIGUOUS_SPELLING_PATTERN.test(spelling)) return true;
    const followsNumber = numberEnds.has(getPrecedingIndex(searchText, mention));
    if (followsNumber && (spelling === 'in' || NUMBER_SUFFIX_PATTERN.test(spelling))) return true;
    return mentions.some(
      (other) => other.text.toLowerCase() !== spelling && haveCommonCategory(mention, other),
    );
  });
  return confirmedMentions.map((mention) => preferSharedCategory(mention, confirmedMentions));
}
