import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { createThemedStyles, motion, radius } from '../../theme';
import { ListRow } from '../structure/ListRow';

const TRACK_WIDTH = 51;
const THUMB_DIAMETER = 26;
const THUMB_INSET = 2.5;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_DIAMETER - 2 * THUMB_INSET;

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** A list row with a switch; the whole row is the touch target. */
export function SwitchRow({ title, subtitle, isOn, onChange }: SwitchRowProps): ReactNode {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: motion.selectionMs }) },
    ],
  }));
  return (
    <ListRow
      role="switch"
      title={title}
      subtitle={subtitle}
      isChecked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View style={[styles.track, isOn && styles.trackOn]}>
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
      }
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    width: TRACK_WIDTH,
    padding: THUMB_INSET,
    borderRadius: radius.full,
    backgroundColor: colors.borderStrong,
  },
  trackOn: { backgroundColor: colors.accent },
  thumb: {
    width: THUMB_DIAMETER,
    height: THUMB_DIAMETER,
    borderRadius: radius.full,
    backgroundColor: colors.switchThumb,
  },
}));
