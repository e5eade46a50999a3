import type { LucideIcon } from 'lucide-react-native';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { toast } from 'sonner-native';

import { createThemedStyles, radius, shadows, sizes, spacing } from '../../theme';
import { Button } from '../controls/Button';
import { Icon } from '../controls/Icon';
import { Text } from '../controls/Text';
import { useAnnouncement } from './useAnnouncement';

const TOAST_DURATION_MS = 5000;

interface ToastOptions {
  message: string;
  icon?: LucideIcon;
  durationMs?: number;
  action?: { label: string; onPress: () => void };
}

/** Shows a toast above the tab bar, replacing the visible one. */
export function showToast(options: ToastOptions): void {
  dismissToast();
  toast.custom(<Toast {...options} />, { duration: options.durationMs ?? TOAST_DURATION_MS });
}

export function dismissToast(): void {
  toast.dismiss();
}

function Toast({ message, icon = Info, action }: ToastOptions): ReactNode {
  const styles = useStyles();
  useAnnouncement(message);
  return (
    <View style={styles.container}>
      <View role="status" style={styles.toast}>
        <Icon icon={icon} size={19} color="textInverse" />
        <Text size={15} weight={500} color="textInverse" style={styles.message}>
          {message}
        </Text>
        {action && (
          <Button
            variant="plain"
            isSmall
            contentColor="accentInverse"
            label={action.label}
            onPress={() => {
              dismissToast();
              action.onPress();
            }}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { alignItems: 'center', paddingHorizontal: spacing.lg },
  toast: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm + 2,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    borderRadius: radius.lg,
    backgroundColor: colors.surfaceInverse,
    boxShadow: shadows.floating,
  },
  message: { flex: 1, paddingVertical: spacing.sm },
}));
