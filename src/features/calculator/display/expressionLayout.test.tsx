import { DEFAULT_FORMAT_OPTIONS } from '../../../engine';
import { findNearestBoundary, layOutExpression } from './expressionLayout';
import { getExpressionSegments } from './expressionSegments';

function layOut(source: string) {
  const segments = getExpressionSegments(source, DEFAULT_FORMAT_OPTIONS);
  const { fontSize, lines } = layOutExpression(segments, 342, 28, 48);
  const lineTexts = lines.map(({ startIndex, endIndex }) =>
    segments
      .slice(startIndex, endIndex)
      .map((segment) => segment.text)
      .join(''),
  );
  return { fontSize, lineTexts };
}

it('sets a short expression at the largest size', () => {
  expect(layOut('12+3')).toEqual({ fontSize: 48, lineTexts: ['12+3'] });
});

it('shrinks an expression before it wraps', () => {
  const { fontSize, lineTexts } = layOut('123456+123456');
  expect(fontSize).toBeLessThan(48);
  expect(lineTexts).toHaveLength(1);
});

it('wraps before an operator at the smallest size', () => {
  expect(layOut('123456+123456+123456')).toEqual({
    fontSize: 28,
    lineTexts: ['123,456+123,456', '+123,456'],
  });
});

it('wraps inside a number that is longer than a line', () => {
  expect(layOut('1'.repeat(25)).lineTexts).toHaveLength(2);
});

it.each([
  [4, 3],
  [6, 2],
  [500, 0],
])('puts a tap %d points from the right edge at boundary %d', (distance, expected) => {
  expect(findNearestBoundary({ startIndex: 0, endIndex: 3 }, [10, 10, 10], distance)).toBe(
    expected,
  );
});
