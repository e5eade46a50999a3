import { evaluateExpression, getStepSource, toNumber } from '../../engine';
import { getUnit } from '../../math/units';
import { formatAnswerResult, formatAnswerValue } from '../answer/formatAnswer';
import { formatQuantity } from '../answer/formatQuantity';
import { getConcept } from '../concepts/concepts';
import { OPERAND_ROLE_ID } from '../intents/definitions/expression';
import type { Quantity } from '../interpretation';
import { findMentionAt, nameMention } from '../labels/labelQuantity';
import { findMentions, type Mention } from '../labels/mentions';
import { isPlural } from '../labels/words';
import { explainSteps } from './explainSteps';
import type { AnswerTopic } from './explanationTopic';
import { findMethod } from './methods';
import type { NamedValue } from './resolveOperands';

/** The labels of these roles say nothing that the number itself does not. */
const ANONYMOUS_ROLES = ['value', 'factor', 'fraction', 'result'];
const MAX_DECIMAL_PLACES = 6;

/** Returns the paragraphs: the idea, the steps or the intermediate values, and the result. */
export function explainAnswer(topic: AnswerTopic): string[] {
  const { question, candidate, answer, formatOptions } = topic;
  const usedQuantities = candidate.quantities.filter(({ status }) => status !== 'unused');
  // The engine divides to read a fraction such as 3/4, which is no step to a reader.
  const steps = answer.steps.filter(
    (step) => !usedQuantities.some(({ value }) => value === getStepSource(step)),
  );
  const stepOptions = {
    ...formatOptions,
    precision: Math.min(formatOptions.precision, MAX_DECIMAL_PLACES),
  };
  const stepParagraphs = explainSteps(steps, nameQuantities(usedQuantities, question), stepOptions);

  return [
    describeMethod(topic),
    describeAssumptions(topic),
    ...(stepParagraphs.length > 0 ? stepParagraphs : [listDetails(topic)]),
    describeUnusedNumbers(topic),
    `${answer.caption}: **${formatAnswerResult(answer, formatOptions)}**`,
  ].filter((paragraph) => paragraph !== null);
}

function describeMethod({ candidate }: AnswerTopic): string | null {
  const hasTemperature = candidate.quantities.some(
    ({ unitId }) => unitId !== undefined && getUnit(unitId).category === 'temperature',
  );
  const isTemperatureConversion = candidate.intent === 'unit_convert' && hasTemperature;
  return isTemperatureConversion
    ? getConcept('temperature_scales').text
    : findMethod(candidate.intent);
}

/** A noun that several amounts share, such as "price", would not tell them apart. */
function nameQuantities(quantities: Quantity[], question: string): NamedValue[] {
  const mentions = findMentions(question);
  const namedValues = quantities.flatMap((quantity) => nameQuantity(quantity, mentions) ?? []);
  return namedValues.filter(
    ({ noun, isCount }) =>
      isCount || namedValues.filter((other) => other.noun === noun).length === 1,
  );
}

function nameQuantity(quantity: Quantity, mentions: Mention[]): NamedValue | null {
  const { value, role, kind, span } = quantity;
  const evaluation = evaluateExpression(String(value), { angleUnit: 'deg' });
  const mention = span && findMentionAt(mentions, span);
  const noun = findNoun(quantity, mention, mentions);
  // "Times as many" and "more pens than Ann" do not read as the object of a sentence.
  if (!evaluation.ok || value === 'Ans' || noun === null || /^times as many$| than /.test(noun))
    return null;

  const hasPluralHead = noun
    .split(/ (?:per|of|in) /)[0]
    .split(' ')
    .some(isPlural);
  const isCount = hasPluralHead && kind !== 'money' && kind !== 'percent' && !mention?.isMoney;
  return { value: toNumber(evaluation.value), noun, isCount, role };
}

function findNoun(
  { label, role, kind }: Quantity,
  mention: Mention | undefined,
  mentions: Mention[],
): string | null {
  if (kind === 'frequency') return 'periods in a year';
  if (role === OPERAND_ROLE_ID) return mention ? nameMention(mention, mentions) : null;
  if (role === 'quantity' || role === 'count') return mention?.isCount ? mention.noun : 'items';
  return ANONYMOUS_ROLES.includes(role ?? '') ? null : label.toLowerCase();
}

function describeAssumptions({ candidate, formatOptions }: AnswerTopic): string | null {
  const entries = candidate.quantities
    .filter(({ status }) => status === 'assumed')
    .map((quantity) => `${quantity.label}: ${formatQuantity(quantity, formatOptions)}`);
  return entries.length > 0
    ? ['Assumed, since your question does not say:', ...entries].join('\n')
    : null;
}

function listDetails({ answer, formatOptions }: AnswerTopic): string | null {
  const lines = answer.details.map(
    ({ label, value }) => `${label}: **${formatAnswerValue(value, formatOptions)}**`,
  );
  return lines.length > 0 ? lines.join('\n') : null;
}

/** Skips words such as "half", which the calculation may use in the form of a constant. */
function describeUnusedNumbers({ question, candidate }: AnswerTopic): string | null {
  const texts = candidate.quantities
    .flatMap(({ status, span }) =>
      status === 'unused' && span ? [question.slice(span.start, span.end)] : [],
    )
    .filter((text) => /\d/.test(text))
    .map((text) => `“${text}”`);
  if (texts.length === 0) return null;
  return `The question’s ${texts.join(' and ')} ${texts.length === 1 ? 'is' : 'are'} not needed for this.`;
}
