import { DeviceEventEmitter } from 'react-native';

import { buildReceipt } from '@/test/fakes/builders';
import {
  advanceTime,
  emitSystemEvent,
  enterForeground,
  enterText,
  longPressButton,
  pressAndroidBack,
  pressButton,
} from '@/test/support/events';
import { getInput, queryHeading } from '@/test/support/queries';
import { renderApp } from '@/test/support/renderApp';
import { renderReview } from '@/test/support/renderReview';

test('back closes a sheet first, and then ends the selection', async () => {
  await renderApp({ receipts: [buildReceipt()] });
  await longPressButton('Corner Market');
  await pressButton('Tag');

  await pressAndroidBack();
  expect(queryHeading('1 selected')).toBeOnTheScreen();

  await pressAndroidBack();
  expect(queryHeading('Receipts')).toBeOnTheScreen();
});

test('back asks about unsaved changes, and a second back keeps them', async () => {
  const receipt = buildReceipt();
  await renderApp({ receipts: [receipt], initialUrl: `/receipt/${receipt.id}/edit` });
  await enterText('Memo', 'Party supplies');

  await pressAndroidBack();
  expect(queryHeading('Discard your changes?')).toBeOnTheScreen();

  await pressAndroidBack();
  expect(getInput('Memo')).toHaveDisplayValue('Party supplies');
});

test('back in Review asks whether to keep the draft', async () => {
  await renderReview();

  await pressAndroidBack();

  expect(queryHeading('Keep this receipt as a draft?')).toBeOnTheScreen();
});

test('back on the lock screen leaves the covered screen open', async () => {
  const { appLock } = await renderApp({ receipts: [buildReceipt()], settings: { isAppLockEnabled: true } });
  await pressButton('Corner Market');
  appLock.promptResult = 'cancelled';
  await emitSystemEvent(() => DeviceEventEmitter.emit('appState.change', 'background'));
  await advanceTime(60_000);
  await enterForeground();

  await pressAndroidBack();
  appLock.promptResult = 'authenticated';
  await pressButton('Unlock');

  expect(queryHeading('Receipt')).toBeOnTheScreen();
});
