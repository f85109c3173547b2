import { useEffect, useState } from 'react';

import { useServices } from '@/components/common/hooks/useServices';

interface Countdown {
  remainingSeconds: number;
  startCountdown: (seconds: number) => void;
}

/** Counts down to a deadline on the clock, because timers pause while the user reads the SMS in another app. */
export function useCountdown(initialSeconds: number): Countdown {
  const { clock } = useServices();
  const [nowMs, setNowMs] = useState(() => clock.getNow().getTime());
  const [deadlineMs, setDeadlineMs] = useState(nowMs + initialSeconds * 1000);
  const isRunning = nowMs < deadlineMs;

  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(() => setNowMs(clock.getNow().getTime()), 1000);
    return () => clearInterval(timer);
  }, [clock, isRunning]);

  return {
    remainingSeconds: Math.max(0, Math.ceil((deadlineMs - nowMs) / 1000)),
    startCountdown(seconds) {
      const startMs = clock.getNow().getTime();
      setNowMs(startMs);
      setDeadlineMs(startMs + seconds * 1000);
    },
  };
}
