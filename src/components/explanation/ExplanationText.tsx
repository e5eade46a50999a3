import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { createThemedStyles, radius, spacing } from '../../theme';
import { Text } from '../controls';

const BOLD_MARKER = '**';
const PULSE_PERIOD_MS = 900;
const FONT_SIZE = 17;

interface ExplanationTextProps {
  /** Paragraphs are separated by a blank line, and `**` encloses bold text. */
  text: string;
  isStreaming: boolean;
}

export function removeBoldMarkers(text: string): string {
  return text.replaceAll(BOLD_MARKER, '');
}

export function ExplanationText({ text, isStreaming }: ExplanationTextProps): ReactNode {
  const paragraphs = text.split('\n\n');
  return (
    <View style={layoutStyles.paragraphs}>
      {paragraphs.map((paragraph, paragraphIndex) => (
        <Text key={paragraphIndex} size={FONT_SIZE}>
          {paragraph.split(BOLD_MARKER).map((segment, segmentIndex) =>
            segmentIndex % 2 === 0 ? (
              segment
            ) : (
              <Text key={segmentIndex} size={FONT_SIZE} weight={600}>
                {segment}
              </Text>
            ),
          )}
          {isStreaming && paragraphIndex === paragraphs.length - 1 && <PulsingDot />}
        </Text>
      ))}
    </View>
  );
}

function PulsingDot(): ReactNode {
  const styles = useStyles();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.3, { duration: PULSE_PERIOD_MS / 2 }), -1, true));
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return <Animated.View style={[styles.dot, pulseStyle]} />;
}

const layoutStyles = StyleSheet.create({ paragraphs: { gap: spacing.md } });

const useStyles = createThemedStyles((colors) => ({
  dot: { width: 10, height: 10, borderRadius: radius.full, backgroundColor: colors.accent },
}));
