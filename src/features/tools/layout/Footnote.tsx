import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '../../../components/controls';
import { spacing } from '../../../theme';

/** A remark under a group of the form. */
export function Footnote({ text }: { text: string }): ReactNode {
  return (
    <Text variant="caption" color="textSecondary" style={styles.footnote}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  footnote: { marginTop: -spacing.xs, paddingHorizontal: spacing.sm },
});
