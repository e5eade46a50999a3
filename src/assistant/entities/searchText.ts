import type { Span } from '../interpretation';

/** Stands in for each character that an entity has claimed. */
const MASK_CHARACTER = '\u0000';

const CHARACTER_REPLACEMENTS: readonly [RegExp, string][] = [
  [/[‘’′`´]/g, "'"],
  [/[“”″]/g, '"'],
  [/[−–‑]/g, '-'],
  [/[\u00a0\u2009\u202f\t]/g, ' '],
  [/⁄/g, '/'],
];

/** Lower-cases question and folds its quotes, dashes and spaces. Every index stays the same. */
export function createSearchText(question: string): string {
  return CHARACTER_REPLACEMENTS.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    question.replace(/[A-ZÀ-Þ]+/g, (letters) => letters.toLowerCase()),
  );
}

/** Hides the span of each item from later searches. Every index stays the same. */
export function maskSpans(searchText: string, items: readonly { span: Span }[]): string {
  return items.reduce(
    (text, { span }) =>
      text.slice(0, span.start) +
      MASK_CHARACTER.repeat(span.end - span.start) +
      text.slice(span.end),
    searchText,
  );
}

/** Matches stickyPattern, which has the `y` flag, exactly at index. */
export function matchAt(
  stickyPattern: RegExp,
  text: string,
  index: number,
): RegExpExecArray | null {
  stickyPattern.lastIndex = index;
  return stickyPattern.exec(text);
}

export function getMatchSpan(match: RegExpExecArray): Span {
  return { start: match.index, end: match.index + match[0].length };
}

/** Returns the fields that every entity has. */
export function locateText(question: string, span: Span): { span: Span; text: string } {
  return { span, text: question.slice(span.start, span.end) };
}

export function sortBySpan<Item extends { span: Span }>(items: readonly Item[]): Item[] {
  return [...items].sort((first, second) => first.span.start - second.span.start);
}

/** Returns a pattern that matches any of words, longest first. */
export function joinAlternatives(words: Iterable<string>): string {
  return [...words].sort((first, second) => second.length - first.length).join('|');
}

export function isOverlapping(first: Span, second: Span): boolean {
  return first.start < second.end && second.start < first.end;
}
