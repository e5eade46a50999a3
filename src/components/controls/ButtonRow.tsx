import { Children, type ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { spacing, useLayout } from '../../theme';

interface ButtonRowProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Buttons side by side, or stacked with large text. Each grows from its label's width. */
export function ButtonRow({ children, style }: ButtonRowProps): ReactNode {
  const { isLargeText } = useLayout();
  return (
    <View style={[styles.container, !isLargeText && styles.row, style]}>
      {Children.map(
        children,
        (child) => child && <View style={!isLargeText && styles.cell}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  row: { flexDirection: 'row' },
  cell: { flexGrow: 1, flexShrink: 1 },
});
