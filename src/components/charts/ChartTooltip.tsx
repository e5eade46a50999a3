import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { createThemedStyles, MAX_DISPLAY_SCALE, radius, spacing } from '../../theme';
import { Text } from '../controls';
import type { ChartSize } from './ChartFrame';

const POINT_GAP = 18;

interface ChartTooltipProps {
  /** Shown side by side, and wrapped when the chart is too narrow. */
  parts: string[];
  x: number;
  y: number;
  chartSize: ChartSize;
}

function clamp(value: number, min: number, max: number): number {
  return Math.max(min, Math.min(value, max));
}

/** A label above the point (x, y), or below it when there is no room, inside the chart. */
export function ChartTooltip({ parts, x, y, chartSize }: ChartTooltipProps): ReactNode {
  const styles = useStyles();
  const [size, setSize] = useState<ChartSize>({ width: 0, height: 0 });
  const aboveTop = y - POINT_GAP - size.height;
  const position = {
    left: clamp(x - size.width / 2, spacing.xs, chartSize.width - size.width - spacing.xs),
    top: clamp(aboveTop >= 0 ? aboveTop : y + POINT_GAP, 0, chartSize.height - size.height),
  };
  return (
    <View
      onLayout={({ nativeEvent: { layout } }) =>
        setSize({ width: layout.width, height: layout.height })
      }
      style={[
        styles.tooltip,
        {
          maxWidth: chartSize.width - 2 * spacing.xs,
          opacity: size.width > 0 ? 1 : 0,
          transform: [{ translateX: position.left }, { translateY: position.top }],
        },
      ]}
    >
      {parts.map((part, index) => (
        <Text
          key={index}
          variant="caption"
          weight={600}
          color="textInverse"
          maxFontSizeMultiplier={MAX_DISPLAY_SCALE}
          style={styles.part}
        >
          {part}
        </Text>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tooltip: {
    position: 'absolute',
    left: 0,
    top: 0,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radius.sm,
    backgroundColor: colors.surfaceInverse,
    pointerEvents: 'none',
  },
  part: { fontVariant: ['tabular-nums'] },
}));
