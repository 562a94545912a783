import { useRef, useState } from 'react';

/** Ignores presses while the promise that `onPress` returned is pending. */
export function useGuardedPress(onPress: () => unknown) {
  const isPendingRef = useRef(false);
  const [isPending, setIsPending] = useState(false);

  function updatePending(value: boolean): void {
    isPendingRef.current = value;
    setIsPending(value);
  }

  function handlePress(): void {
    if (isPendingRef.current) {
      return;
    }
    const result = onPress();
    if (result instanceof Promise) {
      updatePending(true);
      result.finally(() => updatePending(false));
    }
  }

  return { isPending, handlePress };
}
