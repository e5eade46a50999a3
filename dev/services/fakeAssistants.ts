import type { Assistant } from '../../src/assistant/assistant';
import type { AiInterpretation } from '../../src/assistant/interpretation';

const CHUNK_DELAY_MS = 120;

const CANNED_INTERPRETATION: AiInterpretation = {
  intent: 'word_arithmetic',
  quantities: [
    { label: 'Quantity', value: 4, unit: null },
    { label: 'Price', value: 3.75, unit: null },
    { label: 'Payment', value: 20, unit: null },
  ],
  expression: '20-4*3.75',
  confidence: 0.92,
};

const UNSURE_QUANTITIES = [
  { label: 'Discount', value: 20, unit: null, span: { start: 5, end: 7 } },
  { label: 'Price', value: 150, unit: null, span: { start: 12, end: 15 } },
  { label: 'Tax', value: 8, unit: null, span: { start: 29, end: 30 } },
];

/** Three readings of "Take 20 off 150 and then add 8 tax". */
const [unsureCandidate, ...unsureAlternatives] = ['150-20%+8%', '150-20+8%', '150-20+8'].map(
  (expression) => ({
    ...CANNED_INTERPRETATION,
    quantities: UNSURE_QUANTITIES,
    expression,
    confidence: 0.3,
  }),
);

const CANNED_EXPLANATION =
  'First find what the notebooks cost. Four of them at 3.75 each is **4 × 3.75 = 15**.\n\n' +
  'Change is what is left of your payment after that cost: **20 − 15 = 5**.';

async function* streamCannedText(): AsyncIterable<string> {
  for (const word of CANNED_EXPLANATION.split(' ')) {
    await new Promise((resolve) => setTimeout(resolve, CHUNK_DELAY_MS));
    yield `${word} `;
  }
}

function createAssistantFrom(
  respond: <Output>(output: Output) => Promise<Output>,
  interpretation = CANNED_INTERPRETATION,
): Assistant {
  return {
    interpret: () => respond(interpretation),
    suggestLabel: () => respond('Change from notebooks'),
    async *explain() {
      yield* await respond(streamCannedText());
    },
  };
}

/** Assistants by the value of the `assistant` query parameter. */
export const FAKE_ASSISTANTS: Partial<Record<string, Assistant>> = {
  fake: createAssistantFrom((output) => Promise.resolve(output)),
  unsure: createAssistantFrom((output) => Promise.resolve(output), {
    ...unsureCandidate,
    alternatives: unsureAlternatives,
  }),
  unavailable: createAssistantFrom(() => Promise.reject(new Error('Simulated model load failure'))),
  timeout: createAssistantFrom(() => new Promise(() => undefined)),
};
