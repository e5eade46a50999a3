import { useQuery } from '@tanstack/react-query';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Assistant } from '../../../assistant/assistant';
import { ASSISTANT_TIMEOUT_MS } from '../../../assistant/assistantTimeout';
import type { LabelSubject } from '../../../assistant/labels/labelSubject';
import { Button, Text } from '../../../components/controls';
import { useAnnouncement } from '../../../components/structure';
import { useServices } from '../../../services/ServicesProvider';
import { radius, sizes, spacing, useLayout } from '../../../theme';

const UNAVAILABLE_MESSAGE = 'Assistant unavailable';

function requestLabel(assistant: Assistant, subject: LabelSubject): Promise<string> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`suggestLabel timed out after ${ASSISTANT_TIMEOUT_MS} ms`)),
      ASSISTANT_TIMEOUT_MS,
    );
    assistant
      .suggestLabel(subject)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

interface LabelSuggestionProps {
  subject: LabelSubject;
  onAccept: (label: string) => void;
}

export function LabelSuggestion({ subject, onAccept }: LabelSuggestionProps): ReactNode {
  const { assistant } = useServices();
  const { isLargeText } = useLayout();
  const { data: label, isError } = useQuery({
    queryKey: ['labelSuggestion', subject],
    queryFn: () => requestLabel(assistant, subject),
  });
  const failureMessage = isError ? UNAVAILABLE_MESSAGE : null;
  useAnnouncement(label ? `Suggested: ${label}` : failureMessage);

  return (
    <View style={[styles.row, isLargeText && styles.stacked]}>
      <Text variant="caption" color="textSecondary">
        {label ? 'Suggested' : (failureMessage ?? 'Finding a label…')}
      </Text>
      {label ? (
        <Button
          variant="tonal"
          isSmall
          icon={Plus}
          label={label}
          onPress={() => onAccept(label)}
          style={styles.suggestion}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.xs,
  },
  stacked: { flexDirection: 'column', alignItems: 'flex-start' },
  suggestion: { flexShrink: 1, borderRadius: radius.xxl, paddingHorizontal: spacing.lg },
});
