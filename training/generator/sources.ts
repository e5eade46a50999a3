import { generateStory } from '../stories/generateStory';
import { generateTemplateExample } from '../templates/generateTemplateExample';
import { PHONE_NOISE, PROSE_NOISE, type NoiseRates } from './addNoise';
import { loadCorpus } from './loadCorpus';
import { generateScene } from './scenes/generateScene';
import type { Random } from './template/random';
import type { TrainingExample } from './trainingExample';

export interface ExampleSource {
  name: string;
  credit: string;
  /** Relative number of examples. */
  weight: number;
  noise: NoiseRates;
  sampleExample: (random: Random) => TrainingExample;
}

const GENERATED_SOURCES: readonly ExampleSource[] = [
  {
    name: 'templates',
    credit: 'Model-written templates in training/templates',
    weight: 36,
    noise: PHONE_NOISE,
    sampleExample: (random) => generateTemplateExample(random.nextFloat),
  },
  {
    name: 'stories',
    credit: 'Model-written stories in training/stories',
    weight: 29,
    noise: PROSE_NOISE,
    sampleExample: (random) => generateStory(random.nextFloat),
  },
  {
    name: 'scenes',
    credit: 'Model-written scenes in training/generator/scenes',
    weight: 20,
    noise: PROSE_NOISE,
    sampleExample: generateScene,
  },
];

function createCorpusSources(corpusDirectory: string): ExampleSource[] {
  const { wordProblems, outOfScopeQuestions } = loadCorpus(corpusDirectory);
  return [
    {
      name: 'public word problems',
      credit: 'GSM8K (Cobbe et al., 2021; MIT) and DMath (Kim et al., 2023; MIT)',
      weight: 13,
      noise: PROSE_NOISE,
      sampleExample: (random) => random.pick(wordProblems),
    },
    {
      name: 'public out-of-scope questions',
      credit:
        'CLINC150 (Larson et al., 2019; CC BY 3.0) and NLU Evaluation Data (Liu, Eshghi, ' +
        'Swietojanski and Rieser, 2019; CC BY 4.0), written by their crowd workers',
      weight: 2,
      noise: PHONE_NOISE,
      sampleExample: (random) => random.pick(outOfScopeQuestions),
    },
  ];
}

export function createSources(corpusDirectory: string | undefined): ExampleSource[] {
  return [...GENERATED_SOURCES, ...(corpusDirectory ? createCorpusSources(corpusDirectory) : [])];
}
