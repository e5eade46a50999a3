import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorToken, FontWeight } from '../../theme';
import { Text } from '../controls';

/** The label is laid out in a box this large, so that it needs no measuring. */
const BOX_WIDTH = 160;
const BOX_HEIGHT = 20;
const ANCHORS = {
  start: { offset: 0, alignItems: 'flex-start' },
  center: { offset: BOX_WIDTH / 2, alignItems: 'center' },
  end: { offset: BOX_WIDTH, alignItems: 'flex-end' },
} as const;

interface ChartLabelProps {
  text: string;
  x: number;
  /** The vertical center. */
  y: number;
  /** The part of the text that lies at x. */
  anchor?: keyof typeof ANCHORS;
  color?: ColorToken;
  weight?: FontWeight;
}

export function ChartLabel({
  text,
  x,
  y,
  anchor = 'center',
  color = 'textSecondary',
  weight = 400,
}: ChartLabelProps): ReactNode {
  const { offset, alignItems } = ANCHORS[anchor];
  return (
    <View style={[styles.box, { left: x - offset, top: y - BOX_HEIGHT / 2, alignItems }]}>
      <Text variant="captionSmall" color={color} weight={weight} numberOfLines={1}>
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
