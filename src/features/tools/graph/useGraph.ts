import { useCallback, useMemo, useState } from 'react';

import type { EvaluationContext } from '../../../engine';
import type { Computation } from '../../../math/computation';
import { findMarkers, type GraphMarkers, type PlottedFunction } from '../../../math/graph/markers';
import {
  createHomeViewport,
  createPlotScales,
  type PlotSize,
  type Viewport,
} from '../../../math/graph/viewport';
import { useEvaluationContext } from '../../../state/editor/useEvaluationContext';
import type { ToolInputs } from '../../../tool-catalog';
import { usesTrigonometry } from '../form/formulaText';
import { useComputation } from '../form/useComputation';
import { type CompiledFunctions, compileFunctions } from './compileFunctions';

const NO_MARKERS: GraphMarkers = { markers: [], isIncomplete: false };

export interface Graph extends CompiledFunctions {
  /** The function that is traced and marked: the selected row's, or else the first plotted one. */
  selected: PlottedFunction | undefined;
  viewport: Viewport;
  /** Null until the search of the current view has finished. */
  foundMarkers: GraphMarkers | null;
  /** As foundMarkers, but keeps the previous view's markers during a search. */
  shownMarkers: GraphMarkers;
}

function* findSelectedMarkers(
  plotted: PlottedFunction[],
  selected: PlottedFunction | undefined,
  xRange: number[],
  context: EvaluationContext,
): Computation<GraphMarkers> {
  if (!selected) return NO_MARKERS;
  const others = plotted.filter((other) => other !== selected);
  return yield* findMarkers(selected, others, xRange, context);
}

/** Compiles the functions, and searches the view for markers without blocking gestures. */
export function useGraph(inputs: ToolInputs<'graph'>, plotSize: PlotSize): Graph {
  const { functions, angleUnit } = inputs;
  const calculatorContext = useEvaluationContext();
  const context = useMemo(
    () => ({ ...calculatorContext, angleUnit }),
    [calculatorContext, angleUnit],
  );
  const { plotted, errorMessages } = useMemo(
    () => compileFunctions(functions, context),
    [functions, context],
  );
  const selected = plotted.find(({ index }) => index === inputs.selectedIndex) ?? plotted.at(0);

  const isInDegrees =
    angleUnit === 'deg' && plotted.some(({ index }) => usesTrigonometry(functions[index].text));
  const homeViewport = useMemo(
    () =>
      createHomeViewport(
        plotted.map(({ realFunction }) => realFunction.evaluate),
        isInDegrees,
      ),
    [plotted, isInDegrees],
  );
  const viewport = inputs.viewport ?? homeViewport;

  const [xMin, xMax] = createPlotScales(viewport, plotSize).x.domain();
  const foundMarkers = useComputation(
    useCallback(
      () => findSelectedMarkers(plotted, selected, [xMin, xMax], context),
      [plotted, selected, xMin, xMax, context],
    ),
  );
  const [previous, setPrevious] = useState({ selected, markers: NO_MARKERS });
  if (foundMarkers && foundMarkers !== previous.markers)
    setPrevious({ selected, markers: foundMarkers });
  const previousMarkers = previous.selected === selected ? previous.markers : NO_MARKERS;

  const shownMarkers = foundMarkers ?? previousMarkers;
  return { plotted, errorMessages, selected, viewport, foundMarkers, shownMarkers };
}
