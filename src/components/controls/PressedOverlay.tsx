import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { createThemedStyles, motion } from '../../theme';

/** Tints the parent view while its control is pressed. */
export function PressedOverlay({ borderRadius }: { borderRadius: number }): ReactNode {
  const styles = useStyles();
  return <View style={[StyleSheet.absoluteFill, styles.overlay, { borderRadius }]} />;
}

const useStyles = createThemedStyles((colors) => ({
  overlay: {
    backgroundColor: colors.textPrimary,
    opacity: motion.pressedOverlayOpacity,
    pointerEvents: 'none',
  },
}));
