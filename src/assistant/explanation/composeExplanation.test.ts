import { answerAnnotated, interpretAnnotated } from '../../../test/annotatedQuestion';
import { DEFAULT_FORMAT_OPTIONS, evaluateExpression } from '../../engine';
import { getIntent, INTENT_IDS } from '../intents/registry';
import { composeExplanation } from './composeExplanation';
import { findMethod } from './methods';

async function explainAnswer(intent, annotatedText, formula) {
  return composeExplanation({
    kind: 'answer',
    question: annotatedText.replace(/\{\w+=([^}]*)\}/g, '$1'),
    candidate: interpretAnnotated(intent, annotatedText, { formula }),
    answer: await answerAnnotated(intent, annotatedText, { formula }),
    formatOptions: DEFAULT_FORMAT_OPTIONS,
  });
}

function explainCalculation(source, formatOptions = DEFAULT_FORMAT_OPTIONS) {
  const { steps } = evaluateExpression(source, { angleUnit: 'deg' });
  return composeExplanation({ kind: 'calculation', steps, formatOptions });
}

describe('the explanation of an answer', () => {
  it('says why each step of a purchase is taken', async () => {
    const question =
      'I bought {quantity=4} notebooks at {price=3.75} each and paid with {payment=20}. How much change?';

    expect((await explainAnswer('word_arithmetic', question, '#2-#0*#1')).split('\n\n')).toEqual([
      'First find what the notebooks cost, by multiplying how many there are by the price of one: **4 × 3.75 = 15**.',
      'Then take that cost away from the payment, to see what is left of it: **20 − 15 = 5**.',
      'Change: **5**',
    ]);
  });

  it('names operands with the nouns of the question', async () => {
    const question = 'Fred grew 38 melons. Tim grew 44 melons. How many in all?';

    expect(await explainAnswer('word_arithmetic', question, '#0+#1')).toContain(
      'Add Fred’s 38 melons and Tim’s 44 melons',
    );
  });

  it('points out a number that is not needed', async () => {
    const question =
      'A zoo has 14 penguins and 9 seals. Each seal eats 6 fish. How many fish do the seals eat?';

    expect(await explainAnswer('word_arithmetic', question, '#1*#2')).toContain(
      '“14” is not needed',
    );
  });

  it('treats a written fraction as a value and not as a division', async () => {
    expect(await explainAnswer('word_arithmetic', 'what is 3/4 of 20', '#0*#1')).not.toContain(
      'divide',
    );
  });

  it('names a percentage by its role', async () => {
    expect(await explainAnswer('tip_amount', '{tip_rate=25%} tip on {bill=47}')).toContain(
      'Multiply the bill by the tip as a decimal',
    );
  });

  it('states what was assumed', async () => {
    expect(
      await explainAnswer('unit_convert', '{source_unit=miles} to {target_unit=km}'),
    ).toContain('does not say:\nAmount: 1');
  });

  it('gives the formula of a temperature conversion', async () => {
    expect(
      await explainAnswer('unit_convert', '{amount=20 celsius} in {target_unit=fahrenheit}'),
    ).toContain('multiply by 9/5 and add 32');
  });

  it('has a method for every intent that has no steps', () => {
    const steplessIds = INTENT_IDS.filter((id) => {
      const { calculate, usesExpression, getExpression } = getIntent(id);
      return calculate && !usesExpression && !getExpression;
    });

    expect(steplessIds.filter((id) => findMethod(id) === null)).toEqual([]);
  });
});

describe('the explanation of a calculation', () => {
  it('follows the order of operations and says so', () => {
    expect(explainCalculation('20-4*3').split('\n\n')).toEqual([
      'Multiplying and dividing come before adding and subtracting.',
      'First multiply 4 by 3: **4 × 3 = 12**.',
      'Then take that away from 20: **20 − 12 = 8**.',
    ]);
  });

  it('marks a rounded result', () => {
    expect(explainCalculation('sqrt(2)')).toContain('≈ 1.4142135624');
  });

  it('writes numbers in the chosen format', () => {
    const options = { ...DEFAULT_FORMAT_OPTIONS, groupSeparator: '.', decimalSeparator: ',' };

    expect(explainCalculation('1200.5+1', options)).toContain('1.200,5 + 1 = 1.201,5');
  });

  it('summarizes the middle of a long calculation', () => {
    expect(explainCalculation(Array(101).fill('1').join('+'))).toContain('for 89 more steps');
  });

  it('says that a single value needs no working', () => {
    expect(explainCalculation('5')).toContain('nothing to work out');
  });
});

describe('the explanation of a concept', () => {
  it('ends with the worked example', () => {
    expect(composeExplanation({ kind: 'concept', conceptId: 'factorial' })).toMatch(
      /\*\*5! = 120\*\*$/,
    );
  });
});
