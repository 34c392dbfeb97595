import { create } from 'zustand';

/**
 * The first screen renders from the device's cache. Until it has, `isStarting` defers Firebase,
 * every request and all background work, whose modules take as long to load as that screen.
 */
export const useStartup = create(() => ({ isStarting: true }));

export function finishStartup(): void {
  useStartup.setState({ isStarting: false });
}

/** Calls `start` once the startup has finished. Returns a function that cancels or stops it. */
export function runAfterStartup(start: () => () => void): () => void {
  if (!useStartup.getState().isStarting) return start();
  let stop = useStartup.subscribe(() => {
    stop();
    stop = start();
  });
  return () => stop();
}
