import { useFocusEffect, useNavigation } from 'expo-router';
import { useCallback, useLayoutEffect, useState } from 'react';

import { useBackHandler } from '../../../components/structure';
import type { Selection } from './selection';

/** Multi-select, or null outside it. It hides the tab bar, and ends on Back or on leaving the tab. */
export function useSelection(): [Selection | null, (selection: Selection | null) => void] {
  const navigation = useNavigation();
  const [selection, setSelection] = useState<Selection | null>(null);
  const isSelecting = selection !== null;
  const endSelection = useCallback(() => setSelection(null), []);

  useBackHandler(isSelecting, endSelection);
  useFocusEffect(useCallback(() => endSelection, [endSelection]));
  useLayoutEffect(() => {
    navigation.setOptions({ tabBarStyle: isSelecting ? { display: 'none' } : undefined });
  }, [navigation, isSelecting]);

  return [selection, setSelection];
}
