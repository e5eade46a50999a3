import { Line } from '@shopify/react-native-skia';
import { scaleLinear, type ScaleLinear } from 'd3-scale';
import type { ReactNode } from 'react';

import { formatSignificant, type FormatOptions, Rational } from '../../engine';
import { useFormatOptions } from '../../state/settings/useSettings';
import type { ChartSize } from './ChartFrame';
import { ChartLabel } from './ChartLabel';

const TICK_COUNT = 3;
const VALUE_LABEL_WIDTH = 38;
const PLOT_TOP = 8;
const CATEGORY_LABEL_HEIGHT = 20;
const SIGNIFICANT_DIGIT_COUNT = 3;
const MAGNITUDE_SUFFIXES = ['', 'k', 'M', 'B', 'T'];

/** The plot of a chart with value labels at its right and category labels beneath. */
interface PlotArea {
  width: number;
  bottom: number;
  /** The vertical center of the category labels. */
  labelY: number;
  /** Maps a value to its vertical position. */
  valueScale: ScaleLinear<number, number>;
}

export function createPlotArea({ width, height }: ChartSize, maxValue: number): PlotArea {
  const bottom = height - CATEGORY_LABEL_HEIGHT;
  return {
    width: width - VALUE_LABEL_WIDTH,
    bottom,
    labelY: bottom + CATEGORY_LABEL_HEIGHT / 2 + 3,
    valueScale: scaleLinear([0, maxValue || 1], [bottom, PLOT_TOP]).nice(TICK_COUNT),
  };
}

/** Formats 15000 as 15k. */
function formatCompactNumber(value: number, options: FormatOptions): string {
  const magnitude = value < 1000 ? 0 : Math.floor(Math.log10(value) / 3);
  const suffix = MAGNITUDE_SUFFIXES.at(magnitude);
  const scaled = Rational.fromNumber(suffix === undefined ? value : value / 1000 ** magnitude);
  const text = formatSignificant(scaled, SIGNIFICANT_DIGIT_COUNT, { ...options, notation: 'auto' });
  return text + (suffix ?? '');
}

/** Skia content. Contexts do not reach into a Canvas, so the color is a prop. */
export function ValueGridLines({ plot, color }: { plot: PlotArea; color: string }): ReactNode {
  return plot.valueScale.ticks(TICK_COUNT).map((tick) => {
    const y = plot.valueScale(tick);
    return (
      <Line key={tick} p1={{ x: 0, y }} p2={{ x: plot.width, y }} color={color} strokeWidth={1} />
    );
  });
}

export function ValueLabels({ plot }: { plot: PlotArea }): ReactNode {
  const options = useFormatOptions();
  return plot.valueScale
    .ticks(TICK_COUNT)
    .map((tick) => (
      <ChartLabel
        key={tick}
        text={formatCompactNumber(tick, options)}
        x={plot.width + VALUE_LABEL_WIDTH}
        y={plot.valueScale(tick)}
        anchor="end"
      />
    ));
}
