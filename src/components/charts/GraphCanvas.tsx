import { Canvas, Circle, DashPathEffect, Line } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';

import type { PlotScales, Point } from '../../math/graph/viewport';
import { useFormatOptions } from '../../state/settings/useSettings';
import { type Colors, type ColorToken, useTheme } from '../../theme';
import type { ChartSize } from './ChartFrame';
import { ChartTooltip } from './ChartTooltip';
import { Curve, CurveMarker } from './Curve';
import { GraphGridLabels, GraphGridLines, type PlotInsets } from './GraphGrid';

const STROKE_WIDTH = 1.75;
const SELECTED_STROKE_WIDTH = 3;
const CURSOR_HALO_RADIUS = 15;
const CURSOR_HALO_OPACITY = 0.18;
const CURSOR_DASH_INTERVALS = [3, 4];

/** All positions are in points. */
interface GraphCanvasProps {
  size: ChartSize;
  scales: PlotScales;
  insets: PlotInsets;
  /** In drawing order. */
  curves: { polylines: Point[][]; color: ColorToken; isSelected: boolean }[];
  markers: { position: Point; isRoot: boolean }[];
  /** The color of root markers and of the cursor. */
  selectedColor: ColorToken;
  /** y is NaN where the traced function is undefined. */
  cursor: { position: Point; tooltipParts: string[] } | null;
}

interface TraceCursorProps {
  position: Point;
  height: number;
  color: string;
  colors: Colors;
}

function TraceCursor({ position, height, color, colors }: TraceCursorProps): ReactNode {
  const { x, y } = position;
  return (
    <>
      <Line p1={{ x, y: 0 }} p2={{ x, y: height }} color={color} style="stroke" strokeWidth={1}>
        <DashPathEffect intervals={CURSOR_DASH_INTERVALS} />
      </Line>
      {Number.isFinite(y) && (
        <>
          <Circle
            cx={x}
            cy={y}
            r={CURSOR_HALO_RADIUS}
            color={color}
            opacity={CURSOR_HALO_OPACITY}
          />
          <CurveMarker center={position} fillColor={color} outlineColor={colors.surfaceDisplay} />
        </>
      )}
    </>
  );
}

/** Draws the grid, curves, markers and trace cursor of a graph. */
export function GraphCanvas(props: GraphCanvasProps): ReactNode {
  const { size, scales, insets, curves, markers, cursor } = props;
  const { colors } = useTheme();
  const formatOptions = useFormatOptions();
  const selectedColor = colors[props.selectedColor];
  const isCursorInView = cursor && cursor.position.x >= 0 && cursor.position.x <= size.width;

  return (
    <>
      <Canvas style={size}>
        <GraphGridLines scales={scales} size={size} colors={colors} />
        {curves.map(({ polylines, color, isSelected }) => (
          <Curve
            key={color}
            polylines={polylines}
            color={colors[color]}
            strokeWidth={isSelected ? SELECTED_STROKE_WIDTH : STROKE_WIDTH}
          />
        ))}
        {markers.map(({ position, isRoot }, index) => (
          <CurveMarker
            key={index}
            center={position}
            fillColor={isRoot ? colors.surfaceDisplay : colors.textPrimary}
            outlineColor={isRoot ? selectedColor : colors.surfaceDisplay}
          />
        ))}
        {isCursorInView && (
          <TraceCursor
            position={cursor.position}
            height={size.height}
            color={selectedColor}
            colors={colors}
          />
        )}
      </Canvas>
      <GraphGridLabels scales={scales} size={size} insets={insets} formatOptions={formatOptions} />
      {isCursorInView && (
        <ChartTooltip
          parts={cursor.tooltipParts}
          x={cursor.position.x}
          y={Number.isNaN(cursor.position.y) ? size.height / 2 : cursor.position.y}
          chartSize={{ width: size.width - insets.right, height: size.height - insets.bottom }}
        />
      )}
    </>
  );
}
