import { useDeferredValue, useEffect, useState, type ReactNode } from 'react';

interface MountProps {
  fallback?: ReactNode;
  children: ReactNode;
}

/** Paints `fallback` first, then mounts its children. Their later updates are not deferred. */
export function DeferredMount({ fallback, children }: MountProps): ReactNode {
  const [isPainted, setIsPainted] = useState(false);
  useEffect(() => {
    // A transition would restart at each other update, and finish much later.
    const frameId = requestAnimationFrame(() => setIsPainted(true));
    return () => cancelAnimationFrame(frameId);
  }, []);
  return isPainted ? children : fallback;
}

/** Keeps its previous children until the rest of an update is painted. */
export function DeferredUpdate({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(children);
}
