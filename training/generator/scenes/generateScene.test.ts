import { encodeExample } from '../encodeExample';
import { evaluateAsFloat } from '../expression/matchEntities';
import { createSeededRandom } from '../template/random';
import { generateScene } from './generateScene';

const random = createSeededRandom(1);
const EXAMPLES = Array.from({ length: 500 }, () => generateScene(random));

it('leaves no placeholder in a question', () => {
  expect(EXAMPLES.filter(({ question }) => /[{}<>^@|]|undefined|NaN/.test(question))).toEqual([]);
});

it('never asks for a negative amount', () => {
  expect(EXAMPLES.filter(({ expression }) => !(evaluateAsFloat(expression) > -1e-9))).toEqual([]);
});

it('writes examples that the encoder accepts', () => {
  const vocabulary = { intents: [], roles: [], concepts: [] };

  const rejected = EXAMPLES.filter(
    (example) => typeof encodeExample(example, vocabulary) === 'string',
  );

  expect(rejected.length / EXAMPLES.length).toBeLessThan(0.01);
});
