import type { ExpressionSegment } from './expressionSegments';
import { fitFontSize, measureText } from '../../../components/numbers/textMetrics';
import { measureVariableToken } from '../../../components/numbers/VariableToken';

/** In em: the space on each side of a binary operator, and around a variable or a value. */
const OPERATOR_PADDING = 0.17;
const TOKEN_PADDING = 0.05;
/** In em. Wrapped lines are further apart, so that variable tokens do not touch. */
export const LINE_HEIGHT = 1.2;
export const WRAPPED_LINE_HEIGHT = 1.36;
/** The font size of a variable or a value, relative to the expression's. */
export const TOKEN_FONT_SCALE = 0.72;

/** A half-open range of segment indexes. */
export interface ExpressionLine {
  startIndex: number;
  endIndex: number;
}

interface ExpressionLayout {
  fontSize: number;
  lines: ExpressionLine[];
}

export function isTokenSegment({ role }: ExpressionSegment): boolean {
  return role === 'variable' || role === 'value';
}

/** Returns the space on each side of the segment, in em. */
export function getSegmentPadding(segment: ExpressionSegment): number {
  if (isTokenSegment(segment)) return TOKEN_PADDING;
  return segment.isSpaced ? OPERATOR_PADDING : 0;
}

function measureSegment(segment: ExpressionSegment): number {
  const textWidth = isTokenSegment(segment)
    ? measureVariableToken(segment.text, segment.role === 'value') * TOKEN_FONT_SCALE
    : measureText(segment.text, 'expression');
  return textWidth + 2 * getSegmentPadding(segment);
}

function isBreakOpportunity(segments: readonly ExpressionSegment[], index: number): boolean {
  return segments[index].isSpaced || segments[index - 1].text.endsWith(' ');
}

/** Breaks before an operator or after a comma, and inside a number only when it fills a line. */
function breakLines(segments: readonly ExpressionSegment[], lineWidthEm: number): ExpressionLine[] {
  const lines: ExpressionLine[] = [];
  let startIndex = 0;
  while (startIndex < segments.length) {
    let endIndex = startIndex + 1;
    let breakIndex: number | null = null;
    let widthEm = measureSegment(segments[startIndex]);
    for (; endIndex < segments.length; endIndex += 1) {
      if (isBreakOpportunity(segments, endIndex)) breakIndex = endIndex;
      widthEm += measureSegment(segments[endIndex]);
      if (widthEm > lineWidthEm) break;
    }
    if (endIndex < segments.length) endIndex = breakIndex ?? endIndex;
    lines.push({ startIndex, endIndex });
    startIndex = endIndex;
  }
  return lines;
}

/** Shrinks the expression to fit one line, and wraps it once it has reached minFontSize. */
export function layOutExpression(
  segments: readonly ExpressionSegment[],
  availableWidth: number,
  minFontSize: number,
  maxFontSize: number,
): ExpressionLayout {
  const widths = segments.map(measureSegment);
  const widthEm = widths.reduce((sum, width) => sum + width, 0);
  // A recalled value cannot wrap, so a very long one lowers the minimum.
  const wrappingSize = Math.min(minFontSize, availableWidth / Math.max(0, ...widths));
  const fontSize = fitFontSize(widthEm, availableWidth, wrappingSize, maxFontSize);
  return { fontSize, lines: breakLines(segments, availableWidth / fontSize) };
}

/** Returns the segment boundary nearest to a point on a right-aligned line. */
export function findNearestBoundary(
  line: ExpressionLine,
  segmentWidths: readonly number[],
  distanceFromRight: number,
): number {
  let boundaryIndex = line.endIndex;
  let remainingDistance = distanceFromRight;
  while (boundaryIndex > line.startIndex) {
    const width = segmentWidths[boundaryIndex - 1];
    if (remainingDistance < width / 2) break;
    remainingDistance -= width;
    boundaryIndex -= 1;
  }
  return boundaryIndex;
}
