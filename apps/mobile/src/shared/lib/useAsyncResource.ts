import { useEffect, useState } from 'react';

export type Resource<Value> = {
  /** The latest loaded value. It stays while the next one loads, so the screen does not flash. */
  value: Value | null;
  status: 'loading' | 'ready' | 'failed';
};

/** Calls `load` whenever it changes, and `dispose` on each value once that value is no longer rendered. */
export function useAsyncResource<Value>(load: () => Promise<Value>, dispose?: (value: Value) => void): Resource<Value> {
  const [outcome, setOutcome] = useState<{ load: typeof load; value: Value | null } | null>(null);
  const value = outcome?.value ?? null;

  useEffect(() => {
    let isCurrent = true;
    load().then(
      loadedValue => (isCurrent ? setOutcome({ load, value: loadedValue }) : dispose?.(loadedValue)),
      () => isCurrent && setOutcome({ load, value: null }),
    );
    return () => {
      isCurrent = false;
    };
  }, [load, dispose]);

  useEffect(() => (value === null ? undefined : () => dispose?.(value)), [value, dispose]);

  if (outcome?.load !== load) return { value, status: 'loading' };
  return { value, status: value === null ? 'failed' : 'ready' };
}
