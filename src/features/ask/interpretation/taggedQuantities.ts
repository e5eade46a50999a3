import type { Quantity } from '../../../assistant/interpretation';

const LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

export interface TaggedQuantity {
  quantity: Quantity;
  /** Index in the candidate's quantities. */
  quantityIndex: number;
  /** Null for a value that is not in the question. */
  letter: string | null;
}

export interface QuestionSegment {
  text: string;
  /** Position in the tagged quantities, or null for plain text. */
  tagIndex: number | null;
}

/** A to Z, then A2 to Z2, and so on. */
function getLetter(index: number): string {
  const cycle = Math.floor(index / LETTERS.length);
  return LETTERS[index % LETTERS.length] + (cycle > 0 ? cycle + 1 : '');
}

function isFromQuestion({ status }: Quantity): boolean {
  return status !== 'assumed' && status !== 'missing';
}

/** Orders quantities as in the question, with assumed and missing values last, and letters them. */
export function tagQuantities(quantities: Quantity[]): TaggedQuantity[] {
  const getPosition = (quantity: Quantity): number =>
    quantity.span?.start ?? Number.MAX_SAFE_INTEGER;
  let letterCount = 0;
  return quantities
    .map((quantity, quantityIndex) => ({ quantity, quantityIndex }))
    .sort((left, right) => getPosition(left.quantity) - getPosition(right.quantity))
    .map((entry) => ({
      ...entry,
      letter: isFromQuestion(entry.quantity) ? getLetter(letterCount++) : null,
    }));
}

/** Splits question into words that wrap as units; a highlight keeps its adjacent punctuation. */
export function splitIntoWords(question: string, tags: TaggedQuantity[]): QuestionSegment[][] {
  const words: QuestionSegment[][] = [[]];

  function appendPlainText(text: string): void {
    text.split(/\s+/).forEach((fragment, fragmentIndex) => {
      if (fragmentIndex > 0) words.push([]);
      if (fragment !== '') words[words.length - 1].push({ text: fragment, tagIndex: null });
    });
  }

  let offset = 0;
  tags.forEach(({ quantity: { span } }, tagIndex) => {
    if (!span || span.start < offset) return;
    appendPlainText(question.slice(offset, span.start));
    words[words.length - 1].push({ text: question.slice(span.start, span.end), tagIndex });
    offset = span.end;
  });
  appendPlainText(question.slice(offset));
  return words.filter((word) => word.length > 0);
}
