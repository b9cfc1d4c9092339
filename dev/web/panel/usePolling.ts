import { useEffect, useState } from 'react';

const POLL_INTERVAL_MS = 1000;

interface PollResult<Value> {
  value?: Value;
  hasFailed?: boolean;
}

/** Calls `fetchValue`, which must be a stable reference, for as long as the component is mounted. */
export function usePolling<Value>(fetchValue: () => Promise<Value>): PollResult<Value> {
  const [result, setResult] = useState<PollResult<Value>>();
  useEffect(() => {
    const fetchResult = (): Promise<void> =>
      fetchValue().then(
        value => setResult({ value }),
        () => setResult({ hasFailed: true }),
      );
    const timer = setTimeout(fetchResult, result ? POLL_INTERVAL_MS : 0);
    return () => clearTimeout(timer);
  }, [fetchValue, result]);
  return result ?? {};
}
