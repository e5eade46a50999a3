import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { type ColorToken, radius, sizes, spacing, useTheme } from '../../theme';
import { Icon } from './Icon';
import { PressedOverlay } from './PressedOverlay';
import { Text } from './Text';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** When set, the chip is one option of a radio group; otherwise it is a button. */
  isSelected?: boolean;
  icon?: LucideIcon;
  /** Fill while unselected: `surfaceRaised` on a panel, `surfaceBase` on the display. */
  background?: ColorToken;
}

export function Chip({
  label,
  onPress,
  isSelected,
  icon,
  background = 'surfaceRaised',
}: ChipProps): ReactNode {
  const { colors } = useTheme();
  const color = isSelected ? 'textInverse' : 'textPrimary';
  const backgroundColor = colors[isSelected ? 'surfaceInverse' : background];
  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.target}
    >
      {({ pressed }) => (
        <View style={[styles.chip, { backgroundColor }]}>
          {pressed && <PressedOverlay borderRadius={radius.lg} />}
          {icon && <Icon icon={icon} size={15} color={color} />}
          <Text variant="label" weight={isSelected ? 600 : 500} color={color}>
            {label}
          </Text>
        </View>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget, justifyContent: 'center' },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md + 2,
    borderRadius: radius.lg,
  },
});
