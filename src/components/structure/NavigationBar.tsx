import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_DISPLAY_SCALE, sizes, spacing } from '../../theme';
import { IconButton } from '../controls/IconButton';
import { Text } from '../controls/Text';

/** Returns to the previous screen, or to the calculator when a link opened this one first. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

interface NavigationBarProps {
  title: string;
  titleAlign?: 'center' | 'left';
  /** A control at the right edge. */
  action?: ReactNode;
}

export function NavigationBar({
  title,
  titleAlign = 'center',
  action,
}: NavigationBarProps): ReactNode {
  return (
    <View style={styles.bar}>
      <IconButton icon={ChevronLeft} iconSize={26} label="Back" onPress={navigateBack} />
      <Text
        role="heading"
        variant="headline"
        align={titleAlign}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_DISPLAY_SCALE}
        style={styles.title}
      >
        {title}
      </Text>
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
  },
  title: { flex: 1 },
  action: { minWidth: sizes.touchTarget, flexDirection: 'row', justifyContent: 'flex-end' },
});
