import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useAppStatusListener } from '@/hooks/useAppStatusListener';

import { MINUTE_MS } from '../formatting';

/** Returns the epoch time, updated once a minute while the screen is focused. */
export function useCurrentTime(): number {
  const [now, setNow] = useState(Date.now);
  useAppStatusListener(() => setNow(Date.now()));
  useFocusEffect(
    useCallback(() => {
      setNow(Date.now());
      const intervalId = setInterval(() => setNow(Date.now()), MINUTE_MS);
      return () => clearInterval(intervalId);
    }, []),
  );
  return now;
}
