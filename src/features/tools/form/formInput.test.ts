import fc from 'fast-check';

import { createToolContext } from '../../../../test/createToolContext';
import { parseToolInputs, TOOL_CATALOG } from '../../../tool-catalog';
import { evaluateBestBuy } from '../best-buy/evaluateBestBuy';
import { evaluateDates } from '../dates/evaluateDates';
import { evaluatePricing } from '../discount-tax-margin/evaluatePricing';
import { evaluateLoan } from '../loan/evaluateLoan';
import { evaluatePercentages } from '../percentages/evaluatePercentages';
import { evaluateSavings } from '../savings/evaluateSavings';
import { evaluateTipSplit } from '../tip-split/evaluateTipSplit';
import { evaluateUnitConverter } from '../unit-converter/evaluateUnitConverter';

function evaluateFirstItem({ price, quantity }, context) {
  const items = [
    { price, quantity },
    { price: '9000', quantity: '1' },
  ];
  return evaluateBestBuy(parseToolInputs('best-buy', { items }), context);
}

function createForm(toolId, evaluate, choices, fields) {
  const evaluateFields = (changes, context = createToolContext()) =>
    evaluate({ ...parseToolInputs(toolId, choices), ...fields, ...changes }, context);
  return { toolId, title: [toolId, ...Object.values(choices)].join(' '), fields, evaluateFields };
}

const AMOUNT = '1250.5';
const RATE = '6';
const COUNT = '12';

const FORMS = [
  createForm('tip-split', evaluateTipSplit, {}, { bill: AMOUNT, tipPercent: RATE, people: COUNT }),
  createForm(
    'percentages',
    evaluatePercentages,
    { mode: 'percent-of' },
    { percent: RATE, whole: AMOUNT },
  ),
  createForm(
    'percentages',
    evaluatePercentages,
    { mode: 'what-percent' },
    { part: AMOUNT, whole: AMOUNT },
  ),
  createForm(
    'percentages',
    evaluatePercentages,
    { mode: 'change' },
    { oldValue: AMOUNT, newValue: AMOUNT },
  ),
  createForm(
    'discount-tax-margin',
    evaluatePricing,
    { mode: 'discount' },
    { price: AMOUNT, discountPercent: RATE, taxPercent: RATE },
  ),
  createForm(
    'discount-tax-margin',
    evaluatePricing,
    { discountTarget: 'original-price' },
    { price: AMOUNT, discountPercent: RATE, taxPercent: RATE },
  ),
  createForm(
    'discount-tax-margin',
    evaluatePricing,
    { mode: 'tax', taxTarget: 'net-price' },
    { price: AMOUNT, taxPercent: RATE },
  ),
  createForm(
    'discount-tax-margin',
    evaluatePricing,
    { mode: 'margin' },
    { cost: AMOUNT, price: AMOUNT },
  ),
  createForm(
    'discount-tax-margin',
    evaluatePricing,
    { mode: 'margin', marginTarget: 'price-for-margin' },
    { cost: AMOUNT, marginPercent: RATE },
  ),
  createForm(
    'discount-tax-margin',
    evaluatePricing,
    { mode: 'margin', marginTarget: 'price-for-markup' },
    { cost: AMOUNT, markupPercent: RATE },
  ),
  createForm(
    'loan',
    evaluateLoan,
    {},
    {
      principal: AMOUNT,
      annualRatePercent: RATE,
      years: COUNT,
      downPayment: COUNT,
      extraPayment: AMOUNT,
    },
  ),
  createForm(
    'savings',
    evaluateSavings,
    { mode: 'future-value' },
    { principal: AMOUNT, depositPerPeriod: AMOUNT, annualRatePercent: RATE, years: COUNT },
  ),
  createForm(
    'savings',
    evaluateSavings,
    { mode: 'goal' },
    { goal: AMOUNT, principal: COUNT, annualRatePercent: RATE, years: COUNT },
  ),
  createForm(
    'savings',
    evaluateSavings,
    { mode: 'growth-rate' },
    { startValue: COUNT, endValue: AMOUNT, years: COUNT },
  ),
  createForm('dates', evaluateDates, { mode: 'add' }, { amount: COUNT }),
  createForm(
    'unit-converter',
    evaluateUnitConverter,
    { fromUnitId: 'pound', toUnitId: 'stone' },
    { value: AMOUNT, minorValue: COUNT },
  ),
  createForm(
    'unit-converter',
    evaluateUnitConverter,
    { fromUnitId: 'degree', toUnitId: 'radian' },
    { value: AMOUNT },
  ),
  createForm('best-buy', evaluateFirstItem, {}, { price: AMOUNT, quantity: COUNT }),
];

