import { Circle, Path, Skia } from '@shopify/react-native-skia';
import { type ReactNode, useMemo } from 'react';

import type { Point } from '../../math/graph/viewport';

const MARKER_RADIUS = 5;
const MARKER_STROKE_WIDTH = 2;
const ISOLATED_POINT_RADIUS = 1;

interface CurveProps {
  polylines: Point[][];
  color: string;
  strokeWidth: number;
}

/** Skia content. */
export function Curve({ polylines, color, strokeWidth }: CurveProps): ReactNode {
  const path = useMemo(() => {
    const builder = Skia.PathBuilder.Make();
    for (const points of polylines) {
      if (points.length > 1) builder.addPoly(points, false);
      else builder.addCircle(points[0].x, points[0].y, ISOLATED_POINT_RADIUS);
    }
    return builder.detach();
  }, [polylines]);
  return (
    <Path
      path={path}
      color={color}
      style="stroke"
      strokeWidth={strokeWidth}
      strokeCap="round"
      strokeJoin="round"
    />
  );
}

interface CurveMarkerProps {
  center: Point;
  fillColor: string;
  outlineColor: string;
}

/** Skia content: a ring when fillColor is the background's, and otherwise a dot. */
export function CurveMarker({ center, fillColor, outlineColor }: CurveMarkerProps): ReactNode {
  const circle = { cx: center.x, cy: center.y, r: MARKER_RADIUS };
  return (
    <>
      <Circle {...circle} color={fillColor} />
      <Circle {...circle} color={outlineColor} style="stroke" strokeWidth={MARKER_STROKE_WIDTH} />
    </>
  );
}
