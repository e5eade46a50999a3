import { Canvas } from '@shopify/react-native-skia';
import { scaleLinear } from 'd3-scale';
import { type ReactNode, useState } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { useTheme } from '../../theme';
import { Bars } from './Bars';
import { ChartFrame, type ChartSize } from './ChartFrame';
import { ChartLabel } from './ChartLabel';
import { ChartTooltip } from './ChartTooltip';
import { useInterpolatedValues } from './useInterpolatedValues';
import { createPlotArea, ValueGridLines, ValueLabels } from './ValueAxis';

const DEFAULT_HEIGHT = 116;
const CORNER_RADIUS = 3;
const UNSELECTED_OPACITY = 0.45;
const CATEGORY_TICK_COUNT = 4;
/** Ticks this close to the left edge would overlap the first label. */
const FIRST_LABEL_WIDTH = 56;
const SCRUB_ACTIVATION_DISTANCE = 8;

export interface StackedValue {
  /** The lower part, in the accent color. */
  primaryValue: number;
  /** The upper part, in the muted color. */
  secondaryValue: number;
}

interface StackedBarChartProps {
  /** Bars are numbered from 1 along the axis. */
  bars: StackedValue[];
  /** Replaces the axis label "1", for example with "Year 1". */
  firstLabel: string;
  selectedIndex: number | null;
  /** Called with null when the selected bar is tapped again. */
  onSelect: (index: number | null) => void;
  /** The parts of the tooltip of a bar that was selected by touching the chart. */
  describeBar: (index: number) => string[];
  summary: string;
  style?: StyleProp<ViewStyle>;
}

/** Tapping or dragging sideways selects a bar; a screen reader steps through them. */
export function StackedBarChart({ style, ...props }: StackedBarChartProps): ReactNode {
  const { bars, selectedIndex, onSelect, describeBar, summary } = props;
  const hasSelection = selectedIndex !== null && selectedIndex < bars.length;
  return (
    <ChartFrame
      summary={summary}
      accessibilityRole="adjustable"
      aria-valuetext={hasSelection ? describeBar(selectedIndex).join(', ') : undefined}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) => {
        const index = (selectedIndex ?? -1) + (nativeEvent.actionName === 'increment' ? 1 : -1);
        onSelect(index < 0 ? null : Math.min(index, bars.length - 1));
      }}
      style={[{ height: DEFAULT_HEIGHT }, style]}
    >
      {(size) => (
        <Plot {...props} selectedIndex={hasSelection ? selectedIndex : null} size={size} />
      )}
    </ChartFrame>
  );
}

function Plot(props: StackedBarChartProps & { size: ChartSize }): ReactNode {
  const { bars, firstLabel, selectedIndex, onSelect, describeBar, size } = props;
  const { colors } = useTheme();
  const [touchedIndex, setTouchedIndex] = useState<number | null>(null);
  const totals = bars.map((bar) => bar.primaryValue + bar.secondaryValue);
  const plot = createPlotArea(size, Math.max(...totals));
  const primaryTops = useInterpolatedValues(bars.map((bar) => plot.valueScale(bar.primaryValue)));
  const totalTops = useInterpolatedValues(totals.map((total) => plot.valueScale(total)));
  const numberScale = scaleLinear([0.5, bars.length + 0.5], [0, plot.width]);
  const ticks = numberScale
    .ticks(CATEGORY_TICK_COUNT)
    .filter((tick) => Number.isInteger(tick) && tick > 1 && numberScale(tick) > FIRST_LABEL_WIDTH);

  const findIndex = (x: number): number =>
    Math.max(0, Math.min(Math.round(numberScale.invert(x)) - 1, bars.length - 1));
  const selectBar = (index: number | null): void => {
    setTouchedIndex(index);
    onSelect(index);
  };
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onEnd(({ x }) => selectBar(findIndex(x) === selectedIndex ? null : findIndex(x)));
  const scrub = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SCRUB_ACTIVATION_DISTANCE, SCRUB_ACTIVATION_DISTANCE])
    .failOffsetY([-SCRUB_ACTIVATION_DISTANCE, SCRUB_ACTIVATION_DISTANCE])
    .onUpdate(({ x }) => selectBar(findIndex(x)));

  const geometry = { baseline: plot.bottom, width: plot.width, cornerRadius: CORNER_RADIUS };
  const lower = { ...geometry, tops: primaryTops, color: colors.accent };
  const upper = { ...geometry, tops: totalTops, bases: primaryTops, color: colors.chartMuted };
  const opacity = selectedIndex === null ? 1 : UNSELECTED_OPACITY;
  const selectedIndexes = selectedIndex === null ? [] : [selectedIndex];
  return (
    <GestureDetector gesture={Gesture.Race(scrub, tap)} touchAction="pan-y">
      <View style={size}>
        <Canvas style={size}>
          <ValueGridLines plot={plot} color={colors.border} />
          <Bars {...lower} opacity={opacity} />
          <Bars {...upper} opacity={opacity} />
          <Bars {...lower} indexes={selectedIndexes} />
          <Bars {...upper} indexes={selectedIndexes} />
        </Canvas>
        <ValueLabels plot={plot} />
        <ChartLabel text={firstLabel} x={0} y={plot.labelY} anchor="start" />
        {ticks.map((tick) => (
          <ChartLabel key={tick} text={String(tick)} x={numberScale(tick)} y={plot.labelY} />
        ))}
        {/* Pinned to the top edge, the tooltip leaves the lower parts of the bars in view. */}
        {selectedIndex !== null && selectedIndex === touchedIndex && (
          <ChartTooltip
            parts={describeBar(selectedIndex)}
            x={numberScale(selectedIndex + 1)}
            y={-Infinity}
            chartSize={size}
          />
        )}
      </View>
    </GestureDetector>
  );
}
