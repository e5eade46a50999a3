import Square from 'lucide-react-native/icons/square';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ExplanationTopic } from '../../assistant/explanation/explanationTopic';
import { sizes, spacing, useLayout } from '../../theme';
import { Chip, IconButton, Text } from '../controls';
import { useAnnouncement } from '../structure';
import { ExplanationText, removeBoldMarkers } from './ExplanationText';
import { useExplanation } from './useExplanation';

const FAILURE_MESSAGE = 'Assistant unavailable. The explanation couldn’t be written.';

interface ExplanationProps {
  /** Read once, at mount. */
  topic: ExplanationTopic;
  title?: string;
  /** Offers a close button once the stream has ended. */
  onClose?: () => void;
}

/** A titled explanation that streams from the assistant and can be stopped. */
export function Explanation({
  topic,
  title = 'Explanation',
  onClose,
}: ExplanationProps): ReactNode {
  const { text, status, stopStreaming } = useExplanation(topic);
  const { isLargeText } = useLayout();
  const isStreaming = status === 'streaming';
  const visibleText = status === 'failed' ? FAILURE_MESSAGE : text;
  useAnnouncement(isStreaming ? null : removeBoldMarkers(visibleText));

  return (
    <View style={styles.container}>
      <View style={[styles.header, isLargeText && styles.wrappingHeader]}>
        <Text role="heading" variant="title" style={styles.title}>
          {title}
        </Text>
        {isStreaming && <Chip label="Stop" icon={Square} onPress={stopStreaming} />}
        {!isStreaming && onClose && (
          <IconButton
            icon={X}
            label="Close explanation"
            color="textSecondary"
            background="surfaceControl"
            diameter={32}
            iconSize={18}
            onPress={onClose}
          />
        )}
      </View>
      <ExplanationText text={visibleText} isStreaming={isStreaming} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingLeft: spacing.sm, gap: spacing.xs },
  header: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
  },
  wrappingHeader: { flexWrap: 'wrap' },
  title: { flexGrow: 1, flexShrink: 1 },
});
