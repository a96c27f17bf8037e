import { DeviceEventEmitter } from 'react-native';

import type { FakeServices } from '@/test/fakes/createFakeServices';

import { advanceTime, emitSystemEvent, enterForeground, pressButton } from './events';

/** Returns after a minute in the background, and cancels the prompt. */
export async function lockApp({ appLock }: FakeServices): Promise<void> {
  appLock.promptResult = 'cancelled';
  await emitSystemEvent(() => DeviceEventEmitter.emit('appState.change', 'background'));
  await advanceTime(60_000);
  await enterForeground();
}

export function unlockApp({ appLock }: FakeServices): Promise<void> {
  appLock.promptResult = 'authenticated';
  return pressButton('Unlock');
}
