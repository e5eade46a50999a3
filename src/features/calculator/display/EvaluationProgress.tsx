import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Text } from '../../../components/controls';
import { useAnnouncement } from '../../../components/structure';
import { MAX_DISPLAY_SCALE, spacing, useTheme } from '../../../theme';

const MESSAGE = 'Calculating… Any key cancels';

export function EvaluationProgress(): ReactNode {
  const { colors } = useTheme();
  useAnnouncement(MESSAGE);
  return (
    <View style={styles.row}>
      <ActivityIndicator aria-hidden color={colors.accent} />
      <Text color="textSecondary" maxFontSizeMultiplier={MAX_DISPLAY_SCALE}>
        {MESSAGE}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
