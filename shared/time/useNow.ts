import { useEffect, useState } from 'react';
import { clockStore, getNow } from './clock';

const DEFAULT_INTERVAL_MS = 60_000;

/** Returns the server's time, and re-renders every `intervalMs` and when the clock is corrected. */
export function useNow(intervalMs: number = DEFAULT_INTERVAL_MS): Date {
  const [now, setNow] = useState(getNow);
  useEffect(() => clockStore.subscribe(() => setNow(getNow())), []);
  useEffect(() => {
    const interval = setInterval(() => setNow(getNow()), intervalMs);
    return () => clearInterval(interval);
  }, [intervalMs]);
  return now;
}
