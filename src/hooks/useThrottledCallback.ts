import { useCallback, useEffect, useLayoutEffect, useRef } from 'react';

/** Returns a stable function. A run of calls to it runs the latest `callback` once per `delayMs`. */
export function useThrottledCallback(callback: () => void, delayMs: number): () => void {
  const latestCallback = useRef(callback);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useLayoutEffect(() => {
    latestCallback.current = callback;
  });
  useEffect(
    () => () => {
      clearTimeout(timer.current);
      timer.current = undefined;
    },
    [],
  );
  return useCallback(() => {
    timer.current ??= setTimeout(() => {
      timer.current = undefined;
      latestCallback.current();
    }, delayMs);
  }, [delayMs]);
}
