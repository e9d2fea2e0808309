import dayjs, { type Dayjs } from 'dayjs';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

const UPDATE_INTERVAL_MS = 60_000;

/** Returns the time, updated on focus and once a minute while the screen is focused. */
export function useCurrentTime(): Dayjs {
  const [now, setNow] = useState(() => dayjs());

  useFocusEffect(
    useCallback(() => {
      setNow(dayjs());
      const timer = setInterval(() => setNow(dayjs()), UPDATE_INTERVAL_MS);
      return () => clearInterval(timer);
    }, []),
  );

  return now;
}
