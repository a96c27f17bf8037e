import { act, fireEvent } from '@testing-library/react-native';
import { DeviceEventEmitter, type Role } from 'react-native';
import type * as Reanimated from 'react-native-reanimated';

import { getActiveQueries, getButton, getInput } from './queries';

const FLUSH_STEP_COUNT = 5;
const FLUSH_STEP_MILLISECONDS = 50;

export async function advanceTime(milliseconds: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

/** React renders only when `act` returns, so a chain of effects, thunks and navigations needs several steps. */
export async function flushUpdates(): Promise<void> {
  for (let stepIndex = 0; stepIndex < FLUSH_STEP_COUNT; stepIndex += 1) await advanceTime(FLUSH_STEP_MILLISECONDS);
}

/** Gives each animation its duration on the fake clock, until the spy is restored. Reanimated's mock ends it at once. */
export function runAnimationsOnClock(): jest.SpyInstance {
  return jest
    .spyOn(jest.requireMock<typeof Reanimated>('react-native-reanimated'), 'withTiming')
    .mockImplementation((value, config, callback) => {
      setTimeout(() => callback?.(true), config?.duration);
      return value;
    });
}

/** Runs `emitEvent`, which calls the app's listeners from outside React. */
export async function emitSystemEvent(emitEvent: () => void): Promise<void> {
  await act(async () => emitEvent());
  await flushUpdates();
}

export async function pressControl(role: Role, name: string | RegExp): Promise<void> {
  fireEvent.press(getActiveQueries().getByRole(role, { name, disabled: false }));
  await flushUpdates();
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}

/** Both presses arrive before React renders the result of the first. */
export async function doublePressButton(name: string): Promise<void> {
  const button = getButton(name);
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await flushUpdates();
}

export async function longPressButton(name: string): Promise<void> {
  fireEvent(getButton(name), 'longPress');
  await flushUpdates();
}

/** Replaces the input's text, and leaves the focus in it. */
export async function enterText(label: string, text: string): Promise<void> {
  fireEvent.changeText(getInput(label), text);
  await flushUpdates();
}

export function pressAndroidBack(): Promise<void> {
  return emitSystemEvent(() => DeviceEventEmitter.emit('hardwareBackPress'));
}

export function enterForeground(): Promise<void> {
  return emitSystemEvent(() => DeviceEventEmitter.emit('appState.change', 'active'));
}
