import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';

import type { Quantity } from '../../../assistant/interpretation';
import { Text } from '../../../components/controls';
import { createThemedStyles, radius } from '../../../theme';
import { useQuestionFontSize } from '../question/QuestionText';
import { createTagEntrance, QuantityTag } from './QuantityTag';
import { type QuestionSegment, splitIntoWords, tagQuantities } from './taggedQuantities';

/** Sizes in em. */
const WORD_GAP = 0.24;
const TAG_DIAMETER = 0.72;

interface HighlightedQuestionProps {
  question: string;
  quantities: Quantity[];
}

/** Each word is its own view, because nested Text ignores padding and radius on a phone. */
export function HighlightedQuestion({ question, quantities }: HighlightedQuestionProps): ReactNode {
  const styles = useStyles();
  const fontSize = useQuestionFontSize(question);
  const tags = tagQuantities(quantities);

  function renderSegment({ text, tagIndex }: QuestionSegment, segmentIndex: number): ReactNode {
    const textProps = { variant: 'question', size: fontSize, style: styles.text } as const;
    if (tagIndex === null) {
      return (
        <Text key={segmentIndex} {...textProps}>
          {text}
        </Text>
      );
    }
    const { letter, quantity } = tags[tagIndex];
    const isUnused = quantity.status === 'unused';
    return (
      <Animated.View
        key={segmentIndex}
        entering={createTagEntrance(tagIndex)}
        style={[styles.highlight, isUnused && styles.unusedHighlight]}
      >
        {letter && (
          <QuantityTag letter={letter} diameter={fontSize * TAG_DIAMETER} isMuted={isUnused} />
        )}
        <Text {...textProps} weight={600} color={isUnused ? 'textSecondary' : 'accent'}>
          {text}
        </Text>
      </Animated.View>
    );
  }

  return (
    <View
      accessible
      aria-label={question}
      style={[styles.question, { columnGap: fontSize * WORD_GAP }]}
    >
      {splitIntoWords(question, tags).map((segments, wordIndex) => (
        <View key={wordIndex} style={styles.word}>
          {segments.map(renderSegment)}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  question: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 4 },
  word: { maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  text: { flexShrink: 1, maxWidth: '100%' },
  highlight: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingLeft: 7,
    paddingRight: 8,
    borderRadius: radius.sm,
    backgroundColor: colors.accentSubtle,
  },
  unusedHighlight: { backgroundColor: colors.surfaceBase },
}));
