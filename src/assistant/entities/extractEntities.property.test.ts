import fc from 'fast-check';

import { encodeQuestion } from '../encoding/encodeQuestion';
import { extractEntities } from './extractEntities';

const CONTEXT = { today: '2027-01-10', variables: { rent: '1450' }, decimalSeparator: '.' };
const FRAGMENTS = (
  '0|1|12|1,000|3.5|3/4|1/0|1e999|½|-|+|x|=|^|(|)|,|.|%|$|\'|"|°|k|m|in|ft|a|and|half|two|hundred|point|' +
  'thirds|minus|march|31st|9999|2028|friday|the|year|hex|0xff|ff|that|rent|constructor|monthly|İ|😀|\n'
).split('|');

const questions = fc
  .array(fc.tuple(fc.constantFrom(...FRAGMENTS), fc.constantFrom('', ' ', ' ')), { maxLength: 12 })
  .map((pairs) => pairs.flat().join(''));
const OPTIONS = { seed: 1, numRuns: 5000 };

it('returns entities in order and without overlap', () => {
  fc.assert(
    fc.property(questions, (question) => {
      const bounds = extractEntities(question, CONTEXT).flatMap(({ span }) => [
        span.start,
        span.end,
      ]);
      expect(bounds).toEqual([...bounds].sort((first, second) => first - second));
    }),
    OPTIONS,
  );
});

it('encodes exactly one token for each entity', () => {
  fc.assert(
    fc.property(questions, (question) => {
      const entities = extractEntities(question, CONTEXT);
      expect(encodeQuestion(question, entities).entityTokenIndexes).toHaveLength(entities.length);
    }),
    OPTIONS,
  );
});
