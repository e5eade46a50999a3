import { statSync } from 'node:fs';

import vocabulary from '../../assets/model/vocabulary.json';
import { computeValues, runAskCase } from '../../scripts/assistant/askCase';
import {
  createNodeAssistant,
  EVALUATION_CONTEXT,
} from '../../scripts/assistant/createNodeAssistant';
import { readCases } from '../../test/readCases';
import { MAX_QUESTION_LENGTH } from './assistant';
import { CONCEPT_IDS } from './concepts/concepts';
import { INTENT_IDS } from './intents/registry';

// test/jest/modelEnvironment.js loads the real runtime outside the sandbox.
jest.mock('onnxruntime-web', () => globalThis.onnxRuntime);

const assistant = createNodeAssistant();

function interpret(question, overrides = {}) {
  return assistant.interpret(question, { ...EVALUATION_CONTEXT, ...overrides });
}

async function getAnswerValues(question, overrides = {}) {
  return computeValues(await interpret(question, overrides), {
    ...EVALUATION_CONTEXT,
    ...overrides,
  });
}

describe('the bundled files', () => {
  it('have a label for every intent', () => {
    expect(vocabulary.intents).toEqual(expect.arrayContaining(INTENT_IDS));
  });

  it('have a label for every concept', () => {
    expect(vocabulary.concepts).toEqual(expect.arrayContaining(CONCEPT_IDS));
  });

  it('total at most 12 MB', () => {
    const byteCount =
      statSync('assets/model/assistant.onnx').size + statSync('assets/model/vocabulary.json').size;

    expect(byteCount).toBeLessThanOrEqual(12_000_000);
  });
});

describe('accuracy', () => {
  it.each([
    ['ask-everyday', 0.96],
    ['ask-fresh-3', 0.93],
    ['ask-fresh-stories-3', 0.85],
  ])('on %s is at least %d', async (name, minAccuracy) => {
    const cases = readCases(name);
    let correctCount = 0;

    for (const askCase of cases)
      correctCount += Number((await runAskCase(assistant, askCase)).isCorrect);

    expect(correctCount / cases.length).toBeGreaterThanOrEqual(minAccuracy);
  });
});

describe('interpret', () => {
  const CHANGE_QUESTION = 'I bought 4 notebooks at 3.75 each and paid with 20. How much change?';

  it('labels each quantity with its role', async () => {
    expect((await interpret(CHANGE_QUESTION)).quantities).toMatchObject([
      { role: 'quantity', value: '4' },
      { role: 'price', value: '3.75' },
      { role: 'payment', value: '20' },
    ]);
  });

  it('writes the expression of a word problem', async () => {
    expect((await interpret(CHANGE_QUESTION)).expression).toBe('20-4*3.75');
  });

  it('marks an irrelevant number as unused', async () => {
    const { quantities } = await interpret(
      'Ana has 14 pears and 6 hats. She eats 5 pears. How many pears are left?',
    );

    expect(quantities.filter(({ status }) => status === 'unused')).toMatchObject([{ value: '6' }]);
  });

  it('asks for a required value that the question lacks', async () => {
    const { quantities } = await interpret('monthly payment on a 250k mortgage over 30 years');

    expect(quantities.filter(({ status }) => status === 'missing')).toMatchObject([
      { role: 'interest_rate' },
    ]);
  });

  it.each([
    ['play some jazz', 'out_of_scope'],
    ['explain photosynthesis', 'out_of_scope'],
    ['', 'out_of_scope'],
    ['80 dollars in yen', 'needs_live_data'],
    ['what is 75 dollars in euros', 'needs_live_data'],
  ])('declines "%s" as %s', async (question, intent) => {
    expect((await interpret(question)).intent).toBe(intent);
  });

  it('selects a concept of the library', async () => {
    expect((await interpret('what is the pythagorean theorem')).intent).toBe('explain');
  });

  it('reads "that" as the last answer', async () => {
    expect(await getAnswerValues('15% of that', { ans: '640' })).toEqual(['96']);
  });

  it('offers no answer for "that" when there is no last answer', async () => {
    expect(await getAnswerValues('15% of that')).toBeNull();
  });

  it('reads a saved variable', async () => {
    expect(await getAnswerValues('rent divided by 4', { variables: { rent: '1450' } })).toEqual([
      '362.5',
    ]);
  });

  it('offers alternatives with different results', async () => {
    const { values, alternatives } = await runAskCase(assistant, {
      question: '12 and 4, how many',
    });

    expect(new Set([values, ...alternatives].map(String)).size).toBe(1 + alternatives.length);
  });

  it.each(['9', '(', '1 ', 'a ', '2x+', '5 ft '])(
    'resolves for "%s" repeated to the length limit',
    async (text) => {
      const question = text.repeat(MAX_QUESTION_LENGTH).slice(0, MAX_QUESTION_LENGTH);

      await expect(interpret(question)).resolves.toHaveProperty('intent');
    },
  );
});
