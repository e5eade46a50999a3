import fc from 'fast-check';

import { formatBitwiseExpression, tokenizeBitwiseExpression } from '../../../math/bitwise/tokens';
import { editTokens, evaluateLiveTokens } from './editTokens';

const digit = (character) => ({ kind: 'digit', digit: character });
const operator = (operation) => ({ kind: 'operator', operation });

function applyEdit(source, edit, base = 10) {
  const edited = editTokens(tokenizeBitwiseExpression(source, base).tokens, edit, base);
  return edited.ok ? formatBitwiseExpression(edited.tokens, base) : edited.code;
}

it.each([
  ['12', digit('3'), '123'],
  ['0', digit('3'), '3'],
  ['-1', digit('2'), '-12'],
  ['(1)', digit('2'), '(1) × 2'],
  ['', operator('add'), '0 +'],
  ['1 +', operator('xor'), '1 XOR'],
  ['1 + 2', { kind: 'not' }, '1 + NOT 2'],
  ['NOT (1 + 2)', { kind: 'not' }, '(1 + 2)'],
  ['1 + 2', { kind: 'negate' }, '1 + -2'],
  ['1 − (2)', { kind: 'negate' }, '1 − − (2)'],
  ['− (2)', { kind: 'negate' }, '(2)'],
  ['1', { kind: 'close' }, '1'],
  ['1 + 23', { kind: 'backspace' }, '1 + 2'],
  ['1 + -2', { kind: 'backspace' }, '1 +'],
])('edits %j with %j', (source, edit, expected) => {
  expect(applyEdit(source, edit)).toBe(expected);
});

it.each([
  ['922337203685477580', 10],
  ['1000000000000000', 16],
])('rejects a digit that takes %s past 64 bits', (source, base) => {
  expect(applyEdit(source, digit('8'), base)).toBe('out_of_range');
});

it('leaves a well-formed expression after any sequence of keys', () => {
  const edit = fc.constantFrom(
    ...['0', '1', '7'].map(digit),
    ...['subtract', 'multiply', 'and'].map(operator),
    ...['not', 'negate', 'open', 'close', 'backspace'].map((kind) => ({ kind })),
  );
  fc.assert(
    fc.property(fc.array(edit, { maxLength: 15, size: 'max' }), (edits) => {
      const source = edits.reduce((text, nextEdit) => applyEdit(text, nextEdit), '');

      expect(evaluateLiveTokens(tokenizeBitwiseExpression(source, 10).tokens).ok).toBe(true);
    }),
    { seed: 1, numRuns: 500 },
  );
});
