import { evaluateValue } from '../../../test/evaluateValue';
import { toDecimalText } from './digits';
import { isStoredValue, serializeValue } from './storedText';

function serializeResult(source, context) {
  return serializeValue(evaluateValue(source, context));
}

it.each([
  ['0.1+0.2', '0.3'],
  ['1/3', '1/3'],
  ['√8', '2*sqrt(2)'],
  ['-π/3', '-1/3*pi'],
  ['ln(2)', '~6.9314718055994530941723212145817656807550013436026E-1'],
])('stores %s as %s', (source, expected) => {
  expect(serializeResult(source)).toBe(expected);
});

it('multiplies a stored 1/3 by 3 exactly', () => {
  expect(serializeResult('Ans*3', { ans: '1/3' })).toBe('1');
});

it('treats a value token as one operand', () => {
  expect(serializeResult('8^{1/3}')).toBe('2');
});

it('keeps a result approximate when it depends on an approximate stored value', () => {
  expect(evaluateValue('Ans+1', { ans: serializeResult('ln(2)') }).kind).toBe('approximate');
});

it('reports no digits that come from the rounding of a stored value', () => {
  expect(toDecimalText(evaluateValue('exp(Ans)-2', { ans: serializeResult('ln(2)') }))).toBe('0');
});

it('keeps 30 digits through 200 calculations on Ans', () => {
  let ans = serializeResult('e');
  for (let index = 0; index < 200; index += 1) ans = serializeResult('Ans*1.1', { ans });

  expect(toDecimalText(evaluateValue('Ans/1.1^200', { ans }))).toBe(
    toDecimalText(evaluateValue('e')),
  );
});

it.each(['', '1+1', '1/0', '~', '2*sqrt(-2)', '1E9999999'])(
  'rejects "%s" as stored text',
  (text) => {
    expect(isStoredValue(text)).toBe(false);
  },
);
