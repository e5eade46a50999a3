/**
 * A story is a world state, the sentences that can describe it, and the questions that can be
 * asked about it. The variables that a rendering happens to state are its givens, and the answer's
 * formula is derived from them, so one story yields forward, inverse and multi-step problems, and
 * every stated variable that the formula omits is an irrelevant number.
 *
 * Template syntax:
 *   (a|b)  [a|b]   one option; one option or nothing
 *   <rule x y>     a shared phrase from vocabulary/, with x and y substituted for #1 and #2
 *   {total}        a variable; ${total} is money; {total?} may also render as "some"
 *   {item} {items} a word from the list `item`; {item2} is a different word from the same list
 *   {A} {A.him} {A.s} {A.his}   a person as subject, object, possessive, possessive pronoun
 *   ^give ^^give   a verb in the story's tense; its past participle
 */
export interface Story {
  id: string;
  /** Relative sampling frequency. Defaults to 1. */
  weight?: number;
  /** In dependency order: a distribution name, a range (`2..9`, `1..5/0.25`) or `=formula`. */
  variables: Record<string, string>;
  /** Identities (`final = start + net`) that the formulas in `variables` imply but do not state. */
  identities?: string[];
  /** Variables that count as 0 when a rendering omits them. Each occurs as `+name` or `-name`. */
  optionalTerms?: string[];
  words?: WordLists;
  /** A fact that stays first when the others are shuffled. */
  introduction?: string;
  /** Sentences without final punctuation. One that would state the answer is omitted. */
  facts: string[];
  /** Whether the facts read correctly in any order. */
  isUnordered?: boolean;
  /** Whether variables and answers may be negative. */
  isSigned?: boolean;
  /** Sentences whose numbers ({x}, {y}) no question needs. */
  distractors?: string;
  /** Formula to question template. The first is sampled twice as often as the others. */
  questions: Record<string, string>;
}

/** List name to comma-separated words. The list `group member` holds pairs: `box/pencil`. */
export type WordLists = Record<string, string>;
