import { useEffect, useRef } from 'react';

const REPEAT_INTERVAL_MS = 70;

interface AutoRepeat {
  startRepeating: () => void;
  stopRepeating: () => void;
}

/** Calls the latest action at once and then at a fixed interval, until stopped or unmounted. */
export function useAutoRepeat(action: () => void): AutoRepeat {
  const actionRef = useRef(action);
  const timerRef = useRef<ReturnType<typeof setInterval>>(undefined);
  useEffect(() => {
    actionRef.current = action;
  });
  useEffect(() => () => clearInterval(timerRef.current), []);

  return {
    startRepeating() {
      actionRef.current();
      timerRef.current = setInterval(() => actionRef.current(), REPEAT_INTERVAL_MS);
    },
    stopRepeating: () => clearInterval(timerRef.current),
  };
}
