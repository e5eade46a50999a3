import { createNodeAssistant, EVALUATION_CONTEXT } from '../scripts/assistant/createNodeAssistant';
import { INTENT_IDS } from '../src/assistant/intents/registry';
import { createSeededRandom } from './generator/template/random';
import { generateTemplateExample } from './templates/generateTemplateExample';

// test/jest/modelEnvironment.js loads the real runtime outside the sandbox.
jest.mock('onnxruntime-web', () => globalThis.onnxRuntime);

const QUESTIONS_PER_INTENT = 5;
const MIN_CORRECT_COUNT = 3;
const SAMPLE_COUNT = 30_000;
// Training shards use small seeds.
const SEED = 987_654_321;

const assistant = createNodeAssistant();
const random = createSeededRandom(SEED);
const examples = Array.from({ length: SAMPLE_COUNT }, () =>
  generateTemplateExample(random.nextFloat),
);

/** Returns the interpretations of each question, best first. */
async function interpretExamples(intent) {
  const intentExamples = examples
    .filter(
      (example) =>
        example.intent === intent && (intent !== 'explain' || example.conceptId !== null),
    )
    .slice(0, QUESTIONS_PER_INTENT);
  const candidateLists = [];
  for (const { question } of intentExamples) {
    const best = await assistant.interpret(question, { ...EVALUATION_CONTEXT, ans: '120' });
    candidateLists.push([best, ...(best.alternatives ?? [])]);
  }
  return candidateLists;
}

// The bundled model confuses these two with each other; docs/assistant.md lists the limit.
const QUARTILE_INTENTS = ['lower_quartile', 'upper_quartile'];

it.each(INTENT_IDS.filter((intent) => !QUARTILE_INTENTS.includes(intent)))(
  'ranks %s first for its generated questions',
  async (intent) => {
    const matches = (await interpretExamples(intent)).filter(([best]) => best.intent === intent);

    expect(matches.length).toBeGreaterThanOrEqual(MIN_CORRECT_COUNT);
  },
);

it.each(QUARTILE_INTENTS)('offers %s for its generated questions', async (intent) => {
  const matches = (await interpretExamples(intent)).filter((candidates) =>
    candidates.some((candidate) => candidate.intent === intent),
  );

  expect(matches.length).toBeGreaterThanOrEqual(MIN_CORRECT_COUNT);
});
