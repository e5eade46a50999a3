import { extractEntities } from '../entities/extractEntities';
import { encodeQuestion } from './encodeQuestion';
import { hashWord } from './hashWord';
import { stemWord } from './stemWord';
import { tokenizeQuestion } from './tokenizeQuestion';

const CONTEXT = { today: '2027-01-10', variables: { budget: '640' }, decimalSeparator: '.' };

function encode(question) {
  return encodeQuestion(question, extractEntities(question, CONTEXT));
}

it('replaces each entity with one token and keeps its unit visible', () => {
  const question = 'Mr. Lee ran 4.5 km, paid $20';

  const tokens = tokenizeQuestion(question, extractEntities(question, CONTEXT));

  expect(tokens.map(({ word }) => word).join(' ')).toBe(
    '<start> mr lee ran <number> km , paid <money>',
  );
});

it('encodes a saved variable like the number that it holds', () => {
  expect(encode('15% of budget')).toEqual(encode('15% of 640'));
});

it('encodes curly and straight apostrophes alike', () => {
  expect(encode('what’s 7 times 9')).toEqual(encode("what's 7 times 9"));
});

it.each([
  ['bake', 'baked'],
  ['candy', 'candies'],
  ['box', 'boxes'],
  ['buy', 'bought'],
  ['run', 'running'],
])('gives %s and %s one stem', (word, inflection) => {
  expect(stemWord(inflection)).toBe(stemWord(word));
});

it('gives a misspelled word several buckets of the correct word', () => {
  const buckets = hashWord('percentage', null).filter((bucket) => bucket > 0);

  const sharedBuckets = hashWord('percetnage', null).filter((bucket) => buckets.includes(bucket));

  expect(sharedBuckets.length).toBeGreaterThanOrEqual(4);
});
