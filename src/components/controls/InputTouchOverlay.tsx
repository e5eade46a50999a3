import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

/**
 * On Android, a right-aligned or centered input keeps a drag from its ScrollView. Render this after
 * such an input while it is not focused, inside a Pressable that focuses it.
 */
export function InputTouchOverlay(): ReactNode {
  if (Platform.OS !== 'android') return null;
  return <View collapsable={false} style={StyleSheet.absoluteFill} />;
}
