import { DEFAULT_FORMAT_OPTIONS } from '../../engine';
import type { ToolId } from '../../tool-catalog';
import { describeCandidate } from '../answer/describeCandidate';
import { formatQuantity } from '../answer/formatQuantity';
import type { Candidate, Quantity } from '../interpretation';
import { DEFAULT_ANSWER_LABEL } from './labelAnswer';
import { listCalculationLabels } from './labelCalculation';
import { selectFittingLabel } from './labelLength';
import type { LabelSubject } from './labelSubject';
import { findMentionAt } from './labelQuantity';
import { findMentions, GENERIC_NOUN, type Mention } from './mentions';
import { capitalize, isPlural } from './words';

/** What a tool's result is about, where its summary does not say so already. */
const TOOL_TOPICS: Partial<Record<ToolId, string>> = {
  'unit-converter': 'Convert',
  'tip-split': 'Bill of',
  loan: 'Loan of',
  savings: 'Savings:',
  'equation-solver': 'Solve',
  graph: 'Graph of',
  programmer: 'Bits:',
  fractions: 'Fractions:',
};
const MAX_LISTED_VALUE_COUNT = 3;
/** Shorter words are abbreviations, such as "ct". */
const MIN_TOPIC_LENGTH = 3;

/** Returns a label of at most MAX_LABEL_LENGTH characters for a history entry. */
export function composeLabel(subject: LabelSubject): string {
  return capitalize(selectFittingLabel(listLabels(subject)));
}

/** Returns labels from the most specific to the shortest. */
function listLabels(subject: LabelSubject): string[] {
  switch (subject.kind) {
    case 'calc':
      return listCalculationLabels(subject.source, subject.formatOptions);
    case 'ai':
      return subject.candidate
        ? listAnswerLabels(subject.question, subject.candidate, subject.caption)
        : [subject.question.replace(/\s+/g, ' ').trim()];
    case 'tool':
      return listToolLabels(subject.toolId, subject.summary);
  }
}

function listToolLabels(toolId: ToolId, summary: string): string[] {
  const label = `${TOOL_TOPICS[toolId] ?? ''} ${summary}`.trim();
  const withoutLastClause = label.replace(/^(.*)( for | in |, |; ).*$/, '$1');
  return [label, withoutLastClause, label];
}

function listAnswerLabels(question: string, candidate: Candidate, caption: string): string[] {
  const quantities = candidate.quantities.filter(({ status }) => status === undefined);
  const allMentions = findMentions(question);
  const findMentionsOf = (selected: Quantity[]): Mention[] =>
    selected
      .flatMap(({ span }) => (span && findMentionAt(allMentions, span)) ?? [])
      .filter(({ noun }) => noun !== null && !noun.startsWith(GENERIC_NOUN));

  if (candidate.intent === 'word_arithmetic') {
    return listWordProblemLabels(question, candidate, caption, findMentionsOf(quantities));
  }
  // The first amount is what the question is about, and later ones are fees and extras.
  const mainAmounts = quantities.filter(({ kind }) => kind !== 'percent').slice(0, 1);
  return listIntentLabels(
    candidate,
    quantities,
    findMentionsOf(mainAmounts.filter(({ kind }) => kind === 'money')),
  );
}

/** Joins what was asked to what it was asked about: "Change for 4 notebooks". */
function listWordProblemLabels(
  question: string,
  candidate: Candidate,
  caption: string,
  mentions: Mention[],
): string[] {
  const hasCaption = caption !== DEFAULT_ANSWER_LABEL;
  if (mentions.length === 0) {
    const labels = listCalculationLabels(candidate.expression ?? '', DEFAULT_FORMAT_OPTIONS);
    return hasCaption ? [`${caption}: ${labels[0]}`, ...labels] : labels;
  }

  const others = mentions.filter(
    ({ noun }) => !caption.toLowerCase().includes(noun?.split(/ (?:per|of) /)[0] ?? ''),
  );
  const count = others.find(
    ({ isCount, noun }) => isCount && noun?.split(' ').some(isPlural) && !noun.includes(' per '),
  );
  const subject = count
    ? `${question.slice(count.start, count.end).toLowerCase()} ${count.noun}`
    : [...new Set(others.map(({ noun }) => noun))].slice(0, 2).join(' and ');
  if (!hasCaption) return [subject];
  if (subject === '')
    return [
      isPlural(caption) && !caption.includes(' ') ? `number of ${caption.toLowerCase()}` : caption,
    ];
  return [count ? `${caption} for ${subject}` : `${caption}: ${subject}`, caption];
}

/** Joins the intent's title to what the money is for ("Jacket"), or else to the values. */
function listIntentLabels(
  candidate: Candidate,
  quantities: Quantity[],
  moneyMentions: Mention[],
): string[] {
  const { title } = describeCandidate(candidate);
  const values = quantities.map((quantity) => formatQuantity(quantity, DEFAULT_FORMAT_OPTIONS));
  if (candidate.intent === 'unit_convert' && values.length > 1) {
    return [
      `${values.slice(0, -1).join(' ')} to ${values[values.length - 1].toLowerCase()}`,
      title,
    ];
  }

  const cardText = [title, ...quantities.map(({ label }) => label)].join(' ').toLowerCase();
  const topics = moneyMentions
    .map(({ noun }) => noun?.replace(/^price of /, '') ?? '')
    .filter(
      (noun) =>
        !noun.includes(' per ') &&
        !noun.split(' ').some((word) => word.length < MIN_TOPIC_LENGTH || cardText.includes(word)),
    );
  const isList =
    values.length > MAX_LISTED_VALUE_COUNT &&
    new Set(quantities.map(({ role }) => role)).size === 1;
  const firstValues = values.slice(0, MAX_LISTED_VALUE_COUNT);
  const valueLists = isList
    ? [`${values.length} values`]
    : firstValues.map((_, index) => firstValues.slice(0, firstValues.length - index).join(', '));
  return [
    ...topics.map((topic) => `${topic}: ${title.toLowerCase()}`),
    ...valueLists.map((list) => `${title}${title.endsWith('?') ? '' : ':'} ${list}`),
    title,
  ];
}