const PASTED_TEXTS = {
  [AMOUNT]: ['$1,250.50', '1.250,50 €', '1\u00a0250,5', ' 1250.50\n', '1000 + 250.5', '1.2505e3'],
  [RATE]: ['6 %', '6%', '6,0 %', '2×3'],
  [COUNT]: [' 12 ', '12.0', '１２', '3 x 4'],
};

const EXTREME_TEXTS = [
  '',
  '0',
  '-1',
  '0.004',
  '0.01',
  '1/3',
  'pi',
  '99.9999999999',
  '100',
  '999',
  '1E15',
  '1E-300',
  '1E300',
  '1/0',
  '(',
];

describe.each(FORMS)('$title', ({ toolId, fields, evaluateFields }) => {
  const fieldNames = Object.keys(fields);

  it.each(fieldNames)('gives the clean result for text pasted into %s', (name) => {
    const { result } = evaluateFields({});
    const pastedTexts = PASTED_TEXTS[fields[name]];

    const resultTexts = pastedTexts.map((text) => evaluateFields({ [name]: text }).result?.text);

    expect(resultTexts).toEqual(pastedTexts.map(() => result.text));
  });

  it.each(fieldNames)('quotes unreadable text in %s', (name) => {
    expect(Object.values(evaluateFields({ [name]: 'twelve' }).errors)).toEqual([
      expect.stringContaining('“twelve”'),
    ]);
  });

  it('prompts without an error while every field is empty', () => {
    const { prompt, errors = {} } = evaluateFields(
      Object.fromEntries(fieldNames.map((name) => [name, ''])),
    );

    expect({ prompt, errors }).toEqual({ prompt: expect.stringMatching(/^Enter /), errors: {} });
  });

  it('records the value of a variable, not its name', () => {
    const [name] = fieldNames;

    const { record } = evaluateFields(
      { [name]: 'rent' },
      createToolContext({ rent: fields[name] }),
    ).result;

    expect(JSON.stringify(record.resolvedInputs)).toContain(`"${name}":"${fields[name]}"`);
  });

  it('returns valid outputs or a prompt for extreme values', () => {
    const changes = fc.record(
      Object.fromEntries(fieldNames.map((name) => [name, fc.constantFrom(...EXTREME_TEXTS)])),
      { requiredKeys: [] },
    );
    fc.assert(
      fc.property(changes, (change) => {
        const { result, prompt } = evaluateFields(change);

        return result
          ? TOOL_CATALOG[toolId].outputSchema.safeParse(result.record.outputs).success
          : /^(Enter|Fix) (the (?!null)|a )/.test(prompt);
      }),
      { seed: 1, numRuns: 120 },
    );
  });
});

it('ignores the unit words of a pasted rate and term', () => {
  const inputs = parseToolInputs('loan', {
    principal: '200000',
    annualRatePercent: '6% APR',
    years: '30 years',
  });

  expect(evaluateLoan(inputs, createToolContext()).result.text).toBe('1,199.10');
});

it('refuses a balance whose cents are not reliable', () => {
  const inputs = parseToolInputs('savings', {
    principal: '1000',
    annualRatePercent: '100',
    years: '100',
  });

  expect(evaluateSavings(inputs, createToolContext()).errors.years).toContain('1E24');
});
