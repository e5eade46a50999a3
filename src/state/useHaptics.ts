import { useCallback } from 'react';

import type { HapticFeedback } from '../services/services';
import { useServices } from '../services/ServicesProvider';
import { useSettings } from './settings/useSettings';

/** Returns a function that plays haptic feedback unless the Haptics setting is off. */
export function useHaptics(): (feedback: HapticFeedback) => void {
  const { haptics } = useServices();
  const isEnabled = useSettings((settings) => settings.haptics);
  return useCallback(
    (feedback) => {
      if (isEnabled) haptics.playFeedback(feedback);
    },
    [haptics, isEnabled],
  );
}
