import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radius, spacing } from '../../theme';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  isAccented?: boolean;
  /** On an input panel, which has the badge's usual color. */
  isOnPanel?: boolean;
}

export function Badge({ label, isAccented = false, isOnPanel = false }: BadgeProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.badge, isOnPanel && styles.onPanel, isAccented && styles.accented]}>
      <Text
        variant="captionSmall"
        size={12}
        weight={600}
        color={isAccented ? 'accent' : 'textSecondary'}
      >
        {label}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    minHeight: 24,
    minWidth: 28,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radius.xs,
    backgroundColor: colors.surfaceBase,
  },
  onPanel: { backgroundColor: colors.surfaceControl },
  accented: { backgroundColor: colors.accentSubtle },
}));
