import { evaluateExpression, toNumber } from '../../engine';
import { formatAnswerResult, formatAnswerValue } from '../answer/formatAnswer';
import { formatQuantity } from '../answer/formatQuantity';
import { OPERAND_ROLE_ID } from '../intents/definitions/expression';
import type { Quantity } from '../interpretation';
import { findMentionAt, nameMention } from '../labels/labelQuantity';
import { findMentions, type Mention } from '../labels/mentions';
import { explainSteps, type NamedValue } from './explainSteps';
import type { AnswerTopic } from './explanationTopic';
import { findMethod } from './methods';

/** The labels of these roles say nothing that the number itself does not. */
const ANONYMOUS_ROLES = ['value', 'factor', 'fraction', 'result'];

/** Returns the paragraphs: the idea, the steps or the intermediate values, and the result. */
export function explainAnswer(topic: AnswerTopic): string[] {
  const { question, candidate, answer, formatOptions } = topic;
  const mentions = findMentions(question);
  const namedValues = candidate.quantities
    .filter(({ status }) => status !== 'unused')
    .flatMap((quantity) => nameQuantity(quantity, mentions) ?? []);
  const stepParagraphs = explainSteps(answer.steps, namedValues, formatOptions);

  return [
    findMethod(candidate.intent),
    describeAssumptions(topic),
    ...(stepParagraphs.length > 0 ? stepParagraphs : [listDetails(topic)]),
    describeUnusedNumbers(topic),
    `${answer.caption}: **${formatAnswerResult(answer, formatOptions)}**`,
  ].filter((paragraph) => paragraph !== null);
}

function nameQuantity(
  { value, label, role, span }: Quantity,
  mentions: Mention[],
): NamedValue | null {
  const evaluation = evaluateExpression(String(value), { angleUnit: 'deg' });
  if (!evaluation.ok || value === 'Ans' || ANONYMOUS_ROLES.includes(role ?? '')) return null;

  const mention = span && findMentionAt(mentions, span);
  let noun: string | null = label.toLowerCase();
  if (role === OPERAND_ROLE_ID) noun = mention ? nameMention(mention, mentions) : null;
  if (role === 'quantity' || role === 'count') noun = mention?.isCount ? mention.noun : 'items';
  // Labels such as "Times as many" and "More pens than Ann" do not read as a sentence's object.
  const isComparison = noun !== null && /^times as many$| than /.test(noun);
  return noun === null || isComparison ? null : { value: toNumber(evaluation.value), noun, role };
}

function describeAssumptions({ candidate, formatOptions }: AnswerTopic): string | null {
  const entries = candidate.quantities
    .filter(({ status }) => status === 'assumed')
    .map(
      (quantity) => `${quantity.label.toLowerCase()} (${formatQuantity(quantity, formatOptions)})`,
    );
  return entries.length > 0
    ? `Your question does not give it, so this assumes the ${entries.join(' and the ')}.`
    : null;
}

function listDetails({ answer, formatOptions }: AnswerTopic): string | null {
  const lines = answer.details.map(
    ({ label, value }) => `${label}: **${formatAnswerValue(value, formatOptions)}**`,
  );
  return lines.length > 0 ? lines.join('\n') : null;
}

function describeUnusedNumbers({ question, candidate }: AnswerTopic): string | null {
  const texts = candidate.quantities.flatMap(({ status, span }) =>
    status === 'unused' && span ? [question.slice(span.start, span.end)] : [],
  );
  if (texts.length === 0) return null;
  return `The ${texts.join(' and the ')} in the question ${texts.length === 1 ? 'is' : 'are'} not needed for this.`;
}
