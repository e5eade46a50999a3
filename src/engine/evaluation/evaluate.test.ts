import { evaluateValue } from '../../../test/evaluateValue';
import {
  DEFAULT_FORMAT_OPTIONS,
  evaluateExpression,
  evaluateExpressionAsync,
  evaluateFormula,
  evaluateLive,
  formatNumber,
  formatStep,
  Rational,
  serializeValue,
  toDecimalText,
} from '..';

const CONTEXT = { angleUnit: 'deg' };
const NEEDS_FINAL_PASS = 'ln(2)+ln(3)-ln(6)';

describe('evaluateExpression', () => {
  it.each([
    ['sin(30)', '0.5'],
    ['cos(210)', '-0.5*sqrt(3)'],
    ['asin(√2/2)', '45'],
    ['ln(e^2)', '2'],
    ['log2(1/8)', '-3'],
    ['27^(2/3)', '9'],
    ['√6×√10', '2*sqrt(15)'],
  ])('keeps %s exact as %s', (source, expected) => {
    expect(serializeValue(evaluateValue(source))).toBe(expected);
  });

  it('converts a degree sign in radian mode', () => {
    expect(serializeValue(evaluateValue('sin(30°)', { angleUnit: 'rad' }))).toBe('0.5');
  });

  it('reads variables from the context', () => {
    expect(serializeValue(evaluateValue('12rent', { variables: { rent: '950.5' } }))).toBe('11406');
  });

  it.each(['rent', 'constructor'])('returns unknown_name for the undefined name %s', (name) => {
    const { error } = evaluateExpression(name, { ...CONTEXT, variables: {} });

    expect(error).toMatchObject({ code: 'unknown_name', name });
  });

  it('returns the span and name of the function that failed', () => {
    expect(evaluateExpression('1+ln(0)', CONTEXT).error).toEqual({
      code: 'domain',
      name: 'ln',
      span: { start: 2, end: 7 },
    });
  });

  it('marks a result approximate when it rests on an assumed equality', () => {
    expect(evaluateValue('floor(ln(8)/ln(2))').kind).toBe('approximate');
  });

  it('returns precision_limit when cancellation exceeds 500 digits', () => {
    expect(evaluateExpression('1E600+π-1E600', CONTEXT).error.code).toBe('precision_limit');
  });

  it('returns too_small below the magnitude limit', () => {
    expect(evaluateExpression('exp(-1E7)', CONTEXT).error.code).toBe('too_small');
  });
});

describe('steps', () => {
  function listSteps(source) {
    return evaluateExpression(source, CONTEXT).steps.map(
      (step) =>
        `${formatStep(step, DEFAULT_FORMAT_OPTIONS)} = ${formatNumber(step.result, DEFAULT_FORMAT_OPTIONS)}`,
    );
  }

  it('lists each operation in evaluation order', () => {
    expect(listSteps('120+3*(8-2)^2/4+10%')).toEqual([
      '8 − 2 = 6',
      '6² = 36',
      '3 × 36 = 108',
      '108 ÷ 4 = 27',
      '120 + 27 = 147',
      '147 + 10% = 161.7',
    ]);
  });

  it('shows a negative number as an operand and not as a step', () => {
    expect(listSteps('(-3)^2')).toEqual(['(−3)² = 9']);
  });

  it('marks the operation of a parenthesized group', () => {
    const { steps } = evaluateExpression('2*(3+4)', CONTEXT);

    expect(steps.map((step) => step.isParenthesized)).toEqual([true, false]);
  });
});

describe('evaluateLive', () => {
  // A frozen clock keeps the evaluator's time limit out of the results.
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it('returns precision_limit when 64 digits cannot decide the result', () => {
    const { error } = evaluateLive(NEEDS_FINAL_PASS, CONTEXT, DEFAULT_FORMAT_OPTIONS);

    expect(error.code).toBe('precision_limit');
  });

  it('raises the precision for a value just under a rounding tie', () => {
    const options = { ...DEFAULT_FORMAT_OPTIONS, precision: 0 };

    const { value } = evaluateLive('2.5-exp(-80)', CONTEXT, options);

    expect(formatNumber(value, options)).toBe('2');
  });
});

describe('evaluateExpressionAsync', () => {
  it('resolves to the result of the final pass', async () => {
    const { value } = await evaluateExpressionAsync(NEEDS_FINAL_PASS, CONTEXT);

    expect(toDecimalText(value)).toBe('0');
  });

  it('resolves to null when aborted between passes', async () => {
    const controller = new AbortController();

    const promise = evaluateExpressionAsync(NEEDS_FINAL_PASS, CONTEXT, controller.signal);
    controller.abort();

    expect(await promise).toBeNull();
  });
});

it('evaluates a formula over named operands', () => {
  const { value } = evaluateFormula('root(b/a, 2) - 1', {
    a: Rational.of(100),
    b: Rational.of(121),
  });

  expect(serializeValue(value)).toBe('0.1');
});
