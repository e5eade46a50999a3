import type { ReactNode } from 'react';
import { View } from 'react-native';
import { FadeIn } from 'react-native-reanimated';

import { Text } from '../../../components/controls';
import { createThemedStyles, motion, radius } from '../../../theme';

const STAGGER_MS = 60;
/** Later tags appear together, so that a long list is not held back. */
const MAX_STAGGERED_COUNT = 8;

/** The entering animation shared by a highlight and its row. */
export function createTagEntrance(tagIndex: number): FadeIn {
  return FadeIn.duration(motion.selectionMs).delay(
    Math.min(tagIndex, MAX_STAGGERED_COUNT) * STAGGER_MS,
  );
}

interface QuantityTagProps {
  letter: string;
  diameter: number;
  isMuted: boolean;
}

/** The letter that ties a number in the question to its row on the card. */
export function QuantityTag({ letter, diameter, isMuted }: QuantityTagProps): ReactNode {
  const styles = useStyles();
  return (
    <View
      aria-hidden
      style={[styles.tag, isMuted && styles.muted, { minWidth: diameter, height: diameter }]}
    >
      <Text
        variant="captionSmall"
        size={Math.round(diameter * 0.55)}
        weight={700}
        color="onAccent"
        allowFontScaling={false}
      >
        {letter}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tag: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 3,
    borderRadius: radius.full,
    backgroundColor: colors.accent,
  },
  muted: { backgroundColor: colors.textSecondary },
}));
