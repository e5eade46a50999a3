import {
  type DisplayToken,
  type FormatOptions,
  getDisplayTokens,
  toSuperscript,
} from '../../../engine';

/** The smallest displayed unit of an expression; the caret can rest after any of them. */
export interface ExpressionSegment {
  text: string;
  role: 'plain' | 'operator' | 'variable' | 'value';
  /** True for a binary operator, which has a space on each side. */
  isSpaced: boolean;
  /** The source offset just past the segment. */
  sourceEnd: number;
}

function createPlainSegment(text: string, sourceEnd: number): ExpressionSegment {
  return { text, role: 'plain', isSpaced: false, sourceEnd };
}

/** Returns one segment for each source character, with any group separator after its digit. */
function splitNumber({ text, span }: DisplayToken, options: FormatOptions): ExpressionSegment[] {
  const segments: ExpressionSegment[] = [];
  for (const character of text) {
    const isGroupSeparator = character === options.groupSeparator || /\s/.test(character);
    if (isGroupSeparator) segments[segments.length - 1].text += character;
    else segments.push(createPlainSegment(character, span.start + segments.length + 1));
  }
  return segments;
}

/**
 * Returns the number of tokens in the power that starts at index, when it can be raised without
 * changing how the expression reads (2^10, 2^−3), and otherwise 0 (2^0.5, 2^3!, 2^3^4).
 */
function countSuperscriptTokens(tokens: readonly DisplayToken[], index: number): number {
  if (tokens[index].text !== '^' || /[²³]/.test(tokens[index - 1]?.text ?? '')) return 0;
  const tokenCount = tokens[index + 1]?.text === '−' ? 3 : 2;
  const exponent = tokens[index + tokenCount - 1];
  const isInteger = exponent?.kind === 'number' && /^\d+$/.test(exponent.text);
  const isExponentComplete = !/^[\^!%²³]$/.test(tokens[index + tokenCount]?.text ?? '');
  return isInteger && isExponentComplete ? tokenCount : 0;
}

function raiseToken({ text, span }: DisplayToken): ExpressionSegment[] {
  return [...text].map((character, index) =>
    createPlainSegment(character === '−' ? '⁻' : toSuperscript(character), span.start + index + 1),
  );
}

function toSegments(token: DisplayToken, options: FormatOptions): ExpressionSegment[] {
  const { kind, text, isSpaced, span } = token;
  if (kind === 'number') return splitNumber(token, options);
  if (kind === 'variable' || kind === 'value') {
    return [{ text, role: kind, isSpaced, sourceEnd: span.end }];
  }
  const role = isSpaced || text === '^' ? 'operator' : 'plain';
  const isArgumentSeparator = text === ',' || text === ';';
  return [{ text: isArgumentSeparator ? `${text} ` : text, role, isSpaced, sourceEnd: span.end }];
}

export function getExpressionSegments(source: string, options: FormatOptions): ExpressionSegment[] {
  const tokens = getDisplayTokens(source, options);
  const segments: ExpressionSegment[] = [];
  let index = 0;
  while (index < tokens.length) {
    const superscriptTokenCount = countSuperscriptTokens(tokens, index);
    if (superscriptTokenCount > 0) {
      segments.push(...tokens.slice(index + 1, index + superscriptTokenCount).flatMap(raiseToken));
    } else {
      segments.push(...toSegments(tokens[index], options));
    }
    index += Math.max(superscriptTokenCount, 1);
  }
  return segments;
}
