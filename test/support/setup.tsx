import 'react-native-gesture-handler/jestSetup';

import { format } from 'node:util';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () => jest.requireActual('react-native-keyboard-controller/jest'));
jest.mock('react-native/Libraries/AppState/AppState', () => ({
  default: {
    currentState: 'active',
    addEventListener: (eventName: string, listener: () => void) =>
      jest.requireActual('react-native').DeviceEventEmitter.addListener(`appState.${eventName}`, listener),
  },
}));
jest.mock('expo-haptics');
jest.mock('expo-splash-screen', () => ({ hide: jest.fn() }));

// React captures a stack trace for each element, and Jest's limit of 100 frames makes that slow.
Error.stackTraceLimit = 15;

// A throw inside `console.error` could be caught by the caller, so the messages are checked after each test.
const consoleMessages: string[] = [];

function recordConsoleMessage(...values: unknown[]): void {
  consoleMessages.push(format(...values));
}

console.error = recordConsoleMessage;
console.warn = recordConsoleMessage;

afterEach(() => {
  const messages = consoleMessages.splice(0);
  if (messages.length > 0) throw new Error(`Unexpected console output:\n${messages.join('\n')}`);
});
