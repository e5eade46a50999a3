import { truncateLabel } from './labelLength';
import { findMentions } from './mentions';
import { spellOutUnit } from './nounReaders';
import { findParticiple } from './verbs';
import { capitalize, joinWords, readNounPhrase, splitWords } from './words';

export const DEFAULT_ANSWER_LABEL = 'Answer';

/** In order of preference: "find" is only a verb of the story when "how many" is there too. */
const REQUEST_PATTERNS = [
  /\bhow (many|much|far|long|fast|old|tall|heavy)\b/g,
  /\b(whats?|find|calculate)\b/g,
];

/** A pattern matches the request, and $1 is its first group. */
const AMOUNT_LABELS: [RegExp, string][] = [
  [/\bchange\b(?! in)|\bget back\b/, 'Change'],
  [/^how far/, 'Distance'],
  [/^how fast/, 'Speed'],
  [/^how old/, 'Age'],
  [/^how tall/, 'Height'],
  [/^how heavy/, 'Weight'],
  [/^how long (is|was|are|were) (each|one|the|a) (?!trip|drive|flight)/, 'Length'],
  [/^how long/, 'Time'],
  [/^how much more\b.*\bneed/, 'Still needed'],
  [
    /^how much (more|less|(tall|short|long|heavi|light|cheap|bigg|small|old|young|fast|high|farth|furth)er)\b|\bdifference\b/,
    'Difference',
  ],
  [/\b(left|remains?|remaining)\b/, 'Left over'],
  [/\b(price|cost) per (\w+)/, '$1 per $2'],
  [/\b(?:per|a|an|each) (hour|day|week|month|year|person)\b/, 'Per $1'],
  [/\bper (\w+)/, 'Per $1'],
  [/^(how|what|find).*\beach\b/, 'Each'],
  [/\b(average \w+)/, '$1'],
  [
    /\b(profit|balance|remainder|percentage|percent|fraction|speed|distance|sum|product|average)\b/,
    '$1',
  ],
  [/^how much (?:money )?(do|did|will|would|can)\w* .*\b(earn|make)\b|\bpaycheck\b/, 'Earnings'],
  [/\bweigh\b/, 'Weight'],
  [/\bmpg\b/, 'Miles per gallon'],
  [/\bprice\b/, 'Price'],
  [/\b(my|the) pay\b/, 'Pay'],
  [/\b(cost|spend|spent|pay|owe|bill)\b/, 'Cost'],
  [/\b(total|in all|altogether|together|combined)\b/, 'Total'],
];

/** A pattern matches what follows "how many", and # is the counted noun. */
const COUNT_LABELS: [RegExp, string][] = [
  [/^(more|fewer|less)\b.* than (?:(?:the|on|in|did|does) )?(\w+s)\b/, '$1 # than $2'],
  [/\bthan\b/, 'Difference in #'],
  [/^more\b(.*\b(need|needed|must|have to|to go)\b|( \w+)?$)/, 'More # needed'],
  [/^(more|fewer|less)\b/, 'Difference in #'],
  [/\b(at first|(begin|start) with|originally|initially)\b/, '# at first'],
  [/\b(left|remain|remaining|still)\b/, '# left'],
  [
    /\b(?:per|in each|on each|for each|does each|did each|will each) (?!one|get|have)(\w+)/,
    '# per $1',
  ],
  [/\beach\b/, '# each'],
  [/\b(need|needed)\b/, '# needed'],
  [/\b(total|in all|altogether|together|combined)\b/, 'Total #'],
  [/\bnow\b/, '# now'],
];

/** Names what a word problem asks for: "Change", "Apples left". */
export function labelAnswer(question: string): string {
  const request = findRequest(question.toLowerCase());
  const label = request.startsWith('how many ')
    ? labelCount(request.slice('how many '.length), question)
    : (applyFirstRule(AMOUNT_LABELS, request) ?? labelAskedNoun(request));
  return truncateLabel(capitalize(label ?? DEFAULT_ANSWER_LABEL));
}

/** Returns the last clause that asks something, or else a last clause that states no number. */
function findRequest(question: string): string {
  const start = REQUEST_PATTERNS.map(
    (pattern) => [...question.matchAll(pattern)].pop()?.index,
  ).find((index) => index !== undefined);
  if (start !== undefined) return question.slice(start).split(/[?!]|\. | if /)[0];
  const lastClause =
    question
      .replace(/[?.!\s]+$/, '')
      .split(/[.,] /)
      .pop() ?? '';
  return /\d/.test(lastClause) ? '' : lastClause;
}

function applyFirstRule(rules: [RegExp, string][], text: string): string | null {
  for (const [pattern, label] of rules) {
    const match = pattern.exec(text);
    if (match) return label.replace(/\$(\d)/g, (_, groupNumber) => match[Number(groupNumber)]);
  }
  return null;
}

function labelCount(text: string, question: string): string | null {
  const words = splitWords(text.replace(/^(more|fewer|less|total) /, ''));
  const phrase = readNounPhrase(words, 0);
  const noun = spellOutUnit(joinWords(phrase)) || findOnlyCountedNoun(question);
  const label = applyFirstRule(COUNT_LABELS, text);
  if (noun === null) return label?.replace(/ in #| #|# /, '') ?? null;
  if (label) return label.replace('#', noun);

  const verb = words
    .slice(phrase.length)
    .filter(({ wordClass }) => wordClass === 'verb')
    .pop();
  const isPastAction =
    verb && /\b(did|were)\b/.test(text) && !['have', 'take', 'get'].includes(verb.text);
  return isPastAction ? `${noun} ${findParticiple(verb.text)}` : noun;
}

function findOnlyCountedNoun(question: string): string | null {
  const nouns = new Set(
    findMentions(question)
      .filter(({ isCount }) => isCount)
      .map(({ noun }) => noun),
  );
  return nouns.size === 1 ? [...nouns][0] : null;
}

/** Reads "flour" from "how much flour", and "population" from "what is the population". */
function labelAskedNoun(request: string): string | null {
  const match =
    /^how much (.*)/.exec(request) ??
    /^(?:what(?:['’]?s| is| was)|find) (?:the|my|his|her|its) (\D*)$/.exec(request);
  // The article makes a word such as "paint" a noun.
  return match && (joinWords(readNounPhrase(splitWords(`the ${match[1]}`), 1)) || null);
}
