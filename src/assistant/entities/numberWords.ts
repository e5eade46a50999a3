function indexWords(wordList: string, firstValue: number, step = 1): [string, number][] {
  return wordList.split(' ').map((word, index) => [word, firstValue + index * step]);
}

export const SMALL_NUMBER_WORDS: ReadonlyMap<string, number> = new Map([
  ...indexWords('zero one two three four five six seven eight nine ten', 0),
  ...indexWords('eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen', 11),
  ...indexWords('twenty thirty forty fifty sixty seventy eighty ninety', 20, 10),
  ['fourty', 40],
  ['ninty', 90],
]);

export const SCALE_WORDS: ReadonlyMap<string, number> = new Map([
  ['dozen', 12],
  ['dozens', 12],
  ['hundred', 100],
  ['thousand', 1e3],
  ['grand', 1e3],
  ['lakh', 1e5],
  ['million', 1e6],
  ['millions', 1e6],
  ['mil', 1e6],
  ['crore', 1e7],
  ['billion', 1e9],
  ['bn', 1e9],
  ['trillion', 1e12],
]);

export const ORDINAL_WORDS: ReadonlyMap<string, number> = new Map([
  ...indexWords('first second third fourth fifth sixth seventh eighth ninth tenth', 1),
  ...indexWords('eleventh twelfth thirteenth fourteenth fifteenth sixteenth', 11),
  ['twentieth', 20],
  ['hundredth', 100],
  ['thousandth', 1000],
]);

/** Singular forms. */
export const DENOMINATOR_WORDS: ReadonlyMap<string, number> = new Map([
  ['half', 2],
  ['halve', 2],
  ['quarter', 4],
  ...[...ORDINAL_WORDS].filter(([, value]) => value > 2),
]);

export const MULTIPLIER_WORDS: ReadonlyMap<string, number> = new Map([
  ...indexWords('twice thrice', 2),
  ...indexWords('double triple quadruple', 2),
  ...indexWords('doubles triples quadruples', 2),
  ...indexWords('doubled tripled quadrupled', 2),
  ...indexWords('doubling tripling quadrupling', 2),
]);
