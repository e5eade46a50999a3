import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radius, spacing } from '../../theme';

/** Outlines its parent row of a ListGroup, to show focus, selection or an error. */
export function RowOutline({ isInvalid = false }: { isInvalid?: boolean }): ReactNode {
  const styles = useStyles();
  return <View style={[styles.outline, isInvalid && styles.invalid]} />;
}

const useStyles = createThemedStyles((colors) => ({
  outline: {
    position: 'absolute',
    inset: spacing.xs,
    borderRadius: radius.xl - spacing.xs,
    borderWidth: 2,
    borderColor: colors.accent,
    pointerEvents: 'none',
  },
  invalid: { borderColor: colors.danger },
}));
