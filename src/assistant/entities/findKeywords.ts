import { deserializeValue, toNumber } from '../../engine';
import type {
  AnsEntity,
  BaseLiteralEntity,
  ExtractionContext,
  FrequencyEntity,
  NumberEntity,
  RadixEntity,
} from './entity';
import { getMatchSpan, locateText } from './searchText';

const PREFIXED_LITERAL_PATTERN = /\b0(?:x[\da-f]+|b[01]+|o[0-7]+)\b/g;
const PREFIX_RADIXES: Readonly<Record<string, number>> = { x: 16, b: 2, o: 8 };
// The question names the base, or converts to another base and has no other number.
const HEXADECIMAL_CONTEXT_PATTERN =
  /\bhex|\bbase[ -]?(?:16|sixteen)\b|^(?!.*\b\d+\b).*\b(?:to|in|into|as) (?:dec|bin|oct)/;
const HEXADECIMAL_DIGITS_PATTERN = /\b(?!(?:a|add|be|dec)\b)\d*[a-f][\da-f]*\b(?!')/g;

const RADIX_PATTERN =
  /\b(?:(bin|binary|bianry)|(oct|octal)|(dec|decimal|denary)|hex|hex[ai]decimal)\b/g;

const FREQUENCIES: readonly [string, number][] = [
  ['continuous(?:ly)?', Infinity],
  ['daily', 365],
  ['bi-?weekly|fortnightly', 26],
  ['weekly', 52],
  ['(?:semi|twice)[- ]?monthly', 24],
  ['monthly', 12],
  ['quarterly', 4],
  ['(?:semi|bi|half)[- ]?(?:annual(?:ly)?|yearly)', 2],
  ['ann?ual(?:l?y)?|yearly|apy|aer', 1],
];
const FREQUENCY_PATTERN = new RegExp(
  `\\b(?:${FREQUENCIES.map(([source]) => `(${source})`).join('|')})\\b`,
  'g',
);

const ANS_NAME_PATTERN =
  /\b(?:ans|(?:last|previous|prior|that) (?:answer|result|number|total|amount))\b/g;
const ANS_PRONOUN_PATTERN = /\b(?:that|this|it|the (?:answer|result))\b(?!')/g;
// With more numbers than this, a pronoun refers to something in the question itself.
const MAX_NUMBER_COUNT_WITH_PRONOUN = 2;

export function findBaseLiterals(question: string, searchText: string): BaseLiteralEntity[] {
  function createLiteral(match: RegExpExecArray, value: string, radix: number): BaseLiteralEntity {
    return { ...locateText(question, getMatchSpan(match)), kind: 'base_literal', value, radix };
  }

  const prefixedLiterals = [...searchText.matchAll(PREFIXED_LITERAL_PATTERN)]
    // "0x5" is also zero times five.
    .filter(([text]) => !/^0x\d$/.test(text) || /0x.*0x|bin|hex|dec|oct/.test(searchText))
    .map((match) => createLiteral(match, match[0].slice(2), PREFIX_RADIXES[match[0][1]]));
  if (prefixedLiterals.length > 0 || !HEXADECIMAL_CONTEXT_PATTERN.test(searchText)) {
    return prefixedLiterals;
  }
  return [...searchText.matchAll(HEXADECIMAL_DIGITS_PATTERN)].map((match) =>
    createLiteral(match, match[0], 16),
  );
}

export function findRadixNames(question: string, searchText: string): RadixEntity[] {
  return [...searchText.matchAll(RADIX_PATTERN)].map((match) => {
    const radix = [2, 8, 10].find((_, index) => match[index + 1] !== undefined) ?? 16;
    return { ...locateText(question, getMatchSpan(match)), kind: 'radix', radix };
  });
}

export function findFrequencies(question: string, searchText: string): FrequencyEntity[] {
  return [...searchText.matchAll(FREQUENCY_PATTERN)].map((match) => {
    const [, periodsPerYear] = FREQUENCIES[match.slice(1).findIndex(Boolean)];
    return { ...locateText(question, getMatchSpan(match)), kind: 'frequency', periodsPerYear };
  });
}

export function findAnsReferences(
  question: string,
  searchText: string,
  numberCount: number,
): AnsEntity[] {
  const names = [...searchText.matchAll(ANS_NAME_PATTERN)];
  const canBePronoun = names.length === 0 && numberCount <= MAX_NUMBER_COUNT_WITH_PRONOUN;
  const matches = canBePronoun ? [...searchText.matchAll(ANS_PRONOUN_PATTERN)] : names;
  return matches.map((match) => ({ ...locateText(question, getMatchSpan(match)), kind: 'ans' }));
}

/** True when the question gives the name its own value: "rent is 900", "15% tip", "a". */
function isOrdinaryWord(searchText: string, match: RegExpExecArray): boolean {
  const { start, end } = getMatchSpan(match);
  return (
    /^[ai]$/.test(match[0]) ||
    /[\d%] $/.test(searchText.slice(0, start)) ||
    /^(?: is| was| of|:| ?=)? ?[$€£]?\d/.test(searchText.slice(end))
  );
}

export function findVariables(
  question: string,
  searchText: string,
  variables: ExtractionContext['variables'],
): NumberEntity[] {
  return [...searchText.matchAll(/\b[a-z][a-z\d_]*\b(?!')/g)]
    .filter((match) => Object.hasOwn(variables, match[0]) && !isOrdinaryWord(searchText, match))
    .map((match) => ({
      ...locateText(question, getMatchSpan(match)),
      kind: 'number',
      value: match[0],
      numericValue: toNumber(deserializeValue(variables[match[0]])),
      notation: 'variable',
      currency: null,
      unit: null,
    }));
}
