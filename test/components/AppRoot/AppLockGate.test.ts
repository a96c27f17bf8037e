import { screen } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter, Keyboard } from 'react-native';

import { buildReceipt } from '@/test/fakes/builders';
import type { FakeServices } from '@/test/fakes/createFakeServices';
import { buildCaptureResult } from '@/test/fakes/fakeImageCapture';
import { lockApp, unlockApp } from '@/test/support/appLock';
import { emitSystemEvent, enterForeground, enterText, pressButton, pressControl } from '@/test/support/events';
import { getAnnouncements, getInput, getTexts, queryHeading } from '@/test/support/queries';
import { renderApp, type RenderOptions } from '@/test/support/renderApp';
import { showToast } from '@/utils/toast';

const LOCK_SCREEN_TEXTS = ['Hikae is locked', 'Unlock'];
const receipt = buildReceipt();

function renderWithLock(options: RenderOptions = {}): Promise<FakeServices> {
  return renderApp({ receipts: [receipt], settings: { isAppLockEnabled: true }, ...options });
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

test('a launch that ends in the background prompts only on the return', async () => {
  const currentState = jest.replaceProperty(AppState, 'currentState', 'background');
  const { appLock } = await renderWithLock();
  currentState.restore();
  expect(appLock.promptCount).toBe(0);

  await enterForeground();

  expect(appLock.promptCount).toBe(1);
});

test('announces a failed prompt', async () => {
  await renderWithLock({ configureServices: ({ appLock }) => (appLock.promptResult = 'failed') });

  expect(getAnnouncements()).toEqual(['The phone could not confirm that it is you. Try again.']);
});

test('hides the screen, its open sheet and a toast from the screen reader', async () => {
  const services = await renderWithLock();
  await pressButton('Add a receipt');

  await lockApp(services);
  await emitSystemEvent(() => showToast('success', 'Corner Market saved'));

  expect(getTexts(screen.root)).toEqual(LOCK_SCREEN_TEXTS);
  expect(getAnnouncements()).toEqual([]);
});

test('dismisses a keyboard that opens above the lock', async () => {
  await renderWithLock({ configureServices: ({ appLock }) => (appLock.promptResult = 'cancelled') });
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await emitSystemEvent(() => DeviceEventEmitter.emit('keyboardDidShow', {}));

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

test('a notification opens its receipt only after the unlock', async () => {
  const services = await renderWithLock();
  await lockApp(services);

  await emitSystemEvent(() => services.notifier.pressNotification(receipt.id));
  expect(screen.queryByText('Share PDF', { includeHiddenElements: true })).toBeNull();
  await unlockApp(services);

  expect(screen.getByText('Share PDF')).toBeOnTheScreen();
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
