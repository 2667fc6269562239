import { startTransition, useEffect, useState } from 'react';

/**
 * Follows `value` one frame later, in a render that input can interrupt.
 * `useDeferredValue` is not enough: React renders it within the tap when the navigator updates again.
 */
export function useAfterPaint<Value extends boolean | string>(value: Value, initialValue = value): Value {
  const [deferredValue, setDeferredValue] = useState(initialValue);

  useEffect(() => {
    const frameId = requestAnimationFrame(() => startTransition(() => setDeferredValue(value)));
    return () => cancelAnimationFrame(frameId);
  }, [value]);

  return deferredValue;
}
