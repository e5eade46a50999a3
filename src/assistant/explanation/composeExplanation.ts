import {
  DEFAULT_FORMAT_OPTIONS,
  formatExpression,
  type FormatOptions,
  type Step,
} from '../../engine';
import { getConcept } from '../concepts/concepts';
import { explainAnswer } from './explainAnswer';
import { explainSteps } from './explainSteps';
import type { ExplanationTopic } from './explanationTopic';

const PRECEDENCE_GROUPS: Partial<Record<Step['operation'], string>> = {
  add: 'sum',
  subtract: 'sum',
  multiply: 'product',
  divide: 'product',
  modulo: 'product',
  power: 'power',
};

/** Returns paragraphs separated by a blank line, with each equation between ** markers. */
export function composeExplanation(topic: ExplanationTopic): string {
  switch (topic.kind) {
    case 'answer':
      return explainAnswer(topic).join('\n\n');
    case 'calculation':
      return explainCalculation(topic.steps, topic.formatOptions).join('\n\n');
    case 'concept':
      return explainConcept(topic.conceptId).join('\n\n');
  }
}

function explainCalculation(steps: Step[], options: FormatOptions): string[] {
  const stepParagraphs = explainSteps(steps, [], options);
  if (stepParagraphs.length === 0)
    return ['This is a single value, so there is nothing to work out.'];

  const groups = new Set(steps.flatMap(({ operation }) => PRECEDENCE_GROUPS[operation] ?? []));
  const rules = [];
  if (steps.slice(0, -1).some(({ isParenthesized }) => isParenthesized))
    rules.push('Parentheses are worked out first.');
  if (groups.has('power') && groups.size > 1)
    rules.push('Powers come before the other operations.');
  if (groups.has('product') && groups.has('sum'))
    rules.push('Multiplying and dividing come before adding and subtracting.');
  if (steps.some(({ operation }) => operation.endsWith('_percent')))
    rules.push('A percent after + or − is a share of everything before it.');
  return rules.length > 0 ? [rules.join(' '), ...stepParagraphs] : stepParagraphs;
}

/** The library's prose writes numbers in the default format, so its examples do too. */
function explainConcept(conceptId: string): string[] {
  const { text, example } = getConcept(conceptId);
  const isRounded = example.result.startsWith('≈');
  const [expression, result] = [example.expression, example.result.replace('≈', '')].map((source) =>
    formatExpression(source, DEFAULT_FORMAT_OPTIONS),
  );
  return [
    text,
    `Example: ${example.problem}\n**${expression} ${isRounded ? '≈' : '='} ${result}**`,
  ];
}
