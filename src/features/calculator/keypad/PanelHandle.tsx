import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactNode } from 'react';
import { Pressable, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { Icon, Text } from '../../../components/controls';
import { MAX_DISPLAY_SCALE, sizes } from '../../../theme';

interface PanelHandleProps {
  isOpen: boolean;
  onPress: () => void;
  style: StyleProp<ViewStyle>;
}

export function PanelHandle({ isOpen, onPress, style }: PanelHandleProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label="Scientific"
      aria-expanded={isOpen}
      onPress={onPress}
      style={({ pressed }) => [styles.handle, style, pressed && styles.pressed]}
    >
      <Icon icon={isOpen ? ChevronDown : ChevronUp} size={17} color="textSecondary" />
      <Text
        variant="caption"
        weight={600}
        color="textSecondary"
        maxFontSizeMultiplier={MAX_DISPLAY_SCALE}
      >
        Scientific
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  handle: {
    height: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
  },
  pressed: { opacity: 0.6 },
});
