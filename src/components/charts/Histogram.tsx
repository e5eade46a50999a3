import { Canvas } from '@shopify/react-native-skia';
import { scaleLinear } from 'd3-scale';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { formatInteger } from '../../engine';
import { useFormatOptions } from '../../state/settings/useSettings';
import { useTheme } from '../../theme';
import { Bars } from './Bars';
import { ChartFrame, type ChartSize } from './ChartFrame';
import { ChartLabel, estimateLabelWidth } from './ChartLabel';
import { useInterpolatedValues } from './useInterpolatedValues';

const LABEL_HEIGHT = 20;
const LABEL_GAP = 6;
const CORNER_RADIUS = 6;
const MIN_BAR_HEIGHT = 3;

interface HistogramProps {
  counts: number[];
  /** One more than counts. */
  edgeLabels: string[];
  summary: string;
  style?: StyleProp<ViewStyle>;
}

/** The tallest bins take the accent color. */
export function Histogram({ style, ...props }: HistogramProps): ReactNode {
  return (
    <ChartFrame summary={props.summary} style={style}>
      {(size) => <Plot {...props} size={size} />}
    </ChartFrame>
  );
}

function Plot({ counts, edgeLabels, size }: HistogramProps & { size: ChartSize }): ReactNode {
  const { colors } = useTheme();
  const formatOptions = useFormatOptions();
  const edgeLabelWidth = estimateLabelWidth(edgeLabels);
  const left = Math.min(edgeLabelWidth / 2, size.width / 4);
  const width = size.width - 2 * left;
  const baseline = size.height - LABEL_HEIGHT;
  const edgeScale = scaleLinear([0, counts.length], [left, left + width]);
  const maxCount = Math.max(...counts);
  const countScale = scaleLinear([0, maxCount], [baseline, LABEL_HEIGHT]);
  const tops = counts.map((count) =>
    count === 0 ? baseline : Math.min(countScale(count), baseline - MIN_BAR_HEIGHT),
  );
  const shownTops = useInterpolatedValues(tops);

  const binWidth = width / counts.length;
  const edgeLabelStride = Math.ceil((edgeLabelWidth + LABEL_GAP) / binWidth);
  const countLabels = counts.map((count) => formatInteger(count, formatOptions));
  const tallestIndexes = counts.flatMap((count, index) => (count === maxCount ? [index] : []));
  const hasCountLabel = (index: number): boolean =>
    counts[index] > 0 &&
    (estimateLabelWidth([countLabels[index]]) < binWidth || index === tallestIndexes[0]);

  const bars = { tops: shownTops, baseline, left, width, cornerRadius: CORNER_RADIUS };
  return (
    <>
      <Canvas style={size}>
        <Bars {...bars} color={colors.chartMuted} />
        <Bars {...bars} color={colors.accent} indexes={tallestIndexes} />
      </Canvas>
      {countLabels.map(
        (label, index) =>
          hasCountLabel(index) && (
            <ChartLabel
              key={index}
              text={label}
              x={edgeScale(index + 0.5)}
              y={tops[index] - LABEL_HEIGHT / 2}
              color="textPrimary"
              weight={600}
            />
          ),
      )}
      {edgeLabels.map(
        (label, index) =>
          index % edgeLabelStride === 0 && (
            <ChartLabel
              key={index}
              text={label}
              x={edgeScale(index)}
              y={baseline + LABEL_HEIGHT / 2 + 2}
            />
          ),
      )}
    </>
  );
}
