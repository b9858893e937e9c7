import { useEffect, useState } from 'react';

const SECOND_MS = 1000;

/** Counts down from `totalSeconds` to 0, starting at mount. Time in the background counts too. */
export function useCountdown(totalSeconds: number): number {
  const [remainingSeconds, setRemainingSeconds] = useState(totalSeconds);

  useEffect(() => {
    const startedAt = Date.now();
    const timer = setInterval(() => {
      const nextSeconds = Math.max(0, totalSeconds - Math.round((Date.now() - startedAt) / SECOND_MS));
      setRemainingSeconds(nextSeconds);
      if (nextSeconds === 0) clearInterval(timer);
    }, SECOND_MS);
    return () => clearInterval(timer);
  }, [totalSeconds]);

  return remainingSeconds;
}
