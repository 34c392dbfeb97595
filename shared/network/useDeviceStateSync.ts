import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

// By default NetInfo polls a third-party URL to test reachability.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Keeps `onlineManager` and `focusManager`, which the whole app reads, in step with the device. */
export function useDeviceStateSync(): void {
  useEffect(
    () =>
      NetInfo.addEventListener(({ isConnected }) => onlineManager.setOnline(isConnected !== false)),
    [],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      focusManager.setFocused(state === 'active');
      // iOS reports no change of connection to an app in the background.
      if (state === 'active') void NetInfo.refresh();
    });
    return () => subscription.remove();
  }, []);
}
