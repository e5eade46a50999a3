import { computeAnswer } from '../../src/assistant/answer/computeAnswer';
import { getIntent, INTENT_IDS } from '../../src/assistant/intents/registry';
import { buildLabelledCandidate, QUESTION_CONTEXT } from '../../test/annotatedQuestion';
import { loadTemplates } from '../generator/template/loadTemplates';
import { createSeededRandom } from '../generator/template/random';
import { renderTemplate } from '../generator/template/renderTemplate';

const EXAMPLES_PER_TEMPLATE = 3;
const context = { ...QUESTION_CONTEXT, ans: '120' };
const random = createSeededRandom(1);
const examples = loadTemplates(__dirname).flatMap((template) =>
  Array.from({ length: EXAMPLES_PER_TEMPLATE }, () => renderTemplate(template, random)),
);

async function isAnswerable({ intent, question, roles }) {
  const candidate = buildLabelledCandidate(intent, question, roles, { context });
  return candidate !== null && (await computeAnswer(candidate, context)).ok;
}

describe('training templates', () => {
  it('cover exactly the registered intents', () => {
    expect(new Set(examples.map(({ intent }) => intent))).toEqual(new Set(INTENT_IDS));
  });

  it('annotate only roles that their intent declares', () => {
    const invalidExamples = examples.filter(({ intent, roles }) =>
      roles.some(({ role }) => !getIntent(intent).roles.some(({ id }) => id === role)),
    );

    expect(invalidExamples).toEqual([]);
  });

  it('have an expression exactly when their intent uses one', () => {
    const invalidExamples = examples.filter(
      ({ intent, expression }) =>
        Boolean(getIntent(intent).usesExpression) !== (expression !== null),
    );

    expect(invalidExamples).toEqual([]);
  });

  // The others omit a value on purpose, or sample values that have no answer.
  it('are answerable from their annotations in at least 90% of examples', async () => {
    const calculatedExamples = examples.filter(
      ({ intent, expression }) => expression === null && getIntent(intent).calculate,
    );

    const outcomes = await Promise.all(calculatedExamples.map(isAnswerable));

    expect(outcomes.filter(Boolean).length / outcomes.length).toBeGreaterThan(0.9);
  }, 60_000);
});
