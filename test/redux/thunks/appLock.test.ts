import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import { enterBackground, enterForeground } from '@/redux/appLockSlice';
import { selectAppLockStatus } from '@/redux/selectors/appLock';
import { setAppLockEnabled, unlockApp } from '@/redux/thunks/appLock';
import { captureDrafts } from '@/redux/thunks/capture';
import { saveBackup } from '@/redux/thunks/createBackup';
import { requestNotificationPermission } from '@/redux/thunks/deadlines';
import { shareFile } from '@/redux/thunks/exportFiles';
import { pickBackup } from '@/redux/thunks/prepareRestore';
import { purchasePro } from '@/redux/thunks/purchase';
import { launchTestApp, relaunchTestApp, type TestApp } from '@/test/redux/support/launchTestApp';

const CSV_FILE = { uri: 'a.csv', fileName: 'a.csv', mimeType: 'text/csv' } as const;

let app: TestApp;

function getStatus(): string {
  return selectAppLockStatus(app.getState());
}

function simulateBackground(milliseconds: number): void {
  app.dispatch(enterBackground());
  jest.advanceTimersByTime(milliseconds);
}

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(2025, 2, 4, 12) });
  app = await launchTestApp({ settings: { isAppLockEnabled: true } });
  app.dispatch(enterForeground());
});

test('is off on a fresh install', async () => {
  app = await launchTestApp();

  expect(getStatus()).toBe('open');
});

test.each([
  ['authenticated', 'open'],
  ['noPasscode', 'open'],
  ['cancelled', 'locked'],
  ['failed', 'locked'],
] as const)('at launch, promptResult=%s leaves the app %s', async (promptResult, expectedStatus) => {
  app.appLock.promptResult = promptResult;

  await app.dispatch(unlockApp());

  expect(getStatus()).toBe(expectedStatus);
});

test.each([
  [true, 'authenticated', true],
  [true, 'cancelled', false],
  [true, 'noPasscode', false],
  [false, 'authenticated', false],
  [false, 'failed', true],
  [false, 'noPasscode', false],
] as const)('setAppLockEnabled(%s) with promptResult=%s stores %s', async (isEnabled, promptResult, expected) => {
  app = await launchTestApp({ settings: { isAppLockEnabled: !isEnabled } });
  app.appLock.promptResult = promptResult;

  await app.dispatch(setAppLockEnabled(isEnabled));

  expect((await relaunchTestApp(app)).getState().settings.isAppLockEnabled).toBe(expected);
});

test('the prompt is in the language of the app', async () => {
  app = await launchTestApp({ settings: { language: 'ja' } });
  const authenticateUser = jest.spyOn(app.appLock, 'authenticateUser');

  await app.dispatch(unlockApp());

  expect(authenticateUser).toHaveBeenCalledWith({ promptMessage: 'Hikae のロックを解除', cancelLabel: 'キャンセル' });
});

test('a passcode screen that is cancelled in the background leaves the lock screen shown', async () => {
  app.appLock.authenticateUser = async () => {
    simulateBackground(1000);
    return 'cancelled';
  };

  await app.dispatch(unlockApp());

  expect(getStatus()).toBe('locked');
});

describe('once unlocked', () => {
  beforeEach(() => app.dispatch(unlockApp()));

  test('the app is covered in the background', () => {
    app.dispatch(enterBackground());

    expect(getStatus()).toBe('covered');
  });

  test.each([
    [59_000, 'open'],
    [60_000, 'locked'],
  ])('after %i ms in the background, the app is %s', async (milliseconds, expectedStatus) => {
    simulateBackground(milliseconds);

    app.dispatch(enterForeground());

    expect(getStatus()).toBe(expectedStatus);
  });

  test.each([
    ['the phone slept for an hour', 5000, new Date(2025, 2, 4, 13)],
    ['the clock was set back a day', 5000, new Date(2025, 2, 3, 12)],
    ['the clock was set back to within the minute', millisecondsInHour, new Date(2025, 2, 4, 12, 0, 30)],
  ])('the app locks when %s', async (_description, awakeMilliseconds, wallTime) => {
    simulateBackground(awakeMilliseconds);
    jest.setSystemTime(wallTime);

    app.dispatch(enterForeground());

    expect(getStatus()).toBe('locked');
  });

  test.each([
    ['imageCapture', 'captureImages', () => app.dispatch(captureDrafts({ source: 'scanner', onProgress: jest.fn() }))],
    ['archiver', 'pickZip', () => app.dispatch(pickBackup())],
    [
      'archiver',
      'pickDirectory',
      () => app.dispatch(saveBackup({ year: null, password: null, onProgress: jest.fn() })),
    ],
    ['exporter', 'shareFile', () => app.dispatch(shareFile(CSV_FILE))],
    ['billing', 'purchaseProduct', () => app.dispatch(purchasePro())],
    ['notifier', 'requestPermission', () => app.dispatch(requestNotificationPermission())],
  ] as const)('two hours in %s.%s do not lock the app', async (serviceName, methodName, runAction) => {
    const showSystemUi = jest.fn(async () => {
      simulateBackground(2 * millisecondsInHour);
      throw new Error(`${methodName} was interrupted`);
    });
    Object.assign(app[serviceName], { [methodName]: showSystemUi });
    app.notifier.permission = 'undetermined';

    await runAction();
    app.dispatch(enterForeground());

    expect(showSystemUi).toHaveBeenCalledTimes(1);
    expect(getStatus()).toBe('open');
  });

  test('the app locks when the phone slept for a minute with the share sheet open', async () => {
    app.exporter.shareFile = async () => {
      simulateBackground(0);
      jest.setSystemTime(new Date(2025, 2, 4, 12, 1));
    };

    await app.dispatch(shareFile(CSV_FILE));
    app.dispatch(enterForeground());

    expect(getStatus()).toBe('locked');
  });

  test('with isSystemUiExternal=false, a minute in the background locks the app under the share sheet', async () => {
    app.appLock.isSystemUiExternal = false;
    app.exporter.shareFile = async () => simulateBackground(millisecondsInMinute);

    await app.dispatch(shareFile(CSV_FILE));
    app.dispatch(enterForeground());

    expect(getStatus()).toBe('locked');
  });

  describe('when the share sheet has closed into another app', () => {
    beforeEach(async () => {
      app.exporter.shareFile = async () => simulateBackground(1000);
      await app.dispatch(shareFile(CSV_FILE));
    });

    test('the app is covered', () => {
      expect(getStatus()).toBe('covered');
    });

    test('the app locks after a minute', () => {
      jest.advanceTimersByTime(millisecondsInMinute);

      app.dispatch(enterForeground());

      expect(getStatus()).toBe('locked');
    });
  });
});
