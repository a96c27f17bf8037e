import { screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { buildReceipt } from '@/test/fakes/builders';
import type { FakeServices } from '@/test/fakes/createFakeServices';
import { buildCaptureResult } from '@/test/fakes/fakeImageCapture';
import {
  advanceTime,
  emitSystemEvent,
  enterForeground,
  enterText,
  pressButton,
  pressControl,
} from '@/test/support/events';
import { getAnnouncements, getInput, getTexts, queryHeading } from '@/test/support/queries';
import { renderApp, type RenderOptions } from '@/test/support/renderApp';

const LOCK_SCREEN_TEXTS = ['Hikae is locked', 'Unlock'];
const receipt = buildReceipt();

function renderWithLock(options: RenderOptions = {}): Promise<FakeServices> {
  return renderApp({ receipts: [receipt], settings: { isAppLockEnabled: true }, ...options });
}

/** Returns after a minute in the background, and cancels the prompt. */
async function lockApp({ appLock }: FakeServices): Promise<void> {
  appLock.promptResult = 'cancelled';
  await emitSystemEvent(() => DeviceEventEmitter.emit('appState.change', 'background'));
  await advanceTime(60_000);
  await enterForeground();
}

function unlockApp({ appLock }: FakeServices): Promise<void> {
  appLock.promptResult = 'authenticated';
  return pressButton('Unlock');
}

describe('a launch from a notification with a cancelled prompt', () => {
  let services: FakeServices;

  beforeEach(async () => {
    services = await renderWithLock({
      configureServices({ appLock, notifier }) {
        appLock.promptResult = 'cancelled';
        notifier.pressNotification(receipt.id);
      },
    });
  });

  test('prompts once and renders no receipt', () => {
    expect(services.appLock.promptCount).toBe(1);
    expect(screen.queryByText('Corner Market', { includeHiddenElements: true })).toBeNull();
  });

  test('opens the receipt after Unlock', async () => {
    await unlockApp(services);

    expect(queryHeading('Receipt')).toBeOnTheScreen();
  });
});

test('hides the screen and its open sheet from the screen reader', async () => {
  const services = await renderWithLock();
  await pressButton('Add a receipt');

  await lockApp(services);

  expect(getTexts(screen.root)).toEqual(LOCK_SCREEN_TEXTS);
});

test('a form keeps its values behind the lock', async () => {
  const services = await renderWithLock({ initialUrl: `/receipt/${receipt.id}/edit` });
  await enterText('Memo', 'Party supplies');

  await lockApp(services);
  await unlockApp(services);

  expect(getInput('Memo')).toHaveDisplayValue('Party supplies');
});

test('a shared file opens Review only after the unlock', async () => {
  const services = await renderWithLock();
  await lockApp(services);

  await emitSystemEvent(() => services.shareInbox.receiveShare(buildCaptureResult(1).files));
  expect(screen.queryByText('Review', { includeHiddenElements: true })).toBeNull();
  await unlockApp(services);

  expect(queryHeading('Review')).toBeOnTheScreen();
});

test('reports a refund only after the unlock', async () => {
  const services = await renderWithLock({ isPro: true });
  services.billing.ownership = 'revoked';
  await lockApp(services);
  expect(getAnnouncements()).toEqual([]);

  await unlockApp(services);

  expect(screen.getByText('Hikae Pro has ended.')).toBeOnTheScreen();
});

describe('the switch in Settings', () => {
  test.each([false, true])(
    'from isAppLockEnabled=%s also switches the app switcher protection',
    async (isAppLockEnabled) => {
      const { appLock } = await renderApp({ initialUrl: '/settings', settings: { isAppLockEnabled } });

      await pressControl('switch', 'App lock');

      expect(screen.getByRole('switch', { name: 'App lock', checked: !isAppLockEnabled })).toBeOnTheScreen();
      expect(appLock.isAppSwitcherProtected).toBe(!isAppLockEnabled);
    },
  );

  test('says that the lock is paused after the passcode was removed', async () => {
    await renderWithLock({
      initialUrl: '/settings',
      configureServices: ({ appLock }) => (appLock.promptResult = 'noPasscode'),
    });

    expect(screen.getByText('Paused until this phone has a passcode')).toBeOnTheScreen();
  });
});
