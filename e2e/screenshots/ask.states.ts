import type { Page } from '@playwright/test';

import { tapButton } from '../support/actions';
import { CHANGE_QUESTION, openAsk, submitQuestion } from '../support/ask';
import type { ScreenState } from './screenState';

const TIP_QUESTION = 'Split 86 between 4 with an 18% tip';
const LONG_QUESTION =
  'Our school, which opened in 1998, is sending 128 students and 14 teachers to the science museum next month. Each bus seats 45 people. How many buses do we need to book for the trip?';

interface AskStateOptions {
  route?: string;
  /** Buttons to tap after the question is submitted. */
  taps?: string[];
  /** Text that shows that the state is reached. */
  expectedText: string | RegExp;
}

function defineAskState(name: string, question: string, options: AskStateOptions): ScreenState {
  const { route = '/', taps = [], expectedText } = options;
  async function prepare(page: Page): Promise<void> {
    await openAsk(page);
    await submitQuestion(page, question);
    for (const buttonName of taps) await tapButton(page, buttonName);
    await page.getByText(expectedText).first().waitFor();
  }
  return { name: `ask-${name}`, route, prepare };
}

const card = { expectedText: /^Edit$/ };
const answer = { taps: ['Confirm'], expectedText: 'New question' };

export const states: ScreenState[] = [
  { name: 'ask-empty', route: '/', prepare: openAsk },
  {
    name: 'ask-too-long',
    route: '/',
    async prepare(page) {
      await openAsk(page);
      await page.getByRole('textbox').fill(`${LONG_QUESTION} `.repeat(6));
    },
  },
  defineAskState('interpreting', CHANGE_QUESTION, {
    route: '/?assistant=timeout',
    expectedText: 'Reading your question',
  }),
  defineAskState('interpretation', CHANGE_QUESTION, card),
  defineAskState('interpretation-long', LONG_QUESTION, card),
  defineAskState('interpretation-assumed', 'what will 5000 grow to at 4% in 10 years', card),
  defineAskState('missing-value', 'monthly payment on a 250k mortgage over 25 years', card),
  defineAskState('correction', CHANGE_QUESTION, {
    taps: ['Price, 3.75'],
    expectedText: 'Use this value',
  }),
  defineAskState('low-confidence', 'Take 20 off 150 and then add 8 tax', {
    route: '/?assistant=unsure',
    expectedText: 'Which did you mean?',
  }),
  defineAskState('answer', CHANGE_QUESTION, answer),
  defineAskState('answer-tool', TIP_QUESTION, answer),
  defineAskState('answer-long', 'how many miles is 123456789 km', answer),
  defineAskState('explanation', CHANGE_QUESTION, {
    taps: ['Confirm', 'Explain'],
    expectedText: 'Explanation',
  }),
  defineAskState('concept', 'Explain standard deviation', answer),
  defineAskState('not-understood', 'tell me a joke about my mortgage', {
    expectedText: 'try rephrasing',
  }),
  defineAskState('live-data', 'how much is 100 dollars in euros', { expectedText: 'live data' }),
  defineAskState('unavailable', TIP_QUESTION, {
    route: '/?assistant=unavailable',
    expectedText: 'Assistant unavailable',
  }),
];
