import '@/polyfills';

import { notifyManager, timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import { injectData } from 'react-native-css-interop/dist/runtime/native/styles';
import { setUpTests } from 'react-native-reanimated';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-nitro-modules', () => ({}));

setUpTests();

// Resolves className as a phone does. NativeWind skips this registration under test.
// It reads deprecated React Native exports, each of which logs a warning.
const warnSpy = jest.spyOn(console, 'warn').mockImplementation();
jest.requireActual('react-native-css-interop/dist/runtime/components');
warnSpy.mockRestore();
injectData(JSON.parse(process.env.NATIVE_STYLES_JSON));

configure({ asyncUtilTimeout: 30_000 });

// Microtasks deliver query results inside the act() scope of the event that caused them.
notifyManager.setScheduler((callback) => void Promise.resolve().then(callback));

// Cache expiry timers must not keep the Jest worker alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout: (timeoutId) => clearTimeout(timeoutId),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearInterval: (intervalId) => clearInterval(intervalId),
});

// The app runs on real timers, which update state between events: toasts, tab transitions, the
// reading timer. Testing Library still enables the act() environment for each render and event.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
