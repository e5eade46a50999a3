import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { getDayKey } from '../../db/history/dayKey';
import { useServices } from '../../services/ServicesProvider';

/** Polling follows midnight, and also a change of the phone's time zone or clock. */
const POLL_INTERVAL_MS = 30_000;

export function useTodayKey(): string {
  const { clock } = useServices();
  const [todayKey, setTodayKey] = useState(() => getDayKey(clock.getCurrentDate()));

  useEffect(() => {
    const updateTodayKey = (): void => setTodayKey(getDayKey(clock.getCurrentDate()));
    const timer = setInterval(updateTodayKey, POLL_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', updateTodayKey);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [clock]);

  return todayKey;
}
