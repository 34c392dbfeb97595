import { focusManager } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { use, useSyncExternalStore } from 'react';
import { IsPanelSelected } from './TabPanel';

/** Tells whether the screen is focused, its TabPanel is selected and the app is in the foreground. */
export function useIsScreenActive(): boolean {
  const isAppActive = useSyncExternalStore(subscribeToAppFocus, () => focusManager.isFocused());
  const isPanelSelected = use(IsPanelSelected);
  return useIsFocused() && isPanelSelected && isAppActive;
}

function subscribeToAppFocus(onChange: () => void): () => void {
  return focusManager.subscribe(onChange);
}
