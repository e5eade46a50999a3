import { Stack } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { GraphMarker, PlottedFunction } from '../../../math/graph/markers';
import { createPlotScales, type PlotSize, type Viewport } from '../../../math/graph/viewport';
import { useToolInputs } from '../../../state/tool-inputs/useToolInputs';
import { useLayout } from '../../../theme';
import { useToolContext } from '../form/useTool';
import { useResultAnnouncement } from '../layout/ResultHeader';
import { useToolSave } from '../layout/useToolSave';
import { FunctionList } from './FunctionList';
import { GraphFrame } from './GraphFrame';
import { GraphPlot } from './GraphPlot';
import {
  countMarkers,
  createGraphEvaluation,
  formatCoordinate,
  formatDefinition,
} from './graphText';
import type { Cursor } from './hitTesting';
import { MarkerSheet } from './MarkerSheet';
import { PlotControls } from './PlotControls';
import { useGraph } from './useGraph';

/** The plot's buttons would cover too much of a shorter plot, as with the keyboard open. */
const MIN_HEIGHT_FOR_CONTROLS = 200;

export function GraphScreen(): ReactNode {
  const { inputs, updateInputs } = useToolInputs('graph');
  const context = useToolContext();
  const options = context.formatOptions;
  const { width, height, isLandscape, panelRadius } = useLayout();
  const safeArea = useSafeAreaInsets();
  const [plotSize, setPlotSize] = useState<PlotSize>({ width, height: height / 2 });
  const [trace, setTrace] = useState<{ traced?: PlottedFunction; cursor: Cursor | null }>({
    cursor: null,
  });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const graph = useGraph(inputs, plotSize);
  const { plotted, selected, viewport, foundMarkers } = graph;

  const definitions = [...plotted]
    .sort((left, right) => Number(right === selected) - Number(left === selected))
    .map(({ index }) => formatDefinition(inputs.functions[index], index));
  const evaluation = createGraphEvaluation(inputs.functions, definitions, foundMarkers, context);
  const save = useToolSave('graph', evaluation);
  useResultAnnouncement(evaluation);

  const scales = createPlotScales(viewport, plotSize);
  const [xMin, xMax] = scales.x
    .domain()
    .map((x) => formatCoordinate(x, { ...options, precision: 2 }));
  const summary = selected
    ? `Graph of ${definitions.join('; ')}, from x = ${xMin} to ${xMax}. ${countMarkers(graph.shownMarkers, options)}.`
    : 'Empty graph';
  const insets = isLandscape
    ? { left: safeArea.left, right: panelRadius, bottom: safeArea.bottom }
    : { left: 0, right: 0, bottom: panelRadius };

  const changeCursor = (cursor: Cursor | null): void => setTrace({ traced: selected, cursor });
  const changeViewport = (newViewport: Viewport | null): void =>
    updateInputs({ viewport: newViewport });

  function showMarker(marker: GraphMarker): void {
    const [yMin, yMax] = scales.y.domain();
    if (marker.y < yMin || marker.y > yMax) changeViewport({ ...viewport, centerY: marker.y });
    changeCursor({ x: marker.x, marker });
    setIsSheetOpen(false);
  }

  const plot = (
    <>
      <GraphPlot
        graph={graph}
        size={plotSize}
        insets={insets}
        summary={summary}
        cursor={trace.traced === selected ? trace.cursor : null}
        onChangeCursor={changeCursor}
        onChangeViewport={changeViewport}
        onSelectFunction={(selectedIndex) => updateInputs({ selectedIndex })}
      />
      {plotSize.height >= MIN_HEIGHT_FOR_CONTROLS && (
        <PlotControls
          viewport={viewport}
          insets={insets}
          onChangeViewport={changeViewport}
          onListMarkers={selected && (() => setIsSheetOpen(true))}
        />
      )}
    </>
  );

  return (
    <>
      {/* iOS 26 goes back on a swipe from anywhere, which would compete with panning. */}
      <Stack.Screen options={{ fullScreenGestureEnabled: false }} />
      <GraphFrame
        save={save}
        plot={plot}
        onResizePlot={(size) => size.width > 0 && size.height > 0 && setPlotSize(size)}
      >
        <FunctionList graph={graph} />
      </GraphFrame>
      <MarkerSheet
        isOpen={isSheetOpen}
        definition={definitions[0] ?? ''}
        found={foundMarkers}
        onSelect={showMarker}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
