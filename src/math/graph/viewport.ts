import { scaleLinear, type ScaleLinear } from 'd3-scale';

import { createUniformGrid, type FloatFunction } from './sampling';

/** The visible part of the plane. It is independent of the plot's size, so it survives rotation. */
export interface Viewport {
  centerX: number;
  centerY: number;
  /** Graph units per point. */
  xScale: number;
  yScale: number;
}

export interface PlotSize {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

/** Map graph coordinates to points from the plot's top left corner. */
export interface PlotScales {
  x: ScaleLinear<number, number>;
  y: ScaleLinear<number, number>;
}

const STANDARD_VIEWPORT: Viewport = { centerX: 0, centerY: 0, xScale: 1 / 35, yScale: 1 / 35 };
/** The part of the standard view that every phone shows, in points from its center. */
const HOME_HALF_EXTENT = 150;
const HOME_SAMPLE_COUNT = 100;
const DEGREES_PER_RADIAN = 180 / Math.PI;
/** Within these limits, doubles resolve a thousandth of a point. */
const MIN_SCALE = 1e-7;
const MAX_SCALE = 1e7;
const MAX_CENTER_OFFSET_POINTS = 1e12;

export function createPlotScales(viewport: Viewport, { width, height }: PlotSize): PlotScales {
  const { centerX, centerY, xScale, yScale } = viewport;
  const [halfWidth, halfHeight] = [(width * xScale) / 2, (height * yScale) / 2];
  return {
    x: scaleLinear([centerX - halfWidth, centerX + halfWidth], [0, width]),
    y: scaleLinear([centerY - halfHeight, centerY + halfHeight], [height, 0]),
  };
}

/** Moves the plane with a finger that has moved by offset, in points. */
export function panViewport(viewport: Viewport, offset: Point): Viewport {
  return {
    ...viewport,
    centerX: viewport.centerX - offset.x * viewport.xScale,
    centerY: viewport.centerY + offset.y * viewport.yScale,
  };
}

/** Magnifies by factor around focus, in points from the center. Has no effect past the limits. */
export function zoomViewport(viewport: Viewport, factor: number, focus: Point): Viewport {
  const [xScale, yScale] = [viewport.xScale / factor, viewport.yScale / factor];
  const centerOffset = Math.max(
    Math.abs(viewport.centerX / xScale),
    Math.abs(viewport.centerY / yScale),
  );
  const isWithinLimits =
    factor > 1
      ? xScale >= MIN_SCALE && centerOffset <= MAX_CENTER_OFFSET_POINTS
      : xScale <= MAX_SCALE;
  if (!isWithinLimits) return viewport;
  return {
    centerX: viewport.centerX + focus.x * (viewport.xScale - xScale),
    centerY: viewport.centerY - focus.y * (viewport.yScale - yScale),
    xScale,
    yScale,
  };
}

/**
 * Returns the standard view around the origin, widened for periods of 360 when isInDegrees. When no
 * function passes through it, the view moves up or down to the nearest value.
 */
export function createHomeViewport(functions: FloatFunction[], isInDegrees: boolean): Viewport {
  const xScale = STANDARD_VIEWPORT.xScale * (isInDegrees ? DEGREES_PER_RADIAN : 1);
  const halfWidth = HOME_HALF_EXTENT * xScale;
  const halfHeight = HOME_HALF_EXTENT * STANDARD_VIEWPORT.yScale;
  const xs = createUniformGrid(-halfWidth, halfWidth, HOME_SAMPLE_COUNT);
  const ys = functions
    .flatMap((evaluate) => xs.map((x) => evaluate(x)))
    .filter((y) => Math.abs(y) <= MAX_CENTER_OFFSET_POINTS * STANDARD_VIEWPORT.yScale);
  const isAbove = ys.length > 0 && ys.every((y) => y > halfHeight);
  const isBelow = ys.length > 0 && ys.every((y) => y < -halfHeight);
  if (!isAbove && !isBelow) return { ...STANDARD_VIEWPORT, xScale };
  return { ...STANDARD_VIEWPORT, xScale, centerY: isAbove ? Math.min(...ys) : Math.max(...ys) };
}
