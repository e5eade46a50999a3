import type { Span } from '../interpretation';
import { truncateLabel } from './labelLength';
import { POSSESSION, type MentionContext } from './mentionContext';
import { findMentions, GENERIC_NOUN, type Mention } from './mentions';
import { capitalize, createWordSet } from './words';

/** In order of preference, among those that tell a number apart from the most others. */
const CONTEXT_KEYS: (keyof MentionContext)[] = ['state', 'action', 'owner', 'circumstance'];

/** For bare arithmetic. A pattern matches the nearby words, with # for the number. */
const OPERAND_LABELS: [RegExp, string][] = [
  [/(power( of)?|\^|raised to|to the) #/, 'Exponent'],
  [/base #/, 'Base'],
  [/# (root)/, 'Root'],
  [/# (decimal|decimals|places|dp)/, 'Decimal places'],
  [/(sin|sine|cos|cosine|tan|tangent)( of)? #/, 'Angle'],
  [/(root|sqrt|√)( of)? #/, 'Number under the root'],
  [/# (squared|cubed|to the|raised|\^)|(square|cube)( of)? #/, 'Base'],
  [/choose #/, 'Number chosen'],
  [/# choose/, 'Number to choose from'],
  [/(divided?( \S+)? by|over|[/÷]|mod|modulo|between) #|# (into|go into|goes into)/, 'Divisor'],
  [/(times|multipl\w+( \S+)? (by|with)|[x×*]) #/, 'Multiplier'],
  [/(minus|subtract|take away|less|deduct|[-−]) #|# less than/, 'Number subtracted'],
  [/(plus|add|\+) #|# more than/, 'Number added'],
  [/(equals|gives|get|makes|=|number is) #/, 'Result'],
  [/# of/, 'Share'],
  [/(sum|total) of \S+ and #/, 'Number added'],
  [/product of \S+ and #/, 'Multiplier'],
  [/(and|,) #/, 'Other number'],
];
/** Matches "more apples than Ann" and "years older than the dog". */
const COMPARISON_PATTERN =
  /^(?:\w+ )?(?:more|less|(?!per)\w+er)\b[^,.?]* than (?:(?:the|a|his|her|my|on|in|it|last) )?\w+/;
const DIFFERENCE_WORDS = createWordSet(
  'fewer less older younger longer shorter taller heavier lighter cheaper',
);
const AMOUNT_ACTIONS = createWordSet(
  'spent paid earned saved owed deposited withdrawn charged given received raised split scored lost won',
);
const DEFAULT_LABEL = 'Starting number';

/** Names the number at span in the question's own words: "Red apples", "Cookies eaten", "Rent". */
export function labelQuantity(question: string, span: Span): string {
  const mentions = findMentions(question);
  const mention = findMentionAt(mentions, span);
  if (!mention) return 'Amount';
  return truncateLabel(capitalize(nameMention(mention, mentions) ?? labelOperand(mention)));
}

export function findMentionAt(mentions: Mention[], span: Span): Mention | undefined {
  return mentions.find(({ start, end }) => start < span.end && span.start < end);
}

/** Returns a noun phrase that tells mention apart from the others, or null when it has no noun. */
export function nameMention(mention: Mention, mentions: Mention[]): string | null {
  const { noun, nextWords } = mention;
  if (nextWords[0] === 'times' && ['as', 'more'].includes(nextWords[1])) return 'times as many';
  if (nextWords[0] === 'as' && ['many', 'much'].includes(nextWords[1])) return 'times as many';
  if (noun === null) return null;
  const comparison = COMPARISON_PATTERN.exec(nextWords.join(' '));
  if (comparison) return comparison[0].replace(/^(dollars|cents) /, '');
  if (nextWords.slice(0, 2).some((word) => DIFFERENCE_WORDS.has(word))) return 'difference';

  const rivals = mentions.filter((other) => other !== mention && other.noun === noun);
  const context = selectContext(mention, rivals);
  const countDistinctions = (key: keyof MentionContext): number => {
    if (context[key] === null) return 0;
    if (rivals.length === 0) return noun === GENERIC_NOUN ? 1 : 0;
    return rivals.filter((other) => other.context[key] !== context[key]).length;
  };
  const bestKey = CONTEXT_KEYS.reduce((best, key) =>
    countDistinctions(key) > countDistinctions(best) ? key : best,
  );
  if (countDistinctions(bestKey) === 0) return noun;
  return bestKey === 'owner' ? `${context.owner} ${noun}` : `${noun} ${context[bestKey]}`;
}

/** Drops the parts of a mention's context that would mislead in its label. */
function selectContext({ noun, context, start }: Mention, rivals: Mention[]): MentionContext {
  const { action, owner } = context;
  const isChange = (other: Mention): boolean =>
    other.context.action !== null &&
    !/^(at first|needed|that (are|were|is|was))/.test(other.context.action);
  const isStartingValue =
    rivals.every((other) => other.start > start) &&
    (noun === GENERIC_NOUN || rivals.some(isChange));
  const isApt =
    action === POSSESSION
      ? isStartingValue
      : noun !== GENERIC_NOUN || AMOUNT_ACTIONS.has(action ?? '');
  return {
    ...context,
    action: isApt ? action : null,
    owner: noun !== null && owner?.startsWith(noun) ? null : owner,
  };
}

function labelOperand({ previousWords, nextWords }: Mention): string {
  const nearbyText = [...previousWords, '#', ...nextWords].join(' ').toLowerCase();
  return OPERAND_LABELS.find(([pattern]) => pattern.test(nearbyText))?.[1] ?? DEFAULT_LABEL;
}
