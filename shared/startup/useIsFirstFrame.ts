import { useEffect, useState } from 'react';

/** Returns `true` until the task that mounted the component, with its layout effects, has ended. */
export function useIsFirstFrame(): boolean {
  const [isFirstFrame, setIsFirstFrame] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsFirstFrame(false));
    return () => clearTimeout(timer);
  }, []);
  return isFirstFrame;
}
