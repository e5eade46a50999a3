import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radius, spacing } from '../../../theme';
import type { ToolField } from './useToolField';

/** Outlines its parent row while field is focused or invalid. */
export function FocusRing({ field }: { field: ToolField }): ReactNode {
  const styles = useStyles();
  if (!field.isFocused && !field.visibleError) return null;
  return <View style={[styles.ring, field.visibleError ? styles.invalid : null]} />;
}

const useStyles = createThemedStyles((colors) => ({
  ring: {
    position: 'absolute',
    inset: spacing.xs,
    borderRadius: radius.xl - spacing.xs,
    borderWidth: 2,
    borderColor: colors.accent,
    pointerEvents: 'none',
  },
  invalid: { borderColor: colors.danger },
}));
