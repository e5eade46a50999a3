import type { ToolId } from '../../../tool-catalog';

type Tone = 'accent' | 'chartMuted' | 'surfaceRaised';

/** One shape of a 64 × 40 drawing. */
export type Shape =
  | {
      type: 'rect';
      tone: Tone;
      x: number;
      y: number;
      width: number;
      height: number;
      radius: number;
    }
  | { type: 'circle'; tone: Tone; x: number; y: number; radius: number }
  | { type: 'path'; tone: Tone; data: string; strokeWidth: number; isFilled: boolean };

const STRONG = 'accent';
const MUTED = 'chartMuted';
const CUTOUT = 'surfaceRaised';

function createRect(
  tone: Tone,
  x: number,
  y: number,
  width: number,
  height: number,
  radius: number,
): Shape {
  return { type: 'rect', tone, x, y, width, height, radius };
}

function createCircle(tone: Tone, x: number, y: number, radius: number): Shape {
  return { type: 'circle', tone, x, y, radius };
}

function createLine(tone: Tone, data: string, strokeWidth: number): Shape {
  return { type: 'path', tone, data, strokeWidth, isFilled: false };
}

/** The stroke rounds the area's corners. */
function createArea(tone: Tone, data: string, strokeWidth = 2): Shape {
  return { type: 'path', tone, data, strokeWidth, isFilled: true };
}

function createRing(x: number, y: number): Shape[] {
  return [createCircle(STRONG, x, y, 5), createCircle(CUTOUT, x, y, 2.5)];
}

export const ILLUSTRATION_SHAPES: Record<ToolId, Shape[]> = {
  'unit-converter': [
    createRect(MUTED, 0, 14, 60, 24, 6),
    createLine(STRONG, 'M7.5 19v11M15 19v5M22.5 19v5M30 19v11M37.5 19v5M45 19v5M52.5 19v11', 2.2),
    createArea(STRONG, 'M25 3h10l-5 6z'),
  ],
  dates: [
    ...[8, 20.5, 33].flatMap((y) =>
      [4, 14, 24, 34, 44, 54].map((x) => createCircle(MUTED, x, y, 3.2)),
    ),
    createRect(STRONG, 19, 15.5, 40, 10, 5),
    createCircle(CUTOUT, 24, 20.5, 2.2),
    createCircle(CUTOUT, 54, 20.5, 2.2),
  ],
  'memory-variables': [
    createRect(STRONG, 0, 5, 32, 32, 9),
    createLine(CUTOUT, 'M9.5 27V15l6.5 8 6.5-8v12', 2.8),
    createRect(MUTED, 38, 13, 21, 6, 3),
    createRect(MUTED, 38, 23, 21, 6, 3),
  ],
  'tip-split': [
    createArea(
      MUTED,
      'M17 20V5A15 15 0 0 0 2 20zM17 24v15A15 15 0 0 1 2 24zM21 24v15a15 15 0 0 0 15-15z',
    ),
    createArea(STRONG, 'M24 17V2a15 15 0 0 1 15 15z'),
  ],
  percentages: [
    createCircle(MUTED, 9, 11, 8),
    createCircle(STRONG, 32, 30, 8),
    createLine(STRONG, 'M34 4L7 37', 3.5),
  ],
  'discount-tax-margin': [
    createArea(
      STRONG,
      'M34 7H15a5 5 0 0 0-3.7 1.7L1.5 19a3 3 0 0 0 0 4l9.8 10.3A5 5 0 0 0 15 35h19z',
      0,
    ),
    createArea(MUTED, 'M37 7h13a6 6 0 0 1 6 6v16a6 6 0 0 1-6 6H37z', 0),
    createCircle(CUTOUT, 13, 21, 3),
  ],
  loan: [6, 9, 13, 17, 22, 28].flatMap((height, index) => [
    createRect(MUTED, 10 * index, 3, 7.5, 33 - height, 2),
    createRect(STRONG, 10 * index, 38 - height, 7.5, height, 2),
  ]),
  savings: [createArea(MUTED, 'M1 37V32Q36 28 56 4V37z'), createArea(STRONG, 'M1 37V33L56 23V37z')],
  'best-buy': [
    createRect(MUTED, 0, 3, 58, 9, 4.5),
    createRect(STRONG, 0, 16, 32, 9, 4.5),
    createRect(MUTED, 0, 29, 48, 9, 4.5),
    createLine(STRONG, 'M39 20.5l3.5 3.5 7-7', 2.6),
  ],
  graph: [
    createLine(MUTED, 'M1.5 21H58M12 3V38', 2.5),
    createLine(STRONG, 'M2 33C9 33 12 6 22 6S34 35 43 35 53 18 57 12', 2.8),
    ...createRing(32.5, 21),
  ],
  'equation-solver': [
    createLine(MUTED, 'M1.5 23H56', 2.5),
    createLine(STRONG, 'M8 3Q29 70 50 3', 2.8),
    ...createRing(15.5, 23),
    ...createRing(42.5, 23),
  ],
  statistics: [9, 21, 35, 25, 13].map((height, index) =>
    createRect(index === 2 ? STRONG : MUTED, 12 * index, 38 - height, 10, height, 3),
  ),
  fractions: [
    ...[0, 30].map((x) => createRect(x < 30 ? STRONG : MUTED, x, 4, 28, 15, 4)),
    ...[0, 15, 30, 45].map((x) => createRect(x < 30 ? STRONG : MUTED, x, 22, 13, 15, 4)),
  ],
  primes: [
    createLine(MUTED, 'M7 22L22 7 50 33M36 20L23 33', 2.5),
    createCircle(MUTED, 22, 7, 6.5),
    createCircle(MUTED, 36, 20, 6),
    createCircle(STRONG, 7, 22, 5.5),
    createCircle(STRONG, 23, 33, 5.5),
    createCircle(STRONG, 50, 33, 5.5),
  ],
  programmer: ['10110', '01101', '10011'].flatMap((bits, rowIndex) =>
    [...bits].map((bit, columnIndex) =>
      createRect(bit === '1' ? STRONG : MUTED, 12 * columnIndex, 3 + 12 * rowIndex, 10, 10, 3),
    ),
  ),
};
