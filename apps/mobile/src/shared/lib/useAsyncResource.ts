import { useEffect, useState } from 'react';

export type Resource<Value> = {
  /** The latest loaded value. It stays while the next one loads, so the screen does not flash. */
  value: Value | null;
  status: 'loading' | 'ready' | 'failed';
};

/**
 * Calls `load` whenever it changes, and `dispose` on each value once that value is no longer rendered. The signal of a
 * load is aborted when its value is no longer needed.
 */
export function useAsyncResource<Value>(
  load: (signal: AbortSignal) => Promise<Value>,
  dispose?: (value: Value) => void,
): Resource<Value> {
  const [outcome, setOutcome] = useState<{ load: typeof load; value: Value | null } | null>(null);
  const value = outcome?.value ?? null;

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    load(signal).then(
      loadedValue => (signal.aborted ? dispose?.(loadedValue) : setOutcome({ load, value: loadedValue })),
      () => signal.aborted || setOutcome({ load, value: null }),
    );
    return () => controller.abort();
  }, [load, dispose]);

  useEffect(() => (value === null ? undefined : () => dispose?.(value)), [value, dispose]);

  if (outcome?.load !== load) return { value, status: 'loading' };
  return { value, status: value === null ? 'failed' : 'ready' };
}
