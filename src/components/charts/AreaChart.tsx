import { Canvas, Circle, Path } from '@shopify/react-native-skia';
import { scaleLinear } from 'd3-scale';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';

import { useTheme } from '../../theme';
import { ChartFrame, type ChartSize } from './ChartFrame';
import { ChartLabel } from './ChartLabel';
import { EMPTY_PATH } from './paths';
import type { StackedValue } from './StackedBarChart';
import { useInterpolatedValues } from './useInterpolatedValues';
import { createPlotArea, ValueGridLines, ValueLabels } from './ValueAxis';

const DEFAULT_HEIGHT = 140;
const TICK_COUNT = 4;
const LINE_WIDTH = 2;
const END_MARKER_RADIUS = 4.5;

interface AreaChartProps {
  /** At least two, evenly spaced from 0 to xMax. */
  points: StackedValue[];
  xMax: number;
  /** Labels a whole-number position on the horizontal axis. */
  formatTick: (x: number) => string;
  summary: string;
  style?: StyleProp<ViewStyle>;
}

function createLinePath(ys: number[], width: number): string {
  'worklet';
  const commands = ys.map(
    (y, index) => `${index === 0 ? 'M' : 'L'}${(index * width) / Math.max(ys.length - 1, 1)} ${y}`,
  );
  return EMPTY_PATH + commands.join('');
}

export function AreaChart({ style, ...props }: AreaChartProps): ReactNode {
  return (
    <ChartFrame summary={props.summary} style={[{ height: DEFAULT_HEIGHT }, style]}>
      {(size) => <Plot {...props} size={size} />}
    </ChartFrame>
  );
}

function Plot({ points, xMax, formatTick, size }: AreaChartProps & { size: ChartSize }): ReactNode {
  const { colors } = useTheme();
  const totals = points.map((point) => point.primaryValue + point.secondaryValue);
  const primaries = points.map((point, index) => Math.min(point.primaryValue, totals[index]));
  const plot = createPlotArea(size, Math.max(...totals));
  const { width, bottom } = plot;
  const totalYs = useInterpolatedValues(totals.map((total) => plot.valueScale(total)));
  const primaryYs = useInterpolatedValues(primaries.map((value) => plot.valueScale(value)));
  const xScale = scaleLinear([0, xMax], [0, width]);

  const closingPath = `V${bottom}H0z`;
  const totalLine = useDerivedValue(() => createLinePath(totalYs.get(), width));
  const totalArea = useDerivedValue(() => totalLine.get() + closingPath);
  const primaryArea = useDerivedValue(() => createLinePath(primaryYs.get(), width) + closingPath);
  const endY = useDerivedValue(() => totalYs.get()[totalYs.get().length - 1] ?? bottom);
  const endMarker = { cx: width, cy: endY, r: END_MARKER_RADIUS };

  return (
    <>
      <Canvas style={size}>
        <ValueGridLines plot={plot} color={colors.border} />
        <Path path={totalArea} color={colors.chartMuted} />
        <Path path={primaryArea} color={colors.accent} />
        <Path path={totalLine} color={colors.accent} style="stroke" strokeWidth={LINE_WIDTH} />
        <Circle {...endMarker} color={colors.surfaceDisplay} />
        <Circle {...endMarker} color={colors.accent} style="stroke" strokeWidth={LINE_WIDTH} />
      </Canvas>
      <ValueLabels plot={plot} />
      {xScale
        .ticks(TICK_COUNT)
        .filter(Number.isInteger)
        .map((tick) => (
          <ChartLabel
            key={tick}
            text={formatTick(tick)}
            x={xScale(tick)}
            y={plot.labelY}
            anchor={tick === 0 ? 'start' : 'center'}
          />
        ))}
    </>
  );
}
