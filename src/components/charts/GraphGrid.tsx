import { Line } from '@shopify/react-native-skia';
import type { ScaleLinear } from 'd3-scale';
import type { ReactNode } from 'react';

import type { FormatOptions } from '../../engine';
import type { PlotScales } from '../../math/graph/viewport';
import type { Colors } from '../../theme';
import type { ChartSize } from './ChartFrame';
import { ChartLabel, estimateLabelWidth } from './ChartLabel';
import { formatTick } from './tickText';

const TICK_SPACING_POINTS = 76;
const MINOR_LINE_OPACITY = 0.45;
const LABEL_OFFSET = 12;
const Y_LABEL_GAP = 7;

/** The distance from each edge of the plot that the panel or the device covers. */
export interface PlotInsets {
  left: number;
  right: number;
  bottom: number;
}

interface GraphGridProps {
  scales: PlotScales;
  size: ChartSize;
}

function listTicks(scale: ScaleLinear<number, number>): number[] {
  const [start, end] = scale.range();
  return scale.ticks(Math.max(2, Math.abs(end - start) / TICK_SPACING_POINTS));
}

/** Returns the positions of the ticks, and of the lines halfway between them. */
function listLinePositions(scale: ScaleLinear<number, number>): {
  major: number[];
  minor: number[];
} {
  const major = listTicks(scale).map(scale);
  if (major.length < 2) return { major, minor: [] };
  const halfStep = (major[1] - major[0]) / 2;
  return { major, minor: [major[0] - halfStep, ...major.map((position) => position + halfStep)] };
}

/** Skia content. Contexts do not reach into a Canvas, so colors is a prop. */
export function GraphGridLines({
  scales,
  size,
  colors,
}: GraphGridProps & { colors: Colors }): ReactNode {
  const xLines = listLinePositions(scales.x);
  const yLines = listLinePositions(scales.y);
  const renderLines = (xs: number[], ys: number[], color: string, opacity = 1): ReactNode =>
    [
      ...xs.map((x) => ({ p1: { x, y: 0 }, p2: { x, y: size.height } })),
      ...ys.map((y) => ({ p1: { x: 0, y }, p2: { x: size.width, y } })),
    ].map((ends, index) => (
      <Line key={index} {...ends} color={color} opacity={opacity} strokeWidth={1} />
    ));
  return (
    <>
      {renderLines(xLines.minor, yLines.minor, colors.border, MINOR_LINE_OPACITY)}
      {renderLines(xLines.major, yLines.major, colors.border)}
      {renderLines([scales.x(0)], [scales.y(0)], colors.borderStrong)}
    </>
  );
}

interface GraphGridLabelsProps extends GraphGridProps {
  formatOptions: FormatOptions;
  insets: PlotInsets;
}

/** Labels run beside the axes, and stay at the nearest edge when an axis is out of view. */
export function GraphGridLabels({
  scales,
  size,
  formatOptions,
  insets,
}: GraphGridLabelsProps): ReactNode {
  const createLabels = (scale: ScaleLinear<number, number>): { position: number; text: string }[] =>
    listTicks(scale)
      .filter((tick) => tick !== 0)
      .map((tick) => ({ position: scale(tick), text: formatTick(tick, formatOptions) }));
  const measureLabels = (labels: { text: string }[]): number =>
    estimateLabelWidth(labels.map(({ text }) => text));

  const [xLabels, yLabels] = [createLabels(scales.x), createLabels(scales.y)];
  const bottom = size.height - insets.bottom;
  const labelY = Math.max(
    LABEL_OFFSET,
    Math.min(scales.y(0) + LABEL_OFFSET, bottom - LABEL_OFFSET),
  );
  const minLabelX = insets.left + measureLabels(yLabels) + Y_LABEL_GAP;
  const labelX = Math.max(
    minLabelX,
    Math.min(scales.x(0), size.width - insets.right) - Y_LABEL_GAP,
  );
  const xLabelStride = Math.ceil((measureLabels(xLabels) * (xLabels.length + 1)) / size.width);

  return (
    <>
      {xLabels
        .filter((_label, index) => index % xLabelStride === 0)
        .map(({ position, text }) => (
          <ChartLabel
            key={`x${text}`}
            text={text}
            x={position}
            y={labelY}
            background="surfaceDisplay"
          />
        ))}
      {yLabels
        .filter(
          ({ position }) => position > LABEL_OFFSET && Math.abs(position - labelY) > LABEL_OFFSET,
        )
        .map(({ position, text }) => (
          <ChartLabel
            key={`y${text}`}
            text={text}
            x={labelX}
            y={position}
            anchor="end"
            background="surfaceDisplay"
          />
        ))}
    </>
  );
}
