import fc from 'fast-check';

import { readCases } from '../../../test/readCases';
import { Rational, toDecimalText, toNumber } from '../../engine';
import { runToCompletion } from '../computation';
import { solveEquation } from './solveEquation';

const SEEDED = { seed: 1, numRuns: 200 };
const { PI } = Math;

function solveSource(source, context = {}) {
  return runToCompletion(solveEquation(source, { angleUnit: 'rad', ...context }));
}

const getRootTexts = (source, context) =>
  solveSource(source, context).roots.map(({ real }) => toDecimalText(real, 15));
const normalizeText = (text) => toDecimalText(Rational.parse(text));

describe('solveEquation', () => {
  it.each(readCases('tools').filter((row) => row.tool === 'equation'))(
    'solves $id',
    ({ input, expected }) => {
      const solution = solveSource(input.equation);

      expect(solution.status).toBe(expected.status);
      expect(
        solution.roots?.map(({ real, imaginary, multiplicity }) => [
          normalizeText(toDecimalText(real)),
          toDecimalText(imaginary ?? Rational.ZERO),
          multiplicity,
        ]),
      ).toEqual(
        expected.roots?.map(({ real, imaginary, multiplicity }) => [
          normalizeText(real),
          normalizeText(imaginary),
          multiplicity,
        ]),
      );
    },
  );

  it.each([
    ['0.4n+2.5=9.3', ['17']],
    ['3/8=t/56', ['21']],
    ['x+10%=110', ['100']],
    ['x(x+1)=6', ['-3', '2']],
    ['-x^2=-x-1', ['-0.618033988749895', '1.61803398874989']],
    ['1/x+1/(x+3)=1/2', ['-2', '3']],
    ['x^2/(x-1)=1/(x-1)', ['-1']],
    ['x^3+x=x^3+4', ['4']],
    ['pi*r^2=pi*4', ['-2', '2']],
  ])('solves %s algebraically', (source, expected) => {
    expect(getRootTexts(source)).toEqual(expected);
  });

  it.each(['x^2+6x+9=0', '0.01x^2-0.02x+0.01=0', 'x^2-2sqrt(2)x+2=0'])(
    'finds the double root of %s',
    (source) => {
      expect(solveSource(source).roots).toMatchObject([{ multiplicity: 2, imaginary: null }]);
    },
  );

  it.each(['x+1=x', '1/x=0', 'x/(x-1)=1/(x-1)', 'exp(x)=0', 'sin(x)=2', 'sqrt(x)=-1', 'tanh(x)=1'])(
    'finds no solution of %s',
    (source) => {
      expect(solveSource(source).status).toBe('no_solution');
    },
  );

  it.each(['x=x', '(x+1)^2=x^2+2x+1', 'sin(x)^2+cos(x)^2=1'])(
    'finds that %s always holds',
    (source) => {
      expect(solveSource(source).status).toBe('all_values');
    },
  );

  it.each([
    ['x^3-6x^2+11x-6=0', [1, 2, 3]],
    ['x^3-3x+2=0', [-2, 1]],
    ['2^x=x^2', [-0.7666646959621231, 2, 4]],
    ['cos(x)=x', [0.7390851332151607]],
    ['sqrt(x+7)=x+1', [2]],
    ['abs(x-2)=5', [-3, 7]],
    ['log(x)=9', [1e9]],
    ['(n!)=120', [5]],
    ['1000*1.05^t=2000', [Math.log(2) / Math.log(1.05)]],
    ['sin(x)=1', [-1.5 * PI, PI / 2, 2.5 * PI]],
  ])('solves %s numerically', (source, expected) => {
    expect(solveSource(source).roots.map(({ real }) => toNumber(real))).toEqual(
      expected.map((root) => expect.closeTo(root, 9)),
    );
  });

  it('narrows the searched range of a periodic equation', () => {
    expect(solveSource('sin(x)=0.5').method).toEqual({ kind: 'numeric', searchLimit: 10 });
  });

  it('marks only inexact numerical roots as approximate', () => {
    expect(solveSource('2^x=x^2').roots.map((root) => root.isApproximate)).toEqual([
      true,
      false,
      false,
    ]);
  });

  it.each([
    ['floor(x)=2', { start: 2, end: 3 }],
    ['abs(x)=x', { start: 0, end: 1e12 }],
    ['abs(x+100)=x+100', { start: -100, end: 1e12 }],
  ])('reports the interval on which %s holds', (source, interval) => {
    expect(solveSource(source)).toMatchObject({ roots: [], intervals: [interval] });
  });

  it('substitutes saved variables', () => {
    expect(getRootTexts('g*t=rent', { variables: { g: '4', rent: '10' } })).toEqual(['2.5']);
  });

  it.each([
    ['x+1', 'missing_equals'],
    ['x=1=2', 'extra_equals'],
    ['2=2', 'no_unknown'],
    ['x+y=2', 'too_many_unknowns'],
    ['x+=2', 'engine'],
    ['x=1/0', 'engine'],
  ])('rejects %s with %s', (source, code) => {
    expect(solveSource(source)).toMatchObject({ status: 'invalid', error: { code } });
  });

  it.each([
    ['sine', 'sin'],
    ['arctan', 'atan'],
    ['foo', null],
  ])('suggests a function for the unknown name %s', (name, suggestion) => {
    expect(solveSource(`${name}(x)=1`).error).toEqual({
      code: 'unknown_function',
      name,
      suggestion,
    });
  });

  it('returns roots that satisfy a quadratic', () => {
    const coefficient = fc.integer({ min: -50, max: 50 });
    fc.assert(
      fc.property(coefficient, coefficient, coefficient, (a, b, c) => {
        fc.pre(a !== 0);
        for (const root of solveSource(`(${a})x^2+(${b})x=(${-c})`).roots) {
          const [real, imaginary] = [
            toNumber(root.real),
            toNumber(root.imaginary ?? Rational.ZERO),
          ];

          expect(a * (real ** 2 - imaginary ** 2) + b * real + c).toBeCloseTo(0, 8);
          expect((2 * a * real + b) * imaginary).toBeCloseTo(0, 8);
        }
      }),
      SEEDED,
    );
  });
});
