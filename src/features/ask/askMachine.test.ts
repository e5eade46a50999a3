import { createActor, waitFor } from 'xstate';

import { CHANGE_INTERPRETATION, createFakeAssistant } from '../../../test/createFakeAssistant';
import { MAX_QUESTION_LENGTH } from '../../assistant/assistant';
import { ASSISTANT_TIMEOUT_MS } from '../../assistant/assistantTimeout';
import { askMachine } from './askMachine';

const questionContext = {
  today: '2027-01-10',
  variables: {},
  ans: null,
  angleUnit: 'deg',
  decimalSeparator: '.',
};

const ALTERNATIVE = { ...CHANGE_INTERPRETATION, expression: '4*3.75', confidence: 0.05 };

function submitQuestion(assistant, question = 'How much change?') {
  const actor = createActor(askMachine, { input: { assistant } }).start();
  actor.send({ type: 'TYPE', question });
  actor.send({ type: 'SUBMIT', questionContext });
  return actor;
}

async function waitUntilSettled(actor) {
  return waitFor(actor, (state) => !state.matches('interpreting') && !state.matches('computing'));
}

async function interpretAs(interpretation) {
  const actor = submitQuestion(createFakeAssistant(interpretation));
  await waitUntilSettled(actor);
  return actor;
}

function confirmSelection(actor) {
  actor.send({ type: 'CONFIRM' });
  return waitUntilSettled(actor);
}

afterEach(() => jest.useRealTimers());

it('computes no answer before Confirm', async () => {
  const actor = await interpretAs(CHANGE_INTERPRETATION);

  expect(actor.getSnapshot()).toMatchObject({
    value: { confirming: 'card' },
    context: { answer: null },
  });
});

it('computes the answer with the engine after Confirm', async () => {
  const state = await confirmSelection(await interpretAs(CHANGE_INTERPRETATION));

  expect(state.context.answer.values).toEqual(['5']);
});

it.each([
  [0.49, 'alternatives'],
  [0.5, 'card'],
])('at confidence %d opens the %s', async (confidence, expectedView) => {
  const actor = await interpretAs({
    ...CHANGE_INTERPRETATION,
    confidence,
    alternatives: [ALTERNATIVE],
  });

  expect(actor.getSnapshot().value).toEqual({ confirming: expectedView });
});

it('computes the selected alternative', async () => {
  const actor = await interpretAs({ ...CHANGE_INTERPRETATION, alternatives: [ALTERNATIVE] });

  actor.send({ type: 'SELECT', index: 1 });

  expect((await confirmSelection(actor)).context.answer.values).toEqual(['15']);
});

it('returns to the card with the cause when the engine reports an error', async () => {
  const actor = await interpretAs({ ...CHANGE_INTERPRETATION, expression: '20/0' });

  expect(await confirmSelection(actor)).toMatchObject({
    value: { confirming: 'card' },
    context: { computeMessage: 'Can’t divide by zero' },
  });
});

it.each([
  ['output that does not match the schema', { answer: 5 }, 'not_understood'],
  ['out_of_scope', { ...CHANGE_INTERPRETATION, intent: 'out_of_scope' }, 'not_understood'],
  ['needs_live_data', { ...CHANGE_INTERPRETATION, intent: 'needs_live_data' }, 'needs_live_data'],
])('fails on %s', async (_description, output, expectedFailure) => {
  const actor = await interpretAs(output);

  expect(actor.getSnapshot().context.failure).toBe(expectedFailure);
});

it('reports unavailable when interpret rejects', async () => {
  const actor = submitQuestion({ interpret: () => Promise.reject(new Error('out of memory')) });

  expect((await waitUntilSettled(actor)).context.failure).toBe('unavailable');
});

it('reports unavailable after the timeout', () => {
  jest.useFakeTimers();
  const actor = submitQuestion({ interpret: () => new Promise(() => undefined) });

  jest.advanceTimersByTime(ASSISTANT_TIMEOUT_MS);

  expect(actor.getSnapshot().context.failure).toBe('unavailable');
});

it('ignores an interpretation that arrives after cancellation', async () => {
  const actor = submitQuestion(createFakeAssistant());

  actor.send({ type: 'EDIT' });
  await new Promise((resolve) => setImmediate(resolve));

  expect(actor.getSnapshot().value).toBe('idle');
});

it.each([
  ['blank', '  '],
  ['longer than MAX_QUESTION_LENGTH', 'x'.repeat(MAX_QUESTION_LENGTH + 1)],
])('does not submit a question that is %s', (_description, question) => {
  const assistant = createFakeAssistant();

  submitQuestion(assistant, question);

  expect(assistant.interpret).not.toHaveBeenCalled();
});
