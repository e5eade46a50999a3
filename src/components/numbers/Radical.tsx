import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { type ColorToken, useTheme } from '../../theme';
import { Numeral } from './Numeral';
import { measureText } from './textMetrics';

/** Geometry in em, from the top left corner of the line box. */
const SIGN_WIDTH = 0.62;
const BAR_OVERHANG = 0.1;
const LINE_HEIGHT = 1.1;
const STROKE_WIDTH = 0.055;
const SIGN_PATH = 'M0.08 0.64 L0.19 0.57 L0.35 0.93 L0.57 0.05';

interface RadicalProps {
  radicand: string;
  fontSize: number;
  color?: ColorToken;
}

/** Returns the width of a Radical in em. */
export function measureRadical(radicand: string): number {
  return SIGN_WIDTH + measureText(radicand, 'displayLarge') + BAR_OVERHANG;
}

/** A square root sign whose bar covers the radicand. */
export function Radical({ radicand, fontSize, color = 'textPrimary' }: RadicalProps): ReactNode {
  const { colors } = useTheme();
  const widthEm = measureRadical(radicand);
  return (
    <View
      accessible
      aria-label={`square root of ${radicand}`}
      style={{ width: widthEm * fontSize }}
    >
      <Svg
        width={widthEm * fontSize}
        height={LINE_HEIGHT * fontSize}
        viewBox={`0 0 ${widthEm} ${LINE_HEIGHT}`}
        style={styles.sign}
      >
        <Path
          d={`${SIGN_PATH} H${widthEm - STROKE_WIDTH / 2}`}
          fill="none"
          stroke={colors[color]}
          strokeWidth={STROKE_WIDTH}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
      <Numeral size={fontSize} color={color} style={{ marginLeft: SIGN_WIDTH * fontSize }}>
        {radicand}
      </Numeral>
    </View>
  );
}

const styles = StyleSheet.create({ sign: { position: 'absolute' } });
