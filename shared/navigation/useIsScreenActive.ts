import { focusManager } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useSyncExternalStore } from 'react';

/** Tells whether the screen is focused and the app is in the foreground. */
export function useIsScreenActive(): boolean {
  const isAppActive = useSyncExternalStore(subscribeToAppFocus, () => focusManager.isFocused());
  return useIsFocused() && isAppActive;
}

function subscribeToAppFocus(onChange: () => void): () => void {
  return focusManager.subscribe(onChange);
}
