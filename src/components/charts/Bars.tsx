import { Path } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { type SharedValue, useDerivedValue } from 'react-native-reanimated';

import { createRoundedRectPath, EMPTY_PATH } from './paths';

const MAX_BAR_GAP = 4;
const BAR_GAP_FRACTION = 0.25;
const STACK_GAP = 1.5;

interface BarsProps {
  /** The vertical position of each bar's upper end. The bars share width equally. */
  tops: SharedValue<number[]>;
  /** The tops of the bars that these stand on. Without it they stand on baseline. */
  bases?: SharedValue<number[]>;
  baseline: number;
  left?: number;
  width: number;
  cornerRadius: number;
  color: string;
  opacity?: number;
  /** Draws only these bars. */
  indexes?: number[];
}

/** Skia content: a row of rounded bars, as one path that is rebuilt on the UI thread. */
export function Bars(props: BarsProps): ReactNode {
  const { tops, bases, baseline, left = 0, width, cornerRadius, indexes } = props;
  const path = useDerivedValue(() => {
    const barTops = tops.get();
    const step = width / barTops.length;
    const gap = Math.min(MAX_BAR_GAP, step * BAR_GAP_FRACTION);
    const barPaths = barTops.map((top, index) => {
      if (indexes && !indexes.includes(index)) return '';
      const bottom = bases ? (bases.get()[index] ?? baseline) - STACK_GAP : baseline;
      const x = left + index * step + gap / 2;
      return createRoundedRectPath(
        { x, y: top, width: step - gap, height: bottom - top },
        cornerRadius,
      );
    });
    return EMPTY_PATH + barPaths.join('');
  });
  return <Path path={path} color={props.color} opacity={props.opacity ?? 1} />;
}
