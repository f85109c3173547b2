import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useServices } from '@/components/common/hooks/useServices';
import { getElapsedMs, type WorkTimer } from '@/domain/workTimer';

const TICK_INTERVAL_MS = 1_000;

/** Re-renders every second, but only while `timer` runs and its screen is focused. */
export function useElapsedMs(timer: WorkTimer | null): number {
  const { clock } = useServices();
  const [now, setNow] = useState(clock.getNow);
  const runningSince = timer?.runningSince ?? null;

  useFocusEffect(
    useCallback(() => {
      if (runningSince === null) return undefined;
      const readClock = (): void => setNow(clock.getNow());
      readClock();
      const intervalId = setInterval(readClock, TICK_INTERVAL_MS);
      return () => clearInterval(intervalId);
    }, [clock, runningSince]),
  );

  return timer ? getElapsedMs(timer, now) : 0;
}
