import { router } from 'expo-router';

import { buildReceipt } from '@/test/fakes/builders';
import { lockApp, unlockApp } from '@/test/support/appLock';
import { emitSystemEvent, enterText, longPressButton, pressAndroidBack, pressButton } from '@/test/support/events';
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

test('back on the lock screen does not close a dialog that opened behind it', async () => {
  const receipt = buildReceipt();
  const services = await renderApp({
    receipts: [receipt],
    settings: { isAppLockEnabled: true },
    initialUrl: `/receipt/${receipt.id}/edit`,
  });
  await enterText('Memo', 'Party supplies');
  await lockApp(services);
  await emitSystemEvent(router.back);

  await pressAndroidBack();
  await unlockApp(services);

  expect(queryHeading('Discard your changes?')).toBeOnTheScreen();
});

test('back on the lock screen leaves the covered screen open', async () => {
  const services = await renderApp({ receipts: [buildReceipt()], settings: { isAppLockEnabled: true } });
  await pressButton('Corner Market');
  await lockApp(services);

  await pressAndroidBack();
  await unlockApp(services);

  expect(queryHeading('Receipt')).toBeOnTheScreen();
});
