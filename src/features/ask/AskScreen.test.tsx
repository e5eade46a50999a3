import { fireEvent, screen } from 'expo-router/testing-library';

import { CHANGE_INTERPRETATION, createFakeAssistant } from '../../../test/createFakeAssistant';
import { advanceTime, pressButton, renderApp } from '../../../test/renderApp';
import { ASSISTANT_TIMEOUT_MS } from '../../assistant/assistantTimeout';

const QUESTION = 'I bought 4 notebooks at 3.75 each and paid with 20. How much change?';

const LOAN_WITHOUT_RATE = {
  intent: 'loan_payment',
  quantities: [
    { label: 'Loan amount', role: 'principal', kind: 'number', value: '200000', unit: null },
    { label: 'Term', role: 'term', kind: 'number', value: '30', unit: 'years', unitId: 'year' },
    {
      label: 'Rate',
      role: 'interest_rate',
      kind: 'percent',
      value: '',
      unit: '%',
      status: 'missing',
    },
  ],
  expression: null,
  confidence: 0.9,
};

async function openAsk(assistant = createFakeAssistant()) {
  const app = await renderApp({ services: { assistant } });
  await app.user.press(screen.getByRole('radio', { name: 'Ask' }));
  return app;
}

function getQuestionInput() {
  return screen.getByLabelText('Ask in plain English');
}

async function askQuestion(assistant, question = QUESTION) {
  const app = await openAsk(assistant);
  fireEvent.changeText(getQuestionInput(), question);
  await pressButton(app.user, 'Submit question');
  return app;
}

async function answerQuestion() {
  const app = await askQuestion();
  await pressButton(app.user, 'Confirm');
  return app;
}

async function enterValue(user, label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await pressButton(user, 'Use this value');
  await advanceTime(500);
}

function createPendingAssistant() {
  return { ...createFakeAssistant(), interpret: () => new Promise(() => undefined) };
}

describe('the question', () => {
  it('is filled by an example', async () => {
    const { user } = await openAsk();

    await pressButton(user, 'Explain standard deviation');

    expect(getQuestionInput()).toHaveDisplayValue('Explain standard deviation');
  });

  it('survives a switch to the calculator', async () => {
    const { user } = await openAsk();
    fireEvent.changeText(getQuestionInput(), QUESTION);

    await user.press(screen.getByRole('radio', { name: 'Calc' }));
    await user.press(screen.getByRole('radio', { name: 'Ask' }));

    expect(getQuestionInput()).toHaveDisplayValue(QUESTION);
  });

  it('is refused past 1,000 characters, with the limit named', async () => {
    await openAsk();

    fireEvent.changeText(getQuestionInput(), 'x'.repeat(1003));

    expect(screen.getByRole('alert')).toHaveTextContent(/up to 1,000 characters. Remove 3/);
  });

  it('is kept after Cancel', async () => {
    const { user } = await askQuestion(createPendingAssistant());

    await pressButton(user, 'Cancel');

    expect(getQuestionInput()).toHaveDisplayValue(QUESTION);
  });
});

describe('the interpretation card', () => {
  it('lists each quantity with its label', async () => {
    await askQuestion();

    for (const name of [/^count, 4$/, /^price, .*3\.75/, /^paid, .*20/]) {
      expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
    }
  });

  it('says that it is unsure below confidence 0.5', async () => {
    await askQuestion(createFakeAssistant({ ...CHANGE_INTERPRETATION, confidence: 0.3 }));

    expect(await screen.findByText('I’m not sure about this one')).toBeOnTheScreen();
  });

  it('marks a number that is not used', async () => {
    const unused = { label: 'Age', value: 9, unit: null, status: 'unused' };
    const quantities = [...CHANGE_INTERPRETATION.quantities, unused];

    await askQuestion(createFakeAssistant({ ...CHANGE_INTERPRETATION, quantities }));

    expect(await screen.findByText('Not used')).toBeOnTheScreen();
  });

  it('answers with a corrected quantity', async () => {
    const { user } = await askQuestion();
    await pressButton(user, 'count, 4');
    await enterValue(user, 'count', '2');

    await pressButton(user, 'Confirm');

    expect(await screen.findByLabelText(/, 12\.50?$/)).toBeOnTheScreen();
  });

  it('answers once a missing value is supplied', async () => {
    const { user } = await askQuestion(createFakeAssistant(LOAN_WITHOUT_RATE));
    await pressButton(user, /interest rate\?/);
    await enterValue(user, 'Rate', '6 %');

    await pressButton(user, 'Confirm');

    expect(await screen.findByLabelText(/, 1,199\.10$/)).toBeOnTheScreen();
  });

  it('answers the alternative that the user selects', async () => {
    const alternatives = [{ ...CHANGE_INTERPRETATION, expression: '4*3.75', confidence: 0.05 }];
    const { user } = await askQuestion(
      createFakeAssistant({ ...CHANGE_INTERPRETATION, alternatives }),
    );
    await pressButton(user, /^Other readings/);
    await user.press(screen.getByRole('radio', { name: /^4 × 3\.75/ }));

    await pressButton(user, 'Confirm');

    expect(await screen.findByLabelText(/, 15(\.00)?$/)).toBeOnTheScreen();
  });
});

describe('the answer', () => {
  it('streams an explanation', async () => {
    const { user } = await answerQuestion();

    await pressButton(user, 'Explain');

    expect(await screen.findByText('Multiply first, then subtract.')).toBeOnTheScreen();
  });

  it('is saved to History', async () => {
    const { user } = await answerQuestion();

    await pressButton(user, 'Save to history');
    await user.press(screen.getByRole('tab', { name: 'History' }));

    expect(await screen.findByRole('button', { name: /4 notebooks/ })).toBeOnTheScreen();
  });

  it('becomes Ans for the next question', async () => {
    const { user, services } = await answerQuestion();
    await pressButton(user, 'New question');
    fireEvent.changeText(getQuestionInput(), 'double that');

    await pressButton(user, 'Submit question');

    expect(services.assistant.interpret).toHaveBeenLastCalledWith(
      'double that',
      expect.objectContaining({ ans: '5' }),
    );
  });
});

describe('a failure', () => {
  it('suggests a matching tool when the question is not understood', async () => {
    const assistant = createFakeAssistant({ ...CHANGE_INTERPRETATION, intent: 'out_of_scope' });

    await askQuestion(assistant, 'what would the mortgage be, roughly');

    expect(await screen.findByText('Couldn’t understand—try rephrasing')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Loan & Mortgage' })).toBeOnTheScreen();
  });

  it('shows "Assistant unavailable" after the timeout', async () => {
    await askQuestion(createPendingAssistant());

    await advanceTime(ASSISTANT_TIMEOUT_MS);

    expect(screen.getByText('Assistant unavailable')).toBeOnTheScreen();
  });

  it('recovers on "Try again"', async () => {
    const assistant = createFakeAssistant();
    assistant.interpret.mockRejectedValueOnce(new Error('out of memory'));
    const { user } = await askQuestion(assistant);

    await pressButton(user, 'Try again');

    expect(await screen.findByRole('button', { name: 'Confirm' })).toBeOnTheScreen();
  });
});

it('mounts no question input while the calculator is shown', async () => {
  const { user } = await openAsk();

  await user.press(screen.getByRole('radio', { name: 'Calc' }));

  expect(
    screen.queryByLabelText('Ask in plain English', { includeHiddenElements: true }),
  ).toBeNull();
});
