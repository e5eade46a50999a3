import { getSourceFragments, isGroupStart, toSource, type EditorToken } from './editorToken';

/** An expression being edited. */
export interface Draft {
  tokens: readonly EditorToken[];
  /** The number of tokens before the caret. */
  caretIndex: number;
}

export const EMPTY_DRAFT: Draft = { tokens: [], caretIndex: 0 };

export function createDraft(tokens: readonly EditorToken[]): Draft {
  return { tokens, caretIndex: tokens.length };
}

export function getPreviousToken(draft: Draft): EditorToken | undefined {
  return draft.tokens[draft.caretIndex - 1];
}

export function getTokensBeforeCaret(draft: Draft): readonly EditorToken[] {
  return draft.tokens.slice(0, draft.caretIndex);
}

/** Returns the caret's offset in the draft's source text. */
export function getCaretOffset(draft: Draft): number {
  return toSource(getTokensBeforeCaret(draft)).length;
}

/** Returns the index of the last token boundary at or before sourceOffset. */
export function getCaretIndexAt(tokens: readonly EditorToken[], sourceOffset: number): number {
  let tokenEnd = 0;
  for (const [index, fragment] of getSourceFragments(tokens).entries()) {
    tokenEnd += fragment.length;
    if (tokenEnd > sourceOffset) return index;
  }
  return tokens.length;
}

export function insertTokens(draft: Draft, insertedTokens: readonly EditorToken[]): Draft {
  const { tokens, caretIndex } = draft;
  return {
    tokens: [...tokens.slice(0, caretIndex), ...insertedTokens, ...tokens.slice(caretIndex)],
    caretIndex: caretIndex + insertedTokens.length,
  };
}

/** Puts leadingTokens at startIndex and trailingTokens at the caret, which moves past them. */
export function wrapTokens(
  draft: Draft,
  startIndex: number,
  leadingTokens: readonly EditorToken[],
  trailingTokens: readonly EditorToken[],
): Draft {
  const { tokens } = insertTokens({ ...draft, caretIndex: startIndex }, leadingTokens);
  const caretIndex = draft.caretIndex + leadingTokens.length;
  return insertTokens({ tokens, caretIndex }, trailingTokens);
}

export function deletePreviousToken(draft: Draft): Draft {
  if (draft.caretIndex === 0) return draft;
  const caretIndex = draft.caretIndex - 1;
  return { tokens: draft.tokens.filter((_, index) => index !== caretIndex), caretIndex };
}

function isNumberPart(tokens: readonly EditorToken[], index: number): boolean {
  const isExponentSign = tokens[index]?.text === '-' && tokens[index - 1]?.text === 'E';
  return tokens[index]?.kind === 'numeral' || isExponentSign;
}

function findNumberStart(tokens: readonly EditorToken[], endIndex: number): number {
  let startIndex = endIndex;
  while (isNumberPart(tokens, startIndex - 1)) startIndex -= 1;
  return startIndex;
}

/** Returns the characters of the number that touches the caret, on each side of it. */
export function getNumberAtCaret({ tokens, caretIndex }: Draft): { before: string; after: string } {
  let endIndex = caretIndex;
  while (isNumberPart(tokens, endIndex)) endIndex += 1;
  const texts = tokens.map((token) => token.text);
  return {
    before: texts.slice(findNumberStart(tokens, caretIndex), caretIndex).join(''),
    after: texts.slice(caretIndex, endIndex).join(''),
  };
}

function findGroupStart(tokens: readonly EditorToken[], closeIndex: number): number {
  let depth = 0;
  for (let index = closeIndex; index >= 0; index -= 1) {
    if (tokens[index].kind === 'close') depth += 1;
    if (isGroupStart(tokens[index])) depth -= 1;
    if (depth === 0) return index;
  }
  return 0;
}

/** Returns the index of the first token of the operand that ends at the caret. */
export function findOperandStart({ tokens, caretIndex }: Draft): number {
  let index = caretIndex - 1;
  while (index > 0 && tokens[index].kind === 'postfix') index -= 1;
  if (tokens[index].kind === 'close') index = findGroupStart(tokens, index);
  else if (tokens[index].kind === 'numeral') index = findNumberStart(tokens, index);
  while (tokens[index - 1]?.kind === 'prefix') index -= 1;
  return index;
}
