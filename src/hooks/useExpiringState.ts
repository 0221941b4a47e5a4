import { useEffect, useState } from 'react';

/** State that returns to undefined `durationMs` after each change. */
export function useExpiringState<Value>(
  durationMs: number,
  initialValue?: Value,
): [Value | undefined, (value: Value) => void] {
  const [value, setValue] = useState(initialValue);

  useEffect(() => {
    if (value === undefined) return undefined;
    const timer = setTimeout(() => setValue(undefined), durationMs);
    return () => clearTimeout(timer);
  }, [durationMs, value]);

  return [value, setValue];
}
