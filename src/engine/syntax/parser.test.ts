import { evaluateValue } from '../../../test/evaluateValue';
import { toDecimalText } from '../numbers/digits';
import { collectVariableNames } from './ast';
import { isReservedName, isValidVariableName } from './names';
import { parseExpression } from './parser';

it.each([
  ['100+10%×2', '100.2'],
  ['100+(10%)', '100.1'],
  ['100+-10%', '90'],
  ['10%+20%+30%', '0.6'],
])('applies a percent to the left side only as a whole term: %s is %s', (source, expected) => {
  expect(toDecimalText(evaluateValue(source))).toBe(expected);
});

it.each([
  ['sin30', '0.5'],
  ['sin 30°', '0.5'],
  ['17mod5', '2'],
  ['∛-8', '-2'],
  ['log10 1000', '3'],
])('accepts a function without parentheses: %s is %s', (source, expected) => {
  expect(toDecimalText(evaluateValue(source))).toBe(expected);
});

it.each([
  ['log2.5', false, '2.5'],
  ['log10.5', false, '10.5'],
  ['log25', true, '25'],
  ['log100', true, '100'],
])('reads every digit of %s as the argument of log', (source, singleLetterVariables, text) => {
  const { node } = parseExpression(source, { singleLetterVariables });

  expect(node).toMatchObject({ name: 'log', args: [{ text }] });
});

it.each([
  ['', 'incomplete'],
  ['2E', 'incomplete'],
  ['2+.', 'incomplete'],
  ['nCr(5', 'incomplete'],
  ['nCr(5)', 'argument_count'],
  ['sin(1,2)', 'argument_count'],
  ['()', 'syntax'],
  ['2 3', 'syntax'],
  ['(1,2)', 'syntax'],
])('returns the code for "%s": %s', (source, code) => {
  expect(parseExpression(source).error.code).toBe(code);
});

it('returns the span of the unexpected token', () => {
  expect(parseExpression('12+#3').error.span).toEqual({ start: 3, end: 4 });
});

it('returns too_long for 2,001 characters', () => {
  expect(parseExpression('1'.repeat(2001)).error.code).toBe('too_long');
});

it('counts a value token as one character', () => {
  expect(parseExpression(`{${'1'.repeat(3000)}}+1`).ok).toBe(true);
});

it('returns too_deep for 101 nested parentheses', () => {
  expect(parseExpression(`${'('.repeat(101)}1`).error.code).toBe('too_deep');
});

it('splits words into letters and built-in names with singleLetterVariables', () => {
  const { node } = parseExpression('2Xy+zsinx', { singleLetterVariables: true });

  expect(collectVariableNames(node)).toEqual(['x', 'y', 'z']);
});

it.each(['sin', 'ncr', 'pi', 'e', 'ans', 'mod', 'var', 'sin30'])('reserves the name %s', (name) => {
  expect(isReservedName(name)).toBe(true);
});

it.each([
  ['tax_rate', true],
  ['cost', true],
  ['e2', true],
  ['Rent', false],
  ['2x', false],
  ['a'.repeat(17), false],
])('validates the variable name %s as %s', (name, expected) => {
  expect(isValidVariableName(name)).toBe(expected);
});
