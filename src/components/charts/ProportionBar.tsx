import { Canvas, Path } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';

import { useTheme } from '../../theme';
import { ChartFrame, type ChartSize } from './ChartFrame';
import { createRoundedRectPath, EMPTY_PATH } from './paths';
import { useInterpolatedValues } from './useInterpolatedValues';

const BAR_HEIGHT = 8;
const SEGMENT_GAP = 3;

interface ProportionBarProps {
  /** Drawn in the accent color. */
  primaryValue: number;
  /** Drawn in the muted color, after primaryValue. */
  secondaryValue: number;
  /** The value of the full width. Defaults to the sum of both values. */
  total?: number;
  summary: string;
}

export function ProportionBar({
  primaryValue,
  secondaryValue,
  total,
  summary,
}: ProportionBarProps): ReactNode {
  const values = [Math.max(primaryValue, 0), Math.max(secondaryValue, 0)];
  const fullValue = Math.max(total ?? 0, values[0] + values[1]);
  const fractions = values.map((value) => value / fullValue || 0);
  return (
    <ChartFrame summary={summary} style={styles.frame}>
      {(size) => <Segments fractions={fractions} size={size} />}
    </ChartFrame>
  );
}

function Segments({ fractions, size }: { fractions: number[]; size: ChartSize }): ReactNode {
  const { colors } = useTheme();
  const shownFractions = useInterpolatedValues(fractions);
  const { width, height } = size;

  const primaryPath = useDerivedValue(() => {
    const segment = { x: 0, y: 0, width: shownFractions.get()[0] * width, height };
    return EMPTY_PATH + createRoundedRectPath(segment, height);
  });
  const secondaryPath = useDerivedValue(() => {
    const [primary, secondary] = shownFractions.get();
    const gap = primary > 0 ? SEGMENT_GAP : 0;
    const segment = { x: primary * width + gap, y: 0, width: secondary * width - gap, height };
    return EMPTY_PATH + createRoundedRectPath(segment, height);
  });

  return (
    <Canvas style={size}>
      <Path path={primaryPath} color={colors.accent} />
      <Path path={secondaryPath} color={colors.chartMuted} />
    </Canvas>
  );
}

const styles = StyleSheet.create({ frame: { height: BAR_HEIGHT } });
