import { evaluateExpression, toNumber } from '../../src/engine';
import { createSeededRandom } from '../generator/template/random';
import { deriveFormula } from './deriveFormula';
import { STORIES } from './families';
import { generateStory, renderStory } from './generateStory';

const PURCHASE = {
  id: 'purchase',
  variables: {
    quantity: 'small',
    price: 'price',
    payment: 'money',
    change: '=payment-quantity*price',
  },
  facts: [],
  questions: {},
};

describe('deriveFormula', () => {
  it('substitutes the definition of the target', () => {
    expect(deriveFormula(PURCHASE, 'change', ['quantity', 'price', 'payment'])).toBe(
      'payment-quantity*price',
    );
  });

  it('inverts a definition to reach one of its inputs', () => {
    expect(deriveFormula(PURCHASE, 'price', ['quantity', 'payment', 'change'])).toBe(
      '(payment-change)/quantity',
    );
  });

  it('returns null when the stated variables do not determine the target', () => {
    expect(deriveFormula(PURCHASE, 'change', ['quantity', 'payment'])).toBeNull();
  });

  it('returns null when a stated variable follows from the others', () => {
    expect(
      deriveFormula(PURCHASE, 'quantity*price', ['quantity', 'price', 'payment', 'change']),
    ).toBeNull();
  });
});

describe('renderStory', () => {
  it.each(STORIES)(
    'renders every question of $id as plain text with a valid expression',
    (story) => {
      const random = createSeededRandom(1);

      for (const target of Object.keys(story.questions)) {
        const { question, expression } = renderStory(story, target, random);

        expect(question).not.toMatch(/[{}<>^#|[\]]|undefined/);
        expect(evaluateExpression(expression, { angleUnit: 'deg' }).ok).toBe(true);
      }
    },
  );

  it('annotates the quantity, price and payment of a purchase at their values', () => {
    const story = {
      ...STORIES.find(({ id }) => id === 'change-for-several'),
      id: 'fixed-purchase',
    };
    story.variables = {
      ...story.variables,
      quantity: '24..24',
      price: '3.75..3.75',
      payment: '100..100',
    };

    const { question, roles, expression } = renderStory(story, 'change', createSeededRandom(1));

    const textsByRole = Object.fromEntries(
      roles.map(({ role, start, end }) => [role, question.slice(start, end)]),
    );
    expect(textsByRole).toEqual({ quantity: '24', price: '3.75', payment: '100' });
    expect(toNumber(evaluateExpression(expression, { angleUnit: 'deg' }).value)).toBe(10);
  });
});

describe('generateStory', () => {
  it('returns the same example for the same seed', () => {
    expect(generateStory(createSeededRandom(7).nextFloat)).toEqual(
      generateStory(createSeededRandom(7).nextFloat),
    );
  });
});
