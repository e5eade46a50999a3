import { createFormula } from '../../../src/assistant/decoding/formula';
import { encodeQuestion } from '../../../src/assistant/encoding/encodeQuestion';
import { extractEntities } from '../../../src/assistant/entities/extractEntities';
import { TRAINING_CONTEXT } from '../encodeExample';
import { createExpressionTarget } from './createExpressionTarget';

function createTargetFormula(question, source, unusedIndex = -1) {
  const entities = extractEntities(question, TRAINING_CONTEXT);
  const { entityTokenIndexes } = encodeQuestion(question, entities);
  const isAvailable = entities.map((_, index) => index !== unusedIndex);
  const choices = createExpressionTarget(source, entities, isAvailable, entityTokenIndexes);
  return choices && createFormula(choices, entityTokenIndexes);
}

it.each(['20-4*3.75', '20-3.75*4', '20-(3.75*4)*1'])(
  'writes %s in the order of the question',
  (source) => {
    expect(createTargetFormula('4 at 3.75 from 20', source)).toBe('#2-#0*#1');
  },
);

it.each(['80-25%', '80*0.75', '80-80*25/100', '(1-0.25)*80'])(
  'writes the decrease %s in one way',
  (source) => {
    expect(createTargetFormula('80 less 25%', source)).toBe('#0-#1');
  },
);

it.each([
  ['half of 90', '90/2'],
  ['3/4 of 90', '90*3/4'],
  ['two dozen at 90', '(2*12)*90'],
])('points at the whole entity in "%s"', (question, source) => {
  expect(createTargetFormula(question, source)).toBe('#0*#1');
});

it('uses a constant instead of an unused entity of equal value', () => {
  expect(createTargetFormula('room 12 costs 900', '900*12', 0)).toBe('#1*12');
});

it('returns null when a literal is neither an entity nor a constant', () => {
  expect(createTargetFormula('5 and 8', '5+817')).toBeNull();
});
