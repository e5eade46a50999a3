import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { FormatOptions } from '../../engine';
import { useServices } from '../../services/ServicesProvider';
import { useAppState } from '../appStateContext';
import { createFormatOptions, type Settings } from './settings';
import type { UpdateSetting } from './settingsStore';

export function useSettings<Selection>(selector: (settings: Settings) => Selection): Selection {
  return useStore(useAppState().settingsStore, (state) => selector(state.settings));
}

export function useUpdateSetting(): UpdateSetting {
  return useStore(useAppState().settingsStore, (state) => state.updateSetting);
}

export function useFormatOptions(): FormatOptions {
  const { locale } = useServices();
  const precision = useSettings((settings) => settings.precision);
  const notation = useSettings((settings) => settings.notation);
  const thousandsSep = useSettings((settings) => settings.thousandsSep);
  return useMemo(
    () => createFormatOptions({ precision, notation, thousandsSep }, locale.decimalSeparator),
    [precision, notation, thousandsSep, locale.decimalSeparator],
  );
}
