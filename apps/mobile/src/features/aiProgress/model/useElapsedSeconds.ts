import dayjs from 'dayjs';
import { useEffect, useState } from 'react';

/** Shorter than a second, so that timer drift never skips a number. */
const POLL_INTERVAL_MS = 250;

function getElapsedSeconds(startedAt: string): number {
  return Math.max(0, dayjs().diff(startedAt, 'second'));
}

export function useElapsedSeconds(startedAt: string): number {
  const [elapsedSeconds, setElapsedSeconds] = useState(() => getElapsedSeconds(startedAt));

  useEffect(() => {
    const timer = setInterval(() => setElapsedSeconds(getElapsedSeconds(startedAt)), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [startedAt]);

  return elapsedSeconds;
}
