import { focusManager, useIsRestoring } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { use, useSyncExternalStore } from 'react';
import { IsPanelSelected } from './TabPanel';

/** Tells whether the screen is focused, its TabPanel is selected and the app runs in the foreground. */
export function useIsScreenActive(): boolean {
  const isAppActive = useSyncExternalStore(subscribeToAppFocus, () => focusManager.isFocused());
  const isPanelSelected = use(IsPanelSelected);
  const isRestoring = useIsRestoring();
  return useIsFocused() && isPanelSelected && isAppActive && !isRestoring;
}

function subscribeToAppFocus(onChange: () => void): () => void {
  return focusManager.subscribe(onChange);
}
