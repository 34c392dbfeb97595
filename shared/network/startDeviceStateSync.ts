import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

// By default NetInfo polls a third-party URL to test reachability.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Keeps `onlineManager` and `focusManager` in step with the device. Returns a stop function. */
export function startDeviceStateSync(): () => void {
  const unsubscribeFromNetInfo = NetInfo.addEventListener(({ isConnected }) =>
    onlineManager.setOnline(isConnected !== false),
  );
  const subscription = AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    // iOS reports no change of connection to an app in the background.
    if (state === 'active') void NetInfo.refresh();
  });
  return () => {
    unsubscribeFromNetInfo();
    subscription.remove();
  };
}
