import { formatNumber, type FormatOptions } from '../../../engine';
import type { GraphMarker, GraphMarkers } from '../../../math/graph/markers';
import { resolveFormulaText, typesetFormula } from '../form/formulaText';
import type { ToolContext, ToolEvaluation } from '../form/toolEvaluation';
import { formatCount } from '../form/wording';
import { type FunctionInput, getFunctionName, removeDefinitionPrefix } from './compileFunctions';

/** Markers are accurate to 1E-10. */
const MAX_COORDINATE_PRECISION = 10;
const MAX_SAVED_MARKER_ROW_COUNT = 6;

export function formatCoordinate(value: number, options: FormatOptions): string {
  if (!Number.isFinite(value)) return 'undefined';
  const precision = Math.min(options.precision, MAX_COORDINATE_PRECISION);
  return formatNumber(value, { ...options, precision });
}

export function getMarkerTitle({ otherIndex }: GraphMarker): string {
  return otherIndex === null ? 'Root' : `Meets ${getFunctionName(otherIndex)}`;
}

/** Returns "x = 2", and "y = 4" too for an intersection. */
export function listMarkerCoordinates(marker: GraphMarker, options: FormatOptions): string[] {
  const x = `x = ${formatCoordinate(marker.x, options)}`;
  return marker.otherIndex === null ? [x] : [x, `y = ${formatCoordinate(marker.y, options)}`];
}

export function formatDefinition({ text }: FunctionInput, index: number): string {
  return `${getFunctionName(index)} = ${typesetFormula(removeDefinitionPrefix(text))}`;
}

/** Returns "2 roots, 1 intersection". */
export function countMarkers(
  { markers, isIncomplete }: GraphMarkers,
  options: FormatOptions,
): string {
  if (isIncomplete) return 'Too many points to mark';
  const rootCount = markers.filter(({ otherIndex }) => otherIndex === null).length;
  const roots = formatCount(rootCount, 'root', options);
  const intersectionCount = markers.length - rootCount;
  return intersectionCount === 0
    ? roots
    : `${roots}, ${formatCount(intersectionCount, 'intersection', options)}`;
}

/** Describes the graph for History. definitions starts with the selected function. */
export function createGraphEvaluation(
  functions: FunctionInput[],
  definitions: string[],
  found: GraphMarkers | null,
  { evaluationContext, formatOptions: options }: ToolContext,
): ToolEvaluation<'graph'> {
  if (!found || definitions.length === 0) return { caption: 'Graph', result: null };
  const { markers } = found;
  const text = countMarkers(found, options);
  const roots = markers.filter(({ otherIndex }) => otherIndex === null);
  const intersections = markers.filter(({ otherIndex }) => otherIndex !== null);
  return {
    caption: definitions[0],
    result: {
      text,
      record: {
        summary: definitions.join('; '),
        resolvedInputs: {
          functions: functions.map((input) => ({
            ...input,
            text: resolveFormulaText(removeDefinitionPrefix(input.text), ['x'], evaluationContext),
          })),
        },
        result: { format: 'text', text },
        outputs: {
          roots: roots.map(({ x }) => x),
          intersections: intersections.map(({ x, y }) => ({ x, y })),
        },
        rows: [...roots, ...intersections]
          .slice(0, MAX_SAVED_MARKER_ROW_COUNT)
          .map((marker, index) => ({
            label: `${index + 1}. ${getMarkerTitle(marker)}`,
            value: listMarkerCoordinates(marker, options).join('  '),
          })),
      },
    },
  };
}
