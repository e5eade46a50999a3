import { createUniformGrid, sampleCurve } from './sampling';

function getSegmentRanges(evaluate) {
  const xs = createUniformGrid(-2.03, 2.01, 100);
  const segments = sampleCurve(evaluate, xs, { bisectionCount: 30, minJump: 0.01 });
  return segments.map((segment) => [segment.xs[0], segment.xs.at(-1)]);
}

const createRangeMatchers = (ranges) =>
  ranges.map((range) => range.map((x) => expect.closeTo(x, 6)));

describe('sampleCurve', () => {
  it.each([
    ['a parabola', (x) => x * x],
    ['a vertical tangent', Math.cbrt],
    ['a steep sigmoid', (x) => Math.tanh(1000 * x)],
  ])('keeps %s in one segment', (_name, evaluate) => {
    expect(getSegmentRanges(evaluate)).toHaveLength(1);
  });

  it('splits the curve at each pole', () => {
    const pole = Math.PI / 2;

    expect(getSegmentRanges(Math.tan)).toEqual(
      createRangeMatchers([
        [-2.03, -pole],
        [-pole, pole],
        [pole, 2.01],
      ]),
    );
  });

  it('splits the curve at each jump', () => {
    expect(getSegmentRanges(Math.floor)).toHaveLength(6);
  });

  it('extends the curve to the edges of its domain', () => {
    expect(getSegmentRanges((x) => Math.sqrt(1 - x * x))).toEqual(createRangeMatchers([[-1, 1]]));
  });

  it('returns no segment for a function that is nowhere defined', () => {
    expect(getSegmentRanges(() => NaN)).toEqual([]);
  });
});
