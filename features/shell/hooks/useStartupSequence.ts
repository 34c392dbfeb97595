import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { finishStartup } from '@/shared/startup/startup';

/** Hides the splash screen with the first frame, and finishes the startup after the second. */
export function useStartupSequence(): { isFirstFrame: boolean } {
  const [isFirstFrame, setIsFirstFrame] = useState(true);

  useEffect(() => SplashScreen.hide(), []);
  useEffect(() => {
    // A list renders its rows after this effect, in the same task.
    const timer = setTimeout(isFirstFrame ? () => setIsFirstFrame(false) : finishStartup);
    return () => clearTimeout(timer);
  }, [isFirstFrame]);

  return { isFirstFrame };
}
