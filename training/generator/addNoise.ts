import {
  DENOMINATOR_WORDS,
  MULTIPLIER_WORDS,
  SCALE_WORDS,
  SMALL_NUMBER_WORDS,
} from '../../src/assistant/entities/numberWords';
import { getMatchSpan, isOverlapping } from '../../src/assistant/entities/searchText';
import type { Span } from '../../src/assistant/interpretation';
import type { Random } from './template/random';
import type { TrainingExample } from './trainingExample';

interface Edit extends Span {
  replacement: string;
}

/** The probability that a question receives each kind of noise. */
export interface NoiseRates {
  typos: number;
  omittedWords: number;
  omittedPunctuation: number;
  lowerCase: number;
  greeting: number;
}

export const PHONE_NOISE: NoiseRates = {
  typos: 0.22,
  omittedWords: 0.15,
  omittedPunctuation: 0.3,
  lowerCase: 0.6,
  greeting: 0.18,
};
export const PROSE_NOISE: NoiseRates = {
  typos: 0.1,
  omittedWords: 0.1,
  omittedPunctuation: 0.1,
  lowerCase: 0.25,
  greeting: 0.02,
};

const TYPO_RATE_PER_WORD = 0.18;
const MIN_TYPO_WORD_LENGTH = 4;
const OPTIONAL_COMMA_RATE = 0.15;
const OMITTED_SUBJECT_RATE = 0.65;
const UPPER_CASE_RATE = 0.015;
const KEYBOARD_ROWS = ['qwertyuiop', 'asdfghjkl', 'zxcvbnm'];
const OPTIONAL_WORD_PATTERN = /^(?:the|an?|is|are|was|do|does|did|i|my|will|be|there|it|me|would)$/;
const NUMBER_WORD_TABLES = [SMALL_NUMBER_WORDS, SCALE_WORDS, DENOMINATOR_WORDS, MULTIPLIER_WORDS];

// prettier-ignore
const SHORTHANDS = new Map([
  ['you', ['u']], ['are', ['r']], ['and', ['&', 'n']], ['with', ['w/', 'w']], ['what', ['wat', 'wht']],
  ['people', ['ppl']], ['please', ['pls', 'plz']], ['number', ['#', 'num']], ['about', ['abt']],
  ['at', ['@']], ['each', ['ea']], ['by', ['buy']], ['many', ['much']], ['than', ['then']],
  ['before', ['b4']], ['between', ['btwn']], ['average', ['avg']], ['payment', ['pmt']],
]);

const PREFIXES = (
  'hey|hi,|ok|ok so|okay,|so|um|hmm|yo|please|pls|quick question,|quick one:|question:|q:|help,|' +
  'help me out,|hey calculator,|calculator,|hello,|alright|wait|sorry,|just curious,|real quick,|' +
  'can you tell me|could you tell me|tell me|i need to know|i want to know|do you know|' +
  'i would like to know|let me know|i wonder|can you work out|figure out|help me figure out|' +
  'please tell me|i was wondering|any idea|math question:|assistant:|for my homework,|btw|and|now'
).split('|');
const SUFFIXES = (
  ' please| pls| plz|, please| thanks|, thanks| thx| ty| thank you| for me| lol| exactly| again|' +
  '?|??|...| ?| 🤔| asap| real quick| if you can| do you know| i forget|.| help'
).split('|');

function createTypo(word: string, random: Random): string {
  const index = random.nextInteger(1, word.length - 2);
  const [head, letter, tail] = [word.slice(0, index), word[index], word.slice(index + 1)];
  const row = KEYBOARD_ROWS.find((letters) => letters.includes(letter)) ?? letter;
  const neighbor = row[row.indexOf(letter) + random.pick([-1, 1])] ?? letter;
  return random.pick([
    head + tail,
    head + tail[0] + letter + tail.slice(1),
    head + letter + letter + tail,
    head + neighbor + tail,
    word.slice(0, -1),
    word + word.slice(-1),
    word.replace(/(?<=.)[aeiou]/, random.pick([...'aeiou'])),
  ]);
}

