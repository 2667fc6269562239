import { type ReactNode, startTransition, useEffect, useState } from 'react';

/**
 * Mounts `children` one frame later, in a render that input can interrupt.
 * `useDeferredValue` is not enough: React renders it within the tap when the navigator updates again.
 */
export function AfterPaint({ children }: { children: ReactNode }) {
  const [hasPainted, setHasPainted] = useState(false);

  useEffect(() => {
    const frameId = requestAnimationFrame(() => startTransition(() => setHasPainted(true)));
    return () => cancelAnimationFrame(frameId);
  }, []);

  return hasPainted && children;
}
