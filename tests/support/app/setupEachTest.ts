import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 30_000 });

// Listeners on the emulators update the screen at any time, which no act() call can enclose.
const logError = console.error;
console.error = (message, ...details) => {
  if (!/not wrapped in act|not configured to support act/.test(message))
    logError(message, ...details);
};

// react-native-modal uses InteractionManager.
const logWarning = console.warn;
console.warn = (message, ...details) => {
  if (!/^InteractionManager has been deprecated/.test(message)) logWarning(message, ...details);
};

beforeEach(() => AsyncStorage.clear());

// Screen tests depend on the timing of listeners and triggers. CI logs a failure and tries again.
if (process.env.CI) jest.retryTimes(2, { logErrorsBeforeRetry: true });
