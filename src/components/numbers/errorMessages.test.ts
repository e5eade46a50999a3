import { evaluateExpression, parseNumberInput } from '../../engine';
import { getErrorMessage } from './errorMessages';

it.each([
  ['1/0', 'Can’t divide by zero'],
  ['10001!', 'Too large'],
  ['log(0)', 'Logarithms need a number above 0'],
  ['asin(2)', 'asin needs a value from −1 to 1'],
  ['√-4', 'No real square root below 0'],
  ['2.5!', 'Factorial needs a whole number from 0'],
  ['tan(90)', 'tan is undefined at this angle'],
  ['nCr(5)', 'nCr takes 2 values'],
  ['round(1,2,3)', 'round takes 1 or 2 values'],
  ['rent*2', 'No variable or function named “rent”'],
])('names the cause for %s', (source, expected) => {
  expect(getErrorMessage(evaluateExpression(source, { angleUnit: 'deg' }).error)).toBe(expected);
});

it.each([
  ['mean(1,250)', 'Is “1,250” one number or two?'],
  ['ln(0)', 'Logarithms need a number above 0'],
])('names the cause for the field text %s', (text, expected) => {
  expect(getErrorMessage(parseNumberInput(text, { decimalSeparator: '.' }).error)).toBe(expected);
});
