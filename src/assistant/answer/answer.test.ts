import {
  answerAnnotated,
  buildAnnotatedCandidate,
  interpretAnnotated,
  QUESTION_CONTEXT,
} from '../../../test/annotatedQuestion';
import { DEFAULT_FORMAT_OPTIONS } from '../../engine';
import { computeAnswer } from './computeAnswer';
import { correctQuantity } from './correctQuantity';
import { describeCandidate } from './describeCandidate';
import { isAnswerRounded } from './formatAnswer';
import { formatQuantity } from './formatQuantity';
import { suggestTool } from './suggestTool';

const PURCHASE = 'I bought {quantity=4} pens at {price=4} each and paid with {payment=20}. Change?';
const PURCHASE_OPTIONS = { formula: '#2-#0*#1' };

function correctRole(candidate, role, text) {
  const index = candidate.quantities.findIndex((quantity) => quantity.role === role);
  return correctQuantity(candidate, index, text, QUESTION_CONTEXT);
}

describe('buildCandidate', () => {
  it('fills the decoded formula with the values of the question', () => {
    expect(interpretAnnotated('word_arithmetic', PURCHASE, PURCHASE_OPTIONS).expression).toBe(
      '20-4*4',
    );
  });

  it.each([
    ['$5 less 3 pens at 75 cents', '#0-#1*#2', '5-3*(75/100)'],
    ['2 km and then 500 meters', '#0+#1', '2+(500/1000)'],
    ['20 minutes and then 2 hours', '#0+#1', '20+(2*60)'],
    ['3 meters cut into 50 cm pieces', 'floor(#0/#1)', 'floor(3/(50/100))'],
    ['500 g at $4 per kg', '#0*#1', '(500/1000)*4'],
    ['8 oz at 6.99/lb', '#0*#1', '(8/16)*6.99'],
  ])('converts the operands of "%s" to one unit', (question, formula, expected) => {
    expect(interpretAnnotated('word_arithmetic', question, { formula }).expression).toBe(expected);
  });

  it.each([
    ['8 pens at 75 cents', '#0*#1', '8*75'],
    ['5 ml for each of 3 liters', '#0*#1', '5*3'],
    ['120 minutes over 4 days', '#0/#1', '120/4'],
    ['2 kg at $4 per kg', '#0*#1', '2*4'],
    ['8 hours for 5 days at $20 an hour', '#0*#1*#2', '8*5*20'],
    ['2 liters in 250 ml cups', '#0/#1*1000', '2/250*1000'],
  ])('keeps the units of "%s"', (question, formula, expected) => {
    expect(interpretAnnotated('word_arithmetic', question, { formula }).expression).toBe(expected);
  });

  it.each([
    ['sine of 30 degrees', 'rad', 'sin(30°)'],
    ['sine of 2 radians', 'deg', 'sin(2*180/pi)'],
  ])('converts the angle of "%s" to the angle unit %s', (question, angleUnit, expected) => {
    const options = { formula: 'sin(#0)', context: { angleUnit } };

    expect(interpretAnnotated('word_arithmetic', question, options).expression).toBe(expected);
  });

  it.each([
    ['what percent of {part=$2} is {whole=50 cents}', '0.5/2*100'],
    ['the percentage of {part=30} out of {whole=120}', '30/120*100'],
  ])('finds the whole in "%s"', (question, expected) => {
    expect(interpretAnnotated('percent_ratio', question).expression).toBe(expected);
  });

  it('marks a number without a role as unused', () => {
    const { quantities } = interpretAnnotated(
      'tip_amount',
      'table 12: {tip_rate=15%} on {bill=80}',
    );

    expect(quantities[0]).toMatchObject({ value: '12', status: 'unused' });
  });

  it('marks a conventional default as assumed', () => {
    const { quantities } = interpretAnnotated(
      'unit_convert',
      '{source_unit=miles} to {target_unit=km}',
    );

    expect(quantities.at(-1)).toMatchObject({ role: 'amount', value: '1', status: 'assumed' });
  });

  it('returns null when an entity cannot have its role', () => {
    expect(buildAnnotatedCandidate('tip_amount', '{tip_rate=15%} on {bill=march 9}')).toBeNull();
  });

  it('returns null when a single role is assigned twice', () => {
    expect(buildAnnotatedCandidate('tip_amount', '{bill=15} on {bill=80}')).toBeNull();
  });

  it('asks for the value of "that" when there is no last answer', () => {
    const candidate = interpretAnnotated('percent_of', '{rate=15%} of {base=that}');

    expect(candidate.quantities.at(-1)).toMatchObject({ role: 'base', status: 'missing' });
  });
});

describe('describeCandidate', () => {
  it('prompts for each missing value', () => {
    const candidate = interpretAnnotated('loan_payment', 'payment on {principal=300k}');

    expect(describeCandidate(candidate).missingPrompts).toEqual([
      { quantityIndex: 1, prompt: 'What is the interest rate?' },
      { quantityIndex: 2, prompt: 'For how many years?' },
    ]);
  });

  it('summarizes the values that the question gives', () => {
    const candidate = interpretAnnotated('tip_amount', '{tip_rate=15%} on {bill=$84.50}');

    expect(describeCandidate(candidate).summary).toBe('Tip 15% · Bill $84.50');
  });
});

