import fc from 'fast-check';

import { MAX_LABEL_LENGTH } from './labelLength';
import { labelQuantity } from './labelQuantity';

function listLabels(question) {
  return [...question.matchAll(/\d+(?:\.\d+)?/g)].map((match) =>
    labelQuantity(question, { start: match.index, end: match.index + match[0].length }),
  );
}

describe('labelQuantity', () => {
  it.each([
    [
      'the counted noun phrase',
      'I have 5 red apples and 2 cups of flour',
      ['Red apples', 'Cups of flour'],
    ],
    [
      'the action that changes a count',
      'Ann had 12 cookies. She ate 5.',
      ['Cookies at first', 'Cookies eaten'],
    ],
    ['the owner', 'Fred grew 38 melons. Tim grew 44 melons.', ['Fred’s melons', 'Tim’s melons']],
    [
      'the time',
      'I read 20 pages on Monday and 15 on Friday',
      ['Pages on Monday', 'Pages on Friday'],
    ],
    [
      'the predicate',
      'There were 9 birds. 4 flew away.',
      ['Birds at first', 'Birds that flew away'],
    ],
    [
      'the unit of a rate',
      'Each box holds 6 pens. I earn $15 an hour.',
      ['Pens per box', 'Amount per hour'],
    ],
    ['the subject of "each", without its verb', 'Each bus seats 45 people', ['People per bus']],
    ['the group of a size', 'I planted 5 rows of 9 leeks', ['Rows', 'Leeks per row']],
    ['what money is spent on', 'I spent $18 on gas and $47 on groceries', ['Gas', 'Groceries']],
    ['the heading in a terse list', 'rent 900 food 300', ['Rent', 'Food']],
    ['the item of a price', '3 pizzas at $12 each', ['Pizzas', 'Price of pizzas']],
    [
      'the measured dimension',
      'The tree is 12 feet tall. Ann is 9 years old.',
      ['Tree height', 'Ann’s age'],
    ],
    ['the comparison', 'Lu has 15 more marbles than Kit', ['More marbles than Kit']],
    [
      'the ends of a change',
      'the odometer went from 200 to 350',
      ['Odometer before', 'Odometer after'],
    ],
    ['an abbreviated unit in full', 'I walked 3 km', ['Kilometers']],
    [
      'the operation in bare arithmetic',
      'what is 84 divided by 7 minus 2',
      ['Starting number', 'Divisor', 'Number subtracted'],
    ],
  ])('uses %s', (_, question, expectedLabels) => {
    expect(listLabels(question)).toEqual(expectedLabels);
  });

  it('returns a non-empty label within the length limit for any text', () => {
    const words = fc.constantFrom(
      'of',
      'each',
      'to',
      'from',
      'than',
      'constructor',
      'had',
      '$',
      '.',
      '7',
      'ones',
    );
    const questions = fc
      .array(fc.oneof(words, fc.string()))
      .map((parts) => `${parts.join(' ')} 5 ${parts.join(' ')}`);

    fc.assert(
      fc.property(questions, (question) =>
        listLabels(question).every(({ length }) => length > 0 && length <= MAX_LABEL_LENGTH),
      ),
      { seed: 1 },
    );
  });
});
