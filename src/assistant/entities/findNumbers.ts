import { Rational } from '../../engine';
import type { NumberEntity, NumberNotation } from './entity';
import { MULTIPLIER_WORDS, ORDINAL_WORDS, SMALL_NUMBER_WORDS } from './numberWords';
import { readCardinal, type NumberReading } from './readCardinal';
import { readFraction, VULGAR_FRACTION_CHARACTERS } from './readFraction';
import { joinAlternatives, locateText, matchAt } from './searchText';

interface Reading extends NumberReading {
  notation: NumberNotation;
  source?: string;
}

const FIRST_WORDS = joinAlternatives([
  ...SMALL_NUMBER_WORDS.keys(),
  ...MULTIPLIER_WORDS.keys(),
  ...ORDINAL_WORDS.keys(),
  ...['an?', 'half', 'halve[ds]?', 'halving', 'hundred', 'thousand', 'million', 'billion'],
]);
const START_PATTERN = new RegExp(
  `\\d+|(?<![a-z\\d.])\\.\\d|[${VULGAR_FRACTION_CHARACTERS}]|\\b(?:${FIRST_WORDS})\\b`,
  'g',
);
// Digits that belong to a name: m2, ft^3, log2, Q3, L/100 km, 401k.
const NAME_DIGITS_PATTERN =
  /(?<=\b(?:[ckm]?m|ft|in|yd|mi)\^?|\d(?:[ckm]?m|ft)\^?)[23](?![\d.x])|(?<=\bq)[1-4]\b|(?<=\blog)(?:2|10)(?=[ (])|(?<=(?:\b|\d)(?:l|lit[er]{2}s?) ?(?:\/|per) ?)100(?= ?k)|(?<![$€£])(?:401(?=k|\(k)|403(?=b|\(b))/y;
const PRONOUN_ONE_PATTERN =
  /(?<=\b(?:which|each|every|no|other|first|second|third|last|big|bigger|small|smaller|large|larger|cheaper) )one\b(?![ -](?:half|third|quarter|fourth|hundred|thousand|dollar|pound|hour|gallon))/y;
const ORDINAL_SUFFIX_PATTERN = /(?:st|nd|rd|th)\b/y;
const ORDINAL_WORD_PATTERN =
  /[a-z]+(?= (?:root|power|prime|percentile)\b)|(?<=\bto the )[a-z]+(?![a-z]| [a-z])/y;
const PERCENT_PATTERN =
  /[ -]?(?:%|(?:per ?cent(?:age(?= of| off| points?)|s)?|pct|precent|percnt|persent|pecent)\b)/y;
const CURRENCY_PREFIX_PATTERN = /([$€£¥₹]) ?$/;
const CURRENCY_SUFFIX_PATTERN =
  /([$€£¥₹¢])(?!\d)| ([$€£¢])(?! ?\d)|[ -]?(dollars?|dolars?|bucks?|usd|euros?|eur|quid|gbp|yen|rupees?|cents?)\b/y;
const CENTS_PATTERN = /(?: and)? (\d{1,2}) cents\b/y;
const LENGTH_CONTEXT_PATTERN =
  /\b(?:[ckm]m|met[er]{2}s?|f(?:ee|oo)?t|inch(?:es)?|yards?|yds?|miles?|area|radius|volume|perimeter)\b/;

const CURRENCY_WORDS: readonly [RegExp, string][] = [
  [/^(?:dol|buck|usd)/, '$'],
  [/^eur/, '€'],
  [/^(?:quid|gbp)/, '£'],
  [/^yen/, '¥'],
  [/^rupee/, '₹'],
  [/^cent/, '¢'],
];

/** `k`, `m` and `b` are scales, unless the question reads them as kelvin, meters or an unknown. */
function getSuffixScale(text: string, index: number, hasCurrency: boolean): number | null {
  const letter = matchAt(/[kmb]\b(?![/²³^])/y, text, index)?.[0];
  if (letter === undefined) return null;
  const scale = { k: 1e3, m: 1e6, b: 1e9 }[letter] ?? 1;
  if (hasCurrency) return scale;
  if (letter === 'k') {
    const isConversion = /\dk (?:\w+ ){0,3}(?:celsius|fahrenheit|[cf]|miles|mi)\b/.test(text);
    const hasSingleNumber = text.match(/[\d._]+/g)?.length === 1;
    return (isConversion && hasSingleNumber) || /k ?[-+].*=|\bk\b/.test(text) ? null : scale;
  }
  const isFinancial = /[$€£%]|\dk\b|percent|pct|dollar|mortgage|loan|people|population/.test(text);
  return isFinancial && !LENGTH_CONTEXT_PATTERN.test(text) ? scale : null;
}

function readCardinalWithSuffix(text: string, index: number, hasCurrency: boolean): Reading | null {
  const cardinal = readCardinal(text, index);
  if (!cardinal) return null;
  if (/[a-z]/.test(text[index])) return { ...cardinal, notation: 'word' };
  const ordinalSuffix = matchAt(ORDINAL_SUFFIX_PATTERN, text, cardinal.end);
  // "11st 4lb" is a weight in stone.
  if (ordinalSuffix && !(ordinalSuffix[0] === 'st' && /lb|kg|kilo/.test(text))) {
    return { value: cardinal.value, end: cardinal.end + 2, notation: 'ordinal' };
  }
  const scale = getSuffixScale(text, cardinal.end, hasCurrency);
  if (scale === null) return { ...cardinal, notation: 'digits' };
  const value = cardinal.value.multiply(Rational.of(scale));
  return { value, end: cardinal.end + 1, notation: 'digits' };
}

function readNumber(
  text: string,
  index: number,
  word: string,
  hasCurrency: boolean,
): Reading | null {
  if (matchAt(PRONOUN_ONE_PATTERN, text, index)) return null;
  const end = index + word.length;
  const multiplier = MULTIPLIER_WORDS.get(word);
  if (multiplier) return { value: Rational.of(multiplier), end, notation: 'multiplier' };
  const ordinal = ORDINAL_WORDS.get(word);
  if (ordinal) {
    const isOperand = matchAt(ORDINAL_WORD_PATTERN, text, index) !== null;
    return isOperand ? { value: Rational.of(ordinal), end, notation: 'ordinal' } : null;
  }
  // "$12/3 lb" is a price and an amount.
  const fraction = hasCurrency ? null : readFraction(text, index);
  if (fraction) return { ...fraction, notation: 'fraction' };
  return readCardinalWithSuffix(text, index, hasCurrency);
}

function readCurrencySuffix(
  text: string,
  reading: Reading,
): (Reading & { currency: string }) | null {
  const match = matchAt(CURRENCY_SUFFIX_PATTERN, text, reading.end);
  if (!match || reading.notation === 'multiplier') return null;
  const name = match[1] ?? match[2] ?? match[3];
  const currency = CURRENCY_WORDS.find(([pattern]) => pattern.test(name))?.[1] ?? name;
  const end = reading.end + match[0].length;
  const cents = currency === '¢' ? null : matchAt(CENTS_PATTERN, text, end);
  if (!cents) return { ...reading, currency, end };
  const value = reading.value.add(Rational.of(Number(cents[1]), 100));
  return { value, notation: reading.notation, currency, end: end + cents[0].length };
}

function readEntity(
  question: string,
  text: string,
  start: RegExpExecArray,
  previousEnd: number,
): NumberEntity | null {
  const prefix = CURRENCY_PREFIX_PATTERN.exec(text.slice(previousEnd, start.index));
  const number = readNumber(text, start.index, start[0], prefix !== null);
  if (!number) return null;
  const money = readCurrencySuffix(text, number);
  const currency = prefix?.[1] ?? money?.currency ?? null;
  const percent = currency === null ? matchAt(PERCENT_PATTERN, text, number.end) : null;
  const reading = money ?? number;
  const span = {
    start: start.index - (prefix?.[0].length ?? 0),
    end: reading.end + (percent?.[0].length ?? 0),
  };
  const kindWithoutCurrency = percent ? 'percent' : 'number';
  return {
    span,
    text: question.slice(span.start, span.end),
    kind: currency === null ? kindWithoutCurrency : 'money',
    value: reading.source ?? reading.value.toString(),
    numericValue: reading.value.toNumber(),
    notation: reading.notation,
    currency,
    unit: null,
  };
}

/** Finds unsigned numbers, without their units. searchText has passed normalizeSeparators. */
export function findNumbers(question: string, searchText: string): NumberEntity[] {
  const entities: NumberEntity[] = [];
  for (const start of searchText.matchAll(START_PATTERN)) {
    const previousEnd = entities.at(-1)?.span.end ?? 0;
    if (start.index < previousEnd || matchAt(NAME_DIGITS_PATTERN, searchText, start.index))
      continue;
    const entity = readEntity(question, searchText, start, previousEnd);
    if (entity) entities.push(entity);
  }
  return entities;
}

// "minus" is a sign only where no operand precedes it.
const SIGN_PATTERN =
  /(?:\b(?:negative|neg) |(?<=^|\b(?:is|was|whats|what's|convert|at|of|to|from|by|times|plus|minus) )minus |(?<=^|[(\[,;:=*×/÷+^-] ?|[a-z?] )-)$/;

/** Extends number over a preceding minus sign. Other entities are masked in searchText. */
export function applySign(
  question: string,
  searchText: string,
  number: NumberEntity,
): NumberEntity {
  const match = SIGN_PATTERN.exec(searchText.slice(0, number.span.start));
  if (!match) return number;
  return {
    ...number,
    ...locateText(question, { start: match.index, end: number.span.end }),
    value: `-${number.value}`,
    numericValue: -number.numericValue,
  };
}
