import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 30_000 });

// Listeners on the emulators update the screen at any time, which no act() call can enclose.
const logError = console.error;
console.error = (message, ...details) => {
  if (!/not wrapped in act|not configured to support act/.test(message))
    logError(message, ...details);
};

beforeEach(() => AsyncStorage.clear());
