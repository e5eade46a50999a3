import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radius } from '../../theme';
import { Icon } from './Icon';

/** The circle of a radio or checkbox row; the row carries the role and the state. */
export function SelectionIndicator({ isSelected }: { isSelected: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.circle, isSelected && styles.selected]}>
      {isSelected && <Icon icon={Check} size={15} strokeWidth={3} color="onAccent" />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  circle: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    borderWidth: 1.5,
    borderColor: colors.borderStrong,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
