import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { Text } from '../controls/Text';

interface EmptyStateProps {
  title: string;
  message: string;
  illustration?: ReactNode;
  /** A button for the next step. */
  action?: ReactNode;
}

export function EmptyState({ title, message, illustration, action }: EmptyStateProps): ReactNode {
  return (
    <View style={styles.container}>
      {illustration && (
        <View aria-hidden style={styles.illustration}>
          {illustration}
        </View>
      )}
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      <Text color="textSecondary" align="center" style={styles.message}>
        {message}
      </Text>
      {action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xxl,
  },
  illustration: { marginBottom: spacing.md },
  message: { maxWidth: 330 },
  action: { marginTop: spacing.md },
});
