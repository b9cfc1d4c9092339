import { useSyncExternalStore } from 'react';

function subscribeToTicks(onTick: () => void): () => void {
  const timer = setInterval(onTick, 500);
  return () => clearInterval(timer);
}

/** Returns the whole seconds until `deadline`, from `maxSeconds` down to 0. */
export function useCountdown(deadline: number, maxSeconds: number): number {
  return useSyncExternalStore(subscribeToTicks, () =>
    Math.min(maxSeconds, Math.max(0, Math.ceil((deadline - Date.now()) / 1000))),
  );
}
