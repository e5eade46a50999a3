import { type ReactNode, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Text } from '../../../components/controls';
import { useAnnouncement } from '../../../components/structure';
import type { NumberBase } from '../../../math/bitwise/int64';
import { type BitwiseToken, formatBitwiseExpression } from '../../../math/bitwise/tokens';
import { useFormatOptions } from '../../../state/settings/useSettings';
import { MAX_DISPLAY_SCALE, spacing } from '../../../theme';
import { AccentedOperators } from '../layout/AccentedOperators';
import { formatGroupedInt64 } from './programmerText';

export const EXPRESSION_LINE_HEIGHT = 26;

interface ExpressionLineProps {
  tokens: BitwiseToken[];
  base: NumberBase;
  /** Replaces the word size. */
  errorMessage: string | undefined;
}

/** The calculation so far, scrolled to its end. A lone number is only in the base rows. */
export function ExpressionLine({ tokens, base, errorMessage }: ExpressionLineProps): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  const options = useFormatOptions();
  useAnnouncement(errorMessage ?? null);
  const isLoneNumber = tokens.length === 1 && tokens[0].kind === 'number';
  const text = isLoneNumber
    ? ''
    : formatBitwiseExpression(tokens, base, (value) => formatGroupedInt64(value, base, options));
  return (
    <View style={styles.line}>
      <Text
        variant="caption"
        color="textSecondary"
        weight={errorMessage ? 600 : 400}
        maxFontSizeMultiplier={MAX_DISPLAY_SCALE}
      >
        {errorMessage ?? '64-bit signed'}
      </Text>
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        onContentSizeChange={() => scrollRef.current?.scrollToEnd({ animated: false })}
        contentContainerStyle={styles.content}
      >
        <Text variant="monospace" color="textSecondary" maxFontSizeMultiplier={MAX_DISPLAY_SCALE}>
          <AccentedOperators text={text} />
        </Text>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: EXPRESSION_LINE_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
  },
  content: { flexGrow: 1, justifyContent: 'flex-end' },
});
