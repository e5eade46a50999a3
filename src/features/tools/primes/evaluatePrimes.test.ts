import { createToolContext } from '../../../../test/createToolContext';
import { runToCompletion } from '../../../math/computation';
import { evaluatePrimes } from './evaluatePrimes';

const evaluate = (number) => runToCompletion(evaluatePrimes({ number }, createToolContext()));

it.each([
  ['1', '1 is neither prime nor composite'],
  ['7919', '7,919 is prime'],
  ['221', '221 is not prime'],
])('classifies %s', (number, caption) => {
  expect(evaluate(number).caption).toBe(caption);
});

it.each([
  ['1,001', '7 × 11 × 13'],
  ['1 001', '7 × 11 × 13'],
  ['1e3', '2³ × 5³'],
  ['2^64', '2⁶⁴'],
])('reads the pasted text %s', (number, expected) => {
  expect(evaluate(number).result.text).toBe(expected);
});

it.each(['0', '-6', '2.5', '2^64+1'])('refuses %s', (number) => {
  expect(evaluate(number).errors).toEqual({ number: 'Enter a whole number from 1 to 2⁶⁴.' });
});

it('counts all divisors but lists only the smallest', () => {
  const { divisorCount, divisors } = evaluate('18401055938125660800').result;

  expect([divisorCount, divisors.length]).toEqual([184_320, 240]);
});
