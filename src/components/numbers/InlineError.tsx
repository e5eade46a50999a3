import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_DISPLAY_SCALE, spacing } from '../../theme';
import { Icon, Text } from '../controls';
import { useAnnouncement } from '../structure';

/** An evaluation error. It is grey, because red is reserved for invalid fields and deletion. */
export function InlineError({ message }: { message: string }): ReactNode {
  useAnnouncement(message);
  return (
    <View accessible role="alert" style={styles.row}>
      <Icon icon={Info} size={19} color="textSecondary" />
      <Text
        size={17}
        color="textSecondary"
        maxFontSizeMultiplier={MAX_DISPLAY_SCALE}
        style={styles.message}
      >
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  message: { flexShrink: 1 },
});
