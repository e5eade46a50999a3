import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Pressable, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { type ColorToken, radius, sizes, useTheme } from '../../theme';
import { Icon } from './Icon';
import { PressedOverlay } from './PressedOverlay';

interface IconButtonProps {
  icon: LucideIcon;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  color?: ColorToken;
  /** Fills a circle behind the icon. */
  background?: ColorToken;
  /** Diameter of the circle; the touch target stays 44 points. */
  diameter?: number;
  iconSize?: number;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'textPrimary',
  background,
  diameter = sizes.touchTarget,
  iconSize,
  isDisabled = false,
  style,
}: IconButtonProps): ReactNode {
  const { colors } = useTheme();
  const circleStyle = {
    width: diameter,
    height: diameter,
    backgroundColor: background && colors[isDisabled ? 'surfaceControl' : background],
  };
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.target, style]}
    >
      {({ pressed }) => (
        <View style={[styles.circle, circleStyle]}>
          {pressed && <PressedOverlay borderRadius={radius.full} />}
          <Icon icon={icon} size={iconSize} color={isDisabled ? 'textDisabled' : color} />
        </View>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.full },
});
