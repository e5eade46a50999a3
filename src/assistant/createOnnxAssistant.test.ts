import { QUESTION_CONTEXT } from '../../test/annotatedQuestion';
import { MAX_QUESTION_LENGTH } from './assistant';
import { createOnnxAssistant } from './createOnnxAssistant';
import { composeExplanation } from './explanation/composeExplanation';

const LOAD_ERROR = new Error('Out of memory');

function createAssistantWithFailingLoader() {
  const loadInferenceSession = jest.fn(() => Promise.reject(LOAD_ERROR));
  return { assistant: createOnnxAssistant(loadInferenceSession), loadInferenceSession };
}

it('does not load the model before the first question', () => {
  expect(createAssistantWithFailingLoader().loadInferenceSession).not.toHaveBeenCalled();
});

it('rejects when the model fails to load', async () => {
  const { assistant } = createAssistantWithFailingLoader();

  await expect(assistant.interpret('2 plus 2', QUESTION_CONTEXT)).rejects.toBe(LOAD_ERROR);
});

it('loads the model again at the question after a failure', async () => {
  const { assistant, loadInferenceSession } = createAssistantWithFailingLoader();

  await Promise.allSettled([assistant.interpret('2 plus 2', QUESTION_CONTEXT)]);
  await Promise.allSettled([assistant.interpret('2 plus 2', QUESTION_CONTEXT)]);

  expect(loadInferenceSession).toHaveBeenCalledTimes(2);
});

it('rejects a question longer than MAX_QUESTION_LENGTH', async () => {
  const { assistant } = createAssistantWithFailingLoader();

  await expect(
    assistant.interpret('1'.repeat(MAX_QUESTION_LENGTH + 1), QUESTION_CONTEXT),
  ).rejects.toThrow(RangeError);
});

it('streams chunks that join to the whole explanation', async () => {
  const topic = { kind: 'concept', conceptId: 'median' };
  const chunks = [];

  for await (const chunk of createAssistantWithFailingLoader().assistant.explain(topic))
    chunks.push(chunk);

  expect(chunks.join('')).toBe(composeExplanation(topic));
});
