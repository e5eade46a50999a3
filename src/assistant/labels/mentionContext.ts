import { findParticiple } from './verbs';
import {
  createWordSet,
  isDeterminer,
  isNoun,
  joinWords,
  readNounPhrase,
  readNounPhraseBackward,
  toPossessive,
  type Word,
} from './words';

/** What a sentence says about one of its numbers, apart from what the number counts. */
export interface MentionContext {
  /** "left", "now" or "in total". */
  state: string | null;
  /** "eaten", "at first" or "that flew away". */
  action: string | null;
  /** "Fred’s" or "my". */
  owner: string | null;
  /** "on Monday" or "to Sara". */
  circumstance: string | null;
}

/** The action of "has", "holds" and "there are". */
export const POSSESSION = 'at first';

const SENTENCE_ENDS = createWordSet('. ? ! ;');
const CLAUSE_ENDS = createWordSet('. ? ! ; , and but while then how what if so');
const PREPOSITIONS = createWordSet(
  'on in at to from for during with without before after last this next',
);
const TIME_WORDS = createWordSet('yesterday today tomorrow tonight');
const PARTICLES = createWordSet('away off on in out home yes no');
const PASSIVE_AUXILIARIES = createWordSet('is are was were');
const POSSESSION_VERBS = createWordSet('had owned held contained started begun');
const OWNERS = new Map(Object.entries({ i: 'my', we: 'our', you: 'your' }));
const STATES = new Map(
  Object.entries({
    left: 'left',
    remain: 'left',
    remaining: 'left',
    now: 'now',
    total: 'in total',
    altogether: 'in total',
    together: 'in total',
    all: 'in total',
  }),
);

/** numberIndex is the number's word, and endIndex is the first word after its noun phrase. */
export function readMentionContext(
  words: Word[],
  numberIndex: number,
  endIndex: number,
): MentionContext {
  const wordsBefore = takeUntil(words.slice(0, numberIndex).reverse(), SENTENCE_ENDS).reverse();
  const clauseBefore = takeUntil([...wordsBefore].reverse(), CLAUSE_ENDS).reverse();
  const clauseAfter = takeUntil(words.slice(endIndex), CLAUSE_ENDS);
  const verbIndex = wordsBefore.map(isMainVerb).lastIndexOf(true);
  const predicate =
    verbIndex < wordsBefore.length - clauseBefore.length ? readPredicate(clauseAfter) : null;
  // Before a number, "left" is a verb: "the bus left with 28 riders".
  const stateWord = [
    ...clauseAfter.slice(0, 2),
    ...clauseBefore.filter(({ text }) => text !== 'left'),
  ].find(({ text }) => STATES.has(text));

  return {
    state: stateWord && predicate !== 'that left' ? (STATES.get(stateWord.text) ?? null) : null,
    action: predicate ?? describeVerb(wordsBefore, verbIndex),
    owner: findOwner(wordsBefore, verbIndex),
    circumstance: findCircumstance(clauseAfter) ?? findCircumstance(clauseBefore),
  };
}

function takeUntil(words: Word[], terminators: ReadonlySet<string>): Word[] {
  const endIndex = words.findIndex(({ text }) => terminators.has(text));
  return endIndex < 0 ? words : words.slice(0, endIndex);
}

function isMainVerb(word: Word, index: number, words: Word[]): boolean {
  const previousWord: Word | undefined = words[index - 1];
  const isObject = previousWord?.wordClass === 'number' || isDeterminer(previousWord);
  return (
    (word.wordClass === 'verb' && !isObject) ||
    (previousWord?.text === 'there' && PASSIVE_AUXILIARIES.has(word.text))
  );
}

/** Describes a number that is its clause's subject: "3 were broken", "4 flew away". */
function readPredicate([first, second, third]: (Word | undefined)[]): string | null {
  if (!first) return null;
  if (PASSIVE_AUXILIARIES.has(first.text)) {
    if (second?.wordClass === 'verb') return second.text;
    return second?.wordClass === 'content' ? `that ${first.text} ${second.text}` : null;
  }
  const hasObject =
    second?.wordClass === 'number' ||
    ['had', 'cost', 'needed'].includes(findParticiple(first.text) ?? '');
  if (hasObject || (first.wordClass !== 'verb' && first.text !== 'left')) return null;
  const hasComplement =
    second &&
    ((PARTICLES.has(second.text) && third === undefined) || second.wordClass === 'content');
  return `that ${first.text}${hasComplement ? ` ${second.text}` : ''}`;
}

function describeVerb(words: Word[], verbIndex: number): string | null {
  if (verbIndex < 0) return null;
  const participle = findParticiple(words[verbIndex].text);
  if (participle === null || POSSESSION_VERBS.has(participle)) return POSSESSION;
  if (participle === 'gotten') return 'received';
  const particle = words[verbIndex + 1]?.text;
  return ['away', 'out'].includes(particle) ? `${participle} ${particle}` : participle;
}

function findOwner(words: Word[], verbIndex: number): string | null {
  const isAdverb = (word: Word): boolean =>
    ['also', 'now', 'only', 'still', 'has', 'have'].includes(word.text);
  const subjectWords = words.slice(0, Math.max(verbIndex, 0)).filter((word) => !isAdverb(word));
  const subject = joinWords(readNounPhraseBackward(subjectWords, subjectWords.length - 1));
  return subject
    ? toPossessive(subject)
    : (OWNERS.get(subjectWords[subjectWords.length - 1]?.text) ?? null);
}

function findCircumstance(clause: Word[]): string | null {
  for (const [index, { text }] of clause.entries()) {
    if (TIME_WORDS.has(text)) return text;
    if (!PREPOSITIONS.has(text)) continue;
    const nounIndex = isDeterminer(clause[index + 1]) ? index + 2 : index + 1;
    if (!isNoun(clause[nounIndex])) continue;
    return joinWords([...clause.slice(index, nounIndex), ...readNounPhrase(clause, nounIndex)]);
  }
  return null;
}
