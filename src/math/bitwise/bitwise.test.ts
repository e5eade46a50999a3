import fc from 'fast-check';

import { readCases } from '../../../test/readCases';
import { evaluateBitwiseTokens } from './evaluate';
import { applyBinaryOperation, formatInt64, isBitSet, parseInt64, toggleBit } from './int64';
import { formatBitwiseExpression, tokenizeBitwiseExpression } from './tokens';

const SEEDED = { seed: 1, numRuns: 300 };
const int64 = fc.bigInt({ min: -(2n ** 63n), max: 2n ** 63n - 1n });
const numberBase = fc.constantFrom(2, 8, 10, 16);

function evaluateSource(source, base) {
  const tokenized = tokenizeBitwiseExpression(source, base);
  return tokenized.ok ? evaluateBitwiseTokens(tokenized.tokens) : tokenized;
}

const evaluateToDecimal = (source, base = 10) => String(evaluateSource(source, base).value);

describe('64-bit integers', () => {
  it.each(readCases('tools').filter((row) => row.tool === 'programmer'))(
    'calculates $id',
    ({ input, expected }) => {
      const parseOperand = (text) => parseInt64(text, input.base).value;
      const value =
        input.operation === 'parse'
          ? parseOperand(input.text)
          : applyBinaryOperation(
              parseOperand(input.left),
              input.operation,
              parseOperand(input.right),
            ).value;

      expect({ dec: formatInt64(value, 10), hex: formatInt64(value, 16) }).toEqual(expected);
    },
  );

  it('parses what it formats, in every base', () => {
    fc.assert(
      fc.property(int64, numberBase, (value, base) => {
        expect(parseInt64(formatInt64(value, base), base)).toEqual({ ok: true, value });
      }),
      SEEDED,
    );
  });

  it('inverts the toggled bit', () => {
    fc.assert(
      fc.property(int64, fc.nat(63), (value, bitIndex) => {
        expect(isBitSet(toggleBit(value, bitIndex), bitIndex)).toBe(!isBitSet(value, bitIndex));
      }),
      SEEDED,
    );
  });
});

describe('bitwise expressions', () => {
  it.each([
    ['1 << 64', '0'],
    ['1 << 9223372036854775807', '0'],
    ['-5 >> 200', '-1'],
    ['-5 >>> 64', '0'],
  ])('does not mask the shift count in %s', (source, expected) => {
    expect(evaluateToDecimal(source)).toBe(expected);
  });

  it('wraps the minimum divided by -1', () => {
    expect(evaluateToDecimal('-9223372036854775808 / -1')).toBe('-9223372036854775808');
  });

  it('gives mod the sign of the dividend', () => {
    expect(evaluateToDecimal('-7 mod 2')).toBe('-1');
  });

  it.each([
    ['1 OR 2 AND 4', '1'],
    ['1 << 2 + 1', '8'],
    ['6 XOR 3 AND 1', '7'],
    ['NOT 0 + 1', '0'],
    ['10 - 3 - 2', '5'],
    ['2 * -(3 + 4', '-14'],
  ])('applies C precedence to %s', (source, expected) => {
    expect(evaluateToDecimal(source)).toBe(expected);
  });

  it.each([
    ['0x3C & 0b1111', 10, '12'],
    ['#c0ffee', 10, '12648430'],
    ['12,648,430', 10, '12648430'],
    ['1_000', 10, '1000'],
    ['1100 0000', 2, '192'],
    ['dead beef', 16, '3735928559'],
    ['0B11', 16, '2833'],
    ['−5', 10, '-5'],
  ])('reads the pasted text %s in base %i', (source, base, expected) => {
    expect(evaluateToDecimal(source, base)).toBe(expected);
  });

  it.each([
    ['102', 2, 'invalid_digit'],
    ['1.5', 10, 'invalid_digit'],
    ['9223372036854775808', 10, 'out_of_range'],
    ['1FFFFFFFFFFFFFFFF', 16, 'out_of_range'],
    ['1 / 0', 10, 'division_by_zero'],
    ['1 << -1', 10, 'negative_shift'],
    ['1 +', 10, 'incomplete'],
    ['1 )', 10, 'syntax_error'],
    ['('.repeat(201), 10, 'too_long'],
  ])('rejects %s in base %i with %s', (source, base, code) => {
    expect(evaluateSource(source, base)).toMatchObject({ ok: false, code });
  });
});

describe('formatBitwiseExpression', () => {
  it('keeps the value of an expression when the base changes', () => {
    fc.assert(
      fc.property(int64, int64, numberBase, (left, right, base) => {
        const source = `NOT (${left} − ${right}) XOR ${right}`;
        const { tokens } = tokenizeBitwiseExpression(source, 10);

        expect(evaluateToDecimal(formatBitwiseExpression(tokens, base), base)).toBe(
          evaluateToDecimal(source),
        );
      }),
      SEEDED,
    );
  });
});
