import fc from 'fast-check';

import { answerAnnotated, interpretAnnotated } from '../../../test/annotatedQuestion';
import { DEFAULT_FORMAT_OPTIONS } from '../../engine';
import { composeLabel } from './composeLabel';
import { MAX_LABEL_LENGTH } from './labelLength';

function labelCalculation(source) {
  return composeLabel({ kind: 'calc', source, formatOptions: DEFAULT_FORMAT_OPTIONS });
}

describe('composeLabel', () => {
  it.each([
    ['1450*12', '12 months at 1,450'],
    ['rent*12', '12 months of rent'],
    ['4*3.75', '4 at 3.75 each'],
    ['80-25%', '25% off 80'],
    ['15%*80', '15% of 80'],
    ['86/4', '86 split 4 ways'],
    ['(4+8+15)/3', 'Average of 3 numbers'],
    ['1+2+3+4', 'Total of 4 numbers'],
    ['1/3+1/6', 'Sum of 1/3 and 1/6'],
    ['sqrt(2)', 'Square root of 2'],
  ])('describes the calculation %s', (source, expectedLabel) => {
    expect(labelCalculation(source)).toBe(expectedLabel);
  });

  it('omits operands that are too long to fit', () => {
    expect(labelCalculation('123456789012345678*987654321098765432')).toBe('Product of 2 numbers');
  });

  it.each([
    [
      'word_arithmetic',
      'I bought 4 notebooks at 3.75 each and paid with 20. How much change?',
      '#2-#0*#1',
      'Change for 4 notebooks',
    ],
    [
      'word_arithmetic',
      'Ann had 9 plums and ate 2. How many plums are left?',
      '#0-#1',
      'Plums left',
    ],
    ['word_arithmetic', 'what is 7 times 8', '#0*#1', 'Product of 7 and 8'],
    ['tip_amount', 'dinner was {bill=$86}, {tip_rate=18%} tip', undefined, 'Dinner: tip'],
    ['percent_of', '{rate=15%} of {base=80}', undefined, 'Percentage of an amount: 15%, 80'],
    ['unit_convert', '{amount=5 miles} in {target_unit=km}', undefined, '5 mi to kilometers'],
  ])('describes the %s answer to "%s"', async (intent, annotatedText, formula, expectedLabel) => {
    const question = annotatedText.replace(/\{\w+=([^}]*)\}/g, '$1');
    const candidate = interpretAnnotated(intent, annotatedText, { formula });
    const { caption } = await answerAnnotated(intent, annotatedText, { formula });

    expect(composeLabel({ kind: 'ai', question, candidate, caption })).toBe(expectedLabel);
  });

  it('falls back to the question when the interpretation is lost', () => {
    expect(composeLabel({ kind: 'ai', question: 'tip on 40', candidate: null, caption: '' })).toBe(
      'Tip on 40',
    );
  });

  it('names the subject of a tool result', () => {
    const summary = '200,000 at 6% for 30 years';

    expect(composeLabel({ kind: 'tool', toolId: 'loan', summary, caption: '' })).toBe(
      'Loan of 200,000 at 6% for 30 years',
    );
  });

  it('drops the last clause of a tool summary that is too long', () => {
    const summary = '12,500,000.50 at 6.125% for 30 years';

    expect(composeLabel({ kind: 'tool', toolId: 'loan', summary, caption: '' })).toBe(
      'Loan of 12,500,000.50 at 6.125%',
    );
  });

  it('stays within the length limit for any text', () => {
    const listLabels = (text) => [
      labelCalculation(text),
      composeLabel({ kind: 'ai', question: text, candidate: null, caption: '' }),
      composeLabel({ kind: 'tool', toolId: 'graph', summary: text, caption: '' }),
    ];

    fc.assert(
      fc.property(fc.string({ maxLength: 200, size: 'max' }), (text) =>
        listLabels(text).every(({ length }) => length <= MAX_LABEL_LENGTH),
      ),
      { seed: 1 },
    );
  });
});
