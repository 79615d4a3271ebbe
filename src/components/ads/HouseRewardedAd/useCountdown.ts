import { useEffect, useState } from 'react';

const TICK_INTERVAL_MS = 1000;

/** Returns the remaining seconds, which decrease only while `isRunning` is true. */
export function useCountdown(durationSeconds: number, isRunning: boolean): number {
  const [remainingSeconds, setRemainingSeconds] = useState(durationSeconds);

  useEffect(() => {
    if (!isRunning) {
      return;
    }
    const timer = setInterval(
      () => setRemainingSeconds(seconds => Math.max(0, seconds - 1)),
      TICK_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [isRunning]);

  return remainingSeconds;
}
