import { type ReactNode, useState } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

export interface ChartSize {
  width: number;
  height: number;
}

interface ChartFrameProps extends Omit<ViewProps, 'children'> {
  /** What a screen reader says in place of the picture. */
  summary: string;
  children: (size: ChartSize) => ReactNode;
}

/** Measures itself, and presents its children to screen readers as one described image. */
export function ChartFrame({ summary, children, ...viewProps }: ChartFrameProps): ReactNode {
  const [size, setSize] = useState<ChartSize | null>(null);
  return (
    <View
      accessible
      accessibilityRole="image"
      aria-label={summary}
      onLayout={({ nativeEvent: { layout } }) =>
        setSize({ width: layout.width, height: layout.height })
      }
      {...viewProps}
    >
      {size && size.width > 0 && size.height > 0 && (
        <View aria-hidden style={StyleSheet.absoluteFill}>
          {children(size)}
        </View>
      )}
    </View>
  );
}
