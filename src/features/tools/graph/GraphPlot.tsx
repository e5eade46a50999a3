import { type ReactNode, useMemo } from 'react';
import { type AccessibilityActionEvent, Keyboard, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { GraphCanvas } from '../../../components/charts/GraphCanvas';
import type { PlotInsets } from '../../../components/charts/GraphGrid';
import type { FormatOptions } from '../../../engine';
import { projectCurve } from '../../../math/graph/projectCurve';
import {
  createPlotScales,
  panViewport,
  type PlotSize,
  type Point,
  type Viewport,
} from '../../../math/graph/viewport';
import { useFormatOptions } from '../../../state/settings/useSettings';
import { useHaptics } from '../../../state/useHaptics';
import { FUNCTION_COLORS } from './compileFunctions';
import { formatCoordinate, getMarkerTitle, listMarkerCoordinates } from './graphText';
import {
  createCursor,
  type Cursor,
  findTouchedCurve,
  findTouchedMarker,
  getTracePrecision,
} from './hitTesting';
import type { Graph } from './useGraph';
import { useLiveViewport, usePlotGestures } from './usePlotGestures';

/** Screen-reader actions move the cursor and the view by these distances, in points. */
const TRACE_STEP = 17.5;
const PAN_STEP = 140;
const PAN_ACTIONS = [
  { name: 'moveLeft', label: 'Move view left', offset: { x: PAN_STEP, y: 0 } },
  { name: 'moveRight', label: 'Move view right', offset: { x: -PAN_STEP, y: 0 } },
  { name: 'moveUp', label: 'Move view up', offset: { x: 0, y: PAN_STEP } },
  { name: 'moveDown', label: 'Move view down', offset: { x: 0, y: -PAN_STEP } },
];
const ACCESSIBILITY_ACTIONS = [
  { name: 'increment' },
  { name: 'decrement' },
  ...PAN_ACTIONS.map(({ name, label }) => ({ name, label })),
];

interface GraphPlotProps {
  graph: Graph;
  size: PlotSize;
  insets: PlotInsets;
  summary: string;
  cursor: Cursor | null;
  onChangeCursor: (cursor: Cursor | null) => void;
  onChangeViewport: (viewport: Viewport) => void;
  onSelectFunction: (index: number) => void;
}

function describeCursor(
  { x, marker }: Cursor,
  y: number,
  viewport: Viewport,
  options: FormatOptions,
): string[] {
  if (marker) return [getMarkerTitle(marker), ...listMarkerCoordinates(marker, options)];
  const format = (value: number, precision: number): string =>
    formatCoordinate(value, { ...options, notation: 'auto', precision });
  // y gets more decimals than x, because it is calculated and not chosen.
  const yPrecision = getTracePrecision(viewport.yScale) + 2;
  return [`x = ${format(x, getTracePrecision(viewport.xScale))}`, `y = ${format(y, yPrecision)}`];
}

/** Dragging the selected curve traces it, dragging elsewhere pans, and pinching zooms. */
export function GraphPlot(props: GraphPlotProps): ReactNode {
  const { graph, size, insets, summary, cursor, onChangeCursor, onChangeViewport } = props;
  const { plotted, selected } = graph;
  const { markers } = graph.shownMarkers;
  const formatOptions = useFormatOptions();
  const playHaptic = useHaptics();
  const liveViewport = useLiveViewport(graph.viewport, onChangeViewport);
  const { viewport } = liveViewport;
  const scales = useMemo(() => createPlotScales(viewport, size), [viewport, size]);
  const curves = useMemo(
    () =>
      plotted.map((item) => ({
        plotted: item,
        polylines: projectCurve(item.realFunction.evaluate, scales),
      })),
    [plotted, scales],
  );
  const selectedCurves = curves.filter((curve) => curve.plotted === selected);
  const otherCurves = curves.filter((curve) => curve.plotted !== selected);

  function moveCursor(nextCursor: Cursor): void {
    if (nextCursor.marker && nextCursor.marker !== cursor?.marker) playHaptic('selection');
    onChangeCursor(nextCursor);
  }

  function handleTap(touch: Point): void {
    Keyboard.dismiss();
    const marker = findTouchedMarker(markers, touch, scales);
    const curve = findTouchedCurve(curves, touch);
    if (marker) moveCursor({ x: marker.x, marker });
    else if (!curve) onChangeCursor(null);
    else if (curve.plotted === selected) moveCursor(createCursor(touch.x, [], scales));
    else props.onSelectFunction(curve.plotted.index);
  }

  function handleAccessibilityAction({
    nativeEvent: { actionName },
  }: AccessibilityActionEvent): void {
    const panAction = PAN_ACTIONS.find(({ name }) => name === actionName);
    if (panAction) return onChangeViewport(panViewport(viewport, panAction.offset));
    const step = actionName === 'increment' ? TRACE_STEP : -TRACE_STEP;
    const touchX = cursor ? scales.x(cursor.x) + step : size.width / 2;
    return moveCursor(createCursor(Math.max(0, Math.min(touchX, size.width)), [], scales));
  }

  const gesture = usePlotGestures({
    liveViewport,
    size,
    isTraceable: (touch) => findTouchedCurve(selectedCurves, touch) !== null,
    onTrace: (touchX) => moveCursor(createCursor(touchX, markers, scales)),
    onTap: handleTap,
  });

  const toPosition = ({ x, y }: Point): Point => ({ x: scales.x(x), y: scales.y(y) ?? NaN });
  const cursorY =
    cursor && selected && (cursor.marker?.y ?? selected.realFunction.evaluate(cursor.x));
  const shownCursor =
    cursor && typeof cursorY === 'number'
      ? {
          position: toPosition({ x: cursor.x, y: cursorY }),
          tooltipParts: describeCursor(cursor, cursorY, viewport, formatOptions),
        }
      : null;

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        // Unlike role="slider", this gives VoiceOver its swipe up and down.
        accessibilityRole="adjustable"
        aria-label={summary}
        aria-valuetext={shownCursor?.tooltipParts.join(', ')}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        style={StyleSheet.absoluteFill}
      >
        <View aria-hidden style={styles.canvas}>
          <GraphCanvas
            size={size}
            scales={scales}
            insets={insets}
            curves={[...otherCurves, ...selectedCurves].map((curve) => ({
              polylines: curve.polylines,
              color: FUNCTION_COLORS[curve.plotted.index],
              isSelected: curve.plotted === selected,
            }))}
            markers={markers.map((marker) => ({
              position: toPosition(marker),
              isRoot: marker.otherIndex === null,
            }))}
            selectedColor={FUNCTION_COLORS[selected?.index ?? 0]}
            cursor={shownCursor}
          />
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ canvas: { flex: 1, pointerEvents: 'none' } });
