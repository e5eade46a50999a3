import { type ReactNode, useEffect, useId } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Toaster } from 'sonner-native';
import { create } from 'zustand';

import { sizes, spacing } from '../../theme';
import { useKeyboardHeight } from './useKeyboardHeight';

const useMountedHostIds = create<string[]>(() => []);

/**
 * Renders toasts. A modal is a separate native window that covers the root host, so each modal
 * mounts its own, and only the most recently mounted host renders.
 */
export function ToastHost(): ReactNode {
  const hostId = useId();
  const isTopmost = useMountedHostIds((hostIds) => hostIds.at(-1) === hostId);
  const keyboardHeight = useKeyboardHeight();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    useMountedHostIds.setState((hostIds) => [...hostIds, hostId], true);
    return () =>
      useMountedHostIds.setState((hostIds) => hostIds.filter((id) => id !== hostId), true);
  }, [hostId]);

  if (!isTopmost) return null;
  const bottomOffset = Math.max(insets.bottom, keyboardHeight) + sizes.row + spacing.xl;
  return <Toaster position="bottom-center" offset={bottomOffset} fullWindowOverlay={false} />;
}
