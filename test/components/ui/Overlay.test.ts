import { fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AccessibilityInfo } from 'react-native';

import { buildReceipt } from '@/test/fakes/builders';
import {
  advanceTime,
  doublePressButton,
  emitSystemEvent,
  pressButton,
  runAnimationsOnClock,
} from '@/test/support/events';
import { getButton, queryHeading, queryModal } from '@/test/support/queries';
import { renderApp } from '@/test/support/renderApp';
import { showToast } from '@/utils/toast';

function getScreenReaderFocus(): unknown {
  return jest.mocked(AccessibilityInfo.sendAccessibilityEvent).mock.calls.findLast(([, type]) => type === 'focus')?.[0];
}

describe('a sheet', () => {
  beforeEach(async () => {
    await renderApp({ initialUrl: '/settings' });
    await pressButton('Language');
  });

  test('hides the screen from the screen reader, and focuses its title', () => {
    expect(screen.queryByRole('heading', { name: 'Settings' })).toBeNull();
    expect(getScreenReaderFocus()).toHaveProperty('props.children', 'Language');
  });

  test("closes on the screen reader's escape gesture", async () => {
    await emitSystemEvent(() => fireEvent(queryModal()!, 'accessibilityEscape'));

    expect(queryHeading('Settings')).toBeOnTheScreen();
  });

  test('stays closed after another screen has covered its own', async () => {
    await emitSystemEvent(() => router.push('/privacy'));
    await pressButton('Back');

    expect(queryHeading('Settings')).toBeOnTheScreen();
  });

  test('does not hide a toast', async () => {
    await emitSystemEvent(() => showToast('success', 'Saved'));

    expect(screen.getByText('Saved')).toBeOnTheScreen();
  });
});

describe('a confirmation', () => {
  const receipt = buildReceipt();
  beforeEach(() => renderApp({ receipts: [receipt], initialUrl: `/receipt/${receipt.id}` }));

  test('opens once on a double tap', async () => {
    await doublePressButton('Delete');
    await pressButton('Cancel');

    expect(queryModal()).toBeUndefined();
  });

  test('ignores a tap that lands on its button while it appears', async () => {
    const animationSpy = runAnimationsOnClock();
    fireEvent.press(getButton('Delete'));
    await advanceTime(150);

    await pressButton('Delete');
    animationSpy.mockRestore();

    expect(queryHeading('Delete this receipt?')).toBeOnTheScreen();
  });

  test('is cancelled when another screen covers its own', async () => {
    await pressButton('Delete');

    await emitSystemEvent(() => router.push('/privacy'));

    expect(queryModal()).toBeUndefined();
  });
});

test.each([
  { name: 'a full-screen overlay', buttons: ['Crop and rotate', 'Cancel'], expected: 'Crop and rotate' },
  {
    name: 'a sheet that replaced another',
    buttons: ['Add a page', 'Reorder or remove pages', 'Done'],
    expected: 'Add a page',
  },
  {
    name: 'a dialog above a sheet',
    buttons: ['Add a page', 'Reorder or remove pages', 'Remove page 1', 'Cancel'],
    expected: 'Remove page 1',
  },
])('closing $name returns the focus to "$expected"', async ({ buttons, expected }) => {
  const receipt = buildReceipt();
  await renderApp({ receipts: [receipt], initialUrl: `/receipt/${receipt.id}/edit` });

  for (const name of buttons) await pressButton(name);

  expect(getScreenReaderFocus()).toHaveProperty('props.accessibilityLabel', expected);
});
