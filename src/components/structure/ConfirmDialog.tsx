import { type ReactNode, useEffect } from 'react';
import { Keyboard, ScrollView, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { createThemedStyles, radius, spacing } from '../../theme';
import { Button } from '../controls/Button';
import { ButtonRow } from '../controls/ButtonRow';
import { Text } from '../controls/Text';
import { ModalLayer } from './ModalLayer';
import { useModalTransition } from './useModalTransition';

interface ConfirmDialogProps {
  isOpen: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asks before a destructive action. */
export function ConfirmDialog({
  isOpen,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactNode {
  const styles = useStyles();
  const { progress } = useModalTransition(isOpen);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));

  // The dialog is centered in the window, where the keyboard would cover its buttons.
  useEffect(() => {
    if (isOpen) Keyboard.dismiss();
  }, [isOpen]);

  // No closing animation: a sheet that closes with its dialog must unmount later, because iOS
  // leaves a modal on screen when it is dismissed while it still presents another.
  if (!isOpen) return null;
  return (
    <ModalLayer label={title} progress={progress} onClose={onCancel}>
      <View style={styles.container}>
        <Animated.View style={[styles.dialog, fadeStyle]}>
          <ScrollView contentContainerStyle={styles.content}>
            <Text role="heading" variant="title">
              {title}
            </Text>
            <Text color="textSecondary">{message}</Text>
            <ButtonRow style={styles.buttons}>
              <Button variant="secondary" label={cancelLabel} onPress={onCancel} />
              <Button variant="destructive" label={confirmLabel} onPress={onConfirm} />
            </ButtonRow>
          </ScrollView>
        </Animated.View>
      </View>
    </ModalLayer>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xxl,
    pointerEvents: 'box-none',
  },
  dialog: {
    width: '100%',
    maxWidth: 320,
    flexShrink: 1,
    borderRadius: radius.xxl,
    backgroundColor: colors.surfaceBase,
  },
  content: { gap: spacing.sm, padding: spacing.xl, paddingTop: spacing.xxl },
  buttons: { marginTop: spacing.md },
}));
