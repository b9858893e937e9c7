import { useState } from 'react';
import { useSecondsUntil } from './use-seconds-until.ts';

/** Counts down from `totalSeconds` to 0, starting at mount. */
export function useCountdown(totalSeconds: number): number {
  const [deadline] = useState(() => Date.now() + totalSeconds * 1000);
  return useSecondsUntil(deadline);
}
