import { createToolContext } from '../../../../test/createToolContext';
import { parseToolInputs } from '../../../tool-catalog';
import { evaluateFractions } from './evaluateFractions';

function evaluate(inputs) {
  return evaluateFractions(parseToolInputs('fractions', inputs), createToolContext());
}

function calculate(
  [leftWhole, leftNumerator, leftDenominator],
  operation = 'add',
  right = ['', '', ''],
) {
  const [rightWhole, rightNumerator, rightDenominator] = right;
  return evaluate({
    leftWhole,
    leftNumerator,
    leftDenominator,
    operation,
    rightWhole,
    rightNumerator,
    rightDenominator,
  });
}

describe('calculate mode', () => {
  it('multiplies mixed numbers', () => {
    expect(calculate(['1', '1', '2'], 'multiply', ['2', '2', '3']).result.text).toBe('4');
  });

  it('applies the sign of the whole number to its fraction', () => {
    expect(calculate(['-1', '1', '2']).result.text).toBe('−3/2');
  });

  it('simplifies a lone fraction', () => {
    expect(calculate(['', '42', '56']).result.steps).toEqual([
      { label: 'Cancel 14', value: '42/56 = 3/4' },
    ]);
  });

  it('accepts decimals and a negative denominator', () => {
    expect(calculate(['', '1.5', '-4']).result.text).toBe('−3/8');
  });

  it('refuses division by a zero fraction', () => {
    expect(calculate(['', '1', '2'], 'divide', ['', '0', '3']).errors).toEqual({
      rightNumerator: 'Enter a divisor other than 0.',
    });
  });

  it('refuses a negative fraction inside a mixed number', () => {
    expect(calculate(['2', '-1', '2']).errors).toEqual({
      leftNumerator: 'Put the minus sign on the whole number.',
    });
  });
});

describe('convert mode', () => {
  it.each([
    ['0.375', '3/8'],
    ['1 1/2', '3/2'],
    ['1½', '3/2'],
    ['12.5 %', '1/8'],
    ['$1,250.50', '2,501/2'],
    ['1.234,56', '30,864/25'],
    ['0.(9)', '1'],
    ['0.3333', '3,333/10,000'],
  ])('reads %s as %s', (value, expected) => {
    expect(evaluate({ mode: 'convert', value }).result.text).toBe(expected);
  });

  it('shows the repeating decimal of a fraction', () => {
    expect(evaluate({ mode: 'convert', value: '1/7' }).result.steps).toEqual([
      { label: 'Repeating decimal', value: '0.(142857)' },
    ]);
  });

  it.each([
    ['pi', 'This isn’t an exact fraction.'],
    ['1E200', 'Enter at most 100 digits.'],
  ])('refuses %s', (value, message) => {
    expect(evaluate({ mode: 'convert', value }).errors).toEqual({ value: message });
  });
});
