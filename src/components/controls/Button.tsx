import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Pressable, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { type ColorToken, radius, sizes, spacing, useLayout, useTheme } from '../../theme';
import { Icon } from './Icon';
import { PressedOverlay } from './PressedOverlay';
import { Text } from './Text';

type ButtonVariant = 'primary' | 'tonal' | 'secondary' | 'plain' | 'destructive';

const VARIANT_COLORS: Record<ButtonVariant, { background?: ColorToken; content: ColorToken }> = {
  primary: { background: 'accent', content: 'onAccent' },
  tonal: { background: 'accentSubtle', content: 'accent' },
  secondary: { background: 'surfaceControl', content: 'textPrimary' },
  plain: { content: 'accent' },
  destructive: { background: 'danger', content: 'onDanger' },
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: LucideIcon;
  /** Replaces the variant's label and icon color. */
  contentColor?: ColorToken;
  /** 44 points high with a smaller label, for toolbars and headers. */
  isSmall?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  contentColor,
  isSmall = false,
  isDisabled = false,
  style,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { isCompact } = useLayout();
  const { background, content } = VARIANT_COLORS[variant];
  const color = isDisabled ? 'textDisabled' : (contentColor ?? content);
  const backgroundColor = background && colors[isDisabled ? 'surfaceControl' : background];
  const isShort = isSmall || isCompact;
  const borderRadius = isShort ? radius.md : radius.lg;
  const minHeight = isShort ? sizes.touchTarget : sizes.row;
  const paddingHorizontal = isShort ? spacing.md : spacing.lg;

  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.button,
        { backgroundColor, borderRadius, minHeight, paddingHorizontal },
        style,
      ]}
    >
      {({ pressed }) => (
        <>
          {pressed && <PressedOverlay borderRadius={borderRadius} />}
          {icon && <Icon icon={icon} color={color} size={isSmall ? 17 : 19} strokeWidth={2.1} />}
          <Text
            variant={isSmall ? 'label' : 'body'}
            weight={600}
            color={color}
            align="center"
            style={styles.label}
          >
            {label}
          </Text>
        </>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
  },
  label: { flexShrink: 1 },
});
