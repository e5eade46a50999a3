import fc from 'fast-check';

import { createToolContext } from '../../../../test/createToolContext';
import { runToCompletion } from '../../../math/computation';
import { parseToolInputs } from '../../../tool-catalog';
import { evaluateEquation } from './evaluateEquation';
import { evaluateSystem } from './evaluateSystem';

function solveSingle(equation) {
  const inputs = parseToolInputs('equation-solver', { equation });
  return runToCompletion(evaluateEquation(inputs, createToolContext()));
}

function solveSystem(inputs) {
  return evaluateSystem(parseToolInputs('equation-solver', inputs), createToolContext());
}

describe('evaluateEquation', () => {
  it.each([
    ['3x=1', 'x = 1/3'],
    ['x^2=8', 'x₁ = −2√2, x₂ = 2√2'],
    ['x^2=x+1', 'x₁ = (1 − √5)/2, x₂ = (1 + √5)/2'],
    ['3x^2=1', 'x₁ = −√3/3, x₂ = √3/3'],
    ['x^2+1=0', 'x₁ = −i, x₂ = i'],
    ['x^2+2x+5=0', 'x₁ = −1 − 2i, x₂ = −1 + 2i'],
    ['x^2+x+1=0', 'x₁ = (−1 − i√3)/2, x₂ = (−1 + i√3)/2'],
    ['9x^2+6x+2=0', 'x₁ = (−1 − i)/3, x₂ = (−1 + i)/3'],
  ])('writes the solutions of %s in exact form', (equation, expected) => {
    expect(solveSingle(equation).result.text).toBe(expected);
  });

  it.each([
    ['2x²+3x−5=0', 'x₁ = −2.5, x₂ = 1'],
    ['X^2 – 5X + 6 = 0', 'x₁ = 2, x₂ = 3'],
    ['2 × n = $1,250.50', 'n = 625.25'],
    ['2x = 1.234,56', 'x = 617.28'],
    ['2 x - 3 = 1', 'x = 2'],
    ['x**2 == 9', 'x₁ = −3, x₂ = 3'],
  ])('reads the pasted text %s', (equation, expected) => {
    expect(solveSingle(equation).result?.text).toBe(expected);
  });

  it.each([
    ['x+1=x', 'No solution'],
    ['2(t+1)=2t+2', 'True for every t'],
    ['2^x=0', 'No solution found'],
  ])('states the outcome of %s', (equation, expected) => {
    expect(solveSingle(equation).result.text).toBe(expected);
  });

  it('refuses a number that follows the unknown without a sign', () => {
    expect(solveSingle('2x 3 = 12').errors).toEqual({
      equation: 'Write “x 3” as x^3 or as 3x.',
    });
  });

  it('states the range of a numerical search', () => {
    expect(solveSingle('sin(x)=0.5').result.note).toBe(
      'Searched real values from −1,000 to 1,000.',
    );
  });

  it('gives a result or a message for any text', () => {
    const fragment = fc.constantFrom(
      ...'x x x 2 0 0.5 1E99 pi + - * / ^ ^2 ( ) sqrt( ln( ! %'.split(' '),
    );
    const side = fc.array(fragment, { minLength: 1, maxLength: 5 }).map((parts) => parts.join(''));
    fc.assert(
      fc.property(side, side, (left, right) => {
        const { result, errors } = solveSingle(`${left}=${right}`);

        expect(result?.text ?? errors.equation).toEqual(expect.stringMatching(/\S/));
      }),
      { seed: 1, numRuns: 500 },
    );
  });

  it('states a range of solutions', () => {
    expect(solveSingle('floor(x)=2').result.note).toBe('True for every x between 2 and 3.');
  });

  it('saves the angle unit that it solved with', () => {
    expect(solveSingle('sin(x)=0.5').result.record.resolvedInputs).toMatchObject({
      angleUnit: 'deg',
    });
  });
});

describe('evaluateSystem', () => {
  it('reads a blank coefficient as 0', () => {
    const rows = [
      { coefficients: ['', '2'], constant: '1' },
      { coefficients: ['3'], constant: '1' },
    ];

    expect(solveSystem({ rows }).result.text).toBe('x = 1/3, y = 0.5');
  });

  it('checks each typed equation with the solution', () => {
    const { result } = solveSystem({ systemEntry: 'equations', equations: ['2a+b=1', 'a-b=2'] });

    expect(result.checks).toEqual(['2 × 1 + (−1) = 1', '1 − (−1) = 2']);
  });

  it('reports an error beside the equation that has it', () => {
    const { errors } = solveSystem({ systemEntry: 'equations', equations: ['x+y=1', 'xy=2'] });

    expect(Object.keys(errors)).toEqual(['equation-1']);
  });
});
