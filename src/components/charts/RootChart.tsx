import { Canvas, Line } from '@shopify/react-native-skia';
import { scaleLinear } from 'd3-scale';
import { type ReactNode, useMemo } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { projectCurve } from '../../math/graph/projectCurve';
import { createUniformGrid, type FloatFunction } from '../../math/graph/sampling';
import type { PlotScales } from '../../math/graph/viewport';
import { useFormatOptions } from '../../state/settings/useSettings';
import { useTheme } from '../../theme';
import { ChartFrame, type ChartSize } from './ChartFrame';
import { ChartLabel, estimateLabelWidth } from './ChartLabel';
import { Curve, CurveMarker } from './Curve';
import { formatTick } from './tickText';

const LABEL_HEIGHT = 16;
const PLOT_PADDING = 7;
const TICK_COUNT = 4;
const RANGE_SAMPLE_COUNT = 100;
/** A pole shows as extremes far beyond these quantiles of y, and is then cut off. */
const OUTLIER_QUANTILE = 0.1;
const MAX_OUTLIER_SPREAD = 1;

interface RootChartProps {
  evaluate: FloatFunction;
  roots: number[];
  xRange: [number, number];
  summary: string;
  style?: StyleProp<ViewStyle>;
}

function findYRange(evaluate: FloatFunction, [xMin, xMax]: [number, number]): [number, number] {
  const ys = createUniformGrid(xMin, xMax, RANGE_SAMPLE_COUNT)
    .map((x) => evaluate(x))
    .filter(Number.isFinite)
    .sort((left, right) => left - right);
  const outlierCount = Math.floor(ys.length * OUTLIER_QUANTILE);
  const [low, high] = [ys[outlierCount], ys[ys.length - 1 - outlierCount]];
  const spread = (high - low) * MAX_OUTLIER_SPREAD;
  const yMin = Math.min(0, Math.max(ys[0], low - spread));
  const yMax = Math.max(0, Math.min(ys[ys.length - 1], high + spread));
  return yMax > yMin ? [yMin, yMax] : [-1, 1];
}

/** A small plot of a function against the x axis, with a ring at each root. */
export function RootChart({ style, ...props }: RootChartProps): ReactNode {
  return (
    <ChartFrame summary={props.summary} style={style}>
      {(size) => <Plot {...props} size={size} />}
    </ChartFrame>
  );
}

function Plot({ evaluate, roots, xRange, size }: RootChartProps & { size: ChartSize }): ReactNode {
  const { colors } = useTheme();
  const formatOptions = useFormatOptions();
  const { width } = size;
  const height = size.height - LABEL_HEIGHT;
  const scales = useMemo<PlotScales>(
    () => ({
      x: scaleLinear(xRange, [0, width]),
      y: scaleLinear(findYRange(evaluate, xRange), [height - PLOT_PADDING, PLOT_PADDING]),
    }),
    [evaluate, xRange, width, height],
  );
  const polylines = useMemo(() => projectCurve(evaluate, scales), [evaluate, scales]);
  const axisY = scales.y(0);
  const ticks = scales.x.ticks(TICK_COUNT);
  const labels = ticks.map((tick) => ({
    x: scales.x(tick),
    text: formatTick(tick, formatOptions),
  }));
  const labelWidth = estimateLabelWidth(labels.map(({ text }) => text));
  const labelStride = Math.ceil((labelWidth * (labels.length + 1)) / width);

  return (
    <>
      <Canvas style={{ width, height }}>
        <Line
          p1={{ x: 0, y: axisY }}
          p2={{ x: width, y: axisY }}
          color={colors.borderStrong}
          strokeWidth={1}
        />
        <Curve polylines={polylines} color={colors.accent} strokeWidth={2.5} />
        {roots.map((root, index) => (
          <CurveMarker
            key={index}
            center={{ x: scales.x(root), y: axisY }}
            fillColor={colors.surfaceDisplay}
            outlineColor={colors.accent}
          />
        ))}
      </Canvas>
      {labels
        .filter(({ x }) => x > labelWidth / 4 && x < width - labelWidth / 4)
        .filter((_label, index) => index % labelStride === 0)
        .map(({ x, text }) => (
          <ChartLabel key={x} text={text} x={x} y={height + LABEL_HEIGHT / 2} />
        ))}
    </>
  );
}
