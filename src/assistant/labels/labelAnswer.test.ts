import { labelAnswer } from './labelAnswer';

describe('labelAnswer', () => {
  it.each([
    ['I bought 4 pens at 3.75 and paid with 20. How much change?', 'Change'],
    ['Ann had 9 plums and ate 2. How many plums are left?', 'Plums left'],
    ['Ann had 9 plums and got 2. How many does she have now?', 'Plums now'],
    ['There are 8 cats and 5 dogs. How many more cats than dogs are there?', 'More cats than dogs'],
    ['24 eggs go in 4 boxes. How many eggs are in each box?', 'Eggs per box'],
    ['A tap gives 15 liters a minute. How much water in 12 minutes?', 'Water'],
    ['How far do I get in 3 hours at 50 mph?', 'Distance'],
    ['A town of 900 people gains 40. What is the population?', 'Population'],
  ])('names the result of "%s"', (question, expectedLabel) => {
    expect(labelAnswer(question)).toBe(expectedLabel);
  });

  it.each(['what is 5 plus 3', 'parking is 3.50 an hour for 5 hours'])(
    'falls back to "Answer" for "%s"',
    (question) => {
      expect(labelAnswer(question)).toBe('Answer');
    },
  );
});
