import { useEffect, useState } from 'react';

/** Returns the phone's time, and re-renders the component every `intervalMs`. */
export function usePhoneTimeMs(intervalMs: number): number {
  const [timeMs, setTimeMs] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setTimeMs(Date.now()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return timeMs;
}