describe('computeAnswer', () => {
  it('reads "that" as the last answer', async () => {
    const answer = await answerAnnotated('percent_of', '{rate=50%} of {base=that}', {
      context: { ans: '1/3' },
    });

    expect(answer.reusableValue).toBe('1/6');
  });

  it('reads a saved variable', async () => {
    const context = { variables: { rent: '1200' } };

    const answer = await answerAnnotated('percent_of', '{rate=5%} of {base=rent}', { context });

    expect(answer.values).toEqual(['60']);
  });

  it('reports values before they are rounded to cents', async () => {
    expect((await answerAnnotated('tip_amount', '{tip_rate=15%} on {bill=84.50}')).values).toEqual([
      '12.675',
    ]);
  });

  it('returns the engine error of an expression that has no value', async () => {
    const candidate = interpretAnnotated('percent_ratio', '{part=5} out of {whole=0}');

    const result = await computeAnswer(candidate, QUESTION_CONTEXT);

    expect(result).toMatchObject({ ok: false, error: { code: 'division_by_zero' } });
  });

  it('gives no answer while a value is missing', async () => {
    const result = await computeAnswer(
      interpretAnnotated('tip_amount', 'tip on {bill=80}'),
      QUESTION_CONTEXT,
    );

    expect(result).toEqual({ ok: false, message: 'What percent is the tip?' });
  });
});

describe('correctQuantity', () => {
  it('replaces only the corrected one of two equal operands', () => {
    const candidate = interpretAnnotated('word_arithmetic', PURCHASE, PURCHASE_OPTIONS);

    expect(correctRole(candidate, 'price', '$3.75').candidate.expression).toBe('20-4*3.75');
  });

  it('corrects an interpretation that has no formula', () => {
    const candidate = {
      ...interpretAnnotated('word_arithmetic', PURCHASE, PURCHASE_OPTIONS),
      formula: undefined,
    };

    expect(correctRole(candidate, 'payment', '50').candidate.expression).toBe('50-4*4');
  });

  it('replaces a percentage with an amount of money', () => {
    const candidate = interpretAnnotated(
      'loan_payment',
      '{principal=9000}, {down_payment=20%} down',
    );

    const { quantities } = correctRole(candidate, 'down_payment', '$500').candidate;

    expect(quantities[1]).toMatchObject({ kind: 'money', value: '500' });
  });

  it('supplies a missing value', () => {
    const candidate = interpretAnnotated('tip_amount', 'tip on {bill=80}');

    expect(correctRole(candidate, 'tip_rate', '18 %').candidate.expression).toBe('80*18%');
  });

  it.each([
    ['loan_payment', '{principal=9000}', 'term', '5', '5 years'],
    ['loan_payment', '{principal=9000} for {term=3 years}', 'term', '18 months', '18 months'],
    ['loan_payment', '{principal=9000}', 'principal', '350k', '350,000'],
    ['savings_balance', '{principal=9000}', 'compounding', 'quarterly', 'Quarterly'],
    ['unit_convert', '{amount=2 cups}', 'target_unit', 'oz', 'US fluid ounces'],
    ['date_diff', 'days until my trip', 'end_date', 'March 9', 'Mar 9, 2027'],
    ['base_convert', '{value=12}', 'target_base', 'hex', 'Hexadecimal'],
    ['solve_equation', 'solve for x', 'equation', '2x+3=7', '2x + 3 = 7'],
  ])('%s "%s" reads %s from "%s"', (intent, question, role, text, expectedText) => {
    const { quantities } = correctRole(interpretAnnotated(intent, question), role, text).candidate;

    const quantity = quantities.find((other) => other.role === role);
    expect(formatQuantity(quantity, DEFAULT_FORMAT_OPTIONS)).toBe(expectedText);
  });

  it('names the expected input when the text is not one', () => {
    const candidate = interpretAnnotated('date_diff', 'days until my trip');

    expect(correctRole(candidate, 'end_date', 'soon')).toEqual({
      ok: false,
      message: 'Enter a date, like March 9, 2027',
    });
  });
});

describe('isAnswerRounded', () => {
  it.each([
    ['{part=1} of {whole=8}', false],
    ['{part=1} of {whole=3}', true],
  ])('is for the percentage "%s": %s', async (question, isRounded) => {
    const answer = await answerAnnotated('percent_ratio', question);

    expect(isAnswerRounded(answer, DEFAULT_FORMAT_OPTIONS)).toBe(isRounded);
  });
});

describe('suggestTool', () => {
  it.each([
    ['what would the house cost me monthly, roughly', 'loan'],
    ['Split 86 between 4 with an 18% tip', 'tip-split'],
    ['tell me a joke', null],
  ])('maps "%s" to %s', (question, toolId) => {
    expect(suggestTool(question)).toBe(toolId);
  });
});
