import { useEffect, useState } from 'react';

/** Returns the time of `readClock`, and re-renders the component every `intervalMs`. */
export function usePhoneTimeMs(intervalMs: number, readClock: () => number = Date.now): number {
  const [timeMs, setTimeMs] = useState(readClock);
  useEffect(() => {
    const timer = setInterval(() => setTimeMs(readClock()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs, readClock]);
  return timeMs;
}
