import type { ReactNode } from 'react';

import { Text } from '../../../components/controls';
import { useLayout } from '../../../theme';

const FONT_SIZES = { regular: 26, reduced: 21, smallest: 17 };
const LONG_QUESTION_LENGTH = 90;

/** The question's font size, which is smaller on a small screen and for a long question. */
export function useQuestionFontSize(question: string): number {
  const { isCompact } = useLayout();
  const isLong = question.length > LONG_QUESTION_LENGTH;
  if (isCompact && isLong) return FONT_SIZES.smallest;
  return isCompact || isLong ? FONT_SIZES.reduced : FONT_SIZES.regular;
}

export function QuestionText({ question }: { question: string }): ReactNode {
  return (
    <Text variant="question" size={useQuestionFontSize(question)}>
      {question}
    </Text>
  );
}