function listWordEdits(example: TrainingExample, rates: NoiseRates, random: Random): Edit[] {
  const hasTypos = random.nextBoolean(rates.typos);
  const omitsWords = random.nextBoolean(rates.omittedWords);
  const omitsPunctuation = random.nextBoolean(rates.omittedPunctuation);
  if (!hasTypos && !omitsWords && !omitsPunctuation) return [];

  function replaceWord(word: string): string {
    if (/^[.,?]/.test(word)) return omitsPunctuation && random.nextBoolean(0.8) ? '' : word;
    const lowerCaseWord = word.toLowerCase();
    if (omitsWords && OPTIONAL_WORD_PATTERN.test(lowerCaseWord) && random.nextBoolean(0.6))
      return '';
    if (!hasTypos || !random.nextBoolean(TYPO_RATE_PER_WORD)) return word;
    const shorthands = SHORTHANDS.get(lowerCaseWord);
    if (shorthands) return random.pick(shorthands);
    const isNumberWord = NUMBER_WORD_TABLES.some((table) => table.has(lowerCaseWord));
    return word.length < MIN_TYPO_WORD_LENGTH || isNumberWord ? word : createTypo(word, random);
  }

  return [...example.question.matchAll(/(?<![\w'])[A-Za-z]+(?![\w'])|[.,?](?= [A-Za-z]|$)/g)]
    .map((match) => ({ ...getMatchSpan(match), replacement: replaceWord(match[0]) }))
    .filter((edit) => !example.roles?.some((role) => isOverlapping(role, edit)));
}

/** Adds the optional comma of "a, b, and c" and "she came, and she left". */
function listCommaEdits({ question, roles }: TrainingExample, random: Random): Edit[] {
  if (!random.nextBoolean(OPTIONAL_COMMA_RATE)) return [];
  return [...question.matchAll(/(?<=[a-z%])(?= (?:and|but) )|(?<=,.*\d)(?= and )/g)]
    .map((match) => ({ ...getMatchSpan(match), replacement: ',' }))
    .filter((edit) => !roles?.some((role) => isOverlapping(role, edit)));
}

/** Shortens "she had 5 and she gave 2" to "she had 5 and gave 2". */
function listSubjectEdits({ question }: TrainingExample, random: Random): Edit[] {
  return [...question.matchAll(/(?<= (?:and|but) )(?:he|she|I) /g)]
    .filter(() => random.nextBoolean(OMITTED_SUBJECT_RATE))
    .map((match) => ({ ...getMatchSpan(match), replacement: '' }));
}

function listGreetingEdits(question: string, rates: NoiseRates, random: Random): Edit[] {
  const edits: Edit[] = [];
  if (random.nextBoolean(rates.greeting))
    edits.push({ start: 0, end: 0, replacement: `${random.pick(PREFIXES)} ` });
  if (random.nextBoolean(rates.greeting)) {
    edits.push({
      start: question.length,
      end: question.length,
      replacement: random.pick(SUFFIXES),
    });
  }
  return edits;
}

/** Applies edits, none of which overlaps another or an annotation. */
function applyEdits(example: TrainingExample, edits: readonly Edit[]): TrainingExample {
  const lastFirst = [...edits].sort(
    (first, second) => second.start - first.start || second.end - first.end,
  );
  const question = lastFirst.reduce(
    (text, edit) => text.slice(0, edit.start) + edit.replacement + text.slice(edit.end),
    example.question,
  );
  const roles = example.roles?.map((role) => {
    const offset = edits
      .filter((edit) => edit.end <= role.start)
      .reduce((sum, edit) => sum + edit.replacement.length - (edit.end - edit.start), 0);
    return { ...role, start: role.start + offset, end: role.end + offset };
  });
  return { ...example, question, roles: roles ?? null };
}

function changeCase(question: string, rates: NoiseRates, random: Random): string {
  if (random.nextBoolean(UPPER_CASE_RATE))
    return question.replace(/[a-z]/g, (letter) => letter.toUpperCase());
  const text = random.nextBoolean(rates.lowerCase) ? question.toLowerCase() : question;
  // A phone keyboard capitalizes the start of each sentence.
  return random.nextBoolean(0.3)
    ? text.replace(/(?<=^|[.?!] )[a-z]/g, (letter) => letter.toUpperCase())
    : text;
}

/** Returns original as a person might type it. Annotated text changes only in case. */
export function addNoise(
  original: TrainingExample,
  rates: NoiseRates,
  random: Random,
): TrainingExample {
  const example = applyEdits(original, listSubjectEdits(original, random));
  const edited = applyEdits(example, [
    ...listWordEdits(example, rates, random),
    ...listCommaEdits(example, random),
    ...listGreetingEdits(example.question, rates, random),
  ]);
  return { ...edited, question: changeCase(edited.question, rates, random) };
}
