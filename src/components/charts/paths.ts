interface Rectangle {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** Skia rejects an empty SVG path, so every path starts with this move. */
export const EMPTY_PATH = 'M0 0';

/** Returns the SVG path of a rounded rectangle, or no path when it has no area. */
export function createRoundedRectPath(
  { x, y, width, height }: Rectangle,
  maxRadius: number,
): string {
  'worklet';
  if (width <= 0 || height <= 0) return '';
  const radius = Math.min(maxRadius, width / 2, height / 2);
  const arc = `a${radius} ${radius} 0 0 1`;
  const [innerWidth, innerHeight] = [width - 2 * radius, height - 2 * radius];
  return (
    `M${x + radius} ${y}h${innerWidth}${arc} ${radius} ${radius}` +
    `v${innerHeight}${arc} ${-radius} ${radius}` +
    `h${-innerWidth}${arc} ${-radius} ${-radius}` +
    `v${-innerHeight}${arc} ${radius} ${-radius}z`
  );
}
