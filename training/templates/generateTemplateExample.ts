import { createExampleSampler, loadTemplates } from '../generator/template/loadTemplates';
import { createRandom } from '../generator/template/random';
import type { TrainingExample } from '../generator/trainingExample';

const sampleExample = createExampleSampler(loadTemplates(__dirname));

export function generateTemplateExample(nextFloat: () => number): TrainingExample {
  return sampleExample(createRandom(nextFloat));
}
