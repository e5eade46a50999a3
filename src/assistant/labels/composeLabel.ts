import { DEFAULT_FORMAT_OPTIONS } from '../../engine';
import type { ToolId } from '../../tool-catalog';
import { describeCandidate } from '../answer/describeCandidate';
import { formatQuantity } from '../answer/formatQuantity';
import type { Candidate } from '../interpretation';
import { DEFAULT_ANSWER_LABEL } from './labelAnswer';
import { listCalculationLabels } from './labelCalculation';
import { selectFittingLabel } from './labelLength';
import type { LabelSubject } from './labelSubject';
import { findMentionAt } from './labelQuantity';
import { findMentions, GENERIC_NOUN } from './mentions';
import { capitalize } from './words';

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
const MAX_LISTED_VALUE_COUNT = 4;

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
  const { title } = describeCandidate(candidate);
  const quantities = candidate.quantities.filter(({ status }) => status === undefined);
  const mentions = findMentions(question);
  const usedMentions = quantities.flatMap(
    ({ span }) => (span && findMentionAt(mentions, span)) ?? [],
  );

  if (candidate.intent === 'word_arithmetic') {
    const count = usedMentions.find(({ isCount }) => isCount);
    const nouns = usedMentions.flatMap(({ noun }) =>
      noun === null || noun.startsWith(GENERIC_NOUN) ? [] : [noun],
    );
    if (nouns.length === 0) {
      const labels = listCalculationLabels(candidate.expression ?? '', DEFAULT_FORMAT_OPTIONS);
      return caption === DEFAULT_ANSWER_LABEL ? labels : [`${caption}: ${labels[0]}`, ...labels];
    }
    const subject = count
      ? `${question.slice(count.start, count.end)} ${count.noun}`
      : nouns.slice(0, 2).join(' and ');
    if (caption === DEFAULT_ANSWER_LABEL) return [subject, nouns[0]];
    const hasSubject = nouns.some((noun) => caption.toLowerCase().includes(noun.split(' per ')[0]));
    return hasSubject
      ? [caption]
      : [`${caption} for ${subject}`, `${caption}: ${nouns[0]}`, caption];
  }

  // A noun that no label on the card repeats is what the question is about: "jacket", "dinner".
  const cardText = [title, ...quantities.flatMap(({ label, unit }) => [label, unit])]
    .join(' ')
    .toLowerCase();
  const topic = usedMentions.find(
    ({ noun, isCount }) =>
      noun &&
      !isCount &&
      !noun.startsWith(GENERIC_NOUN) &&
      !noun.split(' ').some((word) => cardText.includes(word)),
  )?.noun;
  const values = quantities.map((quantity) => formatQuantity(quantity, DEFAULT_FORMAT_OPTIONS));
  if (candidate.intent === 'unit_convert' && values.length > 1) {
    return [
      `${values.slice(0, -1).join(' ')} in ${values[values.length - 1].toLowerCase()}`,
      title,
    ];
  }
  const valueLists =
    values.length > MAX_LISTED_VALUE_COUNT
      ? [`${values.length} values`]
      : values.map((_, index) => values.slice(0, values.length - index).join(', '));
  return [
    ...(topic ? [`${topic}: ${title.toLowerCase()}`] : []),
    ...valueLists.map((list) => `${title}: ${list}`),
    title,
  ];
}
