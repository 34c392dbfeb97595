import { useEffect, useState } from 'react';

const DEFAULT_INTERVAL_MS = 60_000;

/** Returns the current time, and re-renders every `intervalMs`. */
export function useNow(intervalMs: number = DEFAULT_INTERVAL_MS): Date {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const interval = setInterval(() => setNow(new Date()), intervalMs);
    return () => clearInterval(interval);
  }, [intervalMs]);
  return now;
}
