import { readFileSync } from 'node:fs';
import path from 'node:path';
import { env, InferenceSession, Tensor } from 'onnxruntime-web';

import type { Assistant, QuestionContext } from '../../src/assistant/assistant';
import { createOnnxAssistant } from '../../src/assistant/createOnnxAssistant';

/** Relative to the repository root, where npm scripts run. */
export const BUNDLED_MODEL_DIRECTORY = 'assets/model';

/** The date and settings that the case files assume. */
export const EVALUATION_CONTEXT: QuestionContext = {
  today: '2027-01-10',
  variables: {},
  ans: null,
  angleUnit: 'deg',
  decimalSeparator: '.',
};

/** The app's assistant on one WebAssembly thread. modelDirectory is an output of export.py. */
export function createNodeAssistant(modelDirectory = BUNDLED_MODEL_DIRECTORY): Assistant {
  env.wasm.numThreads = 1;
  const vocabulary = JSON.parse(readFileSync(path.join(modelDirectory, 'vocabulary.json'), 'utf8'));
  return createOnnxAssistant(async () => {
    const model = readFileSync(path.join(modelDirectory, 'assistant.onnx'));
    return { session: await InferenceSession.create(model), Tensor };
  }, vocabulary);
}
