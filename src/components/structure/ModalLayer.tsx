import type { ReactNode } from 'react';
import { Modal, Pressable, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { useTheme } from '../../theme';
import { ToastHost } from './ToastHost';

interface ModalLayerProps {
  label: string;
  /** 0 while hidden, 1 while fully shown. */
  progress: SharedValue<number>;
  /** Called for a tap on the scrim and for Android's back button. */
  onClose: () => void;
  children: ReactNode;
}

/** The window and scrim behind a sheet or a dialog. */
export function ModalLayer({ label, progress, onClose, children }: ModalLayerProps): ReactNode {
  const { colors } = useTheme();
  const scrimStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  return (
    <Modal
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onClose}
    >
      {/* On Android a modal is outside the app's gesture root. */}
      <GestureHandlerRootView onAccessibilityEscape={onClose} style={styles.fill}>
        <Animated.View
          aria-hidden
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }, scrimStyle]}
        >
          <Pressable accessible={false} tabIndex={-1} onPress={onClose} style={styles.fill} />
        </Animated.View>
        {children}
        <ToastHost />
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
