import NetInfo from '@react-native-community/netinfo';
import { act } from '@testing-library/react-native';

const listeners = new Set();
let isConnected = true;

NetInfo.addEventListener.mockImplementation((listener) => {
  listeners.add(listener);
  listener({ isConnected });
  return () => listeners.delete(listener);
});

beforeEach(() => {
  isConnected = true;
});

/** Works before and after launchApp. */
export async function setAirplaneMode(isOn) {
  isConnected = !isOn;
  await act(() => Promise.all([...listeners].map((listener) => listener({ isConnected }))));
}
