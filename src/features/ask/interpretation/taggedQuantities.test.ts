import { splitIntoWords, tagQuantities } from './taggedQuantities';

function createQuantity(label, overrides) {
  return { label, value: '1', unit: null, ...overrides };
}

it('letters quantities in the order of the question', () => {
  const tags = tagQuantities([
    createQuantity('Second', { span: { start: 9, end: 10 } }),
    createQuantity('First', { span: { start: 0, end: 1 } }),
  ]);

  expect(tags.map(({ quantity, letter }) => [quantity.label, letter])).toEqual([
    ['First', 'A'],
    ['Second', 'B'],
  ]);
});

it.each(['assumed', 'missing'])('gives no letter to a quantity with status %s', (status) => {
  expect(tagQuantities([createQuantity('Rate', { status })])[0].letter).toBeNull();
});

it('continues with A2 after Z', () => {
  const quantities = Array.from({ length: 27 }, () => createQuantity('Value'));

  expect(tagQuantities(quantities)[26].letter).toBe('A2');
});

it('keeps punctuation in the same word as the highlight before it', () => {
  const tags = tagQuantities([createQuantity('Payment', { span: { start: 5, end: 7 } })]);

  expect(splitIntoWords('paid 20. Change?', tags)).toEqual([
    [{ text: 'paid', tagIndex: null }],
    [
      { text: '20', tagIndex: 0 },
      { text: '.', tagIndex: null },
    ],
    [{ text: 'Change?', tagIndex: null }],
  ]);
});
