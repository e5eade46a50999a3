import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorToken, type FontWeight, useTheme } from '../../theme';
import { Text } from '../controls';

/** The label is laid out in a box this large, so that it needs no measuring. */
const BOX_WIDTH = 160;
const BOX_HEIGHT = 20;
const CHARACTER_WIDTH = 7.5;
const ANCHORS = {
  start: { offset: 0, alignItems: 'flex-start' },
  center: { offset: BOX_WIDTH / 2, alignItems: 'center' },
  end: { offset: BOX_WIDTH, alignItems: 'flex-end' },
} as const;

/** An upper estimate of a label's width, for thinning out labels that would overlap. */
export function estimateLabelWidth(texts: readonly string[]): number {
  return Math.max(0, ...texts.map((text) => text.length)) * CHARACTER_WIDTH;
}

interface ChartLabelProps {
  text: string;
  x: number;
  /** The vertical center. */
  y: number;
  /** The part of the text that lies at x. */
  anchor?: keyof typeof ANCHORS;
  color?: ColorToken;
  weight?: FontWeight;
  /** Masks the lines behind the text. */
  background?: ColorToken;
}

export function ChartLabel({
  text,
  x,
  y,
  anchor = 'center',
  color = 'textSecondary',
  weight = 400,
  background,
}: ChartLabelProps): ReactNode {
  const { colors } = useTheme();
  const { offset, alignItems } = ANCHORS[anchor];
  return (
    <View style={[styles.box, { left: x - offset, top: y - BOX_HEIGHT / 2, alignItems }]}>
      <Text
        variant="captionSmall"
        color={color}
        weight={weight}
        numberOfLines={1}
        style={background && { backgroundColor: colors[background] }}
      >
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    position: 'absolute',
    width: BOX_WIDTH,
    height: BOX_HEIGHT,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
