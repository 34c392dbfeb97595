import { useEffect, useState } from 'react';

const UPDATE_INTERVAL_MS = 60_000;

/** Returns the current time, and re-renders once a minute. */
export function useNow(): Date {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const interval = setInterval(() => setNow(new Date()), UPDATE_INTERVAL_MS);
    return () => clearInterval(interval);
  }, []);
  return now;
}
