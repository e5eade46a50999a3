import type { Assistant } from '../src/assistant/assistant';
import type { AiInterpretation } from '../src/assistant/interpretation';

export const CHANGE_INTERPRETATION: AiInterpretation = {
  intent: 'word_arithmetic',
  quantities: [
    { label: 'count', value: 4, unit: null },
    { label: 'price', value: 3.75, unit: '$' },
    { label: 'paid', value: 20, unit: '$' },
  ],
  expression: '20-4*3.75',
  confidence: 0.92,
};

/** An assistant that gives fixed output for any input. Its methods are Jest mocks. */
export function createFakeAssistant(interpretation = CHANGE_INTERPRETATION): Assistant {
  return {
    interpret: jest.fn(async () => interpretation),
    explain: jest.fn(async function* () {
      yield 'Multiply first, ';
      yield 'then subtract.';
    }),
    suggestLabel: jest.fn(async () => 'Suggested label'),
  };
}
