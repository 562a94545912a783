import { millisecondsInMinute } from 'date-fns/constants';
import { useMemo, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function getMinuteStartMs(): number {
  return Math.floor(Date.now() / millisecondsInMinute) * millisecondsInMinute;
}

function subscribeToMinutes(listener: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  function scheduleTick(): void {
    timer = setTimeout(
      () => {
        listener();
        scheduleTick();
      },
      getMinuteStartMs() + millisecondsInMinute - Date.now(),
    );
  }
  scheduleTick();
  // Timers are suspended in the background.
  const subscription = AppState.addEventListener('change', listener);
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}

/** Returns the start of the current minute, and renders again when it changes. */
export function useNow(): Date {
  const minuteStartMs = useSyncExternalStore(
    subscribeToMinutes,
    getMinuteStartMs,
  );
  return useMemo(() => new Date(minuteStartMs), [minuteStartMs]);
}
